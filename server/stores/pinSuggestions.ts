import { notFound } from "@shelftrail/domain/api/problems";
import { dismissPinSuggestion, listPinSuggestions } from "@shelftrail/domain/api/stores";
import { addDays } from "@shelftrail/domain/rules/dates";
import type { Point } from "@shelftrail/domain/rules/geo";
import { agreedSpot, CHECK_INS_TO_AGREE, SAME_SPOT_M } from "@shelftrail/domain/rules/pins";
import { sql } from "kysely";
import { readCursor, toPage } from "../db/paging";
import { handle } from "../http/handler";
import { checkVersion } from "../http/writes";
import { mapGently } from "../jobs/batches";
import { nameKey } from "./search";

/** Long enough for three visits to a store that is visited monthly. */
const DAYS_LOOKED_BACK = 100;
const LATEST_CHECK_INS = 20;

const list = handle(listPinSuggestions, async ({ tx, actor, query }) => {
  const after = readCursor(query, nameKey);
  const stores = await tx.db
    .selectFrom("visits as v")
    .innerJoin("stores as s", "s.id", "v.storeId")
    .selectAll("s")
    .select(
      sql<(Point & { promoterId: string })[]>`json_agg(json_build_object(
        'lat', v.check_in_lat, 'lon', v.check_in_lon, 'promoterId', v.promoter_id) order by v.date desc)`.as(
        "strays",
      ),
    )
    .where(sql<boolean>`v.flags && '{outside_radius,pin_unconfirmed}'`)
    .where(sql<boolean>`not 'mock_location' = any (v.flags)`)
    .where(sql<boolean>`coalesce(v.check_in_accuracy_m, 0) <= ${SAME_SPOT_M}`)
    .where(sql<boolean>`(s.pin_reviewed_at is null or v.check_in_received_at > s.pin_reviewed_at)`)
    .where("v.date", ">=", addDays(actor.today, -DAYS_LOOKED_BACK))
    .where("s.active", "=", true)
    .$if(after !== undefined, (rest) =>
      rest.where(sql<boolean>`(s.sort_name, s.id) > (${after?.[0]}, ${after?.[1]})`),
    )
    .groupBy(["s.companyId", "s.id"])
    .having((eb) => eb.fn.countAll(), ">=", CHECK_INS_TO_AGREE)
    .orderBy("s.sortName")
    .orderBy("s.id")
    .execute();

  const suggestions = await mapGently(stores, ({ strays, ...store }) => {
    const agreed = agreedSpot(store, strays.slice(0, LATEST_CHECK_INS));
    if (!agreed) return [];
    const promoters = new Set(agreed.checkIns.map((checkIn) => checkIn.promoterId)).size;
    return { store, promoters, ...agreed };
  });
  return toPage(suggestions.flat(), query, ({ store }) => [store.sortName, store.id]);
});

const dismiss = handle(dismissPinSuggestion, async ({ tx, params, query, now }) => {
  const store = await tx.db
    .updateTable("stores")
    .set({ pinReviewedAt: now })
    .where("id", "=", params.id)
    .returning("version")
    .executeTakeFirstOrThrow(() => notFound());
  checkVersion(query.version, store);
});

export const pinSuggestionHandlers = [list, dismiss];
