import { LINES_AT_ONCE, listSurplus, removeSurplus } from "@shelftrail/domain/api/contracts";
import { DAYS_GENERATED_AHEAD } from "@shelftrail/domain/api/schedules";
import { surplusRepeats, surplusTasks } from "@shelftrail/domain/rules/contractSurplus";
import { addDays } from "@shelftrail/domain/rules/dates";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { nextOccurrence } from "@shelftrail/domain/rules/repeating";
import { sql, type Expression } from "kysely";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { mapGently } from "../jobs/batches";
import { startPlanning, type Planning } from "../routes/held";
import { takeOffRepeating, takeTasksOff } from "../routes/takeOff";
import { pairOf, tasksFrom } from "./countedTasks";
import { among, namedLines, passing } from "./lines";

/** Each task of the repeating days that run through the four weeks from `from`. */
async function repeatingTasks({ db }: Tx, from: string) {
  const days = await db.selectFrom("schedules").selectAll().orderBy("id").execute();
  const runsThrough = (day: (typeof days)[number]) =>
    day.startsOn < addDays(from, 7 * day.everyWeeks) && nextOccurrence(day, from) !== null;
  return days
    .filter(runsThrough)
    .flatMap(({ id: scheduleId, weekday, everyWeeks, stops }) =>
      stops.flatMap(({ storeId, templateIds }) =>
        templateIds.map((templateId) => ({ scheduleId, weekday, everyWeeks, storeId, templateId })),
      ),
    );
}

/** What the matching lines `c` do not ask for, on routes and on repeating days. `withdrawn` ones ask for nothing. */
async function findSurplus(
  tx: Tx,
  matching: Expression<boolean>,
  today: string,
  withdrawn = false,
) {
  // Days that are not drafts yet are judged by the contract as it stands when they begin.
  const firstUndrafted = addDays(today, DAYS_GENERATED_AHEAD + 1);
  const lines = await tx.db
    .selectFrom("contracts as c")
    .selectAll()
    .select(sql<boolean>`${matching}`.as("matches"))
    .where(
      sql<boolean>`template_id = any (array(select distinct template_id from contracts c where ${matching}))`,
    )
    .orderBy("startsOn")
    .execute();
  const concerned = lines.filter(({ matches }) => matches);
  const tasksOf = await tasksFrom(tx, concerned, today, today);
  const repeatingOf = groupBy(await repeatingTasks(tx, firstUndrafted), pairOf);

  const judged = lines.map((line) => (withdrawn && line.matches ? { ...line, times: 0 } : line));
  const pairs = [...groupBy(judged, pairOf)];
  const ofMatching = <Found extends { line: (typeof lines)[number] }>(found: Found[]) =>
    found.flatMap((each) => (each.line.matches ? { ...each, minutes: each.line.plannedMin } : []));
  const tasks = await mapGently(pairs, ([pair, own]) => surplusTasks(own, tasksOf.get(pair) ?? []));
  const repeats = await mapGently(pairs, ([pair, own]) =>
    surplusRepeats(own, repeatingOf.get(pair) ?? [], firstUndrafted),
  );
  return { tasks: ofMatching(tasks.flat()), repeats: ofMatching(repeats.flat()) };
}

export async function takeSurplusOff(
  planning: Planning,
  lineIds: string[],
  { withdrawn = false } = {},
) {
  const { tasks, repeats } = await findSurplus(
    planning.tx,
    among(lineIds),
    planning.today,
    withdrawn,
  );
  await takeTasksOff(planning, tasks);
  await takeOffRepeating(planning, repeats);
  return { tasks: tasks.length, repeatingDays: new Set(repeats.map((r) => r.scheduleId)).size };
}

const list = handle(listSurplus, async ({ tx, actor, query }) => {
  const { tasks, repeats } = await findSurplus(tx, passing(query), actor.today);
  const tasksOf = groupBy(tasks, ({ line }) => line.id);
  const repeatsOf = groupBy(repeats, ({ line }) => line.id);
  const lines = await namedLines(tx)
    .where(among([...tasksOf.keys(), ...repeatsOf.keys()]))
    .orderBy("s.sortName")
    .limit(LINES_AT_ONCE)
    .execute();
  return {
    items: lines.map((line) => ({
      ...line,
      contractId: line.id,
      dates: (tasksOf.get(line.id) ?? []).map(({ date }) => date).sort(),
      repeatingDays: repeatsOf.get(line.id)?.length ?? 0,
    })),
  };
});

const remove = handle(removeSurplus, async ({ tx, actor, body }) =>
  takeSurplusOff(await startPlanning(tx, actor.today), body.contractIds),
);

export const surplusHandlers = [list, remove];
