import {
  contractOverlaps,
  contractTerms,
  createContract,
  createContracts,
  deleteContract,
  endContracts,
  getContract,
  lineEndsEarlier,
  listContracts,
  updateContract,
  type ContractBody,
  type ContractTerms,
} from "@shelftrail/domain/api/contracts";
import { id } from "@shelftrail/domain/api/fields";
import { notFound } from "@shelftrail/domain/api/problems";
import { termsProblem } from "@shelftrail/domain/rules/contractTerms";
import { addDays } from "@shelftrail/domain/rules/dates";
import { editsBetween } from "@shelftrail/domain/rules/edits";
import { sql } from "kysely";
import { z } from "zod";
import { onViolation } from "../db/errors";
import { cursorText, readCursor, toPage } from "../db/paging";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { checkVersion, createOnce } from "../http/writes";
import { startPlanning } from "../routes/held";
import { endLines } from "../templates/contractLines";
import { lockTemplate } from "../templates/records";
import { findLine, lockLine, namedLines, passing } from "./lines";
import { takeSurplusOff } from "./surplus";

const overlaps = onViolation("contracts_overlap", contractOverlaps);

function checkTerms(terms: ContractTerms) {
  const wrong = termsProblem(terms);
  if (wrong) throw wrong.problem;
}

const holds = (line: ContractTerms, terms: Partial<ContractTerms>) =>
  Object.keys(editsBetween(line, terms)).length === 0;

async function addLine(tx: Tx, line: ContractBody & { id?: string }) {
  checkTerms(line);
  const added = await tx.db
    .insertInto("contracts")
    .values(line)
    .returning("id")
    .executeTakeFirstOrThrow()
    .catch(overlaps);
  return findLine(tx, added.id);
}

/** Keeps them from being deleted until the commit. */
async function holdStores({ db }: Tx, ids: string[]) {
  const found = await db
    .selectFrom("stores")
    .select("id")
    .where(sql<boolean>`id = any (${ids}::uuid[])`)
    .forKeyShare()
    .execute();
  if (found.length < ids.length) throw notFound();
}

const list = handle(listContracts, async ({ tx, query }) => {
  const after = readCursor(query, z.tuple([cursorText, id, z.iso.date(), id]));
  const order = sql`s.sort_name, c.store_id, c.starts_on, c.id`;
  let found = namedLines(tx).where(passing(query));
  if (after) found = found.where(sql<boolean>`(${order}) > (${sql.join(after)})`);
  const rows = await found
    .orderBy(order)
    .limit(query.limit + 1)
    .execute();
  return toPage(rows, query, (row) => [row.sortName, row.storeId, row.startsOn, row.id]);
});

const show = handle(getContract, ({ tx, params }) => findLine(tx, params.id));

const create = handle(createContract, ({ tx, body }) =>
  createOnce(tx, body.id, {
    find: (lineId) => namedLines(tx).where("c.id", "=", lineId).executeTakeFirst(),
    async create(lineId) {
      await lockTemplate(tx, body.templateId);
      await holdStores(tx, [body.storeId]);
      return addLine(tx, { ...body, id: lineId });
    },
  }),
);

const createMany = handle(createContracts, async ({ tx, body }) => {
  const { templateId, storeIds, ...given } = body;
  const terms = { endsOn: null, weekdays: null, priceCents: null, ...given };
  checkTerms(terms);
  await lockTemplate(tx, templateId);
  await holdStores(tx, storeIds);
  const { times, per, plannedMin, startsOn, endsOn, weekdays, priceCents } = terms;
  const { numAffectedRows } = await sql`
    insert into contracts (template_id, store_id, times, per, planned_min, starts_on, ends_on, weekdays, price_cents)
    select ${templateId}, unnest(${storeIds}::uuid[]), ${times}, ${per}, ${plannedMin}, ${startsOn}, ${endsOn},
      ${weekdays}, ${priceCents}
    on conflict on constraint contracts_overlap do nothing`.execute(tx.db);
  const starting = await tx.db
    .selectFrom("contracts")
    .selectAll()
    .where("templateId", "=", templateId)
    .where("startsOn", "=", startsOn)
    .where(sql<boolean>`store_id = any (${storeIds}::uuid[])`)
    .execute();
  const created = Number(numAffectedRows);
  const asAsked = starting.filter((line) => holds(line, terms)).length;
  return { created, unchanged: asAsked - created, overlapping: storeIds.length - asAsked };
});

const update = handle(updateContract, async ({ tx, params, body }) => {
  const { version, from, ...edits } = body;
  const before = await lockLine(tx, params.id);
  checkVersion(version, before);
  const { templateId, storeId } = before;
  const terms = { ...contractTerms.parse(before), ...edits };
  const save = (changed: Partial<ContractTerms>) =>
    tx.db
      .updateTable("contracts")
      .set(changed)
      .where("id", "=", before.id)
      .execute()
      .catch(overlaps);

  if (!from || from <= before.startsOn) {
    checkTerms(terms);
    await save(terms);
    return findLine(tx, before.id);
  }
  if (before.endsOn && from > before.endsOn) {
    // The line may have been ended by this very change, whose reply was lost.
    const next = await namedLines(tx)
      .where(passing({ templateId, storeId }))
      .where("c.startsOn", "=", from)
      .executeTakeFirst();
    if (next && holds(next, edits)) return next;
    throw lineEndsEarlier();
  }
  await save({ endsOn: addDays(from, -1) });
  const next = await addLine(tx, { ...terms, templateId, storeId, startsOn: from });
  await tx.db
    .updateTable("contracts")
    .set({ brandId: before.brandId })
    .where("id", "=", next.id)
    .execute();
  return findLine(tx, next.id);
});

const remove = handle(deleteContract, async ({ tx, actor, params, query }) => {
  const planning = query.takeOff && (await startPlanning(tx, actor.today));
  const line = await lockLine(tx, params.id);
  checkVersion(query.version, line);
  if (planning) await takeSurplusOff(planning, [line.id], { withdrawn: true });
  await tx.db.deleteFrom("contracts").where("id", "=", line.id).execute();
});

const endMany = handle(endContracts, ({ tx, body: { endsOn, ...filter } }) =>
  endLines(tx, passing(filter), endsOn),
);

export const recordHandlers = [list, show, create, createMany, update, remove, endMany];
