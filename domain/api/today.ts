import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { day, id } from "./fields";
import { routeHead, store, template } from "./records";
import { answeredVisit } from "./visits";

export const DAYS_CACHED_AHEAD = 7;
export const LAST_VISIT_PHOTOS = 4;
/** A promoter may add a visit at a store that was on their routes within so many days. */
export const OWN_STORE_DAYS = 90;

/** The last visit that anyone did at a store before today. */
const lastVisit = z.object({
  storeId: id,
  date: day,
  /** Of the tasks that this promoter has there today or tomorrow. */
  photoIds: z.array(id),
});
export type LastVisit = z.infer<typeof lastVisit>;

/** A stop that left today's route, or a coming one, because its first promoter had done it. */
const withdrawnStop = z.object({
  visitId: id,
  date: day,
  storeName: z.string(),
  doneBy: z.string(),
});

export const today = z.object({
  date: day,
  /** Published routes by date: from today on, and yesterday's while it can still be worked. */
  routes: z.array(routeHead.extend({ visits: z.array(answeredVisit) })),
  /** Visits on none of those routes: still checked in, unplanned, or worked after leaving the plan. */
  otherVisits: z.array(answeredVisit),
  stores: z.array(store),
  /** The current version of each template that these visits use. */
  templates: z.array(template),
  /** Earlier versions in which one of these visits has work. */
  earlierTemplates: z.array(template),
  /** The product lists that these templates show. A list's stamp changes whenever the list does. */
  productLists: z.array(z.object({ brandId: id.nullable(), stamp: z.string() })),
  lastVisits: z.array(lastVisit),
  withdrawn: z.array(withdrawnStop),
  /** Those whose stops this promoter covers. */
  colleagues: z.array(z.object({ id, name: z.string() })),
  /** Given to an app that is older than this version, to ask for an update. */
  minAppVersion: z.string().nullable(),
});
export type Today = z.infer<typeof today>;

export const getToday = defineEndpoint({
  method: "GET",
  path: "/today",
  summary: "All that a promoter's phone needs to work its routes offline for a week",
  access: "promoter",
  polled: true,
  response: today,
});

export const ownStores = z.object({
  /** By name, each with the tasks that this promoter has had there. */
  stores: z.array(store.extend({ templateIds: z.array(id) })),
  templates: z.array(template),
  productLists: today.shape.productLists,
});
export type OwnStores = z.infer<typeof ownStores>;

export const getOwnStores = defineEndpoint({
  method: "GET",
  path: "/today/stores",
  summary:
    "The stores at which a promoter may add an unplanned visit; none if the company forbids it",
  access: "promoter",
  polled: true,
  response: ownStores,
});
