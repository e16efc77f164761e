import type { Readable } from "node:stream";
import type { Endpoint, Parsed, ResponseOf } from "@shelftrail/domain/api/endpoint";
import { pickLanguage, type Language } from "@shelftrail/domain/language";
import { parseInput } from "@shelftrail/domain/validation";
import type { FastifyReply, FastifyRequest } from "fastify";
import type { Tx } from "../db/transaction";
import type { Services } from "../services";
import { authorise, readClaims, type Actor } from "./actor";
import type { Tokens } from "./tokens";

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

function readCall<E extends Endpoint>({ params, query, body }: E, exchange: Exchange, now: Date) {
  const { request } = exchange;
  return {
    ...exchange,
    params: params && parseInput(params, request.params),
    query: query && parseInput(query, request.query),
    body: body && parseInput(body, request.body ?? {}),
    language: pickLanguage(request.headers["accept-language"]),
    now,
  } as Call<E>;
}

function asCaller<E extends Signed, Value>(
  endpoint: E,
  exchange: Exchange,
  work: (call: Call<E> & { actor: Actor }, tx: Tx) => Promise<Value>,
) {
  const { services, request, tokens } = exchange;
  const claims = readClaims(request, endpoint, tokens);
  const now = services.clock.now();
  return services.database.inCompany(claims.companyId, async (tx) => {
    const actor = await authorise(tx, claims, endpoint, now);
    return work({ ...readCall(endpoint, exchange, now), actor }, tx);
  });
}

/** Answers a signed-in user inside one transaction of their company's. */
export const handle = <E extends Signed>(
  endpoint: E,
  respond: (call: Call<E> & { actor: Actor; tx: Tx }) => Result<E>,
): Handler => ({
  endpoint,
  respond: (exchange) => asCaller(endpoint, exchange, (call, tx) => respond({ ...call, tx })),
});

/** For slow work (uploads, hashing, exports), which must not hold a connection while it waits. */
export const handleInSteps = <E extends Signed>(
  endpoint: E,
  respond: (call: Call<E> & { actor: Actor; transact: Transact }) => Result<E>,
): Handler => ({
  endpoint,
  async respond(exchange) {
    const call = await asCaller(endpoint, exchange, async (authorised) => authorised);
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
