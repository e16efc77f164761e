import { day, id } from "@shelftrail/domain/api/fields";
import { listReview, REVIEWED_KINDS } from "@shelftrail/domain/api/review";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { sql } from "kysely";
import { z } from "zod";
import { asList } from "../db/json";
import { readCursor, toPage } from "../db/paging";
import { handle } from "../http/handler";
import { describeExceptions, exceptionRows } from "../reports/exceptionRows";
import { MATCHES, photosOfVisit } from "../reports/photoSql";
import { teamOf } from "../reports/team";
import { visitRows, visitsInOrder } from "../reports/visitRows";
import { flaggedVisits, sampledVisits, type Queued } from "./queue";

export const list = handle(listReview, async ({ tx, actor, query, language }) => {
  const last = readCursor(query, z.tuple([z.boolean(), day, id]));
  const team = await teamOf(tx, query.supervisorId);
  const next = sql<Queued>`select * from queue
    where ${last ? sql`(flagged, date, id) < (${sql.join(last)})` : sql`true`}
    order by flagged desc, date desc, id desc limit ${query.limit + 1}`;
  const { rows } = await sql<{ next: Queued[]; flagged: number; sampled: number }>`
    with queue as (${flaggedVisits(query, team)} union all ${sampledVisits(query, team, actor.today)})
    select ${asList(next)} as next, count(*) filter (where flagged) as flagged,
      count(*) filter (where not flagged) as sampled
    from queue`.execute(tx.db);
  const { flagged, sampled } = rows[0];
  const page = toPage(rows[0].next, query, (queued) => [queued.flagged, queued.date, queued.id]);

  const ids = page.items.map((queued) => queued.id);
  const [visits, pictures, raised] = await Promise.all([
    visitRows(tx, {}, ids),
    visitsInOrder(tx, ids)
      .select([photosOfVisit({}).as("photos"), MATCHES.as("matches")])
      .execute(),
    exceptionRows(tx)
      .where(sql<boolean>`e.visit_id = any (${ids}::uuid[])`)
      .where("e.kind", "in", REVIEWED_KINDS)
      .execute(),
  ]);
  const open = raised.filter(({ closedAt }) => !closedAt);
  const exceptions = groupBy(await describeExceptions(tx, open, language), (each) => each.visitId);
  const items = visits.map((visit, index) => ({
    ...visit,
    ...pictures[index],
    exceptions: exceptions.get(visit.id) ?? [],
  }));
  return { ...page, items, flagged, sampled };
});
