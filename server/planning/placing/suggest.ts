import { promoterAbsent } from "@shelftrail/domain/api/absences";
import { notFound } from "@shelftrail/domain/api/problems";
import { UNPLACED_REASONS, type UnplacedCause } from "@shelftrail/domain/api/proposals";
import { pastDay, stopGone, storeNotFound } from "@shelftrail/domain/api/routeProblems";
import { suggestPlacements, type SuggestionBody } from "@shelftrail/domain/api/suggestions";
import { LATE_AFTER_MIN } from "@shelftrail/domain/rules/attention";
import { addDays } from "@shelftrail/domain/rules/dates";
import type { Point } from "@shelftrail/domain/rules/geo";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { minutesOf } from "@shelftrail/domain/rules/hours";
import { checkRange, laterOf } from "@shelftrail/domain/rules/repeating";
import { isWorked } from "@shelftrail/domain/rules/routePlan";
import { bestPosition } from "@shelftrail/domain/rules/schedule";
import { loadCompany } from "../../accounts/records";
import type { Tx } from "../../db/transaction";
import { handle } from "../../http/handler";
import { slotKey, type RoutePlan, type Slot } from "../../routes/plan";
import { planTeam } from "../../solver/team/planTeam";
import { loadCalendar, type Calendar } from "./calendar";
import { aheadOf, pendingOf, withWork } from "./dayChange";
import { describeSuggestion, type Choice } from "./describe";
import { presentAt, type Present } from "./present";
import { loadShortlist } from "./shortlist";
import { HABIT_DAYS, loadUsual, taskOf, type Placing, type Wanted } from "./task";

/** How many promoters are tried for each visit: at first, and for those that found no room. */
const CIRCLES = [15, 150];
const STEPS_A_VISIT = 50;
const MOST_STEPS = 1500;
const HELPED_BY_MORE_PROMOTERS: UnplacedCause[] = [
  "shifts_full",
  "weekly_limit",
  "not_next",
  "out_of_reach",
];

/** A visit to place. Its `line` is its id. */
interface Loose extends Wanted, Point {
  date: string;
  /** The day that it is leaving. */
  leaves?: Slot;
  /** A promoter knows of it, or is to at once. */
  published: boolean;
  chosenId?: string;
}

async function loadLoose({ db }: Tx, body: SuggestionBody, today: string): Promise<Loose[]> {
  const visits = await db
    .selectFrom("visits")
    .select([
      "id",
      "promoterId",
      "date",
      "storeId",
      "templateIds",
      "plannedMin",
      "published",
      "status",
    ])
    .where((eb) => eb("id", "=", eb.fn.any(eb.val(body.visitIds))))
    .orderBy("date")
    .orderBy("promoterId")
    .orderBy("seq")
    .execute();
  if (visits.length < body.visitIds.length) throw notFound();
  if (visits.some(({ status }) => status === "done" || status === "checked_in")) throw stopGone();
  const all = [
    ...visits.map(({ promoterId, ...visit }) => ({
      ...visit,
      leaves: { promoterId, date: visit.date },
    })),
    ...body.stops.map((stop) => ({ ...stop, date: today, published: true })),
  ];
  const stores = await db
    .selectFrom("stores")
    .select(["id", "lat", "lon"])
    .where((eb) => eb("id", "=", eb.fn.any(eb.val(all.map(({ storeId }) => storeId)))))
    .execute();

  return all.map(({ id: line, ...visit }) => {
    const store = stores.find(({ id }) => id === visit.storeId);
    if (!store) throw storeNotFound();
    const date = body.date ?? laterOf(visit.date, today);
    const chosenId = body.chosen.find(({ visitId }) => visitId === line)?.promoterId;
    const { lat, lon } = store;
    return { ...visit, lat, lon, line, times: 1, date, dates: [date], servedOn: [], chosenId };
  });
}

/** Someone who should have begun by now may not be working at all. */
function hasNotShownUp({ present, routeOn }: Calendar, day: Slot) {
  const route = day.date === present.today ? routeOn(day) : undefined;
  const expected =
    route?.published && !route.stops.some(isWorked) && route.stops.at(0)?.plannedArrival;
  return Boolean(expected && minutesOf(expected) + LATE_AFTER_MIN < present.minute);
}

/** Where a visit goes in the day of someone who was chosen for it, whether or not it fits. */
function forcedInto({ calendar, travelOf }: Placing, plan: RoutePlan, visit: Loose) {
  const day = { ...aheadOf(calendar, plan), ...travelOf(plan.promoterId) };
  const [stop] = calendar.facts.dayOf({ ...plan, stops: [visit] }).stops;
  const passedOver = pendingOf({
    ...plan,
    stops: plan.stops.slice(0, plan.stops.findLastIndex(isWorked) + 1),
  });
  const after = visit.doNext ? passedOver.length : bestPosition(day, stop, passedOver.length);
  return withWork(plan, [{ ...visit, after }]);
}

type Terms = Pick<Placing, "from" | "to" | "usual">;

async function placeAmong(
  tx: Tx,
  present: Present,
  loose: Loose[],
  shortlisted: Slot[],
  terms: Terms,
) {
  const forced = loose.flatMap((visit) =>
    visit.chosenId ? { visit, slot: { promoterId: visit.chosenId, date: visit.date } } : [],
  );
  const slots = [...shortlisted, ...forced.map(({ slot }) => slot)];
  const calendar = await loadCalendar(tx, present, { slots, work: loose, fill: true });
  const { facts } = calendar;
  const open = shortlisted.filter(calendar.takesWork);
  const travelOf = await calendar.travelAmong(slots.map(calendar.planOn), loose);
  const changed = new Map<string, RoutePlan>();
  const planOn = (slot: Slot) => changed.get(slotKey(slot)) ?? calendar.planOn(slot);
  const urgent = loose.some(({ published }) => published);
  const placing = (wanted: Loose[]): Placing => ({
    ...terms,
    calendar,
    wanted,
    plans: open.map(planOn),
    travelOf,
    balance: false,
    doubtful: (day) =>
      (urgent && calendar.routeOn(day)?.published === false) || hasNotShownUp(calendar, day),
  });

  const choices: Choice[] = [...forced];
  for (const { visit, slot } of forced) {
    facts.checkAssignable(slot.promoterId);
    if (calendar.isAbsent(slot)) throw promoterAbsent(facts.promoter(slot.promoterId));
    changed.set(slotKey(slot), forcedInto(placing([]), planOn(slot), visit));
  }
  const rest = loose.filter(({ chosenId }) => !chosenId);
  const { task, read } = await taskOf(placing(rest));
  const solved = planTeam(task, Math.min(MOST_STEPS, STEPS_A_VISIT * (rest.length - 1)));
  for (const { plan, added } of solved.routes.map(read)) {
    changed.set(slotKey(plan), withWork(plan, added));
    choices.push(...added.map((visit) => ({ visit, slot: plan })));
  }
  return {
    unplaced: solved.unplaced.map(({ need, cause }) => ({ visit: rest[need], cause })),
    describe: () => describeSuggestion(placing(loose), [...changed.values()], choices),
  };
}

export const suggest = handle(suggestPlacements, async ({ tx, body, now, language }) => {
  const present = presentAt((await loadCompany(tx)).timezone, now);
  if (body.date && body.date < present.today) throw pastDay();
  const loose = await loadLoose(tx, body, present.today);
  if (loose.length === 0)
    return { placed: [], unplaced: [], days: [], distanceBasis: "straight" as const };
  const dates = loose.map(({ date }) => date).sort();
  const range = { from: dates[0], to: dates[dates.length - 1] };
  checkRange(range);

  const usual = await loadUsual(tx, loose, { ...range, from: addDays(range.from, -HABIT_DAYS) });
  const left = new Set(loose.flatMap(({ leaves }) => (leaves ? slotKey(leaves) : [])));
  const shortlisted = new Map<string, Slot>();
  async function attempt(visits: Loose[], circle: number) {
    for (const [date, some] of groupBy(visits, (visit) => visit.date)) {
      const around = await loadShortlist(tx, present, date, body.supervisorId);
      for (const slot of some.flatMap((visit) => around(visit, circle, usual.get(visit.storeId))))
        if (!left.has(slotKey(slot))) shortlisted.set(slotKey(slot), slot);
    }
    return placeAmong(tx, present, loose, [...shortlisted.values()], { ...range, usual });
  }

  let outcome = await attempt(loose, CIRCLES[0]);
  const stuck = outcome.unplaced.filter(({ cause }) => HELPED_BY_MORE_PROMOTERS.includes(cause));
  if (stuck.length > 0)
    outcome = await attempt(
      stuck.map(({ visit }) => visit),
      CIRCLES[1],
    );
  return {
    ...(await outcome.describe()),
    unplaced: outcome.unplaced.map(({ visit, cause }) => ({
      visitId: visit.line,
      date: visit.date,
      cause,
      reason: UNPLACED_REASONS[cause][language],
    })),
  };
});
