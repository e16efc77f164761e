import { z } from "zod";
import { defineProblem } from "../problem";
import { barcodeFault, tidyBarcode } from "../rules/barcodes";
import { explain } from "../validation";
import { brandFilter } from "./brands";
import { defineEndpoint } from "./endpoint";
import { byId, filledText, id, pageOf, pageQuery, text } from "./fields";
import { defineChange, defineCreate, defineDelete } from "./writes";

export const PRODUCTS_PER_BRAND = 10_000;

/** What a phone needs to know of a product. */
const listedProduct = z.object({
  id,
  name: z.string(),
  ean: z.string().nullable(),
  code: z.string().nullable(),
  category: z.string().nullable(),
  /** The chains that stock it. None means every store. */
  chains: z.array(z.string()),
  /** A rival's item, listed for its price. */
  competitor: z.boolean(),
});
export type ListedProduct = z.infer<typeof listedProduct>;

export const product = listedProduct.extend({
  companyId: id,
  /** Null for the company's own. */
  brand: z.string().nullable(),
  version: z.int(),
});
export type Product = z.infer<typeof product>;

const blankAsNone = <Text extends z.ZodType<string, string>>(schema: Text) =>
  schema
    .nullable()
    .overwrite((value) => value || null)
    .optional();

const barcode = text(40)
  .overwrite(tidyBarcode)
  .superRefine((value, context) => {
    const fault = value && barcodeFault(value);
    if (fault) context.addIssue({ code: "custom", ...explain(fault) });
  });

export const productBody = z.object({
  name: filledText(200),
  brand: blankAsNone(text(100)),
  ean: blankAsNone(barcode),
  code: blankAsNone(text(60)),
  category: blankAsNone(text(100)),
  chains: z.array(filledText(100)).max(200).optional(),
  competitor: z.boolean().optional(),
});
export type ProductBody = z.output<typeof productBody>;

export const listProducts = defineEndpoint({
  method: "GET",
  path: "/products",
  summary: "List or search products by name",
  access: "office",
  query: pageQuery.extend({
    ...brandFilter.shape,
    q: text(200).optional().describe("Words of the name, category, code or barcode"),
  }),
  response: pageOf(product),
});

export const getShelfList = defineEndpoint({
  method: "GET",
  path: "/products/shelf-list",
  summary: "All of a brand's products by category and name, for a phone to keep",
  access: "member",
  polled: true,
  query: z.object({ brandId: id.optional().describe("Left out, the company's own") }),
  response: z.object({ items: z.array(listedProduct) }),
});

export const getProduct = defineEndpoint({
  method: "GET",
  path: "/products/:id",
  summary: "One product",
  access: "office",
  params: byId,
  response: product,
});

export const createProduct = defineCreate({
  method: "POST",
  path: "/products",
  summary: "Add a product",
  access: "office",
  body: productBody,
  response: product,
  status: 201,
});

export const updateProduct = defineChange({
  method: "PATCH",
  path: "/products/:id",
  summary: "Change a product",
  access: "office",
  params: byId,
  body: productBody.partial(),
  response: product,
});

export const deleteProduct = defineDelete({
  method: "DELETE",
  path: "/products/:id",
  summary: "Take a product off its list; what was seen of it stays",
  access: "office",
  params: byId,
});

export const barcodeTaken = defineProblem("barcode_taken", 409, {
  en: "Another product on this list has this barcode.",
  pt: "Outro produto desta lista já tem este código de barras.",
});

export const productHasHistory = defineProblem("product_has_history", 409, {
  en: "This product's past audits belong to its present list. Add it to the other brand as a new product.",
  pt: "As auditorias já feitas deste produto pertencem à lista atual. Adicione-o à outra marca como um novo produto.",
});

export const tooManyProducts = defineProblem("too_many_products", 422, {
  en: "A brand's list holds at most 10,000 products.",
  pt: "A lista de uma marca comporta no máximo 10.000 produtos.",
});
