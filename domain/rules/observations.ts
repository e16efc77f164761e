import type { Observation, ObservedValue } from "../api/observations";
import type { Step } from "../api/steps";
import { defineProblem } from "../problem";
import { isSameStep, type StepRef } from "./steps";

const notAProductsStep = defineProblem("not_a_products_step", 422, {
  en: "This step does not list products.",
  pt: "Esta etapa não tem lista de produtos.",
});

const presenceMissing = defineProblem("presence_missing", 422, {
  en: "Say whether the product is on the shelf.",
  pt: "Informe se o produto está na gôndola.",
});

/** How many products each template's list had, by template id. */
export type ProductCounts = Readonly<Record<string, number>>;

/** The value as it is stored. A product that is missing may have stock in the back, and nothing else. */
export function checkObservation(step: Step, value: ObservedValue): ObservedValue {
  if (step.type !== "products") throw notAProductsStep();
  const { present, stock, ...onShelf } = value;
  const asked = step.fields?.includes("present");
  if (asked && typeof present !== "boolean") throw presenceMissing();
  const kept = { ...(asked && { present }), ...(present !== false && onShelf), stock };
  return Object.fromEntries(
    Object.entries(kept).filter(([, given]) => given !== null && given !== undefined),
  );
}

export const observationKey = ({ templateId, stepId, productId }: Omit<Observation, "value">) =>
  `${productId}${templateId}${stepId}`;

export const observedIn = (visit: { observations?: readonly Observation[] }, step: StepRef) =>
  visit.observations?.filter((seen) => isSameStep(seen, step)) ?? [];

export function withObservation(held: readonly Observation[] = [], seen: Observation) {
  const isOther = (each: Observation) =>
    each.productId !== seen.productId || !isSameStep(each, seen);
  return [...held.filter(isOther), seen];
}

/** Each product once, as the last of these lists has it. */
export const mergeObservations = (...lists: (readonly Observation[] | undefined)[]) => [
  ...new Map(
    lists.flatMap((list = []) => list.map((seen) => [observationKey(seen), seen] as const)),
  ).values(),
];
