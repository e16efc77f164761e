import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { id, pageOf, pageQuery } from "./fields";

export const stepType = z.enum(["checkbox", "number", "text", "photo", "choice"]);
export type StepType = z.infer<typeof stepType>;

export const step = z.object({
  id: z.string(),
  label: z.string(),
  type: stepType,
  required: z.boolean(),
  options: z.array(z.string()).optional(),
});
export type Step = z.infer<typeof step>;

/** A template at one version. The steps of a version never change. */
export const template = z.object({
  id,
  companyId: id,
  name: z.string(),
  brand: z.string().nullable(),
  version: z.int(),
  steps: z.array(step),
});
export type Template = z.infer<typeof template>;

export const listTemplates = defineEndpoint({
  method: "GET",
  path: "/templates",
  summary: "List task templates by name",
  access: "office",
  query: pageQuery,
  response: pageOf(template),
});
