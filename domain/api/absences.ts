import { z } from "zod";
import { defineProblem } from "../problem";
import { defineEndpoint } from "./endpoint";
import { byId, day, id, pageOf, pageQuery } from "./fields";
import { movedStops } from "./routes";

export const promoterAbsent = defineProblem("promoter_absent", 409, (who: { name: string }) => ({
  en: `${who.name} is absent on that day.`,
  pt: `${who.name} está ausente nesse dia.`,
}));

export const alreadyAbsent = defineProblem("already_absent", 409, (who: { name: string }) => ({
  en: `${who.name} is already absent on some of these days.`,
  pt: `${who.name} já está ausente em alguns desses dias.`,
}));

export const coversSelf = defineProblem("covers_self", 422, {
  en: "Choose someone else to cover.",
  pt: "Escolha outra pessoa para cobrir.",
});

export const absence = z.object({
  id,
  promoterId: id,
  promoterName: z.string(),
  from: day,
  to: day,
  coverId: id.nullable(),
  coverName: z.string().nullable(),
});
export type Absence = z.infer<typeof absence>;

export const listAbsences = defineEndpoint({
  method: "GET",
  path: "/absences",
  summary: "List present and coming absences by their first day",
  access: "office",
  query: pageQuery.extend({ promoterId: id.optional() }),
  response: pageOf(absence),
});

export const createAbsence = defineEndpoint({
  method: "POST",
  path: "/absences",
  summary: "Record an absence and move its stops to the cover, or else back to draft",
  access: "office",
  body: z.object({ promoterId: id, from: day, to: day, coverId: id.nullish() }),
  response: absence.extend(movedStops.shape),
  status: 201,
});

export const deleteAbsence = defineEndpoint({
  method: "DELETE",
  path: "/absences/:id",
  summary: "Call off an absence; stops that were moved stay with the cover",
  access: "office",
  params: byId,
});
