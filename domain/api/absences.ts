import { z } from "zod";
import { defineProblem } from "../problem";
import { defineEndpoint } from "./endpoint";
import { byId, day, id, pageOf, pageQuery } from "./fields";
import { movedStops } from "./routes";
import { defineChange, defineCreate, defineDelete } from "./writes";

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
  version: z.int(),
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

export const getAbsence = defineEndpoint({
  method: "GET",
  path: "/absences/:id",
  summary: "One absence",
  access: "office",
  params: byId,
  response: absence,
});

const absenceFields = z.object({ from: day, to: day, coverId: id.nullish() });

const savedAbsence = absence.extend(movedStops.shape);
export type SavedAbsence = z.infer<typeof savedAbsence>;

export const createAbsence = defineCreate({
  method: "POST",
  path: "/absences",
  summary:
    "Record an absence and move its stops to the cover, or else leave them waiting to be placed",
  access: "office",
  body: absenceFields.extend({
    promoterId: id,
    /** Refuses, rather than replaces, an absence that lies within these days. */
    onlyNew: z.boolean().optional(),
  }),
  response: savedAbsence,
  status: 201,
});

export const updateAbsence = defineChange({
  ...getAbsence,
  method: "PATCH",
  summary: "Change an absence's days or cover; its pending stops move on or back",
  body: absenceFields.partial(),
  response: savedAbsence,
});

export const deleteAbsence = defineDelete({
  method: "DELETE",
  path: "/absences/:id",
  summary: "Call off an absence from today on; its pending stops move back",
  access: "office",
  params: byId,
});
