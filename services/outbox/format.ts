import { store, template } from "@shelftrail/domain/api/records";
import { change } from "@shelftrail/domain/api/sync";
import { tolerant } from "@shelftrail/domain/api/tolerant";
import { answeredVisit } from "@shelftrail/domain/api/visits";
import { LANGUAGES } from "@shelftrail/domain/language";
import { z } from "zod";

// Phones hold records in this format across app updates: see docs/offline.md before changing it.

export const FORMAT = 1;
export const FAILURES_BEFORE_FLAG = 5;

/** Sending again would meet the same, so it is left to the user. */
const LASTING_CAUSES = ["refused", "file_gone", "blocked"] as const;

/** Why an item is still here. `code` and `message` are the server's own. */
const trouble = z.object({
  cause: z.enum(["no_reply", "server_error", "foreign_reply", ...LASTING_CAUSES]),
  code: z.string().optional(),
  message: z.string().optional(),
});
export type Trouble = z.infer<typeof trouble>;

const queued = z.object({
  /** A change's client id, or a photo's media id. */
  id: z.string(),
  /** Rises with each item, also when the phone's clock is set back. */
  order: z.number(),
  at: z.string(),
  failures: z.int(),
  trouble: trouble.optional(),
});

/** `title` names a document that was read. */
const changeItem = queued.extend({
  kind: z.literal("change"),
  // Most starts find no change waiting, and need not build its schema.
  change: z.lazy(() => change),
  title: z.string().optional(),
  /** It kept failing while the server answered otherwise, so other visits' work may overtake it. */
  stuck: z.boolean().optional(),
});
export type ChangeItem = z.infer<typeof changeItem>;

const stepOfVisit = z.object({ visitId: z.string(), templateId: z.string(), stepId: z.string() });
export type StepOfVisit = z.infer<typeof stepOfVisit>;

const photoFacts = z.object({
  takenAt: z.string().nullish(),
  source: z.enum(["camera", "gallery"]).optional(),
});

/** One that backs a reason has an empty `stepId`, and for a skip an empty `templateId` too. */
const photoItem = queued.extend({
  kind: z.literal("photo"),
  ...stepOfVisit.shape,
  ...photoFacts.shape,
});
export type PhotoItem = z.infer<typeof photoItem>;

export type OutboxItem = ChangeItem | PhotoItem;

const shownStore = store.pick({
  id: true,
  name: true,
  chain: true,
  address: true,
  lat: true,
  lon: true,
  pinConfirmed: true,
  radiusM: true,
  hours: true,
  contact: true,
  phone: true,
  entryNotes: true,
});
export type ShownStore = z.infer<typeof shownStore>;

const shownTemplate = template.pick({
  id: true,
  name: true,
  brand: true,
  brandId: true,
  version: true,
  steps: true,
});
export type ShownTemplate = z.infer<typeof shownTemplate>;

const heldVisit = z.object({ id: z.string(), at: z.string(), visit: answeredVisit });

/** The kinds of record, each stored under `shelftrail.outbox.<user>.<kind>.<id>`. */
export const RECORDS = {
  /** Work that the server has not confirmed. */
  item: z.lazy(() => z.discriminatedUnion("kind", [changeItem, photoItem])),
  /** A visit as it was shown when work on it began, whatever the office changes later. */
  started: tolerant(
    heldVisit.extend({
      store: shownStore,
      templates: z.array(shownTemplate),
      /** Its check-in was taken back, so its tasks follow the plan again. */
      undone: z.boolean().optional(),
    }),
  ),
  /** A visit as the last sync reply gave it. */
  confirmed: tolerant(heldVisit),
  /** What is typed in a field that has not been left yet. */
  draft: stepOfVisit.extend({ id: z.string(), text: z.string(), language: z.enum(LANGUAGES) }),
  /** The step for which the camera is open, and then the photos that are being filed under it. */
  camera: stepOfVisit.extend({
    id: z.string(),
    photoIds: z.array(z.string()),
    facts: z.array(photoFacts).optional(),
  }),
  /** A photo that the server has. Its file stays, to be shown, until the visit is forgotten. */
  copy: z.object({ id: z.string(), visitId: z.string() }),
};
export type Kind = keyof typeof RECORDS;
export type RecordOf<K extends Kind> = z.infer<(typeof RECORDS)[K]>;

type ItemState = "waiting" | "flagged" | "refused";

export function stateOf({ trouble, failures }: OutboxItem): ItemState {
  if (LASTING_CAUSES.some((cause) => cause === trouble?.cause)) return "refused";
  return failures >= FAILURES_BEFORE_FLAG ? "flagged" : "waiting";
}

/** Null for the reading of a document. */
export function visitIdOf(item: OutboxItem): string | null {
  if (item.kind === "photo") return item.visitId;
  return item.change.type === "read" ? null : item.change.visitId;
}
