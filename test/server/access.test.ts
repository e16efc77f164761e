import { afterAll, expect, test } from "vitest";
import { createWorld, OUR_MARK, sendRow } from "../support/accessRows";
import { ACCESS_TABLE } from "../support/accessTable";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);
const foreign = await server.agency();
const outsiders = {
  nobody: server.nobody,
  foreignAdmin: foreign.admin,
  foreignPromoter: await foreign.user("promoter"),
};

test("every endpoint has a row", async () => {
  const { body } = await server.nobody.send("GET", "/openapi.json");
  const served = Object.entries(body.paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ":$1")}`,
    ),
  );
  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(served.sort());
});

test.each(Object.entries(ACCESS_TABLE))("%s", async (call, [expected, request]) => {
  const world = await createWorld(server);
  const answered = {};
  for (const caller of Object.keys(expected)) {
    const { status, body } = await sendRow(
      outsiders[caller] ?? world[caller],
      call,
      await request?.(world),
    );
    answered[caller] = status < 300 ? "ok" : status;
    if (caller in outsiders && expected.nobody !== "ok") {
      const shown = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
      expect(shown, caller).not.toMatch(new RegExp(`${OUR_MARK}|${world.agency.id}`));
    }
  }
  expect(answered).toEqual(expected);
});
