import { z } from "zod";
import { explain } from "../validation";
import { defineEndpoint } from "./endpoint";
import { day, id, timeOfDay } from "./fields";
import { unplacedCause } from "./proposals";
import { distanceBasis } from "./roads";
import { newStop } from "./routes";

export const SUGGESTED_AT_ONCE = 300;
export const OTHERS_OFFERED = 4;

/** A visit that has no stop yet. Its `id` is the caller's own, and comes back as `visitId`. */
const urgentStop = newStop.extend({ id, doNext: z.boolean().default(false) });

const suggestionBody = z
  .object({
    /** By default each visit's own day, or today if that has passed. */
    date: day.optional(),
    visitIds: z
      .array(id)
      .overwrite((ids) => [...new Set(ids)])
      .default([]),
    stops: z.array(urgentStop).default([]),
    /** The caller's own choices, which stand even where the visit does not fit. */
    chosen: z
      .array(z.object({ visitId: id, promoterId: id }))
      .max(SUGGESTED_AT_ONCE)
      .default([]),
    /** Suggest only this supervisor's promoters. */
    supervisorId: id.optional(),
  })
  .refine(({ visitIds, stops }) => visitIds.length + stops.length <= SUGGESTED_AT_ONCE, {
    path: ["visitIds"],
    ...explain({
      en: `Place at most ${SUGGESTED_AT_ONCE} visits at a time.`,
      pt: `Encaixe no máximo ${SUGGESTED_AT_ONCE} visitas por vez.`,
    }),
  });
export type SuggestionBody = z.output<typeof suggestionBody>;

/** `extraKm` is what the visit adds to that promoter's day, and `endsAt` when the day then ends. */
const taker = z.object({
  promoterId: id,
  promoterName: z.string(),
  extraKm: z.number(),
  endsAt: timeOfDay,
});
export type Taker = z.infer<typeof taker>;

const placedVisit = taker.extend({
  visitId: id,
  date: day,
  /** Among all of the day's stops, from 0, once every placed visit is in. */
  position: z.int(),
  /** It becomes part of a stop that goes to that store anyway. */
  joins: z.boolean(),
  /** When the visit would begin. */
  startsAt: timeOfDay,
  /** Who else has room for it, the best first. */
  others: z.array(taker),
});
export type PlacedVisit = z.infer<typeof placedVisit>;

/** A whole day's km. Today's end counts from now, and from where the promoter is. */
export const dayOutline = z.object({ km: z.number(), endsAt: timeOfDay });
export type DayOutline = z.infer<typeof dayOutline>;

/** What a day breaks. Only the caller's own choices lead to these. */
const dayWarning = z.enum(["past_shift", "closed", "weekly_limit", "day_off"]);
export type DayWarning = z.infer<typeof dayWarning>;

const changedDay = z.object({
  promoterId: id,
  promoterName: z.string(),
  date: day,
  /** The day's route is a draft, which its promoter does not see. */
  draft: z.boolean(),
  /** For a new route that cannot start with the shift, because that time has passed. */
  startTime: timeOfDay.nullable(),
  /** Null for a day that has no route. */
  before: dayOutline.nullable(),
  after: dayOutline,
  warnings: z.array(dayWarning),
});
export type ChangedDay = z.infer<typeof changedDay>;

const suggestion = z.object({
  placed: z.array(placedVisit),
  unplaced: z.array(z.object({ visitId: id, date: day, cause: unplacedCause, reason: z.string() })),
  days: z.array(changedDay),
  distanceBasis: distanceBasis.default("straight"),
});

export const suggestPlacements = defineEndpoint({
  method: "POST",
  path: "/placements/suggest",
  summary: "Suggest who could make some visits, and how their days would change; changes nothing",
  access: "office",
  write: "repeatable",
  body: suggestionBody,
  response: suggestion,
});
