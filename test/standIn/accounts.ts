import { randomInt } from "node:crypto";
import * as accounts from "@shelftrail/domain/api/accounts";
import { badgeUnknown, checkBadge, getMyBadge } from "@shelftrail/domain/api/badges";
import { noSession } from "@shelftrail/domain/api/problems";
import { getProfile } from "@shelftrail/domain/api/profile";
import { inviteUser } from "@shelftrail/domain/api/users";
import {
  aYearAfter,
  BADGE_ALPHABET,
  BADGE_ID_LENGTH,
  badgeStatusOn,
} from "@shelftrail/domain/rules/badge";

const issue = (rows, kind, user) => rows.secrets.add({ kind, userId: user.id }).id;

export function holderOf(rows, kind, secret, refusal = noSession) {
  const held = rows.secrets.get(secret);
  if (held?.kind !== kind) throw refusal();
  return rows.users.need(held.userId);
}

export const sessionOf = (rows, user) => ({
  accessToken: issue(rows, "access", user),
  refreshToken: issue(rows, "refresh", user),
  user,
  company: rows.company,
});

export function accountRoutes(rows, clock) {
  const userWith = (email) => rows.users.where((user) => user.email === email)[0];

  function spend(code) {
    const user = holderOf(rows, "code", code, accounts.linkNotValid);
    rows.secrets.delete(code);
    return user;
  }

  function activate(user, password) {
    const letter = () => BADGE_ALPHABET[randomInt(BADGE_ALPHABET.length)];
    const id = Array.from({ length: BADGE_ID_LENGTH }, letter).join("");
    const issuedAt = rows.today();
    const badge = { id, status: "valid", issuedAt, validUntil: aYearAfter(issuedAt) };
    return sessionOf(rows, Object.assign(user, { status: "active", password, badge }));
  }

  function createWorkspace({ body: { companyName, timezone, password, ...admin } }) {
    Object.assign(rows.company, { name: companyName, timezone });
    return activate(rows.users.add({ ...admin, role: "admin" }), password);
  }

  function signIn({ body }) {
    const user = userWith(body.email);
    if (user?.password !== body.password) throw accounts.wrongCredentials();
    return sessionOf(rows, user);
  }

  function mailCode(user) {
    if (user) issue(rows, "code", user);
    return user;
  }

  function badgeOf(holder) {
    if (!holder?.badge) throw badgeUnknown();
    return {
      ...holder,
      ...holder.badge,
      status: badgeStatusOn(rows.today(), holder.badge),
      userId: holder.id,
      companyName: rows.company.name,
      token: "unsigned",
      qr: `/door/${holder.badge.id}?token=unsigned`,
      checkedAt: clock.now().toISOString(),
    };
  }

  return [
    [accounts.createWorkspace, createWorkspace],
    [accounts.signIn, signIn],
    [accounts.requestMagicLink, ({ body }) => mailCode(userWith(body.email))],
    [accounts.redeemMagicLink, ({ body }) => sessionOf(rows, spend(body.code))],
    [accounts.setPassword, ({ body }) => activate(spend(body.code), body.password)],
    [
      accounts.refreshSession,
      ({ body }) => sessionOf(rows, holderOf(rows, "refresh", body.refreshToken)),
    ],
    [accounts.signOut, ({ body }) => rows.secrets.delete(body.refreshToken)],
    [accounts.registerDevice, ({ user, body }) => (user.pushToken = body.token)],
    [inviteUser, ({ body }) => mailCode(rows.users.add({ ...body, status: "pending" }))],
    [
      getProfile,
      ({ user }) => ({
        user,
        company: rows.company,
        emailProven: true,
        needsCurrentPassword: true,
      }),
    ],
    [getMyBadge, ({ user }) => badgeOf(user)],
    [
      checkBadge,
      ({ params }) => badgeOf(rows.users.where(({ badge }) => badge?.id === params.id)[0]),
    ],
  ];
}
