import { day, id, type PageQuery } from "@shelftrail/domain/api/fields";
import type { VisitFilter } from "@shelftrail/domain/api/history";
import { sql, type RawBuilder, type SelectQueryBuilder } from "kysely";
import { z } from "zod";
import { cursorText, readCursor } from "../db/paging";
import type { Tx } from "../db/transaction";
import type { Transact } from "../http/handler";
import { inBatches } from "../jobs/batches";
import { workAhead } from "../jobs/workAhead";
import { answerIn, loadTerms, visitIn, type BrandTerm } from "./brands";

/** A filter with the terms of its brand, or of every brand when it names none. */
export interface Selection extends VisitFilter {
  terms: BrandTerm[];
  /** All of a small chain's. */
  storeIds?: string[];
  condition?: RawBuilder<boolean>;
}

/**
 * The ids that a query finds, unless they are many. The visits of a few are looked up, while those
 * of many are met sooner by reading day after day.
 */
export async function idsIfFew<Tables, Name extends keyof Tables>(
  query: SelectQueryBuilder<Tables, Name, { id: string }>,
  most: number,
) {
  const rows = await query.limit(most + 1).execute();
  return rows.length > most ? undefined : rows.map(({ id }) => id);
}

const STORES_OF_SMALL_CHAIN = 200;

const ofChain = (chain: string) => sql<boolean>`chain_key = (select chain_key(${chain}))`;

export async function selectionOf(tx: Tx, filter: VisitFilter): Promise<Selection> {
  const { brand, chain } = filter;
  const stores = tx.db.selectFrom("stores").select("id");
  const [terms, storeIds] = await Promise.all([
    loadTerms(tx, brand),
    chain ? idsIfFew(stores.where(ofChain(chain)), STORES_OF_SMALL_CHAIN) : undefined,
  ]);
  return { ...filter, terms, storeIds };
}

/** Drafts are no history, and a visit that left the plan is history once it was worked. */
export const IN_HISTORY = sql<boolean>`v.published and (
  v.status in ('checked_in', 'done', 'skipped')
  or not v.cancelled and (select status <> 'draft' from routes where id = v.route_id)
  or exists (select from answers where visit_id = v.id offset 0))`;

export function visitsMatching({ db, companyId }: Tx, selection: Selection) {
  const { from, to, promoterId, storeId, chain, brand, status, terms, storeIds, condition } =
    selection;
  // Naming the company lets the planner see its real size, and so read by date instead of sorting.
  let visits = db.selectFrom("visits as v").where("v.companyId", "=", companyId).where(IN_HISTORY);
  if (from) visits = visits.where("v.date", ">=", from);
  if (to) visits = visits.where("v.date", "<=", to);
  if (promoterId) visits = visits.where("v.promoterId", "=", promoterId);
  if (storeId) visits = visits.where("v.storeId", "=", storeId);
  if (status) visits = visits.where("v.status", "=", status);
  if (brand) visits = visits.where(visitIn(terms));
  if (condition) visits = visits.where(condition);
  if (storeIds) visits = visits.where(sql<boolean>`v.store_id = any (${storeIds}::uuid[])`);
  // "is true" makes it a filter and not a join, so that visits are still read in date order.
  else if (chain)
    visits = visits.where(
      sql<boolean>`v.store_id in (select id from stores where ${ofChain(chain)}) is true`,
    );
  return visits;
}

/** Whether a selection shows answer `a`. */
export const answerShown = ({ brand, terms }: Selection) =>
  brand ? answerIn(terms) : sql<boolean>`true`;

/** To join to visit `v`. Unlike a subquery, a join looks each promoter up once for all of their visits. */
export const PROMOTER = sql<{ promoterName: string }>`(
  select name collate "und-x-icu" as promoter_name from users where id = v.promoter_id limit 1)`.as(
  "promoter",
);
const WITHIN_DAY = sql`promoter_name, v.promoter_id, v.seq, v.id`;

const placeInHistory = z.object({
  date: day,
  promoterName: cursorText,
  promoterId: id,
  seq: z.int32(),
  id,
});

/** The sort keys of the next `count` visits: newest day first, then by promoter and stop. */
export function visitsAfter(tx: Tx, selection: Selection, page: PageQuery, count: number) {
  const last = readCursor(page, placeInHistory);
  let visits = visitsMatching(tx, selection).crossJoinLateral(PROMOTER);
  if (last) {
    const key = sql.join([last.promoterName, last.promoterId, last.seq, last.id]);
    visits = visits
      .where("v.date", "<=", last.date)
      .where(sql<boolean>`(v.date < ${last.date} or (${WITHIN_DAY}) > (${key}))`);
  }
  return visits
    .select(["v.date", "promoterName", "v.promoterId", "v.seq", "v.id"])
    .orderBy("v.date", "desc")
    .orderBy(WITHIN_DAY)
    .limit(count)
    .execute();
}

async function* idsInBatches(transact: Transact, selection: Selection, size: number) {
  const days = await transact((tx) =>
    visitsMatching(tx, selection).select("v.date").distinct().orderBy("v.date").execute(),
  );
  for (const { date } of days) {
    const visits = await transact((tx) =>
      visitsMatching(tx, { ...selection, from: date, to: date })
        .crossJoinLateral(PROMOTER)
        .select("v.id")
        .orderBy(WITHIN_DAY)
        .execute(),
    );
    yield* inBatches(
      visits.map((visit) => visit.id),
      size,
    );
  }
}

/**
 * Reads a selection from its first day on, a batch of visits at a time. No connection is held
 * between batches, however slowly they are consumed.
 */
export const readInBatches = <Row>(
  transact: Transact,
  selection: Selection,
  size: number,
  read: (tx: Tx, selection: Selection, visitIds: string[]) => Promise<Row[]>,
) =>
  workAhead(idsInBatches(transact, selection, size), 2, (ids) =>
    transact((tx) => read(tx, selection, ids)),
  );
