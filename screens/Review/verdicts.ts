import type { Verdict, VisitToReview } from "@shelftrail/domain/api/review";
import { isOldPhoto } from "@shelftrail/domain/rules/flags";

export const accepted = ({ id, exceptions }: VisitToReview): Verdict => ({
  visitId: id,
  exceptionIds: exceptions.map((exception) => exception.id),
});

/** The photos that a flag is about. */
export const doubtedPhotos = (visit: VisitToReview) =>
  visit.photos.filter(
    ({ id, takenAt }) =>
      isOldPhoto(takenAt, visit) || visit.matches.some(({ photoId }) => photoId === id),
  );

/** A photo to hide or a task to void. */
export interface Target {
  id: string;
  label: string;
  brand?: string | null;
  url?: string;
  /** Ticked from the start. */
  suggested: boolean;
}

function photoTargets(visit: VisitToReview): Target[] {
  const doubted = doubtedPhotos(visit);
  const shown = visit.photos.filter(({ hidden }) => !hidden);
  const once = [...new Map(shown.map((photo) => [photo.id, photo])).values()];
  return once.map((photo) => ({
    ...photo,
    suggested: once.length === 1 || doubted.includes(photo),
  }));
}

function taskTargets(visit: VisitToReview): Target[] {
  const doubted = doubtedPhotos(visit).map(({ templateId }) => templateId);
  return visit.tasks
    .filter(({ outcome }) => outcome === "done")
    .map(({ templateId: id, name: label, brand }) => ({
      id,
      label,
      brand,
      suggested: doubted.length === 0 || doubted.includes(id),
    }));
}

/** What the office can do short of accepting a visit as it is. */
export const REMEDIES = {
  hide: { targetsOf: photoTargets, field: "hidePhotoIds", icon: "eye-off-outline" },
  void: { targetsOf: taskTargets, field: "voidTemplateIds", icon: "cancel" },
} as const;
export type Remedy = keyof typeof REMEDIES;

export const remediesFor = (visits: readonly VisitToReview[]) =>
  (["hide", "void"] as const).filter((remedy) =>
    visits.some((visit) => REMEDIES[remedy].targetsOf(visit).length > 0),
  );
