import { today as todayReply, type Today } from "@shelftrail/domain/api/today";
import { tolerant } from "@shelftrail/domain/api/tolerant";
import type { AnsweredVisit } from "@shelftrail/domain/api/visits";
import { addDays, dayIn, daysBetween, MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { barsCheckIn } from "@shelftrail/domain/rules/visitWork";
import { visitIdOf, type OutboxItem, type RecordOf, type StepOfVisit } from "./format";
import { layOver, newestOf, type Stop, type StopBasis } from "./stop";
import { isSecondRecord } from "./unsent";

const CLOCK_SLACK_MS = 60 * MINUTE_MS;

/** What the phone knows that the cached plan may not. */
export interface OwnWork {
  items: OutboxItem[];
  started: RecordOf<"started">[];
  confirmed: RecordOf<"confirmed">[];
  /** The steps whose typed text is not an answer yet. */
  drafts: StepOfVisit[];
}

export interface Agenda {
  stops: ReadonlyMap<string, Stop>;
  /** Visits whose records have served: all is sent, and a later day's plan no longer has them. */
  spentIds: string[];
  /** Items that were refused, and that the office has since accepted. They can be dismissed. */
  acceptedIds: string[];
}

const anyPlan = tolerant(todayReply);
const readPlans = new WeakMap<Today, Today>();

/** A reply of `GET /today` as this app can use it, whether a newer server gave it or an older app cached it. */
export function readPlan(reply: Today | undefined) {
  if (!reply) return undefined;
  const plan = readPlans.get(reply) ?? anyPlan.safeParse(reply).data;
  if (plan) readPlans.set(reply, plan).set(plan, plan);
  return plan;
}

/** The company's date. A phone whose calendar is wrong counts the days since the server last gave it. */
export function companyDay(
  zone: string,
  phoneDay: string,
  plan?: { date: string; fetchedAt: number },
) {
  if (!plan) return phoneDay;
  const clockAgrees = [-CLOCK_SLACK_MS, CLOCK_SLACK_MS].some(
    (slack) => dayIn(zone, plan.fetchedAt + slack) === plan.date,
  );
  const since = daysBetween(clockAgrees ? plan.date : dayIn(zone, plan.fetchedAt), phoneDay);
  return addDays(plan.date, Math.max(0, since));
}

/** For a visit that was started elsewhere, the versions that its work cites. */
function templatesFor(visit: AnsweredVisit, plan: Today) {
  const work = [...visit.answers, ...visit.tasks];
  const ids =
    visit.tasks.length > 0 ? visit.tasks.map((task) => task.templateId) : visit.templateIds;
  return ids.flatMap((id) => {
    const cited = work.find(({ templateId }) => templateId === id)?.templateVersion;
    return (
      plan.earlierTemplates.find((earlier) => earlier.id === id && earlier.version === cited) ??
      plan.templates.find((current) => current.id === id) ??
      []
    );
  });
}

function plannedStops(plan: Today | undefined) {
  const planned = new Map<string, StopBasis>();
  if (!plan) return planned;
  const stores = new Map(plan.stores.map((store) => [store.id, store]));
  for (const held of [...plan.routes.flatMap((route) => route.visits), ...plan.otherVisits]) {
    const store = stores.get(held.storeId);
    if (store) planned.set(held.id, { held, store, templates: templatesFor(held, plan) });
  }
  return planned;
}

/** In the order of each group's first item. Document reads are under null. */
export const itemsByVisit = (items: readonly OutboxItem[]) => groupBy(items, visitIdOf);

const sameList = (a: readonly unknown[], b: readonly unknown[]) =>
  a.length === b.length && a.every((each, i) => each === b[i]);

const acceptedAt = ({ held, unsent }: Stop) =>
  unsent
    .filter(isSecondRecord)
    .map(({ id }) => id)
    .filter((id) => held.decisions.some(({ clientIds }) => clientIds?.includes(id)));

const lastAgendaOf = new WeakMap<Today, Agenda>();

/**
 * The server's last state with the outbox laid over it. A stop that has not changed since the
 * last call is the same object, so that its row need not be drawn again.
 */
export function buildAgenda(reply: Today | undefined, work: OwnWork, zone: string): Agenda {
  const plan = readPlan(reply);
  const previous = plan && lastAgendaOf.get(plan);
  const bases = plannedStops(plan);
  const unsentOf = itemsByVisit(work.items);
  const confirmed = new Map(work.confirmed.map((record) => [record.id, record]));
  const draftsOf = groupBy(work.drafts, ({ visitId }) => visitId);
  const spentIds = [];

  for (const { id, at, visit, store, undone, ...shown } of work.started) {
    const planned = bases.get(id);
    const { templates } = undone && planned ? planned : shown;
    const planIsLater = plan && plan.date > dayIn(zone, confirmed.get(id)?.at ?? at);
    if (planned) bases.set(id, { ...planned, held: newestOf(planned.held, visit), templates });
    else if (planIsLater && !unsentOf.has(id)) spentIds.push(id);
    else bases.set(id, { held: visit, store, templates });
  }

  const stops = new Map<string, Stop>();
  for (const [id, basis] of bases) {
    const held = newestOf(basis.held, confirmed.get(id)?.visit);
    const unsent = unsentOf.get(id) ?? [];
    const drafts = draftsOf.get(id) ?? [];
    const before = previous?.stops.get(id);
    const unchanged =
      before?.held === held &&
      before.store === basis.store &&
      sameList(before.templates, basis.templates) &&
      sameList(before.unsent, unsent) &&
      sameList(before.drafts, drafts);
    stops.set(id, unchanged ? before : layOver({ ...basis, held }, unsent, drafts));
  }
  const agenda = { stops, spentIds, acceptedIds: [...stops.values()].flatMap(acceptedAt) };
  if (plan) lastAgendaOf.set(plan, agenda);
  return agenda;
}

/** A day's route in order, and the visits that were worked that day but have left it. */
export function stopsOn(date: string, plan: Today | undefined, { stops }: Agenda) {
  const route = plan?.routes.find((each) => each.date === date);
  const onRoute = route?.visits.flatMap(({ id }) => stops.get(id) ?? []) ?? [];
  const offRoute = [...stops.values()].filter(
    (stop) =>
      stop.visit.date === date &&
      !onRoute.includes(stop) &&
      (stop.visit.status !== "pending" || stop.unsent.length > 0),
  );
  return { route, onRoute, offRoute };
}

/** The open visit that must end before a check-in at this stop. */
export const stopInTheWay = ({ visit }: Stop, { stops }: Agenda, today: string) =>
  [...stops.values()].find(
    (other) => other.visit.id !== visit.id && barsCheckIn(other.visit, visit, today),
  );
