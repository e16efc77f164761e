import { DateTime } from "luxon";
import type { BadgeStatus, BadgeSummary } from "../api/badgeSummary";
import { addDays } from "./dates";

export const BADGE_ID_LENGTH = 8;
/** Without characters that are mistaken for others: 0 O Q, 1 I L, 2 Z, 5 S, 8 B, U V, G. */
export const BADGE_ALPHABET = "34679ACDEFHJKMNPRTWXY";

const WARNING_DAYS = 30;

type Validity = Pick<BadgeSummary, "status" | "validUntil">;

/** Revoked outranks expired, and a badge holds through its last day. */
export function badgeStatusOn(today: string, { status, validUntil }: Validity): BadgeStatus {
  if (status !== "valid") return status;
  return today <= validUntil ? "valid" : "expired";
}

export const aYearAfter = (day: string) =>
  DateTime.fromISO(day, { zone: "utc" }).plus({ years: 1 }).toJSDate().toISOString().slice(0, 10);

/** A badge that ends on or before this day is due for renewal. */
export const renewalHorizon = (today: string) => addDays(today, WARNING_DAYS);

export const expiresSoon = (today: string, badge: Validity) =>
  badgeStatusOn(today, badge) === "valid" && badge.validUntil <= renewalHorizon(today);

/** An id as it is stored, from one typed in any case and with spaces or dashes. */
export const plainBadgeId = (typed: string) => typed.replace(/[\s-]/g, "").toUpperCase();

/** What a badge's QR code holds: the address of its door page. */
export const doorLink = (publicUrl: string, { id, token }: { id: string; token: string }) =>
  `${publicUrl}/door/${id}?token=${token}`;

export function readDoorLink(link: string) {
  const found = /^https?:\/\/[^/]+\/door\/(\w{1,20})\?token=([\w.-]{1,100})$/.exec(link.trim());
  return found && { id: found[1], token: found[2] };
}
