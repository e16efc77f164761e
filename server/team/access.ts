import {
  hasEmail,
  linkNeedsAccess,
  makeAccessLink,
  signOutEverywhere,
} from "@shelftrail/domain/api/membership";
import { wrongRole } from "@shelftrail/domain/api/problems";
import { createLink } from "../accounts/links";
import { lockUser } from "../accounts/records";
import { endSessionsOf } from "../accounts/sessions";
import { logChange } from "../audit/log";
import { handle } from "../http/handler";
import { appAddress } from "../notices/letter";

export const signOutMember = handle(signOutEverywhere, async ({ tx, actor, params, body, now }) => {
  if (actor.role !== "admin" && actor.id !== params.id) throw wrongRole();
  const { id } = await lockUser(tx, params.id);
  await endSessionsOf(tx, id, now, body.exceptThisSession ? actor.sessionId : null);
  await logChange(tx, actor.id, { action: "signed_out", userId: id });
});

/** Whoever holds the link can become that person, so anyone with a mailbox gets theirs there. */
export const giveAccessLink = handle(makeAccessLink, async (call) => {
  const { tx, actor, params, services, now } = call;
  const user = await lockUser(tx, params.id);
  if (user.email) throw hasEmail();
  if (user.status === "inactive") throw linkNeedsAccess();
  const link = await createLink(tx, "invite", user, now, actor.id);
  await logChange(tx, actor.id, { action: "access_link_made", userId: user.id });
  return { url: appAddress(services.settings, link), expiresAt: link.expiresAt };
});
