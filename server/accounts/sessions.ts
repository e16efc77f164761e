import { createHmac } from "node:crypto";
import { refreshSession, signOut, type Session } from "@shelftrail/domain/api/accounts";
import { id } from "@shelftrail/domain/api/fields";
import { noSession } from "@shelftrail/domain/api/problems";
import { mayStillHandIn } from "@shelftrail/domain/rules/access";
import { z } from "zod";
import type { Tx } from "../db/transaction";
import { handlePublic, type Call, type Exchange } from "../http/handler";
import { SESSION_LIFE_MS, type Claims } from "../http/tokens";
import { clearCookies, refreshCookie, setCookies, usesCookies } from "./cookies";
import { loadCompany, loadUser, type UserRow } from "./records";
import { digestOf, newSecret } from "./secrets";

/** A refresh token is these three, joined by dots. */
interface RefreshToken extends Claims {
  secret: string;
}

const refreshTokenParts = z
  .tuple([id, id, z.string()])
  .transform(([companyId, sessionId, secret]): RefreshToken => ({ companyId, sessionId, secret }));

const heldToken = (call: Call<typeof refreshSession | typeof signOut>) =>
  refreshTokenParts.safeParse((call.body.refreshToken ?? refreshCookie(call))?.split(".")).data;

async function sessionReply(
  tx: Tx,
  exchange: Exchange,
  user: UserRow,
  token: RefreshToken,
): Promise<Session> {
  const { tokens } = exchange;
  const refreshToken = [token.companyId, token.sessionId, token.secret].join(".");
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
export async function dropCredentials({ db }: Tx, userId: string) {
  for (const table of ["passwords", "sessions"] as const)
    await db.deleteFrom(table).where("userId", "=", userId).execute();
}

/** The session whose present token this is, or whose token just before that. */
const lockSession = ({ db }: Tx, { sessionId, secret }: RefreshToken) =>
  db
    .selectFrom("sessions")
    .selectAll()
    .where("id", "=", sessionId)
    .where((eb) => eb.or({ tokenHash: digestOf(secret), previousTokenHash: digestOf(secret) }))
    .forNoKeyUpdate()
    .executeTakeFirst();

export const refresh = handlePublic(refreshSession, async (call) => {
  const { services, now } = call;
  const held = heldToken(call);
  if (!held) throw noSession();

  return services.database.inCompany(held.companyId, async (tx) => {
    const session = await lockSession(tx, held);
    if (!session || now.getTime() - Date.parse(session.lastUsedAt) >= SESSION_LIFE_MS)
      throw noSession();
    const user = await loadUser(tx, session.userId);
    if (user.status !== "active" && !mayStillHandIn(user, now)) throw noSession();

    // The next token follows from the one held, so asking again after a lost reply gives the same.
    const secret = createHmac("sha256", services.settings.APP_SECRET)
      .update(`refresh ${held.secret}`)
      .digest("base64url");
    await tx.db
      .updateTable("sessions")
      .set({
        tokenHash: digestOf(secret),
        previousTokenHash: digestOf(held.secret),
        lastUsedAt: now,
      })
      .where("id", "=", session.id)
      .execute();
    return sessionReply(tx, call, user, { ...held, secret });
  });
});

export const endSession = handlePublic(signOut, async (call) => {
  const held = heldToken(call);
  if (usesCookies(call)) clearCookies(call);
  if (!held) return;
  await call.services.database.inCompany(held.companyId, async (tx) => {
    const session = await lockSession(tx, held);
    if (session) await tx.db.deleteFrom("sessions").where("id", "=", session.id).execute();
  });
});
