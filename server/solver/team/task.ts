import type { UnplacedCause } from "@shelftrail/domain/api/proposals";
import type { Point } from "@shelftrail/domain/rules/geo";
import type { DayPlan, DayStop } from "@shelftrail/domain/rules/schedule";

// Days count from 0, the first of the range. Promoters and stores go by their place in the task.

export interface TeamPromoter extends Pick<
  DayPlan,
  "startMin" | "shiftEndMin" | "speeds" | "travelMode"
> {
  /** Without one, a day starts at its first stop. */
  home: Point | null;
  /** The days on which they can be given a route. */
  freeDays: number[];
  /** The routes that they have already, which count towards their workload. */
  busy: { days: number; min: number };
}

export interface TeamStore extends Point {
  plannedMin: number;
  /** The visits that it needs, with those that are planned already. */
  times: number;
  /** Its opening hours on each of the first seven days. Later weeks repeat them. */
  week: DayStop["windows"][];
  /** Visits on existing routes. `promoter` is -1 for someone outside the task. */
  planned: { day: number; promoter: number }[];
}

export interface TeamTask {
  days: number;
  promoters: TeamPromoter[];
  stores: TeamStore[];
  balance: boolean;
}

export interface TeamPlan {
  routes: {
    promoter: number;
    day: number;
    stores: number[];
    km: number;
    min: number;
    waits: { store: number; waitMin: number; startsAt: string }[];
  }[];
  unplaced: { store: number; visits: number; cause: UnplacedCause }[];
}
