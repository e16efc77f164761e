import type { TravelMode } from "@shelftrail/domain/api/users";
import type { Point } from "@shelftrail/domain/rules/geo";
import type { RoadTable } from "@shelftrail/domain/rules/legs";
import type { DayPlan } from "@shelftrail/domain/rules/schedule";
import type { Tx } from "../db/transaction";

export interface WantedTable {
  travelMode: TravelMode;
  points: readonly Point[];
}

/** For each set of points, the company's legs along the roads. Null where no map is loaded. */
export async function roadTables(
  _tx: Tx,
  wanted: readonly WantedTable[],
): Promise<(RoadTable | null)[]> {
  return wanted.map(() => null);
}

/** These days, each with the roads between its start and its stops in any order. */
export async function withRoads<Day extends DayPlan>(tx: Tx, days: readonly Day[]) {
  const tables = await roadTables(
    tx,
    days.map(({ travelMode, start, stops }) => ({ travelMode, points: [start, ...stops] })),
  );
  return days.map((day, index): Day => ({ ...day, roads: tables[index] }));
}
