import { NOTE_LENGTH } from "@shelftrail/domain/api/routes";
import { joinedWork, type Work } from "@shelftrail/domain/rules/routePlan";
import { sameSlot, type Part, type PlannedStop, type RoutePlan, type Slot } from "./plan";

const workOf = ([{ templateIds, plannedMin }, ...rest]: readonly Part[]) =>
  rest.reduce<Work>(joinedWork, { templateIds, plannedMin });

/** Whose work a stop holds. Tasks and minutes that the office added since it was joined go to the first. */
export function partsOf({ parts, templateIds, plannedMin }: PlannedStop): Part[] {
  if (!parts || parts.length < 2) return [{ trail: [], ...parts?.at(0), templateIds, plannedMin }];
  const joined = workOf(parts);
  const added = templateIds.filter((id) => !joined.templateIds.includes(id));
  return parts.map((part, index) => {
    const kept = part.templateIds.filter((id) => templateIds.includes(id));
    if (index > 0) return { ...part, templateIds: kept };
    const minutes = Math.max(1, part.plannedMin + plannedMin - joined.plannedMin);
    return { ...part, templateIds: [...kept, ...added], plannedMin: minutes };
  });
}

/** The stop with just this work. There must be some. */
export const withParts = <Stop extends PlannedStop>(stop: Stop, parts: Part[]): Stop => ({
  ...stop,
  ...workOf(parts),
  parts,
});

export const mapParts = <Stop extends PlannedStop>(stop: Stop, change: (part: Part) => Part) => ({
  ...stop,
  parts: partsOf(stop).map(change),
});

/** A stop that becomes another visit. If a phone has had it, its work remembers that. */
export const leavingVisit = ({ published, ...stop }: PlannedStop): PlannedStop =>
  published
    ? mapParts(stop, (part) => ({ ...part, copyOf: [part.copyOf ?? [], stop.id ?? []].flat() }))
    : stop;

/** Keeps a stop that is added as "Do next" out of the usual plan. */
export const onceIfUrgent = (stop: PlannedStop) =>
  stop.doNext && !stop.id ? mapParts(stop, (part) => ({ ...part, once: true })) : stop;

/** One stop with the work and the remarks of both. */
export function joinStops(host: PlannedStop, guest: PlannedStop): PlannedStop {
  const notes = new Set([host, guest].flatMap(({ note }) => note?.split("\n") ?? []));
  return {
    ...withParts(host, [...partsOf(host), ...partsOf(guest)]),
    note: [...notes].join("\n").slice(0, NOTE_LENGTH),
    doNext: host.doNext || guest.doNext,
    generated: host.generated && guest.generated,
    moved: true,
  };
}

/** The day that some work, now on `holder`, is on in the usual plan. */
export const usualSlot = ({ trail }: Part, holder: Slot): Slot => trail.at(0) ?? holder;

/** Cuts the trail back when work returns to a day that is on it. */
export function arrivedOn(part: Part, slot: Slot): Part {
  const index = part.trail.findIndex((step) => sameSlot(step, slot));
  return index < 0 ? part : { ...part, trail: part.trail.slice(0, index) };
}

/** A stop's `parts` column: null unless there is something to remember. */
export function partsToStore(stop: PlannedStop, route: RoutePlan): Part[] | null {
  if (!stop.parts) return null;
  const parts = partsOf(stop).map((part) => {
    const { sent, ...rest } = arrivedOn(part, route);
    return sent && !route.published ? { ...rest, sent } : rest;
  });
  const remarkable = ({ trail, once, sent, copyOf }: Part) =>
    trail.length > 0 || once || sent || copyOf;
  return parts.some(remarkable) ? parts : null;
}

/** The first other promoter whose work these parts are. */
export const coveredPromoter = (parts: readonly Part[] | null | undefined, holderId: string) =>
  parts?.map(({ trail }) => trail.at(0)?.promoterId).find((id) => id && id !== holderId) ?? null;
