import { signedOutEverywhere } from "../api/accounts";
import type { Access, Endpoint } from "../api/endpoint";
import { accountInactive, noSession, wrongRole } from "../api/problems";
import type { Role, UserStatus } from "../api/users";
import { DAY_MS } from "./dates";

const HAND_IN_MS = 7 * DAY_MS;

const ROLES: Record<Exclude<Access, "public">, readonly Role[]> = {
  member: ["admin", "supervisor", "promoter"],
  promoter: ["promoter"],
  office: ["admin", "supervisor"],
  admin: ["admin"],
};

export const roleAllows = (role: Role, access: Access) =>
  access === "public" || ROLES[access].includes(role);

interface Caller {
  role: Role;
  status: UserStatus;
  /** When their access ended: the user's by deactivation, or this session's by "Sign out everywhere". */
  deactivatedAt: string | null;
  lastContactAt: string | null;
}

export const hasAccess = ({ status, deactivatedAt }: Caller) =>
  status === "active" && deactivatedAt === null;

/** A promoter's session lives a week past its access, good only for handing in finished work. */
export const mayStillHandIn = ({ role, deactivatedAt }: Caller, now: Date) =>
  role === "promoter" &&
  deactivatedAt !== null &&
  now.getTime() - Date.parse(deactivatedAt) < HAND_IN_MS;

/** Throws unless this user may call this endpoint now. */
export function checkAccess(caller: Caller, endpoint: Endpoint, now: Date): void {
  if (!hasAccess(caller) && !(endpoint.afterDeactivation && mayStillHandIn(caller, now))) {
    if (caller.status !== "active") throw accountInactive();
    throw mayStillHandIn(caller, now) ? signedOutEverywhere() : noSession();
  }
  // A promoter who moves to the office may still have work on their phone.
  const handsIn = endpoint.afterDeactivation && caller.lastContactAt;
  if (!handsIn && !roleAllows(caller.role, endpoint.access)) throw wrongRole();
}
