import type { Logger } from "pino";
import type { AddressSearch } from "./addresses/addressSearch";
import type { Database } from "./db/database";
import type { Storage } from "./media/storage/storage";
import type { Mailer } from "./notices/mailer";
import type { PushSender } from "./notices/pushSender";
import type { Settings } from "./settings";
import type { DayOptimizer } from "./solver/dayOptimizer";

interface Clock {
  now(): Date;
}

export type RoutePlanner = AddressSearch & DayOptimizer;

/** What the server is built from. An entry point makes these and hands them in. */
export interface Services {
  settings: Settings;
  database: Database;
  storage: Storage;
  mailer: Mailer;
  push: PushSender;
  planner: RoutePlanner;
  clock: Clock;
  log: Logger;
}
