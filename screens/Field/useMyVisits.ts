import { listVisits, type ListedVisit } from "@shelftrail/domain/api/history";
import { getPromoterStatement } from "@shelftrail/domain/api/statements";
import { tolerant } from "@shelftrail/domain/api/tolerant";
import type { TaskedVisit } from "@shelftrail/domain/api/visits";
import { LIMITS } from "@shelftrail/domain/limits";
import { addDays, MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { photosOf } from "@shelftrail/domain/rules/steps";
import { queryOptions, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useIsShown, useServices, useSession } from "../../hooks";
import { apiQueryOptions } from "../../hooks/useApiQuery";
import type { ApiClient } from "../../services/api/client";
import { allItems } from "../../services/api/pages";
import type { Agenda } from "../../services/outbox/agenda";
import type { Stop } from "../../services/outbox/stop";
import { rulingsOf } from "./rulings";

const KEY = [listVisits.path, "mine"];
/** A month is hundreds of visits, on prepaid data. The day's own work comes with the plan. */
const FRESH_MS = 5 * MINUTE_MS;

const anyPage = tolerant(listVisits.response);

/** A month goes by its first day. */
const monthOf = (day: string) => `${day.slice(0, 8)}01`;
const lastDayOf = (month: string) => addDays(monthOf(addDays(month, 31)), -1);

/** This month and last. */
export const monthsListed = (today: string) => [
  monthOf(today),
  monthOf(addDays(monthOf(today), -1)),
];

type Listing = Pick<ListedVisit, "storeName" | "storeAddress" | "photosTaken" | "photosReceived">;

/** Only what a row shows, since it shares the device's cache with the plan. */
const rowOf = (visit: TaskedVisit & Listing) => ({
  id: visit.id,
  revision: visit.revision,
  date: visit.date,
  seq: visit.seq,
  plannedMin: visit.plannedMin,
  status: visit.status,
  flags: visit.flags,
  storeName: visit.storeName,
  storeAddress: visit.storeAddress,
  checkInAt: visit.checkInAt,
  checkOutAt: visit.checkOutAt,
  leftAt: visit.leftAt,
  minutesInStore: visit.minutesInStore,
  skippedAt: visit.skippedAt,
  skipReason: visit.skipReason,
  photosTaken: visit.photosTaken,
  photosReceived: visit.photosReceived,
  rulings: rulingsOf(visit),
});

/** A visit as the office has it. `unsent` is its stop, while the phone holds more of it. */
export type MyVisit = ReturnType<typeof rowOf> & { unsent?: Stop };

function rowOfStop(stop: Stop): MyVisit {
  const { held, store, unsent } = stop;
  const row = rowOf({
    ...held,
    storeName: store.name,
    storeAddress: store.address,
    photosTaken: held.answers.flatMap(photosOf).length,
    photosReceived: held.answers.flatMap(({ photoUrls }) => photoUrls).length,
  });
  return unsent.length > 0 ? { ...row, unsent: stop } : row;
}

/** A day's visits are listed as they were worked, and then those that were missed. */
const turnOf = ({ checkInAt, skippedAt }: Pick<MyVisit, "checkInAt" | "skippedAt">) =>
  checkInAt ?? skippedAt ?? "never";

const byTurn = (a: MyVisit, b: MyVisit) =>
  b.date.localeCompare(a.date) ||
  turnOf(a.unsent?.visit ?? a).localeCompare(turnOf(b.unsent?.visit ?? b)) ||
  a.seq - b.seq;

/** Adds the month's work since its list was loaded. */
function withOwnWork(listed: readonly MyVisit[], month: string, { stops }: Agenda) {
  const rows = new Map(listed.map((row) => [row.id, row]));
  for (const [id, stop] of stops) {
    const isNews = stop.unsent.length > 0 || stop.held.revision > (rows.get(id)?.revision ?? -1);
    if (!isNews || monthOf(stop.visit.date) !== month) continue;
    if (stop.visit.status === "pending") rows.delete(id);
    else rows.set(id, rowOfStop(stop));
  }
  return [...rows.values()].sort(byTurn);
}

const monthQuery = (api: ApiClient, month: string, today: string) =>
  queryOptions({
    // With no day in it, so that yesterday's list still shows when there is no signal today.
    queryKey: [...KEY, month],
    async queryFn({ signal }) {
      const [to] = [lastDayOf(month), today].sort();
      const visits = await allItems<ListedVisit>(async (cursor) => {
        const query = { from: month, to, limit: LIMITS.pageSize, cursor };
        return anyPage.parse(await api.call(listVisits, { query, signal }));
      });
      return {
        upTo: today,
        rows: visits.filter(({ status }) => status !== "pending").map(rowOf),
      };
    },
    meta: { persist: true },
    staleTime: FRESH_MS,
    gcTime: Infinity,
  });

/** The promoter's visits in a calendar month, kept on the device. */
export function useMyVisits(month: string, today: string, agenda: Agenda) {
  const { api } = useServices();
  return useQuery({
    ...monthQuery(api, month, today),
    select: ({ rows }) => withOwnWork(rows, month, agenda),
    subscribed: useIsShown(),
  });
}

/** Each day's plan no longer holds the day before, so a month is loaded daily until it is over. */
export function useKeepMyVisits(planDate: string | undefined) {
  const { api, queries } = useServices();
  const { id } = useSession().user;
  useEffect(() => {
    if (!planDate) return;
    const months = monthsListed(planDate);
    queries.client.removeQueries({
      queryKey: KEY,
      predicate: ({ queryKey }) => !months.includes(String(queryKey.at(-1))),
    });
    for (const month of months) {
      const query = monthQuery(api, month, planDate);
      const upTo = queries.client.getQueryData(query.queryKey)?.upTo ?? "";
      if (upTo === planDate || upTo > addDays(lastDayOf(month), 1)) continue;
      void queries.client.prefetchQuery({ ...query, staleTime: 0 });
      // Its pay is shown beside it, and so must be no older.
      const request = { params: { id }, query: { month: month.slice(0, 7) } };
      void queries.client.prefetchQuery(
        apiQueryOptions(api, getPromoterStatement, request, { persist: true, staleTime: 0 }),
      );
    }
  }, [api, queries, id, planDate]);
}
