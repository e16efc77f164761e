import {
  DAYS_DRAWN_AT_ONCE,
  getOwnStreets,
  getRoadLegs,
  getStreets,
} from "@shelftrail/domain/api/roads";
import type { Route } from "@shelftrail/domain/api/routes";
import type { TravelMode } from "@shelftrail/domain/api/users";
import type { Point } from "@shelftrail/domain/rules/geo";
import { distinctPoints } from "@shelftrail/domain/rules/legs";
import { useEffect } from "react";
import { useApiQuery } from "./useApiQuery";

const bare = ({ lat, lon }: Point) => ({ lat, lon });

/** The legs among a day's points, for `scheduleDay`. Another order of the same points asks nothing new. */
export function useRoadTable(travelMode: TravelMode | undefined, points: readonly Point[]) {
  const distinct = distinctPoints(points).sort((a, b) => a.lat - b.lat || a.lon - b.lon);
  const body = { travelMode: travelMode ?? "car", points: distinct };
  const enabled = travelMode !== undefined && distinct.length > 1;
  return useApiQuery(getRoadLegs, { body }, { enabled }).data?.roads;
}

/** For a map's `streets`. More days than can be told apart on a map keep their straight lines. */
export function useStreets(days: readonly { travelMode: TravelMode; points: readonly Point[] }[]) {
  const enabled = days.length > 0 && days.length <= DAYS_DRAWN_AT_ONCE;
  const asked = enabled
    ? days.map(({ travelMode, points }) => ({ travelMode, points: points.map(bare) }))
    : [];
  return useApiQuery(getStreets, { body: { days: asked } }, { enabled }).data?.lines;
}

const KEPT = { persist: true, enabled: false };

/** The streets that the phone holds, for the promoter's map. */
export const useOwnStreets = () => useApiQuery(getOwnStreets, undefined, KEPT).data?.lines;

/** Fetches those streets whenever the promoter's routes change, so that they are there offline. */
export function useStreetsAhead(
  routes: readonly Pick<Route, "id" | "version" | "plannedKm" | "distanceBasis">[] = [],
) {
  const { refetch } = useApiQuery(getOwnStreets, undefined, KEPT);
  const onRoads = routes
    .filter(({ distanceBasis }) => distanceBasis === "roads" || distanceBasis === "mixed")
    .map(({ id, version, plannedKm }) => [id, version, plannedKm])
    .join();
  useEffect(() => {
    if (onRoads) void refetch();
  }, [onRoads, refetch]);
}
