import { randomBytes } from "node:crypto";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { apiClient } from "../../dev/server/apiClient";
import { createDatabase, dropDatabase } from "../../dev/server/databases";
import { fewTowns } from "../../dev/server/fewTowns";
import { startMailInbox } from "../../dev/server/mailInbox";
import { movableClock } from "../../dev/server/movableClock";
import { startPushReceiver } from "../../dev/server/pushReceiver";
import { createPool } from "../../server/db/pool";
import { createLog, realServices } from "../../server/realServices";
import { noticeLatePromoters } from "../../server/reports/lateNotices";
import { startServer } from "../../server/server";
import { readSettings } from "../../server/settings";
import { jobs } from "../../server/subjects";
import { createAgency } from "./agency";

/** A Wednesday, 10:00 in São Paulo. */
export const TEST_NOW = "2026-03-11T13:00:00.000Z";

/** Whenever a real minute ended, this one would add a mail to those that a test counts. */
const JOBS = jobs.filter((job) => job !== noticeLatePromoters);

export const newDatabaseName = () => `shelftrail_test_${randomBytes(6).toString("hex")}`;

/**
 * The real server on a database of its own and a free port, with an inbox, a push receiver and
 * a clock that the test moves.
 */
export async function startTestServer({
  now = TEST_NOW,
  planner = {},
  environment = {},
  towns = fewTowns,
  database: name = newDatabaseName(),
  ...appOptions
} = {}) {
  const [inbox, receiver, mediaDir, databaseUrl] = await Promise.all([
    startMailInbox(),
    startPushReceiver(),
    mkdtemp(join(tmpdir(), "shelftrail-media-")),
    createDatabase(name),
  ]);
  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    PORT: "0",
    PUBLIC_URL: "http://127.0.0.1",
    APP_SECRET: randomBytes(32).toString("hex"),
    SMTP_URL: inbox.url,
    MAIL_FROM: "Shelftrail <no-reply@shelftrail.test>",
    MEDIA_DIR: mediaDir,
    PUSH_URL: receiver.url,
    OPEN_SIGN_UP: "true",
    ...environment,
  });
  const logLines = [];
  const log = createLog("info", {
    write(line) {
      logLines.push(line);
      if (JSON.parse(line).level >= 50) console.error(line);
    },
  });
  const clock = movableClock();
  clock.set(now);
  const real = await realServices(settings, log, towns);
  const services = { ...real, clock, planner: { ...real.planner, ...planner } };
  const running = await startServer(services, appOptions, JOBS);
  settings.PUBLIC_URL = running.url;
  const owner = createPool(databaseUrl, log, { max: 2 });
  const sql = async (text, values = []) => (await owner.query(text, values)).rows;

  const server = {
    url: running.url,
    services,
    clock,
    inbox,
    receiver,
    mediaDir,
    logLines,
    /** A query as the database's owner, who sees every company. */
    sql,
    nobody: apiClient(running.url),
    withToken: (token) => apiClient(running.url, () => token),
    agency: (fields = {}) => createAgency(server, fields),
    /** Takes an upload's bytes from the disk, and leaves its row. */
    async loseFile(url) {
      for (const path of await readdir(mediaDir, { recursive: true }))
        if (path.includes(basename(url))) await rm(join(mediaDir, path));
    },
    /** Runs a job here and now, as a recurring one would run by itself. */
    runJob: (job, payload = {}) =>
      job.run(payload, { ...services, signal: new AbortController().signal }),
    /** Waits until no job is due. With `hurry`, jobs that wait for later, or for a retry, run first. */
    async jobsDone({ hurry = false } = {}) {
      if (hurry) {
        await sql(
          "select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())",
        );
      }
      const due =
        "select from graphile_worker.jobs where locked_at is not null or (run_at <= now() and attempts < max_attempts)";
      while ((await sql(due)).length > 0) await sleep(20);
    },
    async stop() {
      await Promise.all([running.stop(), owner.end()]);
      receiver.close();
      await Promise.all([
        inbox.close(),
        dropDatabase(name),
        rm(mediaDir, { recursive: true, force: true }),
      ]);
    },
  };
  return server;
}
