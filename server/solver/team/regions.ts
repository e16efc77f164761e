import type { Point } from "@shelftrail/domain/rules/geo";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { sumOf } from "@shelftrail/domain/rules/sum";
import type { Layout } from "./model";
import type { TeamTask } from "./task";

type Plans = Layout["plans"];

/** Where a promoter works, or else lives. */
function centreOf({ stores, promoters }: TeamTask, { promoter, days }: Plans[number]): Point {
  const worked: Point[] = days.flat().map(({ store }) => stores[store]);
  const places =
    worked.length > 0
      ? worked
      : [promoters[promoter].days.at(0)?.start ?? stores[promoter % stores.length]];
  return {
    lat: sumOf(places, ({ lat }) => lat) / places.length,
    lon: sumOf(places, ({ lon }) => lon) / places.length,
  };
}

/** Halves the team so many times, each cut across the one before. */
function halve(task: TeamTask, layout: Layout, times: number, angle: number): Layout[] {
  if (times === 0) return [layout];
  const narrowing = Math.cos((task.stores[0].lat * Math.PI) / 180);
  const along = ({ lat, lon }: Point) => lat * Math.sin(angle) + lon * narrowing * Math.cos(angle);
  const sorted = layout.plans
    .map((plan) => ({ plan, at: along(centreOf(task, plan)) }))
    .sort((a, b) => a.at - b.at);
  const middle = Math.floor(sorted.length / 2);
  const loose = groupBy(layout.loose, ({ store }) => along(task.stores[store]) < sorted[middle].at);
  return [sorted.slice(0, middle), sorted.slice(middle)].flatMap((half, side) =>
    halve(
      task,
      { plans: half.map(({ plan }) => plan), loose: loose.get(side === 0) ?? [] },
      times - 1,
      angle + Math.PI / 2,
    ),
  );
}

/** A store with new work in two regions rests for the round, since neither could see what the other does. */
export function cut(task: TeamTask, layout: Layout, halvings: number, angle: number): Layout[] {
  const parts = halve(task, layout, halvings, angle);
  const storesOf = ({ plans, loose }: Layout) =>
    [...loose, ...plans.flatMap(({ days }) => days.flat())].flatMap(({ store, units }) =>
      units.length > 0 ? store : [],
    );
  const regionsOf = groupBy(
    parts.flatMap((part) => [...new Set(storesOf(part))]),
    (store) => store,
  );
  const resting = [...regionsOf].flatMap(([store, regions]) => (regions.length > 1 ? store : []));
  return parts.map((part) => ({ ...part, resting }));
}

export const merged = (parts: Layout[]): Layout => ({
  plans: parts.flatMap(({ plans }) => plans).sort((a, b) => a.promoter - b.promoter),
  loose: parts.flatMap(({ loose }) => loose),
});
