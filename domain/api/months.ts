import { z } from "zod";
import { LANGUAGES } from "../language";
import { defineProblem } from "../problem";
import { explain } from "../validation";
import { defineEndpoint } from "./endpoint";
import { day, id, instant } from "./fields";

/** `YYYY-MM`. */
export const month = z
  .string()
  .refine(
    (value) => day.safeParse(`${value}-01`).success,
    explain({ en: "Give a month as YYYY-MM.", pt: "Informe um mês como AAAA-MM." }),
  );
export const byMonth = z.object({ month });

export const monthState = z.object({
  month: z.string(),
  ended: z.boolean(),
  /** From then on its figures never change. */
  closedAt: instant.nullable(),
  /** The company's, as it was when the month was closed. */
  currency: z.string(),
});
export type MonthState = z.infer<typeof monthState>;

/** A phone that may hold work of the month which has not arrived. */
const silentPhone = z.object({
  promoterId: id,
  promoterName: z.string(),
  phone: z.string().nullable(),
  lastContactAt: instant.nullable(),
  /** Stops with no work on record, since whose day the phone has not been heard from. */
  unheardStops: z.int(),
  openVisits: z.int(),
  missingPhotos: z.int(),
});
export type SilentPhone = z.infer<typeof silentPhone>;

export const getLooseEnds = defineEndpoint({
  method: "GET",
  path: "/months/:month/loose-ends",
  summary:
    "Before closing a month: its flagged visits still to review, and phones that may hold work",
  access: "office",
  params: byMonth,
  response: z.object({
    unreviewed: z.int(),
    refusedChanges: z.int(),
    phones: z.array(silentPhone),
  }),
});

export const closeMonth = defineEndpoint({
  method: "POST",
  path: "/months/:month/close",
  summary: "Fix an ended month's figures for good; later changes adjust the next open month",
  access: "office",
  write: "repeatable",
  slow: true,
  params: byMonth,
  response: monthState,
});

export const exportMonth = defineEndpoint({
  method: "GET",
  path: "/months/:month/everything.zip",
  summary: "Every brand's statement, sheets and photo book, and the promoters' statements",
  access: "office",
  params: byMonth,
  query: z.object({ language: z.enum(LANGUAGES).optional() }),
  download: "application/zip",
});

export const monthNotOver = defineProblem("month_not_over", 409, {
  en: "A month can be closed once it has ended.",
  pt: "Só é possível fechar um mês que já terminou.",
});
