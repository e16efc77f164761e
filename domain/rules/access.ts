import type { Access, Endpoint } from "../api/endpoint";
import { accountInactive, wrongRole } from "../api/problems";
import type { Role, UserStatus } from "../api/users";
import { DAY_MS } from "./dates";

const HAND_IN_DAYS = 7;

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
  deactivatedAt: string | null;
  lastContactAt: string | null;
}

/** A deactivated promoter's session lives on for a week, good only for handing in finished work. */
export const mayStillHandIn = ({ role, deactivatedAt }: Caller, now: Date) =>
  role === "promoter" &&
  deactivatedAt !== null &&
  now.getTime() - Date.parse(deactivatedAt) < HAND_IN_DAYS * DAY_MS;

/** Throws unless this user may call this endpoint now. */
export function checkAccess(caller: Caller, endpoint: Endpoint, now: Date): void {
  if (caller.status !== "active" && !(endpoint.afterDeactivation && mayStillHandIn(caller, now))) {
    throw accountInactive();
  }
  // A promoter who moves to the office may still have work on their phone.
  const handsIn = endpoint.afterDeactivation && caller.lastContactAt;
  if (!handsIn && !roleAllows(caller.role, endpoint.access)) throw wrongRole();
}
