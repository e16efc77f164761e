import { existsSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { realServices } from "../realServices";
import { startServer, stopOnSignal } from "../server";
import { loadEnvironment, readSettings } from "../settings";

// From server/dist/commands/, where the build puts this file.
const webDir = fileURLToPath(new URL("../../../dist/web", import.meta.url));

try {
  const services = await realServices(readSettings(loadEnvironment()));
  const server = await startServer(services, { webDir: existsSync(webDir) ? webDir : undefined });
  stopOnSignal(server);
} catch (error) {
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(`Shelftrail cannot start. ${message || code}`);
  process.exit(1);
}
