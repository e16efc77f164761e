import type { Visit } from "@shelftrail/domain/api/visits";
import { statement } from "../db/transaction";
import { inEachCompany } from "../jobs/eachCompany";
import type { Job } from "../jobs/job";
import { followFlags } from "./exceptions";

const UNVISITED = "status = 'pending' and published and not cancelled";
const STILL_OPEN = "status = 'checked_in' and not 'left_open' = any (flags)";

// A route that a sync or an edit holds is left for the next sweep.
const lockPastRoutes = statement<{ id: string; status: string }>(`
  select id, status from routes where id = any (array(
    select route_id from visits where ${UNVISITED} and date < $1
    union select route_id from visits where ${STILL_OPEN} and date < $1))
  for no key update skip locked`);

const markMissed = statement(
  `update visits set status = 'missed' where route_id = any ($1) and ${UNVISITED}`,
);

const markLeftOpen = statement<Pick<Visit, "id" | "promoterId" | "date" | "flags">>(`
  update visits set flags = flags || '{left_open}' where route_id = any ($1) and ${STILL_OPEN}
  returning id, promoter_id as "promoterId", date, flags`);

/** Ends the days that are over in each company's time zone. Running it again changes nothing. */
export const midnightSweep: Job<object> = {
  name: "midnight_sweep",
  every: "* * * * *",
  priority: -1,
  run: (_, services) =>
    inEachCompany(services, async (tx, today) => {
      const routes = await tx.run(lockPastRoutes, [today]);
      if (routes.length === 0) return;
      await tx.run(markMissed, [
        routes.filter(({ status }) => status !== "draft").map(({ id }) => id),
      ]);
      const leftOpen = await tx.run(markLeftOpen, [routes.map(({ id }) => id)]);
      const changed = leftOpen.map((after) => ({
        before: { flags: after.flags.slice(0, -1) },
        after,
      }));
      await followFlags(tx, changed, services.clock.now());
    }),
};
