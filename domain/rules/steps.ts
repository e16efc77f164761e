import { day, id, storableText } from "../api/fields";
import type { Condition, Step, Template } from "../api/templates";
import type { Answer, AnswerValue } from "../api/visits";
import { LOCALE_TAGS, type Language } from "../language";
import { LIMITS } from "../limits";
import { defineProblem } from "../problem";
import { parseTypedNumber } from "./numbers";

/** A signature is an SVG path of straight lines between whole points of this box: `M10 20L14 22`. */
export const SIGNATURE = { width: 600, height: 240, maxLength: LIMITS.textAnswerLength * 2 };
const STROKES = /^M\d{1,3} \d{1,3}(?:[ML]\d{1,3} \d{1,3})+$/;

const wrongKind = defineProblem("answer_wrong_kind", 422, {
  en: "This answer does not fit the step.",
  pt: "Esta resposta não corresponde ao tipo da etapa.",
});

const spelled = (value: number, language: Language) => value.toLocaleString(LOCALE_TAGS[language]);

const numberRefused = defineProblem(
  "number_refused",
  422,
  ({ min, max }: { min: number; max: number }) => ({
    en: `Enter a number from ${spelled(min, "en")} to ${spelled(max, "en")}, with at most 2 decimals.`,
    pt: `Digite um número de ${spelled(min, "pt")} a ${spelled(max, "pt")}, com no máximo 2 casas decimais.`,
  }),
);

const dateRefused = defineProblem("date_refused", 422, {
  en: "There is no such date.",
  pt: "Essa data não existe.",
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
      return checkNumber(step, value);
    case "text":
      if (typeof value !== "string") throw wrongKind();
      if (value.length > LIMITS.textAnswerLength) throw textTooLong();
      return storableText(value);
    case "choice":
      if (typeof value !== "string" || !step.options?.includes(value)) throw unknownOption();
      return value;
    case "choices":
      return checkChoices(step, value);
    case "date":
      if (!day.safeParse(value).success) throw dateRefused();
      return value;
    case "signature":
      if (typeof value !== "string" || value.length > SIGNATURE.maxLength || !STROKES.test(value))
        throw wrongKind();
      return value;
    case "photo":
      return checkPhotos(value);
    // What is seen of each product is an observation of its own.
    case "products":
      throw wrongKind();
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

function checkNumber({ min = 0, max = LIMITS.numberAnswerMax }: Step, value: AnswerValue) {
  const inBounds = typeof value === "number" && value >= min && value <= max;
  if (!inBounds || Math.round(value * 100) / 100 !== value) throw numberRefused({ min, max });
  return value;
}

/** In the order of the step's options. */
function checkChoices({ options = [] }: Step, value: AnswerValue) {
  if (!Array.isArray(value) || !value.every((chosen) => options.includes(chosen)))
    throw unknownOption();
  return value.length > 0 ? options.filter((option) => value.includes(option)) : null;
}

const mediaIds = id.array();

function checkPhotos(value: AnswerValue): string[] {
  const parsed = mediaIds.safeParse(value);
  if (!parsed.success) throw wrongKind();
  const distinct = [...new Set(parsed.data)];
  if (distinct.length < 1 || distinct.length > LIMITS.photosPerStep) throw photoCountRefused();
  return distinct;
}

/** The media ids that an answer holds. A list is not always photos: it may be chosen options. */
export const photosOf = ({ type, value }: { type: string; value: AnswerValue | undefined }) =>
  type === "photo" && Array.isArray(value) ? value : [];

/** 0 is an answer. An unticked box and a blank text are not. */
export function isAnswered(value: AnswerValue | undefined): boolean {
  if (typeof value === "string") return value.trim() !== "";
  if (Array.isArray(value)) return value.length > 0;
  return typeof value === "number" || value === true;
}

type TemplateSteps = Pick<Template, "id" | "version" | "steps">;
export type StepRef = Pick<Answer, "templateId" | "stepId">;

export const isSameStep = (a: StepRef, b: StepRef) =>
  a.stepId === b.stepId && a.templateId === b.templateId;

function meets(value: AnswerValue | undefined, { when, options, value: bound }: Condition) {
  switch (when) {
    case "answered":
      return isAnswered(value);
    case "empty":
      return !isAnswered(value);
    case "anyOf":
      return [value].flat().some((chosen) => options?.some((option) => option === chosen));
    case "below":
      return typeof value === "number" && value < Number(bound);
    case "above":
      return typeof value === "number" && value > Number(bound);
  }
}

/** The steps that these answers show. A step that depends on a hidden one is hidden too. */
export function shownSteps(
  steps: readonly Step[],
  valueOf: (stepId: string) => AnswerValue | undefined,
): Step[] {
  const shown = new Set<string>();
  for (const { id: stepId, showIf } of steps)
    if (!showIf || (shown.has(showIf.stepId) && meets(valueOf(showIf.stepId), showIf)))
      shown.add(stepId);
  return steps.filter((step) => shown.has(step.id));
}

/**
 * The required steps that still block a check-out, in the order that they are shown. A hidden step
 * never does. A products step has no answer, so `isAudited` tells whether its list is done.
 */
export function missingSteps(
  templates: readonly TemplateSteps[],
  answers: readonly (StepRef & Pick<Answer, "value">)[],
  isAudited: (ref: StepRef, step: Step) => boolean = () => true,
): StepRef[] {
  return templates.flatMap(({ id: templateId, steps }) => {
    const valueOf = (stepId: string) =>
      answers.find((answer) => isSameStep(answer, { templateId, stepId }))?.value;
    return shownSteps(steps, valueOf).flatMap((step) => {
      if (!step.required) return [];
      const ref = { templateId, stepId: step.id };
      const done = step.type === "products" ? isAudited(ref, step) : isAnswered(valueOf(step.id));
      return done ? [] : ref;
    });
  });
}
