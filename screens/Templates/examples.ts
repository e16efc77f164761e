import type { Step, StepType } from "@shelftrail/domain/api/templates";
import { i18n } from "../../locales";
import type english from "../../locales/en/templates";
import type { IconName } from "../../types/ui";

export const EXAMPLE_ICONS = {
  shelfAudit: "barcode-scan",
  priceCheck: "tag-multiple-outline",
  serviceCall: "wrench-outline",
} satisfies Record<string, IconName>;

export type Example = keyof typeof EXAMPLE_ICONS;
export const EXAMPLES = Object.keys(EXAMPLE_ICONS) as Example[];

/** A template to start from, in the user's language. */
export function exampleTemplate(example: Example) {
  const t = i18n.getFixedT(null, "templates");
  const step = (
    id: keyof typeof english.exampleStep,
    type: StepType,
    more?: Partial<Step>,
  ): Step => ({
    id,
    type,
    label: t(`exampleStep.${id}`),
    required: true,
    ...more,
  });
  const optional = { required: false };
  const options = (list: keyof typeof english.exampleOptions) =>
    t(`exampleOptions.${list}`).split(", ");

  const steps = {
    shelfAudit: [
      step("before", "photo", optional),
      step("restocked", "checkbox"),
      step("shelf", "products", { fields: ["present", "price", "expiry"] }),
      step("after", "photo"),
      step("notes", "text", optional),
    ],
    priceCheck: [
      step("prices", "products", { fields: ["present", "price"] }),
      step("promoted", "checkbox", optional),
      step("promotion", "photo", { showIf: { stepId: "promoted", when: "answered" } }),
    ],
    serviceCall: [
      step("work", "choices", { options: options("work") }),
      step("result", "choice", { options: options("result") }),
      step("returnOn", "date", {
        showIf: { stepId: "result", when: "anyOf", options: options("result").slice(1) },
      }),
      step("equipment", "photo"),
      step("notes", "text", optional),
      step("signed", "signature"),
    ],
  }[example];
  return { name: t(`examples.${example}.name`), steps };
}
