import { IANAZone } from "luxon";
import { z } from "zod";
import { explain } from "../validation";
import { day, filledText, id, instant } from "./fields";
import { speedBands, speedTable } from "./speeds";
import { travelMode } from "./records";
import { mealBreak, weeklyLimitMin } from "./workingTime";
import { defineChange } from "./writes";

export const timeZone = filledText(64).refine(
  (name) => /^(UTC|[A-Z][a-z]+\/[\w+/-]+)$/.test(name) && IANAZone.isValidZone(name),
  explain({
    en: "Choose a time zone such as America/Sao_Paulo.",
    pt: "Escolha um fuso horário como America/Sao_Paulo.",
  }),
);

export const currency = filledText(3)
  .toUpperCase()
  .refine(
    (code) => /^[A-Z]{3}$/.test(code),
    explain({
      en: "Give a currency's three letters, such as BRL.",
      pt: "Informe as três letras da moeda, como BRL.",
    }),
  );

export const MOST_REASONS = 12;
export const REASON_LENGTH = 60;

// The defaults complete a company that an older version of the app has stored.
export const company = z.object({
  id,
  name: z.string(),
  timezone: z.string(),
  createdAt: instant,
  version: z.int().default(0),
  speeds: speedTable,
  /** Days on which no repeating route is generated. */
  holidays: z.array(day),
  /** ISO 4217. Every price is in it. */
  currency: z.string().default("USD"),
  /** Why a stop or a task was not done. Read it through `reasonsToOffer`. */
  notDoneReasons: z.array(z.string()).default([]),
  /** The one of those that says that a promoter was turned away. Ask `meansRefusedEntry`. */
  refusedEntryReason: z.string().nullable().default(null),
  mealBreak: mealBreak.nullable().default(null),
  weeklyLimitMin: z.int().nullable().default(null),
  /** Whether promoters may add a visit of their own. */
  unplannedVisits: z.boolean().default(true),
});
export type Company = z.infer<typeof company>;

export const updateCompany = defineChange({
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
      currency,
      notDoneReasons: z
        .array(filledText(REASON_LENGTH))
        .max(MOST_REASONS)
        .overwrite((reasons) => [...new Set(reasons)]),
      refusedEntryReason: filledText(REASON_LENGTH).nullable(),
      mealBreak: mealBreak.nullable(),
      weeklyLimitMin: weeklyLimitMin.nullable(),
      unplannedVisits: z.boolean(),
    })
    .partial(),
  response: company,
});
