import { Logger, parseCronItems, run, type Task } from "graphile-worker";
import { createPool } from "../db/pool";
import type { Services } from "../services";
import type { Job } from "./job";

const JOBS_AT_ONCE = 6;

export async function startJobs(services: Services, jobs: readonly Job<never>[]) {
  const { settings, log } = services;
  const pool = createPool(settings.DATABASE_URL, log, {
    max: JOBS_AT_ONCE,
    idleTimeoutMillis: 10_000,
  });
  const stopping = new AbortController();
  const context = { ...services, signal: stopping.signal };
  const taskOf =
    (job: Job<never>): Task =>
    (payload) =>
      job.run(payload as never, context);
  const recurring = jobs.flatMap(({ name, every }) =>
    every ? [{ task: name, match: every, options: { jobKey: name, maxAttempts: 1 } }] : [],
  );

  const runner = await run({
    pgPool: pool,
    concurrency: JOBS_AT_ONCE,
    noHandleSignals: true,
    taskList: Object.fromEntries(jobs.map((job) => [job.name, taskOf(job)])),
    parsedCronItems: parseCronItems(recurring),
    // The message alone: what comes with it holds the job's payload.
    logger: new Logger(() => (level, message) => {
      if (level === "error" || level === "warning") log.warn(message);
    }),
  });
  for (const { task, options } of recurring) await runner.addJob(task, {}, options);

  return {
    async stop() {
      stopping.abort();
      await runner.stop();
      await pool.end();
    },
  };
}
