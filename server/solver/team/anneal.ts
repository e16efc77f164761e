import { sumOf } from "@shelftrail/domain/rules/sum";
import { Random } from "../random";
import { Balance } from "./balance";
import { looseVisits, movableVisits, toursOf, type Model } from "./model";
import { Plan } from "./plan";
import { Recreate } from "./recreate";
import { Ruin } from "./ruin";

/** In average legs. */
const HOT = 1.2;
const COLD = 0.04;
/** It stays hot while the weights rise, so that the plan can give way to them. */
const LATE_COOLING = 3;
export const STAGES = 100;
/** Effort is counted, never timed, so that a busy machine gives the same plan. */
const MOST_STEPS = 400_000;
const LEAST_FREEDOM = 0.2;
const MOST_EFFORT_A_STEP = 1500;
/**
 * The share of their weight with which waiting and uneven work begin. At full weight from the
 * start, they would freeze the plan before its tours have become compact.
 */
export const FIRST_SHARE = 0.06;
const FULL_WEIGHT_STAGE = 90;

/** Stops that stay leave less to search. */
export function stepsFor(model: Model): number {
  const visits = movableVisits(model).length;
  const kept = sumOf(toursOf(model), ({ terms }) => terms.stops.length);
  const freedom = Math.max(LEAST_FREEDOM, visits / (visits + kept));
  return freedom * Math.min(MOST_STEPS, 5 * visits ** 2 + 100 * visits);
}

/** A stretch of the search. By default all of it. */
export interface Course {
  /** Of all `STAGES`. */
  steps: number;
  /** The stages after the first number, through the second. */
  stages?: [number, number];
  seed?: number;
  /** That of the whole team's first plan. */
  averageLeg: number;
  /** The whole team's `evenLevel`, for a search of only some of it. */
  level?: number;
  /** Whether some weights begin low, which takes many steps to make up for. */
  easesIn: boolean;
}

export function averageLegOf(model: Model): number {
  const tours = toursOf(model);
  return (
    1 + sumOf(tours, ({ metres }) => metres) / (1 + sumOf(tours, ({ visits }) => visits.length))
  );
}

export function weighWaiting({ workers }: Model, share: number): void {
  for (const worker of workers) worker.waitPrice = share * worker.fullWaitPrice;
}

/** Leaves a visit out only if it fits nowhere at all. */
export function placeTheRest(model: Model): void {
  new Recreate(new Plan(model.task.days), model, new Random()).anywhere(looseVisits(model));
}

/**
 * Improves the model's tours, by Christiaens and Vanden Berghe's slack induction by string removals:
 * take a few neighbouring runs of visits out, put them back greedily, and keep the result unless
 * it is worse by more than the falling temperature allows. Gives the plan's cost.
 */
export function anneal(model: Model, course: Course, onProgress?: (share: number) => void): number {
  const visits = movableVisits(model);
  if (visits.length === 0) return 0;
  const { stages: [first, last] = [0, STAGES], steps, averageLeg, seed, easesIn } = course;
  const random = new Random(seed);
  const plan = new Plan(model.task.days);
  const ruin = new Ruin(plan, random);
  const recreate = new Recreate(plan, model, random);
  const averageVisit = sumOf(visits, ({ seconds }) => seconds) / visits.length;
  if (model.task.balance) plan.balance = new Balance(model.workers, averageVisit);

  const stepsAStage = steps / STAGES;
  for (let stage = first + 1; stage <= last; stage++) {
    const cooled = (stage / STAGES) ** LATE_COOLING;
    const temperature = stage === STAGES ? 0 : averageLeg * HOT * (COLD / HOT) ** cooled;
    const mostEffort = (stage - first) * Math.max(stepsAStage, 1000) * MOST_EFFORT_A_STEP;
    const share = easesIn ? FIRST_SHARE ** Math.max(0, 1 - stage / FULL_WEIGHT_STAGE) : 1;
    weighWaiting(model, share);
    plan.balance?.weigh(share, course.level);
    for (let step = 0; step < stepsAStage && recreate.effort < mostEffort; step++) {
      const loose = ruin.strike(random.oneOf(visits));
      recreate.nearby(loose, ruin.retried);
      plan.settle(random.tolerance(temperature));
    }
    onProgress?.(stage / STAGES);
  }
  recreate.anywhere(looseVisits(model));
  return plan.costOf(toursOf(model));
}
