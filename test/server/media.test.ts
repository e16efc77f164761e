import { randomUUID } from "node:crypto";
import { mkdir, readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { uploadMedia } from "@shelftrail/domain/api/media";
import { MEGABYTE } from "@shelftrail/domain/limits";
import sharp from "sharp";
import { afterAll, expect, test } from "vitest";
import { formWithFile } from "../../dev/server/apiClient";
import { jpeg } from "../support/pictures";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);
const agency = await server.agency();
const [promoter, colleague] = [await agency.user("promoter"), await agency.user("promoter")];

const storedFiles = async () =>
  (await readdir(server.mediaDir, { recursive: true, withFileTypes: true })).filter((entry) =>
    entry.isFile(),
  ).length;
const pdfOf = (bytes) =>
  Buffer.concat([Buffer.from("%PDF-1.4\n"), Buffer.alloc(bytes - 15, " "), Buffer.from("%%EOF\n")]);
const noisy = () =>
  sharp({ create: { width: 900, height: 600, channels: 3, noise: { type: "gaussian" } } });
const firstHalf = (bytes) => bytes.subarray(0, bytes.length / 2);

test("a photo comes back byte for byte, with a thumbnail, and never as a page", async () => {
  const bytes = await jpeg({ width: 1600, height: 1200 });
  const { url } = await promoter.upload(uploadMedia, bytes);
  const full = await agency.admin.send("GET", url);
  expect(full.body.equals(bytes)).toBe(true);
  expect(Object.fromEntries(full.headers)).toMatchObject({
    "content-type": "image/jpeg",
    "x-content-type-options": "nosniff",
    "content-security-policy": "default-src 'none'; sandbox",
  });
  const thumbnail = await promoter.send("GET", `${url}?size=thumb`);
  expect(await sharp(thumbnail.body).metadata()).toMatchObject({ width: 320, height: 240 });

  const held = { "if-none-match": full.headers.get("etag") };
  expect((await promoter.send("GET", url, undefined, held)).status).toBe(304);
  expect((await colleague.send("GET", url, undefined, held)).status).toBe(404);
});

test("a repeat stores nothing new; other bytes or another uploader under that id is a conflict", async () => {
  const [id, bytes] = [randomUUID(), await jpeg()];
  const before = await storedFiles();
  const replies = await Promise.all(
    [1, 2, 3].map(() => promoter.upload(uploadMedia, bytes, { id })),
  );
  expect(replies).toEqual(Array(3).fill({ id, url: `/media/${id}`, mime: "image/jpeg" }));
  await expect(promoter.upload(uploadMedia, await jpeg({ shade: 9 }), { id })).rejects.toThrow(
    "409",
  );
  await expect(colleague.upload(uploadMedia, bytes, { id })).rejects.toThrow("409");
  expect(await storedFiles()).toBe(before + 1);
  expect((await promoter.send("GET", `/media/${id}`)).body.equals(bytes)).toBe(true);
});

test("a thumbnail is upright, and is kept from its first use", async () => {
  const onItsSide = await noisy().withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const { url } = await promoter.upload(uploadMedia, onItsSide);
  const before = await storedFiles();
  const replies = await Promise.all([1, 2, 3].map(() => promoter.send("GET", `${url}?size=thumb`)));
  expect(await storedFiles()).toBe(before + 1);
  for (const { body } of [...replies, await promoter.send("GET", `${url}?size=thumb`)])
    expect(await sharp(body).metadata()).toMatchObject({ width: 213, height: 320 });
});

test("a disk that takes no writes still gives thumbnails", async ({ onTestFinished }) => {
  const { url } = await promoter.upload(uploadMedia, await jpeg({ width: 640, height: 640 }));
  const incoming = join(server.mediaDir, "incoming");
  await rm(incoming, { recursive: true });
  onTestFinished(() => mkdir(incoming));
  const { body } = await promoter.send("GET", `${url}?size=thumb`);
  expect(await sharp(body).metadata()).toMatchObject({ width: 320, height: 320 });
});

test("a file that is gone from the disk is reported as such, and its upload brings it back", async () => {
  const bytes = await jpeg();
  const { id, url } = await promoter.upload(uploadMedia, bytes);
  await server.loseFile(url);
  for (const size of ["full", "thumb"]) {
    const { status, body } = await promoter.send("GET", `${url}?size=${size}`);
    expect([status, body.code]).toEqual([503, "file_lost"]);
  }
  await promoter.upload(uploadMedia, bytes, { id });
  expect((await promoter.send("GET", url)).body.equals(bytes)).toBe(true);
});

test("a PDF of exactly 20 MB is stored", async () => {
  expect(await agency.admin.upload(uploadMedia, pdfOf(20 * MEGABYTE))).toMatchObject({
    mime: "application/pdf",
  });
});

test.each([
  ["a renamed executable", 415, /PDF, JPG and PNG/, () => Buffer.from("MZ".padEnd(400, "\0"))],
  ["a page", 415, /PDF, JPG and PNG/, () => Buffer.from("<svg onload='alert(1)'/>")],
  ["an empty file", 422, /empty/, () => Buffer.alloc(0)],
  ["half a JPEG", 422, /damaged/, async () => firstHalf(await noisy().jpeg().toBuffer())],
  ["half a PNG", 422, /damaged/, async () => firstHalf(await noisy().png().toBuffer())],
  [
    "a JPEG without its last rows",
    422,
    /damaged/,
    async () => (await noisy().jpeg().toBuffer()).subarray(0, -200),
  ],
  [
    "a PNG without its last rows",
    422,
    /damaged/,
    async () => (await noisy().png().toBuffer()).subarray(0, -200),
  ],
  ["half a PDF", 422, /damaged/, () => firstHalf(pdfOf(20_000))],
  ["one byte over 20 MB", 413, /20 MB/, () => pdfOf(20 * MEGABYTE + 1)],
  ["21 MB", 413, /20 MB/, () => pdfOf(21 * MEGABYTE)],
  ["101 megapixels", 413, /100 megapixels/, () => jpeg({ width: 10_100, height: 10_000 })],
])("%s is refused clearly and leaves nothing behind", async (_, status, message, bytes) => {
  const before = await storedFiles();
  const reply = await agency.admin.send(
    "POST",
    "/media",
    formWithFile(await bytes(), {}, "letter.pdf"),
  );
  expect([reply.status, reply.body.message]).toEqual([status, expect.stringMatching(message)]);
  expect(await storedFiles()).toBe(before);
});
