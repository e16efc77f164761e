import type { Readable } from "node:stream";
import type { Endpoint, Parsed, ResponseOf } from "@shelftrail/domain/api/endpoint";
import { pickLanguage, type Language } from "@shelftrail/domain/language";
import { compiled, parseInput } from "@shelftrail/domain/validation";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { Tx } from "../db/transaction";
import type { Services } from "../services";
import { authorise, readClaims, type Actor } from "./actor";
import type { Claims, Tokens } from "./tokens";

export interface Exchange {
  services: Services;
  tokens: Tokens;
  request: FastifyRequest;
  /** For headers, cookies and another status. The body is what the handler returns. */
  reply: FastifyReply;
}

export interface Call<E extends Endpoint = Endpoint> extends Exchange {
  params: Parsed<E, "params">;
  query: Parsed<E, "query">;
  body: Parsed<E, "body">;
  language: Language;
  now: Date;
}

/** A hot path's reply, written out field by field, which is sent without being checked. */
export class ReadyJson {
  constructor(readonly text: string) {}
}

type Result<E> = Promise<
  E extends { download: string } ? Readable | Buffer | string : ResponseOf<E> | ReadyJson
>;
type Signed = Endpoint & { access: Exclude<Endpoint["access"], "public"> };

export type Transact = <Value>(work: (tx: Tx) => Promise<Value>) => Promise<Value>;

export interface Handler {
  endpoint: Endpoint;
  respond(exchange: Exchange): Promise<unknown>;
}

function readCall<E extends Endpoint>(
  { params, query, body }: E,
  { services, tokens, request, reply }: Exchange,
  now: Date,
) {
  return {
    services,
    tokens,
    request,
    reply,
    params: params && parseInput(compiled(params), request.params),
    query: query && parseInput(compiled(query), request.query),
    body: body && parseInput(compiled(body), request.body ?? {}),
    language: pickLanguage(request.headers["accept-language"]),
    now,
  } as Call<E>;
}

type SignedCall<E extends Endpoint> = Call<E> & { actor: Actor; tx: Tx };
type Load<E extends Endpoint, Loaded> = (call: Call<E>, tx: Tx, claims: Claims) => Promise<Loaded>;

const loadNothing = async () => {};

function asCaller<E extends Signed, Loaded, Value>(
  endpoint: E,
  exchange: Exchange,
  load: Load<E, Loaded>,
  work: (call: SignedCall<E>, loaded: Loaded) => Promise<Value>,
) {
  const { services, request, tokens } = exchange;
  const claims = readClaims(request, endpoint, tokens);
  const now = services.clock.now();
  return services.database.inCompany(claims.companyId, async (tx) => {
    const prepare = async () => {
      const call = readCall(endpoint, exchange, now);
      return { call, loaded: await load(call, tx, claims) };
    };
    const [caller, prepared] = await Promise.allSettled([
      authorise(tx, claims, endpoint, now),
      prepare(),
    ]);
    // In this order, so that a stranger learns nothing from a 400.
    if (caller.status === "rejected") throw caller.reason;
    if (prepared.status === "rejected") throw prepared.reason;
    const { call, loaded } = prepared.value;
    return work(Object.assign(call, { actor: caller.value, tx }), loaded);
  });
}

/**
 * For a hot path: the statements that `load` starts share a round trip with the check of the caller.
 * They run before the caller is authorised, so they may only read and lock the session's own rows.
 */
export const handleLoaded = <E extends Signed, Loaded>(
  endpoint: E,
  load: Load<E, Loaded>,
  respond: (call: SignedCall<E>, loaded: Loaded) => Result<E>,
): Handler => ({ endpoint, respond: (exchange) => asCaller(endpoint, exchange, load, respond) });

/** Answers a signed-in user inside one transaction of their company's. */
export const handle = <E extends Signed>(
  endpoint: E,
  respond: (call: SignedCall<E>) => Result<E>,
): Handler => handleLoaded(endpoint, loadNothing, respond);

/** For slow work (uploads, hashing, exports), which must not hold a connection while it waits. */
export const handleInSteps = <E extends Signed>(
  endpoint: E,
  respond: (call: Call<E> & { actor: Actor; transact: Transact }) => Result<E>,
): Handler => ({
  endpoint,
  async respond(exchange) {
    const call = await asCaller(endpoint, exchange, loadNothing, async (authorised) => authorised);
    const transact: Transact = (work) =>
      exchange.services.database.inCompany(call.actor.companyId, work);
    return respond({ ...call, transact });
  },
});

export const handlePublic = <E extends Endpoint & { access: "public" }>(
  endpoint: E,
  respond: (call: Call<E>) => Result<E>,
): Handler => ({
  endpoint,
  respond: async (exchange) => respond(readCall(endpoint, exchange, exchange.services.clock.now())),
});
