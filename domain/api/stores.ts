import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { id, pageOf, pageQuery, text } from "./fields";

export const DEFAULT_RADIUS_M = 150;

export const store = z.object({
  id,
  companyId: id,
  code: z.string().nullable(),
  name: z.string(),
  chain: z.string().nullable(),
  address: z.string(),
  lat: z.number(),
  lon: z.number(),
  /** False while the pin is only a guess, known to street or town: "to confirm". */
  pinConfirmed: z.boolean(),
  radiusM: z.int(),
  hours: z.string().nullable(),
  active: z.boolean(),
});
export type Store = z.infer<typeof store>;

export const listStores = defineEndpoint({
  method: "GET",
  path: "/stores",
  summary: "List or search stores by name",
  access: "office",
  query: pageQuery.extend({ q: text(200).optional() }),
  response: pageOf(store),
});
