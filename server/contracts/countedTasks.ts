import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { periodOn, type DayRange, type Rhythm } from "@shelftrail/domain/rules/periods";
import { sql } from "kysely";
import type { Tx } from "../db/transaction";
import { TASK_ROWS } from "../visits/taskRows";

export interface CountedTask {
  visitId: string;
  promoterId: string;
  storeId: string;
  templateId: string;
  date: string;
  done: boolean;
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
 * The tasks that count towards a contract, as the table `task`: those that are done or can still
 * be, drafts and stops that wait to be placed included. A draft whose day has passed never will be.
 */
export const countedTasks = ({ from, to, storeIds, templateIds }: TaskScope, today: string) =>
  sql<CountedTask>`(
    select v.id as visit_id, v.promoter_id, v.store_id, task.template_id, v.date,
      task.outcome = 'done' as done, v.status = 'pending' as waiting
    from visits v, lateral ${sql.raw(TASK_ROWS)} task
    where v.date between ${from} and ${to} and task.outcome in ('pending', 'done')
      and v.store_id = any (${[...new Set(storeIds)]}::uuid[])
      and task.template_id = any (${[...new Set(templateIds)]}::uuid[])
      and (v.status <> 'pending' or (not v.cancelled or v.waiting) and v.date >= ${today}))`.as(
    "task",
  );

/** The tasks of these lines from the periods that hold `day` on, by `pairOf`. */
export async function tasksFrom({ db }: Tx, lines: (Pair & Rhythm)[], day: string, today: string) {
  const rhythms = groupBy(lines, ({ per, startsOn }) => per + startsOn);
  const [from = day] = [...rhythms.values()].map(([line]) => periodOn(line, day).from).sort();
  const storeIds = lines.map((line) => line.storeId);
  const templateIds = lines.map((line) => line.templateId);
  const tasks = countedTasks({ from, to: "infinity", storeIds, templateIds }, today);
  return groupBy(await db.selectFrom(tasks).selectAll().execute(), pairOf);
}
