import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { id } from "./fields";
import { visitFilter } from "./history";
import { stepType } from "./steps";

export const summedType = stepType.extract(["checkbox", "choice", "choices", "number"]);

const stepSummary = z.object({
  stepId: z.string(),
  label: z.string(),
  type: summedType,
  /** How many tasks answered it. A box that was shown and left unticked counts too. */
  answered: z.int(),
  /** How many of those chose each option. A box has one entry, without an option, for its ticks. */
  shares: z.array(z.object({ option: z.string().nullable(), count: z.int() })),
  range: z.object({ lowest: z.number(), median: z.number(), highest: z.number() }).nullable(),
});
export type StepSummary = z.infer<typeof stepSummary>;

const templateSummary = z.object({
  templateId: id,
  name: z.string(),
  brand: z.string().nullable(),
  tasksDone: z.int(),
  steps: z.array(stepSummary),
});
export type TemplateSummary = z.infer<typeof templateSummary>;

export const getAnswerSummary = defineEndpoint({
  method: "GET",
  path: "/reports/summary",
  summary: "The ticks, choices and numbers of the tasks that were done, step by step",
  access: "office",
  query: visitFilter,
  response: z.object({ items: z.array(templateSummary) }),
});
