import { anneal, averageLegOf, FIRST_SHARE, STAGES, stepsFor, type Course } from "./anneal";
import { evenLevel } from "./balance";
import { layoutOf, modelOf, movableVisits, type Layout, type Model } from "./model";
import { findNeighbours } from "./neighbours";
import { finalPlan, firstPlan } from "./planTeam";
import { cut, merged } from "./regions";
import type { TeamPlan, TeamTask } from "./task";

// A long search, in pieces that several cores can share. The pieces follow from the task alone,
// so the plan is the same on any number of them.

/** From this size on, rival searches end far enough apart that it pays to take the best. */
export const LEAST_VISITS_FOR_RIVALS = 60;
const RIVALS = 4;
const LEAST_VISITS_A_REGION = 600;
const LEAST_PROMOTERS_A_REGION = 12;
/** These share the work out across the whole map, which no region can do alone. */
const STAGES_AS_A_WHOLE = 4;
/** Each round cuts at another angle, so that no border stays. */
const STAGES_A_ROUND = 12;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** One piece, as plain data. */
export interface Search {
  task: TeamTask;
  layout: Layout;
  course: Course;
}

export interface Found {
  layout: Layout;
  cost: number;
}

type RunAll = (searches: Search[]) => Promise<Found[]>;
type OnProgress = (share: number) => void;

export function runSearch({ task, layout, course }: Search, onProgress?: OnProgress): Found {
  const model = modelOf(task, layout);
  findNeighbours(model);
  const cost = anneal(model, course, onProgress);
  return { layout: layoutOf(model), cost };
}

/** As `planTeam`, with as many steps as the task deserves unless `steps` says otherwise. */
export async function planThoroughly(
  task: TeamTask,
  runAll: RunAll,
  { steps, onProgress }: { steps?: number; onProgress?: OnProgress } = {},
): Promise<TeamPlan> {
  const whole = firstPlan(task, FIRST_SHARE);
  const course = {
    steps: steps ?? stepsFor(whole),
    averageLeg: averageLegOf(whole),
    easesIn: true,
  };
  const visits = movableVisits(whole).length;
  const room = Math.min(
    visits / LEAST_VISITS_A_REGION,
    whole.workers.length / LEAST_PROMOTERS_A_REGION,
  );

  if (room >= 2) {
    anneal(whole, { ...course, stages: [0, STAGES_AS_A_WHOLE] }, onProgress);
    return finalPlan(task, await byRegions(whole, Math.floor(Math.log2(room)), course, runAll));
  }
  if (visits >= LEAST_VISITS_FOR_RIVALS)
    return finalPlan(task, await byRivals(whole, course, runAll));
  anneal(whole, course, onProgress);
  return finalPlan(task, layoutOf(whole));
}

async function byRivals(whole: Model, course: Course, runAll: RunAll) {
  const start = { task: whole.task, layout: layoutOf(whole) };
  const rivals = Array.from({ length: RIVALS }, (_, seed) => ({
    ...start,
    course: { ...course, seed },
  }));
  return (await runAll(rivals)).reduce((best, found) => (found.cost < best.cost ? found : best))
    .layout;
}

async function byRegions(whole: Model, halvings: number, course: Course, runAll: RunAll) {
  const { task } = whole;
  const steps = course.steps / Math.sqrt(2 ** halvings);
  let layout = layoutOf(whole);
  for (let stage = STAGES_AS_A_WHOLE, seed = 0; stage < STAGES; stage += STAGES_A_ROUND, seed++) {
    const level = evenLevel(modelOf(task, layout).workers);
    const round: Course = {
      ...course,
      steps,
      seed,
      level,
      stages: [stage, stage + STAGES_A_ROUND],
    };
    const regions = cut(task, layout, halvings, seed * GOLDEN_ANGLE);
    const found = await runAll(regions.map((region) => ({ task, layout: region, course: round })));
    layout = merged(found.map((region) => region.layout));
  }
  return layout;
}
