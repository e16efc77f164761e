import {
  changePassword,
  getProfile,
  updateProfile,
  wrongPassword,
} from "@shelftrail/domain/api/profile";
import { MINUTE_MS } from "@shelftrail/domain/rules/dates";
import type { Tx } from "../db/transaction";
import { authorise, type Actor } from "../http/actor";
import { handle, handleInSteps, type Transact } from "../http/handler";
import type { Services } from "../services";
import { limitGuesses } from "./limits";
import { hashPassword, passwordFits, storedHash, storeHash } from "./passwords";
import { changePhotos, placePhoto } from "./photos";
import { changeUser, loadCompany, loadUser, lockUser } from "./records";
import { dropCredentials } from "./sessions";

/** For this long after a magic link, its session may set a password without knowing the last. */
const RESET_WINDOW_MS = 30 * MINUTE_MS;

async function needsCurrentPassword(tx: Tx, actor: Actor, now: Date) {
  const justLinked = await tx.db
    .selectFrom("sessions")
    .select("id")
    .where("id", "=", actor.sessionId)
    .where("openedByLinkAt", ">", new Date(now.getTime() - RESET_WINDOW_MS).toISOString())
    .executeTakeFirst();
  return !justLinked && (await storedHash(tx, actor.id)) !== undefined;
}

/** Throws unless this is the caller's password. */
export async function demandPassword(
  { actor, services, transact }: { actor: Actor; services: Services; transact: Transact },
  password: string | undefined,
) {
  if (!password) throw wrongPassword();
  const hash = await transact((tx) => storedHash(tx, actor.id));
  if (!(await limitGuesses(services, actor.id, () => passwordFits(password, hash))))
    throw wrongPassword();
}

export const showProfile = handle(getProfile, async ({ tx, actor, now }) => {
  const user = await loadUser(tx, actor.id);
  return {
    user,
    company: await loadCompany(tx),
    emailProven: user.emailProven,
    hasPassword: (await storedHash(tx, actor.id)) !== undefined,
    needsCurrentPassword: await needsCurrentPassword(tx, actor, now),
  };
});

export const editProfile = handle(updateProfile, async ({ tx, actor, body }) => {
  const user = await lockUser(tx, actor.id);
  if (body.photoUrl) await changePhotos(tx, user, await placePhoto(tx, user, body.photoUrl));
  return changeUser(tx, user.id, { language: body.language, lateNotices: body.lateNotices });
});

export const choosePassword = handleInSteps(changePassword, async (call) => {
  const { actor, body, now, transact } = call;
  if (await transact((tx) => needsCurrentPassword(tx, actor, now)))
    await demandPassword(call, body.currentPassword);
  const hash = await hashPassword(body.password);

  await transact(async (tx) => {
    await lockUser(tx, actor.id);
    // This session may itself have been ended during the hashing.
    await authorise(tx, actor, changePassword, now);
    await dropCredentials(tx, actor.id, actor.sessionId);
    await storeHash(tx, actor.id, hash);
    await tx.db
      .updateTable("sessions")
      .set({ openedByLinkAt: null })
      .where("id", "=", actor.sessionId)
      .execute();
  });
});
