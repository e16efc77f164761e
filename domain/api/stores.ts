import { z } from "zod";
import { defineProblem } from "../problem";
import { defineEndpoint } from "./endpoint";
import {
  byId,
  filledText,
  id,
  latitude,
  longitude,
  pageOf,
  pageQuery,
  queryFlag,
  queryNumber,
  text,
} from "./fields";
import { defineChange, defineCreate, defineDelete } from "./writes";
import { store } from "./records";

export { store, type Store } from "./records";

export const DEFAULT_RADIUS_M = 150;
/** As many as fit in an address line that any proxy accepts. */
export const STORE_IDS_PER_CALL = 100;
export const MOST_STORE_POINTS = 50_000;

/** Given as coordinates, found from the address, or set before the address last changed. */
const pinSource = z.enum(["given", "address", "former_address"]);
export type PinSource = z.infer<typeof pinSource>;

/** A store as the office edits it. */
const storeRecord = store.extend({ pinSource, version: z.int() });
export type StoreRecord = z.infer<typeof storeRecord>;

/** Blank and null both mean that there is none. */
const optionalText = (maxLength: number) =>
  text(maxLength)
    .nullable()
    .overwrite((value) => value || null)
    .optional();

export const storeBody = z.object({
  name: filledText(200),
  address: text(300),
  lat: latitude,
  lon: longitude,
  chain: optionalText(100),
  code: optionalText(60),
  radiusM: z.int().min(1).max(50_000).optional(),
  hours: optionalText(500),
  contact: optionalText(200),
  phone: optionalText(60),
  entryNotes: optionalText(1000),
  /** Left out, new coordinates count as confirmed. */
  pinConfirmed: z.boolean().optional(),
  /** Of new coordinates. A pin from the address follows that when it changes. */
  pinSource: pinSource.optional(),
  active: z.boolean().optional(),
});
export type StoreBody = z.infer<typeof storeBody>;

const degrees = queryNumber().min(-360).max(360).optional();

export const storeFilter = z.object({
  q: text(200).optional().describe("Words of the name, chain, code or address"),
  ids: z
    .string()
    .transform((list) => list.split(",").filter(Boolean))
    .pipe(z.array(id).max(STORE_IDS_PER_CALL))
    .optional()
    .describe("Separated by commas"),
  chain: text(100).optional(),
  pinConfirmed: queryFlag.optional(),
  active: queryFlag.optional().describe("By default true, unless ids are given"),
  south: degrees,
  west: degrees,
  north: degrees,
  east: degrees,
});
export type StoreFilter = z.input<typeof storeFilter>;

export const listStores = defineEndpoint({
  method: "GET",
  path: "/stores",
  summary: "List or search stores, in order of name",
  access: "office",
  query: pageQuery.extend(storeFilter.shape),
  response: pageOf(storeRecord),
});

const storePoint = store.pick({
  id: true,
  name: true,
  address: true,
  lat: true,
  lon: true,
  pinConfirmed: true,
});
export type StorePoint = z.infer<typeof storePoint>;

export const listStorePoints = defineEndpoint({
  method: "GET",
  path: "/stores/points",
  summary: "Where the matching stores are; an even sample if there are more than the limit",
  access: "office",
  query: storeFilter.extend({
    limit: queryNumber().int().min(1).max(MOST_STORE_POINTS).default(3000),
  }),
  response: z.object({ items: z.array(storePoint), total: z.int() }),
});

export const MOST_PASTED_CODES = 10_000;

const foundByCodes = z.object({
  /** In the order of their codes. */
  items: z.array(storePoint),
  unknown: z.array(z.string()),
  /** Codes that stores of several chains have. */
  ambiguous: z.array(z.string()),
});
export type FoundByCodes = z.infer<typeof foundByCodes>;

export const findStoresByCodes = defineEndpoint({
  method: "POST",
  path: "/stores/by-codes",
  summary: "The active stores that have these codes; it changes nothing",
  access: "office",
  write: "repeatable",
  body: z.object({
    codes: z.array(filledText(60)).max(MOST_PASTED_CODES),
    chain: storeFilter.shape.chain,
  }),
  response: foundByCodes,
});

export const listChains = defineEndpoint({
  method: "GET",
  path: "/stores/chains",
  summary: "The chains by name, each with its number of active stores",
  access: "office",
  response: z.object({ items: z.array(z.object({ name: z.string(), stores: z.int() })) }),
});

export const countStores = defineEndpoint({
  method: "GET",
  path: "/stores/counts",
  summary: "How many stores are active, inactive, and have a pin to confirm",
  access: "office",
  response: z.object({ active: z.int(), inactive: z.int(), toConfirm: z.int() }),
});

export const createStore = defineCreate({
  method: "POST",
  path: "/stores",
  summary: "Add a store",
  access: "office",
  body: storeBody,
  response: storeRecord,
  status: 201,
});

export const getStore = defineEndpoint({
  method: "GET",
  path: "/stores/:id",
  summary: "One store, active or not",
  access: "office",
  params: byId,
  response: storeRecord,
});

export const updateStore = defineChange({
  method: "PATCH",
  path: "/stores/:id",
  summary:
    "Edit a store; a new address moves its pin or leaves it to confirm, and past check-ins keep their verdicts",
  access: "office",
  params: byId,
  body: storeBody.partial(),
  response: storeRecord,
});

export const deleteStore = defineDelete({
  method: "DELETE",
  path: "/stores/:id",
  summary: "Delete a store; one with past visits or contract lines turns inactive instead",
  access: "office",
  params: byId,
});

const point = store.pick({ lat: true, lon: true });

const pinSuggestion = z.object({
  store: storeRecord,
  spot: point,
  /** The check-ins that agree on the spot, and how many promoters made them. */
  checkIns: z.array(point),
  promoters: z.int(),
});
export type PinSuggestion = z.infer<typeof pinSuggestion>;

export const listPinSuggestions = defineEndpoint({
  method: "GET",
  path: "/stores/pin-suggestions",
  summary: "Stores where three check-ins agree on another spot; moving the pin accepts one",
  access: "office",
  query: pageQuery,
  response: pageOf(pinSuggestion),
});

export const dismissPinSuggestion = defineDelete({
  method: "DELETE",
  path: "/stores/:id/pin-suggestion",
  summary: "Keep the pin where it is, until three new check-ins disagree",
  access: "office",
  params: byId,
});

export const storeCodeTaken = defineProblem("store_code_taken", 409, {
  en: "Another store of this chain, active or inactive, already has this code.",
  pt: "Outra loja desta rede, ativa ou inativa, já tem este código.",
});

export const storeHasVisits = defineProblem(
  "store_has_visits",
  409,
  ({ visits }: { visits: number }) => ({
    en: `This store has planned visits (${visits}). Take it off those routes first.`,
    pt: `Esta loja tem visitas planejadas (${visits}). Tire-a desses roteiros primeiro.`,
  }),
);
