import { LIMITS } from "@shelftrail/domain/limits";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { assign } from "./plan";
import { crowd, measureCrowding } from "./spread";
import { isPlaced, joined, type Site, type Visit } from "./visit";

// Work for one store shares a stop wherever it can.

function together(host: Visit, guest: Visit): Visit | null {
  const stop = joined(host.stop, guest.stop);
  const possible =
    !(host.lines & guest.lines) && stop.templateIds.length <= LIMITS.templatesPerStop;
  return possible ? host.as(stop) : null;
}

function replace(host: Visit, guest: Visit, both: Visit): void {
  const { site } = host;
  const swapped = (visits: readonly Visit[]) =>
    visits.flatMap((visit) => (visit === guest ? [] : visit === host ? both : visit));
  [site.visits, site.kept] = [swapped(site.visits), swapped(site.kept)];
  site.served ||= both.kept;
  assign(both, host.tour);
  assign(host, null);
  both.tour?.follow(swapped(both.tour.visits));
}

/** The stop that a placed one would become with a loose visit's work, if its day has room. */
export function joinedIfRoom(host: Visit, guest: Visit): Visit | null {
  const [{ tour }, both] = [host, together(host, guest)];
  if (!tour || !both) return null;
  const { visits } = tour;
  tour.follow(visits.with(visits.indexOf(host), both));
  const fits = tour.keepsRules;
  tour.follow(visits);
  return fits ? both : null;
}

/** Joins one of a need's loose visits to a placed stop, on the best day that has room. */
function joinOne({ visits, kept }: Site, guests: Visit[]): Visit | undefined {
  const hosts = [...kept, ...visits];
  const pairs = guests.flatMap((guest, turn) => {
    const crowding = new Float64Array(guest.misfit.length);
    measureCrowding(guest, crowding);
    return hosts.flatMap((host) =>
      host.tour && crowding[host.tour.day] < Infinity
        ? { host, guest, turn, misfit: crowding[host.tour.day], room: host.tour.room }
        : [],
    );
  });
  pairs.sort((a, b) => a.misfit - b.misfit || a.turn - b.turn || b.room - a.room);
  for (const { host, guest } of pairs) {
    const both = joinedIfRoom(host, guest);
    if (!both) continue;
    replace(host, guest, both);
    return guest;
  }
}

/** Loose visits of one unit each, by need, the most frequent first. */
const looseByNeed = ({ visits }: Site) =>
  [
    ...groupBy(
      visits.filter((visit) => !isPlaced(visit)),
      ({ stop }) => stop.units[0].need,
    ).values(),
  ].sort((a, b) => b.length - a.length);

/** Joins a store's loose visits to the stops that go there anyway. */
export function joinStops(site: Site): void {
  for (const guests of looseByNeed(site)) {
    for (let guest; (guest = joinOne(site, guests));) guests.splice(guests.indexOf(guest), 1);
  }
}

/** Makes as few stops of a store's loose visits as their days and the `longest` visit allow. */
export function bundle(site: Site, longest: number): void {
  const hosts: Visit[] = [];
  for (const guest of looseByNeed(site).flat()) {
    const crowding = new Float64Array(guest.misfit.length);
    for (const { lines, misfit } of hosts)
      if (lines & guest.lines) crowd(crowding, misfit.indexOf(Math.min(...misfit)), guest.spacing);
    const [best] = hosts
      .flatMap((host) => {
        const both = together(host, guest);
        if (!both || both.seconds > longest) return [];
        const byDay = both.misfit.map((misfit, day) =>
          both.openings[day].length > 0 ? misfit + crowding[day] : Infinity,
        );
        return { host, both, misfit: Math.min(...byDay) };
      })
      .filter(({ misfit }) => misfit < Infinity)
      .sort((a, b) => a.misfit - b.misfit || a.both.seconds - b.both.seconds);
    if (best) replace(best.host, guest, (hosts[hosts.indexOf(best.host)] = best.both));
    else hosts.push(guest);
  }
}
