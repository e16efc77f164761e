import { DEFAULT_VISIT_MIN } from "../api/routes";
import type { AnsweredVisit, Visit, VisitWork } from "../api/visits";
import { taskOf, type TaskTemplate } from "./tasks";

export const NOT_ENDED = {
  checkOutAt: null,
  leftAt: null,
  skippedAt: null,
  skipReason: null,
  skipNote: null,
  skipPhotoId: null,
  endLat: null,
  endLon: null,
  endAccuracyM: null,
  endDistM: null,
  endReceivedAt: null,
};

export const NOT_BEGUN: VisitWork = {
  status: "pending",
  flags: [],
  checkInAt: null,
  checkInLat: null,
  checkInLon: null,
  checkInAccuracyM: null,
  checkInDistM: null,
  outsideRadius: false,
  checkInReceivedAt: null,
  ...NOT_ENDED,
};

/** A visit that its promoter adds, before its check-in. */
export const unplannedVisit = (
  where: Pick<Visit, "id" | "promoterId" | "date" | "storeId">,
  templates: readonly TaskTemplate[],
): AnsweredVisit => ({
  ...where,
  routeId: null,
  seq: 0,
  plannedMin: DEFAULT_VISIT_MIN,
  plannedArrival: null,
  templateIds: templates.map(({ id }) => id),
  note: null,
  doNext: false,
  coversFor: null,
  replacedBy: null,
  cancelled: false,
  onPlan: false,
  ...NOT_BEGUN,
  minutesInStore: null,
  correctedMin: null,
  hiddenPhotoIds: [],
  decisions: [],
  revision: 0,
  tasks: templates.map((template) => taskOf({ tasks: [] }, template)),
  answers: [],
});
