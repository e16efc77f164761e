import { DAY_MS } from "@shelftrail/domain/rules/dates";
import { afterAll, beforeEach, expect, test } from "vitest";
import { formWithFile } from "../../dev/server/apiClient";
import { forgetUncitedUploads } from "../../server/media/uncited";
import { midnightSweep } from "../../server/visits/sweep";
import { PASSWORD } from "../support/agency";
import { phoneOn } from "../support/changes";
import { shareDocument } from "../support/documents";
import { jpeg } from "../support/pictures";
import { planningOffice, stopsAt } from "../support/planning";
import { startTestServer, TEST_NOW } from "../support/testServer";

// What a change in one subject does to the records of the others.

const [TODAY, THURSDAY, FRIDAY] = ["2026-03-11", "2026-03-12", "2026-03-13"];
const server = await startTestServer();
const phone = phoneOn(server.clock);
afterAll(server.stop);

let office, agency, admin, ana, bruno;
beforeEach(async () => {
  server.clock.set(TEST_NOW);
  office = await planningOffice(server, 2);
  ({ agency, ana, bruno } = office);
  ({ admin } = agency);
});

async function ok(user, request, sent = undefined) {
  const { status, body } = await user.send(...request.split(" "), sent);
  expect(status, `${request}: ${body.message}`).toBeLessThan(300);
  return body;
}
const upload = async (user) => ok(user, "POST /media", formWithFile(await jpeg()));
const isStored = async ({ url }) => (await admin.send("GET", url)).status === 200;
const sheet = (text) => formWithFile(Buffer.from(text));
const repeat = (promoter, weekday, stops = stopsAt(office.stores)) =>
  ok(admin, "POST /schedules", {
    promoterId: promoter.id,
    weekday,
    everyWeeks: 1,
    startsOn: THURSDAY,
    stops,
  });

test("a visit left open on a route that has moved to a later day makes none of its stops missed", async () => {
  const route = await office.published(ana);
  await ok(admin, `PATCH /routes/${route.id}`, { version: route.version, date: FRIDAY });
  await phone.send(ana, phone.checkIn(route.visits[0]));
  server.clock.advance(DAY_MS);
  await server.runJob(midnightSweep);
  expect((await office.reread(route)).visits.map(({ status }) => status)).toEqual([
    "pending",
    "pending",
  ]);
});

test("stops are no longer missed when another time zone gives their day back", async () => {
  const route = await office.published(ana);
  server.clock.set("2026-03-12T04:00:00Z");
  await server.runJob(midnightSweep);
  await server.jobsDone();
  expect((await office.reread(route)).visits[0].status).toBe("missed");
  await ok(admin, "PATCH /company", { timezone: "Pacific/Honolulu" });
  expect((await ok(admin, "GET /dashboard")).routes).toMatchObject([{ missed: 0, pending: 2 }]);
});

test("a promoter whom a sheet moves to the office loses their routes, and still hands in their work", async () => {
  const route = await office.published(ana);
  await ok(ana, "GET /today");
  await ok(admin, "POST /users/import", sheet(`name,email,role\nAna,${ana.email},supervisor`));
  expect((await office.reread(route)).status).toBe("draft");
  const { results } = await phone.send(ana, phone.checkIn(route.visits[0]));
  expect(results).toMatchObject([{ status: "applied" }]);
});

test("on the days that a successor is absent, routes go to their cover or wait as drafts", async () => {
  const carla = await agency.user("promoter");
  for (const date of [TODAY, THURSDAY, FRIDAY])
    await office.published(ana, office.stores, { date });
  for (const [day, coverId] of [[THURSDAY, carla.id], [FRIDAY]])
    await ok(admin, "POST /absences", { promoterId: bruno.id, from: day, to: day, coverId });
  await ok(admin, `POST /users/${ana.id}/deactivate`, { successorId: bruno.id });
  expect((await ok(admin, "GET /routes")).items).toMatchObject([
    { promoterId: bruno.id, status: "published" },
    { promoterId: carla.id, status: "published" },
    { promoterId: bruno.id, status: "draft" },
  ]);
});

test("a template that is deleted while days are generated stays on none, and new speeds reach them all", async () => {
  const template = await agency.template();
  const stops = stopsAt(office.stores, { templateIds: [template.id] });
  for (const weekday of [1, 2, 3, 4, 5]) await repeat(ana, weekday, stops);
  const generating = ok(admin, "POST /schedules/generate", { from: TODAY, to: "2026-12-31" });
  const writing = `select from pg_locks where relation = 'generated_days'::regclass
    and database = (select oid from pg_database where datname = current_database())
    union all select from routes where company_id = $1`;
  await expect
    .poll(() => server.sql(writing, [agency.id]), { interval: 5, timeout: 20_000 })
    .not.toEqual([]);
  await Promise.all([generating, ok(admin, `DELETE /templates/${template.id}`)]);

  await ok(admin, "PATCH /company", { speeds: { car: [{ upToKm: null, kmh: 2 }] } });
  await server.jobsDone();
  const { items } = await ok(admin, "GET /routes?limit=500");
  const retimed = { plannedMin: 127, visits: [{ templateIds: [] }, { templateIds: [] }] };
  expect(items).toMatchObject(Array(211).fill(retimed));
});

test("a photo that proves a visit outlives a document made of it", async () => {
  const template = await agency.template();
  const [route, photo] = [await agency.route(ana, { templates: [template] }), await upload(ana)];
  await phone.send(ana, phone.answer(route.visits[0], template, "shelf", [photo.id]));
  await ok(admin, `PATCH /users/${ana.id}`, { role: "supervisor" });
  const { id } = await shareDocument(ana, { fileUrl: photo.url });
  await ok(ana, `DELETE /documents/${id}`);
  expect(await isStored(photo)).toBe(true);
});

test("an office upload that nothing cites goes after a week", async () => {
  const [unused, portrait, fromField] = await Promise.all([admin, admin, ana].map(upload));
  await ok(admin, "PATCH /me", { photoUrl: portrait.url });
  const shared = { url: (await shareDocument(admin)).fileUrl };
  async function storedAfter(days) {
    await server.sql("update media set created_at = $1", [
      new Date(server.clock.now() - days * DAY_MS),
    ]);
    await server.runJob(forgetUncitedUploads);
    return Promise.all([unused, portrait, fromField, shared].map(isStored));
  }
  expect(await storedAfter(6)).toEqual([true, true, true, true]);
  expect(await storedAfter(8)).toEqual([false, true, true, true]);
});

test("what cites a deleted promoter, store and template goes on working", async () => {
  const [template, [gone, kept]] = [await agency.template(), office.stores];
  const stops = stopsAt(office.stores, { templateIds: [template.id] });
  const may = { from: "2026-05-04", to: "2026-05-04" };
  const document = await shareDocument(admin, { promoters: [bruno] });
  await ok(admin, "POST /schedules", {
    promoterId: ana.id,
    weekday: 1,
    everyWeeks: 1,
    startsOn: may.from,
    stops,
  });
  await ok(admin, "POST /absences", { promoterId: ana.id, coverId: bruno.id, ...may });
  const needs = stops.map((stop) => ({ ...stop, times: 1 }));
  const proposal = await ok(admin, "POST /proposals", {
    from: FRIDAY,
    to: FRIDAY,
    promoterIds: [ana.id],
    needs,
  });
  await server.jobsDone();
  for (const path of [`users/${bruno.id}`, `stores/${gone.id}`, `templates/${template.id}`])
    await ok(admin, `DELETE /${path}`);

  await ok(admin, `PATCH /documents/${document.id}`, { title: "Renamed" });
  await ok(admin, `POST /proposals/${proposal.id}/accept`);
  await ok(admin, "POST /schedules/generate", may);
  const day = { promoterId: ana.id, visits: [{ storeId: kept.id, templateIds: [] }] };
  expect((await ok(admin, "GET /routes")).items).toMatchObject([day, day]);
});

test("a busy workspace leaves no row behind", async () => {
  const template = await agency.template();
  const [visit] = (await agency.route(ana, { templates: [template] })).visits;
  await phone.send(ana, phone.answer(visit, template, "shelf", [visit.id]), phone.skip(visit));
  const unplanned = phone.checkIn({ id: template.id }, { storeId: visit.storeId });
  expect((await phone.send(ana, unplanned)).visits).toHaveLength(1);
  await ok(admin, `POST /exceptions/${(await ok(admin, "GET /exceptions")).items[0].id}/close`);
  await ok(admin, "GET /dashboard/trend");
  await ok(ana, "GET /me/badge");
  await ok(ana, "POST /devices", { token: "phone" });
  await ok(ana, `POST /documents/${(await shareDocument(admin)).id}/read`);
  await ok(server.nobody, "POST /auth/magic", { email: admin.email });
  await ok(admin, "POST /stores/import", sheet("name,lat,lon\nLoja,-23.5,-46.6"));
  await repeat(ana, 5);
  await ok(admin, "POST /schedules/generate", { from: FRIDAY, to: FRIDAY });
  await ok(admin, "POST /absences", {
    promoterId: ana.id,
    coverId: bruno.id,
    from: FRIDAY,
    to: FRIDAY,
  });
  const running = await agency.insert("imports", {
    kind: "team",
    touchedAt: TEST_NOW,
    report: "{}",
  });
  await agency.insert("importBatches", { importId: running.id, seq: 0, rows: "[]" });
  const needs = stopsAt(office.stores, { times: 1 });
  await ok(admin, "POST /proposals", {
    from: THURSDAY,
    to: THURSDAY,
    promoterIds: [ana.id],
    needs,
  });
  await server.jobsDone();
  await server.sql(
    "update users set status = 'inactive' where company_id = $1 and role <> 'admin'",
    [agency.id],
  );

  const tables = await server.sql(
    "select table_name as name from information_schema.columns where column_name = 'company_id' order by 1",
  );
  const holding = tables.map(
    ({ name }) => `select '${name}' as name from ${name} where company_id = $1`,
  );
  const filled = () => server.sql(`${holding.join(" union ")} order by 1`, [agency.id]);
  // A table that this test leaves empty must hang from the company by keys that cascade, or by a trigger.
  const cascading = await server.sql(`
    with recursive hanging (id) as (
      select 'companies'::regclass::oid
      union select conrelid from pg_constraint join hanging on confrelid = id where confdeltype = 'c')
    select id::regclass::text as name from hanging
    union select substring(prosrc from 'delete from ([a-z_]+)') from pg_proc
    where oid in (select tgfoid from pg_trigger join hanging on tgrelid = id)`);
  const covered = [...(await filled()), ...cascading].map(({ name }) => name);
  expect(tables.filter(({ name }) => !covered.includes(name))).toEqual([]);
  await ok(admin, "POST /me/erase", { password: PASSWORD });
  expect(await filled()).toEqual([]);
});
