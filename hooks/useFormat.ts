import { dayIn, MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { useSyncExternalStore } from "react";
import { formatFor } from "../utils/format";
import { usableZone } from "../utils/timeZones";
import { useAppSelector } from "./useStore";
import { useLanguage } from "./useTexts";

const LOOK_EVERY_MS = 2000;

export const useCompanyZone = () =>
  usableZone(useAppSelector((state) => state.session.identity?.company.timezone ?? "UTC"));

/** Dates, times and amounts in the user's language and the company's time zone. */
export const useFormat = () => formatFor(useLanguage(), useCompanyZone());

/** One long timer would miss midnight after a sleep or a change of the clock. */
function watchClock(onTick: () => void) {
  const timer = setInterval(onTick, LOOK_EVERY_MS);
  return () => clearInterval(timer);
}

/** The company's date, which turns at its midnight. */
export function useToday() {
  const zone = useCompanyZone();
  return useSyncExternalStore(watchClock, () => dayIn(zone, Date.now()));
}

/** The whole minutes since an instant, as they pass. */
export const useMinutesSince = (at: string | null) =>
  useSyncExternalStore(watchClock, () =>
    at ? Math.floor((Date.now() - Date.parse(at)) / MINUTE_MS) : 0,
  );
