import type { FieldChanges } from "@shelftrail/domain/api/audit";
import type { Parsed } from "@shelftrail/domain/api/endpoint";
import { accountErased } from "@shelftrail/domain/api/membership";
import { wrongRole } from "@shelftrail/domain/api/problems";
import {
  emailFixed,
  emailTaken,
  hasNoEmail,
  homeIncomplete,
  identityFields,
  inviteUser,
  notPending,
  noWayToSignIn,
  phoneTaken,
  resendInvitation,
  supervisorNotValid,
  updateUser,
} from "@shelftrail/domain/api/users";
import { invitePeople, queueInvitations } from "../accounts/invitations";
import { limitLinks } from "../accounts/limits";
import { changeUser, findUser, loadUser, type UserRow } from "../accounts/records";
import { differences, logChange, logEdit } from "../audit/log";
import { onViolation } from "../db/errors";
import type { Tx } from "../db/transaction";
import { handle, handleInSteps } from "../http/handler";
import { checkVersion, createOnce } from "../http/writes";
import { loadMember } from "./members";
import { holdCompany, holdMember, keepAnAdmin, leaveRole } from "./roster";
import { checkSupervisor } from "./supervision";

const onEmailTaken = onViolation("users_email", emailTaken);
const onPhoneTaken = onViolation("users_phone", phoneTaken);

/** Judged on the saved row, since a request may name only one half of a pair. */
function checkSaved(user: UserRow) {
  if (!user.email && !user.phone) throw noWayToSignIn();
  if (user.supervisorId === user.id) throw supervisorNotValid();
  if ((user.homeLat === null) !== (user.homeLon === null)) throw homeIncomplete();
}

async function addMember(tx: Tx, inviterId: string, body: Parsed<typeof inviteUser, "body">) {
  await checkSupervisor(tx, body.supervisorId);
  const user = await tx.db
    .insertInto("users")
    .values({ ...body, email: body.email ?? "", status: "pending" })
    .returningAll()
    .executeTakeFirstOrThrow()
    .catch(onEmailTaken)
    .catch(onPhoneTaken);
  checkSaved(user);
  await invitePeople(tx, inviterId, [user.id]);
  const changes = { role: { to: user.role } };
  await logChange(tx, inviterId, { action: "invited", userId: user.id, changes });
  return user;
}

export const invite = handle(inviteUser, async ({ tx, actor, body }) => {
  await holdCompany(tx);
  const user = await createOnce(tx, body.id, {
    find: (id) => findUser(tx, id),
    create: (id) => addMember(tx, actor.id, { ...body, id }),
  });
  return loadMember(tx, user.id, actor.today);
});

export const inviteAgain = handleInSteps(
  resendInvitation,
  async ({ actor, params, services, transact }) => {
    const user = await transact((tx) => loadUser(tx, params.id));
    if (user.status !== "pending") throw notPending();
    if (!user.email) throw hasNoEmail();
    await limitLinks(services, `${user.companyId} ${user.email}`);
    await transact((tx) => queueInvitations(tx, actor.id, [user.id]));
  },
);

const LOGGED_WITH_VALUES = [
  "role",
  "travelMode",
  "shiftStart",
  "shiftEnd",
  "workDays",
  "mealBreak",
  "weeklyLimitMin",
] as const;

function changesToLog(before: UserRow, after: UserRow): FieldChanges {
  const identifying = Object.keys(differences(before, after, ["name", "email", "phone"]));
  if (before.homeLat !== after.homeLat || before.homeLon !== after.homeLon)
    identifying.push("home");
  const { supervisorId: supervisor } = differences(before, after, ["supervisorId"]);
  return {
    ...differences(before, after, LOGGED_WITH_VALUES),
    ...(supervisor && { supervisor }),
    ...Object.fromEntries(identifying.map((field) => [field, {}])),
  };
}

export const editMember = handle(updateUser, async ({ tx, actor, params, body: sent }) => {
  const { version, ...body } = sent;
  const user = await holdMember(tx, params.id);
  checkVersion(version, user);
  const changed = identityFields
    .keyof()
    .options.filter((field) => body[field] !== undefined && body[field] !== user[field]);

  if (actor.role !== "admin" && (changed.length > 0 || user.role !== "promoter")) throw wrongRole();
  if (user.erasedAt) throw accountErased();
  if (changed.includes("supervisorId")) await checkSupervisor(tx, body.supervisorId);
  if (changed.includes("role")) await keepAnAdmin(tx, user);
  await leaveRole(tx, actor.today, user, body.role ?? user.role);

  const saved = await changeUser(tx, user.id, body).catch(onEmailTaken).catch(onPhoneTaken);
  checkSaved(saved);
  if (changed.includes("email")) {
    if (saved.status !== "pending") throw emailFixed();
    await invitePeople(tx, actor.id, [user.id]);
  }
  const changes = changesToLog(user, saved);
  await logEdit(tx, actor.id, { action: "person_changed", userId: user.id, changes });
  return loadMember(tx, user.id, actor.today);
});
