import type { SpeedTable } from "@shelftrail/domain/api/speeds";
import { TRAFFIC_LIMITS, type TrafficFit } from "@shelftrail/domain/api/traffic";
import type { TravelMode } from "@shelftrail/domain/api/users";
import { addDays } from "@shelftrail/domain/rules/dates";
import type { Point } from "@shelftrail/domain/rules/geo";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { statement, type Tx } from "../db/transaction";
import type { Roads } from "./store";
import { secondsOnEmptyRoads } from "./tables";

const ROUTES_A_MODE = 80;
/** A shorter leg is mostly the way out of one store and into the next. */
const LEAST_METRES = 500;
const MOST_SECONDS = 3 * 3600;

const selectGaps = statement<{ travelMode: TravelMode; from: Point; to: Point; seconds: number }>(`
  with latest as (
    select r.id, travel_mode, row_number() over (partition by travel_mode order by date desc, r.id) as nth
    from routes r join users u on u.id = promoter_id
    where date between $1 and $2 and r.status in ('in_progress', 'done') and not r.deleted)
  select travel_mode as "travelMode", gap.* from latest, lateral (
    select lag(place) over worked as "from", place as "to",
      extract(epoch from check_in_at - lag(check_out_at) over worked)::float8 as seconds
    from visits, lateral (select json_build_object('lat', lat, 'lon', lon) as place from stores where id = store_id) store
    where route_id = latest.id and check_in_at is not null window worked as (order by check_in_at)) gap
  where nth <= ${ROUTES_A_MODE} and seconds between 1 and ${MOST_SECONDS}`);

/** Unlike a mean, it is not moved by the gaps that hold a lunch. */
const median = (values: number[]) => values.sort((a, b) => a - b)[Math.floor(values.length / 2)];

/** Compares the team's latest gaps between check-out and check-in with those legs on empty roads. */
export async function fitTraffic(tx: Tx, roads: Roads, speeds: SpeedTable, today: string) {
  const { daysCompared, leastLegs, least, most } = TRAFFIC_LIMITS;
  const legs = [];
  for (const { travelMode, from, to, seconds } of await tx.run(selectGaps, [
    addDays(today, -daysCompared),
    today,
  ])) {
    const table = await roads.table([from, to], travelMode);
    if (!table || table.metres[1] < LEAST_METRES) continue;
    const empty = secondsOnEmptyRoads({ travelMode, speeds: speeds[travelMode] }, table, 1);
    legs.push({ travelMode, empty, ratio: seconds / empty });
  }
  return [...groupBy(legs, ({ travelMode }) => travelMode)].flatMap(
    ([travelMode, some]): TrafficFit[] => {
      if (some.length < leastLegs) return [];
      const emptyRoadsMin = median(some.map(({ empty }) => empty)) / 60;
      const ratio = median(some.map((leg) => leg.ratio));
      const factor = Math.min(most, Math.max(least, Math.round(ratio * 20) / 20));
      return [
        { travelMode, legs: some.length, realMin: emptyRoadsMin * ratio, emptyRoadsMin, factor },
      ];
    },
  );
}
