import type { WorkerEvents } from "graphile-worker";
import type pg from "pg";
import type { Logger } from "pino";
import { createPool } from "../db/pool";
import type { Job } from "./job";

// The queue leaves the jobs of a killed process locked for four hours. So each process holds an
// advisory lock for as long as it lives, and a job whose holder has no such lock is set free.

/** Takes the lock whenever the runner connects or reconnects. Returns how to let it go. */
export function proveAlive(events: WorkerEvents, databaseUrl: string, log: Logger) {
  const holder = createPool(databaseUrl, log, { max: 1, idleTimeoutMillis: 0 });
  events.on("pool:listen:success", ({ workerPool }) => {
    holder
      .query("select pg_advisory_lock_shared(hashtextextended($1, 0))", [workerPool.id])
      .catch((err: unknown) => log.warn({ err }, "The job runner could not mark itself alive"));
  });
  return () => holder.end();
}

export const orphanRecovery = (pool: pg.Pool): Job<object> => ({
  name: "free_orphaned_jobs",
  every: "* * * * *",
  priority: -1,
  async run() {
    await pool.query(`
      select graphile_worker.force_unlock_workers(array(
        select holder from (
          select distinct locked_by as holder from graphile_worker.jobs
          where locked_at < now() - interval '10 seconds' offset 0
        ) holders where pg_try_advisory_xact_lock(hashtextextended(holder, 0))))`);
  },
});
