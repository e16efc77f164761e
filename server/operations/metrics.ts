import { createHash, timingSafeEqual } from "node:crypto";
import { statfs } from "node:fs/promises";
import { noSession } from "@shelftrail/domain/api/problems";
import type { FastifyInstance } from "fastify";
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";
import type { Backlog } from "../jobs/backlog";
import type { Services } from "../services";
import { storageWorks } from "./health";

const digest = (text = "") => createHash("sha256").update(text).digest();

/** `GET /metrics`, in Prometheus's format, for whoever holds `METRICS_TOKEN`. */
export function serveMetrics(
  app: FastifyInstance,
  services: Services,
  backlog: () => Promise<Backlog[]>,
) {
  const { settings, database, storage } = services;
  if (!settings.METRICS_TOKEN) return;
  const expected = digest(`Bearer ${settings.METRICS_TOKEN}`);
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  const about = (name: string, help: string, ...labelNames: string[]) => ({
    name: `shelftrail_${name}`,
    help,
    labelNames,
    registers: [registry],
  });

  const requests = new Histogram(about("request_seconds", "Time to answer", "route", "status"));
  const jobs = {
    waiting: new Gauge(about("jobs_waiting", "Jobs that are due", "task")),
    oldestSeconds: new Gauge(about("jobs_oldest_seconds", "How long one has been due", "task")),
    givenUp: new Gauge(about("jobs_given_up", "Jobs that failed every attempt", "task")),
  };
  const connections = new Gauge(about("database_connections", "Of the requests' pool", "state"));
  const databaseUp = new Gauge(about("database_up", "Whether the database answers"));
  const storageUp = new Gauge(about("storage_up", "Whether a file can be stored and read back"));
  const free = new Gauge(about("storage_free_bytes", "Room on the disk that uploads arrive on"));

  async function measureJobs() {
    const rows = await backlog().catch(() => undefined);
    databaseUp.set(rows ? 1 : 0);
    for (const figure of ["waiting", "oldestSeconds", "givenUp"] as const) {
      jobs[figure].reset();
      for (const row of rows ?? []) jobs[figure].set({ task: row.job }, row[figure]);
    }
  }

  async function measureStorage() {
    storageUp.set(Number(await storageWorks(services)));
    const disk = await statfs(storage.incoming).catch(() => undefined);
    free.set(disk ? disk.bavail * disk.bsize : 0);
  }

  // By a route's pattern and not its URL, which may hold a code or a token.
  app.addHook("onResponse", async ({ method, routeOptions: { url } }, reply) =>
    requests.observe(
      { route: url ? `${method} ${url}` : "none", status: reply.statusCode },
      reply.elapsedTime / 1000,
    ),
  );

  app.get("/metrics", { schema: { hide: true } }, async ({ headers }, reply) => {
    if (!timingSafeEqual(digest(headers.authorization), expected)) throw noSession();
    for (const [state, count] of Object.entries(database.connections()))
      connections.set({ state }, count);
    await Promise.all([measureJobs(), measureStorage()]);
    return reply.type(registry.contentType).send(await registry.metrics());
  });
}
