import type { StopPlan } from "@shelftrail/domain/api/routes";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { isWorked, type Work } from "@shelftrail/domain/rules/routePlan";
import { statement } from "../db/transaction";
import { idsOf, lockRoutes, type Planning } from "./held";
import { partsOf, withParts } from "./parts";
import { everyStop, sameStops, type StoredStop } from "./plan";
import { saveRoutes } from "./save";

/** A stop that still has tasks is not cut below this. */
const SHORTEST_STOP_MIN = 10;

interface Task {
  templateId: string;
  minutes: number;
}

/** Nothing, once its last task is gone. */
function withoutTasks<Some extends Work>(work: Some, tasks: readonly Task[]): Some[] {
  let { templateIds, plannedMin } = work;
  for (const { templateId, minutes } of tasks) {
    if (!templateIds.includes(templateId)) continue;
    if (templateIds.length === 1) return [];
    templateIds = templateIds.filter((id) => id !== templateId);
    plannedMin = Math.max(plannedMin - minutes, Math.min(plannedMin, SHORTEST_STOP_MIN));
  }
  return [{ ...work, templateIds, plannedMin }];
}

const selectRouteIds = statement<{ id: string }>(
  "select distinct route_id as id from visits where id = any ($1::uuid[]) and date >= $2",
);

const selectAnswered = statement<{ key: string }>(
  "select distinct visit_id::text || template_id as key from answers where visit_id = any ($1::uuid[])",
);

/** Takes tasks, with their minutes, off pending stops. One that has answers stays. */
export async function takeTasksOff(
  planning: Planning,
  tasks: readonly (Task & { visitId: string })[],
) {
  const { tx, today } = planning;
  const visitIds = tasks.map(({ visitId }) => visitId);
  const routes = await lockRoutes(planning, idsOf(await tx.run(selectRouteIds, [visitIds, today])));
  const answered = new Set((await tx.run(selectAnswered, [visitIds])).map(({ key }) => key));
  const unanswered = tasks.filter(({ visitId, templateId }) => !answered.has(visitId + templateId));
  const tasksAt = groupBy(unanswered, ({ visitId }) => visitId);

  function lightened(stop: StoredStop) {
    const leaving = tasksAt.get(stop.id);
    if (!leaving || isWorked(stop)) return stop;
    const parts = partsOf(stop).flatMap((part) => withoutTasks(part, leaving));
    return parts.length > 0 ? withParts(stop, parts) : [];
  }

  const edits = routes.flatMap((before) => {
    const after = {
      ...before,
      stops: before.stops.flatMap(lightened),
      waiting: before.waiting.flatMap(lightened),
    };
    if (sameStops(everyStop(before), everyStop(after))) return [];
    return { before, after: everyStop(after).length > 0 ? after : undefined, automatic: true };
  });
  await saveRoutes(planning, edits);
}

const writeStops = statement(`
  with wanted as (select * from json_to_recordset($1) as day (id uuid, stops jsonb)),
    emptied as (delete from schedules where id = any (array(select id from wanted where stops = '[]')))
  update schedules s set stops = wanted.stops from wanted where s.id = wanted.id and wanted.stops <> '[]'`);

/** The same for repeating days. It leaves their drafts to `takeTasksOff`. */
export async function takeOffRepeating(
  { tx }: Planning,
  tasks: readonly (Task & { scheduleId: string; storeId: string })[],
) {
  const tasksOf = groupBy(tasks, ({ scheduleId, storeId }) => scheduleId + storeId);
  const days = await tx.db
    .selectFrom("schedules")
    .select(["id", "stops"])
    .where((eb) => eb("id", "=", eb.fn.any(eb.val(tasks.map(({ scheduleId }) => scheduleId)))))
    .execute();
  const lightened = days.map(({ id, stops }) => ({
    id,
    stops: stops.flatMap((stop: StopPlan) =>
      withoutTasks(stop, tasksOf.get(id + stop.storeId) ?? []),
    ),
  }));
  await tx.run(writeStops, [JSON.stringify(lightened)]);
}
