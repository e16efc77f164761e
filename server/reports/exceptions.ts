import { closeException, exceptionClosed, listExceptions } from "@shelftrail/domain/api/exceptions";
import { id } from "@shelftrail/domain/api/fields";
import { notFound } from "@shelftrail/domain/api/problems";
import { sql } from "kysely";
import { readCursor, toPage } from "../db/paging";
import { handle } from "../http/handler";
import { describeExceptions, exceptionRows } from "./exceptionRows";
import { ofTeam, teamOf } from "./team";

export const list = handle(listExceptions, async ({ tx, query, language }) => {
  const lastId = readCursor(query, id);
  let found = exceptionRows(tx)
    .where("e.closedAt", query.closed ? "is not" : "is", null)
    .where(ofTeam("e", await teamOf(tx, query.supervisorId)));
  if (query.kind) found = found.where("e.kind", "=", query.kind);
  if (lastId) {
    found = found.where(
      sql<boolean>`(e.raised_at, e.id) < ((select raised_at from exceptions where id = ${lastId}), ${lastId})`,
    );
  }
  const page = toPage(await found.limit(query.limit + 1).execute(), query, (row) => row.id);
  return { ...page, items: await describeExceptions(tx, page.items, language) };
});

export const close = handle(closeException, async ({ tx, actor, params, body, now, language }) => {
  const named = exceptionRows(tx).where("e.id", "=", params.id);
  const open = await named.forNoKeyUpdate().executeTakeFirstOrThrow(() => notFound());
  if (open.closedAt) throw exceptionClosed();
  await tx.db
    .updateTable("exceptions")
    .set({ closedAt: now, closedBy: actor.id, note: body.note || null })
    .where("id", "=", open.id)
    .execute();
  const [closed] = await describeExceptions(tx, await named.execute(), language);
  return closed;
});
