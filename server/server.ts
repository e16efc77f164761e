import { mkdir } from "node:fs/promises";
import { buildApp, type AppOptions } from "./http/app";
import { startJobs } from "./jobs/runner";
import type { Services } from "./services";
import { handlers, jobs } from "./subjects";

interface RunningServer {
  url: string;
  /** Finishes the requests and jobs in flight, then lets go of the database. */
  stop(): Promise<void>;
}

export async function startServer(
  services: Services,
  options: AppOptions = {},
): Promise<RunningServer> {
  const { settings, database, mailer } = services;
  await mkdir(settings.MEDIA_DIR, { recursive: true });
  const app = await buildApp(services, handlers, options);
  const runner = await startJobs(services, jobs);
  const url = await app.listen({ host: settings.HOST, port: settings.PORT });
  return {
    url,
    async stop() {
      // A connection that was busy at this moment would otherwise be kept alive after its reply.
      const hangUp = setInterval(() => app.server.closeIdleConnections(), 50);
      await Promise.all([app.close(), runner.stop()]).finally(() => clearInterval(hangUp));
      mailer.close();
      await database.close();
    },
  };
}

export function stopOnSignal(server: RunningServer) {
  let stopping: Promise<void> | undefined;
  for (const signal of ["SIGTERM", "SIGINT"]) {
    process.on(signal, () => (stopping ??= server.stop().then(() => process.exit(0))));
  }
}
