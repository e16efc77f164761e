import { EventEmitter } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { Logger, parseCronItems, run, type Task, type WorkerEvents } from "graphile-worker";
import { createPool } from "../db/pool";
import type { Services } from "../services";
import { forgetGivenUp, readBacklog } from "./backlog";
import type { Job } from "./job";
import { orphanRecovery, proveAlive } from "./orphans";

const SHORT = { concurrency: 6 };
/** No notice comes when a lane falls free, so its next job is looked for often. */
const LONG = { concurrency: 6, pollInterval: 1000 };
const CONNECTIONS = 6;
const RESTART_AFTER_MS = 2000;

export async function startJobs(services: Services, subjectJobs: readonly Job<never>[]) {
  const { settings, log } = services;
  const pool = createPool(settings.DATABASE_URL, log, {
    max: CONNECTIONS,
    idleTimeoutMillis: 10_000,
  });
  const stopping = new AbortController();
  const stopped = new Promise((resolve) => stopping.signal.addEventListener("abort", resolve));
  const context = { ...services, signal: stopping.signal };
  const taskOf =
    (job: Job<never>): Task =>
    // A restored backup hands out the same numbers again, so the time is part of the id.
    (payload, { job: { id, created_at } }) =>
      job.run(payload as never, { ...context, jobId: `${id} ${JSON.stringify(created_at)}` });

  const events = new EventEmitter() as WorkerEvents;
  const stopProving = proveAlive(events, settings.DATABASE_URL, log);

  async function serve(jobs: Job<never>[], slots: typeof SHORT) {
    const recurring = jobs.flatMap(({ name, every, priority }) =>
      every ? [{ task: name, match: every, options: { jobKey: name, priority } }] : [],
    );
    const startRunner = () =>
      run({
        ...slots,
        pgPool: pool,
        events,
        noHandleSignals: true,
        // Only in batches does the runner retry noting a job's outcome. Otherwise an outage ends the process.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
        taskList: Object.fromEntries(jobs.map((job) => [job.name, taskOf(job)])),
        parsedCronItems: parseCronItems(recurring),
        // The message alone: what comes with it holds the job's payload.
        logger: new Logger(() => (level, message) => {
          if (level === "error" || level === "warning") log.warn(message);
        }),
      });

    let runner = await startRunner();
    for (const { task, options } of recurring) await runner.addJob(task, {}, options);

    // A runner gives up when the database goes away at the wrong moment, so another takes its place.
    async function supervise() {
      const report = (err: unknown) => log.warn({ err }, "Jobs are not running");
      for (;;) {
        await Promise.race([runner.promise.catch(report), stopped]);
        if (stopping.signal.aborted) return runner.stop().catch(report);
        await sleep(RESTART_AFTER_MS);
        await startRunner().then((next) => (runner = next), report);
      }
    }
    return { ended: supervise() };
  }

  const short = [
    ...subjectJobs.filter(({ lane }) => !lane),
    orphanRecovery(pool),
    forgetGivenUp(pool),
  ];
  const long = subjectJobs.filter(({ lane }) => lane);
  const served = [await serve(short, SHORT)];
  if (long.length > 0) served.push(await serve(long, LONG));

  return {
    backlog: () => readBacklog(pool),
    async stop() {
      stopping.abort();
      await Promise.all(served.map(({ ended }) => ended));
      await Promise.all([pool.end(), stopProving()]);
    },
  };
}
