import { z } from "zod";
import { LIMITS } from "../limits";
import { explain } from "../validation";
import { defineEndpoint } from "./endpoint";
import { closeException, exception } from "./exceptions";
import { day, id, pageOf, pageQuery } from "./fields";
import { listedVisit, photoMatch, stepPhoto } from "./history";
import type { ExceptionKind } from "./visits";

/** The flags that bear on whether a visit's work can be believed and billed. */
export const REVIEWED_KINDS: ExceptionKind[] = [
  "photo_reused",
  "photo_old",
  "mock_location",
  "outside_radius",
  "no_position",
  "weak_position",
  "left_far",
  "short_visit",
  "left_open",
  "clock_wrong",
  "unplanned",
  "off_plan",
  "after_deactivation",
];

const visitToReview = listedVisit.extend({
  /** Its open flags. None means that it is in the sample. */
  exceptions: z.array(exception),
  photos: z.array(stepPhoto),
  matches: z.array(photoMatch),
});
export type VisitToReview = z.infer<typeof visitToReview>;

export const listReview = defineEndpoint({
  method: "GET",
  path: "/review",
  summary:
    "The ended visits with open flags, newest day first, then a sample of the last week's others",
  access: "office",
  query: pageQuery.extend({
    supervisorId: id.optional(),
    from: day.optional(),
    to: day.optional(),
  }),
  response: pageOf(visitToReview).extend({ flagged: z.int(), sampled: z.int() }),
});

const verdict = z.object({
  visitId: id,
  exceptionIds: z
    .array(id)
    .max(REVIEWED_KINDS.length)
    .describe("The flags that you saw, which close"),
  voidTemplateIds: z.array(id).max(100).default([]),
  hidePhotoIds: z.array(id).max(500).default([]),
});
export type Verdict = z.input<typeof verdict>;

export const reviewVisits = defineEndpoint({
  method: "POST",
  path: "/review",
  summary: "Take visits off the review list: as they are, or with tasks voided or photos hidden",
  access: "office",
  write: "repeatable",
  slow: true,
  body: closeException.body
    .extend({ verdicts: z.array(verdict).min(1).max(LIMITS.pageSize) })
    .refine(
      ({ note, verdicts }) =>
        Boolean(note) ||
        verdicts.every((each) => each.voidTemplateIds.length + each.hidePhotoIds.length === 0),
      {
        path: ["note"],
        ...explain({ en: "Tell the promoter why.", pt: "Diga ao promotor o motivo." }),
      },
    ),
});
