import { randomBytes } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import { createTemplate, templateChanged, updateTemplate } from "@shelftrail/domain/api/templates";
import { settleSteps } from "@shelftrail/domain/rules/templateEdits";
import { brandNamed } from "../brands/names";
import { statement, type Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { endLines, handLinesOver } from "./contractLines";
import { checkHintPictures } from "./hints";
import { addTemplate, findTemplate, lockTemplate } from "./records";

/** It starts with a letter, so that no spreadsheet reads it as a number. */
const newStepId = () => `s${randomBytes(5).toString("hex")}`;

/** What template $1 did for brand $2 was really for brand $3. */
const movePastWork = statement(`
  with lines as (update contracts set brand_id = $3 where template_id = $1 and brand_id is not distinct from $2)
  update template_versions set brand_id = $3 where template_id = $1 and brand_id is not distinct from $2`);

export const create = handle(createTemplate, async ({ tx, actor, body }) => {
  const steps = settleSteps(body.steps, [], newStepId);
  await checkHintPictures(tx, actor.id, steps);
  return addTemplate(tx, { ...body, steps });
});

export const update = handle(updateTemplate, async ({ tx, actor, params: { id }, body, now }) => {
  const before = await lockTemplate(tx, id);
  if ((body.version ?? before.version) !== before.version)
    throw templateChanged({ version: before.version });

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
  await tx.db.updateTable("templates").set({ version, name, brand }).where("id", "=", id).execute();
  if (brandId !== before.brandId) {
    if (body.rebrandPastWork) await tx.run(movePastWork, [id, before.brandId, brandId]);
    else await tx.run(handLinesOver, [id, actor.today, brandId]);
  }
  return findTemplate(tx, id);
});

/** Marks the template as deleted and ends its contract lines. Its stops are the caller's to clear. */
export async function markDeleted(tx: Tx, id: string, today: string) {
  await lockTemplate(tx, id);
  await tx.db.updateTable("templates").set({ deleted: true }).where("id", "=", id).execute();
  await tx.run(endLines, [id, today]);
}
