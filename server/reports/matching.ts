import { day, id, type PageQuery } from "@shelftrail/domain/api/fields";
import type { VisitFilter } from "@shelftrail/domain/api/history";
import { sql } from "kysely";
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
  withPhotos?: boolean;
}

export const selectionOf = async (tx: Tx, filter: VisitFilter): Promise<Selection> => ({
  ...filter,
  terms: await loadTerms(tx, filter.brand),
});

/** Drafts are no history, and a visit that left the plan is history once it was worked. */
export const IN_HISTORY = sql<boolean>`v.published and (
  v.status in ('checked_in', 'done', 'skipped')
  or not v.cancelled and (select status <> 'draft' from routes where id = v.route_id)
  or exists (select from answers where visit_id = v.id offset 0))`;

const HAS_PHOTOS = sql<boolean>`exists (select from answers where visit_id = v.id and type = 'photo')`;

export function visitsMatching({ db, companyId }: Tx, selection: Selection) {
  const { from, to, promoterId, storeId, chain, brand, status, terms } = selection;
  // Naming the company lets the planner see its real size, and so read by date instead of sorting.
  let visits = db.selectFrom("visits as v").where("v.companyId", "=", companyId).where(IN_HISTORY);
  if (from) visits = visits.where("v.date", ">=", from);
  if (to) visits = visits.where("v.date", "<=", to);
  if (promoterId) visits = visits.where("v.promoterId", "=", promoterId);
  if (storeId) visits = visits.where("v.storeId", "=", storeId);
  if (status) visits = visits.where("v.status", "=", status);
  if (brand) visits = visits.where(visitIn(terms));
  if (selection.withPhotos) visits = visits.where(HAS_PHOTOS);
  // "is true" makes it a filter and not a join, so that visits are still read in date order.
  if (chain)
    visits = visits.where(
      sql<boolean>`v.store_id in (select id from stores where chain = ${chain}) is true`,
    );
  return visits;
}

/** Whether a selection shows answer `a`. */
export const answerShown = ({ brand, terms }: Selection) =>
  brand ? answerIn(terms) : sql<boolean>`true`;

export const PROMOTER_NAME = sql<string>`(select name from users where id = v.promoter_id) collate "und-x-icu"`;
const WITHIN_DAY = sql`${PROMOTER_NAME}, v.promoter_id, v.seq, v.id`;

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
  let visits = visitsMatching(tx, selection);
  if (last) {
    const key = sql.join([last.promoterName, last.promoterId, last.seq, last.id]);
    visits = visits
      .where("v.date", "<=", last.date)
      .where(sql<boolean>`(v.date < ${last.date} or (${WITHIN_DAY}) > (${key}))`);
  }
  return visits
    .select(["v.date", PROMOTER_NAME.as("promoterName"), "v.promoterId", "v.seq", "v.id"])
    .orderBy("v.date", "desc")
    .orderBy(sql`promoter_name, v.promoter_id, v.seq, v.id`)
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
