import type { RouteStatus } from "@shelftrail/domain/api/routes";
import type { UserStatus } from "@shelftrail/domain/api/users";
import type { ExceptionKind, TaskOutcome, VisitStatus } from "@shelftrail/domain/api/visits";
import type { Tone } from "./theme";

export const VISIT_TONES: Record<VisitStatus, Tone> = {
  pending: "neutral",
  checked_in: "info",
  done: "success",
  skipped: "warning",
  missed: "error",
};

export const OUTCOME_TONES: Record<TaskOutcome, Tone> = {
  pending: "neutral",
  done: "success",
  not_done: "warning",
  missed: "error",
  voided: "error",
};

export const ROUTE_TONES: Record<RouteStatus | "ended", Tone> = {
  draft: "neutral",
  published: "info",
  in_progress: "waiting",
  done: "success",
  ended: "error",
};

export const USER_TONES: Record<UserStatus, Tone> = {
  pending: "waiting",
  active: "success",
  inactive: "neutral",
};

export const EXCEPTION_TONES: Record<ExceptionKind, Tone> = {
  outside_radius: "warning",
  pin_unconfirmed: "waiting",
  skipped: "warning",
  no_position: "warning",
  mock_location: "error",
  clock_wrong: "warning",
  synced_late: "info",
  off_plan: "waiting",
  left_open: "warning",
  after_deactivation: "error",
  refused_change: "error",
  weak_position: "waiting",
  left_far: "warning",
  short_visit: "warning",
  photo_old: "warning",
  photo_reused: "warning",
  unplanned: "info",
  pin_moved: "info",
};
