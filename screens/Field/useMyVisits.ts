import { listVisits, type ListedVisit } from "@shelftrail/domain/api/history";
import { LIMITS } from "@shelftrail/domain/limits";
import { addDays } from "@shelftrail/domain/rules/dates";
import { queryOptions, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useIsShown, useServices } from "../../hooks";
import type { ApiClient } from "../../services/api/client";
import { allItems } from "../../services/api/pages";
import type { Agenda } from "../../services/outbox/agenda";
import type { Stop } from "../../services/outbox/stop";

export const DAYS_LISTED = 30;

/** Only what a row shows, since it shares the device's cache with the plan. */
const rowOf = (visit: Omit<ListedVisit, "promoterName" | "storeChain">) => ({
  id: visit.id,
  revision: visit.revision,
  date: visit.date,
  seq: visit.seq,
  status: visit.status,
  flags: visit.flags,
  storeName: visit.storeName,
  storeAddress: visit.storeAddress,
  checkInAt: visit.checkInAt,
  checkOutAt: visit.checkOutAt,
  skippedAt: visit.skippedAt,
  skipReason: visit.skipReason,
  photosTaken: visit.photosTaken,
  photosReceived: visit.photosReceived,
});

/** A visit as the office has it. `unsent` is its stop, while the phone holds more of it. */
export type MyVisit = ReturnType<typeof rowOf> & { unsent?: Stop };

function rowOfStop(stop: Stop): MyVisit {
  const { held, store, unsent } = stop;
  const row = rowOf({
    ...held,
    storeName: store.name,
    storeAddress: store.address,
    photosTaken: held.answers.flatMap(({ value }) => (Array.isArray(value) ? value : [])).length,
    photosReceived: held.answers.flatMap(({ photoUrls }) => photoUrls).length,
  });
  return unsent.length > 0 ? { ...row, unsent: stop } : row;
}

/** Adds the work done since the list was loaded. */
function withOwnWork(listed: readonly MyVisit[], { stops }: Agenda) {
  const rows = new Map(listed.map((row) => [row.id, row]));
  for (const [id, stop] of stops) {
    const isNews = stop.unsent.length > 0 || stop.held.revision > (rows.get(id)?.revision ?? -1);
    if (isNews && stop.visit.status !== "pending") rows.set(id, rowOfStop(stop));
  }
  return [...rows.values()].sort((a, b) => b.date.localeCompare(a.date) || a.seq - b.seq);
}

const myVisitsQuery = (api: ApiClient, today: string) =>
  queryOptions({
    // With no day in it, so that yesterday's list still shows when there is no signal today.
    queryKey: [listVisits.path, "mine"],
    async queryFn({ signal }) {
      const period = { from: addDays(today, 1 - DAYS_LISTED), to: today, limit: LIMITS.pageSize };
      const visits = await allItems<ListedVisit>((cursor) =>
        api.call(listVisits, { query: { ...period, cursor }, signal }),
      );
      return { upTo: today, rows: visits.filter(({ status }) => status !== "pending").map(rowOf) };
    },
    meta: { persist: true },
    gcTime: Infinity,
  });

/** The promoter's past visits, kept on the device. */
export function useMyVisits(today: string, agenda: Agenda) {
  const { api } = useServices();
  return useQuery({
    ...myVisitsQuery(api, today),
    select: ({ rows }) => withOwnWork(rows, agenda),
    subscribed: useIsShown(),
  });
}

/** Loads the list once with each day's plan, which no longer holds the day before. */
export function useKeepMyVisits(planDate: string | undefined) {
  const { api, queries } = useServices();
  useEffect(() => {
    if (!planDate) return;
    const query = myVisitsQuery(api, planDate);
    if (queries.client.getQueryData(query.queryKey)?.upTo !== planDate)
      void queries.client.prefetchQuery(query);
  }, [api, queries, planDate]);
}
