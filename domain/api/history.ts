import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { branch, exception } from "./exceptions";
import { byId, day, filledText, id, instant, pageOf, pageQuery } from "./fields";
import { photoSource } from "./media";
import { store } from "./stores";
import { template } from "./templates";
import { answeredVisit, taskedVisit, visitStatus } from "./visits";

/** What narrows the history, the gallery and every export alike. */
export const visitFilter = z.object({
  from: day.optional(),
  to: day.optional(),
  promoterId: id.optional(),
  storeId: id.optional(),
  chain: filledText(200).optional(),
  brand: filledText(100).optional(),
  status: visitStatus
    .optional()
    .describe(
      "With a brand, an ended visit is `done` if a task of that brand was, or else `skipped`",
    ),
});
export type VisitFilter = z.output<typeof visitFilter>;

export const listedVisit = taskedVisit.extend({
  promoterName: z.string(),
  storeName: z.string(),
  storeChain: z.string().nullable(),
  storeAddress: z.string(),
  storeBranch: branch,
  /** Its status as the filter means it, which differs only for a brand. */
  shownStatus: visitStatus,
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

const visitTotals = z.object({
  visits: z.int(),
  done: z.int(),
  skipped: z.int(),
  missed: z.int(),
  /** Of those done. */
  offPlan: z.int(),
  /** The sum of those that are known. */
  minutesInStore: z.int(),
  /** How many visits' minutes are unknown, and so in no sum, and how many a promoter stated. */
  unknownTimes: z.int(),
  statedTimes: z.int(),
});
export type VisitTotals = z.infer<typeof visitTotals>;

export const getVisitTotals = defineEndpoint({
  method: "GET",
  path: "/visits/totals",
  summary: "The totals of the visits that a filter lists; a promoter gets their own",
  access: "member",
  query: visitFilter,
  response: visitTotals,
});

/** A photo whose bytes have arrived. */
export const stepPhoto = z.object({
  id,
  url: z.string(),
  templateId: id,
  stepId: z.string(),
  label: z.string(),
  /** Null, like the source, when the phone did not say. */
  takenAt: instant.nullable(),
  source: photoSource.nullable(),
  /** From clients. */
  hidden: z.boolean(),
});
export type StepPhoto = z.infer<typeof stepPhoto>;

/** A photo, and the earlier one that shows the same picture. */
export const photoMatch = z.object({
  photoId: id,
  original: z.object({
    url: z.string(),
    ...stepPhoto.pick({ takenAt: true, source: true }).shape,
    visitId: id,
    date: day,
    checkInAt: instant.nullable(),
    storeName: z.string(),
    storeBranch: branch,
    promoterName: z.string(),
  }),
});
export type PhotoMatch = z.infer<typeof photoMatch>;

const observedProduct = z.object({
  templateId: id,
  templateVersion: z.int(),
  stepId: z.string(),
  productId: id,
  name: z.string(),
  competitor: z.boolean(),
  present: z.boolean().nullable(),
  priceCents: z.int().nullable(),
  expiresOn: day.nullable(),
  facings: z.int().nullable(),
  stock: z.int().nullable(),
});
export type ObservedProduct = z.infer<typeof observedProduct>;

const visitDetail = listedVisit.extend({
  ...answeredVisit.shape,
  store,
  /** The versions of its tasks. */
  templates: z.array(template),
  photos: z.array(stepPhoto),
  products: z.array(observedProduct),
  /** Empty for a promoter, like the matches. */
  exceptions: z.array(exception),
  matches: z.array(photoMatch),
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

const visitPhoto = stepPhoto.extend({
  visitId: id,
  date: day,
  storeName: z.string(),
  storeAddress: z.string(),
  storeBranch: branch,
  promoterName: z.string(),
  brand: z.string().nullable(),
  /** Its task was voided. */
  voided: z.boolean(),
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
