import { IANAZone } from "luxon";
import { z } from "zod";
import { explain } from "../validation";
import { defineEndpoint } from "./endpoint";
import { day, filledText, id, instant } from "./fields";
import { speedBands, speedTable } from "./speeds";
import { travelMode } from "./users";

export const timeZone = filledText(64).refine(
  (name) => /^(UTC|[A-Z][a-z]+\/[\w+/-]+)$/.test(name) && IANAZone.isValidZone(name),
  explain({
    en: "Choose a time zone such as America/Sao_Paulo.",
    pt: "Escolha um fuso horário como America/Sao_Paulo.",
  }),
);

export const company = z.object({
  id,
  name: z.string(),
  timezone: z.string(),
  createdAt: instant,
  speeds: speedTable,
  /** Days on which no repeating route is generated. */
  holidays: z.array(day),
});
export type Company = z.infer<typeof company>;

export const updateCompany = defineEndpoint({
  method: "PATCH",
  path: "/company",
  summary: "Change the company; a travel mode left out of speeds keeps its table",
  access: "admin",
  body: z
    .object({
      name: filledText(120),
      timezone: timeZone,
      speeds: z.partialRecord(travelMode, speedBands),
      holidays: z.array(day).max(500),
    })
    .partial(),
  response: company,
});
