import { deleteTemplate } from "@shelftrail/domain/api/templates";
import { statement } from "../db/transaction";
import { handle } from "../http/handler";
import { lockTemplate } from "../templates/records";
import { idsOf, startPlanning } from "./held";

const STILL_TO_DO = "status = 'pending' and not cancelled and $1::uuid = any (template_ids)";

const lockRoutesUsing = statement<{ id: string }>(`
  select id from routes
  where id = any (array(select distinct route_id from visits where date >= $2 and ${STILL_TO_DO}))
  order by id for no key update`);

// A published visit remembers the templates that it lost, and still takes a phone's answers to them.
const takeOffStops = statement(`
  update visits v set template_ids = array_remove(template_ids, $1::uuid)
  where route_id = any ($2) and ${STILL_TO_DO}
    and not exists (select from answers where visit_id = v.id and template_id = $1::uuid offset 0)`);

export const retireTemplate = handle(deleteTemplate, async ({ tx, actor, params }) => {
  await startPlanning(tx, actor.today);
  const { id } = await lockTemplate(tx, params.id);
  await tx.db.updateTable("templates").set({ deleted: true }).where("id", "=", id).execute();
  const routes = await tx.run(lockRoutesUsing, [id, actor.today]);
  await tx.run(takeOffStops, [id, idsOf(routes)]);
});
