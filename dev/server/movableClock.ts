import type { Instant } from "@shelftrail/domain/rules/dates";

/** A clock that keeps running from wherever it is put. */
export function movableClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set(at: Instant) {
      offsetMs = new Date(at).getTime() - Date.now();
    },
    advance(ms: number) {
      offsetMs += ms;
    },
  };
}
