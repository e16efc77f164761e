import {
  barcodeTaken,
  createProduct,
  deleteProduct,
  productHasHistory,
  PRODUCTS_PER_BRAND,
  tooManyProducts,
  updateProduct,
} from "@shelftrail/domain/api/products";
import { brandNamed } from "../brands/names";
import { onViolation } from "../db/errors";
import { statement, type Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { checkVersion, createOnce } from "../http/writes";
import { findProduct, liveProducts } from "./read";

const taken = onViolation("products_barcode", barcodeTaken);

async function lockProduct(tx: Tx, id: string, version: number | undefined) {
  await tx.db.selectFrom("products").select("id").where("id", "=", id).forNoKeyUpdate().execute();
  const product = await findProduct(tx, id);
  checkVersion(version, product);
  return product;
}

/** The product as it was just saved, unless that made its list too long. */
async function savedProduct(tx: Tx, id: string) {
  const product = await findProduct(tx, id);
  const { listed } = await tx.db
    .selectFrom("products")
    .select(({ fn }) => fn.countAll<number>().as("listed"))
    .where("brandId", product.brandId ? "=" : "is", product.brandId)
    .where("deleted", "=", false)
    .executeTakeFirstOrThrow();
  if (listed > PRODUCTS_PER_BRAND) throw tooManyProducts();
  return product;
}

const create = handle(createProduct, ({ tx, body: { brand, ...fields } }) =>
  createOnce(tx, fields.id, {
    find: (id) => liveProducts(tx).clearWhere().where("p.id", "=", id).executeTakeFirst(),
    async create(id) {
      const brandId = (await brandNamed(tx, brand))?.id;
      await tx.db
        .insertInto("products")
        .values({ ...fields, id, brandId })
        .execute()
        .catch(taken);
      return savedProduct(tx, id);
    },
  }),
);

const seenForAnother = statement(`
  select from observations o join template_versions tv
    on (tv.template_id, tv.version) = (o.template_id, o.template_version)
  where o.product_id = $1 and tv.brand_id is distinct from $2 limit 1`);

const update = handle(updateProduct, async ({ tx, params: { id }, body }) => {
  const before = await lockProduct(tx, id, body.version);
  const { version: _, brand = before.brand, ...edits } = body;
  const brandId = (await brandNamed(tx, brand))?.id ?? null;
  // Findings go with their product, and one client's must not reach another.
  if (brandId !== before.brandId && (await tx.run(seenForAnother, [id, brandId])).length > 0)
    throw productHasHistory();
  await tx.db
    .updateTable("products")
    .set({ ...edits, brandId })
    .where("id", "=", id)
    .execute()
    .catch(taken);
  return savedProduct(tx, id);
});

const remove = handle(deleteProduct, async ({ tx, params: { id }, query }) => {
  await lockProduct(tx, id, query.version);
  await tx.db.updateTable("products").set({ deleted: true }).where("id", "=", id).execute();
});

export const writeHandlers = [create, update, remove];
