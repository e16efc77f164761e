import { getVisit, listVisits } from "@shelftrail/domain/api/history";
import { notFound } from "@shelftrail/domain/api/problems";
import type { AnsweredVisit } from "@shelftrail/domain/api/visits";
import { sql } from "kysely";
import { toPage } from "../db/paging";
import { inScope } from "../db/scope";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { ANSWERED_VISIT } from "../visits/visitJson";
import { describeExceptions, exceptionRows } from "./exceptionRows";
import { IN_HISTORY, selectionOf, visitsAfter } from "./matching";
import { visitRows } from "./visitRows";

export const history = handle(listVisits, async ({ tx, actor, query }) => {
  const promoterId = inScope(actor, { company: () => query.promoterId, own: (userId) => userId });
  if (promoterId !== (query.promoterId ?? promoterId)) return { items: [], nextCursor: null };

  const selection = await selectionOf(tx, { ...query, promoterId });
  const page = toPage(
    await visitsAfter(tx, selection, query, query.limit + 1),
    query,
    (key) => key,
  );
  return {
    ...page,
    items: await visitRows(
      tx,
      selection,
      page.items.map(({ id }) => id),
    ),
  };
});

/** Each at the newest version that was answered, or else as it is now. */
async function templatesOf({ db }: Tx, { templateIds, answers }: AnsweredVisit) {
  const ids = [...new Set([...templateIds, ...answers.map((answer) => answer.templateId)])];
  const answered = ids.map((id) =>
    Math.max(0, ...answers.filter((a) => a.templateId === id).map((a) => a.templateVersion)),
  );
  const place = sql`array_position(${ids}::uuid[], t.id)`;
  return db
    .selectFrom("templates as t")
    .innerJoin("templateVersions as tv", "tv.templateId", "t.id")
    .select(["t.id", "t.companyId", "t.name", "tv.version", "tv.steps"])
    .select(({ fn }) => fn.coalesce("tv.formerBrand", "t.brand").as("brand"))
    .where(
      "tv.version",
      "=",
      sql<number>`coalesce(nullif((${answered}::int[])[${place}], 0), t.version)`,
    )
    .where(sql<boolean>`t.id = any (${ids}::uuid[])`)
    .orderBy(place)
    .execute();
}

export const detail = handle(getVisit, async ({ tx, actor, params, language }) => {
  const isPromoter = inScope(actor, { company: () => false, own: () => true });
  const { visit } = await tx.db
    .selectFrom("visits as v")
    .select(sql.raw<AnsweredVisit>(ANSWERED_VISIT).as("visit"))
    .where("v.id", "=", params.id)
    .$if(isPromoter, (own) => own.where("v.promoterId", "=", actor.id).where(IN_HISTORY))
    .executeTakeFirstOrThrow(() => notFound());

  const [[named], store, templates, raised] = await Promise.all([
    visitRows(tx, { terms: [] }, [visit.id]),
    tx.db
      .selectFrom("stores")
      .selectAll()
      .where("id", "=", visit.storeId)
      .executeTakeFirstOrThrow(),
    templatesOf(tx, visit),
    isPromoter ? [] : exceptionRows(tx).where("e.visitId", "=", visit.id).execute(),
  ]);
  const exceptions = await describeExceptions(tx, raised, language);
  return { ...named, ...visit, store, templates, exceptions };
});
