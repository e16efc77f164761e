import { z } from "zod";
import { LIMITS } from "../limits";
import { explain } from "../validation";
import { defineEndpoint } from "./endpoint";
import { byId, day, id, latitude, longitude, pageOf, pageQuery, text, timeOfDay } from "./fields";
import { routeHead, store, user } from "./records";
import { visit } from "./visits";
import { defineChange, defineCreate, defineDelete } from "./writes";

export { routeHead, routeStatus, type RouteStatus } from "./records";

export const DEFAULT_VISIT_MIN = 30;
export const LONGEST_VISIT_MIN = 1440;
export const NOTE_LENGTH = 500;

export const route = routeHead.extend({
  promoterName: z.string(),
  /** False while the start follows the promoter's home, or else the first stop. */
  customStart: z.boolean(),
  /** How many stops are expected to meet a closed store, and to end after the shift. */
  closedStops: z.int(),
  pastShiftStops: z.int(),
  visits: z.array(
    visit.extend({
      storeName: z.string(),
      storeAddress: z.string(),

      coversForName: z.string().nullable(),
    }),
  ),
});
export type Route = z.infer<typeof route>;

/** What planning needs to know of a promoter. */
const routePromoter = user.pick({
  id: true,
  name: true,
  status: true,
  homeLat: true,
  homeLon: true,
  travelMode: true,
  shiftStart: true,
  shiftEnd: true,
  workDays: true,
  mealBreak: true,
  weeklyLimitMin: true,
});
export type RoutePromoter = z.infer<typeof routePromoter>;

const routeDetail = route.extend({ promoter: routePromoter, stores: z.array(store) });
export type RouteDetail = z.infer<typeof routeDetail>;

const visitMinutes = z.int().min(1).max(LONGEST_VISIT_MIN);
const templateIds = z
  .array(id)
  .max(LIMITS.templatesPerStop)
  .overwrite((ids) => [...new Set(ids)]);

export const stopPlan = z.object({ storeId: id, templateIds, plannedMin: visitMinutes });
export type StopPlan = z.infer<typeof stopPlan>;

export const newStop = stopPlan.extend({
  templateIds: templateIds.default([]),
  plannedMin: visitMinutes.default(DEFAULT_VISIT_MIN),
});

/** What the office says about one stop on one day. Copies and repeats leave it out. */
export const stopRemarks = z.object({
  note: text(NOTE_LENGTH).nullish(),
  /** The phone offers it before the other pending stops. */
  doNext: z.boolean().optional(),
});
export type StopRemarks = z.infer<typeof stopRemarks>;

export const remarkedStop = newStop.extend(stopRemarks.shape);

/** A kept stop carries its visit's id, and keeps whatever it does not name. */
const editedStop = stopPlan
  .partial()
  .extend({ ...stopRemarks.shape, id: id.optional(), storeId: id });

/** Without a start point, or with null, a day starts at home or else at its first stop. */
export const startFields = {
  startLat: latitude.nullish(),
  startLon: longitude.nullish(),
  startTime: timeOfDay.nullish(),
};

export const wholeStart = z.refine<{ startLat?: number | null; startLon?: number | null }>(
  ({ startLat, startLon }) => typeof startLat === typeof startLon,
  {
    path: ["startLat"],
    ...explain({
      en: "Give both the latitude and the longitude of the start.",
      pt: "Informe a latitude e a longitude do ponto de partida.",
    }),
  },
);

export const listRoutes = defineEndpoint({
  method: "GET",
  path: "/routes",
  summary: "List routes by date and promoter's name; a promoter gets their own published ones",
  access: "member",
  query: pageQuery.extend(
    z.object({ date: day, from: day, to: day, promoterId: id, supervisorId: id }).partial().shape,
  ),
  response: pageOf(route),
});

export const getRoute = defineEndpoint({
  method: "GET",
  path: "/routes/:id",
  summary: "One route, with its promoter and stores",
  access: "member",
  params: byId,
  response: routeDetail,
});

export const createRoute = defineCreate({
  method: "POST",
  path: "/routes",
  summary: "Plan a promoter's day as a draft",
  access: "office",
  body: z
    .object({
      promoterId: id,
      date: day,
      ...startFields,
      stops: z.array(remarkedStop).max(LIMITS.stopsPerRoute).default([]),
    })
    .check(wholeStart),
  response: routeDetail,
  status: 201,
});

export const updateRoute = defineEndpoint({
  method: "PATCH",
  path: "/routes/:id",
  summary: "Edit or reassign a route; worked stops stay behind when its promoter or date changes",
  access: "office",
  write: "change",
  params: byId,
  body: z
    .object({
      version: z.int32(),
      promoterId: id.optional(),
      date: day.optional(),
      ...startFields,
      stops: z.array(editedStop).max(LIMITS.stopsPerRoute).optional(),
    })
    .check(wholeStart),
  response: routeDetail,
});

export const deleteRoute = defineDelete({
  method: "DELETE",
  path: "/routes/:id",
  summary: "Delete a route on which no work was done",
  access: "office",
  params: byId,
});

export const publishRoute = defineChange({
  method: "POST",
  path: "/routes/:id/publish",
  summary: "Send a draft to its promoter",
  access: "office",
  params: byId,
  response: routeDetail,
});

export const unpublishRoute = defineEndpoint({
  ...publishRoute,
  path: "/routes/:id/unpublish",
  summary: "Take a route back to draft, until its first check-in",
});

export const movedStops = z.object({
  moved: z.int(),
  /** Stops that nobody took, or for which the other route had no room. They stay where they were. */
  unplaced: z.array(
    z.object({ visitId: id, routeId: id, date: day, storeId: id, storeName: z.string() }),
  ),
  /** Drafts that took published stops. No phone has those stops until the draft is published. */
  drafts: z.array(z.object({ routeId: id, date: day, promoterName: z.string() })),
});
export type MovedStops = z.infer<typeof movedStops>;

export const slot = z.object({ promoterId: id, date: day });

export const moveRoute = defineChange({
  method: "POST",
  path: "/routes/:id/move",
  summary: "Move a route's pending stops to another promoter or day, joining any route there",
  access: "office",
  params: byId,
  body: slot,
  /** `routeId` is the route that took them. */
  response: movedStops.extend({ routeId: id }),
});

export const copyRoute = defineCreate({
  method: "POST",
  path: "/routes/:id/copy",
  summary: "Copy a route to a free day, as a draft",
  access: "office",
  params: byId,
  body: slot,
  response: routeDetail,
  status: 201,
});

export const addStop = defineCreate({
  method: "POST",
  path: "/visits",
  summary: "Add a stop at the end of a route",
  access: "office",
  body: remarkedStop.extend({ routeId: id }),
  response: visit,
  status: 201,
});

export const updateStop = defineChange({
  method: "PATCH",
  path: "/visits/:id",
  summary:
    "Change a pending stop, by its route's `version`; once published, another store or route makes it a new visit",
  access: "office",
  params: byId,
  body: stopPlan.extend({ ...stopRemarks.shape, routeId: id }).partial(),
  response: visit,
});

export const removeStop = defineDelete({
  method: "DELETE",
  path: "/visits/:id",
  summary: "Take a pending or waiting stop off its route, by that route's `version`",
  access: "office",
  params: byId,
});
