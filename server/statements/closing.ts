import { closeMonth, monthNotOver } from "@shelftrail/domain/api/months";
import { monthBefore } from "@shelftrail/domain/rules/months";
import { sql } from "kysely";
import { logChange } from "../audit/log";
import { statement, type Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { ENTRY_COLUMNS, entriesOf } from "./billing";
import { holdStill, loadMonth, type Month } from "./month";
import { promoterDays } from "./promoterDays";
import { peopleOf } from "./promoterStatements";
import { presentRates } from "./rates";

const storeDays = statement(`
  insert into closed_days (month, promoter_id, date, store_ids, figures)
  select $1, * from json_to_recordset($2) day ("promoterId" uuid, date date, "storeIds" uuid[], figures json)`);

async function storeFigures(tx: Tx, month: Month) {
  // Read first: a change that comes during the count keeps its mark, for the next month to look at.
  const settled = await tx.db
    .selectFrom("monthChanges")
    .select("id")
    .where(sql<boolean>`month = any (${month.adjusts})`)
    .execute();

  await sql`
    insert into closed_entries (company_id, month, ${ENTRY_COLUMNS})
    select ${tx.companyId}, ${month.month}, ${ENTRY_COLUMNS} from ${await entriesOf(tx, month)}`.execute(
    tx.db,
  );
  const people = await peopleOf(tx, month).execute();
  const days = await promoterDays(
    tx,
    month,
    people.map(({ id }) => id),
  );
  await tx.run(storeDays, [month.month, JSON.stringify(days)]);

  await tx.db
    .deleteFrom("monthChanges")
    .where(sql<boolean>`id = any (${settled.map(({ id }) => id)})`)
    .execute();
}

export const close = handle(closeMonth, async ({ tx, actor, params, services }) => {
  // The month before has days in this one's first weeks and fortnights. Today's work does not wait.
  await holdStill(tx, "terms", monthBefore(params.month), params.month);
  const month = await loadMonth(tx, params.month, actor.today);
  if (month.closedAt) return month;
  if (!month.ended) throw monthNotOver();

  const closedAt = services.clock.now().toISOString();
  await storeFigures(tx, month);
  const rates = JSON.stringify(await presentRates(tx));
  await tx.db
    .insertInto("closedMonths")
    .values({ month: month.month, closedAt, currency: month.currency, rates })
    .execute();
  await logChange(tx, actor.id, {
    action: "month_closed",
    changes: { month: { to: month.month } },
  });
  return { ...month, closedAt };
});
