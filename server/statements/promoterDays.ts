import { isDeepStrictEqual } from "node:util";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { sql } from "kysely";
import type { Tx } from "../db/transaction";
import { absentDays } from "../reports/absentRows";
import type { Month } from "./month";
import { rateFinder } from "./rates";
import { NO_FIGURES, workedDays, type Figures, type PromoterDay } from "./workedDays";

const FIGURES = Object.keys(NO_FIGURES) as (keyof Figures)[];

type DayKey = Pick<PromoterDay, "promoterId" | "date">;

const keyOf = ({ promoterId, date }: DayKey) => promoterId + date;

export function sumOfDays(added: readonly PromoterDay[], takenBack: readonly PromoterDay[] = []) {
  const sum = { ...NO_FIGURES };
  for (const name of FIGURES) {
    for (const { figures } of added) sum[name] += figures[name];
    for (const { figures } of takenBack) sum[name] -= figures[name];
  }
  return sum;
}

/** For each changed day of a closed month: how it is now, less all that has been said of it. */
async function adjustments(tx: Tx, month: Month, promoterIds: readonly string[]) {
  if (month.adjusts.length === 0) return [];
  const { rows: days } = await sql<DayKey>`
    select distinct promoter_id, date from month_changes
    where month = any (${month.adjusts}) and month = to_char(date, 'YYYY-MM')
      and promoter_id = any (${promoterIds}::uuid[])`.execute(tx.db);
  const onThoseDays = (table: string) => sql<PromoterDay>`
    select found.* from json_to_recordset(${JSON.stringify(days)}) day ("promoterId" uuid, date date),
      lateral (select * from ${sql.table(table)} where promoter_id = "promoterId" and date = day.date offset 0) found`;

  const said = await sql<PromoterDay>`${onThoseDays("closed_days")} order by month`.execute(tx.db);
  const saidOn = groupBy(said.rows, keyOf);
  // A day keeps its km while it keeps its stops, whatever became of the map, the pins or the travel mode.
  const current = await workedDays(
    tx,
    onThoseDays("visits"),
    await rateFinder(tx, month),
    (day) => {
      const before = saidOn.get(keyOf(day)) ?? [];
      return isDeepStrictEqual(before.at(-1)?.storeIds, day.storeIds)
        ? sumOfDays(before)
        : undefined;
    },
  );
  const currentOn = groupBy(current, keyOf);
  return days.flatMap((day) => {
    const now = currentOn.get(keyOf(day)) ?? [];
    const figures = sumOfDays(now, saidOn.get(keyOf(day)));
    // An absence is taken back only by work on its day.
    if (now.length === 0) figures.absentDays = 0;
    return Object.values(figures).some(Boolean)
      ? { ...day, storeIds: now.at(0)?.storeIds ?? [], figures }
      : [];
  });
}

/** These promoters' days of a month, with its adjustments, which are dated before it. */
export async function promoterDays(
  tx: Tx,
  month: Month,
  promoterIds: readonly string[],
): Promise<PromoterDay[]> {
  const theirs = sql`promoter_id = any (${promoterIds}::uuid[])`;
  if (month.closedAt) {
    const said = sql<PromoterDay>`select * from closed_days where month = ${month.month} and ${theirs}`;
    return (await said.execute(tx.db)).rows;
  }

  const { from, to, today } = month;
  const visits = sql`select * from visits where ${theirs} and date between ${from} and ${to}`;
  const worked = await workedDays(tx, visits, await rateFinder(tx, month));
  const [wanted, present] = [new Set(promoterIds), new Set(worked.map(keyOf))];
  const away = (await absentDays(tx, { from, to }, today))
    .filter((day) => wanted.has(day.promoterId) && !present.has(keyOf(day)))
    .map(({ promoterId, date }) => ({
      promoterId,
      date,
      storeIds: [],
      figures: { ...NO_FIGURES, absentDays: 1 },
    }));
  return [...worked, ...away, ...(await adjustments(tx, month, promoterIds))];
}
