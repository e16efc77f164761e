import {
  getVisit,
  getVisitTotals,
  listVisits,
  type PhotoMatch,
  type VisitFilter,
} from "@shelftrail/domain/api/history";
import { notFound } from "@shelftrail/domain/api/problems";
import type { AnsweredVisit } from "@shelftrail/domain/api/visits";
import { sql } from "kysely";
import { toPage } from "../db/paging";
import { inScope } from "../db/scope";
import type { Tx } from "../db/transaction";
import type { Actor } from "../http/actor";
import { handle } from "../http/handler";
import { templateVersions } from "../templates/records";
import { IN_HISTORY, observedVisit } from "../visits/visitJson";
import { describeExceptions, exceptionRows } from "./exceptionRows";
import { selectionOf, visitsAfter, type Selection } from "./matching";
import { MATCHES, photosOfVisit } from "./photoSql";
import { productsOfVisit } from "./productSheet";
import { totalsOf } from "./totals";
import { visitRows } from "./visitRows";

const EXCEPTIONS_OF_VISIT = 100;

async function selectionSeenBy(tx: Tx, actor: Actor, filter: VisitFilter) {
  const selection = await selectionOf(tx, filter);
  const nothing = { ...selection, storeIds: [] };
  return inScope<Selection>(actor, {
    company: () => selection,
    own: (promoterId) =>
      (filter.promoterId ?? promoterId) === promoterId ? { ...selection, promoterId } : nothing,
  });
}

const list = handle(listVisits, async ({ tx, actor, query }) => {
  const selection = await selectionSeenBy(tx, actor, query);
  const keys = await visitsAfter(tx, selection, query, query.limit + 1);
  const page = toPage(keys, query, (key) => key);
  const ids = page.items.map(({ id }) => id);
  return { ...page, items: await visitRows(tx, selection, ids) };
});

const totals = handle(getVisitTotals, async ({ tx, actor, query }) =>
  totalsOf(tx, await selectionSeenBy(tx, actor, query)).executeTakeFirstOrThrow(),
);

/** Each at the version of its task, or else of its answers. */
async function templatesOf(tx: Tx, { tasks, answers }: AnsweredVisit) {
  const versions = new Map<string, number>();
  for (const { templateId, templateVersion } of [...tasks, ...answers])
    if (!versions.has(templateId)) versions.set(templateId, templateVersion);
  const found = await Promise.all(
    [...versions].map(([id, version]) =>
      templateVersions(tx)
        .where("tv.templateId", "=", id)
        .where("tv.version", "=", version)
        .execute(),
    ),
  );
  return found.flat();
}

const detail = handle(getVisit, async ({ tx, actor, params, language }) => {
  const found = tx.db
    .selectFrom("visits as v")
    .select([sql.raw<AnsweredVisit>(observedVisit()).as("visit"), photosOfVisit({}).as("photos")])
    .select(productsOfVisit({}).as("products"))
    .where("v.id", "=", params.id);
  const raised = exceptionRows(tx).where("e.visitId", "=", params.id);
  const seen = inScope(actor, {
    company: () => ({
      found: found.select(MATCHES.as("matches")),
      raised: raised.limit(EXCEPTIONS_OF_VISIT),
    }),
    own: (userId) => ({
      found: found
        .where("v.promoterId", "=", userId)
        .where(sql.raw<boolean>(IN_HISTORY))
        .select(sql<PhotoMatch[]>`'[]'::json`.as("matches")),
      raised: raised.limit(0),
    }),
  });
  const { visit, ...seenThere } = await seen.found.executeTakeFirstOrThrow(() => notFound());

  const [[named], store, templates, exceptions] = await Promise.all([
    visitRows(tx, {}, [visit.id]),
    tx.db
      .selectFrom("stores")
      .selectAll()
      .where("id", "=", visit.storeId)
      .executeTakeFirstOrThrow(),
    templatesOf(tx, visit),
    seen.raised.execute().then((rows) => describeExceptions(tx, rows, language)),
  ]);
  return { ...named, ...visit, store, templates, exceptions, ...seenThere };
});

export const historyHandlers = [list, totals, detail];
