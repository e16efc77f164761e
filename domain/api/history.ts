import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { exception } from "./exceptions";
import { byId, day, filledText, id, instant, pageOf, pageQuery } from "./fields";
import { store } from "./stores";
import { template } from "./templates";
import { answer, visit, visitStatus } from "./visits";

/** What narrows the history, the gallery and every export alike. */
export const visitFilter = z.object({
  from: day.optional(),
  to: day.optional(),
  promoterId: id.optional(),
  storeId: id.optional(),
  chain: filledText(200).optional(),
  brand: filledText(100).optional(),
  status: visitStatus.optional(),
});
export type VisitFilter = z.output<typeof visitFilter>;

const listedVisit = visit.extend({
  promoterName: z.string(),
  storeName: z.string(),
  storeChain: z.string().nullable(),
  storeAddress: z.string(),
  /** How many photos its answers cite, and how many of those have arrived. */
  photosTaken: z.int(),
  photosReceived: z.int(),
});
export type ListedVisit = z.infer<typeof listedVisit>;

export const listVisits = defineEndpoint({
  method: "GET",
  path: "/visits",
  summary: "List visits, newest day first; a promoter gets their own",
  access: "member",
  query: pageQuery.extend(visitFilter.shape),
  response: pageOf(listedVisit),
});

const visitDetail = listedVisit.extend({
  answers: z.array(answer),
  store,
  /** Its templates, each at the version that was answered. */
  templates: z.array(template),
  /** Empty for a promoter. */
  exceptions: z.array(exception),
});
export type VisitDetail = z.infer<typeof visitDetail>;

export const getVisit = defineEndpoint({
  method: "GET",
  path: "/visits/:id",
  summary: "One visit with its answers, store and exceptions",
  access: "member",
  params: byId,
  response: visitDetail,
});

const visitPhoto = z.object({
  url: z.string(),
  visitId: id,
  date: day,
  takenAt: instant,
  storeName: z.string(),
  storeAddress: z.string(),
  promoterName: z.string(),
  label: z.string(),
  brand: z.string().nullable(),
  afterDeactivation: z.boolean(),
});
export type VisitPhoto = z.infer<typeof visitPhoto>;

export const listPhotos = defineEndpoint({
  method: "GET",
  path: "/photos",
  summary: "List the photos of visits, newest day first; a page ends with a whole visit",
  access: "office",
  query: listVisits.query,
  response: pageOf(visitPhoto),
});

export const listBrands = defineEndpoint({
  method: "GET",
  path: "/brands",
  summary: "Every brand that a template carries or has carried",
  access: "office",
  response: z.object({ items: z.array(z.string()) }),
});
