import { DEFAULT_VISIT_MIN, type StopPlan } from "@shelftrail/domain/api/routes";
import { LIMITS } from "@shelftrail/domain/limits";
import { weekdayOf } from "@shelftrail/domain/rules/dates";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { fallsOn, mostStopsOnOneDate, stopsTogether } from "@shelftrail/domain/rules/repeating";
import { joinedWork } from "@shelftrail/domain/rules/routePlan";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { beatOf } from "./cycle";
import type { WantedRow } from "./wantedRows";
import type { Occasion } from "./words";

/** A repeating day or a dated one, as it is stored. */
export interface HeldDay extends Occasion {
  id?: string;
  endsOn?: string | null;
  stops: readonly StopPlan[];
}

/** One visit that the sheet asks for. */
export interface Visit extends Occasion {
  row: WantedRow;
  endsOn?: string;
  /** Its row gives the first or last day, and so belongs to no repeating day that has others. */
  isBounded: boolean;
  order?: number;
  minutes?: number;
}

/** The visits that make one stop, and the stop that they were. */
export interface Call {
  visits: Visit[];
  was?: StopPlan;
  stop: StopPlan;
}

export interface MergedDay {
  /** A new day has no id. */
  held: HeldDay;
  calls: Call[];
  stops: StopPlan[];
  removed: StopPlan[];
  /** Not in the sheet, and kept all the same. */
  spared: StopPlan[];
}

export interface MergeRules {
  spares(stop: StopPlan): boolean;
  /** The sheet only adds, so a stop also keeps the tasks that it has. */
  onlyAdds: boolean;
  tasksInWords(ids: readonly string[]): string;
  /** The stop that a store's new visit has moved from, whose tasks and minutes it keeps. */
  movedFrom(storeId: string): StopPlan | undefined;
  /** For a new stop whose row names none. */
  defaultTasks(): string[];
}

const occasionKey = ({ date, everyWeeks }: Occasion) =>
  everyWeeks ? beatOf(date, everyWeeks) : date;

function stopOf(visits: readonly Visit[], was: StopPlan | undefined, rules: MergeRules): StopPlan {
  const storeId = visits[0].row.store.id;
  const usual = was ?? rules.movedFrom(storeId);
  const written = visits
    .map(({ row, minutes }) => ({
      templateIds: row.templateIds ?? [],
      plannedMin: minutes ?? DEFAULT_VISIT_MIN,
    }))
    .reduce(joinedWork);
  // Templates may share a name, so tasks that read the same stay the same.
  const hasTasks =
    visits.some(({ row }) => row.templateIds) &&
    (!was || rules.tasksInWords(was.templateIds) !== rules.tasksInWords(written.templateIds));
  if (
    was &&
    rules.onlyAdds &&
    hasTasks &&
    was.templateIds.some((id) => !written.templateIds.includes(id))
  )
    return {
      ...was,
      ...joinedWork(was, { ...written, plannedMin: visits[0].minutes ? written.plannedMin : 0 }),
    };
  return {
    ...was,
    storeId,
    templateIds: hasTasks ? written.templateIds : (usual?.templateIds ?? rules.defaultTasks()),
    plannedMin: ((visits.every(({ minutes }) => !minutes) && usual) || written).plannedMin,
  };
}

/** Rows for one store and day make one stop, as when each brand has its row, unless they number two calls. */
function intoCalls(visits: Visit[], heldStops: number): Visit[][] {
  if (visits.length === 1) return [visits];
  const tasks = new Set(visits.map(({ row }) => row.templateIds?.join()));
  return heldStops > 1 || tasks.size === 1
    ? [...groupBy(visits, ({ order }) => order).values()]
    : [visits];
}

/** Without an order in the sheet, stops stay as they are, which someone may have optimized. */
function ordered(held: HeldDay, calls: readonly Call[], spared: readonly StopPlan[]): StopPlan[] {
  const isNumbered = calls.some(({ visits }) => visits[0].order !== undefined);
  const LAST = Number.MAX_SAFE_INTEGER;
  const rankOf = ({ visits, was }: Call) =>
    isNumbered ? (visits[0].order ?? LAST) : was ? held.stops.indexOf(was) : LAST;
  const stops = calls
    .toSorted((a, b) => rankOf(a) - rankOf(b) || a.visits[0].row.row - b.visits[0].row.row)
    .map(({ stop }) => stop);
  for (const stop of spared) stops.splice(held.stops.indexOf(stop), 0, stop);
  return stops;
}

/** Lays the visits of one rhythm or date over the days that have it. */
function mergeOccasion(days: HeldDay[], visits: readonly Visit[], rules: MergeRules): MergedDay[] {
  const callsOn = new Map(days.map((day): [HeldDay, Call[]] => [day, []]));
  const claimed = new Set<StopPlan | undefined>();
  const alike = groupBy(
    visits,
    ({ row, isBounded, date, endsOn }) => row.store.id + (isBounded ? date + endsOn : ""),
  );

  for (const same of alike.values()) {
    const [{ row, isBounded, date, everyWeeks, endsOn = null }] = same;
    const fitting = [...callsOn.keys()].filter(
      (day) => !isBounded || (day.date === date && (day.endsOn ?? null) === endsOn),
    );
    const holding = fitting.flatMap((day) =>
      day.stops.flatMap((was) =>
        was.storeId === row.store.id && !claimed.has(was) ? { day, was } : [],
      ),
    );
    const home = fitting.find((day) => isBounded || !day.endsOn) ?? {
      date,
      everyWeeks,
      endsOn,
      stops: [],
    };
    for (const [i, call] of intoCalls(same, holding.length).entries()) {
      const { day = home, was } = holding.at(i) ?? {};
      claimed.add(was);
      callsOn
        .set(day, callsOn.get(day) ?? [])
        .get(day)
        ?.push({ visits: call, was, stop: stopOf(call, was, rules) });
    }
  }

  return [...callsOn].map(([held, calls]) => {
    const missing = groupBy(
      held.stops.filter((stop) => !claimed.has(stop)),
      rules.spares,
    );
    const [spared = [], removed = []] = [missing.get(true), missing.get(false)];
    return { held, calls, spared, removed, stops: ordered(held, calls, spared) };
  });
}

const rhythmOf = ({ held: { date, everyWeeks = 1, endsOn = null }, stops }: MergedDay) => ({
  weekday: weekdayOf(date),
  everyWeeks,
  startsOn: date,
  endsOn,
  stops,
});

/** What one promoter's visits make of their days. */
export function mergePlan(
  held: readonly HeldDay[],
  visits: readonly Visit[],
  rules: MergeRules,
): MergedDay[] {
  const [heldOn, visitsOn] = [groupBy(held, occasionKey), groupBy(visits, occasionKey)];
  const keysOf = (some: readonly Occasion[]) => [...new Set(some.map(occasionKey))];
  const repeating = keysOf([...held, ...visits].filter(({ everyWeeks }) => everyWeeks)).flatMap(
    (key) => mergeOccasion(heldOn.get(key) ?? [], visitsOn.get(key) ?? [], rules),
  );

  // Beside repeating rows, a dated one is a visit more on that day.
  const dated = keysOf(visits.filter(({ everyWeeks }) => !everyWeeks)).flatMap((date) => {
    const stops = stopsTogether(repeating.map(rhythmOf).filter((day) => fallsOn(day, date)));
    const spares = repeating.length > 0 ? () => true : rules.spares;
    const merged = mergeOccasion(heldOn.get(date) ?? [{ date, stops }], visitsOn.get(date) ?? [], {
      ...rules,
      spares,
    });
    return repeating.length > 0 ? merged.map((day) => ({ ...day, spared: [] })) : merged;
  });
  return [...repeating, ...dated];
}

/** The days that would give some route more stops, or some stop more tasks, than it can hold. */
export function overfullDays(days: readonly MergedDay[]): MergedDay[] {
  const sharing = groupBy(days, ({ held }) => (held.everyWeeks ? weekdayOf(held.date) : held.date));
  return [...sharing.values()].flatMap((same) => {
    const [first] = same.map(({ held }) => held.date).sort();
    const isOverfull =
      same.some(({ stops }) =>
        stops.some(({ templateIds }) => templateIds.length > LIMITS.templatesPerStop),
      ) ||
      (sumOf(same, ({ stops }) => stops.length) > LIMITS.stopsPerRoute &&
        mostStopsOnOneDate(same.map(rhythmOf), first) > LIMITS.stopsPerRoute);
    return isOverfull ? same : [];
  });
}
