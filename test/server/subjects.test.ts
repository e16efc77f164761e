import { isDeepStrictEqual } from "node:util";
import { pathsChangedBy } from "@shelftrail/domain/api/subjects";
import { afterAll, expect, test } from "vitest";
import { handlers } from "../../server/subjects";
import { allowedCaller, createWorld, sendRow } from "../support/accessRows";
import { ACCESS_TABLE } from "../support/accessTable";
import { startTestServer, TEST_NOW } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);

const calls = handlers.map(({ endpoint }) => [`${endpoint.method} ${endpoint.path}`, endpoint]);
const ofTheOffice = calls.filter(
  ([call, { access }]) => access !== "public" && ACCESS_TABLE[call][0].admin === "ok",
);
const writes = ofTheOffice.filter(
  ([, { method, access }]) => method !== "GET" && access !== "member",
);

// The reads that name no record, so that one request serves every company.
const reads = [];
const UNSTEADY = ["/geocode", "/me/badge"];
const anyWorld = await createWorld(server);
for (const [call, { method, params, response, path }] of ofTheOffice) {
  if (method === "GET" && response && !params && !UNSTEADY.includes(path))
    reads.push({ call, path, request: await ACCESS_TABLE[call][1]?.(anyWorld) });
}

test.each(writes)("%s changes only what the app then reads again", async (call, endpoint) => {
  const [expected, requestIn] = ACCESS_TABLE[call];
  const world = await createWorld(server);
  const request = await requestIn?.(world);
  const stale = pathsChangedBy(endpoint);
  const kept = reads.filter(({ path }) => !stale.some((start) => path.startsWith(start)));
  async function readAll() {
    await server.jobsDone();
    server.clock.set(TEST_NOW);
    const replies = await Promise.all(
      kept.map((read) => sendRow(world.admin, read.call, read.request)),
    );
    return replies.map(({ body }) => ({ ...body, now: undefined }));
  }

  const before = await readAll();
  expect((await sendRow(allowedCaller(world, expected), call, request)).status).toBeLessThan(300);
  const after = await readAll();
  const changed = kept.filter((_, i) => !isDeepStrictEqual(before[i], after[i]));
  expect(changed.map(({ path }) => path)).toEqual([]);
});
