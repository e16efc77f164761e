import { z } from "zod";
import { LIMITS } from "../limits";
import { defineProblem } from "../problem";
import { explain } from "../validation";
import { defineEndpoint } from "./endpoint";
import { byId, filledText, id, pageOf, pageQuery, text } from "./fields";

const OPTIONS_PER_STEP = 50;

export const stepType = z.enum(["checkbox", "number", "text", "photo", "choice"]);
export type StepType = z.infer<typeof stepType>;

const step = z.object({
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

const allDiffer = (values: readonly string[]) => new Set(values).size === values.length;

const stepInput = z
  .object({
    id: filledText(100).nullish(),
    label: filledText(300),
    type: stepType,
    required: z.boolean().default(false),
    options: z.array(filledText(200)).max(OPTIONS_PER_STEP).nullish(),
  })
  .refine(({ type, options }) => type !== "choice" || Boolean(options?.length), {
    path: ["options"],
    ...explain({ en: "Add the options to choose from.", pt: "Adicione as opções de escolha." }),
  })
  .refine(({ options }) => allDiffer(options ?? []), {
    path: ["options"],
    ...explain({ en: "Two options are the same.", pt: "Há duas opções iguais." }),
  });
export type StepInput = z.output<typeof stepInput>;

export const templateInput = z.object({
  name: filledText(200),
  brand: text(100).nullish(),
  steps: z
    .array(stepInput)
    .min(1)
    .max(LIMITS.stepsPerTemplate)
    .refine(
      (steps) => allDiffer(steps.flatMap((given) => given.id ?? [])),
      explain({ en: "Two steps have the same id.", pt: "Há duas etapas com o mesmo id." }),
    ),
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

export const createTemplate = defineEndpoint({
  method: "POST",
  path: "/templates",
  summary: "Add a task template",
  access: "office",
  body: templateInput,
  response: template,
  status: 201,
});

export const updateTemplate = defineEndpoint({
  method: "PATCH",
  path: "/templates/:id",
  summary: "Change a task template; other steps or another brand make a new version",
  access: "office",
  params: byId,
  body: templateInput.partial().extend({
    /** The version that was edited. When given, a newer one refuses the change. */
    version: z.int32().optional(),
    /** The new brand corrects the old one's name, so work already done moves to it. */
    rebrandPastWork: z.boolean().optional(),
  }),
  response: template,
});

export const deleteTemplate = defineEndpoint({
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
