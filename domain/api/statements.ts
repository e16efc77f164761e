import { z } from "zod";
import { cents } from "./contracts";
import { defineEndpoint } from "./endpoint";
import { SHEET_TYPES } from "./exports";
import { byId, computedDay, day, id, pageOf, pageQuery } from "./fields";
import { byMonth, monthState } from "./months";
import { defineChange } from "./writes";

/** What a statement makes of a task, or of the tasks that a period lacked. */
export const entryKind = z.enum(["billed", "extra", "short", "notDone", "missed", "voided"]);
export type EntryKind = z.infer<typeof entryKind>;

const billing = z.object({
  billed: z.int(),
  extra: z.int(),
  short: z.int(),
  notDone: z.int(),
  missed: z.int(),
  voided: z.int(),
  /** Billed tasks whose line has no price. */
  unpriced: z.int(),
  amountCents: z.int(),
});
export type Billing = z.infer<typeof billing>;

const ADJUSTMENTS =
  "The part of these figures that corrects closed months. Null when there is none";

const adjustedBilling = billing.extend({ adjustments: billing.nullable().describe(ADJUSTMENTS) });
export type AdjustedBilling = z.infer<typeof adjustedBilling>;

/** With no brand, it is the company's own contract lines. */
const brandTotal = adjustedBilling.extend({ brandId: id.nullable(), brand: z.string().nullable() });
export type BrandTotal = z.infer<typeof brandTotal>;

export const listBrandStatements = defineEndpoint({
  method: "GET",
  path: "/statements/brands",
  summary: "Each brand's billed, extra and short tasks of a month, and its amount",
  access: "office",
  query: pageQuery.extend(byMonth.shape),
  response: pageOf(brandTotal).extend(monthState.shape),
});

const ofBrand = byMonth.extend({
  brandId: id.optional().describe("Without it, the company's own contract lines"),
});

const storeTotal = adjustedBilling.extend({
  storeId: id,
  storeName: z.string(),
  storeCode: z.string().nullable(),
  storeAddress: z.string(),
  chain: z.string().nullable(),
});
export type StoreTotal = z.infer<typeof storeTotal>;

const brandStatement = brandTotal.extend({
  ...monthState.shape,
  /** Of the tasks not done. A reason that is not on the company's list is null. */
  reasons: z.array(z.object({ reason: z.string().nullable(), count: z.int() })),
  stores: z.array(storeTotal),
});
export type BrandStatement = z.infer<typeof brandStatement>;

export const getBrandStatement = defineEndpoint({
  method: "GET",
  path: "/statements/brand",
  summary: "One brand's month, by reason and by store",
  access: "office",
  query: ofBrand,
  response: brandStatement,
});

const statementLine = z.object({
  /** Of a shortfall, the last day of its period. */
  date: computedDay,
  kind: entryKind,
  storeId: id,
  visitId: id.nullable(),
  templateId: id,
  task: z.string(),
  reason: z.string().nullable(),
  /** Negative where it takes back what a closed month said. */
  count: z.int(),
  priceCents: z.int().nullable(),
  adjustment: z.boolean(),
});
export type StatementLine = z.infer<typeof statementLine>;

export const listStatementLines = defineEndpoint({
  method: "GET",
  path: "/statements/brand/lines",
  summary: "One store's part of a brand's month, task by task",
  access: "office",
  query: ofBrand.extend({ storeId: id }),
  response: z.object({ items: z.array(statementLine) }),
});

const file = <Query extends z.ZodType>(
  name: string,
  query: Query,
  download: string,
  summary: string,
) =>
  defineEndpoint({
    method: "GET",
    path: `/statements/${name}`,
    summary,
    access: "office",
    query,
    download,
  });

export const exportBrandStatement = {
  pdf: file("brand.pdf", ofBrand, "application/pdf", "A brand's month by store, to send"),
  xlsx: file("brand.xlsx", ofBrand, SHEET_TYPES.xlsx, "A brand's month, one row a task"),
  csv: file("brand.csv", ofBrand, SHEET_TYPES.csv, "A brand's month, one row a task"),
};

export const exportPromoterStatements = {
  xlsx: file("promoters.xlsx", byMonth, SHEET_TYPES.xlsx, "A month, one row a promoter"),
  csv: file("promoters.csv", byMonth, SHEET_TYPES.csv, "A month, one row a promoter"),
};

const effort = z.object({
  /** Days with a check-in. */
  days: z.int(),
  absentDays: z.int(),
  visitsDone: z.int(),
  /** Those of them whose done tasks were all voided. They earn no visit rate. */
  visitsVoided: z.int(),
  minutesInStore: z.int(),
  /** Done visits whose minutes are unknown, and so in no total. */
  unknownTimes: z.int(),
  /** From each worked stop to the day's next. */
  km: z.number(),
  /** Null where no rate is set. */
  amountCents: z.int().nullable(),
});
export type Effort = z.infer<typeof effort>;

const promoterTotal = effort.extend({
  promoterId: id,
  promoterName: z.string(),
  distanceBasis: z.enum(["roads", "mixed", "straight"]),
  adjustments: effort.nullable().describe(ADJUSTMENTS),
});
export type PromoterTotal = z.infer<typeof promoterTotal>;

export const listPromoterStatements = defineEndpoint({
  method: "GET",
  path: "/statements/promoters",
  summary: "Each promoter's days, visits, minutes and km of a month; a promoter gets their own",
  access: "member",
  query: pageQuery.extend(byMonth.shape),
  response: pageOf(promoterTotal).extend(monthState.shape),
});

export const rates = z.object({
  visitCents: cents.nullable(),
  kmCents: cents.max(999_999).nullable(),
});
export type Rates = z.infer<typeof rates>;

/** With no first day, they have held from the start. */
const datedRates = rates.extend({ startsOn: day.nullable() });
export type DatedRates = z.infer<typeof datedRates>;

const promoterStatement = promoterTotal.extend({
  ...monthState.shape,
  /** On the month's first day. */
  rates,
  /** A statement that an older app has kept lacks them. */
  rateChanges: z.array(rates.extend({ startsOn: computedDay })).optional(),
  byDay: z.array(effort.extend({ date: computedDay, adjustment: z.boolean() })),
  voidedTasks: z.array(
    z.object({
      visitId: id,
      templateId: id,
      date: computedDay,
      storeName: z.string(),
      task: z.string(),
      note: z.string(),
    }),
  ),
});
export type PromoterStatement = z.infer<typeof promoterStatement>;

export const getPromoterStatement = defineEndpoint({
  method: "GET",
  path: "/statements/promoters/:id",
  summary: "One promoter's month by day, with its voided tasks; for the office and for them",
  access: "member",
  params: byId,
  query: byMonth,
  response: promoterStatement,
});

const ownRates = datedRates.extend({
  id,
  version: z.int(),
  earlier: z.array(datedRates).describe("The rates that held before, the newest first"),
});
export type OwnRates = z.infer<typeof ownRates>;

export const getRates = defineEndpoint({
  method: "GET",
  path: "/rates/:id",
  summary: "The rates a visit and a km of the company, or of one person, by that one's id",
  access: "office",
  params: byId,
  response: ownRates,
});

export const updateRates = defineChange({
  method: "PATCH",
  path: "/rates/:id",
  summary: "Set those rates from a day on; where a person's is null, the company's holds",
  access: "admin",
  params: byId,
  body: rates
    .extend({
      startsOn: day
        .nullable()
        .describe(
          "By default today. Null, the default for first rates, prices every month that is not closed. With unchanged rates, it moves their first day",
        ),
    })
    .partial(),
  response: ownRates,
});
