import { deleteTemplate } from "@shelftrail/domain/api/templates";
import { sql, type NotNull } from "kysely";
import { handle } from "../http/handler";
import { enqueue, type Job } from "../jobs/job";
import { markDeleted } from "../templates/write";
import { idsOf, lockRouteRows, startPlanning, type Planning } from "./held";
import { changeRoutesInBatches } from "./inBatches";

/** A job clears the rest. */
const STOPS_CLEARED_AT_ONCE = 1000;

const stillToDo = (templateId: string) =>
  sql<boolean>`status = 'pending' and not cancelled and ${templateId}::uuid = any (template_ids)`;

/** The route of each stop that has the template still to do, soonest first. */
const stopsUsing = ({ tx, today }: Planning, templateId: string) =>
  tx.db
    .selectFrom("visits")
    .select("routeId as id")
    .where("companyId", "=", tx.companyId)
    .where("date", ">=", today)
    .where(stillToDo(templateId))
    .where("routeId", "is not", null)
    .$narrowType<{ id: NotNull }>()
    .orderBy("date");

/**
 * Tells whether any stop changed. A published one remembers the templates that it lost, and still
 * takes a phone's answers to them.
 */
async function takeOffStops(planning: Planning, routeIds: string[], templateId: string) {
  await lockRouteRows(planning, routeIds);
  const { numUpdatedRows } = await planning.tx.db
    .updateTable("visits")
    .set({ templateIds: sql`array_remove(template_ids, ${templateId}::uuid)` })
    .where(sql<boolean>`route_id = any (${routeIds}::uuid[])`)
    .where(stillToDo(templateId))
    .where(
      sql<boolean>`not exists (select from answers where visit_id = visits.id and template_id = ${templateId} offset 0)`,
    )
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export const clearRetiredTemplate: Job<{ companyId: string; templateId: string }> = {
  name: "clear_retired_template",
  lane: "upkeep",
  async run({ companyId, templateId }, services) {
    // Between batches a stop may move to a route that is cleared already, so it looks again.
    let changed;
    do {
      changed = await changeRoutesInBatches(
        services,
        companyId,
        (planning) => stopsUsing(planning, templateId).groupBy(["date", "routeId"]).execute(),
        (planning, routeIds) => takeOffStops(planning, routeIds, templateId),
      );
    } while (changed.includes(true));
  },
};

export const retireTemplate = handle(deleteTemplate, async ({ tx, actor, params, query }) => {
  const planning = await startPlanning(tx, actor.today);
  const { id } = params;
  await markDeleted(tx, id, actor.today, query.version);
  const soonest = await stopsUsing(planning, id).limit(STOPS_CLEARED_AT_ONCE).execute();
  await takeOffStops(planning, [...new Set(idsOf(soonest))], id);
  if (soonest.length === STOPS_CLEARED_AT_ONCE)
    await enqueue(tx, clearRetiredTemplate, [{ companyId: tx.companyId, templateId: id }]);
});
