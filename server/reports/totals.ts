import type { VisitTotals } from "@shelftrail/domain/api/history";
import { sql } from "kysely";
import type { Tx } from "../db/transaction";
import { statusIn, visitsMatching, type Selection } from "./matching";

const TOTALS: Record<keyof VisitTotals, string> = {
  visits: "count(*)",
  done: "count(*) filter (where status = 'done')",
  skipped: "count(*) filter (where status = 'skipped')",
  missed: "count(*) filter (where status = 'missed')",
  offPlan: "count(*) filter (where status = 'done' and not on_plan)",
  minutesInStore: "coalesce(sum(minutes_in_store), 0)",
  unknownTimes: "count(*) filter (where status = 'done' and minutes_in_store is null)",
  statedTimes:
    "count(minutes_in_store) filter (where left_at is not null and corrected_min is null)",
};

/** The totals of a selection's visits, which a caller can narrow or group by `storeId` and `date`. */
export function totalsOf(tx: Tx, selection: Selection) {
  const visits = visitsMatching(tx, selection)
    .select(["v.storeId", "v.date", "v.onPlan", "v.minutesInStore", "v.leftAt", "v.correctedMin"])
    .select(statusIn(selection).as("status"))
    // A brand's status is then worked out once a visit, and not once a total.
    .$if(Boolean(selection.brand), (once) => once.offset(0));
  const names = Object.keys(TOTALS) as (keyof VisitTotals)[];
  return tx.db
    .selectFrom(visits.as("counted"))
    .select(names.map((name) => sql.raw<number>(TOTALS[name]).as(name)));
}
