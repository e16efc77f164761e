import { z } from "zod";
import { LIMITS } from "../limits";
import { defineEndpoint } from "./endpoint";
import { byId, cents, day, id } from "./fields";

const count = z.int().min(0).max(LIMITS.numberAnswerMax);

/** What was seen of one product. What was not asked or not given is left out. */
export const observedValue = z.object({
  present: z.boolean().nullish(),
  priceCents: cents.nullish(),
  expiresOn: day.nullish(),
  facings: count.nullish(),
  stock: count.nullish(),
});
export type ObservedValue = z.infer<typeof observedValue>;

export const observation = z.object({
  templateId: id,
  stepId: z.string(),
  productId: id,
  value: observedValue,
});
export type Observation = z.infer<typeof observation>;

const lastSeen = z.object({
  productId: id,
  date: day,
  value: observedValue,
  /** The store's last price, which is older than `date` if none was taken then. */
  lastPriceCents: z.int().nullable(),
});
export type LastSeen = z.infer<typeof lastSeen>;

export const getLastSeen = defineEndpoint({
  method: "GET",
  path: "/today/stores/:id/shelf",
  summary: "What was last seen before today of each product that this promoter audits at a store",
  access: "promoter",
  params: byId,
  response: z.object({ items: z.array(lastSeen) }),
});
