import { getBrand, listBrands } from "@shelftrail/domain/api/brands";
import { notFound } from "@shelftrail/domain/api/problems";
import { cursorText, readCursor, toPage } from "../db/paging";
import { handle } from "../http/handler";

const list = handle(listBrands, async ({ tx, query }) => {
  const after = readCursor(query, cursorText);
  let found = tx.db.selectFrom("brands").selectAll();
  if (after !== undefined) found = found.where("key", ">", after);
  const rows = await found
    .orderBy("key")
    .limit(query.limit + 1)
    .execute();
  return toPage(rows, query, (row) => row.key);
});

const show = handle(getBrand, ({ tx, params }) =>
  tx.db
    .selectFrom("brands")
    .selectAll()
    .where("id", "=", params.id)
    .executeTakeFirstOrThrow(() => notFound()),
);

export const recordHandlers = [list, show];
