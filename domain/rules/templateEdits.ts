import { dequal } from "dequal";
import { hasOptions, productField, type Step, type StepInput } from "../api/templates";

/** The steps that were added, edited or removed. */
export const changedSteps = (before: readonly Step[], after: readonly Step[]) => [
  ...after.filter((step) => !before.some((old) => dequal(old, step))),
  ...before.filter((old) => !after.some(({ id }) => id === old.id)),
];

/** It starts with a letter, so that no spreadsheet reads it as a number. */
export const stepIdFrom = (uuid: string) => `s${uuid.slice(-10)}`;

/** Only what a step of its type uses. */
function settingsOf({ type, options, min, max, cameraOnly, fields }: StepInput): Partial<Step> {
  if (hasOptions(type)) return { options: options ?? [] };
  if (type === "number")
    return { ...(typeof min === "number" && { min }), ...(typeof max === "number" && { max }) };
  if (type === "products")
    return {
      fields: fields ? productField.options.filter((f) => fields.includes(f)) : ["present"],
    };
  return type === "photo" && cameraOnly ? { cameraOnly } : {};
}

/**
 * The steps as they are stored. One that comes without an id takes that of the earlier step
 * with its label and type, so that reports follow it from version to version.
 */
export function settleSteps(
  given: readonly StepInput[],
  earlier: readonly Step[],
  newId: () => string,
): Step[] {
  const unclaimed = earlier.filter((old) => !given.some(({ id }) => id === old.id));
  const inherit = ({ label, type }: StepInput) => {
    const index = unclaimed.findIndex((old) => old.label === label && old.type === type);
    return index < 0 ? newId() : unclaimed.splice(index, 1)[0].id;
  };
  return given.map((step) => ({
    id: step.id ?? inherit(step),
    label: step.label,
    type: step.type,
    required: step.required,
    ...settingsOf(step),
    ...(step.hint && { hint: step.hint }),
    ...(step.hintUrl && { hintUrl: step.hintUrl }),
    ...(step.showIf && { showIf: step.showIf }),
  }));
}
