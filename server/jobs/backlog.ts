import type pg from "pg";
import type { Job } from "./job";

export interface Backlog {
  job: string;
  waiting: number;
  oldestSeconds: number;
  givenUp: number;
}

const BACKLOG = `
  select task_identifier as job, count(*) filter (where due) as waiting,
    coalesce(extract(epoch from now() - min(run_at) filter (where due)), 0) as "oldestSeconds",
    count(*) filter (where attempts >= max_attempts) as "givenUp"
  from graphile_worker.jobs, lateral (select run_at <= now() and attempts < max_attempts as due) state
  where locked_at is null group by 1`;

export const readBacklog = async (pool: pg.Pool) => (await pool.query<Backlog>(BACKLOG)).rows;

/** A job's payload may name a person, so one that failed for good is kept only until it has been noticed. */
export const forgetGivenUp = (pool: pg.Pool): Job<object> => ({
  name: "forget_given_up_jobs",
  every: "41 * * * *",
  async run() {
    await pool.query(`
      select graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs
        where attempts >= max_attempts and locked_at is null and updated_at < now() - interval '1 day'))`);
  },
});
