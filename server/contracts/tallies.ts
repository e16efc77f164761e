import type { ContractFilter } from "@shelftrail/domain/api/contracts";
import type { Tally } from "@shelftrail/domain/api/coverage";
import { daysBetween } from "@shelftrail/domain/rules/dates";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { periodsEndingIn, periodsTouching, type DayRange } from "@shelftrail/domain/rules/periods";
import { sql } from "kysely";
import type { Tx } from "../db/transaction";
import { countedTasks, type TaskScope } from "./countedTasks";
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

/** A task's mark is twice the number of its day, plus one if it is done. */
const MARKS = 2048;

/**
 * Gives a function that finds the marks of a template at a store. A month has hundreds of
 * thousands, so each travels as one number that also holds the places of its template and store.
 */
async function loadMarks(tx: Tx, scope: TaskScope, today: string) {
  const [templateIds, storeIds] = [scope.templateIds, scope.storeIds].map((ids) => ids.toSorted());
  const mark = sql`2 * (date - ${scope.from}::date) + done::int`;
  const pair = sql`width_bucket(template_id, ${templateIds}::uuid[]) * ${storeIds.length}::float8
    + width_bucket(store_id, ${storeIds}::uuid[])`;
  const { packed } = await tx.db
    .selectFrom(countedTasks(scope, today))
    .select(
      sql<Buffer>`coalesce(string_agg(float8send((${pair}) * ${MARKS} + (${mark})), ''), '')`.as(
        "packed",
      ),
    )
    .executeTakeFirstOrThrow();

  const view = new DataView(packed.buffer, packed.byteOffset, packed.length);
  const sorted = new Float64Array(packed.length / 8);
  for (let index = 0; index < sorted.length; index++) sorted[index] = view.getFloat64(index * 8);
  sorted.sort();
  const [templates, stores] = [templateIds, storeIds].map(
    (ids) => new Map(ids.map((id, index) => [id, index + 1])),
  );
  return (templateId: string, storeId: string) => {
    const base = (templates.get(templateId)! * storeIds.length + stores.get(storeId)!) * MARKS;
    const marks = [];
    for (let at = firstFrom(sorted, base); at < sorted.length && sorted[at] < base + MARKS; at++)
      marks.push((sorted[at] - base) | 0);
    return marks;
  };
}

function firstFrom(sorted: Float64Array, value: number) {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sorted[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

interface NumberedPeriod {
  first: number;
  last: number;
  due: number;
  over: boolean;
}

function countInto(tally: Tally, { first, last, due, over }: NumberedPeriod, marks: number[]) {
  let planned = 0;
  let delivered = 0;
  for (const mark of marks) {
    if (mark >> 1 < first || mark >> 1 > last) continue;
    planned += 1;
    delivered += mark & 1;
  }
  tally.due += due;
  tally.planned += planned;
  tally.delivered += delivered;
  if (over) tally.short += Math.max(0, due - delivered);
  else tally.missing += Math.max(0, due - planned);
}

/** Each matching line that touches the range, with its tally of the periods that end in it. */
export async function talliedLines(tx: Tx, filter: DayRange & ContractFilter, today: string) {
  await sql`set local work_mem = '32MB'`.execute(tx.db);
  const rhythms = groupBy(await linesAlike(tx, filter), (line) =>
    [line.times, line.per, line.startsOn, line.endsOn].join(),
  );
  const groups = [...rhythms.values()].flatMap((lines) => {
    const touching = periodsTouching(lines[0], filter);
    return touching.length > 0 ? { lines, periods: periodsEndingIn(lines[0], filter) } : [];
  });
  const [from = filter.to] = groups.flatMap(({ periods }) => periods.at(0)?.from ?? []).sort();
  const all = groups.flatMap(({ lines }) => lines);
  const storeIds = [...new Set(all.flatMap((line) => line.storeIds))];
  const templateIds = [...new Set(all.map((line) => line.templateId))];

  const [stores, marksOf] = await Promise.all([
    tx.db
      .selectFrom("stores")
      .select(["id", "sortName", "chain"])
      .where(sql<boolean>`id = any (${storeIds}::uuid[])`)
      .execute(),
    loadMarks(tx, { from, to: filter.to, storeIds, templateIds }, today),
  ]);
  const storeOf = new Map(stores.map((store) => [store.id, store]));

  const tallied: TalliedLine[] = [];
  for (const { lines, periods } of groups) {
    const numbered = periods.map(({ covered, due, to }) => ({
      first: daysBetween(from, covered.from),
      last: daysBetween(from, covered.to),
      due,
      over: to < today,
    }));
    for (const { templateId, brandId, ids, storeIds: served } of lines)
      served.forEach((storeId, index) => {
        const store = storeOf.get(storeId);
        if (!store) return;
        const line = {
          id: ids[index],
          brandId,
          store,
          due: 0,
          planned: 0,
          delivered: 0,
          missing: 0,
          short: 0,
        };
        const tasks = marksOf(templateId, storeId);
        for (const period of numbered) countInto(line, period, tasks);
        tallied.push(line);
      });
  }
  return tallied;
}
