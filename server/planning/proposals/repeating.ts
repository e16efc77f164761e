import type { StopPlan } from "@shelftrail/domain/api/routes";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { periodOn } from "@shelftrail/domain/rules/periods";
import { laterOf } from "@shelftrail/domain/rules/repeating";
import { statement } from "../../db/transaction";
import type { Planning } from "../../routes/held";
import type { Slot } from "../../routes/plan";
import { addToRepeatingDays } from "../scheduleWrites";

/** Every four weeks falls at least once in each month. */
const EVERY_WEEKS = { week: 1, fortnight: 2, month: 4 } as const;

const selectRepeating = statement<{ task: string; inFourWeeks: number }>(`
  select (stop ->> 'storeId') || template as task, sum(4 / every_weeks)::int as "inFourWeeks"
  from schedules, jsonb_array_elements(stops) stop, jsonb_array_elements_text(stop -> 'templateIds') template
  where ends_on is null or ends_on > $1 group by task`);

/**
 * Makes one period's visits of each line repeat, as far as the repeating days fall short of it: a
 * visit that only makes up for a missed one does not come back. Returns how many do.
 */
export async function repeatContracted(
  planning: Planning,
  placed: (Slot & { line: string; stop: StopPlan })[],
) {
  const { tx, today } = planning;
  const byLine = groupBy(placed, ({ line }) => line);
  const [lines, repeating] = await Promise.all([
    tx.db
      .selectFrom("contracts")
      .selectAll()
      .where((eb) => eb("id", "=", eb.fn.any(eb.val([...byLine.keys()]))))
      .execute(),
    tx.run(selectRepeating, [placed.map(({ date }) => date).reduce(laterOf, today)]),
  ]);
  const given = new Map(repeating.map(({ task, inFourWeeks }) => [task, inFourWeeks]));

  const added = lines.flatMap((line) => {
    const everyWeeks = EVERY_WEEKS[line.per];
    const aPeriod = Math.floor(((given.get(line.storeId + line.templateId) ?? 0) * everyWeeks) / 4);
    const latestFirst = (byLine.get(line.id) ?? []).sort((a, b) => b.date.localeCompare(a.date));
    const periods = groupBy(latestFirst, ({ date }) => periodOn(line, date).from);
    const [fullest] = [...periods.values()].sort((a, b) => b.length - a.length);
    return fullest
      .slice(0, Math.max(0, line.times - aPeriod))
      .map((visit) => ({ ...visit, everyWeeks, endsOn: line.endsOn }));
  });
  await addToRepeatingDays(planning, added);
  return added.length;
}
