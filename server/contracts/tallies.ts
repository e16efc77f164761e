import type { ContractFilter } from "@shelftrail/domain/api/contracts";
import type { Tally } from "@shelftrail/domain/api/coverage";
import { daysBetween } from "@shelftrail/domain/rules/dates";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import {
  periodsEndingIn,
  periodsTouching,
  type DayRange,
  type Period,
} from "@shelftrail/domain/rules/periods";
import { sql } from "kysely";
import { groupedByHash } from "../db/grouping";
import { readAll } from "../db/json";
import type { Tx } from "../db/transaction";
import { countedTasks, countedVisits, type TaskScope } from "./countedTasks";
import { passing } from "./lines";

// Lines and tasks are matched here. The database cannot estimate that join, and may take a hundred times as long.

export interface TalliedLine extends Tally {
  id: string;
  brandId: string | null;
  store: { sortName: string; chain: string | null };
}

/** The matching lines, with those that differ only in their store in one row. */
const linesAlike = ({ db }: Tx, filter: ContractFilter) =>
  db
    .selectFrom("contracts as c")
    .select(["templateId", "brandId", "times", "per", "startsOn", "endsOn"])
    .select([
      sql<string[]>`json_agg(id)`.as("ids"),
      sql<string[]>`json_agg(store_id)`.as("storeIds"),
    ])
    .where(passing(filter))
    .groupBy(["templateId", "brandId", "times", "per", "startsOn", "endsOn"])
    .execute();

interface Visit {
  /** Counted from the scope's first. */
  day: number;
  /** Whether each task that counts is done, at its template's place in the scope. */
  done: (boolean | undefined)[];
}

const placeIn = (sortedIds: string[], column: string) =>
  sql`(width_bucket(${sql.ref(column)}, ${sortedIds}::uuid[]) - 1)`;

/**
 * A month has hundreds of thousands of tasks, so visits with the same ones travel in one row.
 * A store is its place in the scope. A task is twice its template's, plus one if it is done.
 */
const visitsAlike = (scope: TaskScope, today: string) =>
  sql<{ stores: number[]; days: number[]; tasks: number[] }>`
    select stores, days, array(
      select 2 * ${placeIn(scope.templateIds, "templateId")} + done::int
      from ${countedTasks(scope)} task) as tasks
    from (
      select status, skip_reason, worked_tasks, case when worked_tasks is null then template_ids end as template_ids,
        array_agg(${placeIn(scope.storeIds, "storeId")}) as stores,
        array_agg(date - ${scope.from}::date) as days
      from ${countedVisits(scope, today)} visit group by 1, 2, 3, 4) v`;

async function storesWithVisits({ db }: Tx, scope: TaskScope, today: string) {
  const named = sql<TalliedLine["store"] & { id: string }>`
    select id, sort_name as "sortName", chain from stores where id = any (${scope.storeIds}::uuid[])`;
  const [stores, groups] = await groupedByHash(db, () =>
    Promise.all([readAll(db, named), readAll(db, visitsAlike(scope, today))]),
  );

  const visitsAt = scope.storeIds.map((): Visit[] => []);
  for (const { stores: places, days, tasks } of groups) {
    if (tasks.length === 0) continue;
    const done: Visit["done"] = [];
    for (const task of tasks) done[task >> 1] = task % 2 === 1;
    places.forEach((place, index) => visitsAt[place].push({ day: days[index], done }));
  }
  const visitsOf = new Map(scope.storeIds.map((id, place) => [id, visitsAt[place]]));
  return new Map(stores.map((store) => [store.id, { store, visits: visitsOf.get(store.id)! }]));
}

/** Gives a function that counts a template's tasks in these periods into a tally. */
function counterOf(periods: Period[], from: string, today: string) {
  const counts = periods.map(({ due, to }) => ({
    due,
    over: to < today,
    planned: 0,
    delivered: 0,
  }));
  const ofDay: ((typeof counts)[number] | undefined)[] = [];
  periods.forEach(({ covered }, index) => {
    const last = daysBetween(from, covered.to);
    for (let day = daysBetween(from, covered.from); day <= last; day++) ofDay[day] = counts[index];
  });

  return (tally: Tally, visits: Visit[], template: number) => {
    for (const { day, done } of visits) {
      const count = ofDay[day];
      if (!count || done[template] === undefined) continue;
      count.planned += 1;
      if (done[template]) count.delivered += 1;
    }
    for (const count of counts) {
      const { due, over, planned, delivered } = count;
      tally.due += due;
      tally.planned += planned;
      tally.delivered += delivered;
      if (over) tally.short += Math.max(0, due - delivered);
      else tally.missing += Math.max(0, due - planned);
      count.planned = count.delivered = 0;
    }
  };
}

/** Each matching line that touches the range, with its tally of the periods that end in it. */
export async function talliedLines(tx: Tx, filter: DayRange & ContractFilter, today: string) {
  const matching = await groupedByHash(tx.db, () => linesAlike(tx, filter));
  const rhythms = groupBy(matching, (line) =>
    [line.times, line.per, line.startsOn, line.endsOn].join(),
  );
  const groups = [...rhythms.values()].flatMap((lines) => {
    const periods = periodsEndingIn(lines[0], filter);
    const touches = periods.length > 0 || periodsTouching(lines[0], filter).length > 0;
    return touches ? { lines, periods } : [];
  });
  const [from = filter.to] = groups.flatMap(({ periods }) => periods.at(0)?.from ?? []).sort();
  const all = groups.flatMap(({ lines }) => lines);
  const served = new Set<string>();
  for (const line of all) for (const id of line.storeIds) served.add(id);
  const templateIds = [...new Set(all.map((line) => line.templateId))].sort();
  const scope = { from, to: filter.to, storeIds: [...served].sort(), templateIds };
  const stores = await storesWithVisits(tx, scope, today);

  const tallied: TalliedLine[] = [];
  for (const { lines, periods } of groups) {
    const countInto = counterOf(periods, from, today);
    for (const { templateId, brandId, ids, storeIds } of lines) {
      const template = templateIds.indexOf(templateId);
      ids.forEach((id, index) => {
        const found = stores.get(storeIds[index]);
        if (!found) return;
        const { store, visits } = found;
        const line = { id, brandId, store, due: 0, planned: 0, delivered: 0, missing: 0, short: 0 };
        countInto(line, visits, template);
        tallied.push(line);
      });
    }
  }
  return tallied;
}
