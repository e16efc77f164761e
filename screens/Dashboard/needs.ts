import { meansRefusedEntry } from "@shelftrail/domain/api/companyReasons";
import type { PromoterDay, SkippedStop } from "@shelftrail/domain/api/dashboard";
import { concernOf, type Moment } from "@shelftrail/domain/rules/attention";

/** The most pressing first. */
export const NEED_KINDS = ["late", "refused", "behind", "silent", "skipped"] as const;

export interface Need {
  kind: (typeof NEED_KINDS)[number];
  day: PromoterDay;
  stop?: SkippedStop;
}

/** What needs the supervisor, the most pressing first. */
export function needsOf(
  days: PromoterDay[],
  skipped: SkippedStop[],
  moment: Moment,
  refusedEntryReason: string | null,
) {
  const dayOf = new Map(days.map((day) => [day.promoterId, day]));
  const ofPeople = days.flatMap((day): Need[] => {
    const kind = concernOf(day, moment);
    return kind ? [{ kind, day }] : [];
  });
  const ofStops = skipped.flatMap((stop): Need[] => {
    const day = dayOf.get(stop.promoterId);
    const kind = meansRefusedEntry(stop.reason, refusedEntryReason) ? "refused" : "skipped";
    return day ? [{ kind, day, stop }] : [];
  });
  return [...ofPeople, ...ofStops].sort(
    (a, b) =>
      NEED_KINDS.indexOf(a.kind) - NEED_KINDS.indexOf(b.kind) ||
      (b.day.overdueMin ?? 0) - (a.day.overdueMin ?? 0),
  );
}
