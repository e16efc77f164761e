import type { Contract } from "../api/contracts";
import { weekdayOf } from "./dates";
import { groupBy } from "./groupBy";
import { periodOn, type Rhythm } from "./periods";
import { sumOf } from "./sum";

// Each takes all the lines of one template at one store, in order of their dates.

type Line = Rhythm & Pick<Contract, "weekdays">;

const PERIODS_IN_FOUR_WEEKS = { week: 4, fortnight: 2, month: 1 };

/** The line that runs on a day, or else the last that ended before it. */
const lineFor = <L extends Line>(lines: L[], day: string) =>
  lines.findLast(({ startsOn }) => startsOn <= day);

const endedBefore = ({ endsOn }: Line, day: string) => endsOn !== null && endsOn < day;

const isOffDay = ({ weekdays }: Line, weekday: number) =>
  Number(weekdays?.includes(weekday) === false);

/**
 * The tasks that can still be called off and come after a line's end, or beyond its `times`. Those
 * on other weekdays than the line's go first, then the latest.
 */
export function surplusTasks<L extends Line, Task extends { date: string; waiting: boolean }>(
  lines: L[],
  tasks: Task[],
) {
  return [...groupBy(tasks, ({ date }) => lineFor(lines, date))].flatMap(([line, ofLine]) => {
    if (!line) return [];
    const periods = groupBy(
      ofLine,
      ({ date }) => !endedBefore(line, date) && periodOn(line, date).from,
    );
    const offDay = ({ date }: Task) => isOffDay(line, weekdayOf(date));
    return [...periods].flatMap(([running, inPeriod]) =>
      inPeriod
        .filter(({ waiting }) => waiting)
        .sort((a, b) => offDay(b) - offDay(a) || b.date.localeCompare(a.date))
        .slice(0, Math.max(0, inPeriod.length - (running ? line.times : 0)))
        .map((task) => ({ line, ...task })),
    );
  });
}

/** The stops of repeating days that the contract can do without from `day` on. */
export function surplusRepeats<
  L extends Line,
  Stop extends { weekday: number; everyWeeks: number },
>(lines: L[], stops: Stop[], day: string) {
  const line = lineFor(lines, day);
  if (!line) return [];
  const ahead = lines.filter((each) => !endedBefore(each, day));
  const needed = Math.max(0, ...ahead.map(({ times, per }) => times * PERIODS_IN_FOUR_WEEKS[per]));
  const visitsOf = ({ everyWeeks }: Stop) => 4 / everyWeeks;
  let spare = sumOf(stops, visitsOf) - needed;
  return [...stops]
    .sort((a, b) => isOffDay(line, b.weekday) - isOffDay(line, a.weekday) || b.weekday - a.weekday)
    .flatMap((stop) => {
      if (visitsOf(stop) > spare) return [];
      spare -= visitsOf(stop);
      return { line, ...stop };
    });
}
