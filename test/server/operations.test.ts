import { randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdir, rename, rmdir } from "node:fs/promises";
import { request } from "node:http";
import { connect } from "node:net";
import { text } from "node:stream/consumers";
import { uploadMedia } from "@shelftrail/domain/api/media";
import { getToday } from "@shelftrail/domain/api/today";
import fc from "fast-check";
import sharp from "sharp";
import { afterAll, expect, test } from "vitest";
import { formWithFile } from "../../dev/server/apiClient";
import { fairGate } from "../../server/fairGate";
import { enqueue } from "../../server/jobs/job";
import { startJobs } from "../../server/jobs/runner";
import { discardMedia } from "../../server/media/cleanup";
import { realServices } from "../../server/realServices";
import { startServer } from "../../server/server";
import { createTransport } from "../../services/api/transport";
import { jpeg } from "../support/pictures";
import { startTestServer } from "../support/testServer";

const METRICS_TOKEN = randomBytes(32).toString("hex");
const server = await startTestServer({ environment: { METRICS_TOKEN } });
afterAll(server.stop);
const [noisy, quiet] = [await server.agency(), await server.agency()];
const PATIENT = { timeout: 30_000 };

function held() {
  let release;
  return { until: new Promise((resolve) => (release = resolve)), release };
}

test("a gate never runs more than its limits, and runs everything in the end", () =>
  fc.assert(
    fc.asyncProperty(
      fc.scheduler(),
      fc.array(fc.tuple(fc.constantFrom("a", "b", "c"), fc.integer({ min: 1, max: 3 }))),
      async (scheduler, tasks) => {
        const gate = fairGate({ total: 4, each: 3 });
        const running = { a: 0, b: 0, c: 0 };
        const work = (company, cost) => async () => {
          running[company] += cost;
          expect(running[company]).toBeLessThanOrEqual(3);
          expect(running.a + running.b + running.c).toBeLessThanOrEqual(4);
          await scheduler.schedule(Promise.resolve());
          running[company] -= cost;
        };
        await scheduler.waitFor(
          Promise.all(tasks.map(([company, cost]) => gate.run(company, work(company, cost), cost))),
        );
        expect(gate.waiting()).toBe(0);
      },
    ),
  ));

test("a company whose transactions all wait leaves another its connections", async () => {
  const { until, release } = held();
  const waiting = Array.from({ length: 40 }, () => noisy.inCompany(() => until));
  expect((await quiet.admin.send("GET", "/stores")).status).toBe(200);
  release();
  await Promise.all(waiting);
});

test("one company's long jobs hold up neither a short job nor another company's", async () => {
  const { until, release } = held();
  const started = [];
  const run = async ({ who }) => void (started.push(who), who === "noisy" && (await until));
  const long = { name: "long", lane: "imports", run };
  const short = { name: "short", run };
  const runner = await startJobs(server.services, [long, short]);
  await noisy.inCompany((tx) => enqueue(tx, long, Array(3).fill({ who: "noisy" })));
  await quiet.inCompany((tx) => enqueue(tx, long, [{ who: "quiet" }]));
  await noisy.inCompany((tx) => enqueue(tx, short, [{ who: "short" }]));
  await expect.poll(() => started.toSorted(), PATIENT).toEqual(["noisy", "quiet", "short"]);
  release();
  await server.jobsDone();
  expect(started).toHaveLength(5);
  await runner.stop();
});

test("a picture that would unpack to too much is refused from its header alone", async () => {
  const bytes = await sharp(await jpeg())
    .jpeg({ progressive: true })
    .toBuffer();
  const frame = bytes.indexOf(Buffer.from([0xff, 0xc2]));
  for (const side of [5, 7]) bytes.writeUInt16BE(9000, frame + side);
  const { status, body } = await noisy.admin.send("POST", "/media", formWithFile(bytes));
  expect([status, body.code]).toEqual([413, "image_too_heavy"]);
});

test("past its allowance, a company's new files wait and are not refused", async () => {
  const agency = await server.agency();
  await server.sql("update companies set media_allowance_mb = 1 where id = $1", [agency.id]);
  const pdf = Buffer.from(`%PDF-1.4\n${" ".repeat(600_000)}%%EOF\n`);
  const { id, url } = await agency.admin.upload(uploadMedia, pdf);
  const send = (fields) => agency.admin.send("POST", "/media", formWithFile(pdf, fields));
  expect(await send()).toMatchObject({ status: 507, body: { code: "allowance_used_up" } });
  expect((await send({ id })).status).toBe(201);
  await agency.inCompany((tx) => discardMedia(tx, [url]));
  expect((await send()).status).toBe(201);
});

test("Today comes packed, and an unchanged poll costs under 1 kB both ways", async () => {
  const promoter = await quiet.user("promoter");
  await quiet.route(promoter, { stores: 8, templates: [await quiet.template()] });
  const { headers } = await promoter.send("GET", "/today");
  expect(headers.get("content-encoding")).toBe("gzip");

  server.clock.advance(5 * 60_000);
  const asked = `GET /today HTTP/1.1\r\nhost: x\r\nconnection: close\r\nauthorization: Bearer ${promoter.token()}\r\nif-none-match: ${headers.get("etag")}\r\n\r\n`;
  const socket = connect(new URL(server.url).port, "127.0.0.1");
  socket.write(asked);
  const answered = await text(socket);
  expect(answered).toMatch(/^HTTP\/1.1 304/);
  expect(asked.length + answered.length).toBeLessThan(700);

  const transport = createTransport({ apiUrl: server.url, language: () => "en" });
  const poll = () =>
    transport.send(getToday, {}, { headers: { authorization: `Bearer ${promoter.token()}` } });
  const first = await poll();
  expect(await poll()).toBe(first);
  await server.sql("update stores set name = 'Renamed' where company_id = $1", [quiet.id]);
  expect((await poll()).data.stores[0].name).toBe("Renamed");
});

test("metrics need their token, and name routes by their patterns", async () => {
  const id = randomUUID();
  await quiet.admin.send("GET", `/stores/${id}`);
  await quiet.inCompany((tx) => enqueue(tx, { name: "unserved" }, [{}, {}]));
  expect((await quiet.admin.send("GET", "/metrics")).status).toBe(401);
  const metrics = String((await server.withToken(METRICS_TOKEN).send("GET", "/metrics")).body);
  await server.sql("delete from graphile_worker._private_jobs where payload::text = '{}'");
  expect(metrics).not.toContain(id);
  for (const line of [
    'shelftrail_request_seconds_count{route="GET /stores/:id",status="404"} 1',
    'shelftrail_jobs_waiting{task="unserved"} 2',
    'shelftrail_jobs_oldest_seconds{task="unserved"}',
    'shelftrail_database_connections{state="awaited"} 0',
    "shelftrail_storage_up 1",
  ])
    expect(metrics).toContain(line);
});

test("readiness notices an unmounted disk, and its return", async () => {
  async function statuses() {
    server.clock.advance(10_000);
    const replies = ["/health", "/ready"].map((path) => server.nobody.send("GET", path));
    return (await Promise.all(replies)).map(({ status }) => status);
  }
  await rename(server.mediaDir, `${server.mediaDir}-aside`);
  await mkdir(server.mediaDir);
  expect(await statuses()).toEqual([204, 503]);
  await rmdir(server.mediaDir);
  await rename(`${server.mediaDir}-aside`, server.mediaDir);
  expect(await statuses()).toEqual([204, 204]);
});

test("a stalled upload does not keep a stopping server alive", async () => {
  const { settings, log, clock } = server.services;
  const second = await startServer({ ...(await realServices(settings, log)), clock });
  const upload = request(`${second.url}/media`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${quiet.admin.token()}`,
      "content-type": "multipart/form-data; boundary=edge",
      expect: "100-continue",
    },
  });
  const cut = new Promise((resolve) => upload.on("error", resolve));
  await once(upload, "continue");
  upload.write('--edge\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nstart');
  await second.stop(200);
  expect(await cut).toMatchObject({ code: "ECONNRESET" });
});
