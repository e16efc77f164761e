import { id, storableText } from "../api/fields";
import type { Step, Template } from "../api/templates";
import type { Answer, AnswerValue } from "../api/visits";
import type { Language } from "../language";
import { LIMITS } from "../limits";
import { defineProblem } from "../problem";
import { parseTypedNumber } from "./numbers";

const wrongKind = defineProblem("answer_wrong_kind", 422, {
  en: "This answer does not fit the step.",
  pt: "Esta resposta não corresponde ao tipo da etapa.",
});

const numberRefused = defineProblem("number_refused", 422, {
  en: "Enter a number from 0 to 99,999, with at most 2 decimals.",
  pt: "Digite um número de 0 a 99.999, com no máximo 2 casas decimais.",
});

const textTooLong = defineProblem("text_too_long", 422, {
  en: `The limit is ${LIMITS.textAnswerLength} characters.`,
  pt: `O limite é de ${LIMITS.textAnswerLength} caracteres.`,
});

const unknownOption = defineProblem("unknown_option", 422, {
  en: "Choose one of the step's options.",
  pt: "Escolha uma das opções da etapa.",
});

const photoCountRefused = defineProblem("photo_count_refused", 422, {
  en: `A photo step takes 1 to ${LIMITS.photosPerStep} photos.`,
  pt: `Uma etapa de foto aceita de 1 a ${LIMITS.photosPerStep} fotos.`,
});

/** The value as it is stored. Throws a `Problem` when it does not fit the step. */
export function checkAnswer(step: Step, value: AnswerValue): AnswerValue {
  if (value === null) return null;
  switch (step.type) {
    case "checkbox":
      if (typeof value !== "boolean") throw wrongKind();
      return value;
    case "number":
      if (typeof value !== "number" || !isAcceptedNumber(value)) throw numberRefused();
      return value;
    case "text":
      if (typeof value !== "string") throw wrongKind();
      if (value.length > LIMITS.textAnswerLength) throw textTooLong();
      return storableText(value);
    case "choice":
      if (typeof value !== "string" || !step.options?.includes(value)) throw unknownOption();
      return value;
    case "photo":
      return checkPhotos(value);
  }
}

/** The answer that the text in a number or text field gives. Blank is no answer. */
export function readTyped(step: Step, text: string, language: Language): AnswerValue {
  if (text.trim() === "") return null;
  return checkAnswer(
    step,
    step.type === "number" ? (parseTypedNumber(text, language) ?? NaN) : text.trim(),
  );
}

const isAcceptedNumber = (value: number) =>
  value >= 0 && value <= LIMITS.numberAnswerMax && Math.round(value * 100) / 100 === value;

const mediaIds = id.array();

function checkPhotos(value: AnswerValue): string[] {
  const parsed = mediaIds.safeParse(value);
  if (!parsed.success) throw wrongKind();
  const distinct = [...new Set(parsed.data)];
  if (distinct.length < 1 || distinct.length > LIMITS.photosPerStep) throw photoCountRefused();
  return distinct;
}

/** 0 is an answer. An unticked box and a blank text are not. */
export function isAnswered(value: AnswerValue | undefined): boolean {
  if (typeof value === "string") return value.trim() !== "";
  if (Array.isArray(value)) return value.length > 0;
  return typeof value === "number" || value === true;
}

export type TemplateSteps = Pick<Template, "id" | "version" | "steps">;
export type StepRef = Pick<Answer, "templateId" | "stepId">;

export const isSameStep = (a: StepRef, b: StepRef) =>
  a.stepId === b.stepId && a.templateId === b.templateId;

/** The required steps that still block a check-out, in the order that they are shown. */
export function missingSteps(
  templates: readonly TemplateSteps[],
  answers: readonly (StepRef & Pick<Answer, "value">)[],
): StepRef[] {
  return templates
    .flatMap((template) =>
      template.steps
        .filter((step) => step.required)
        .map((step) => ({ templateId: template.id, stepId: step.id })),
    )
    .filter((ref) => !isAnswered(answers.find((answer) => isSameStep(answer, ref))?.value));
}
