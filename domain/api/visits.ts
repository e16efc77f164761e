import { z } from "zod";
import { day, id, instant } from "./fields";
import { observation } from "./observations";
import { stepType } from "./steps";

export const visitStatus = z.enum(["pending", "checked_in", "done", "skipped", "missed"]);
export type VisitStatus = z.infer<typeof visitStatus>;

/** What a supervisor should know about a visit. Each one raises an exception of its kind. */
const visitFlag = z.enum([
  "outside_radius",
  "pin_unconfirmed",
  "skipped",
  "no_position",
  "mock_location",
  "clock_wrong",
  "synced_late",
  "off_plan",
  "left_open",
  "after_deactivation",
  "pin_moved",
  "weak_position",
  "left_far",
  "short_visit",
  "photo_old",
  "photo_reused",
  "unplanned",
]);
export type VisitFlag = z.infer<typeof visitFlag>;

export const exceptionKind = z.enum([...visitFlag.options, "refused_change"]);
export type ExceptionKind = z.infer<typeof exceptionKind>;

/** A tick, a number, a text or chosen option, or media ids. Null takes an answer back. */
export const answerValue = z.union([
  z.boolean(),
  z.number(),
  z.string(),
  z.array(z.string()),
  z.null(),
]);
export type AnswerValue = z.infer<typeof answerValue>;

export const answer = z.object({
  id,
  visitId: id,
  templateId: id,
  templateVersion: z.int(),
  stepId: z.string(),
  label: z.string(),
  type: stepType,
  /** The step's place in its template, from 0. */
  position: z.int(),
  value: answerValue,
  /** The photos of `value` whose bytes the server has. */
  photoUrls: z.array(z.string()),
  answeredAt: instant,
  clientId: id,
});
export type Answer = z.infer<typeof answer>;

const taskOutcome = z.enum(["pending", "done", "not_done", "missed", "voided"]);
export type TaskOutcome = z.infer<typeof taskOutcome>;

/** One template at one visit, named and branded as the version that the phone showed. */
export const task = z.object({
  templateId: id,
  templateVersion: z.int(),
  name: z.string(),
  brand: z.string().nullable(),
  outcome: taskOutcome,
  /** Why it was not done. The note is internal. */
  reason: z.string().nullable(),
  note: z.string().nullable(),
  photoId: id.nullable(),
});
export type Task = z.infer<typeof task>;

/** Something that the office decided about a visit's record. */
export const decision = z.object({
  kind: z.enum(["void", "restore", "minutes", "hide_photo", "show_photo", "accept_work"]),
  at: instant,
  note: z.string(),
  templateId: id.optional(),
  mediaId: id.optional(),
  /** Null goes back to the phone's own. */
  minutes: z.int().nullish(),
  /** Of accepted work: its changes, and the reason of the skip that it replaced. */
  clientIds: z.array(id).optional(),
  skipReason: z.string().nullish(),
});
export type Decision = z.infer<typeof decision>;

/** What the office planned. */
const visitPlan = z.object({
  id,
  /** Null for a visit that its promoter added. */
  routeId: id.nullable(),
  promoterId: id,
  date: day,
  storeId: id,
  /** Its place on the route, from 1; 0 without a route. */
  seq: z.int(),
  plannedMin: z.int(),
  /** Expected arrival as `HH:MM`. */
  plannedArrival: z.string().nullable(),
  templateIds: z.array(id),
  /** The office's note to the promoter. */
  note: z.string().nullable(),
  doNext: z.boolean(),
  /** The promoter whose stop it usually is. */
  coversFor: id.nullable(),
  /** The visit that took over its work. */
  replacedBy: id.nullable(),
  /** Taken off its route after it was published. It still takes its promoter's work. */
  cancelled: z.boolean(),
  /** It is a stop of a published route. */
  onPlan: z.boolean(),
});

/** What a phone's changes write. */
export const visitWork = z.object({
  status: visitStatus,
  flags: z.array(visitFlag),
  checkInAt: instant.nullable(),
  checkInLat: z.number().nullable(),
  checkInLon: z.number().nullable(),
  checkInAccuracyM: z.number().nullable(),
  checkInDistM: z.int().nullable(),
  outsideRadius: z.boolean(),
  checkOutAt: instant.nullable(),
  /** When the promoter says that they left, if they checked out later. */
  leftAt: instant.nullable(),
  skippedAt: instant.nullable(),
  skipReason: z.string().nullable(),
  /** Internal, like a task's note. */
  skipNote: z.string().nullable(),
  skipPhotoId: id.nullable(),
  /** Where the check-out or skip was made, and how far that is from the store. */
  endLat: z.number().nullable(),
  endLon: z.number().nullable(),
  endAccuracyM: z.number().nullable(),
  endDistM: z.int().nullable(),
  /** The times above are the phone's. These are when the check-in, and the check-out or skip, arrived. */
  checkInReceivedAt: instant.nullable(),
  endReceivedAt: instant.nullable(),
});
export type VisitWork = z.infer<typeof visitWork>;

/** The one list of a visit's fields. Each is a column of `visits`, and the server's SQL is built from it. */
export const visit = z.object({
  ...visitPlan.shape,
  ...visitWork.shape,
  /** Null when unknown. It is `correctedMin` where the office gave that. */
  minutesInStore: z.int().nullable(),
  correctedMin: z.int().nullable(),
  /** Photos that clients do not see. */
  hiddenPhotoIds: z.array(id),
  /** Oldest first. */
  decisions: z.array(decision),
  /** Rises with every change to the visit, so that a phone can tell the newer of two copies. */
  revision: z.int(),
});
export type Visit = z.infer<typeof visit>;

export const taskedVisit = visit.extend({ tasks: z.array(task) });
export type TaskedVisit = z.infer<typeof taskedVisit>;

export const answeredVisit = taskedVisit.extend({
  answers: z.array(answer),
  /** They can be thousands, so only a visit's own page and an unfinished visit in Today carry them. */
  observations: z.array(observation).optional(),
});
export type AnsweredVisit = z.infer<typeof answeredVisit>;
