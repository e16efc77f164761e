import type { MonthState } from "@shelftrail/domain/api/months";
import { daysOfMonth, monthBefore } from "@shelftrail/domain/rules/months";
import type { DayRange } from "@shelftrail/domain/rules/periods";
import { statement, type Tx } from "../db/transaction";

// An open month is worked out from the record as it stands. Closing stores what it said. Whatever
// changes later is worked out again, and its difference from all that was said about those days
// goes into the next open month. So each task, minute and km counts once over all months.

export interface Month extends MonthState, DayRange {
  today: string;
  timezone: string;
  companyName: string;
  /** The closed months whose adjustments it takes: those right before it, while it is open itself. */
  adjusts: string[];
}

export async function loadMonth({ db }: Tx, month: string, today: string): Promise<Month> {
  const [company, closings] = await Promise.all([
    db.selectFrom("companies").select(["name", "currency", "timezone"]).executeTakeFirstOrThrow(),
    db.selectFrom("closedMonths").select(["month", "closedAt", "currency"]).execute(),
  ]);
  const closed = new Map(closings.map((closing) => [closing.month, closing]));
  const closing = closed.get(month);
  const adjusts = [];
  for (
    let earlier = monthBefore(month);
    !closing && closed.has(earlier);
    earlier = monthBefore(earlier)
  )
    adjusts.push(earlier);

  const days = daysOfMonth(month);
  return {
    ...days,
    month,
    today,
    adjusts,
    timezone: company.timezone,
    companyName: company.name,
    ended: days.to < today,
    closedAt: closing?.closedAt ?? null,
    currency: (closing ?? company).currency,
  };
}

const takeLocks = statement(`
  select pg_advisory_xact_lock(closing_lock(current_company(), subject)) from unnest($1::text[]) subject`);

/** Until this transaction ends, nobody else changes these months' visits, or for "terms" a line or a rate. */
export const holdStill = (tx: Tx, ...subjects: string[]) => tx.run(takeLocks, [subjects]);
