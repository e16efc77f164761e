import type { Effort, PromoterStatement, PromoterTotal } from "@shelftrail/domain/api/statements";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { paysAnything } from "@shelftrail/domain/rules/rates";
import { sql } from "kysely";
import type { Tx } from "../db/transaction";
import { NAMED_TASKS } from "../visits/taskRows";
import type { Month } from "./month";
import { promoterDays, sumOfDays } from "./promoterDays";
import { monthRatesFinder } from "./rates";
import type { PromoterDay } from "./workedDays";

interface Person {
  id: string;
  name: string;
}

/** By name: every active promoter, and anyone else of whom the month may have something to say. */
export const peopleOf = ({ db }: Tx, { month, from, to, adjusts, closedAt }: Month) =>
  db
    .selectFrom("users as u")
    .select(["id", "name", "nameKey"])
    .where(
      closedAt
        ? sql<boolean>`exists (select from closed_days where promoter_id = u.id and month = ${month} offset 0)`
        : sql<boolean>`(role = 'promoter' and status = 'active'
          or exists (select from visits
            where promoter_id = u.id and date between ${from} and ${to} and check_in_at is not null offset 0)
          or u.id in (select promoter_id from month_changes where month = any (${adjusts})))`,
    )
    .orderBy("nameKey")
    .orderBy("id");

function effortOf(days: readonly PromoterDay[], hasRates: boolean): Effort {
  const { metres, amountCents, ...counts } = sumOfDays(days);
  const isPaid = hasRates || amountCents !== 0;
  return { ...counts, km: metres / 1000, amountCents: isPaid ? amountCents : null };
}

function totalOf(
  person: Person,
  month: Month,
  days: readonly PromoterDay[],
  hasRates: boolean,
): PromoterTotal {
  const adjusting = days.filter(({ date }) => date < month.from);
  const { metres, roadMetres } = sumOfDays(days);
  return {
    ...effortOf(days, hasRates),
    promoterId: person.id,
    promoterName: person.name,
    distanceBasis: roadMetres === 0 ? "straight" : roadMetres === metres ? "roads" : "mixed",
    adjustments: adjusting.length > 0 ? effortOf(adjusting, hasRates) : null,
  };
}

export async function promoterTotals(tx: Tx, month: Month, people: readonly Person[]) {
  const days = await promoterDays(
    tx,
    month,
    people.map(({ id }) => id),
  );
  const daysOf = groupBy(days, ({ promoterId }) => promoterId);
  const ratesOf = await monthRatesFinder(tx, month);
  return people.map((person) => {
    const { rates, rateChanges } = ratesOf(person.id);
    const hasRates = [rates, ...rateChanges].some(paysAnything);
    const own = daysOf.get(person.id) ?? [];
    return { ...totalOf(person, month, own, hasRates), rates, rateChanges, hasRates, own };
  });
}

/** As the decisions stood when the month was closed, if it is. */
async function voidedTasks({ db }: Tx, { closedAt }: Month, promoterId: string, dates: string[]) {
  const { rows } = await sql<PromoterStatement["voidedTasks"][number]>`
    select v.id as visit_id, v.date, task.template_id, task.name as task, last.decision ->> 'note' as note,
      (select name from stores where id = v.store_id) as store_name
    from visits v, lateral ${sql.raw(NAMED_TASKS)} task, lateral (
      select decision from jsonb_array_elements(v.decisions) with ordinality listed (decision, turn)
      where decision ->> 'templateId' = task.template_id::text and decision ->> 'kind' in ('void', 'restore')
        and (decision ->> 'at')::timestamptz <= ${closedAt ?? "infinity"}
      order by turn desc limit 1) last
    where v.promoter_id = ${promoterId} and v.date = any (${dates}::date[]) and v.decisions <> '[]'
      and last.decision ->> 'kind' = 'void'
    order by v.date, v.check_in_at, task.place`.execute(db);
  return rows;
}

export async function promoterStatement(
  tx: Tx,
  month: Month,
  person: Person,
): Promise<PromoterStatement> {
  const [{ own, hasRates, ...total }] = await promoterTotals(tx, month, [person]);
  const withVoids = own.flatMap(({ date, figures }) => (figures.tasksVoided > 0 ? date : []));
  return {
    ...month,
    ...total,
    byDay: own
      .map((day) => ({
        ...effortOf([day], hasRates),
        date: day.date,
        adjustment: day.date < month.from,
      }))
      .sort((a, b) => a.date.localeCompare(b.date)),
    voidedTasks: await voidedTasks(tx, month, person.id, withVoids),
  };
}
