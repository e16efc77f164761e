import { z } from "zod";
import { daysBetween } from "../rules/dates";
import { explain } from "../validation";
import { brandFilter } from "./brands";
import { contract, contractFilter } from "./contracts";
import { defineEndpoint } from "./endpoint";
import { day, id, pageOf, pageQuery } from "./fields";
import { endsBeforeStart } from "./schedules";

const LONGEST_DAYS = 366;

export const yearAtMost = z.object({ from: day, to: day }).check(
  z.refine(({ from, to }) => from <= to, { ...explain(endsBeforeStart().text), path: ["to"] }),
  z.refine(({ from, to }) => !(daysBetween(from, to) >= LONGEST_DAYS), {
    ...explain({ en: "Choose at most a year.", pt: "Escolha no máximo um ano." }),
    path: ["to"],
  }),
);

/** Tasks, over the periods that end in the range. */
const tally = z.object({
  due: z.int(),
  /** Done or still to do, drafts included. */
  planned: z.int(),
  delivered: z.int(),
  /** Due and not planned, in periods that are not over. */
  missing: z.int(),
  /** Due and not delivered, in periods that are over. */
  short: z.int(),
});
export type Tally = z.infer<typeof tally>;

const coverageRow = contract.extend({ contractId: id, ...tally.shape });
export type CoverageRow = z.infer<typeof coverageRow>;

export const listCoverage = defineEndpoint({
  method: "GET",
  path: "/coverage",
  summary:
    "Each line's due, planned and delivered tasks in the periods that end in a range, gaps first",
  access: "office",
  query: yearAtMost.safeExtend({ ...pageQuery.shape, ...contractFilter.shape }),
  response: pageOf(coverageRow),
});

const total = tally.extend({ lines: z.int() });

export const getCoverageTotals = defineEndpoint({
  method: "GET",
  path: "/coverage/totals",
  summary: "Coverage in all, by brand and by chain",
  access: "office",
  query: yearAtMost.safeExtend(brandFilter.shape),
  response: total.extend({
    brands: z.array(total.extend({ brandId: id.nullable(), brand: z.string().nullable() })),
    chains: z.array(total.extend({ chain: z.string().nullable() })),
  }),
});

export const getUnplannedShares = defineEndpoint({
  method: "GET",
  path: "/coverage/shares",
  summary:
    "By brand, the tasks that these days lack of their share of the fortnights and months that go on after them",
  access: "office",
  query: yearAtMost.safeExtend(brandFilter.shape),
  response: z.object({
    brands: z.array(
      z.object({ brandId: id.nullable(), brand: z.string().nullable(), missing: z.int() }),
    ),
  }),
});
