import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { day, id, timeOfDay } from "./fields";
import { movedStops, remarkedStop, slot } from "./routes";
import { SUGGESTED_AT_ONCE } from "./suggestions";
import { visitStatus } from "./visits";

/** Their ids must fit in an address. */
export const VISITS_NAMED_AT_ONCE = 150;

const visitToPlace = z.object({
  id,
  date: day,
  promoterId: id,
  promoterName: z.string(),
  status: visitStatus,
  plannedMin: z.int(),
  storeName: z.string(),
  storeAddress: z.string(),
  /** It is or was on a phone, so it is to reach one again. */
  published: z.boolean(),
});
export type VisitToPlace = z.infer<typeof visitToPlace>;

export const listVisitsToPlace = defineEndpoint({
  method: "GET",
  path: "/placements",
  summary:
    "The first visits that wait to be placed; with `date`, that day's pending ones; with `visitIds`, those",
  access: "office",
  query: z
    .object({
      promoterId: id,
      supervisorId: id,
      date: day,
      /** With commas between them. */
      visitIds: z
        .string()
        .transform((ids) => ids.split(","))
        .pipe(z.array(id).max(VISITS_NAMED_AT_ONCE)),
    })
    .partial(),
  response: z.object({ items: z.array(visitToPlace), total: z.int() }),
});

const target = slot.extend({
  /** Its index in that day once all are in. By default where it costs least. */
  position: z.int().min(0).optional(),
  /** For a day that has no route yet. By default the start of the shift. */
  startTime: timeOfDay.nullish(),
});

export const placeVisits = defineEndpoint({
  method: "POST",
  path: "/placements",
  summary: "Put pending, waiting, skipped or missed visits, or new ones, into promoters' days",
  access: "office",
  // A visit that has moved since is refused, and a new one has its own id.
  write: "repeatable",
  body: z.object({
    visits: z
      .array(target.extend({ visitId: id }))
      .max(SUGGESTED_AT_ONCE)
      .default([]),
    /** These are for that day only: copies and repeats leave them out. */
    stops: z
      .array(target.extend({ ...remarkedStop.shape, id }))
      .max(SUGGESTED_AT_ONCE)
      .default([]),
    /** Records this promoter as absent on this day, unless they already are. */
    absent: slot.optional(),
    /** Also publishes the drafts that take published visits. */
    publishDrafts: z.boolean().default(false),
  }),
  response: movedStops,
});
