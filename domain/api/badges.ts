import { z } from "zod";
import { defineProblem } from "../problem";
import { plainBadgeId } from "../rules/badge";
import { badgeStatus, badgeSummary } from "./badgeSummary";
import { defineEndpoint } from "./endpoint";
import { day, id, instant, text } from "./fields";
import { role } from "./users";

const byBadgeId = z.object({ id: text(100).overwrite(plainBadgeId) });

const holder = z.object({
  userId: id,
  name: z.string(),
  role,
  photoUrl: z.string().nullable(),
  companyName: z.string(),
});

const badge = badgeSummary.extend({
  ...holder.shape,
  /** The server's signature of the id and `validUntil`. */
  token: z.string(),
  /** The link that the QR code holds. */
  qr: z.string(),
  checkedAt: instant,
});
export type Badge = z.infer<typeof badge>;

export const getMyBadge = defineEndpoint({
  method: "GET",
  path: "/me/badge",
  summary: "One's own badge",
  access: "member",
  response: badge,
});

const badgeVerdict = holder
  .extend({ validUntil: day })
  .partial()
  .extend({ id: z.string(), status: badgeStatus, checkedAt: instant });
export type BadgeVerdict = z.infer<typeof badgeVerdict>;

export const checkBadge = defineEndpoint({
  method: "GET",
  path: "/badges/:id",
  summary: "Any badge's status, with its holder if a colleague; a scanned token must be right",
  access: "member",
  params: byBadgeId,
  query: z.object({ token: text(100).optional() }),
  response: badgeVerdict,
});

export const openDoorPage = defineEndpoint({
  method: "GET",
  path: "/door/:id",
  summary: "The page that a badge's QR code opens, for store staff who have no account",
  access: "public",
  params: byBadgeId,
  query: z.object({ token: z.string().default("") }),
  download: "text/html; charset=utf-8",
});

const onBadge = {
  method: "POST",
  access: "admin",
  write: "repeatable",
  params: byBadgeId,
  response: badgeSummary,
} as const;

export const revokeBadge = defineEndpoint({
  ...onBadge,
  path: "/badges/:id/revoke",
  summary: "End a badge for good",
});

export const renewBadge = defineEndpoint({
  ...onBadge,
  path: "/badges/:id/renew",
  summary: "Give a badge a new last day, by default a year from today",
  body: z.object({ validUntil: day.optional() }),
});

export const reissueBadge = defineEndpoint({
  ...onBadge,
  path: "/badges/:id/reissue",
  summary: "Revoke the holder's badge and give them one with a new id; a repeat makes no third",
});

export const badgeUnknown = defineProblem("badge_unknown", 404, {
  en: "There is no such badge.",
  pt: "Este crachá não existe.",
});

export const badgeRevoked = defineProblem("badge_revoked", 409, {
  en: "A revoked badge cannot be renewed. Issue a new one.",
  pt: "Um crachá revogado não pode ser renovado. Emita um novo.",
});

export const badgeReplaced = defineProblem("badge_replaced", 409, {
  en: "This badge has been replaced by a new one, which was not changed.",
  pt: "Este crachá foi substituído por um novo, que não foi alterado.",
});

export const holderInactive = defineProblem("holder_inactive", 409, {
  en: "Only an active person can hold a badge. Reactivate them first.",
  pt: "Só uma pessoa ativa pode ter crachá. Reative-a primeiro.",
});

export const validityPast = defineProblem("validity_past", 422, {
  en: "Choose today or a later day.",
  pt: "Escolha hoje ou um dia futuro.",
});
