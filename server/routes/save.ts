import { dayTaken } from "@shelftrail/domain/api/routeProblems";
import { onViolation } from "../db/errors";
import { announceRouteChanges, type RouteChange } from "../notices/routeNotices";
import { checkEdit } from "./checks";
import { onFreeDays, type Planning } from "./held";
import { newPlan, sameStops, slotKey, type Draft, type Edit, type RoutePlan } from "./plan";
import { writeEdits } from "./rows";
import { loadSetting, type Setting } from "./setting";

const told = (kind: RouteChange["kind"], route: RoutePlan): RouteChange => ({
  kind,
  routeId: route.id,
  promoterId: route.promoterId,
  date: route.date,
  stops: route.stops.length,
});

const sameToPromoter = (a: RoutePlan, b: RoutePlan, { startTimeOf }: Setting) =>
  startTimeOf(a) === startTimeOf(b) &&
  a.start?.lat === b.start?.lat &&
  a.start?.lon === b.start?.lon &&
  sameStops(a.stops, b.stops);

function newsOf({ before, after }: Edit, setting: Setting): RouteChange[] {
  if (!after?.published) return before?.published ? [told("withdrawn", before)] : [];
  if (!before?.published) return [told("published", after)];
  if (slotKey(before) === slotKey(after))
    return sameToPromoter(before, after, setting) ? [] : [told("changed", after)];
  const kind = before.promoterId === after.promoterId ? "published" : "taken_over";
  return [told("withdrawn", before), told(kind, after)];
}

/** A published route that loses its last stop is a draft again. */
const withdrawnIfEmptied = ({ before, after }: Edit): Edit =>
  before?.published && after?.stops.length === 0
    ? { before, after: { ...after, published: false } }
    : { before, after };

/**
 * The one way in which plans change, for one route or thousands: checks every edit, writes them
 * all, and tells each promoter once. Each `before` must come from `lockRoutes`.
 */
export async function saveRoutes(planning: Planning, wanted: Edit[], known?: Setting) {
  const { tx, today, absence } = planning;
  if (wanted.length === 0 && !absence) return;
  const edits = wanted.map(withdrawnIfEmptied);
  const plans = edits.flatMap(({ before, after }) => [before ?? [], after ?? []].flat());
  const setting = known ?? (await loadSetting(tx, plans));
  for (const edit of edits) checkEdit(edit, setting, today);

  await writeEdits(tx, edits, setting, { newVersion: true }).catch(
    onViolation("routes_one_a_day", dayTaken),
  );
  const news = edits.flatMap((edit) => newsOf(edit, setting));
  await announceRouteChanges(tx, news, absence);
}

/** Creates a route on each of these days that has none, and returns those that it created. */
export async function createRoutes(planning: Planning, drafts: readonly Draft[], known?: Setting) {
  const plans = (await onFreeDays(planning.tx, drafts)).map(newPlan);
  const edits = plans.map((after) => ({ after }));
  await saveRoutes(planning, edits, known);
  return plans;
}
