import { dayIn } from "@shelftrail/domain/rules/dates";
import type { Job } from "../jobs/job";
import { idsOf, liveRoutes, lockRoutes, startPlanning } from "./held";
import { writeEdits } from "./rows";
import { loadSetting } from "./setting";

interface Scope {
  companyId: string;
  promoterId?: string;
  storeIds?: string[];
}

/** Triggers queue it when a store's pin or hours, how a promoter works, or the speeds change. */
export const retimeRoutes: Job<Scope> = {
  name: "retime_routes",
  run: ({ companyId, promoterId, storeIds }, { database, clock }) =>
    database.inCompany(companyId, async (tx) => {
      const company = await tx.db.selectFrom("companies").select("timezone").executeTakeFirst();
      if (!company) return;
      const planning = await startPlanning(tx, dayIn(company.timezone, clock.now()));

      let affected = liveRoutes(tx).select("id").where("date", ">=", planning.today);
      if (promoterId) affected = affected.where("promoterId", "=", promoterId);
      if (storeIds) {
        const visiting = tx.db
          .selectFrom("visits")
          .select("routeId")
          .where((eb) => eb("storeId", "=", eb.fn.any(eb.val(storeIds))))
          .where("date", ">=", planning.today);
        affected = affected.where("id", "in", visiting);
      }

      const unfinished = await affected.where("status", "<>", "done").execute();
      const routes = await lockRoutes(planning, idsOf(unfinished));
      const edits = routes.map((route) => ({ before: route, after: route }));
      // The version stays, since this clashes with no edit that someone has open.
      await writeEdits(tx, edits, await loadSetting(tx, routes), { newVersion: false });
    }),
};
