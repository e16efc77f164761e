import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { id, instant, pageOf, pageQuery } from "./fields";

export const LOGGED_ACTIONS = {
  people: ["invited", "person_changed", "team_imported", "deleted", "erased"],
  access: [
    "deactivated",
    "reactivated",
    "signed_out",
    "access_link_made",
    "client_link_made",
    "client_link_revoked",
  ],
  badges: ["badge_revoked", "badge_renewed", "badge_reissued", "photo_approved"],
  settings: ["settings_changed"],
  pay: [
    "rates_changed",
    "month_closed",
    "work_accepted",
    "task_voided",
    "task_restored",
    "minutes_corrected",
    "photo_hidden",
    "photo_shown",
  ],
} as const;

export const logTopic = z.enum(["people", "access", "badges", "settings", "pay"]);

const loggedAction = z.enum(Object.values(LOGGED_ACTIONS).flat());
export type LoggedAction = z.infer<typeof loggedAction>;

/** By field. One that identifies a person has neither value, so that an erased account leaves none. */
const fieldChanges = z.record(
  z.string(),
  z.object({ from: z.unknown().optional(), to: z.unknown().optional() }),
);
export type FieldChanges = z.infer<typeof fieldChanges>;

const logEntry = z.object({
  id: z.int(),
  at: instant,
  action: loggedAction,
  actorId: id,
  actorName: z.string(),
  /** The person whom it concerns. One who was deleted has a pseudonym and no id. */
  userId: id.nullable(),
  userName: z.string().nullable(),
  visitId: id.nullable(),
  changes: fieldChanges,
  note: z.string().nullable(),
});
export type LogEntry = z.infer<typeof logEntry>;

export const listLog = defineEndpoint({
  method: "GET",
  path: "/audit",
  summary: "Who changed people, access, badges, settings and what affects pay; newest first",
  access: "admin",
  query: pageQuery.extend({
    topic: logTopic.optional(),
    userId: id.optional().describe("What this person did, and what was done to them"),
  }),
  response: pageOf(logEntry),
});
