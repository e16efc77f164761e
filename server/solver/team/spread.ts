import type { Site, Visit } from "./tour";

/** Visits lie at least this share of an even interval apart, which leaves room to save distance. */
const LEAST_INTERVAL = 2 / 3;

/**
 * Makes the visits that a store still needs and has days for. Its days are cut into one part for
 * each visit, and a visit that is planned already takes the part nearest to it.
 */
export function spreadVisits(site: Site, times: number, possibleDays: number[]): void {
  const taken = new Set(site.planned.map(({ day }) => day));
  const days = [...new Set([...possibleDays, ...taken])].sort((a, b) => a - b);
  const wanted = Math.min(times - site.planned.length, days.length - taken.size);
  if (wanted <= 0) return;

  const parts = wanted + taken.size;
  site.spacing = Math.ceil((LEAST_INTERVAL * days.length) / parts);
  site.visits = Array.from({ length: parts }, (_, part) => ({
    site,
    firstDay: days[Math.floor((part * days.length) / parts)],
    lastDay: days[Math.ceil(((part + 1) * days.length) / parts) - 1],
    tour: null,
  }));
  for (const day of taken) {
    const distances = site.visits.map((visit) => daysOutside(visit, day));
    site.visits.splice(distances.indexOf(Math.min(...distances)), 1);
  }
}

const daysOutside = ({ firstDay, lastDay }: Visit, day: number) =>
  Math.max(0, firstDay - day, day - lastDay);

/**
 * Writes, for each day, by how many days a visit on it would be out of its part or too near the
 * store's other visits. On the day of another visit that is infinite.
 */
export function measureCrowding(visit: Visit, byDay: Float64Array): void {
  const { planned, visits, spacing } = visit.site;
  for (let day = 0; day < byDay.length; day++) byDay[day] = daysOutside(visit, day);
  for (const { day } of planned) crowd(byDay, day, spacing);
  for (const { tour } of visits) if (tour) crowd(byDay, tour.day, spacing);
}

function crowd(byDay: Float64Array, taken: number, spacing: number): void {
  const end = Math.min(byDay.length, taken + spacing);
  for (let day = Math.max(0, taken - spacing + 1); day < end; day++)
    byDay[day] += spacing - Math.abs(day - taken);
  byDay[taken] = Infinity;
}
