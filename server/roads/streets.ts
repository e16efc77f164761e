import type { StreetLines } from "@shelftrail/domain/api/roads";
import type { TravelMode } from "@shelftrail/domain/api/users";
import type { Point } from "@shelftrail/domain/rules/geo";
import { legKey, packLine } from "@shelftrail/domain/rules/legsDrawn";
import type { Tx } from "../db/transaction";
import { roadsOf } from "./store";

export interface DayToDraw {
  travelMode: TravelMode;
  points: Point[];
}

export async function streetsOf(tx: Tx, days: readonly DayToDraw[]) {
  const roads = await roadsOf(tx);
  const lines: StreetLines = {};
  for (const { travelMode, points } of days) {
    for (const [leg, line] of (await roads?.path(points, travelMode))?.entries() ?? [])
      if (line) lines[legKey(points[leg], points[leg + 1])] = packLine(line);
  }
  return { lines };
}
