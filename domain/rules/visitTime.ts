import type { Visit } from "../api/visits";
import { addDays, dayIn, instantIn, MINUTE_MS, type Instant } from "./dates";

/** A visit that stays open this much longer than planned was forgotten. */
const FORGOTTEN_AFTER_MIN = 4 * 60;
/** A route's stops can be worked until this time of the next day. */
export const WORKABLE_UNTIL = "06:00";

type Stay = Pick<Visit, "checkInAt" | "checkOutAt" | "leftAt" | "plannedMin">;

/** Whether a check-out at this moment says nothing about when the promoter left. */
export const asksWhenLeft = (
  { checkInAt, plannedMin }: Pick<Visit, "checkInAt" | "plannedMin">,
  at: Instant,
) =>
  checkInAt !== null &&
  +new Date(at) - Date.parse(checkInAt) > (plannedMin + FORGOTTEN_AFTER_MIN) * MINUTE_MS;

/** The time in store by the phone's record. Null when it is unknown, or a wrong clock spoils it. */
export function stayMs(visit: Stay) {
  const { checkInAt, checkOutAt, leftAt } = visit;
  if (!checkInAt || !checkOutAt || (!leftAt && asksWhenLeft(visit, checkOutAt))) return null;
  const [came, left, checkedOut] = [checkInAt, leftAt ?? checkOutAt, checkOutAt].map(Date.parse);
  return came <= left && left <= checkedOut ? left - came : null;
}

/** What `minutesInStore` is unless the office corrects it. The column of that name says the same in SQL. */
export function recordedMinutes(visit: Stay) {
  const ms = stayMs(visit);
  return ms === null ? null : Math.round(ms / MINUTE_MS);
}

/** The earliest day whose stops can be worked: today, or in the small hours yesterday. */
export function workableFrom(zone: string, now: Instant) {
  const today = dayIn(zone, now);
  return new Date(now) < instantIn(zone, today, WORKABLE_UNTIL) ? addDays(today, -1) : today;
}
