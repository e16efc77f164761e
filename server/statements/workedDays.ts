import type { Rates } from "@shelftrail/domain/api/statements";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { legsAmong, type Leg } from "@shelftrail/domain/rules/legs";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { sql, type RawBuilder } from "kysely";
import { loadCompany } from "../accounts/records";
import type { Tx } from "../db/transaction";
import { roadTables } from "../roads/tables";
import { TASK_ROWS } from "../visits/taskRows";

/** What can be added up over days, and taken back. */
export const NO_FIGURES = {
  days: 0,
  absentDays: 0,
  visitsDone: 0,
  visitsVoided: 0,
  tasksVoided: 0,
  minutesInStore: 0,
  unknownTimes: 0,
  metres: 0,
  roadMetres: 0,
  amountCents: 0,
};
export type Figures = typeof NO_FIGURES;

export interface PromoterDay {
  promoterId: string;
  date: string;
  /** The stores that were checked in to, in order. */
  storeIds: string[];
  figures: Figures;
}

type Counted = Omit<PromoterDay, "figures"> &
  Pick<Figures, "visitsDone" | "visitsVoided" | "tasksVoided" | "minutesInStore" | "unknownTimes">;

const countDays = (visits: RawBuilder<unknown>) => sql<Counted>`
  select promoter_id, date, json_agg(store_id order by check_in_at, seq) as store_ids,
    count(*) filter (where status = 'done') as visits_done,
    count(*) filter (where status = 'done' and voided > 0 and standing = 0) as visits_voided,
    sum(voided) as tasks_voided,
    coalesce(sum(minutes_in_store), 0) as minutes_in_store,
    count(*) filter (where status = 'done' and minutes_in_store is null) as unknown_times
  from (${visits}) v, lateral (
    select count(*) filter (where outcome = 'voided') as voided, count(*) filter (where outcome = 'done') as standing
    from ${sql.raw(TASK_ROWS)} task where v.decisions <> '[]') tasks
  where check_in_at is not null
  group by promoter_id, date`;

/** Finds a day's legs, between its stores' pins and by its promoter's way of travelling. */
async function legFinder(tx: Tx, days: readonly Counted[]) {
  const daysOf = groupBy(days, ({ promoterId }) => promoterId);
  const visited = (some: readonly Counted[] = []) => [
    ...new Set(some.flatMap((day) => day.storeIds)),
  ];
  const [company, promoters, stores] = await Promise.all([
    loadCompany(tx),
    tx.db
      .selectFrom("users")
      .select(["id", "travelMode"])
      .where(sql<boolean>`id = any (${[...daysOf.keys()]}::uuid[])`)
      .execute(),
    tx.db
      .selectFrom("stores")
      .select(["id", "lat", "lon"])
      .where(sql<boolean>`id = any (${visited(days)}::uuid[])`)
      .execute(),
  ]);
  const pins = new Map(stores.map((store) => [store.id, store]));
  const territories = promoters.map((promoter) => ({
    ...promoter,
    points: visited(daysOf.get(promoter.id)).flatMap((id) => pins.get(id) ?? []),
  }));
  const roads = await roadTables(tx, territories);

  const legs = new Map<Counted, Leg[]>();
  for (const [index, { id, travelMode, points }] of territories.entries()) {
    const speeds = company.speeds[travelMode];
    const between = legsAmong({ travelMode, speeds, roads: roads[index] }, points);
    const places = new Map(points.map((point, place) => [point.id, place]));
    for (const day of daysOf.get(id) ?? []) {
      const stops = day.storeIds.flatMap((storeId) => places.get(storeId) ?? []);
      legs.set(
        day,
        stops.slice(1).map((to, leg) => between(stops[leg], to)),
      );
    }
  }
  return (day: Counted) => legs.get(day) ?? [];
}

/** To the 10 m that a statement shows, so that a day's km times the rate is its amount. */
const lengthOf = (legs: readonly Leg[]) => 10 * Math.round(sumOf(legs, (leg) => leg.metres) / 10);

type Way = Pick<Figures, "metres" | "roadMetres">;

const wayAlong = (legs: readonly Leg[]): Way => ({
  metres: lengthOf(legs),
  roadMetres: lengthOf(legs.filter(({ onRoads }) => onRoads)),
});

/** The days on which any of these visits was checked in to, as the record stands. */
export async function workedDays(
  tx: Tx,
  visits: RawBuilder<unknown>,
  ratesOf: (promoterId: string, day: string) => Rates,
  measuredBefore?: (day: Counted) => Way | undefined,
): Promise<PromoterDay[]> {
  const { rows } = await countDays(visits).execute(tx.db);
  const legsOf = await legFinder(tx, rows);
  return rows.map((day) => {
    const { promoterId, date, storeIds, ...counts } = day;
    const { visitCents, kmCents } = ratesOf(promoterId, date);
    const { metres, roadMetres } = measuredBefore?.(day) ?? wayAlong(legsOf(day));
    const amountCents =
      (counts.visitsDone - counts.visitsVoided) * (visitCents ?? 0) +
      Math.round((metres * (kmCents ?? 0)) / 1000);
    const figures = { ...counts, days: 1, absentDays: 0, metres, roadMetres, amountCents };
    return { promoterId, date, storeIds, figures };
  });
}
