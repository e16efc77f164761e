import { createHmac, timingSafeEqual } from "node:crypto";
import type { Settings } from "../settings";

/** Half of the digest: a shorter link gives a coarser code, which cheap cameras read sooner. */
const SIGNATURE_BYTES = 16;

/** It names the day that it signs, so a token from before a renewal can still be checked. */
export function signBadge({ APP_SECRET }: Settings, id: string, validUntil: string) {
  const digest = createHmac("sha256", APP_SECRET).update(`badge ${id} ${validUntil}`).digest();
  return `${validUntil}.${digest.toString("base64url", 0, SIGNATURE_BYTES)}`;
}

export function tokenFits(settings: Settings, id: string, token: string) {
  const given = Buffer.from(token);
  const right = Buffer.from(signBadge(settings, id, token.split(".")[0]));
  return given.length === right.length && timingSafeEqual(given, right);
}
