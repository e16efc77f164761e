import { z } from "zod";
import { LIMITS } from "../limits";
import { filledText } from "./fields";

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

export const options = z.array(filledText(200)).max(OPTIONS_PER_STEP);
export const amount = z.number().min(0).max(LIMITS.numberAnswerMax);

export const condition = z.object({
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
