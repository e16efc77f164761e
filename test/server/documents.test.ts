import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import {
  deleteDocument,
  getDocument,
  listDocumentReaders,
  listDocuments,
  markDocumentRead,
  updateDocument,
} from "@shelftrail/domain/api/documents";
import { mediaIdOf, uploadMedia } from "@shelftrail/domain/api/media";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";
import { phoneOn } from "../support/changes";
import { shareDocument } from "../support/documents";
import { jpeg } from "../support/pictures";
import { startTestServer, TEST_NOW } from "../support/testServer";

let server, agency, admin, agata, bruno;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.set(TEST_NOW);
  agency = await server.agency();
  admin = agency.admin;
  [agata, bruno] = await Promise.all(
    ["Ágata", "Bruno"].map((name) => agency.user("promoter", { name })),
  );
});

const titlesFor = async (user, query = {}) =>
  (await user.call(listDocuments, { query })).items.map((document) => document.title);
const fileStatus = async (user, document) => (await user.send("GET", document.fileUrl)).status;

test("a document for chosen promoters is hidden from the others, file and all", async () => {
  const document = await shareDocument(admin, { promoters: [agata], neededAtDoor: true });
  const seen = await agata.call(getDocument, { params: document });
  expect(seen).toMatchObject({
    readAt: null,
    neededAtDoor: true,
    mime: "image/jpeg",
    bytes: (await jpeg()).length,
  });
  expect([seen.reads, seen.promoterIds]).toEqual([undefined, undefined]);

  expect(await titlesFor(bruno)).toEqual([]);
  expect([await fileStatus(agata, document), await fileStatus(bruno, document)]).toEqual([
    200, 404,
  ]);
});

test("downloading is not reading, and the first read time stands", async () => {
  await agency.user("promoter", { status: "inactive" });
  const params = await shareDocument(admin);
  await fileStatus(bruno, params);
  const at = "2026-03-11T12:00:00.000Z";
  await phoneOn(server.clock).send(agata, {
    type: "read",
    clientId: randomUUID(),
    documentId: params.id,
    at,
  });
  await agata.call(markDocumentRead, { params });

  expect(await admin.call(getDocument, { params })).toMatchObject({
    reads: [{ userId: agata.id, readAt: at }],
    audienceCount: 2,
    readCount: 1,
  });
  const readers = (query) => admin.call(listDocumentReaders, { params, query });
  const first = await readers({ limit: 1 });
  expect(first.items).toMatchObject([{ name: "Ágata", readAt: at }]);
  expect((await readers({ cursor: first.nextCursor })).items).toMatchObject([{ name: "Bruno" }]);
  expect((await readers({ read: false })).items).toMatchObject([{ name: "Bruno", readAt: null }]);
});

test("the list counts those chosen who still work here, with its reads or without", async () => {
  const params = await shareDocument(admin, { promoters: [agata, bruno] });
  for (const reader of [agata, bruno]) await reader.call(markDocumentRead, { params });
  await admin.send("POST", `/users/${bruno.id}/deactivate`, {});

  const listed = async (query) => (await admin.call(listDocuments, { query })).items[0];
  const { reads, ...rest } = await listed({});
  expect(reads).toHaveLength(2);
  expect(rest).toMatchObject({ audienceCount: 1, readCount: 1 });
  expect(await listed({ withReads: false })).toEqual(rest);
});

test("a document is valid through its expiry day in the company's zone", async () => {
  const document = await shareDocument(admin, { expiresAt: "2026-03-11" });
  server.clock.set("2026-03-12T02:58:00Z");
  expect(await titlesFor(agata)).toEqual([document.title]);
  server.clock.set("2026-03-12T03:00:00Z");
  expect(await titlesFor(agata)).toEqual([]);
  expect(await fileStatus(agata, document)).toBe(404);
  expect(await titlesFor(admin)).toEqual([document.title]);
});

test("the list pages from the newest", async () => {
  for (const title of ["First", "Second"]) {
    await shareDocument(admin, { title });
    server.clock.set(server.clock.now().getTime() + 1000);
  }
  const { items, nextCursor } = await agata.call(listDocuments, { query: { limit: 1 } });
  expect([items[0].title, await titlesFor(agata, { cursor: nextCursor })]).toEqual([
    "Second",
    ["First"],
  ]);
});

test("an audience must name someone, and only our own people", async () => {
  const stranger = await (await server.agency()).user("promoter");
  await expect(shareDocument(admin, { promoters: [] })).rejects.toThrow("audience_empty");
  await expect(shareDocument(admin, { promoters: [agata, stranger] })).rejects.toThrow(
    "audience_unknown",
  );
  expect(await titlesFor(admin)).toEqual([]);
});

test("an edit keeps the reads, but another file is unread", async () => {
  const params = await shareDocument(admin, { promoters: [agata], expiresAt: "2026-12-31" });
  await agata.call(markDocumentRead, { params });
  const colleague = await agency.user("supervisor");
  const edit = (body) => colleague.call(updateDocument, { params, body });
  expect(await edit({ title: "Renamed", fileUrl: params.fileUrl })).toMatchObject({
    readCount: 1,
    promoterIds: [agata.id],
    expiresAt: "2026-12-31",
  });

  const { url } = await colleague.upload(uploadMedia, await jpeg({ shade: 3 }));
  expect(await edit({ fileUrl: url, audience: "all", expiresAt: null })).toMatchObject({
    reads: [],
    promoterIds: [],
    audienceCount: 2,
    expiresAt: null,
  });
  expect(await fileStatus(admin, params)).toBe(404);
});

test("a read made offline counts only for the file that was read", async () => {
  const params = await shareDocument(admin);
  const at = server.clock.now().toISOString();
  server.clock.advance(60_000);
  const { url } = await admin.upload(uploadMedia, await jpeg({ shade: 3 }));
  await admin.call(updateDocument, { params, body: { fileUrl: url } });
  const readersAfter = async (user, body) => {
    await user.call(markDocumentRead, { params, body });
    return (await admin.call(getDocument, { params })).readCount;
  };
  expect(await readersAfter(agata, { fileUrl: params.fileUrl })).toBe(0);
  expect(await readersAfter(agata, { at })).toBe(0);
  // A phone whose clock is behind.
  expect(await readersAfter(agata, { at, fileUrl: url })).toBe(1);
  expect(await readersAfter(bruno, {})).toBe(2);
});

test("a file goes with the last document that cites it", async () => {
  const first = await shareDocument(admin);
  const second = await shareDocument(admin, { fileUrl: first.fileUrl });
  await admin.call(deleteDocument, { params: first });
  expect(await fileStatus(agata, second)).toBe(200);

  await admin.call(deleteDocument, { params: second });
  await server.jobsDone();
  const files = await readdir(server.mediaDir, { recursive: true });
  expect(files.filter((name) => name.includes(mediaIdOf(first.fileUrl)))).toEqual([]);
});
