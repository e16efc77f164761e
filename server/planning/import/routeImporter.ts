import { weekdayOf } from "@shelftrail/domain/rules/dates";
import { inBatches } from "../../jobs/batches";
import { enqueue } from "../../jobs/job";
import { startPlanning, type Planning } from "../../routes/held";
import type { Importer } from "../../sheets/import/importer";
import { generate } from "../generate";
import { generateAhead } from "../generateAhead";
import { saveSchedules } from "../scheduleWrites";
import { saveDatedDays } from "./datedDays";
import { isChanged, planSheet, type PromoterPlan } from "./planSheet";
import { routeReport } from "./routeReport";
import type { RouteValues } from "./routeSheet";

const PROMOTERS_A_SAVE = 25;
/** A larger team gets its drafts from the job, which lets other supervisors in between. */
const MOST_DRAFTED_AT_ONCE = 200;

async function savePlans(planning: Planning, plans: readonly PromoterPlan[]) {
  const days = plans.flatMap(({ promoter, days }) =>
    days.filter(isChanged).map((day) => ({ ...day, promoterId: promoter.id })),
  );
  // First, so that the repeating days find these dates planned.
  await saveDatedDays(
    planning,
    days.filter(({ held }) => !held.everyWeeks),
  );
  const repeating = days.flatMap(({ held: { id, date, everyWeeks, endsOn }, promoterId, stops }) =>
    everyWeeks
      ? { id, promoterId, weekday: weekdayOf(date), everyWeeks, startsOn: date, endsOn, stops }
      : [],
  );
  await saveSchedules(planning, {
    created: repeating.filter(
      ({ id, startsOn, endsOn }) => !id && startsOn <= (endsOn ?? startsOn),
    ),
    changed: repeating.flatMap(({ id, stops }) => (id && stops.length > 0 ? { id, stops } : [])),
    removed: repeating.flatMap(({ id, stops }) => (id && stops.length === 0 ? id : [])),
  });
}

export const routeImporter: Importer<RouteValues> = {
  kind: "schedules",
  thread: "planning/readSheet",
  prepare: async (rows, context) => async (tx) => {
    const { actor, dryRun, language, onProgress } = context;
    // A preview only reads, so it makes no supervisor wait.
    const planning: Planning = dryRun
      ? { tx, today: actor.today, exclusive: true }
      : await startPlanning(tx, actor.today);
    const plan = await planSheet(planning, rows, context);

    const changed = dryRun ? [] : plan.plans.filter(({ days }) => days.some(isChanged));
    const batches = inBatches(changed, PROMOTERS_A_SAVE);
    for (const [i, batch] of batches.entries()) {
      onProgress(i / batches.length);
      await savePlans(planning, batch);
      const promoterIds = batch.map(({ promoter }) => promoter.id);
      if (changed.length <= MOST_DRAFTED_AT_ONCE) await generate(planning, promoterIds);
    }
    if (changed.length > 0) await enqueue(tx, generateAhead, [{}]);
    return routeReport(plan, language);
  },
};
