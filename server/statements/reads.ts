import { id } from "@shelftrail/domain/api/fields";
import { notFound } from "@shelftrail/domain/api/problems";
import {
  getBrandStatement,
  getPromoterStatement,
  listBrandStatements,
  listPromoterStatements,
  listStatementLines,
} from "@shelftrail/domain/api/statements";
import { sql } from "kysely";
import { z } from "zod";
import { loadUser } from "../accounts/records";
import { cursorText, readCursor, toPage } from "../db/paging";
import { inScope } from "../db/scope";
import { handle } from "../http/handler";
import { brandStatement, brandTotals, statementLines } from "./brandStatements";
import { loadMonth } from "./month";
import { peopleOf, promoterStatement, promoterTotals } from "./promoterStatements";

const brands = handle(listBrandStatements, async ({ tx, actor, query, language }) => {
  const month = await loadMonth(tx, query.month, actor.today);
  const start = readCursor(query, z.int().min(0)) ?? 0;
  const totals = await brandTotals(tx, month, language);
  return { ...month, ...toPage(totals.slice(start), query, () => start + query.limit) };
});

const oneBrand = handle(getBrandStatement, async ({ tx, actor, query, language }) =>
  brandStatement(
    tx,
    await loadMonth(tx, query.month, actor.today),
    query.brandId ?? null,
    language,
  ),
);

const lines = handle(listStatementLines, async ({ tx, actor, query, language }) => {
  const month = await loadMonth(tx, query.month, actor.today);
  const part = { brandId: query.brandId ?? null, storeIds: [query.storeId] };
  return { items: await statementLines(tx, month, part, language) };
});

const promoters = handle(listPromoterStatements, async ({ tx, actor, query }) => {
  const month = await loadMonth(tx, query.month, actor.today);
  let people = inScope(actor, {
    company: () => peopleOf(tx, month),
    own: (userId) => peopleOf(tx, month).where("id", "=", userId),
  });
  const after = readCursor(query, z.tuple([cursorText, id]));
  if (after) people = people.where(sql<boolean>`(name_key, id) > (${sql.join(after)})`);
  const found = await people.limit(query.limit + 1).execute();
  const { items, nextCursor } = toPage(found, query, (person) => [person.nameKey, person.id]);
  return { ...month, items: await promoterTotals(tx, month, items), nextCursor };
});

const onePromoter = handle(getPromoterStatement, async ({ tx, actor, params, query }) => {
  if (!inScope(actor, { company: () => true, own: (userId) => userId === params.id }))
    throw notFound();
  const month = await loadMonth(tx, query.month, actor.today);
  return promoterStatement(tx, month, await loadUser(tx, params.id));
});

export const readHandlers = [brands, oneBrand, lines, promoters, onePromoter];
