import { id } from "@shelftrail/domain/api/fields";
import {
  countStores,
  findStoresByCodes,
  listChains,
  listStorePoints,
  listStores,
  type storeFilter,
} from "@shelftrail/domain/api/stores";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { chainKey, codeKey } from "@shelftrail/domain/rules/storeKeys";
import { sql } from "kysely";
import { z } from "zod";
import { cursorText, readCursor, toPage } from "../db/paging";
import { handle } from "../http/handler";

export const nameKey = z.tuple([cursorText, id]);

/** A query for the ids of the stores that match. */
function matchingIds(
  filter: z.output<typeof storeFilter>,
  page: { after?: z.output<typeof nameKey>; most?: number } = {},
) {
  const { q, ids, chain, pinConfirmed, south, west, north, east } = filter;
  const active = filter.active ?? (ids ? null : true);
  const [afterName, afterId] = page.after ?? [];
  const values = [q, ids, chain || null, active, pinConfirmed, south, west, north, east];
  return sql<{
    id: string;
  }>`(select id from find_stores(${sql.join([...values, afterName, afterId, page.most])}) id)`;
}

const list = handle(listStores, async ({ tx, query }) => {
  const ids = matchingIds(query, { after: readCursor(query, nameKey), most: query.limit + 1 });
  const rows = await tx.db
    .selectFrom("stores")
    .selectAll()
    .where(sql<boolean>`id = any (array ${ids})`)
    .orderBy("sortName")
    .orderBy("id")
    .execute();
  return toPage(rows, query, (row) => [row.sortName, row.id]);
});

const points = handle(listStorePoints, async ({ tx, query }) => {
  const rows = await tx.db
    .with("found", () => matchingIds(query))
    .selectFrom("stores")
    .select(["id", "name", "address", "lat", "lon", "pinConfirmed"])
    .select(sql<number>`(select count(*) from found)`.as("total"))
    // Ids are random, so the lowest are an even sample.
    .where(sql<boolean>`id = any (array (select id from found order by id limit ${query.limit}))`)
    .orderBy("sortName")
    .execute();
  return { items: rows, total: rows.at(0)?.total ?? 0 };
});

const byCodes = handle(findStoresByCodes, async ({ tx, body: { codes, chain } }) => {
  const stores = await tx.db
    .selectFrom("stores")
    .select(["id", "name", "address", "lat", "lon", "pinConfirmed", "codeKey"])
    .where((eb) => eb("codeKey", "=", eb.fn.any(eb.val(codes.map(codeKey)))))
    .where((eb) => eb.and({ active: true, chainKey: chainKey(chain) || undefined }))
    .execute();
  const holders = groupBy(stores, (store) => store.codeKey);
  const having = (code: string) => holders.get(codeKey(code)) ?? [];
  return {
    items: [...new Set(codes.flatMap((code) => (having(code).length === 1 ? having(code) : [])))],
    unknown: codes.filter((code) => having(code).length === 0),
    ambiguous: codes.filter((code) => having(code).length > 1),
  };
});

const chains = handle(listChains, async ({ tx }) => ({
  items: await tx.db
    .selectFrom("stores")
    .select([
      sql<string>`max(chain)`.as("name"),
      sql<number>`count(*) filter (where active)`.as("stores"),
    ])
    .where("chainKey", "<>", "")
    .groupBy("chainKey")
    .orderBy("chainKey")
    .execute(),
}));

const counts = handle(countStores, ({ tx }) =>
  tx.db
    .selectFrom("stores")
    .select([
      sql<number>`count(*) filter (where active)`.as("active"),
      sql<number>`count(*) filter (where not active)`.as("inactive"),
      sql<number>`count(*) filter (where active and not pin_confirmed)`.as("toConfirm"),
    ])
    .executeTakeFirstOrThrow(),
);

export const searchHandlers = [list, points, byCodes, chains, counts];
