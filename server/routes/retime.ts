import { dayIn } from "@shelftrail/domain/rules/dates";
import { inBatches } from "../jobs/batches";
import type { Job } from "../jobs/job";
import { idsOf, liveRoutes, lockRoutes, startPlanning, type Planning } from "./held";
import { ROUTES_A_BATCH, writeEdits } from "./rows";
import { loadSetting } from "./setting";

interface Scope {
  companyId: string;
  promoterId?: string;
  storeIds?: string[];
}

function affectedRoutes({ tx, today }: Planning, { promoterId, storeIds }: Scope) {
  let routes = liveRoutes(tx).select("id").where("date", ">=", today).where("status", "<>", "done");
  if (promoterId) routes = routes.where("promoterId", "=", promoterId);
  if (storeIds) {
    const visiting = tx.db
      .selectFrom("visits")
      .select("routeId")
      .where((eb) => eb("storeId", "=", eb.fn.any(eb.val(storeIds))))
      .where("date", ">=", today);
    routes = routes.where("id", "in", visiting);
  }
  return routes.orderBy("date").execute();
}

async function retime(planning: Planning, ids: readonly string[]) {
  const routes = await lockRoutes(planning, ids);
  const edits = routes.map((route) => ({ before: route, after: route }));
  // The version stays, since this clashes with no edit that someone has open.
  await writeEdits(planning.tx, edits, await loadSetting(planning.tx, routes), {
    newVersion: false,
  });
}

/** Triggers queue it when a store's pin or hours, how a promoter works, or the speeds change. */
export const retimeRoutes: Job<Scope> = {
  name: "retime_routes",
  async run(scope, { database, clock }) {
    const whilePlanning = <Result>(work: (planning: Planning) => Promise<Result>) =>
      database.inCompany(scope.companyId, async (tx) => {
        const company = await tx.db.selectFrom("companies").select("timezone").executeTakeFirst();
        return company && work(await startPlanning(tx, dayIn(company.timezone, clock.now())));
      });

    const affected = await whilePlanning((planning) => affectedRoutes(planning, scope));
    // A transaction a batch, or every phone of a large company would wait until the last route.
    for (const batch of inBatches(affected ?? [], ROUTES_A_BATCH))
      await whilePlanning((planning) => retime(planning, idsOf(batch)));
  },
};
