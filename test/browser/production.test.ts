import { rename, rm, writeFile } from "node:fs/promises";
import { request } from "node:http";
import { once } from "node:events";
import { randomUUID } from "node:crypto";
import { uploadMedia } from "@shelftrail/domain/api/media";
import { afterAll, expect, test } from "vitest";
import { startServerProcess } from "../../bench/support/serverProcess";
import { uploadOf } from "../../bench/support/traffic";
import { apiClient, formWithFile } from "../../dev/server/apiClient";
import { PASSWORD } from "../support/agency";
import { jpeg } from "../support/pictures";
import { startTestServer } from "../support/testServer";

// Two processes of the production build, as `npm start` runs it, on one database and media folder.
const server = await startTestServer({ now: Date.now() });
const processes = [];
for (let i = 0; i < 2; i++)
  processes.push(await startServerProcess(server.services.settings, { quiet: true }));
afterAll(async () => {
  await Promise.all(processes.map((each) => each.stop("SIGKILL")));
  await server.stop();
});

const agency = await server.agency();
const promoter = await agency.user("promoter");
const [first, second] = processes.map(({ url }) => apiClient(url, promoter.token));

test("any screen's address serves the web app under a strict content policy", async () => {
  const { status, headers, body } = await first.send("GET", "/app/routes/plan?date=2026-03-11");
  expect([status, body.toString()]).toEqual([200, expect.stringContaining("<title>Shelftrail")]);
  expect(headers.get("content-security-policy")).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect((await first.send("GET", "/app/no-such-file.js")).status).toBe(404);
});

test("the web app has a manifest and icons, so that it can be installed", async () => {
  const [, address] = /rel="manifest" href="(.+?)"/.exec((await first.send("GET", "/app/")).body);
  const { body: manifest } = await first.send("GET", address);
  expect(manifest).toMatchObject({ name: "Shelftrail", start_url: "/app/", display: "standalone" });
  expect(manifest.icons.map(({ sizes }) => sizes)).toEqual(["192x192", "512x512"]);
  for (const { src } of manifest.icons)
    expect((await first.send("GET", `/app/${src}`)).headers.get("content-type")).toBe("image/png");
});

test("the sign-in limit holds across both processes", async () => {
  const attempt = async (client, password) =>
    (await client.send("POST", "/auth/login", { email: agency.admin.email, password })).status;
  for (let i = 0; i < 10; i++)
    expect(await attempt(i % 2 ? first : second, "not the password")).toBe(401);
  expect([await attempt(first, PASSWORD), await attempt(second, PASSWORD)]).toEqual([429, 429]);
});

test("a media folder that takes no writes gives a 5xx, and the retry is served by either process", async () => {
  const [id, bytes] = [randomUUID(), await jpeg()];
  await rename(server.mediaDir, `${server.mediaDir}-aside`);
  await writeFile(server.mediaDir, "");
  const failed = await first.send("POST", "/media", formWithFile(bytes, { id }));
  await rm(server.mediaDir);
  await rename(`${server.mediaDir}-aside`, server.mediaDir);
  expect(failed.status).toBeGreaterThanOrEqual(500);

  const { url } = await first.upload(uploadMedia, bytes, { id });
  expect((await second.send("GET", url)).body.equals(bytes)).toBe(true);
});

test("SIGTERM lets an upload in flight finish", async () => {
  const { headers, body } = uploadOf(promoter.token(), randomUUID(), await jpeg());
  const upload = request(`${processes[1].url}/media`, {
    method: "POST",
    headers: { ...headers, expect: "100-continue" },
  });
  await once(upload, "continue");
  upload.write(body.subarray(0, 500));
  const exit = processes[1].stop("SIGTERM");
  await expect
    .poll(() =>
      second.send("GET", "/health").then(
        ({ status }) => status,
        () => 503,
      ),
    )
    .toBe(503);

  upload.end(body.subarray(500));
  const [reply] = await once(upload, "response");
  expect([reply.resume().statusCode, await exit]).toEqual([201, 0]);
});
