import { z } from "zod";
import { defineProblem } from "../problem";
import { explain } from "../validation";
import { brandFilter } from "./brands";
import { defineEndpoint } from "./endpoint";
import { byId, cents, day, id, pageOf, pageQuery, queryFlag, text } from "./fields";
import { defineChange, defineCreate, defineDelete } from "./writes";

export { cents } from "./fields";

/** As many as fit in one call. */
export const LINES_AT_ONCE = 20_000;

export const per = z.enum(["week", "fortnight", "month"]);
export type Per = z.infer<typeof per>;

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

const contractBody = contractTerms.extend({ templateId: id, storeId: id });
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

export const createContract = defineCreate({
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
  write: "repeatable",
  slow: true,
  body: contractTerms.extend({
    templateId: id,
    storeIds: z
      .array(id)
      .min(1)
      .max(LINES_AT_ONCE)
      .overwrite((ids) => [...new Set(ids)]),
  }),
  response: z.object({ created: z.int(), unchanged: z.int(), overlapping: z.int() }),
});

export const updateContract = defineChange({
  method: "PATCH",
  path: "/contracts/:id",
  summary: "Correct a line, or with `from` end it and start the next on these terms",
  access: "office",
  params: byId,
  body: contractTerms.partial().extend({ from: day.optional() }),
  response: contract,
});

export const deleteContract = defineDelete({
  method: "DELETE",
  path: "/contracts/:id",
  summary: "Delete a line, as if it had never been agreed",
  access: "office",
  params: byId,
  query: z.object({ takeOff: queryFlag.optional().describe("Also take its tasks off the plan") }),
});

export const endContracts = defineEndpoint({
  method: "POST",
  path: "/contracts/end",
  summary: "End a brand's matching lines on a day; those that would start later are deleted",
  access: "office",
  write: "repeatable",
  body: contractFilter.extend({ endsOn: day }).refine(({ brand, own }) => Boolean(brand ?? own), {
    path: ["brand"],
    ...explain({ en: "Name the brand.", pt: "Informe a marca." }),
  }),
  response: z.object({ ended: z.int(), deleted: z.int() }),
});

const surplus = contract
  .pick({ storeName: true, storeAddress: true, templateName: true })
  .extend({ contractId: id, dates: z.array(day), repeatingDays: z.int() });
export type Surplus = z.infer<typeof surplus>;

export const listSurplus = defineEndpoint({
  method: "GET",
  path: "/contracts/surplus",
  summary: "The lines that have tasks planned after their end or beyond their frequency",
  access: "office",
  query: brandFilter,
  response: z.object({ items: z.array(surplus) }),
});

export const removeSurplus = defineEndpoint({
  method: "POST",
  path: "/contracts/surplus/remove",
  summary: "Take those tasks of these lines off routes and repeating days",
  access: "office",
  write: "repeatable",
  slow: true,
  body: z.object({ contractIds: z.array(id).max(LINES_AT_ONCE) }),
  response: z.object({ tasks: z.int(), repeatingDays: z.int() }),
});

export const lineEndsEarlier = defineProblem("line_ends_earlier", 422, {
  en: "This line ends before that day.",
  pt: "Esta linha termina antes desse dia.",
});

export const contractOverlaps = defineProblem("contract_overlaps", 409, {
  en: "This store has a line for this template on some of those days. End that one first.",
  pt: "Esta loja já tem uma linha deste modelo em alguns desses dias. Encerre-a primeiro.",
});
