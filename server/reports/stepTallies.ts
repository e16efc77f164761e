import type { Step } from "@shelftrail/domain/api/steps";
import { summedType, type StepSummary } from "@shelftrail/domain/api/summaries";
import type { AnswerValue } from "@shelftrail/domain/api/visits";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { isAnswered, shownSteps } from "@shelftrail/domain/rules/steps";
import { sumOf } from "@shelftrail/domain/rules/sum";

export interface ValueCount {
  value: AnswerValue;
  count: number;
}

/** The done tasks of one version of a template, and how often they gave each value, by step. */
export interface VersionTally {
  steps: Step[];
  tasks: number;
  given: Map<string, ValueCount[]>;
}

const total = (values: readonly ValueCount[]) => sumOf(values, ({ count }) => count);

const answersTo = ({ given }: VersionTally, { id }: Step) =>
  given.get(id)?.filter(({ value }) => isAnswered(value)) ?? [];

/** In how many tasks a step was shown. */
function timesShown(version: VersionTally, step: Step): number {
  const asked = version.steps.find(({ id }) => id === step.showIf?.stepId);
  if (!asked) return version.tasks;
  const answers = answersTo(version, asked);
  const unanswered = { value: null, count: timesShown(version, asked) - total(answers) };
  const pair = [{ ...asked, showIf: undefined }, step];
  return total(
    [...answers, unanswered].filter(({ value }) => shownSteps(pair, () => value).includes(step)),
  );
}

function rangeOf(values: readonly ValueCount[]): StepSummary["range"] {
  const sorted = values.toSorted((a, b) => Number(a.value) - Number(b.value));
  const last = total(sorted) - 1;
  function at(place: number) {
    let passed = 0;
    return Number(sorted.find(({ count }) => (passed += count) > place)?.value);
  }
  if (last < 0) return null;
  const median = (at(Math.floor(last / 2)) + at(Math.ceil(last / 2))) / 2;
  return { lowest: at(0), median: Math.round(100 * median) / 100, highest: at(last) };
}

/** A step is one across versions while it keeps its id and type. The first version given words it. */
export function summariseSteps(versions: readonly VersionTally[]): StepSummary[] {
  const everywhere = versions.flatMap((version) =>
    version.steps.map((step) => ({ version, step })),
  );
  const steps = groupBy(everywhere, ({ step }) => `${step.type} ${step.id}`);
  return [...steps.values()].flatMap((same) => {
    const { id: stepId, label, options = [] } = same[0].step;
    const type = summedType.safeParse(same[0].step.type).data;
    if (!type) return [];

    const values = same.flatMap(({ version, step }) => answersTo(version, step));
    const summary: StepSummary = {
      stepId,
      label,
      type,
      answered: total(values),
      shares: [],
      range: null,
    };
    if (type === "number") return { ...summary, range: rangeOf(values) };
    if (type === "checkbox") {
      const shown = sumOf(same, ({ version, step }) => timesShown(version, step));
      const ticks = { option: null, count: total(values) };
      return { ...summary, answered: Math.max(shown, ticks.count), shares: [ticks] };
    }
    const counts = new Map(options.map((option) => [option, 0]));
    for (const { value, count } of values)
      for (const option of [value].flat().map(String))
        counts.set(option, (counts.get(option) ?? 0) + count);
    return { ...summary, shares: [...counts].map(([option, count]) => ({ option, count })) };
  });
}
