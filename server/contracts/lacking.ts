import type { BrandFilter } from "@shelftrail/domain/api/brands";
import type { Contract } from "@shelftrail/domain/api/contracts";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { dueBy, overlapOf, periodsTouching, type DayRange } from "@shelftrail/domain/rules/periods";
import { sql } from "kysely";
import { ofBrand } from "../brands/names";
import type { Tx } from "../db/transaction";
import { pairOf, tasksFrom, type CountedTask } from "./countedTasks";

/** Visits that one period of one line still needs, to be made from `from` through `to`. */
export interface Lack
  extends DayRange, Pick<Contract, "templateId" | "storeId" | "plannedMin" | "weekdays" | "per"> {
  contractId: string;
  /** The line's last day. */
  endsOn: string | null;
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
  { from, to, ...filter }: DayRange & BrandFilter,
  today: string,
): Promise<Lack[]> {
  const range = overlapOf({ from, to }, { from: today, to });
  if (range.from > range.to) return [];
  const lines = await tx.db
    .selectFrom("contracts as c")
    .innerJoin("stores as s", "s.id", "c.storeId")
    .where("s.active", "=", true)
    .where("c.startsOn", "<=", range.to)
    .where(sql<boolean>`(c.ends_on is null or c.ends_on >= ${range.from})`)
    .where(ofBrand("c.brandId", filter))
    .selectAll("c")
    .orderBy("c.storeId")
    .orderBy("c.id")
    .execute();
  const tasksOf = await tasksFrom(tx, lines, range.from, today);
  const stores = [...groupBy(lines, (line) => line.storeId).values()];

  return stores.flatMap((ofStore, turn) =>
    ofStore.flatMap((line) =>
      periodsTouching(line, range).flatMap((period) => {
        const { id: contractId, templateId, storeId, plannedMin, weekdays, per, endsOn } = line;
        const planned = (tasksOf.get(pairOf(line)) ?? [])
          .filter(({ date }) => date >= period.from && date <= period.to)
          .map(({ date, promoterId }) => ({ date, promoterId }));
        const missing = dueBy(period, range.to, turn / stores.length) - planned.length;
        if (missing <= 0) return [];
        const terms = { contractId, templateId, storeId, plannedMin, weekdays, per, endsOn };
        return { ...terms, ...overlapOf(period, range), missing, planned };
      }),
    ),
  );
}
