import { z } from "zod";
import { defineProblem } from "../problem";
import { defineEndpoint } from "./endpoint";
import { byId, filledText, id, pageOf, pageQuery, queryFlag } from "./fields";
import { defineChange, defineCreate, defineDelete } from "./writes";

export const DEFAULT_NEAR_EXPIRY_DAYS = 30;

/** Other records and filters name a brand by this, in any letter case and with or without accents. */
const brandName = filledText(100);

export const brandFilter = z.object({
  brand: brandName.optional(),
  own: queryFlag.optional().describe("Only the company's own, which have no brand"),
});
export type BrandFilter = z.output<typeof brandFilter>;

export const brand = z.object({
  id,
  companyId: id,
  name: z.string(),
  /** An expiry within so many days of the visit is a finding. */
  nearExpiryDays: z.int(),
  products: z.int(),
  version: z.int(),
});
export type Brand = z.infer<typeof brand>;

export const brandBody = z.object({
  name: brandName,
  nearExpiryDays: z.int().min(0).max(365).optional(),
});

export const listBrands = defineEndpoint({
  method: "GET",
  path: "/brands",
  summary: "List brands by name",
  access: "office",
  query: pageQuery,
  response: pageOf(brand),
});

export const getBrand = defineEndpoint({
  method: "GET",
  path: "/brands/:id",
  summary: "One brand",
  access: "office",
  params: byId,
  response: brand,
});

export const createBrand = defineCreate({
  method: "POST",
  path: "/brands",
  summary: "Add a brand; naming a new one on a template or product adds it too",
  access: "office",
  body: brandBody,
  response: brand,
  status: 201,
});

export const updateBrand = defineChange({
  method: "PATCH",
  path: "/brands/:id",
  summary: "Change a brand; a new name shows on past work too",
  access: "office",
  params: byId,
  body: brandBody.partial(),
  response: brand,
});

export const deleteBrand = defineDelete({
  method: "DELETE",
  path: "/brands/:id",
  summary: "Delete a brand that nothing names",
  access: "office",
  params: byId,
});

export const brandNameTaken = defineProblem("brand_name_taken", 409, {
  en: "There is a brand with this name already.",
  pt: "Já existe uma marca com este nome.",
});

export const brandInUse = defineProblem("brand_in_use", 409, {
  en: "This brand has templates, contract lines, products or past work, so it stays.",
  pt: "Esta marca tem modelos, linhas de contrato, produtos ou trabalho feito, por isso fica.",
});
