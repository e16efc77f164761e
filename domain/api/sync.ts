import { z } from "zod";
import { LIMITS } from "../limits";
import { defineProblem, problemBody } from "../problem";
import { defineEndpoint } from "./endpoint";
import { byId, filledText, id, latitude, longitude, sentInstant } from "./fields";
import { answeredVisit, answerValue } from "./visits";

const version = z.int32().min(1);

const checkInBody = z.object({
  clientId: id,
  at: sentInstant,
  lat: latitude.nullish(),
  lon: longitude.nullish(),
  accuracyM: z.number().nullish(),
  mocked: z.boolean().nullish(),
});

const answerBody = z.object({
  clientId: id,
  answeredAt: sentInstant,
  templateId: id,
  templateVersion: version,
  stepId: filledText(100),
  value: answerValue,
});

const checkOutBody = z.object({
  clientId: id,
  at: sentInstant,
  /** The version of each template that the phone showed. */
  templateVersions: z.record(id, version).optional(),
});

const skipReason = filledText(500);
const skipBody = z.object({ clientId: id, at: sentInstant, reason: skipReason });

export const change = z.discriminatedUnion("type", [
  checkInBody.extend({
    type: z.literal("checkin"),
    visitId: id,
    /** The outbox let one visit overtake another, so an open visit bars nothing: the earlier is left open. */
    outOfTurn: z.boolean().optional(),
  }),
  answerBody.extend({ type: z.literal("answer"), visitId: id }),
  checkOutBody.extend({ type: z.literal("checkout"), visitId: id }),
  skipBody.extend({ type: z.literal("skip"), visitId: id }),
  z.object({ type: z.literal("read"), clientId: id, documentId: id, at: sentInstant }),
]);
export type Change = z.infer<typeof change>;
export type ChangeOf<Type extends Change["type"]> = Extract<Change, { type: Type }>;
export type VisitChange = Exclude<Change, { type: "read" }>;

const changeResult = z.object({
  /** Null when the change named none. */
  clientId: z.string().nullable(),
  status: z.enum(["applied", "duplicate", "refused"]),
  error: problemBody.optional(),
});
export type ChangeResult = z.infer<typeof changeResult>;

export const sync = defineEndpoint({
  method: "POST",
  path: "/sync",
  summary: `Hand in up to ${LIMITS.changesPerSync} changes in order; each is judged by itself`,
  access: "promoter",
  afterDeactivation: true,
  body: z.object({
    sentAt: sentInstant,
    // Read one by one against `change`, so that a bad one refuses only itself.
    changes: z.array(
      z.unknown().meta(z.toJSONSchema(change, { io: "input", target: "openapi-3.0" })),
    ),
  }),
  response: z.object({ results: z.array(changeResult), visits: z.array(answeredVisit) }),
});

export const tooManyChanges = defineProblem("too_many_changes", 413, {
  en: `One sync carries at most ${LIMITS.changesPerSync} changes.`,
  pt: `Uma sincronização leva no máximo ${LIMITS.changesPerSync} alterações.`,
});

const onOneVisit = {
  method: "POST",
  access: "promoter",
  params: byId,
  response: answeredVisit,
} as const;

export const checkIn = defineEndpoint({
  ...onOneVisit,
  path: "/visits/:id/checkin",
  summary: "Check in",
  body: checkInBody,
});

export const saveAnswer = defineEndpoint({
  ...onOneVisit,
  path: "/visits/:id/answers",
  summary: "Answer one step; a photo step's value is its media ids",
  body: answerBody,
});

export const checkOut = defineEndpoint({
  ...onOneVisit,
  path: "/visits/:id/checkout",
  summary: "Check out; 422 with details.missing while required steps are open",
  body: checkOutBody,
});

export const skipVisit = defineEndpoint({
  ...onOneVisit,
  path: "/visits/:id/skip",
  summary: "Skip a stop with a reason",
  body: skipBody,
});
