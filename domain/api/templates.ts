import { z } from "zod";
import { defineProblem } from "../problem";
import { defineEndpoint } from "./endpoint";
import { byId, filledText, pageOf, pageQuery, text } from "./fields";
import { template } from "./records";
import { stepsInput } from "./stepsInput";
import { defineChange, defineCreate, defineDelete } from "./writes";

export { template, type Template } from "./records";
export * from "./steps";
export * from "./stepsInput";

export const templateInput = z.object({
  name: filledText(200),
  brand: text(100).nullish(),
  steps: stepsInput,
});

export const listTemplates = defineEndpoint({
  method: "GET",
  path: "/templates",
  summary: "List task templates by name",
  access: "office",
  query: pageQuery,
  response: pageOf(template),
});

export const getTemplate = defineEndpoint({
  method: "GET",
  path: "/templates/:id",
  summary: "A task template at its current version",
  access: "office",
  params: byId,
  response: template,
});

export const createTemplate = defineCreate({
  method: "POST",
  path: "/templates",
  summary: "Add a task template",
  access: "office",
  body: templateInput,
  response: template,
  status: 201,
});

export const updateTemplate = defineChange({
  method: "PATCH",
  path: "/templates/:id",
  summary: "Change a task template; any change makes a new version",
  access: "office",
  params: byId,
  body: templateInput.partial().extend({
    /** Work already done moves to the new brand. By default it does only if it had no brand. */
    rebrandPastWork: z.boolean().optional(),
  }),
  response: template,
});

export const deleteTemplate = defineDelete({
  method: "DELETE",
  path: "/templates/:id",
  summary: "Delete a task template; it leaves the stops still to do, and its answers stay",
  access: "office",
  params: byId,
});

export const templateChanged = defineProblem(
  "template_changed",
  409,
  ({ version }: { version: number }) => ({
    en: `Someone else saved version ${version} of this template while you were editing.`,
    pt: `Outra pessoa salvou a versão ${version} deste modelo enquanto você editava.`,
  }),
);

export const hintNotPicture = defineProblem("hint_not_picture", 422, {
  en: "An example must be a JPG or PNG picture.",
  pt: "O exemplo deve ser uma imagem JPG ou PNG.",
});
