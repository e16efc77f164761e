import {
  OTHERS_OFFERED,
  type ChangedDay,
  type PlacedVisit,
  type Taker,
} from "@shelftrail/domain/api/suggestions";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { commonBasis } from "@shelftrail/domain/rules/legs";
import { kmOf } from "@shelftrail/domain/rules/schedule";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { sameSlot, type RoutePlan, type Slot } from "../../routes/plan";
import { offersFor } from "../../solver/team/offers";
import { weekKey } from "./calendar";
import { measure, outlineOf, pendingOf, positionOf, warningsOf, withWork } from "./dayChange";
import { taskOf, type Placing, type Wanted } from "./task";

/** A visit, whose `line` is its id, and the day that is to take it. */
export interface Choice {
  visit: Wanted;
  slot: Slot;
}

/** What some choices do to the `changed` days, and who else could take each visit. The placing's plans hold them already. */
export async function describeSuggestion(
  placing: Placing,
  changed: RoutePlan[],
  choices: Choice[],
) {
  const { calendar, travelOf, wanted } = placing;
  const timed = (plan: RoutePlan) => measure(calendar, plan, travelOf(plan.promoterId));
  const who = ({ promoterId }: Slot) => ({
    promoterId,
    promoterName: calendar.facts.promoter(promoterId).name,
  });
  const { task, read } = await taskOf(placing);
  const offers = offersFor(task, OTHERS_OFFERED + 1);

  const othersFor = ({ visit, slot }: Choice) =>
    offers[wanted.findIndex(({ line }) => line === visit.line)]
      .map(read)
      .filter(({ plan }) => !sameSlot(plan, slot))
      .slice(0, OTHERS_OFFERED)
      .map(({ plan, added }): Taker => {
        const { whole, ahead } = timed(withWork(plan, added));
        return {
          ...who(plan),
          extraKm: kmOf(whole.metres - timed(plan).whole.metres),
          endsAt: ahead.endsAt,
        };
      });

  /** Each new stop is charged what it adds to those before it, so that the shares make up the day's extra km. */
  function placedOn(plan: RoutePlan): PlacedVisit[] {
    const { ahead } = timed(plan);
    const metresBefore = (end: number) =>
      timed({ ...plan, stops: plan.stops.filter(({ id }, at) => id || at < end) }).whole.metres;
    const theirs = choices.filter(({ slot }) => sameSlot(slot, plan));
    return theirs.map((choice) => {
      const position = positionOf(plan, choice.visit);
      const stop = plan.stops[position];
      const joins =
        Boolean(stop.id) || theirs.find(({ visit }) => visit.storeId === stop.storeId) !== choice;
      return {
        ...who(plan),
        visitId: choice.visit.line,
        date: plan.date,
        position,
        joins,
        extraKm: joins ? 0 : kmOf(metresBefore(position + 1) - metresBefore(position)),
        startsAt: ahead.stops[pendingOf(plan).indexOf(stop)].startsAt,
        endsAt: ahead.endsAt,
        others: othersFor(choice),
      };
    });
  }

  const measured = changed.map((plan) => ({
    plan,
    before: timed(calendar.planOn(plan)),
    after: timed(plan),
  }));
  const days = [...groupBy(measured, ({ plan }) => weekKey(plan)).values()].flatMap((week) =>
    week.map(({ plan, before, after }): ChangedDay => {
      const route = calendar.routeOn(plan);
      const addedElsewhere = sumOf(week, (day) =>
        day.plan === plan ? 0 : day.after.whole.min - day.before.whole.min,
      );
      const warnings = warningsOf(before, after, calendar.minutesLeft(plan) - addedElsewhere);
      return {
        ...who(plan),
        date: plan.date,
        draft: route?.published === false,
        startTime: route ? null : plan.startTime,
        before: route ? outlineOf(before) : null,
        after: outlineOf(after),
        warnings: calendar.works(plan) ? warnings : [...warnings, "day_off"],
      };
    }),
  );
  return {
    placed: changed.flatMap(placedOn),
    days,
    distanceBasis: commonBasis(measured.map(({ after }) => after.whole)),
  };
}
