import type { UnplacedCause } from "@shelftrail/domain/api/proposals";
import type { Point } from "@shelftrail/domain/rules/geo";
import type { Travel } from "@shelftrail/domain/rules/legs";
import type { Work } from "@shelftrail/domain/rules/routePlan";
import type { DayPlan, DayStop } from "@shelftrail/domain/rules/schedule";

// Days count from 0, the first of the range. Promoters, stores and needs go by their place in the task.

export interface TeamStop extends Work {
  store: number;
  /** No other stop is put before it. */
  first?: boolean;
}

/** A day that can be given work, from where and when it still lies ahead. */
export interface TeamDay {
  day: number;
  /** Its place in its promoter's `minutesLeft`. */
  week: number;
  /** Without one, the day starts at its first stop. */
  start: Point | null;
  startMin: number;
  /** The stops that it has, which stay and keep their order. */
  stops: TeamStop[];
  /** How many stops it has behind it. */
  worked: number;
  /** It is given work only where it is clearly the best. */
  doubtful?: boolean;
}

export interface TeamPromoter extends Pick<DayPlan, "shiftEndMin" | "mealBreak"> {
  /** Those who travel alike share one. */
  travel: Travel;
  days: TeamDay[];
  /** By week: how much more travel and visits their weekly limit allows. */
  minutesLeft: number[];
  /** Their work in the range besides `days`, and the length of its shifts. */
  busy: { min: number; shiftMin: number };
}

export interface TeamStore extends Point {
  /** Its opening hours on each of the first seven days. Later weeks repeat them. */
  week: DayStop["windows"][];
  /** Who usually goes there, with -1 for someone outside the task. */
  usual: number[];
}

/** Some work that is to be done `times` more times, each on another of `days`. */
export interface TeamNeed extends TeamStop {
  times: number;
  days: number[];
  /** The days that have this work already, perhaps outside the range. */
  servedOn: number[];
  /** Needs that share it are the same work in different periods. */
  line: string;
}

export interface TeamTask {
  days: number;
  promoters: TeamPromoter[];
  stores: TeamStore[];
  needs: TeamNeed[];
  balance: boolean;
  /** In metres a second. By default each promoter's, from their speeds. */
  waitPrice?: number;
}

/** One visit of a need. It joins the day's stop at its store, or else follows `after` of the day's own stops. */
export interface Addition {
  need: number;
  after: number;
}

export interface TeamPlan {
  /** The days that gain work, with that work in visiting order. */
  routes: { promoter: number; day: number; added: Addition[] }[];
  unplaced: { need: number; visits: number; cause: UnplacedCause }[];
}
