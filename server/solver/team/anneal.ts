import { sumOf } from "@shelftrail/domain/rules/sum";
import { Random } from "../random";
import { Balance } from "./balance";
import { looseVisits, movableVisits, toursOf, type Model } from "./model";
import { Plan } from "./plan";
import { Recreate } from "./recreate";
import { Ruin } from "./ruin";

/** In average legs. */
const HOT = 1;
const COLD = 0.04;
export const STAGES = 100;
/** Effort is counted, never timed, so that a busy machine gives the same plan. */
const MOST_STEPS = 600_000;
const MOST_EFFORT_A_STEP = 2500;

const stepsFor = (visits: number) => Math.min(MOST_STEPS, 5 * visits ** 2 + 100 * visits);

/** A stretch of the search. By default all of it. */
export interface Course {
  /** The stages after the first number, through the second. */
  stages?: [number, number];
  /** Of all `STAGES`. */
  steps?: number;
  seed?: number;
  /** Those of the whole plan, when the model is a part of it. */
  averageLeg?: number;
  level?: number;
  onProgress?(share: number): void;
}

export function averageLegOf(model: Model): number {
  const tours = toursOf(model);
  return (
    1 + sumOf(tours, ({ metres }) => metres) / (1 + sumOf(tours, ({ visits }) => visits.length))
  );
}

/** Leaves a visit out only if it fits nowhere at all. */
export function placeTheRest(model: Model): void {
  new Recreate(new Plan(model.task.days), model, new Random()).anywhere(looseVisits(model));
}

/**
 * Improves the model's tours, by Christiaens and Vanden Berghe's slack induction by string removals:
 * take a few neighbouring runs of visits out, put them back greedily, and keep the result unless
 * it is worse by more than the falling temperature allows.
 */
export function anneal(model: Model, course: Course): void {
  const visits = movableVisits(model);
  if (visits.length === 0) return;
  const { stages: [first, last] = [0, STAGES], steps = stepsFor(visits.length) } = course;
  const { averageLeg = averageLegOf(model), level, seed, onProgress } = course;
  const random = new Random(seed);
  const plan = new Plan(model.task.days);
  const ruin = new Ruin(plan, random);
  const recreate = new Recreate(plan, model, random);
  const averageVisit = sumOf(visits, ({ seconds }) => seconds) / visits.length;
  if (model.task.balance) plan.balance = new Balance(model.workers, averageVisit);

  const stepsAStage = steps / STAGES;
  for (let stage = first + 1; stage <= last; stage++) {
    const temperature = stage === STAGES ? 0 : averageLeg * HOT * (COLD / HOT) ** (stage / STAGES);
    const mostEffort = (stage - first) * Math.max(stepsAStage, 1000) * MOST_EFFORT_A_STEP;
    plan.balance?.setQuotas(level);
    for (let step = 0; step < stepsAStage && recreate.effort < mostEffort; step++) {
      const loose = ruin.strike(random.oneOf(visits));
      recreate.nearby(loose, ruin.retried);
      plan.settle(random.tolerance(temperature));
    }
    onProgress?.(stage / STAGES);
  }
  recreate.anywhere(looseVisits(model));
}
