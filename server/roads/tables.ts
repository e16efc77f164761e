import { DEFAULT_SPEEDS, type SpeedTable } from "@shelftrail/domain/api/speeds";
import { DEFAULT_TRAFFIC, type TrafficFactors } from "@shelftrail/domain/api/traffic";
import type { Point } from "@shelftrail/domain/rules/geo";
import { NO_ROAD, travelSeconds, type RoadTable, type Travel } from "@shelftrail/domain/rules/legs";
import type { DayPlan } from "@shelftrail/domain/rules/schedule";
import { statement, type Tx } from "../db/transaction";
import { takeTurns } from "./search/table";
import { roadsOf } from "./store";

export interface WantedTable extends Pick<Travel, "travelMode"> {
  points: readonly Point[];
}

const selectTraffic = statement<{ factors: Partial<TrafficFactors>; version: number }>(
  "select factors, version from traffic",
);

export async function loadTraffic(tx: Tx) {
  const { factors, version = 1 } = (await tx.run(selectTraffic)).at(0) ?? {};
  return { ...DEFAULT_TRAFFIC, ...factors, version };
}

export async function loadSpeeds({ db }: Tx): Promise<SpeedTable> {
  const { speeds } = await db.selectFrom("companies").select("speeds").executeTakeFirstOrThrow();
  return { ...DEFAULT_SPEEDS, ...speeds };
}

/** A map has no timetables, so transit goes the way on foot at the company's speeds, or walks if that is quicker. */
export const secondsOnEmptyRoads = (
  { travelMode, speeds }: Travel,
  table: RoadTable,
  leg: number,
) =>
  travelMode === "transit"
    ? Math.min(table.seconds[leg], travelSeconds(table.metres[leg], speeds))
    : table.seconds[leg];

/** In memory that threads share, since a team's table is too large to copy to each. */
async function inTraffic(table: RoadTable, travel: Travel, factor: number): Promise<RoadTable> {
  const size = table.points.length;
  const cells = () =>
    new Int32Array(new SharedArrayBuffer(size ** 2 * Int32Array.BYTES_PER_ELEMENT));
  const [metres, seconds] = [cells(), cells()];
  for (let row = 0; row < size; row++) {
    for (let leg = row * size; leg < (row + 1) * size; leg++) {
      metres[leg] = table.metres[leg];
      seconds[leg] =
        metres[leg] === NO_ROAD
          ? NO_ROAD
          : Math.round(factor * secondsOnEmptyRoads(travel, table, leg));
    }
    await takeTurns();
  }
  return { points: table.points, metres, seconds };
}

/** For each set of points, the legs along the roads in the company's traffic. Null where there is no map. */
export async function roadTables(tx: Tx, wanted: readonly WantedTable[]) {
  const roads = wanted.length > 0 && (await roadsOf(tx));
  if (!roads) return wanted.map(() => null);
  const [traffic, speeds] = await Promise.all([loadTraffic(tx), loadSpeeds(tx)]);
  const tables: (RoadTable | null)[] = [];
  for (const { points, travelMode } of wanted) {
    const travel = { travelMode, speeds: speeds[travelMode] };
    const table = await roads.table(points, travelMode);
    tables.push(table && (await inTraffic(table, travel, traffic[travelMode])));
  }
  return tables;
}

/** These days, each with the roads between its start and its stops in any order. */
export async function withRoads<Day extends DayPlan>(tx: Tx, days: readonly Day[]) {
  const tables = await roadTables(
    tx,
    days.map(({ travelMode, start, stops }) => ({ travelMode, points: [start, ...stops] })),
  );
  return days.map((day, index): Day => ({ ...day, roads: tables[index] }));
}
