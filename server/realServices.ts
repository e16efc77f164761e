import { pino, type Logger } from "pino";
import { indexedAddressSearch } from "./addresses/addressSearch";
import type { TownSource } from "./addresses/towns/townTable";
import { openDatabase } from "./db/database";
import { openStorage } from "./media/storage";
import { smtpMailer } from "./notices/mailer";
import { expoPushSender } from "./notices/pushSender";
import type { Services } from "./services";
import type { Settings } from "./settings";
import { dayOptimizer } from "./solver/dayOptimizer";

/** Database errors carry the failing row, so only these parts of an error are logged. */
const errorOutline = ({ name, message, stack, code }: NodeJS.ErrnoException) => ({
  name,
  message,
  stack,
  code,
});

export const createLog = (level = "info", destination?: { write(line: string): void }) =>
  pino({ level, serializers: { err: errorOutline } }, destination);

/** Connects to PostgreSQL, migrates it, and makes the services that production runs on. */
export async function realServices(
  settings: Settings,
  log: Logger = createLog(),
  towns?: TownSource,
): Promise<Services> {
  const database = await openDatabase(settings.DATABASE_URL, log);
  return {
    settings,
    database,
    storage: await openStorage(settings),
    mailer: smtpMailer(settings),
    push: expoPushSender(settings.PUSH_URL, settings.EXPO_ACCESS_TOKEN),
    planner: { ...indexedAddressSearch(database, towns), ...dayOptimizer },
    clock: { now: () => new Date() },
    log,
  };
}
