import type { StopPlan } from "@shelftrail/domain/api/routes";
import type { TravelMode } from "@shelftrail/domain/api/users";
import { workingTimeOf } from "@shelftrail/domain/api/workingTime";
import { addDays, mondayOf, weekdayOf } from "@shelftrail/domain/rules/dates";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { clockTime, windowBetween } from "@shelftrail/domain/rules/hours";
import { distinctPoints, type Travel } from "@shelftrail/domain/rules/legs";
import { startOf } from "@shelftrail/domain/rules/routePlan";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { loadCompany } from "../../accounts/records";
import { statement, type Tx } from "../../db/transaction";
import { inBatches } from "../../jobs/batches";
import { roadTables } from "../../roads/tables";
import { loadAbsences } from "../../routes/cover";
import { idsOf, readRoutes } from "../../routes/held";
import { newPlan, slotKey, type StoredRoute, type RoutePlan, type Slot } from "../../routes/plan";
import { loadPlanFacts } from "../../routes/planFacts";
import type { Present } from "./present";

const selectHeads = statement<Slot & { id: string; min: number }>(`
  select id, promoter_id as "promoterId", date, planned_min as min from routes
  where promoter_id = any ($1::uuid[]) and date between $2 and $3 and not deleted
    and (status <> 'draft' or date >= $4)`);

const START_STEP_MIN = 5;
const DAY_MIN = 1440;

interface Scope {
  /** The days that may be given work. */
  slots: readonly Slot[];
  work: readonly StopPlan[];
  /** Whether those that have a route may too. */
  fill: boolean;
}

export type Calendar = Awaited<ReturnType<typeof loadCalendar>>;

export const weekKey = ({ promoterId, date }: Slot) => promoterId + mondayOf(date);

const NOBODY = "00000000-0000-0000-0000-000000000000";

/** The facts about some promoters, and of work that is nobody's yet. */
export const loadWorkFacts = (tx: Tx, promoterIds: string[], stops: readonly StopPlan[]) =>
  loadPlanFacts(tx, [
    { promoterId: NOBODY, stops },
    ...promoterIds.map((promoterId) => ({ promoterId })),
  ]);

/** What is settled already on some promoters' days: routes, absences, holidays and hours worked. */
export async function loadCalendar(tx: Tx, present: Present, { slots, work, fill }: Scope) {
  const { today } = present;
  const promoterIds = [...new Set(slots.map(({ promoterId }) => promoterId))];
  const dates = [...new Set(slots.map(({ date }) => date))].sort();
  const weeks = [mondayOf(dates[0] ?? today), addDays(mondayOf(dates.at(-1) ?? today), 6)];
  const [heads, absenceOn, company] = await Promise.all([
    tx.run(selectHeads, [promoterIds, ...weeks, today]),
    loadAbsences({ tx, today }),
    loadCompany(tx),
  ]);
  const headOn = new Map(heads.map((head) => [slotKey(head), head]));
  const headsByWeek = groupBy(heads, weekKey);

  const routes = new Map<string, StoredRoute>();
  const fillable = slots.flatMap(
    (slot) => (fill && slot.date >= today && headOn.get(slotKey(slot))) || [],
  );
  for (const batch of inBatches(idsOf(fillable)))
    for (const route of await readRoutes(tx, batch)) routes.set(slotKey(route), route);
  const planned = [...routes.values()].flatMap(({ stops }) => stops);
  const facts = await loadWorkFacts(tx, promoterIds, [...work, ...planned]);

  /** A new route for today starts now, if its shift has begun. */
  function freeDay(slot: Slot) {
    const { shiftStart, shiftEnd } = facts.promoter(slot.promoterId);
    const [opens, closes] = windowBetween(shiftStart, shiftEnd);
    const now =
      slot.date === today ? Math.ceil(present.minute / START_STEP_MIN) * START_STEP_MIN : 0;
    return {
      over: now >= Math.min(closes, DAY_MIN),
      startTime: now > opens ? clockTime(now) : null,
    };
  }

  const isAbsent = (slot: Slot) => absenceOn(slot) !== undefined;

  /** A published route makes a work day of any day. */
  const works = (slot: Slot) =>
    routes.get(slotKey(slot))?.published ||
    (facts.promoter(slot.promoterId).workDays.includes(weekdayOf(slot.date)) &&
      !company.holidays.includes(slot.date));

  return {
    present,
    facts,
    isAbsent,
    works,
    routeOn: (slot: Slot) => routes.get(slotKey(slot)),
    plannedMinOn: (slot: Slot) => headOn.get(slotKey(slot))?.min,

    planOn: (slot: Slot): RoutePlan =>
      routes.get(slotKey(slot)) ??
      newPlan({ ...slot, startTime: freeDay(slot).startTime, published: false, stops: [] }),

    takesWork: (slot: Slot) =>
      slot.date >= today &&
      (fill || !headOn.has(slotKey(slot))) &&
      !facts.whyNotAssignable(slot.promoterId) &&
      works(slot) &&
      !isAbsent(slot) &&
      !freeDay(slot).over,

    /** What the weekly limit leaves of this day's week, beside the routes that it has. */
    minutesLeft(slot: Slot) {
      const { weeklyLimitMin } = workingTimeOf(company, facts.promoter(slot.promoterId));
      return (
        (weeklyLimitMin ?? Infinity) - sumOf(headsByWeek.get(weekKey(slot)) ?? [], ({ min }) => min)
      );
    },

    /** Finds how each promoter travels among the places of these plans and of this work. */
    async travelAmong(plans: readonly RoutePlan[], more: readonly StopPlan[]) {
      const modeOf = (promoterId: string) => facts.promoter(promoterId).travelMode;
      const placesOf = (stops: readonly StopPlan[]) =>
        stops.map(({ storeId }) => facts.store(storeId));
      const wanted = [...groupBy(plans, ({ promoterId }) => modeOf(promoterId))].map(
        ([travelMode, some]) => ({
          travelMode,
          points: distinctPoints([
            ...placesOf(more),
            ...some.flatMap(({ stops }) => placesOf(stops)),
            ...some.flatMap(
              ({ start, promoterId }) => startOf(start, facts.promoter(promoterId), []) ?? [],
            ),
          ]),
        }),
      );
      const tables = await roadTables(tx, wanted);
      const travels: Partial<Record<TravelMode, Travel>> = {};
      return (promoterId: string): Travel => {
        const travelMode = modeOf(promoterId);
        const roads = tables[wanted.findIndex((table) => table.travelMode === travelMode)];
        return (travels[travelMode] ??= { travelMode, speeds: company.speeds[travelMode], roads });
      };
    },
  };
}
