import { addDays, daysOf } from "@shelftrail/domain/rules/dates";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { commonBasis } from "@shelftrail/domain/rules/legs";
import { sumOf } from "@shelftrail/domain/rules/sum";
import type { ProposalResult, StoredRequest } from "../../db/tables/proposals";
import type { Tx } from "../../db/transaction";
import { mapGently } from "../../jobs/batches";
import type { TeamPlan } from "../../solver/team/task";
import { loadCalendar } from "../placing/calendar";
import {
  measure,
  outlineOf,
  pendingOf,
  positionOf,
  warningsOf,
  withWork,
} from "../placing/dayChange";
import type { Present } from "../placing/present";
import { HABIT_DAYS, loadUsual, taskOf } from "../placing/task";
import { loadWanted } from "./wanted";

/** A request in the solver's terms as things stand now, and the way to make a result of its plan. */
export async function prepare(tx: Tx, present: Present, request: StoredRequest) {
  const { from, to, promoterIds, fill } = request;
  const dates = daysOf(from, to);
  const slots = promoterIds.flatMap((promoterId) => dates.map((date) => ({ promoterId, date })));
  const { wanted, alreadyPlanned } = await loadWanted(tx, request, present.today);
  const [calendar, usual] = await Promise.all([
    loadCalendar(tx, present, { slots, work: wanted, fill }),
    loadUsual(tx, wanted, { from: addDays(from, fill ? -HABIT_DAYS : 0), to }),
  ]);
  const plans = (
    await mapGently(slots, (slot) => (calendar.takesWork(slot) ? calendar.planOn(slot) : []))
  ).flat();
  const travelOf = await calendar.travelAmong(plans, wanted);
  const balance = request.balance ?? plans.every(({ stops }) => stops.length === 0);
  const { task, read } = await taskOf({
    from,
    to,
    calendar,
    wanted,
    plans,
    travelOf,
    usual,
    balance,
  });

  /** No route is taken on trust: the schedule rule measures it. */
  function proposed(solved: TeamPlan["routes"][number]) {
    const { plan, added } = read(solved);
    const filled = withWork(plan, added);
    const [before, after] = [plan, filled].map((day) =>
      measure(calendar, day, travelOf(plan.promoterId)),
    );
    if (warningsOf(before, after, Infinity).length > 0)
      throw new Error("A planned route breaks the schedule rule");
    const route: ProposalResult["routes"][number] = {
      promoterId: plan.promoterId,
      date: plan.date,
      storeIds: filled.stops.map(({ storeId }) => storeId),
      plannedKm: after.whole.km,
      plannedMin: after.whole.min,
      endsAt: after.ahead.endsAt,
      waits: pendingOf(filled).flatMap(({ storeId }, index) => {
        const { waitMin, startsAt } = after.ahead.stops[index];
        return waitMin > 0 ? { storeId, waitMin, startsAt } : [];
      }),
      before: calendar.routeOn(plan) ? { ...outlineOf(before), published: plan.published } : null,
      added: added.map((work) => {
        const { line, storeId, templateIds, plannedMin } = work;
        return {
          line,
          storeId,
          templateIds,
          plannedMin,
          after: work.after,
          joins: positionOf(plan, work) >= 0,
        };
      }),
      pendingIds: pendingOf(plan).flatMap(({ id }) => id ?? []),
    };
    return { route, basis: after.whole.basis, metres: after.whole.metres };
  }

  async function resultOf({ routes, unplaced }: TeamPlan): Promise<ProposalResult> {
    const alike = groupBy(unplaced, ({ need, cause }) => wanted[need].line + cause);
    const days = await mapGently(routes, proposed);
    return {
      routes: days.map(({ route }) => route),
      distanceBasis: commonBasis(days),
      unplaced: [...alike.values()].map((periods) => {
        const [{ need, cause }] = periods;
        const { storeId, templateIds } = wanted[need];
        return { storeId, templateIds, cause, visits: sumOf(periods, ({ visits }) => visits) };
      }),
      alreadyPlanned,
    };
  }

  return { task, resultOf };
}
