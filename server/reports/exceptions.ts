import {
  closeException,
  closeExceptions,
  exceptionClosed,
  listExceptions,
  type ExceptionFilter,
} from "@shelftrail/domain/api/exceptions";
import { id } from "@shelftrail/domain/api/fields";
import { notFound } from "@shelftrail/domain/api/problems";
import { sql, type RawBuilder } from "kysely";
import { readCursor, toPage } from "../db/paging";
import type { Tx } from "../db/transaction";
import type { Actor } from "../http/actor";
import { handle } from "../http/handler";
import { describeExceptions, exceptionRows, IS_SECOND_RECORD } from "./exceptionRows";
import { ofTeam, teamOf } from "./team";

/** Whether exception `e` passes a filter. */
async function matching(tx: Tx, filter: ExceptionFilter) {
  const { kind, promoterId, storeId, from, to } = filter;
  const conditions = [
    ofTeam("e", await teamOf(tx, filter.supervisorId)),
    kind && sql`e.kind = ${kind}`,
    promoterId && sql`e.promoter_id = ${promoterId}`,
    storeId && sql`e.visit_id in (select id from visits where store_id = ${storeId})`,
    from && sql`e.date >= ${from}`,
    to && sql`e.date <= ${to}`,
  ];
  return sql<boolean>`(${sql.join(conditions.filter(Boolean), sql` and `)})`;
}

const openAmong = ({ db }: Tx, condition: RawBuilder<boolean>) =>
  db.selectFrom("exceptions as e").where("e.closedAt", "is", null).where(condition);

const list = handle(listExceptions, async ({ tx, query, language }) => {
  const lastId = readCursor(query, id);
  const wanted = await matching(tx, query);
  let found = exceptionRows(tx)
    .where("e.closedAt", query.closed ? "is not" : "is", null)
    .where(wanted);
  if (lastId) {
    found = found.where(
      sql<boolean>`(e.raised_at, e.id) < ((select raised_at from exceptions where id = ${lastId}), ${lastId})`,
    );
  }
  const page = toPage(await found.limit(query.limit + 1).execute(), query, (row) => row.id);
  const count = openAmong(tx, wanted).select(sql<number>`count(*)`.as("total"));
  return {
    ...page,
    ...(!query.closed && !lastId && (await count.executeTakeFirst())),
    items: await describeExceptions(tx, page.items, language),
  };
});

/** Closes the open exceptions `e` that meet a condition, and says how many they were. */
export async function closeWhere(
  { tx, actor, now }: { tx: Tx; actor: Actor; now: Date },
  condition: RawBuilder<boolean>,
  note?: string,
) {
  // Locked in one order, so that two supervisors who close the same ones take turns.
  const locked = openAmong(tx, condition).select("e.id").orderBy("e.id").forNoKeyUpdate();
  const { numUpdatedRows } = await tx.db
    .updateTable("exceptions")
    .set({ closedAt: now, closedBy: actor.id, note: note || null })
    .where("id", "in", locked)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

const closeOne = handle(closeException, async (call) => {
  const { tx, params, body, language } = call;
  const closed = await closeWhere(call, sql`e.id = ${params.id}`, body.note);
  const rows = await exceptionRows(tx).where("e.id", "=", params.id).execute();
  if (closed === 0) throw rows.length > 0 ? exceptionClosed() : notFound();
  return (await describeExceptions(tx, rows, language))[0];
});

const closeMany = handle(closeExceptions, async (call) => {
  const { exceptions, note } = call.body;
  const chosen = Array.isArray(exceptions)
    ? sql<boolean>`e.id = any (${exceptions}::uuid[])`
    : sql<boolean>`${await matching(call.tx, exceptions)} and e.raised_at <= ${exceptions.raisedUntil}
        and not ${IS_SECOND_RECORD}`;
  return { closed: await closeWhere(call, chosen, note) };
});

export const exceptionHandlers = [list, closeOne, closeMany];
