import {
  brandInUse,
  brandNameTaken,
  createBrand,
  deleteBrand,
  getBrand,
  listBrands,
  updateBrand,
} from "@shelftrail/domain/api/brands";
import { notFound } from "@shelftrail/domain/api/problems";
import { sql } from "kysely";
import { onViolation } from "../db/errors";
import { cursorText, readCursor, toPage } from "../db/paging";
import { statement, type Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { checkVersion, createOnce } from "../http/writes";

const nameTaken = onViolation("brands_name", brandNameTaken);

const PRODUCTS = sql<number>`(select count(*) from products where brand_id = brands.id and not deleted)`;

const allBrands = ({ db }: Tx) =>
  db.selectFrom("brands").selectAll().select(PRODUCTS.as("products"));

const brandWith = (tx: Tx, id: string) => allBrands(tx).where("id", "=", id);

const findBrand = (tx: Tx, id: string) =>
  brandWith(tx, id).executeTakeFirstOrThrow(() => notFound());

async function lockBrand(tx: Tx, id: string, version: number | undefined) {
  const brand = await brandWith(tx, id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => notFound());
  checkVersion(version, brand);
  return brand;
}

const selectUse = statement(`
  with versions as (select template_id, version from template_versions where brand_id = $1)
  select from templates where not deleted and (id, version) in (table versions)
  union all select from contracts where brand_id = $1
  union all select from products where brand_id = $1 and not deleted
  union all select from visits
    where published and template_ids || edited_template_ids && array(select template_id from versions)
  limit 1`);

const forget = statement(`
  with versions as (update template_versions set brand_id = null where brand_id = $1),
  listed as (update products set brand_id = null where brand_id = $1)
  delete from brands where id = $1`);

const list = handle(listBrands, async ({ tx, query }) => {
  const after = readCursor(query, cursorText);
  let found = allBrands(tx);
  if (after !== undefined) found = found.where("key", ">", after);
  const rows = await found
    .orderBy("key")
    .limit(query.limit + 1)
    .execute();
  return toPage(rows, query, (row) => row.key);
});

const show = handle(getBrand, ({ tx, params }) => findBrand(tx, params.id));

const create = handle(createBrand, ({ tx, body }) =>
  createOnce(tx, body.id, {
    find: (id) => brandWith(tx, id).executeTakeFirst(),
    async create(id) {
      await tx.db
        .insertInto("brands")
        .values({ ...body, id })
        .execute()
        .catch(nameTaken);
      return findBrand(tx, id);
    },
  }),
);

const update = handle(updateBrand, async ({ tx, params: { id }, body }) => {
  const before = await lockBrand(tx, id, body.version);
  const { name = before.name, nearExpiryDays } = body;
  await tx.db
    .updateTable("brands")
    .set({ name, nearExpiryDays })
    .where("id", "=", id)
    .execute()
    .catch(nameTaken);
  return findBrand(tx, id);
});

const remove = handle(deleteBrand, async ({ tx, params: { id }, query }) => {
  await lockBrand(tx, id, query.version);
  if ((await tx.run(selectUse, [id])).length > 0) throw brandInUse();
  await tx.run(forget, [id]);
});

export const recordHandlers = [list, show, create, update, remove];
