import { dayTaken } from "@shelftrail/domain/api/routeProblems";
import { onViolation } from "../db/errors";
import { announceRouteChanges } from "../notices/routeNotices";
import { checkEdit } from "./checks";
import { onFreeDays, type Planning } from "./held";
import { newsOf } from "./news";
import { newPlan, type Draft, type CausedEdit, type PlannedStop } from "./plan";
import { writeEdits } from "./rows";
import { loadPlanFacts, type PlanFacts } from "./planFacts";

/** A route that loses its last stop is a draft again, and one that a person changes is no longer generated. */
function withConsequences(edit: CausedEdit): CausedEdit {
  const { before, after, automatic } = edit;
  if (!after) return edit;
  const published = after.published && !(before?.published && after.stops.length === 0);
  const touched = (stop: PlannedStop) => (stop.generated ? { ...stop, generated: false } : stop);
  const stops = automatic && !published ? after.stops : after.stops.map(touched);
  return { ...edit, after: { ...after, published, stops } };
}

/**
 * The one way in which plans change, for one route or thousands: checks every edit, writes them
 * all, and tells each promoter once. Each `before` must come from `lockRoutes`.
 */
export async function saveRoutes(planning: Planning, wanted: CausedEdit[], known?: PlanFacts) {
  const { tx, today, absence, doneBy } = planning;
  if (wanted.length === 0 && !absence) return;
  const edits = wanted.map(withConsequences);
  const plans = edits.flatMap(({ before, after }) => [before ?? [], after ?? []].flat());
  const facts = known ?? (await loadPlanFacts(tx, plans));
  for (const edit of edits) checkEdit(edit, facts, today);

  await writeEdits(tx, edits, facts, { newVersion: true }).catch(
    onViolation("routes_one_a_day", dayTaken),
  );
  const news = edits.flatMap((edit) => newsOf(edit, facts));
  await announceRouteChanges(
    tx,
    doneBy ? news.map((change) => ({ ...change, doneBy })) : news,
    absence,
  );
}

/** Creates a route on each of these days that has none, and returns those that it created. */
export async function createRoutes(
  planning: Planning,
  drafts: readonly Draft[],
  known?: PlanFacts,
) {
  const plans = (await onFreeDays(planning.tx, drafts)).map(newPlan);
  const edits = plans.map((after) => ({ after }));
  await saveRoutes(planning, edits, known);
  return plans;
}
