import { z } from "zod";
import type { Translated } from "../language";
import { LIMITS } from "../limits";
import { explain } from "../validation";
import { filledText, text } from "./fields";
import { mediaUrl } from "./media";

const OPTIONS_PER_STEP = 50;

export const stepType = z.enum([
  "checkbox",
  "number",
  "text",
  "photo",
  "choice",
  "choices",
  "date",
  "signature",
  "products",
]);
export type StepType = z.infer<typeof stepType>;

export const hasOptions = (type: StepType) => type === "choice" || type === "choices";

export const productField = z.enum(["present", "price", "expiry", "facings", "stock"]);
export type ProductField = z.infer<typeof productField>;

const comparison = z.enum(["anyOf", "below", "above", "answered", "empty"]);
export type Comparison = z.infer<typeof comparison>;

/** How a later step can depend on one of this type. A ticked box is `answered`. */
export function comparisonsFor(type: StepType): Comparison[] {
  if (type === "products") return [];
  if (type === "number") return ["below", "above", "answered", "empty"];
  return hasOptions(type) ? ["anyOf", "answered", "empty"] : ["answered", "empty"];
}

const options = z.array(filledText(200)).max(OPTIONS_PER_STEP);
const amount = z.number().min(0).max(LIMITS.numberAnswerMax);

const condition = z.object({
  /** An earlier step of the same template. */
  stepId: filledText(100),
  when: comparison,
  /** For `anyOf`. */
  options: options.optional(),
  /** For `below` and `above`. */
  value: amount.nullish(),
});
export type Condition = z.infer<typeof condition>;

export const step = z.object({
  id: z.string(),
  label: z.string(),
  type: stepType,
  required: z.boolean(),
  options: z.array(z.string()).optional(),
  /** The bounds of a number. */
  min: z.number().optional(),
  max: z.number().optional(),
  /** A photo step offers no gallery. */
  cameraOnly: z.boolean().optional(),
  /** What a products step asks about each product. */
  fields: z.array(productField).optional(),
  hint: z.string().optional(),
  /** An example picture. */
  hintUrl: z.string().optional(),
  showIf: condition.optional(),
});
export type Step = z.infer<typeof step>;

const allDiffer = (values: readonly string[]) => new Set(values).size === values.length;
const at = (field: string, words: Translated) => ({ path: [field], ...explain(words) });

const stepInput = z
  .object({
    id: filledText(100).nullish(),
    label: filledText(300),
    type: stepType,
    required: z.boolean().default(false),
    options: options.nullish(),
    min: amount.nullish(),
    max: amount.nullish(),
    cameraOnly: z.boolean().nullish(),
    fields: z.array(productField).max(productField.options.length).nullish(),
    hint: text(500).nullish(),
    hintUrl: mediaUrl.nullish(),
    showIf: condition.nullish(),
  })
  .refine(
    (given) => !hasOptions(given.type) || Boolean(given.options?.length),
    at("options", { en: "Add the options to choose from.", pt: "Adicione as opções de escolha." }),
  )
  .refine(
    (given) => allDiffer(given.options ?? []),
    at("options", { en: "Two options are the same.", pt: "Há duas opções iguais." }),
  )
  .refine(
    ({ min, max }) => (min ?? 0) <= (max ?? Infinity),
    at("max", { en: "This is below the lowest value.", pt: "Este valor é menor que o mínimo." }),
  )
  .refine(
    ({ type, fields }) => type !== "products" || fields?.length !== 0,
    at("fields", { en: "Choose what to ask.", pt: "Escolha o que perguntar." }),
  );
export type StepInput = z.output<typeof stepInput>;

function conditionFault(showIf: Condition, earlier: StepInput[]): Translated | undefined {
  const asked = earlier.find(({ id }) => id === showIf.stepId);
  if (!asked)
    return {
      en: "Choose a step that comes before this one.",
      pt: "Escolha uma etapa que venha antes desta.",
    };
  const { when, options: chosen = [], value } = showIf;
  const complete =
    when === "anyOf"
      ? chosen.length > 0 && chosen.every((option) => asked.options?.includes(option))
      : when === "answered" || when === "empty" || typeof value === "number";
  if (!complete || !comparisonsFor(asked.type).includes(when))
    return {
      en: "Choose the answer to that step that shows this one.",
      pt: "Escolha a resposta daquela etapa que mostra esta.",
    };
}

export const stepsInput = z
  .array(stepInput)
  .min(1)
  .max(LIMITS.stepsPerTemplate, { abort: true })
  .refine(
    (steps) => allDiffer(steps.flatMap((given) => given.id ?? [])),
    explain({ en: "Two steps have the same id.", pt: "Há duas etapas com o mesmo id." }),
  )
  .superRefine((steps, context) =>
    steps.forEach(({ showIf }, index) => {
      const fault = showIf && conditionFault(showIf, steps.slice(0, index));
      if (fault) context.addIssue({ code: "custom", path: [index, "showIf"], ...explain(fault) });
    }),
  );
