import { dayIn, instantIn, MINUTE_MS, type Instant } from "@shelftrail/domain/rules/dates";

/** The moment from which work can be planned, on the company's clock. */
export interface Present {
  today: string;
  /** From today's midnight. */
  minute: number;
  minuteOf(at: Instant): number;
}

const NOON_MIN = 720;

/** `leadMin` leaves time for a person to decide. */
export function presentAt(zone: string, now: Date, leadMin = 0): Present {
  const today = dayIn(zone, now);
  // Clocks change at night, so the working day's minutes are counted from its noon.
  const noon = instantIn(zone, today, "12:00").getTime();
  const minuteOf = (at: Instant) =>
    NOON_MIN + Math.ceil((new Date(at).getTime() - noon) / MINUTE_MS);
  return { today, minute: minuteOf(now) + leadMin, minuteOf };
}
