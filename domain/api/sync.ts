import { z } from "zod";
import { LIMITS } from "../limits";
import { defineProblem, problemBody } from "../problem";
import { defineEndpoint } from "./endpoint";
import { byId, filledText, id, latitude, longitude, sentInstant, text } from "./fields";
import { mediaUrl } from "./media";
import { observedValue } from "./observations";
import { answeredVisit, answerValue } from "./visits";

const version = z.int32().min(1);

const position = z.object({
  lat: latitude.nullish(),
  lon: longitude.nullish(),
  accuracyM: z.number().nullish(),
  mocked: z.boolean().nullish(),
});
export type SentPosition = z.infer<typeof position>;

const moment = z.object({ clientId: id, at: sentInstant });

const checkInBody = moment.extend({
  ...position.shape,
  /** With a new visit id, these add an unplanned visit. */
  storeId: id.optional(),
  templateIds: z.array(id).max(LIMITS.templatesPerStop).optional(),
});

const answerBody = z.object({
  clientId: id,
  answeredAt: sentInstant,
  templateId: id,
  templateVersion: version,
  stepId: filledText(100),
  value: answerValue,
});

const ending = moment.extend({
  ...position.shape,
  /** The version of each template that the phone showed. */
  templateVersions: z.record(id, version).optional(),
  /** How many products the phone listed for each template. */
  productCounts: z.record(id, z.int32().min(0)).optional(),
  /** Kinds of step that the app was too old to show. They are not required of it. */
  unknownStepTypes: z.array(text(100)).max(LIMITS.stepsPerTemplate).optional(),
});

const checkOutBody = ending.extend({
  /** When the promoter left, if that was well before checking out. */
  leftAt: sentInstant.nullish(),
});

/** Why a stop or a task was not done. */
export const excuse = z.object({
  reason: filledText(500),
  note: text(1000).nullish(),
  photoId: id.nullish(),
});

const skipBody = ending.extend(excuse.shape);

const onVisit = <Type extends string>(type: Type) => ({ type: z.literal(type), visitId: id });

export const change = z.discriminatedUnion("type", [
  checkInBody.extend({
    ...onVisit("checkin"),
    /** The outbox let one visit overtake another, so an open visit bars nothing: the earlier is left open. */
    outOfTurn: z.boolean().optional(),
  }),
  moment.extend(onVisit("undo_checkin")),
  answerBody.extend(onVisit("answer")),
  answerBody.extend({ ...onVisit("product"), productId: id, value: observedValue }),
  moment.extend({
    ...onVisit("not_done"),
    templateId: id,
    templateVersion: version.optional(),
    ...excuse.shape,
  }),
  moment.extend({ ...onVisit("undo_not_done"), templateId: id }),
  checkOutBody.extend(onVisit("checkout")),
  skipBody.extend(onVisit("skip")),
  moment.extend({
    type: z.literal("read"),
    documentId: id,
    /** The file that was read, which the office may have replaced since. */
    fileUrl: mediaUrl.optional(),
  }),
]);
export type Change = z.infer<typeof change>;
export type ChangeOf<Type extends Change["type"]> = Extract<Change, { type: Type }>;
export type VisitChange = Exclude<Change, { type: "read" }>;

export const changeResult = z.object({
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
  response: z.object({
    results: z.array(changeResult),
    visits: z.array(answeredVisit),
    /** As in `GET /today`. The work is taken all the same. */
    minAppVersion: z.string().optional(),
  }),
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
