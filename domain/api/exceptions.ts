import { z } from "zod";
import { LIMITS } from "../limits";
import { defineProblem } from "../problem";
import { defineEndpoint } from "./endpoint";
import { byId, day, id, instant, pageOf, pageQuery, queryFlag, sentInstant, text } from "./fields";
import { stepType } from "./steps";
import { answerValue, exceptionKind, visit } from "./visits";

/** What tells a store from its chain's others: its address, or else its code. */
export const branch = z.string().nullable();

export const refusedType = z.enum([
  "checkin",
  "undo_checkin",
  "answer",
  "product",
  "not_done",
  "checkout",
  "skip",
  "read",
]);

/** What a promoter had entered in a change that the server refused, as far as it can be read. */
const refusedChange = z.object({
  type: refusedType.nullable(),
  at: instant.nullable(),
  stepLabel: z.string().nullable(),
  stepType: stepType.nullable(),
  /** An answer, or the reason for a skip. */
  value: answerValue,
  /** Far past any limit, and so not read. */
  tooLarge: z.boolean(),
  /** Why it was refused, in the reader's language. */
  refusal: z.string(),
});
export type RefusedChange = z.infer<typeof refusedChange>;

/** What of its visit's record an exception rests on. */
export const evidence = visit.pick({
  plannedMin: true,
  checkInAt: true,
  checkInAccuracyM: true,
  checkOutAt: true,
  leftAt: true,
  endDistM: true,
  skipNote: true,
});

export const exception = z.object({
  id,
  kind: exceptionKind,
  /** Null, like the store, when a refused change named no visit of its promoter's. */
  visitId: id.nullable(),
  storeName: z.string().nullable(),
  storeAddress: z.string().nullable(),
  promoterId: id,
  promoterName: z.string(),
  date: day,
  raisedAt: instant,
  checkInDistM: z.int().nullable(),
  skipReason: z.string().nullable(),
  evidence: evidence.nullable(),
  refused: refusedChange.nullable(),
  /** The refused work of a second phone, which `GET /visits/:id/second-record` shows. */
  secondRecord: z.boolean(),
  closedAt: instant.nullable(),
  /** Null on a closed exception when later work from the phone settled it. */
  closedBy: id.nullable(),
  closedByName: z.string().nullable(),
  note: z.string().nullable(),
});
export type Exception = z.infer<typeof exception>;

const exceptionFilter = z.object({
  kind: exceptionKind.optional(),
  supervisorId: id.optional(),
  promoterId: id.optional(),
  storeId: id.optional(),
  /** The days of their visits. */
  from: day.optional(),
  to: day.optional(),
});
export type ExceptionFilter = z.output<typeof exceptionFilter>;

export const listExceptions = defineEndpoint({
  method: "GET",
  path: "/exceptions",
  summary: "List the open exceptions, or the closed ones, newest first",
  access: "office",
  query: pageQuery.extend({ closed: queryFlag.default(false), ...exceptionFilter.shape }),
  response: pageOf(exception).extend({
    total: z.int().optional().describe("On the first page of the open ones"),
  }),
});

export const closeException = defineEndpoint({
  method: "POST",
  path: "/exceptions/:id/close",
  summary: "Close an exception, with a note",
  access: "office",
  write: "repeatable",
  params: byId,
  body: z.object({ note: text(1000).optional() }),
  response: exception,
});

export const closeExceptions = defineEndpoint({
  method: "POST",
  path: "/exceptions/close",
  summary:
    "Close many exceptions with one note: those listed, or all that match a filter but for second records",
  access: "office",
  write: "repeatable",
  body: closeException.body.extend({
    exceptions: z.union([
      z.array(id).min(1).max(LIMITS.pageSize),
      exceptionFilter.extend({
        raisedUntil: sentInstant.describe("When the newest one that you saw was raised"),
      }),
    ]),
  }),
  response: z.object({ closed: z.int() }),
});

export const exceptionClosed = defineProblem("exception_closed", 409, {
  en: "This exception is already closed.",
  pt: "Esta ocorrência já foi encerrada.",
});
