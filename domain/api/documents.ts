import { z } from "zod";
import { defineProblem } from "../problem";
import { defineEndpoint } from "./endpoint";
import {
  byId,
  day,
  filledText,
  id,
  instant,
  pageOf,
  pageQuery,
  queryFlag,
  sentInstant,
} from "./fields";
import { mediaType, mediaUrl } from "./media";
import { defineChange, defineCreate, defineDelete } from "./writes";

const MOST_CHOSEN_PROMOTERS = 10_000;

const audience = z.enum(["all", "selected"]);

const document = z.object({
  id,
  companyId: id,
  title: z.string(),
  fileUrl: z.string(),
  mime: mediaType,
  bytes: z.int(),
  audience,
  /** The last day on which promoters see it. */
  expiresAt: day.nullable(),
  /** Phones download it ahead and list it under the badge. */
  neededAtDoor: z.boolean(),
  createdBy: id,
  createdAt: instant,
  version: z.int().default(0),
  /** For a promoter: when they first opened it. */
  readAt: instant.nullable().optional(),
  /** For the office: who was chosen, who has read it, and both as counts of today's audience. */
  promoterIds: z.array(id).optional(),
  reads: z.array(z.object({ userId: id, readAt: instant })).optional(),
  audienceCount: z.int().optional(),
  readCount: z.int().optional(),
});
export type CompanyDocument = z.infer<typeof document>;

export const documentBody = z.object({
  title: filledText(200),
  fileUrl: mediaUrl,
  audience,
  promoterIds: z.array(id).max(MOST_CHOSEN_PROMOTERS).optional(),
  expiresAt: day.nullable().optional(),
  neededAtDoor: z.boolean().optional(),
});

export const listDocuments = defineEndpoint({
  method: "GET",
  path: "/documents",
  summary: "Documents, newest first; for a promoter, those that they may open today",
  access: "member",
  polled: true,
  query: pageQuery.extend({
    withReads: queryFlag
      .optional()
      .describe("False leaves out `reads`, which is long in a large team"),
  }),
  response: pageOf(document),
});

export const getDocument = defineEndpoint({
  method: "GET",
  path: "/documents/:id",
  summary: "One document",
  access: "member",
  params: byId,
  response: document,
});

export const createDocument = defineCreate({
  method: "POST",
  path: "/documents",
  summary: "Share a file that the caller sent to POST /media",
  access: "office",
  body: documentBody,
  response: document,
  status: 201,
});

export const updateDocument = defineChange({
  method: "PATCH",
  path: "/documents/:id",
  summary: "Edit a document; with another file it is unread again",
  access: "office",
  params: byId,
  body: documentBody.partial(),
  response: document,
});

export const deleteDocument = defineDelete({
  method: "DELETE",
  path: "/documents/:id",
  summary: "Delete a document with its file and its reads",
  access: "office",
  params: byId,
});

export const markDocumentRead = defineEndpoint({
  method: "POST",
  path: "/documents/:id/read",
  summary: "Record that the caller opened it; the first read time stands",
  access: "promoter",
  params: byId,
  body: z.object({
    clientId: id.optional(),
    at: sentInstant.optional(),
    fileUrl: mediaUrl.optional().describe("The file that was read; a replaced one does not count"),
  }),
});

const documentReader = z.object({
  userId: id,
  name: z.string(),
  photoUrl: z.string().nullable(),
  readAt: instant.nullable(),
});
export type DocumentReader = z.infer<typeof documentReader>;

export const listDocumentReaders = defineEndpoint({
  method: "GET",
  path: "/documents/:id/readers",
  summary: "Who has read it and when, and who should and has not, by name",
  access: "office",
  params: byId,
  query: pageQuery.extend({ read: queryFlag.optional() }),
  response: pageOf(documentReader),
});

export const audienceEmpty = defineProblem("audience_empty", 422, {
  en: "Choose at least one promoter.",
  pt: "Escolha pelo menos um promotor.",
});

export const audienceUnknown = defineProblem("audience_unknown", 404, {
  en: "One of the chosen people is not on your team.",
  pt: "Uma das pessoas escolhidas não faz parte da sua equipe.",
});
