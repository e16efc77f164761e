import { z } from "zod";
import { day, id, instant } from "./fields";
import { stepType } from "./templates";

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

export const visit = z.object({
  id,
  routeId: id,
  promoterId: id,
  date: day,
  storeId: id,
  /** Its place on the route, from 1. */
  seq: z.int(),
  plannedMin: z.int(),
  /** Expected arrival as `HH:MM`. */
  plannedArrival: z.string().nullable(),
  templateIds: z.array(id),
  status: visitStatus,
  /** Taken off its route after it was published. It still takes its promoter's work. */
  cancelled: z.boolean(),
  flags: z.array(visitFlag),
  checkInAt: instant.nullable(),
  checkInLat: z.number().nullable(),
  checkInLon: z.number().nullable(),
  checkInAccuracyM: z.number().nullable(),
  checkInDistM: z.int().nullable(),
  outsideRadius: z.boolean(),
  checkOutAt: instant.nullable(),
  skippedAt: instant.nullable(),
  skipReason: z.string().nullable(),
  /** The times above are the phone's. These are when the check-in, and the check-out or skip, arrived. */
  checkInReceivedAt: instant.nullable(),
  endReceivedAt: instant.nullable(),
  /** Rises with every change to the visit, so that a phone can tell the newer of two copies. */
  revision: z.int(),
});
export type Visit = z.infer<typeof visit>;

export const answeredVisit = visit.extend({ answers: z.array(answer) });
export type AnsweredVisit = z.infer<typeof answeredVisit>;
