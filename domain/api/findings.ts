import { z } from "zod";
import { brandFilter } from "./brands";
import { yearAtMost } from "./coverage";
import { defineEndpoint } from "./endpoint";
import { computedDay, id, pageOf, pageQuery, queryFlag, text } from "./fields";

export const findingKind = z.enum(["out_of_stock", "near_expiry", "price_jump"]);
export type FindingKind = z.infer<typeof findingKind>;

const shelfFilter = yearAtMost.safeExtend({
  ...brandFilter.shape,
  chain: text(100).optional(),
  storeId: id.optional(),
});
export type ShelfFilter = z.output<typeof shelfFilter>;

const findingFilter = shelfFilter.safeExtend({ productId: id.optional() });
export type FindingFilter = z.output<typeof findingFilter>;

const finding = z.object({
  kind: findingKind,
  date: computedDay,
  visitId: id,
  templateId: id,
  productId: id,
  productName: z.string(),
  competitor: z.boolean(),
  brand: z.string().nullable(),
  storeId: id,
  storeName: z.string(),
  storeAddress: z.string(),
  chain: z.string().nullable(),
  /** Of a stock-out: the visits in a row that found it missing, up to this one. */
  inARow: z.int().nullable(),
  /** Of a stock-out: the day on which it was next seen on the shelf. */
  backOn: computedDay.nullable(),
  expiresOn: computedDay.nullable(),
  priceCents: z.int().nullable(),
  lastPriceCents: z.int().nullable(),
  /** The first photo of the same task. */
  photoUrl: z.string().nullable(),
});
export type Finding = z.infer<typeof finding>;

export const listFindings = defineEndpoint({
  method: "GET",
  path: "/findings",
  summary: "Stock-outs, near expiries and price jumps, newest first",
  access: "office",
  query: findingFilter.safeExtend({
    ...pageQuery.shape,
    kind: findingKind.optional(),
    latest: queryFlag.optional().describe("Only the last of its kind for each product and store"),
  }),
  response: pageOf(finding),
});

const productCount = z.object({
  kind: findingKind,
  productId: id,
  productName: z.string(),
  stores: z.int(),
});

export const countFindings = defineEndpoint({
  method: "GET",
  path: "/findings/counts",
  summary: "In how many stores each product had each kind of finding, most first",
  access: "office",
  query: findingFilter,
  response: z.object({ items: z.array(productCount) }),
});

const shelfShare = z.object({
  /** Its Monday. */
  week: computedDay,
  chain: z.string().nullable(),
  looked: z.int(),
  present: z.int(),
});
export type ShelfShare = z.infer<typeof shelfShare>;

export const getShelfShares = defineEndpoint({
  method: "GET",
  path: "/findings/shelf",
  summary: "How many of the products that were looked at were on the shelf, by week and chain",
  access: "office",
  query: shelfFilter,
  response: z.object({ items: z.array(shelfShare) }),
});

const priceSpread = z.object({
  productId: id,
  productName: z.string(),
  competitor: z.boolean(),
  stores: z.int(),
  lowestCents: z.int(),
  medianCents: z.int(),
  highestCents: z.int(),
});
export type PriceSpread = z.infer<typeof priceSpread>;

export const getPriceSpreads = defineEndpoint({
  method: "GET",
  path: "/findings/prices",
  summary:
    "The spread of the stores' last prices for a product and the competitors in its category",
  access: "office",
  query: shelfFilter.safeExtend({ productId: id }),
  response: z.object({
    items: z.array(priceSpread),
    chains: z.array(priceSpread.extend({ chain: z.string().nullable() })),
  }),
});
