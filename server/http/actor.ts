import type { Endpoint } from "@shelftrail/domain/api/endpoint";
import { noSession } from "@shelftrail/domain/api/problems";
import type { Role, UserStatus } from "@shelftrail/domain/api/users";
import { checkAccess } from "@shelftrail/domain/rules/access";
import { dayIn } from "@shelftrail/domain/rules/dates";
import type { FastifyRequest } from "fastify";
import { statement, type Tx } from "../db/transaction";
import { FILES_COOKIE, type Claims, type Tokens } from "./tokens";

/** Who is calling, read afresh on every request so that deactivation and sign-out hold at once. */
export interface Actor extends Claims {
  id: string;
  role: Role;
  status: UserStatus;
  /** When the user was deactivated, or this session was signed out from elsewhere. */
  deactivatedAt: string | null;
  lastContactAt: string | null;
  timezone: string;
  hasMediaAllowance: boolean;
  /** The company's date. */
  today: string;
}

const findCaller = statement<Omit<Actor, keyof Claims | "today">>(`
  with session as (select user_id, ended_at from sessions where id = $1)
  select u.id, u.role, u.status, u.last_contact_at as "lastContactAt",
    coalesce((select ended_at from session), u.deactivated_at) as "deactivatedAt",
    (select timezone from companies) as timezone,
    (select media_allowance_mb is not null from companies) as "hasMediaAllowance"
  from users u where u.id = (select user_id from session)`);

function presentedClaims(request: FastifyRequest, endpoint: Endpoint, tokens: Tokens): Claims {
  const bearer = /^Bearer (.+)$/i.exec(request.headers.authorization ?? "")?.[1];
  if (bearer) return tokens.read("access", bearer);
  const cookie = endpoint.download && request.cookies[FILES_COOKIE];
  if (cookie) return tokens.read("files", cookie);
  throw noSession();
}

const verified = new WeakMap<FastifyRequest, Claims>();

/** Asked for before the body is read and again after, but verified once. */
export function readClaims(request: FastifyRequest, endpoint: Endpoint, tokens: Tokens): Claims {
  const claims = verified.get(request) ?? presentedClaims(request, endpoint, tokens);
  verified.set(request, claims);
  return claims;
}

export async function authorise(
  tx: Tx,
  { companyId, sessionId }: Claims,
  endpoint: Endpoint,
  now: Date,
): Promise<Actor> {
  const [caller] = await tx.run(findCaller, [sessionId]);
  if (!caller) throw noSession();
  checkAccess(caller, endpoint, now);
  return { ...caller, companyId, sessionId, today: dayIn(caller.timezone, now) };
}
