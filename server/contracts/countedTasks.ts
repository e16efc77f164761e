import type { DayRange } from "@shelftrail/domain/rules/periods";
import { sql } from "kysely";

export interface CountedTask {
  visitId: string;
  promoterId: string;
  storeId: string;
  templateId: string;
  date: string;
  done: boolean;
}

/** The tasks that count towards a contract, as the table `task`: pending or done, drafts included. */
export const countedTasks = ({ from, to }: DayRange) =>
  sql<CountedTask>`(
    select v.id as visit_id, v.promoter_id, v.store_id, unnest(v.template_ids) as template_id, v.date,
      v.status = 'done' as done
    from visits v
    where v.date between ${from} and ${to}
      and (v.status in ('done', 'checked_in') or v.status = 'pending' and not v.cancelled))`.as(
    "task",
  );
