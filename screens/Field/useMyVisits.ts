import { listVisits, type ListedVisit } from "@shelftrail/domain/api/history";
import { LIMITS } from "@shelftrail/domain/limits";
import { addDays } from "@shelftrail/domain/rules/dates";
import { useQuery } from "@tanstack/react-query";
import { useIsShown, useServices } from "../../hooks";
import { allItems } from "../../services/api/pages";

export const DAYS_LISTED = 30;

/** Only what a row shows, since it shares the device's cache with the plan. */
const rowOf = (visit: ListedVisit) => ({
  id: visit.id,
  date: visit.date,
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
export type MyVisit = ReturnType<typeof rowOf>;

/** The promoter's past visits as last loaded, kept on the device. */
export function useMyVisits(today: string) {
  const { api } = useServices();
  const period = { from: addDays(today, 1 - DAYS_LISTED), to: today, limit: LIMITS.pageSize };
  return useQuery({
    // With no day in it, so that yesterday's list still shows when there is no signal today.
    queryKey: [listVisits.path, "mine"],
    async queryFn({ signal }) {
      const visits = await allItems<ListedVisit>((cursor) =>
        api.call(listVisits, { query: { ...period, cursor }, signal }),
      );
      return visits.filter(({ status }) => status !== "pending").map(rowOf);
    },
    meta: { persist: true },
    gcTime: Infinity,
    subscribed: useIsShown(),
  });
}
