import type { Decision, TaskedVisit } from "@shelftrail/domain/api/visits";

/** A decision of the office that still stands, and why it was made. */
export type Ruling = { note: string } & (
  | { kind: "voided"; task: string }
  | { kind: "minutes"; minutes: number }
  | { kind: "photoHidden" | "accepted" }
);

export function rulingsOf(visit: TaskedVisit): Ruling[] {
  const { decisions, tasks, correctedMin, hiddenPhotoIds } = visit;
  const noteOn = (kind: Decision["kind"], subjectId?: string) =>
    decisions
      .filter((each) => each.kind === kind && (each.mediaId ?? each.templateId) === subjectId)
      .at(-1)?.note ?? "";

  const rulings: Ruling[] = tasks
    .filter(({ outcome }) => outcome === "voided")
    .map(({ name, templateId }) => ({
      kind: "voided",
      task: name,
      note: noteOn("void", templateId),
    }));
  if (correctedMin !== null)
    rulings.push({ kind: "minutes", minutes: correctedMin, note: noteOn("minutes") });
  for (const id of hiddenPhotoIds)
    rulings.push({ kind: "photoHidden", note: noteOn("hide_photo", id) });
  if (decisions.some(({ kind }) => kind === "accept_work"))
    rulings.push({ kind: "accepted", note: noteOn("accept_work") });
  return rulings;
}
