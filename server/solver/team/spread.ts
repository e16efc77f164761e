import type { TeamNeed } from "./task";
import type { Unit, Visit } from "./visit";

/** Visits lie at least this share of an even interval apart, which leaves room to save distance. */
const LEAST_INTERVAL = 2 / 3;

/**
 * When each visit is due that a need has days for. Its days are cut into one part for each visit,
 * and a day that is served already takes the part nearest to it.
 */
export function spreadVisits(
  { times, servedOn }: TeamNeed,
  possibleDays: number[],
  range: number,
): Pick<Unit, "misfit" | "spacing">[] {
  const taken = new Set(servedOn.filter((day) => day >= 0 && day < range));
  const days = [...new Set([...possibleDays, ...taken])].sort((a, b) => a - b);
  const count = Math.min(times + taken.size, days.length);
  const spacing = Math.ceil((LEAST_INTERVAL * days.length) / count);
  const parts = Array.from({ length: count }, (_, part) => {
    const first = days[Math.floor((part * days.length) / count)];
    const last = days[Math.ceil(((part + 1) * days.length) / count) - 1];
    return (day: number) => Math.max(0, first - day, day - last);
  });
  for (const day of taken) {
    const distances = parts.map((daysOutside) => daysOutside(day));
    parts.splice(distances.indexOf(Math.min(...distances)), 1);
  }
  return parts.map((daysOutside) => {
    const misfit = new Float64Array(range).fill(Infinity);
    for (const day of possibleDays) misfit[day] = daysOutside(day);
    for (const day of servedOn) crowd(misfit, day, spacing);
    return { misfit: [...misfit], spacing };
  });
}

/**
 * Writes, for each day, by how many days a visit on it would be out of its part or too near others
 * of the same work. On the day of such another that is infinite.
 */
export function measureCrowding(visit: Visit, byDay: Float64Array): void {
  for (let day = 0; day < byDay.length; day++) byDay[day] = visit.misfit[day];
  crowdBy(visit.site.visits, visit, byDay);
  crowdBy(visit.site.kept, visit, byDay);
}

function crowdBy(others: Visit[], visit: Visit, byDay: Float64Array): void {
  for (let i = 0; i < others.length; i++) {
    const { tour, lines, spacing } = others[i];
    if (tour && lines & visit.lines) crowd(byDay, tour.day, Math.min(spacing, visit.spacing));
  }
}

export function crowd(byDay: Float64Array, taken: number, spacing: number): void {
  const end = Math.min(byDay.length, taken + spacing);
  for (let day = Math.max(0, taken - spacing + 1); day < end; day++)
    byDay[day] += day === taken ? Infinity : spacing - Math.abs(day - taken);
}
