import { sumOf } from "@shelftrail/domain/rules/sum";
import { Random } from "../random";
import { Balance } from "./balance";
import type { Model } from "./model";
import { isPlaced, Plan } from "./plan";
import { Recreate } from "./recreate";
import { Ruin } from "./ruin";
import type { TeamTask } from "./task";

/** In average legs. */
const HOT = 1;
const COLD = 0.04;
const STAGES = 100;
/** Effort is counted, never timed, so that a busy machine gives the same plan. */
const MOST_STEPS = 600_000;
const MOST_EFFORT = 1.5e9;

const stepsFor = (visits: number) => Math.min(MOST_STEPS, 5 * visits ** 2 + 100 * visits);

/**
 * Fills the model's tours, by Christiaens and Vanden Berghe's slack induction by string removals:
 * take a few neighbouring runs of visits out, put them back greedily, and keep the result unless
 * it is worse by more than the falling temperature allows.
 */
export function anneal(
  task: TeamTask,
  { days, workers, sites }: Model,
  onProgress?: (share: number) => void,
): void {
  const visits = sites.flatMap((site) => site.visits);
  if (visits.length === 0) return;
  const random = new Random();
  const plan = new Plan(days);
  const ruin = new Ruin(plan, random);
  const recreate = new Recreate(plan, workers, random);
  const placeTheRest = () => recreate.anywhere(visits.filter((visit) => !isPlaced(visit)));

  placeTheRest();
  const metres = sumOf(workers, ({ tours }) => sumOf(tours, (tour) => tour.metres));
  const averageLeg = 1 + metres / visits.filter(isPlaced).length;
  const averageVisit = sumOf(visits, ({ site }) => site.visitSeconds) / visits.length;
  if (task.balance) plan.balance = new Balance(workers, task.promoters, averageVisit);

  const stepsAStage = stepsFor(visits.length) / STAGES;
  for (let stage = 1; stage <= STAGES; stage++) {
    const share = stage / STAGES;
    const temperature = stage === STAGES ? 0 : averageLeg * HOT * (COLD / HOT) ** share;
    for (let step = 0; step < stepsAStage && recreate.effort < share * MOST_EFFORT; step++) {
      const loose = ruin.strike(random.oneOf(visits));
      recreate.nearby(loose, ruin.retried);
      plan.settle(random.tolerance(temperature));
    }
    plan.balance?.setQuotas();
    onProgress?.(share);
  }
  placeTheRest();
}
