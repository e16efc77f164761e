import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { createTemplate, templateChanged, updateTemplate } from "@shelftrail/domain/api/templates";
import { settleSteps, stepIdFrom } from "@shelftrail/domain/rules/templateEdits";
import { sql } from "kysely";
import { brandNamed } from "../brands/names";
import { statement, type Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { checkVersion, createOnce } from "../http/writes";
import { endLines, handLinesOver } from "./contractLines";
import { checkHintPictures } from "./hints";
import { addTemplate, findTemplate, lockTemplate, templateVersions } from "./records";

const newStepId = () => stepIdFrom(randomUUID());

/** What template $1 did for brand $2 was really for brand $3. */
const movePastWork = statement(`
  with lines as (update contracts set brand_id = $3 where template_id = $1 and brand_id is not distinct from $2)
  update template_versions set brand_id = $3 where template_id = $1 and brand_id is not distinct from $2`);

export const create = handle(createTemplate, ({ tx, actor, body }) =>
  createOnce(tx, body.id, {
    find: (id) =>
      templateVersions(tx)
        .where("tv.templateId", "=", id)
        .orderBy("tv.version", "desc")
        .executeTakeFirst(),
    async create(id) {
      const steps = settleSteps(body.steps, [], newStepId);
      await checkHintPictures(tx, actor.id, steps);
      return addTemplate(tx, { ...body, id, steps });
    },
  }),
);

async function lockSeen(tx: Tx, id: string, seen: number | undefined) {
  const template = await lockTemplate(tx, id);
  checkVersion(seen, template, () => templateChanged({ version: template.version }));
  return template;
}

export const update = handle(updateTemplate, async ({ tx, actor, params: { id }, body, now }) => {
  const before = await lockSeen(tx, id, body.version);
  const { name = before.name, brand = before.brand } = body;
  const brandId = (await brandNamed(tx, brand))?.id ?? null;
  const steps = body.steps ? settleSteps(body.steps, before.steps, newStepId) : before.steps;
  if (isDeepStrictEqual([name, brandId, steps], [before.name, before.brandId, before.steps]))
    return before;

  await checkHintPictures(tx, actor.id, steps);
  const version = before.version + 1;
  await tx.db
    .insertInto("templateVersions")
    .values({ templateId: id, version, name, brandId, steps: JSON.stringify(steps), since: now })
    .execute();
  await tx.db.updateTable("templates").set({ version }).where("id", "=", id).execute();
  if (brandId !== before.brandId) {
    if (body.rebrandPastWork ?? before.brandId === null)
      await tx.run(movePastWork, [id, before.brandId, brandId]);
    else await tx.run(handLinesOver, [id, actor.today, brandId]);
  }
  return findTemplate(tx, id);
});

/** Marks the template as deleted and ends its contract lines. Its stops are the caller's to clear. */
export async function markDeleted(tx: Tx, id: string, today: string, seen?: number) {
  await lockSeen(tx, id, seen);
  await tx.db.updateTable("templates").set({ deleted: true }).where("id", "=", id).execute();
  await endLines(tx, sql`c.template_id = ${id}`, today);
}
