import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { day } from "./fields";
import { routeHead } from "./routes";
import { store } from "./stores";
import { template } from "./templates";
import { answeredVisit } from "./visits";

export const DAYS_CACHED_AHEAD = 7;

export const today = z.object({
  date: day,
  /** Published routes from today on, by date. */
  routes: z.array(routeHead.extend({ visits: z.array(answeredVisit) })),
  /** Visits on none of those routes: still checked in, or worked today after leaving the plan. */
  otherVisits: z.array(answeredVisit),
  stores: z.array(store),
  /** The current version of each template that these visits use. */
  templates: z.array(template),
  /** Earlier versions in which an unfinished visit already has answers. */
  earlierTemplates: z.array(template),
});
export type Today = z.infer<typeof today>;

export const getToday = defineEndpoint({
  method: "GET",
  path: "/today",
  summary: "All that a promoter's phone needs to work offline for a week",
  access: "promoter",
  response: today,
});
