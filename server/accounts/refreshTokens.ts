import { id } from "@shelftrail/domain/api/fields";
import { z } from "zod";
import type { Claims } from "../http/tokens";
import type { Settings } from "../settings";
import { digestOf, signed } from "./secrets";

// A refresh token is a company, a session, a secret and a seal, joined by dots. The secret changes
// at each refresh. The seal never does, so it shows that an old token once was this session's.

export interface RefreshToken extends Claims {
  secret: string;
}

const sealOf = (settings: Settings, sessionId: string) =>
  signed(settings, `session ${sessionId}`).toString("base64url");

export const writeToken = (settings: Settings, { companyId, sessionId, secret }: RefreshToken) =>
  [companyId, sessionId, secret, sealOf(settings, sessionId)].join(".");

const tokenParts = z.tuple([id, id, z.string(), z.string().optional()]);

export function readToken(settings: Settings, written: string | undefined) {
  const parts = tokenParts.safeParse(written?.split(".")).data;
  if (!parts) return undefined;
  const [companyId, sessionId, secret, seal = ""] = parts;
  const isSealed = digestOf(seal) === digestOf(sealOf(settings, sessionId));
  return { companyId, sessionId, secret, isSealed };
}

export type HeldToken = NonNullable<ReturnType<typeof readToken>>;

/** It follows from the one held, so asking again after a lost reply gives the same. */
export const secretAfter = (settings: Settings, secret: string) =>
  signed(settings, `refresh ${secret}`).toString("base64url");
