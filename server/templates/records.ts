import { notFound } from "@shelftrail/domain/api/problems";
import type { Template } from "@shelftrail/domain/api/templates";
import { brandNamed } from "../brands/names";
import type { Tx } from "../db/transaction";

/** Version `tv` of a template as the API gives it, for hand-written SQL. */
export const TEMPLATE_JSON = `json_build_object('id', tv.template_id, 'companyId', tv.company_id, 'name', tv.name,
  'brandId', tv.brand_id, 'brand', (select name from brands where id = tv.brand_id), 'version', tv.version, 'steps', tv.steps)`;

/** Every version `tv` of every template, as the API gives it. */
export const templateVersions = ({ db }: Tx) =>
  db
    .selectFrom("templateVersions as tv")
    .leftJoin("brands as b", "b.id", "tv.brandId")
    .select(["tv.templateId as id", "tv.companyId", "tv.name", "tv.version", "tv.steps"])
    .select(["tv.brandId", "b.name as brand"]);

/** The templates `t` that are not deleted, each at its current version. */
export const currentTemplates = (tx: Tx) =>
  templateVersions(tx)
    .innerJoin("templates as t", (join) =>
      join.onRef("tv.templateId", "=", "t.id").onRef("tv.version", "=", "t.version"),
    )
    .where("t.deleted", "=", false);

export const findTemplate = (tx: Tx, id: string) =>
  currentTemplates(tx)
    .where("t.id", "=", id)
    .executeTakeFirstOrThrow(() => notFound());

/** Waits for other edits of the template, then reads it. */
export async function lockTemplate(tx: Tx, id: string) {
  await tx.db.selectFrom("templates").select("id").where("id", "=", id).forNoKeyUpdate().execute();
  return findTemplate(tx, id);
}

type NewTemplate = Pick<Template, "name" | "steps"> & Partial<Pick<Template, "id" | "brand">>;

export async function addTemplate(tx: Tx, { id, name, brand, steps }: NewTemplate) {
  const added = await tx.db
    .insertInto("templates")
    .values({ id, version: 1 })
    .returning("id")
    .executeTakeFirstOrThrow();
  const brandId = (await brandNamed(tx, brand))?.id;
  await tx.db
    .insertInto("templateVersions")
    .values({ templateId: added.id, version: 1, name, brandId, steps: JSON.stringify(steps) })
    .execute();
  return findTemplate(tx, added.id);
}
