import { day, id, type PageQuery } from "@shelftrail/domain/api/fields";
import type { VisitFilter } from "@shelftrail/domain/api/history";
import type { VisitStatus } from "@shelftrail/domain/api/visits";
import { sql, type Selectable } from "kysely";
import { z } from "zod";
import { inChain, storesIfFew } from "../brands/search";
import { cursorText, readCursor } from "../db/paging";
import type { Tables } from "../db/tables";
import type { Tx } from "../db/transaction";
import type { Transact } from "../http/handler";
import { inBatches } from "../jobs/batches";
import { workAhead } from "../jobs/workAhead";
import { TASK_ROWS } from "../visits/taskRows";
import { IN_HISTORY } from "../visits/visitJson";
import { chosenBrand, type ChosenBrand } from "./brands";

/** A filter, with what its names stand for. */
export interface Selection extends Omit<VisitFilter, "brand"> {
  brand?: ChosenBrand;
  /** Leaves out voided tasks' work and hidden photos. */
  forClient?: boolean;
  /** With that, for a client's own link: no voided task shows at all, and promoters go by their first names. */
  forLink?: boolean;
  /** All of a small chain's. */
  storeIds?: string[];
  withPhotos?: boolean;
}

export async function selectionOf(tx: Tx, filter: VisitFilter): Promise<Selection> {
  const [brand, storeIds] = await Promise.all([
    filter.brand ? chosenBrand(tx, filter.brand) : undefined,
    filter.chain ? storesIfFew(tx, filter.chain) : undefined,
  ]);
  return { ...filter, brand, storeIds };
}

/** Unless a promoter or a store narrows them first, visits with photos are read from their own list. */
const startsAtPhotos = ({ withPhotos, promoterId, storeId, storeIds }: Selection) =>
  withPhotos && !promoterId && !storeId && !storeIds;

const dateOf = (selection: Selection) =>
  sql.ref<string>(startsAtPhotos(selection) ? "listed.date" : "v.date");

/** The status of visit `v`. To a brand, a visit that has ended is done only if a task of its own is. */
export const statusIn = ({ brand }: Selection) =>
  brand
    ? sql<VisitStatus>`case when v.status not in ('done', 'skipped') then v.status
        when ${brand.hasDoneTask} then 'done' else 'skipped' end`
    : sql<VisitStatus>`v.status`;

export function visitsMatching({ db, companyId }: Tx, selection: Selection) {
  const { from, to, promoterId, storeId, chain, brand, status, storeIds } = selection;
  const source = startsAtPhotos(selection)
    ? "photo_visits listed cross join lateral (select * from visits where id = listed.visit_id limit 1)"
    : "visits";
  let visits = db
    .selectFrom(sql.raw<Selectable<Tables["visits"]>>(source).as("v"))
    .where(sql.raw<boolean>(IN_HISTORY));
  // Naming the company lets the planner see its real size, and so read by date instead of sorting.
  if (startsAtPhotos(selection))
    visits = visits.where(sql<boolean>`listed.company_id = ${companyId}`);
  else visits = visits.where("v.companyId", "=", companyId);
  if (selection.withPhotos && !startsAtPhotos(selection))
    visits = visits.where(
      sql<boolean>`exists (select from photo_visits where visit_id = v.id offset 0)`,
    );
  if (from) visits = visits.where(dateOf(selection), ">=", from);
  if (to) visits = visits.where(dateOf(selection), "<=", to);
  if (promoterId) visits = visits.where("v.promoterId", "=", promoterId);
  if (storeId) visits = visits.where("v.storeId", "=", storeId);
  if (brand) visits = visits.where(brand.hasTask);
  if (brand && selection.forLink) visits = visits.where(brand.hasUnvoidedTask);
  if (status) visits = visits.where(statusIn(selection), "=", status);
  if (storeIds) visits = visits.where(sql<boolean>`v.store_id = any (${storeIds}::uuid[])`);
  // "is true" makes it a filter and not a join, so that visits are still read in date order.
  else if (chain) visits = visits.where(sql<boolean>`${inChain("v.storeId", chain)} is true`);
  return visits;
}

/** The templates of the tasks of visit `v` that the office voided. */
export const VOIDED = sql<string[]>`case when v.decisions = '[]' then '{}'
  else array(select template_id from ${sql.raw(TASK_ROWS)} task where outcome = 'voided') end`;

/** Whether a selection shows answer or observation `a` of visit `v`. */
export const answerShown = ({ brand, forClient }: Selection) =>
  sql<boolean>`${brand?.ownsAnswer ?? sql`true`} and ${forClient ? sql`a.template_id <> all (${VOIDED})` : sql`true`}`;

/** To join to visit `v`. Unlike a subquery, a join looks each promoter up once for all of their visits. */
export const promoterIn = ({ forLink }: Selection) =>
  sql<{ promoterName: string }>`(
    select ${sql.raw(forLink ? "substring(name from '[^[:space:]\u00a0]+')" : "name")} collate "und-x-icu" as promoter_name
    from users where id = v.promoter_id limit 1)`.as("promoter");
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
  let visits = visitsMatching(tx, selection).crossJoinLateral(promoterIn(selection));
  if (last) {
    const key = sql.join([last.promoterName, last.promoterId, last.seq, last.id]);
    visits = visits
      .where(dateOf(selection), "<=", last.date)
      .where(sql<boolean>`(v.date < ${last.date} or (${WITHIN_DAY}) > (${key}))`);
  }
  return visits
    .select(["v.date", "promoterName", "v.promoterId", "v.seq", "v.id"])
    .orderBy(dateOf(selection), "desc")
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
        .crossJoinLateral(promoterIn(selection))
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
