import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { periodOn, type DayRange, type Rhythm } from "@shelftrail/domain/rules/periods";
import { sql } from "kysely";
import { groupedByHash } from "../db/grouping";
import type { Tx } from "../db/transaction";
import { mapGently } from "../jobs/batches";
import { TASK_ROWS } from "../visits/taskRows";

export interface CountedTask {
  visitId: string;
  promoterId: string;
  storeId: string;
  templateId: string;
  date: string;
  /** Nobody has checked in yet. */
  waiting: boolean;
}

export interface TaskScope extends DayRange {
  storeIds: string[];
  templateIds: string[];
}

type Pair = Pick<CountedTask, "storeId" | "templateId">;

export const pairOf = ({ storeId, templateId }: Pair) => storeId + templateId;

/**
 * The visits whose tasks may count towards a contract, drafts and stops that wait to be placed
 * included. A draft whose day has passed never will be done.
 */
export const countedVisits = ({ from, to, storeIds }: TaskScope, today: string) => sql`(
  select id, promoter_id, store_id, date, status, skip_reason, template_ids, worked_tasks from visits
  where date between ${from} and ${to} and store_id = any (${[...new Set(storeIds)]}::uuid[])
    and (status <> 'pending' or (not cancelled or waiting) and date >= ${today}))`;

/** The tasks of such a visit `v` that are done or can still be. */
export const countedTasks = ({ templateIds }: TaskScope) => sql`(
  select template_id, outcome = 'done' as done from ${sql.raw(TASK_ROWS)} task
  where outcome in ('pending', 'done') and template_id = any (${[...new Set(templateIds)]}::uuid[]))`;

/** The tasks of these lines from the periods that hold `day` on, by `pairOf`. */
export async function tasksFrom({ db }: Tx, lines: (Pair & Rhythm)[], day: string, today: string) {
  const rhythms = groupBy(lines, ({ per, startsOn }) => per + startsOn);
  const [from = day] = [...rhythms.values()].map(([line]) => periodOn(line, day).from).sort();
  const storeIds = lines.map((line) => line.storeId);
  const templateIds = lines.map((line) => line.templateId);
  const scope = { from, to: "infinity", storeIds, templateIds };
  const { rows } = await groupedByHash(db, () =>
    sql<Pair & { tasks: [string, string, string, boolean][] }>`
      select v.store_id, task.template_id,
        json_agg(json_build_array(v.id, v.promoter_id, v.date, v.status = 'pending')) as tasks
      from ${countedVisits(scope, today)} v, lateral ${countedTasks(scope)} task group by 1, 2`.execute(
      db,
    ),
  );
  const pairs = await mapGently(rows, ({ storeId, templateId, tasks }): [string, CountedTask[]] => [
    pairOf({ storeId, templateId }),
    tasks.map(([visitId, promoterId, date, waiting]) => ({
      visitId,
      promoterId,
      storeId,
      templateId,
      date,
      waiting,
    })),
  ]);
  return new Map(pairs);
}
