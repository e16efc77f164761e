import { cp, readFile } from "node:fs/promises";
import pg from "pg";
import { afterAll, expect, test } from "vitest";
import { createDatabase } from "../../dev/server/databases";
import released from "../releases/1.1.0/state.json";
import { PASSWORD } from "../support/agency";
import { launchApp } from "../support/nodePhone";
import { newDatabaseName, startTestServer } from "../support/testServer";

// Version 1.1.0 itself made this database, media folder and phone, and gave these replies. If a test
// fails, teach the code to read them: never edit them.
const FOLDER = "test/releases/1.1.0";

const database = newDatabaseName();
const client = new pg.Client(await createDatabase(database));
await client.connect();
await client.query(await readFile(`${FOLDER}/database.sql`, "utf8"));
await client.end();

const environment = { APP_SECRET: released.secret };
const server = await startTestServer({ database, now: released.now, environment });
afterAll(server.stop);
await cp(`${FOLDER}/media`, server.mediaDir, { recursive: true });
const credentials = { email: released.adminEmail, password: PASSWORD };
const session = await server.nobody.send("POST", "/auth/login", credentials);
const read = async (path) =>
  (await server.withToken(session.body.accessToken).send("GET", path)).body;

/** A chain or brand that was spelled two ways now has one spelling, and a migration is a revision. */
const ONE_SPELLING = { "PAO BOM": "Pão Bom", "CAFE SERRA": "Café Serra" };
const replies = JSON.parse(JSON.stringify(released.replies), (key, value) => {
  if (key === "revision" || key === "checkedAt") return undefined;
  return typeof value === "string" ? (ONE_SPELLING[value] ?? value) : value;
});

// A task with no answers, from before its template passed to another brand, showed the new brand's version.
for (const id of ["b671f919-4696-4e14-a8aa-1295e7326c81", "d18919e4-4858-4f52-8307-1beb5956c5e3"]) {
  const shown = replies[`/visits/${id}`].templates.find(({ brand }) => brand === "Suco Novo");
  Object.assign(shown, { brand: "Suco Bom", version: 1 });
}

/** Once it has started, the server drafts the repeating days that are due. */
const isNewDraft = ({ id, status }) => status === "draft" && !JSON.stringify(replies).includes(id);

test.each(Object.entries(replies))("%s gives all that it gave", async (path, reply) => {
  const now = await read(path);
  expect({ ...now, items: now.items?.filter((item) => !isNewDraft(item)) }).toMatchObject(reply);
});

test("every stored file opens", async () => {
  const urls = new Set(JSON.stringify(released.replies).match(/\/media\/[\w-]+/g));
  expect(urls.size).toBe(8);
  for (const url of urls) expect(await read(url), url).toBeInstanceOf(Buffer);
});

test("past work keeps its brand and its outcome, and a night is no time in store", async () => {
  const { items } = await read("/visits?from=2026-03-09&to=2026-03-09");
  const told = items.map(({ minutesInStore, tasks }) =>
    [minutesInStore, ...tasks.map(({ brand, outcome }) => `${brand} ${outcome}`)].join("; "),
  );
  expect(told.sort()).toEqual([
    "25; Café Serra done; Suco Bom done",
    "25; Marca Antiga done",
    "25; null done",
    "; Café Serra done",
    "; Café Serra done; Suco Bom not_done",
    "; Suco Bom missed",
    "; null missed",
  ]);
});

test("a phone's session and unsent work outlast its update", async () => {
  const { rows, files } = released.phone;
  const disk = {
    rows: new Map(Object.entries(rows)),
    files: new Map(Object.entries(files).map(([id, bytes]) => [id, Buffer.from(bytes, "base64")])),
  };
  const app = launchApp({ server, disk, online: false });
  await app.session.restore();
  await app.rest();
  expect(app.items).toHaveLength(7);

  await app.setOnline(true);
  expect(app.items).toEqual([]);
  const { status, minutesInStore, answers } = await read(`/visits/${released.unsentVisitId}`);
  const [[photoId, photo]] = Object.entries(files);
  expect([status, minutesInStore]).toEqual(["done", 20]);
  expect(answers.map(({ value }) => value)).toEqual([true, 12.9, [photoId]]);
  expect((await read(`/media/${photoId}`)).toString("base64")).toBe(photo);
  expect((await read("/documents")).items[0].reads).toHaveLength(2);
});
