import { z } from "zod";
import { defineProblem } from "../problem";
import type { Endpoint } from "./endpoint";
import { id, queryNumber } from "./fields";

const OWN_ID = {
  id: id.optional().describe("Made by the caller. A repeat gives the first record"),
};
const SEEN = "The version that the caller saw. 409 if the record has changed since";
const SEEN_IN_BODY = { version: z.int().min(0).optional().describe(SEEN) };
const SEEN_IN_QUERY = { version: queryNumber().int().min(0).optional().describe(SEEN) };

type Declared = Endpoint & { body?: z.ZodObject; query?: z.ZodObject };
type Part = "body" | "query";

type With<E, P extends Part, More extends z.ZodRawShape> = Omit<E, P> &
  Record<P, z.ZodObject<E extends Record<P, z.ZodObject<infer Own>> ? Own & More : More>>;

const adding = <E extends Declared, P extends Part, More extends z.ZodRawShape>(
  endpoint: E,
  part: P,
  more: More,
) =>
  ({ ...endpoint, [part]: (endpoint[part] ?? z.object({})).extend(more) }) as unknown as With<
    E,
    P,
    More
  >;

/** A call that makes a record. Its body gains `id`, so that it can be sent again after a lost reply. */
export const defineCreate = <const E extends Declared>(endpoint: E) => ({
  ...adding(endpoint, "body", OWN_ID),
  write: "create" as const,
});

/** A call that changes a record. Its body gains `version`. */
export const defineChange = <const E extends Declared>(endpoint: E) => ({
  ...adding(endpoint, "body", SEEN_IN_BODY),
  write: "change" as const,
});

/** A call that deletes a record. Its query gains `version`. */
export const defineDelete = <const E extends Declared>(endpoint: E) => ({
  ...adding(endpoint, "query", SEEN_IN_QUERY),
  write: "delete" as const,
});

export const changedMeanwhile = defineProblem("changed_meanwhile", 409, {
  en: "Someone else has just changed this. Look at it again first.",
  pt: "Outra pessoa acabou de alterar isto. Confira de novo antes.",
});
