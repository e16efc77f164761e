import type { BrandFilter } from "@shelftrail/domain/api/brands";
import type { Contract } from "@shelftrail/domain/api/contracts";
import { dueBy, overlapOf, periodsTouching, type DayRange } from "@shelftrail/domain/rules/periods";
import { sql } from "kysely";
import { ofBrand } from "../brands/names";
import type { Tx } from "../db/transaction";
import { pairOf, tasksFrom, type CountedTask } from "./countedTasks";

/** Visits that one period of one line still needs, to be made from `from` through `to`. */
export interface Lack
  extends DayRange, Pick<Contract, "templateId" | "storeId" | "plannedMin" | "weekdays" | "per"> {
  contractId: string;
  brandId: string | null;
  /** The line's last day. */
  endsOn: string | null;
  periodEndsOn: string;
  missing: number;
  /** The tasks that count in the period already, some perhaps outside the range. */
  planned: Pick<CountedTask, "date" | "promoterId">[];
}

/**
 * What the contracts still need in a range, from today on. A period that goes on after the range
 * needs its share so far. Inactive stores are left out, since no route can hold them.
 */
export async function lackingIn(
  tx: Tx,
  { from, to, withoutWeekly, ...filter }: DayRange & BrandFilter & { withoutWeekly?: boolean },
  today: string,
): Promise<Lack[]> {
  const range = overlapOf({ from, to }, { from: today, to });
  if (range.from > range.to) return [];
  const running = tx.db
    .selectFrom("contracts as c")
    .innerJoin("stores as s", "s.id", "c.storeId")
    .where("s.active", "=", true)
    .where("c.startsOn", "<=", range.to)
    .where(sql<boolean>`(c.ends_on is null or c.ends_on >= ${range.from})`)
    .orderBy("c.storeId");
  const [lines, stores] = await Promise.all([
    (withoutWeekly ? running.where("c.per", "<>", "week") : running)
      .where(ofBrand("c.brandId", filter))
      .selectAll("c")
      .orderBy("c.id")
      .execute(),
    running.select("c.storeId").distinct().execute(),
  ]);
  // A store has the same turn whichever brand is asked about.
  const lagOf = new Map(stores.map(({ storeId }, turn) => [storeId, turn / stores.length]));
  const tasksOf = await tasksFrom(tx, lines, range.from, today);

  return lines.flatMap((line) =>
    periodsTouching(line, range).flatMap((period) => {
      const {
        id: contractId,
        brandId,
        templateId,
        storeId,
        plannedMin,
        weekdays,
        per,
        endsOn,
      } = line;
      const planned = (tasksOf.get(pairOf(line)) ?? [])
        .filter(({ date }) => date >= period.from && date <= period.to)
        .map(({ date, promoterId }) => ({ date, promoterId }));
      const missing = dueBy(period, range.to, lagOf.get(storeId)) - planned.length;
      if (missing <= 0) return [];
      const terms = { contractId, brandId, templateId, storeId, plannedMin, weekdays, per, endsOn };
      return { ...terms, ...overlapOf(period, range), periodEndsOn: period.to, missing, planned };
    }),
  );
}
