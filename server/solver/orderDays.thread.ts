import { serveThread } from "../jobs/thread";
import type { DayToOrder } from "./day/dayMatrix";
import { orderDay } from "./orderDay";

await serveThread((days: DayToOrder[]) => days.map(orderDay));
