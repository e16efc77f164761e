import { z } from "zod";
import { LANGUAGES } from "../language";
import { defineEndpoint } from "./endpoint";
import { SHEET_TYPES } from "./exports";
import { byId, day, filledText, id, instant, queryNumber } from "./fields";
import { defineCreate } from "./writes";

const clientLink = z.object({
  id,
  createdAt: instant,
  /** Null once the server's secret has changed. The link works on, but cannot be shown again. */
  url: z.string().nullable(),
  feeds: z.object({ visits: z.string(), answers: z.string(), products: z.string() }).nullable(),
});
export type ClientLink = z.infer<typeof clientLink>;

export const listClientLinks = defineEndpoint({
  method: "GET",
  path: "/brands/:id/links",
  summary: "A brand's links that have not been revoked",
  access: "office",
  params: byId,
  response: z.object({ items: z.array(clientLink) }),
});

export const createClientLink = defineCreate({
  method: "POST",
  path: "/brands/:id/links",
  summary: "Make a link that opens this brand's delivery, findings and photos with no account",
  access: "office",
  params: byId,
  response: clientLink,
  status: 201,
});

export const revokeClientLink = defineEndpoint({
  method: "DELETE",
  path: "/brands/:id/links/:linkId",
  summary: "End a link, with its feeds and their photo links",
  access: "office",
  write: "repeatable",
  params: byId.extend({ linkId: id }),
});

const byToken = z.object({ token: z.string() });

/** A browser's form sends its empty fields too, and a client is owed a page whatever they type. */
const lenient = <Field extends z.ZodType>(field: Field) => field.optional().catch(undefined);

const view = z.object({
  tab: lenient(z.enum(["delivery", "findings", "photos", "data"])),
  from: lenient(day),
  to: lenient(day),
  chain: lenient(filledText(100)),
  storeId: lenient(id),
  cursor: lenient(z.string().max(2000)),
  language: lenient(z.enum(LANGUAGES)),
});
export type ClientView = z.output<typeof view>;

const linked = { method: "GET", access: "public", params: byToken } as const;

export const openClientPage = defineEndpoint({
  ...linked,
  path: "/client/:token",
  summary: "The page that a brand's link opens",
  query: view,
  download: "text/html; charset=utf-8",
});

export const openClientBook = defineEndpoint({
  ...linked,
  path: "/client/:token/photos.pdf",
  summary: "That brand's photo book",
  query: view,
  download: "application/pdf",
});

export const openClientPhoto = defineEndpoint({
  ...linked,
  path: "/client/:token/photos/:visitId/:mediaId",
  summary: "One of that brand's photos",
  params: byToken.extend({ visitId: id, mediaId: id }),
  query: z.object({ size: z.literal("thumb").optional() }),
  download: "image/jpeg",
});

const feed = (name: string, summary: string) =>
  defineEndpoint({
    ...linked,
    path: `/client/:token/${name}.csv`,
    summary,
    query: z.object({
      from: day.optional(),
      to: day.optional(),
      days: queryNumber().int().min(1).max(3660).optional().describe("Only the last so many days"),
    }),
    download: SHEET_TYPES.csv,
  });

export const CLIENT_FEEDS = {
  visits: feed("visits", "That brand's tasks, one row each"),
  answers: feed("answers", "That brand's answers, one row each, and one for each photo"),
  products: feed("products", "What was seen of that brand's products, one row each"),
};
export type FeedName = keyof typeof CLIENT_FEEDS;
export const FEED_NAMES = Object.keys(CLIENT_FEEDS) as FeedName[];
