import type { StopPlan } from "@shelftrail/domain/api/routes";
import { addDays, daysBetween, daysOf, mondayOf, weekdayOf } from "@shelftrail/domain/rules/dates";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { windowBetween, windowsOn } from "@shelftrail/domain/rules/hours";
import type { Travel } from "@shelftrail/domain/rules/legs";
import type { DayRange } from "@shelftrail/domain/rules/periods";
import { isWorked } from "@shelftrail/domain/rules/routePlan";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { statement, type Tx } from "../../db/transaction";
import { mapGently } from "../../jobs/batches";
import { slotKey, type RoutePlan } from "../../routes/plan";
import type { TeamDay, TeamPlan, TeamPromoter, TeamStore, TeamTask } from "../../solver/team/task";
import type { Calendar } from "./calendar";
import { aheadOf } from "./dayChange";

/** Work that is to be done `times` more times, each on another of `dates`. */
export interface Wanted extends StopPlan {
  /** Names the work. The same in another period has the same name. */
  line: string;
  times: number;
  dates: string[];
  /** The days that have it already. */
  servedOn: string[];
  doNext?: boolean;
}

/** What is to be placed, and where it may go. */
export interface Placing extends DayRange {
  calendar: Calendar;
  wanted: Wanted[];
  plans: RoutePlan[];
  travelOf(promoterId: string): Travel;
  /** Promoters by store. */
  usual: Map<string, string[]>;
  balance: boolean;
  /** A day that is used only where it is clearly the best. */
  doubtful?(plan: RoutePlan): boolean;
}

export const HABIT_DAYS = 28;

const selectUsual = statement<{ storeId: string; promoterIds: string[] }>(`
  select store_id as "storeId", json_agg(distinct coalesce(covers_for, promoter_id)) as "promoterIds"
  from visits where store_id = any ($1::uuid[]) and date between $2 and $3 and not cancelled
  group by store_id`);

/** Whose own stops each of these stores is in a range. */
export async function loadUsual(tx: Tx, work: readonly StopPlan[], { from, to }: DayRange) {
  const rows = await tx.run(selectUsual, [
    [...new Set(work.map(({ storeId }) => storeId))],
    from,
    to,
  ]);
  return new Map(rows.map(({ storeId, promoterIds }) => [storeId, promoterIds]));
}

/** A placing in the solver's terms, and the way to read the solver's routes. */
export async function taskOf(placing: Placing) {
  const { from, to, calendar, wanted, plans, usual, balance } = placing;
  const dates = daysOf(from, to);
  const dayOf = (date: string) => daysBetween(from, date);
  const promoterIds = [...new Set(plans.map(({ promoterId }) => promoterId))];
  const storeIndexes = new Map<string, number>();

  function stopOf({ storeId, templateIds, plannedMin }: StopPlan) {
    const store = storeIndexes.get(storeId) ?? storeIndexes.size;
    storeIndexes.set(storeId, store);
    return { store, templateIds, plannedMin };
  }

  function teamDay(plan: RoutePlan): TeamDay {
    const { start, startsAtFirstStop, startMin } = aheadOf(calendar, plan);
    const lastWorked = plan.stops.findLastIndex(isWorked);
    const firstFree = lastWorked + (plan.stops[lastWorked + 1]?.doNext ? 2 : 1);
    const stops = plan.stops.flatMap((stop, index) =>
      isWorked(stop) ? [] : { ...stopOf(stop), first: index < firstFree },
    );
    return {
      day: dayOf(plan.date),
      week: Math.floor(daysBetween(mondayOf(from), plan.date) / 7),
      start: startsAtFirstStop ? null : start,
      startMin,
      stops,
      worked: plan.stops.length - stops.length,
      doubtful: placing.doubtful?.(plan) ?? false,
    };
  }

  const needs = await mapGently(wanted, (work) => ({
    ...stopOf(work),
    first: work.doNext,
    line: work.line,
    times: work.times,
    days: work.dates.map(dayOf),
    servedOn: work.servedOn.map(dayOf),
  }));
  const days = await mapGently(plans, (plan) => ({ plan, day: teamDay(plan) }));
  const promoters = [...groupBy(days, ({ plan }) => plan.promoterId).values()].map((theirs) =>
    teamPromoter(
      placing,
      theirs[0].plan,
      dates,
      theirs.map(({ day }) => day),
    ),
  );
  const weekdays = dates.slice(0, 7).map(weekdayOf);
  const stores = [...storeIndexes.keys()].map((storeId): TeamStore => {
    const { lat, lon, hours } = calendar.facts.store(storeId);
    return {
      lat,
      lon,
      week: weekdays.map((weekday) => windowsOn(hours, weekday)),
      usual: usual.get(storeId)?.map((id) => promoterIds.indexOf(id)) ?? [],
    };
  });

  const planOn = new Map(plans.map((plan) => [slotKey(plan), plan]));
  function read({ promoter, day, added }: TeamPlan["routes"][number]) {
    const plan = planOn.get(slotKey({ promoterId: promoterIds[promoter], date: dates[day] }));
    if (!plan) throw new Error("The solver used a day that it was not given");
    return { plan, added: added.map(({ need, after }) => ({ ...wanted[need], after })) };
  }

  const task: TeamTask = { days: dates.length, promoters, stores, needs, balance };
  return { task, read };
}

function teamPromoter(
  { from, calendar, travelOf }: Placing,
  anyPlan: RoutePlan,
  dates: string[],
  days: TeamDay[],
): TeamPromoter {
  const { promoterId } = anyPlan;
  const { shiftStart, shiftEnd } = calendar.facts.promoter(promoterId);
  const [shiftStartMin, shiftEndMin] = windowBetween(shiftStart, shiftEnd);
  const elsewhere = dates.flatMap((date, index) =>
    days.some(({ day }) => day === index)
      ? []
      : (calendar.plannedMinOn({ promoterId, date }) ?? []),
  );
  return {
    travel: travelOf(promoterId),
    shiftEndMin,
    mealBreak: calendar.facts.dayOf(anyPlan).mealBreak,
    days,
    minutesLeft: Array.from({ length: Math.max(...days.map(({ week }) => week)) + 1 }, (_, week) =>
      calendar.minutesLeft({ promoterId, date: addDays(from, 7 * week) }),
    ),
    busy: {
      min: sumOf(elsewhere, (min) => min),
      shiftMin: elsewhere.length * (shiftEndMin - shiftStartMin),
    },
  };
}
