import type { VisitChange } from "../api/sync";
import type { AnsweredVisit } from "../api/visits";
import { dayIn, MINUTE_MS } from "./dates";
import { withFlags } from "./flags";
import { isFinished } from "./routeState";
import { asksWhenLeft, workableFrom } from "./visitTime";

const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

/** When a batch reached the server, and from whom. */
export interface Receipt {
  now: Date;
  /** The phone's clock at sending. Only an outbox gives it; a single call does not. */
  sentAt?: string;
  timezone: string;
  deactivatedAt: string | null;
}

/** How far the phone's clock is ahead of the server's, where that is more than a slow network explains. */
function clockError({ now, sentAt }: Receipt) {
  const ahead = sentAt ? Date.parse(sentAt) - now.getTime() : 0;
  return Math.abs(ahead) > CLOCK_TOLERANCE_MS ? ahead : 0;
}

/** A time that the phone gave, set right for its clock. */
export const byServerClock = (at: string, receipt: Receipt) =>
  Math.min(Date.parse(at) - clockError(receipt), receipt.now.getTime());

/** Adds what only the server knows about a change that it has just applied. */
export function onReceipt(visit: AnsweredVisit, change: VisitChange, receipt: Receipt) {
  if (change.type === "undo_checkin") return visit;
  const { now, timezone } = receipt;
  const at = Date.parse("answeredAt" in change ? change.answeredAt : change.at);
  const workDay = dayIn(timezone, at);
  const clockWrong =
    clockError(receipt) !== 0 ||
    at - now.getTime() > CLOCK_TOLERANCE_MS ||
    workDay < visit.date ||
    (change.type === "checkout" && at < Date.parse(visit.checkInAt ?? change.at));
  const today = dayIn(timezone, now);
  const late = visit.date < today && (workDay < today || visit.date < workableFrom(timezone, now));

  let received = visit;
  if (change.type === "checkin") received = { ...visit, checkInReceivedAt: now.toISOString() };
  if (isFinished(visit)) {
    received = { ...visit, endReceivedAt: now.toISOString() };
    // It was ended in good time after all: only the news was late, or it ran past midnight.
    if (workDay <= visit.date || !asksWhenLeft(visit, at))
      received.flags = visit.flags.filter((flag) => flag !== "left_open");
  }
  return withFlags(
    received,
    clockWrong && "clock_wrong",
    late && !received.flags.includes("left_open") && "synced_late",
    !visit.onPlan && visit.routeId !== null && "off_plan",
    receipt.deactivatedAt !== null && "after_deactivation",
  );
}
