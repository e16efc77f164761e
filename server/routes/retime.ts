import type { Job } from "../jobs/job";
import { liveRoutes, lockRoutes, type Planning } from "./held";
import { changeRoutesInBatches } from "./inBatches";
import { writeEdits } from "./rows";
import { loadPlanFacts } from "./planFacts";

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
  await writeEdits(planning.tx, edits, await loadPlanFacts(planning.tx, routes), {
    newVersion: false,
  });
}

/** Triggers queue it when a store's pin or hours, how a promoter works, or the speeds change. */
export const retimeRoutes: Job<Scope> = {
  name: "retime_routes",
  lane: "upkeep",
  async run(scope, services) {
    const affected = (planning: Planning) => affectedRoutes(planning, scope);
    await changeRoutesInBatches(services, scope.companyId, affected, retime);
  },
};
