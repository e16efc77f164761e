import { z } from "zod";
import type { Translated } from "../language";
import { LIMITS } from "../limits";
import { explain } from "../validation";
import { filledText, text } from "./fields";
import { mediaUrl } from "./media";
import {
  amount,
  comparisonsFor,
  condition,
  hasOptions,
  options,
  productField,
  stepType,
} from "./steps";
import type { Condition } from "./steps";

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
