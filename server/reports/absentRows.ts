import { sql } from "kysely";
import type { Tx } from "../db/transaction";
import type { Transact } from "../http/handler";
import type { SheetLayout } from "../sheets/layout";
import type { Edition } from "./edition";
import type { Selection } from "./matching";
import type { VisitRow } from "./visitRows";

interface AbsentDay {
  date: string;
  promoterId: string;
  promoterName: string;
  coveredBy: string[];
}

/** The days so far on which someone was absent from work or from a route, oldest first. */
export async function absentDays({ db }: Tx, { from, to, promoterId }: Selection, today: string) {
  const { rows } = await sql<AbsentDay>`
    with away as (
      select distinct promoter_id, first + n as date from absences,
        greatest(starts_on, ${from ?? null}::date) first,
        generate_series(0, least(ends_on, ${to ?? null}::date, ${today}::date) - first) n
      where ${promoterId ? sql`promoter_id = ${promoterId}` : sql`true`}),
    covers as (
      select covers_for as promoter_id, date,
        array_agg(distinct (select name from users where id = v.promoter_id)) as names
      from visits v
      where parts is not null and covers_for is not null and not cancelled
        and date = any (array(select distinct date from away))
      group by covers_for, date)
    select date, promoter_id, u.name as promoter_name, coalesce(names, '{}') as covered_by
    from away left join covers using (promoter_id, date) join users u on u.id = promoter_id
    where names is not null
      or extract(isodow from date) = any (u.work_days) and date <> all ((select holidays from companies)::date[])
    order by date, u.name_key`.execute(db);
  return rows;
}

/** Adds a row for each absent promoter after a day's visits, unless the sheet is about stores or a brand. */
export function withAbsences(
  sheet: SheetLayout<VisitRow>,
  { selection, words, today }: Edition,
  transact: Transact,
): SheetLayout<VisitRow | AbsentDay> {
  const { brand, chain, storeId, status } = selection;
  const cellsOf = (day: AbsentDay): Partial<Record<string, string>> => ({
    [words.date]: day.date,
    [words.promoter]: day.promoterName,
    [words.status]: words.absent,
    [words.note]: day.coveredBy.length > 0 ? `${words.coveredBy} ${day.coveredBy.join(", ")}` : "",
  });

  async function* batches() {
    let left =
      brand || chain || storeId || status
        ? []
        : await transact((tx) => absentDays(tx, selection, today));
    for await (const visits of sheet.batches) {
      const earlier = left.filter(({ date }) => date < (visits.at(0)?.date ?? ""));
      left = left.slice(earlier.length);
      yield [...earlier, ...visits];
    }
    yield left;
  }

  return {
    ...sheet,
    batches: batches(),
    columns: sheet.columns.map(({ title, width, kind, value }) => ({
      title,
      width,
      kind,
      value: (row) => ("coveredBy" in row ? (cellsOf(row)[title] ?? null) : value(row)),
    })),
  };
}
