import { randomUUID } from "node:crypto";
import { MEGABYTE } from "@shelftrail/domain/limits";
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { z } from "zod";
import { handlers } from "../../server/subjects";
import { allowedCaller, createWorld, sendRow } from "../support/accessRows";
import { ACCESS_TABLE } from "../support/accessTable";
import { startTestServer } from "../support/testServer";

// Each endpoint's valid request is spoiled in a field or two: with the extremes that its schema
// allows, and with values that no schema allows. `RUNS=500 SEED=7` searches further.
const RUNS = Number(process.env.RUNS ?? 25);

const server = await startTestServer();
afterAll(server.stop);

const TEXTS = [
  "",
  " ",
  "\u0000",
  "a\ud800",
  "'; drop table users; --",
  "%_\\",
  "=1+1",
  "<b>",
  "😀ß́İ",
  "a & !b:*|(",
  "{",
  "__proto__",
  "-0",
  "1e999",
];
const NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53 - 1, -1e308, 1e308];
const JUNK = fc.constantFrom(
  null,
  true,
  [],
  [[]],
  [null],
  {},
  { length: 1e9 },
  "x".repeat(6000),
  ...TEXTS,
  ...NUMBERS,
);
const FORMATS = {
  date: [
    "0000-01-01",
    "1900-01-01",
    "2026-02-30",
    "2026-03-10",
    "2026-03-11",
    "2026-03-18",
    "2999-12-31",
    "9999-12-31",
  ],
  "date-time": [
    "0000-01-01T00:00:00Z",
    "1900-01-01T00:00:00+23:59",
    "2026-03-11T13:00:00.123456789Z",
    "2999-12-31T23:59:59-23:59",
  ],
};

function extremesOf(schema, ids) {
  const options = schema.anyOf ?? schema.oneOf;
  if (options) return fc.oneof(...options.map((option) => extremesOf(option, ids)));
  if ("const" in schema || schema.enum) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  switch (schema.type) {
    case "object": {
      const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => [
        name,
        extremesOf(field, ids),
      ]);
      return fc.record(Object.fromEntries(fields), {
        requiredKeys: (schema.required ?? []).filter((name) => schema.properties?.[name]),
      });
    }
    case "array":
      return fc.array(extremesOf(schema.items ?? {}, ids), { maxLength: 3 });
    case "integer":
    case "number":
      return fc.constantFrom(
        schema.minimum ?? -1e308,
        schema.maximum ?? 1e308,
        0,
        1,
        schema.type === "number" ? 1e-320 : 2,
      );
    case "string":
      if (schema.format === "uuid") return fc.constantFrom(...ids);
      if (schema.format === "time" || schema.pattern?.includes(":[0-5]"))
        return fc.constantFrom(...(FORMATS[schema.format] ?? ["00:00", "23:59"]));
      return fc.constantFrom(
        ...(FORMATS[schema.format] ?? [...TEXTS, "ﷺ".repeat(schema.maxLength ?? 6000)]),
      );
    case "boolean":
      return fc.boolean();
    default:
      return JUNK;
  }
}

function spoilersOf(endpoint, ids) {
  return ["params", "query", "body"].flatMap((part) => {
    if (!endpoint[part]) return [];
    const { properties = {} } = z.toJSONSchema(endpoint[part], {
      io: "input",
      unrepresentable: "any",
    });
    return Object.entries(properties).map(([name, schema]) =>
      fc
        .oneof({ weight: 3, arbitrary: extremesOf(schema, ids) }, { weight: 1, arbitrary: JUNK })
        .map((value) => ({
          part,
          name,
          value:
            part === "body"
              ? value
              : (typeof value === "string" ? value : JSON.stringify(value))
                  .toWellFormed()
                  .slice(0, 600),
        })),
    );
  });
}

const endpoints = handlers.map(({ endpoint }) => [`${endpoint.method} ${endpoint.path}`, endpoint]);

async function callerOf(call) {
  const [expected, request] = ACCESS_TABLE[call];
  const world = await createWorld(server);
  return { world, request, client: allowedCaller(world, expected) };
}

test.each(endpoints.filter(([, { params, query, body }]) => params ?? query ?? body))(
  "%s never fails on bad input",
  async (call, endpoint) => {
    const { world, request, client } = await callerOf(call);
    const known = [
      "admin",
      "supervisor",
      "promoter",
      "otherPromoter",
      "store",
      "template",
      "route",
      "visit",
    ];
    const spoilers = spoilersOf(endpoint, [randomUUID(), ...known.map((name) => world[name].id)]);
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.oneof(...spoilers), { minLength: 1, maxLength: 2 }),
        async (spoils) => {
          const sent = { ...(await request?.(world)) };
          for (const { part, name, value } of spoils) sent[part] = { ...sent[part], [name]: value };
          expect((await sendRow(client, call, sent)).status).toBeLessThan(500);
        },
      ),
      { numRuns: Math.min(RUNS, (RUNS / 5) * spoilers.length), endOnFailure: true },
    );
  },
);

const BOUNDED = "multipart/form-data; boundary=x";
const BROKEN_BODIES = [
  ["application/json", "{"],
  ["application/json", '"text"'],
  ["application/json", `{"a":"${"x".repeat(MEGABYTE)}"}`],
  ["text/xml", "<a/>"],
  ["multipart/form-data", "x"],
  [BOUNDED, '--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\ncut short'],
];

test.each(endpoints.filter(([call, { upload }]) => upload ?? call === "POST /sync"))(
  "%s explains a body that it cannot read",
  async (call, { path }) => {
    const { client } = await callerOf(call);
    for (const [type, body] of BROKEN_BODIES) {
      const headers = { authorization: `Bearer ${client.token()}`, "content-type": type };
      const reply = await fetch(server.url + path, { method: "POST", headers, body });
      expect([400, 413, 415], `${type} ${body.slice(0, 20)}`).toContain(reply.status);
      expect(await reply.json()).toHaveProperty("message");
    }
  },
);

test("a change nested too deep to write down refuses only itself", async () => {
  const { client } = await callerOf("POST /sync");
  const deep = "[".repeat(100_000) + "]".repeat(100_000);
  const reply = await fetch(`${server.url}/sync`, {
    method: "POST",
    headers: { authorization: `Bearer ${client.token()}`, "content-type": "application/json" },
    body: `{"sentAt":"2026-03-11T13:00:00Z","changes":[${deep}]}`,
  });
  expect((await reply.json()).results).toMatchObject([{ status: "refused" }]);
});
