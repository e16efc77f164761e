import { refreshSession, signOut, type Session } from "@shelftrail/domain/api/accounts";
import { noSession } from "@shelftrail/domain/api/problems";
import { hasAccess, mayStillHandIn } from "@shelftrail/domain/rules/access";
import { MINUTE_MS } from "@shelftrail/domain/rules/dates";
import type { Tx } from "../db/transaction";
import { handlePublic, type Call, type Exchange } from "../http/handler";
import { SESSION_LIFE_MS } from "../http/tokens";
import { clearCookies, refreshCookie, setCookies, usesCookies } from "./cookies";
import { voidLinksMadeBy, voidSignInLinks } from "./links";
import { loadCompany, loadUser, type UserRow } from "./records";
import {
  readToken,
  secretAfter,
  writeToken,
  type HeldToken,
  type RefreshToken,
} from "./refreshTokens";
import { digestOf, newSecret } from "./secrets";

/** How late a request may arrive, and how many refreshes may have overtaken it. */
const DELAY = { ms: 10 * MINUTE_MS, refreshes: 50 };

const heldToken = (call: Call<typeof refreshSession | typeof signOut>) =>
  readToken(call.services.settings, call.body.refreshToken ?? refreshCookie(call));

async function sessionReply(
  tx: Tx,
  exchange: Exchange,
  user: UserRow,
  token: RefreshToken,
): Promise<Session> {
  const { tokens, services } = exchange;
  const refreshToken = writeToken(services.settings, token);
  const reply = {
    accessToken: tokens.issue("access", token),
    user,
    company: await loadCompany(tx),
  };
  if (!usesCookies(exchange)) return { ...reply, refreshToken };
  setCookies(exchange, refreshToken, tokens.issue("files", token));
  return reply;
}

export async function openSession(
  tx: Tx,
  call: Exchange & { now: Date },
  user: UserRow,
  { byLink = false } = {},
): Promise<Session> {
  const secret = newSecret();
  const session = await tx.db
    .insertInto("sessions")
    .values({
      userId: user.id,
      tokenHash: digestOf(secret),
      lastUsedAt: call.now,
      openedByLinkAt: byLink ? call.now : null,
    })
    .returning(["companyId", "id as sessionId"])
    .executeTakeFirstOrThrow();
  return sessionReply(tx, call, user, { ...session, secret });
}

/** Takes away every way in that this user has, and with the sessions their push tokens. */
export async function dropCredentials(tx: Tx, userId: string, keptSessionId: string | null = null) {
  await tx.db.deleteFrom("passwords").where("userId", "=", userId).execute();
  await tx.db
    .deleteFrom("sessions")
    .where("userId", "=", userId)
    .where("id", "is distinct from", keptSessionId)
    .execute();
  await voidSignInLinks(tx, userId);
}

/**
 * Ends a user's sessions for good, with their push tokens and the unused links that they were sent
 * or shown. The rows stay for a while: with them a promoter's phone hands in the work that it holds.
 */
export async function endSessionsOf(
  tx: Tx,
  userId: string,
  now: Date,
  keptSessionId: string | null = null,
) {
  await tx.db
    .updateTable("sessions")
    .set({ endedAt: now })
    .where("userId", "=", userId)
    .where("endedAt", "is", null)
    .where("id", "is distinct from", keptSessionId)
    .execute();
  await tx.db
    .deleteFrom("devices")
    .where("userId", "=", userId)
    .where("sessionId", "is distinct from", keptSessionId)
    .execute();
  await voidSignInLinks(tx, userId);
  await voidLinksMadeBy(tx, userId);
}

/** A token is live until the one that replaced it has been used, since that reply may have been lost. */
async function lockSession({ db }: Tx, { sessionId, secret }: RefreshToken) {
  const session = await db
    .selectFrom("sessions")
    .selectAll()
    .where("id", "=", sessionId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  const isLive = [session?.tokenHash, session?.previousTokenHash].includes(digestOf(secret));
  return { session, isLive };
}

const deleteSession = ({ db }: Tx, { sessionId }: RefreshToken) =>
  db.deleteFrom("sessions").where("id", "=", sessionId).execute();

/** Gives nothing when it refuses, since a throw would undo the end of a copied session. */
async function trade(tx: Tx, call: Call<typeof refreshSession>, held: HeldToken) {
  const { services, now } = call;
  const { session, isLive } = await lockSession(tx, held);
  if (!session || now.getTime() - Date.parse(session.lastUsedAt) >= SESSION_LIFE_MS) return;

  const heldHash = digestOf(held.secret);
  const retired = session.retiredTokens.filter(({ at }) => now.getTime() - at < DELAY.ms);
  if (!isLive) {
    // Two parties hold this session, and there is no telling which is its owner.
    if (held.isSealed && !retired.some(({ hash }) => hash === heldHash))
      await deleteSession(tx, held);
    return;
  }

  const user = await loadUser(tx, session.userId);
  const caller = { ...user, deactivatedAt: session.endedAt ?? user.deactivatedAt };
  if (!hasAccess(caller) && !mayStillHandIn(caller, now)) return;

  if (session.previousTokenHash && session.previousTokenHash !== heldHash)
    retired.push({ hash: session.previousTokenHash, at: now.getTime() });
  const secret = secretAfter(services.settings, held.secret);
  await tx.db
    .updateTable("sessions")
    .set({
      tokenHash: digestOf(secret),
      previousTokenHash: heldHash,
      retiredTokens: JSON.stringify(retired.slice(-DELAY.refreshes)),
      lastUsedAt: now,
    })
    .where("id", "=", session.id)
    .execute();
  const reply = await sessionReply(tx, call, user, { ...held, secret });
  return session.endedAt && user.status === "active" ? { ...reply, signedOut: true } : reply;
}

export const refresh = handlePublic(refreshSession, async (call) => {
  const held = heldToken(call);
  const renewed =
    held && (await call.services.database.inCompany(held.companyId, (tx) => trade(tx, call, held)));
  if (!renewed) throw noSession();
  return renewed;
});

export const endSession = handlePublic(signOut, async (call) => {
  const held = heldToken(call);
  if (usesCookies(call)) clearCookies(call);
  if (!held) return;
  await call.services.database.inCompany(held.companyId, async (tx) => {
    if (held.isSealed || (await lockSession(tx, held)).isLive) await deleteSession(tx, held);
  });
});
