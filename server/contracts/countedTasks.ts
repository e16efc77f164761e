import type { DayRange } from "@shelftrail/domain/rules/periods";
import { sql } from "kysely";
import { TASK_ROWS } from "../visits/taskRows";

export const LONGEST_PERIOD_DAYS = 31;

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

/**
 * The tasks that count towards a contract, as the table `task`: those that are done or can still
 * be, drafts included. A draft whose day has passed never will be.
 */
export const countedTasks = ({ from, to }: DayRange, today: string) =>
  sql<CountedTask>`(
    select v.id as visit_id, v.promoter_id, v.store_id, task.template_id, v.date,
      task.outcome = 'done' as done, v.status = 'pending' as waiting
    from visits v, lateral ${sql.raw(TASK_ROWS)} task
    where v.date between ${from} and ${to} and task.outcome in ('pending', 'done')
      and (v.status <> 'pending' or not v.cancelled and v.date >= ${today}))`.as("task");
