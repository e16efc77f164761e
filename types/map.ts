import type { StreetLines } from "@shelftrail/domain/api/roads";
import type { VisitStatus } from "@shelftrail/domain/api/visits";
import type { Point } from "@shelftrail/domain/rules/geo";

export interface MapArea {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface MapStop extends Point {
  id: string;
  number: number;
  status?: VisitStatus;
  label?: string;
  color?: string;
}

/** All that a map can show. */
export interface MapContent {
  stops?: readonly MapStop[];
  start?: Point | null;
  /** Where each of several people starts. */
  homes?: readonly (Point & { id: string; color: string; label: string })[];
  /** Left out, one line joins the start and the stops. */
  routes?: readonly { id: string; points: readonly Point[]; color?: string }[];
  /** The legs of those lines that are drawn along their streets. */
  streets?: StreetLines;
  pin?: (Point & { radiusM?: number }) | null;
  checkIns?: readonly (Point & { id: string; outside?: boolean; label?: string })[];
  stores?: readonly (Point & { id: string; name: string; pinConfirmed?: boolean })[];
  /** Stores, stops or check-ins that stand out. */
  selectedIds?: ReadonlySet<string>;
}
