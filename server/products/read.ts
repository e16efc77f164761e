import { id } from "@shelftrail/domain/api/fields";
import { notFound } from "@shelftrail/domain/api/problems";
import { getProduct, getShelfList, listProducts } from "@shelftrail/domain/api/products";
import { sql } from "kysely";
import { z } from "zod";
import { ofBrand } from "../brands/names";
import { holdsWords } from "../brands/search";
import { cursorText, readCursor, toPage } from "../db/paging";
import { inScope } from "../db/scope";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";

/** The products `p` that are not deleted, as the API gives them. */
export const liveProducts = ({ db }: Tx) =>
  db
    .selectFrom("products as p")
    .leftJoin("brands as b", "b.id", "p.brandId")
    .selectAll("p")
    .select("b.name as brand")
    .where("p.deleted", "=", false);

export const findProduct = (tx: Tx, productId: string) =>
  liveProducts(tx)
    .where("p.id", "=", productId)
    .executeTakeFirstOrThrow(() => notFound());

/** A brand's products, or with null the company's own, in the order of the aisle. */
export const productsOfBrand = (tx: Tx, brandId: string | null) =>
  liveProducts(tx)
    .where("p.brandId", brandId ? "=" : "is", brandId)
    .orderBy(sql`p.category collate "und-x-icu"`)
    .orderBy("p.competitor")
    .orderBy("p.sortName")
    .orderBy("p.id")
    .execute();

const list = handle(listProducts, async ({ tx, query }) => {
  const after = readCursor(query, z.tuple([cursorText, id]));
  let found = liveProducts(tx).where(ofBrand("p.brandId", query));
  if (query.q) found = found.where(holdsWords("p.searchText", query.q));
  if (after) found = found.where(sql<boolean>`(p.sort_name, p.id) > (${sql.join(after)})`);
  const rows = await found
    .orderBy("p.sortName")
    .orderBy("p.id")
    .limit(query.limit + 1)
    .execute();
  return toPage(rows, query, (row) => [row.sortName, row.id]);
});

const shelfList = handle(getShelfList, async ({ tx, actor, query }) => {
  const whole = () => productsOfBrand(tx, query.brandId ?? null);
  return { items: await inScope(actor, { company: whole, own: whole }) };
});

const show = handle(getProduct, ({ tx, params }) => findProduct(tx, params.id));

export const readHandlers = [list, shelfList, show];
