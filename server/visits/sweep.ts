import type { Visit } from "@shelftrail/domain/api/visits";
import { instantIn } from "@shelftrail/domain/rules/dates";
import { workableFrom } from "@shelftrail/domain/rules/visitTime";
import { statement } from "../db/transaction";
import { inEachCompany } from "../jobs/eachCompany";
import type { Job } from "../jobs/job";
import { followFlags } from "./exceptions";
import { promoterKey } from "./locks";

// $1 is the company's date. The first condition is spelled out as its index has it.
const UNVISITED = "date < $1 and status = 'pending' and published and not cancelled and on_plan";
const STILL_OPEN = "date < $1 and status = 'checked_in' and not 'left_open' = any (flags)";

// A route that a sync or an edit holds is left for the next sweep.
const lockPastRoutes = statement<{ id: string }>(`
  select id from routes where id = any (array(
    select route_id from visits where ${UNVISITED} union select route_id from visits where ${STILL_OPEN}))
  for no key update skip locked`);

// So is an unplanned visit whose promoter is syncing.
const lockUnplanned = statement<{ id: string }>(`
  select id from (select id, promoter_id from visits where ${STILL_OPEN} and route_id is null offset 0) open
  where pg_try_advisory_xact_lock(${promoterKey("promoter_id")})`);

const markMissed = statement(
  `update visits set status = 'missed' where route_id = any ($2) and ${UNVISITED}`,
);

// Not one that was begun after midnight ($4) on a route that can still be worked (from $3).
const markLeftOpen = statement<Pick<Visit, "id" | "promoterId" | "date" | "flags" | "checkInAt">>(`
  update visits set flags = flags || '{left_open}'
  where coalesce(route_id, id) = any ($2) and ${STILL_OPEN} and (date >= $3 and check_in_at >= $4) is not true
  returning id, promoter_id as "promoterId", date, flags, check_in_at as "checkInAt"`);

/** Ends the days that are over in each company's time zone. Running it again changes nothing. */
export const midnightSweep: Job<object> = {
  name: "midnight_sweep",
  every: "* * * * *",
  priority: -1,
  run: (_, services) =>
    inEachCompany(services, async (tx, today) => {
      const locked = await Promise.all([
        tx.run(lockPastRoutes, [today]),
        tx.run(lockUnplanned, [today]),
      ]);
      const ids = locked.flat().map(({ id }) => id);
      if (ids.length === 0) return;

      const now = services.clock.now();
      const { timezone } = await tx.db
        .selectFrom("companies")
        .select("timezone")
        .executeTakeFirstOrThrow();
      await tx.run(markMissed, [today, ids]);
      const leftOpen = await tx.run(markLeftOpen, [
        today,
        ids,
        workableFrom(timezone, now),
        instantIn(timezone, today),
      ]);
      const changed = leftOpen.map((after) => ({
        before: { ...after, flags: after.flags.slice(0, -1) },
        after,
      }));
      await followFlags(tx, changed, now);
    }),
};
