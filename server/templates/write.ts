import { randomBytes } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import {
  createTemplate,
  templateChanged,
  updateTemplate,
  type Template,
} from "@shelftrail/domain/api/templates";
import { leavesBrand, settleSteps } from "@shelftrail/domain/rules/templateEdits";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { lockTemplate } from "./records";

/** It starts with a letter, so that no spreadsheet reads it as a number. */
const newStepId = () => `s${randomBytes(5).toString("hex")}`;

const addVersion = ({ db }: Tx, { id, version, steps }: Template) =>
  db
    .insertInto("templateVersions")
    .values({ templateId: id, version, steps: JSON.stringify(steps) })
    .execute();

export const create = handle(createTemplate, async ({ tx, body }) => {
  const head = await tx.db
    .insertInto("templates")
    .values({ name: body.name, brand: body.brand || null })
    .returningAll()
    .executeTakeFirstOrThrow();
  const template = { ...head, steps: settleSteps(body.steps, [], newStepId) };
  await addVersion(tx, template);
  return template;
});

export const update = handle(updateTemplate, async ({ tx, actor, params, body }) => {
  const before = await lockTemplate(tx, params.id);
  if ((body.version ?? before.version) !== before.version)
    throw templateChanged({ version: before.version });

  const name = body.name ?? before.name;
  const brand = body.brand === undefined ? before.brand : body.brand || null;
  const steps = body.steps ? settleSteps(body.steps, before.steps, newStepId) : before.steps;
  const handedOver = leavesBrand(before.brand, brand) && !body.rebrandPastWork;
  const version = before.version + (handedOver || !isDeepStrictEqual(steps, before.steps) ? 1 : 0);
  const after = { ...before, name, brand, steps, version };

  if (handedOver) {
    await tx.db
      .updateTable("templateVersions")
      .set({ formerBrand: before.brand, formerUntil: actor.today })
      .where("templateId", "=", before.id)
      .where("formerBrand", "is", null)
      .execute();
  }
  if (version > before.version) await addVersion(tx, after);
  await tx.db
    .updateTable("templates")
    .set({ name, brand, version })
    .where("id", "=", before.id)
    .execute();
  return after;
});
