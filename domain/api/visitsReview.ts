import { z } from "zod";
import { defineProblem } from "../problem";
import { defineEndpoint } from "./endpoint";
import { byId, filledText, id, text } from "./fields";
import { answeredVisit } from "./visits";

// What the office decides about a visit's record. The promoter sees each decision and its note.

const NOTE_LENGTH = 1000;
const MINUTES_A_DAY = 1440;

export const decisionNote = z.object({ note: filledText(NOTE_LENGTH) });
const anyNote = z.object({ note: text(NOTE_LENGTH).default("") });

const deciding = {
  method: "POST",
  access: "office",
  write: "repeatable",
  response: answeredVisit,
} as const;
const byTask = byId.extend({ templateId: id });
const byPhoto = byId.extend({ mediaId: id });

export const voidTask = defineEndpoint({
  ...deciding,
  path: "/visits/:id/tasks/:templateId/void",
  summary: "Void a done task, so that it is neither billed nor shown to its client",
  params: byTask,
  body: decisionNote,
});

export const restoreTask = defineEndpoint({
  ...deciding,
  path: "/visits/:id/tasks/:templateId/restore",
  summary: "Count a voided task as done again",
  params: byTask,
  body: decisionNote,
});

export const correctMinutes = defineEndpoint({
  ...deciding,
  path: "/visits/:id/minutes",
  summary: "Correct a visit's minutes in store; null goes back to the phone's",
  params: byId,
  body: decisionNote.extend({ minutes: z.int().min(0).max(MINUTES_A_DAY).nullable() }),
});

export const hidePhoto = defineEndpoint({
  ...deciding,
  path: "/visits/:id/photos/:mediaId/hide",
  summary: "Hide one of a visit's photos from clients",
  params: byPhoto,
  body: decisionNote,
});

export const showPhoto = defineEndpoint({
  ...deciding,
  path: "/visits/:id/photos/:mediaId/show",
  summary: "Show a hidden photo to clients again",
  params: byPhoto,
  body: decisionNote,
});

export const getSecondRecord = defineEndpoint({
  method: "GET",
  path: "/visits/:id/second-record",
  summary: "The work that arrived for a visit after another phone had ended it",
  access: "office",
  params: byId,
  response: z.object({
    /** The visit as that work tells it. */
    visit: answeredVisit,
    /** Only work on a skipped visit can be accepted, and only once. */
    acceptable: z.boolean(),
  }),
});

export const acceptSecondRecord = defineEndpoint({
  ...deciding,
  path: "/visits/:id/second-record/accept",
  summary: "Take that work into a skipped visit, and close its exception",
  params: byId,
  body: anyNote,
});

export const taskNotDone = defineProblem("task_not_done", 409, {
  en: "Only a task that was done can be voided or restored.",
  pt: "Só é possível anular ou restaurar uma tarefa concluída.",
});

export const noTimeInStore = defineProblem("no_time_in_store", 409, {
  en: "Minutes can be corrected once a visit with a check-in has ended or was left open.",
  pt: "Os minutos só podem ser corrigidos em uma visita com check-in que terminou ou ficou em aberto.",
});

export const nothingToAccept = defineProblem("nothing_to_accept", 409, {
  en: "This visit has no work waiting to be accepted.",
  pt: "Esta visita não tem trabalho aguardando aceite.",
});
