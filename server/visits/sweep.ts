import type { Visit } from "@shelftrail/domain/api/visits";
import { statement } from "../db/transaction";
import { inEachCompany } from "../jobs/eachCompany";
import type { Job } from "../jobs/job";
import { followFlags } from "./exceptions";

// $1 is the company's date.
const UNVISITED = "date < $1 and status = 'pending' and published and not cancelled";
const STILL_OPEN = "date < $1 and status = 'checked_in' and not 'left_open' = any (flags)";
const OFF_DRAFTS = "(select status from routes where id = route_id) <> 'draft'";

// A route that a sync or an edit holds is left for the next sweep.
const lockPastRoutes = statement<{ id: string }>(`
  select id from routes where id = any (array(
    select route_id from visits where ${UNVISITED} and ${OFF_DRAFTS}
    union select route_id from visits where ${STILL_OPEN}))
  for no key update skip locked`);

const markMissed = statement(
  `update visits set status = 'missed' where route_id = any ($2) and ${UNVISITED} and ${OFF_DRAFTS}`,
);

const markLeftOpen = statement<Pick<Visit, "id" | "promoterId" | "date" | "flags">>(`
  update visits set flags = flags || '{left_open}' where route_id = any ($2) and ${STILL_OPEN}
  returning id, promoter_id as "promoterId", date, flags`);

/** Ends the days that are over in each company's time zone. Running it again changes nothing. */
export const midnightSweep: Job<object> = {
  name: "midnight_sweep",
  every: "* * * * *",
  priority: -1,
  run: (_, services) =>
    inEachCompany(services, async (tx, today) => {
      const routeIds = (await tx.run(lockPastRoutes, [today])).map(({ id }) => id);
      if (routeIds.length === 0) return;
      await tx.run(markMissed, [today, routeIds]);
      const leftOpen = await tx.run(markLeftOpen, [today, routeIds]);
      const changed = leftOpen.map((after) => ({
        before: { flags: after.flags.slice(0, -1) },
        after,
      }));
      await followFlags(tx, changed, services.clock.now());
    }),
};
