import type { DayPlan } from "@shelftrail/domain/rules/schedule";
import { serveThread } from "../jobs/thread";
import { orderDay } from "./orderDay";

await serveThread((days: DayPlan[]) => days.map(orderDay));
