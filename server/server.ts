import { buildApp, type AppOptions } from "./http/app";
import { startJobs } from "./jobs/runner";
import { healthHandlers } from "./operations/health";
import { serveMetrics } from "./operations/metrics";
import type { Services } from "./services";
import { handlers, jobs } from "./subjects";

/** A request that is still open this long after the stop began is cut off. A phone sends it again. */
const CUT_OFF_AFTER_MS = 20_000;
/** A job that is still running then is taken over by another process, or by the next. */
const EXIT_AFTER_MS = 24_000;

interface RunningServer {
  url: string;
  /** Finishes the requests and jobs in flight, then lets go of the database. */
  stop(cutOffAfterMs?: number): Promise<void>;
}

export async function startServer(
  services: Services,
  options: AppOptions = {},
  served = jobs,
): Promise<RunningServer> {
  const { settings, database, mailer } = services;
  const runner = await startJobs(services, served);
  const app = await buildApp(services, [...healthHandlers, ...handlers], {
    ...options,
    async extend(unfinished) {
      serveMetrics(unfinished, services, runner.backlog);
      await options.extend?.(unfinished);
    },
  });
  const url = await app.listen({ host: settings.HOST, port: settings.PORT });
  return {
    url,
    async stop(cutOffAfterMs = CUT_OFF_AFTER_MS) {
      // A connection that was busy at this moment would otherwise be kept alive after its reply.
      const hangUp = setInterval(() => app.server.closeIdleConnections(), 50);
      const cutOff = setTimeout(() => app.server.closeAllConnections(), cutOffAfterMs);
      await Promise.all([app.close(), runner.stop()]).finally(() => {
        clearInterval(hangUp);
        clearTimeout(cutOff);
      });
      mailer.close();
      await database.close();
    },
  };
}

export function stopOnSignal(server: RunningServer) {
  let stopping: Promise<void> | undefined;
  const exit = () => process.exit(0);
  for (const signal of ["SIGTERM", "SIGINT"]) {
    process.on(signal, () => {
      stopping ??= server.stop().then(exit);
      setTimeout(exit, EXIT_AFTER_MS);
    });
  }
}
