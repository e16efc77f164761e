import { z } from "zod";
import { LIMITS } from "../limits";
import { defineProblem } from "../problem";
import { brandFilter } from "./brands";
import { defineEndpoint } from "./endpoint";
import { byId, day, id, pageOf, pageQuery, text } from "./fields";

export const per = z.enum(["week", "fortnight", "month"]);
export type Per = z.infer<typeof per>;

/** Money is whole cents of the company's currency. */
export const cents = z.int().min(0).max(999_999_999);

/** One line: this template, at this store, so many times a period. */
export const contract = z.object({
  id,
  companyId: id,
  templateId: id,
  templateName: z.string(),
  brand: z.string().nullable(),
  storeId: id,
  storeName: z.string(),
  storeCode: z.string().nullable(),
  storeAddress: z.string(),
  storeActive: z.boolean(),
  chain: z.string().nullable(),
  times: z.int(),
  per,
  plannedMin: z.int(),
  startsOn: day,
  endsOn: day.nullable(),
  /** The days on which it may be planned, from 1 for Monday. Null is any day. */
  weekdays: z.array(z.int()).nullable(),
  priceCents: z.int().nullable(),
  version: z.int(),
});
export type Contract = z.infer<typeof contract>;

/** Each by itself. `termsProblem` judges them together. */
export const contractTerms = z.object({
  times: z.int().min(1).max(31),
  per,
  plannedMin: z.int().min(1).max(1440),
  startsOn: day,
  endsOn: day.nullish(),
  weekdays: z
    .array(z.int().min(1).max(7))
    .max(7)
    .nullable()
    .overwrite((days) => (days?.length ? [...new Set(days)].sort() : null))
    .optional(),
  priceCents: cents.nullish(),
});
export type ContractTerms = z.output<typeof contractTerms>;

export const contractBody = contractTerms.extend({ templateId: id, storeId: id });
export type ContractBody = z.output<typeof contractBody>;

export const contractFilter = brandFilter.extend({
  templateId: id.optional(),
  storeId: id.optional(),
  chain: text(100).optional(),
  q: text(200).optional().describe("Words of the store's name, chain, code or address"),
});
export type ContractFilter = z.output<typeof contractFilter>;

export const listContracts = defineEndpoint({
  method: "GET",
  path: "/contracts",
  summary: "List contract lines by store",
  access: "office",
  query: pageQuery.extend(contractFilter.shape),
  response: pageOf(contract),
});

export const getContract = defineEndpoint({
  method: "GET",
  path: "/contracts/:id",
  summary: "One contract line",
  access: "office",
  params: byId,
  response: contract,
});

export const createContract = defineEndpoint({
  method: "POST",
  path: "/contracts",
  summary: "Add a contract line",
  access: "office",
  body: contractBody,
  response: contract,
  status: 201,
});

export const createContracts = defineEndpoint({
  method: "POST",
  path: "/contracts/many",
  summary: "Add the same line for many stores; a store that has one on those days is left alone",
  access: "office",
  slow: true,
  body: contractTerms.extend({
    templateId: id,
    storeIds: z.array(id).min(1).max(LIMITS.importRows),
  }),
  response: z.object({ created: z.int(), unchanged: z.int(), overlapping: z.int() }),
});

export const contractOverlaps = defineProblem("contract_overlaps", 409, {
  en: "This store has a line for this template on some of those days. End that one first.",
  pt: "Esta loja já tem uma linha deste modelo em alguns desses dias. Encerre-a primeiro.",
});
