import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, expect, test } from "vitest";
import { formWithFile } from "../../dev/server/apiClient";
import { lastCode } from "../support/mail";
import { jpeg } from "../support/pictures";
import { startTestServer } from "../support/testServer";

// Outside clients rely on these paths and fields, so nothing here comes from domain/.
// The tests are one company's story and run in order.

const [TODAY, THURSDAY, FRIDAY] = ["2026-03-11", "2026-03-12", "2026-03-13"];
const password = "correct horse battery";
const north = (steps) => ({ lat: -23.5614 + steps / 100, lon: -46.6559 });
const [text, number] = [expect.any(String), expect.any(Number)];

let server, anyone, admin, ana, bia, stores, template, route, photo;

/** `call(status, "METHOD /path", body)` expects that status and gives the reply's body. */
function clientOf(session = {}) {
  const { send } = server.withToken(session.accessToken);
  async function call(status, request, body = undefined) {
    const reply = await send(...request.split(" "), body);
    expect(reply.status, `${request}: ${reply.body.message}`).toBe(status);
    if (status >= 400) expect(reply.body).toMatchObject({ code: text, message: text });
    return reply.body;
  }
  return Object.assign(call, { id: session.user?.id, session });
}

const at = () => server.clock.now().toISOString();
const change = (fields = {}) => ({ clientId: randomUUID(), at: at(), ...fields });
const stopAt = ({ id }) => ({ storeId: id, templateIds: [template.id], plannedMin: 20 });
const answerTo = (step, value) => ({
  clientId: randomUUID(),
  answeredAt: at(),
  templateId: template.id,
  templateVersion: template.version,
  stepId: template.steps[step].id,
  value,
});
const plan = (promoter, date, visited) =>
  admin(201, "POST /routes", {
    promoterId: promoter.id,
    date,
    startLat: north(0).lat,
    startLon: north(0).lon,
    stops: visited.map(stopAt),
  });
const sheetOf = (count) => {
  const rows = Array.from({ length: count }, (_, i) => `C${i},Loja ${i},-23.${5001 + i},-46.61`);
  return formWithFile(Buffer.from(["code,name,lat,lon", ...rows].join("\n")), {}, "stores.csv");
};

beforeAll(async () => {
  server = await startTestServer();
  anyone = clientOf();
});
afterAll(() => server.stop());

test("a workspace is created, and its admin signs in and out", async () => {
  await anyone(204, "GET /health");
  await anyone(401, "GET /stores");
  const login = { email: "clara@vitrine.test", password };
  const company = { companyName: "Vitrine", timezone: "America/Sao_Paulo" };
  admin = clientOf(await anyone(201, "POST /workspaces", { ...company, name: "Clara", ...login }));
  expect(admin.session).toMatchObject({
    accessToken: text,
    refreshToken: text,
    user: { name: "Clara", email: login.email, role: "admin", status: "active", companyId: text },
    company: { id: text, name: "Vitrine", timezone: company.timezone, createdAt: text },
  });

  await anyone(401, "POST /auth/login", { ...login, password: "another password" });
  const first = await anyone(200, "POST /auth/login", login);
  const { refreshToken, ...next } = await anyone(200, "POST /auth/refresh", {
    refreshToken: first.refreshToken,
  });
  expect(next).toMatchObject({ accessToken: text, user: first.user, company: first.company });
  await anyone(204, "POST /auth/logout", { refreshToken });
  await anyone(401, "POST /auth/refresh", { refreshToken });

  const walk = [
    { upToKm: 1, kmh: 4 },
    { upToKm: null, kmh: 5 },
  ];
  const edit = { name: "Vitrine Trade", speeds: { walk } };
  expect(await admin(200, "PATCH /company", edit)).toMatchObject(edit);
});

test("promoters join by invitation and by magic link", async () => {
  const person = {
    email: "ana@vitrine.test",
    name: "Ana",
    role: "promoter",
    supervisorId: admin.id,
    homeLat: north(0).lat,
    homeLon: north(0).lon,
    travelMode: "motorcycle",
    shiftStart: "08:00",
    shiftEnd: "17:00",
    workDays: [1, 2, 3, 4, 5],
  };
  expect(await admin(201, "POST /users", person)).toMatchObject({ ...person, status: "pending" });
  const invitation = { code: await lastCode(server, person), password };
  ana = clientOf(await anyone(200, "POST /auth/set-password", invitation));
  await ana(204, "POST /devices", { token: "ExponentPushToken[ana]" });
  await ana(403, "GET /users");

  const email = "bia@vitrine.test";
  await admin(201, "POST /users", { email, name: "Bia", role: "promoter" });
  await server.jobsDone();
  await anyone(202, "POST /auth/magic", { email });
  const { mustSetPassword, code } = await anyone(200, "POST /auth/magic/redeem", {
    code: await lastCode(server, { email }),
  });
  expect(mustSetPassword).toBe(true);
  bia = clientOf(await anyone(200, "POST /auth/set-password", { code, password }));

  const own = { companyName: "Bia's", timezone: "Europe/Lisbon", name: "Bia", email, password };
  const { company } = await anyone(201, "POST /workspaces", own);
  const { details } = await anyone(409, "POST /auth/login", { email, password });
  expect(details.workspaces).toHaveLength(2);
  const chosen = await anyone(200, "POST /auth/login", { email, password, companyId: company.id });
  expect(chosen.company.id).toBe(company.id);

  const { id } = await admin(201, "POST /users", { ...person, email: "caio@vitrine.test" });
  expect(await admin(200, `PATCH /users/${id}`, { name: "Caio" })).toMatchObject({
    name: "Caio",
    travelMode: "motorcycle",
  });
  await admin(204, `DELETE /users/${id}`);
  const page = await admin(200, "GET /users?limit=2");
  const rest = await admin(200, `GET /users?limit=500&cursor=${page.nextCursor}`);
  expect([page.items.length, rest.items.length, rest.nextCursor]).toEqual([2, 1, null]);
});

test("stores and templates are kept", async () => {
  stores = [];
  for (const steps of [1, 2, 3, 4, 5]) {
    const store = { name: `Mercado ${steps}`, address: "", ...north(steps) };
    stores.push(await admin(201, "POST /stores", store));
    expect(stores.at(-1)).toMatchObject({ ...store, radiusM: 150, active: true, companyId: text });
  }
  const spare = `/stores/${stores.pop().id}`;
  const edit = { name: "Empório", chain: "Sol", radiusM: 90, hours: "Mo 08:00-18:00", code: "E1" };
  await admin(200, `PATCH ${spare}`, edit);
  expect(await admin(200, `GET ${spare}`)).toMatchObject({ ...edit, ...north(5) });
  expect(await admin(200, "GET /stores?q=emporio")).toMatchObject({ items: [edit] });
  await admin(204, `DELETE ${spare}`);
  await admin(404, `GET ${spare}`);
  const [town] = (await admin(200, "GET /geocode?q=Campinas")).items;
  expect(town).toMatchObject({ label: text, lat: -22.91, lon: -47.06, precision: "town" });

  const steps = [
    { label: "Stock", type: "choice", required: true, options: ["Full", "Out"] },
    { id: "shelf", label: "Shelf", type: "photo", required: true },
  ];
  template = await admin(201, "POST /templates", { name: "Audit", brand: "Aurora", steps });
  expect(template).toMatchObject({ version: 1, companyId: text, steps: [{ id: text }, steps[1]] });
  const other = `/templates/${(await admin(201, "POST /templates", { name: "Old", steps })).id}`;
  await admin(200, `PATCH ${other}`, { steps: [steps[1]] });
  expect(await admin(200, `GET ${other}`)).toMatchObject({ name: "Old", version: 2 });
  await admin(204, `DELETE ${other}`);
  expect(await admin(200, "GET /templates")).toMatchObject({ items: [{ id: template.id }] });
});

test("a route is planned, optimized and published", async () => {
  const [a, b, c, d] = stores;
  const draft = await plan(ana, TODAY, [c, a]);
  expect(draft).toMatchObject({ status: "draft", plannedKm: number, companyId: text });
  const path = `/routes/${draft.id}`;
  const kept = draft.visits.map(({ id, storeId }) => ({ id, ...stopAt({ id: storeId }) }));
  const edit = { version: draft.version, startTime: "09:00", stops: [...kept, stopAt(d)] };
  expect(await admin(200, `PATCH ${path}`, edit)).toMatchObject({ visits: edit.stops });
  await admin(409, `PATCH ${path}`, edit);

  const added = await admin(201, "POST /visits", { routeId: draft.id, ...stopAt(b) });
  await admin(204, `DELETE /visits/${added.id}`);
  const { id } = await admin(201, "POST /visits", { routeId: draft.id, ...stopAt(b) });
  expect(await admin(200, `PATCH /visits/${id}`, { plannedMin: 45 })).toMatchObject({
    ...stopAt(b),
    plannedMin: 45,
  });

  const optimized = await admin(200, `POST ${path}/optimize`);
  expect(optimized).toMatchObject({ before: { min: number }, approximate: false });
  expect(optimized.after.km).toBeLessThan(optimized.before.km);
  expect(optimized.route.visits).toMatchObject(stores.map((store) => ({ storeId: store.id })));
  await admin(200, `POST ${path}/optimize`, { keepHours: true });
  await admin(200, `POST ${path}/publish`);
  expect(await admin(200, `POST ${path}/unpublish`, {})).toMatchObject({ status: "draft" });
  route = await admin(200, `POST ${path}/publish`, {});
  const visits = route.visits.map((visit) => ({ id: visit.id, status: "pending" }));
  expect(await ana(200, `GET ${path}`)).toMatchObject({ status: "published", visits });
  await bia(404, `GET ${path}`);

  await admin(204, `DELETE /routes/${(await plan(ana, FRIDAY, [a])).id}`);
  for (const query of [`date=${TODAY}`, `from=${TODAY}&to=${FRIDAY}&promoterId=${ana.id}`]) {
    expect(await admin(200, `GET /routes?${query}`)).toMatchObject({ items: [{ visits }] });
  }
});

test("the promoter works it, call by call and in a batch", async () => {
  const today = await ana(200, "GET /today");
  expect(today).toMatchObject({ date: TODAY, routes: [{ id: route.id }] });
  expect([today.stores.length, today.templates[0].steps]).toEqual([4, template.steps]);

  const [id, bytes] = [randomUUID(), await jpeg()];
  photo = await ana(201, "POST /media", formWithFile(bytes, { id }));
  expect(photo).toMatchObject({ id, url: `/media/${id}`, mime: "image/jpeg" });
  expect(await ana(201, "POST /media", formWithFile(bytes, { id }))).toEqual(photo);

  const [first, second, third] = route.visits;
  const path = `/visits/${first.id}`;
  const checkIn = change({ ...north(1.4), accuracyM: 8, mocked: false });
  const arrived = await ana(200, `POST ${path}/checkin`, checkIn);
  expect(arrived).toMatchObject({ status: "checked_in", outsideRadius: true, checkInDistM: 445 });
  expect(await ana(200, `POST ${path}/checkin`, checkIn)).toEqual(arrived);
  await ana(200, `POST ${path}/answers`, answerTo(0, "Out"));
  const { details } = await ana(422, `POST ${path}/checkout`, change());
  expect(details.missing).toMatchObject([{ templateId: template.id, stepId: "shelf" }]);
  await ana(200, `POST ${path}/answers`, answerTo(1, [id]));
  const checkOut = change({ templateVersions: { [template.id]: 1 } });
  expect(await ana(200, `POST ${path}/checkout`, checkOut)).toMatchObject({ status: "done" });
  const skipped = await ana(200, `POST /visits/${second.id}/skip`, change({ reason: "Closed" }));
  expect(skipped).toMatchObject({ status: "skipped", skipReason: "Closed" });

  const changes = [
    { type: "checkin", visitId: first.id, ...checkIn },
    { type: "checkout", visitId: second.id, ...change() },
    { type: "checkin", visitId: third.id, ...change(north(3)) },
    { type: "answer", visitId: third.id, ...answerTo(0, "Full") },
  ];
  const { results, visits } = await ana(200, "POST /sync", { sentAt: at(), changes });
  expect(results).toMatchObject([
    { clientId: checkIn.clientId, status: "duplicate" },
    { status: "refused", error: { code: text, message: text } },
    { status: "applied" },
    { status: "applied" },
  ]);
  const open = { status: "checked_in", answers: [{ value: "Full" }] };
  expect(visits.find((visit) => visit.id === third.id)).toMatchObject(open);
  expect((await ana(200, "GET /today")).routes[0].visits[2]).toMatchObject(open);
});

test("the office sees the work and exports it", async () => {
  const visitId = route.visits[0].id;
  const { routes, exceptions } = await admin(200, `GET /dashboard?date=${TODAY}`);
  const counts = { done: 1, inProgress: 1, missed: 0, skipped: 1, pending: 1 };
  expect(routes).toMatchObject([{ routeId: route.id, promoterId: ana.id, ...counts }]);
  expect((await admin(200, "GET /dashboard")).routes).toMatchObject([counts]);
  expect(exceptions).toContainEqual(
    expect.objectContaining({ id: text, kind: "outside_radius", visitId }),
  );

  const filter = `from=${TODAY}&to=${TODAY}&promoterId=${ana.id}&storeId=${stores[0].id}&status=done&brand=Aurora`;
  expect(await admin(200, `GET /visits?${filter}`)).toMatchObject({ items: [{ id: visitId }] });
  expect((await ana(200, "GET /visits")).items).toHaveLength(4);
  expect((await admin(200, `GET /visits/${visitId}`)).answers).toMatchObject([
    { label: "Stock", value: "Out", photoUrls: [], visitId, id: text, clientId: text },
    { stepId: "shelf", value: [photo.id], photoUrls: [photo.url] },
  ]);
  expect(await admin(200, `GET ${photo.url}`)).toEqual(await jpeg());
  await bia(404, `GET ${photo.url}`);

  for (const query of ["", `?${filter}`]) {
    const report = async (file) => String(await admin(200, `GET /reports/${file}${query}`));
    expect(await report("visits.csv")).toContain("Mercado 1");
    expect(await report("answers.csv")).toContain("Out");
    expect(await report("visits.xlsx")).toMatch(/^PK/);
    expect(await report("answers.xlsx")).toMatch(/^PK/);
    expect(await report("photos.pdf")).toMatch(/^%PDF/);
  }
});

test("a document is shared and read", async () => {
  await admin(415, "POST /media", formWithFile(Buffer.from("plain text")));
  const { url } = await admin(201, "POST /media", formWithFile(await jpeg()));
  const letter = { title: "Letter", fileUrl: url, audience: "selected", promoterIds: [ana.id] };
  const document = await admin(201, "POST /documents", letter);
  expect(document).toMatchObject({ ...letter, createdBy: admin.id, companyId: text });
  const path = `/documents/${document.id}`;
  expect(await bia(200, "GET /documents")).toMatchObject({ items: [], nextCursor: null });
  await ana(204, `POST ${path}/read`);
  await admin(200, `PATCH ${path}`, { audience: "all", expiresAt: TODAY });
  const changes = [change({ type: "read", documentId: document.id })];
  await bia(200, "POST /sync", { sentAt: at(), changes });

  const reads = [ana, bia].map(({ id }) => expect.objectContaining({ userId: id, readAt: text }));
  const read = { reads: expect.arrayContaining(reads) };
  expect(await admin(200, `GET ${path}`)).toMatchObject(read);
  expect(await admin(200, "GET /documents")).toMatchObject({ items: [read] });
  await admin(204, `DELETE ${path}`);
});

test("days repeat, and a team's days are proposed", async () => {
  const monday = { promoterId: ana.id, weekday: 1, everyWeeks: 1, startsOn: "2026-05-04" };
  const { id } = await admin(201, "POST /schedules", { ...monday, stops: [stopAt(stores[0])] });
  expect(await admin(200, "GET /schedules")).toMatchObject({ items: [monday] });
  await admin(200, `PATCH /schedules/${id}`, { endsOn: "2026-05-18" });
  expect(await admin(200, `GET /schedules/${id}`)).toMatchObject({ endsOn: "2026-05-18" });
  await plan(ana, "2026-05-11", [stores[1]]);
  const may = { from: "2026-05-01", to: "2026-05-31" };
  expect(await admin(200, "POST /schedules/generate", may)).toMatchObject({ created: 2 });
  await admin(204, `DELETE /schedules/${id}`);

  const needs = [{ ...stopAt(stores[0]), times: 2 }];
  const asked = { from: THURSDAY, to: FRIDAY, promoterIds: [ana.id], needs };
  const proposal = `GET /proposals/${(await admin(201, "POST /proposals", asked)).id}`;
  await server.jobsDone();
  const day = (date) => ({ promoterId: ana.id, date, storeIds: [stores[0].id] });
  expect(await admin(200, proposal)).toMatchObject({
    status: "done",
    progress: number,
    routes: [day(THURSDAY), day(FRIDAY)],
    unplaced: [],
  });
});

test("deactivation revokes the badge and hands the routes on", async () => {
  const badge = await ana(200, "GET /me/badge");
  expect(badge).toMatchObject({ userId: ana.id, issuedAt: TODAY, status: "valid" });
  expect(badge.qr).toContain(badge.token);
  expect(await bia(200, `GET /badges/${badge.id}`)).toMatchObject({ status: "valid" });
  await plan(ana, FRIDAY, stores);
  await admin(409, `DELETE /users/${ana.id}`);
  const gone = await admin(200, `POST /users/${ana.id}/deactivate`, { successorId: bia.id });
  expect(gone.status).toBe("inactive");
  expect(await bia(200, `GET /badges/${badge.id}`)).toMatchObject({ status: "revoked" });
  const { items } = await admin(200, `GET /routes?date=${FRIDAY}`);
  expect(items).toMatchObject([{ promoterId: bia.id, visits: stores.map(stopAt) }]);
  expect(await admin(200, `POST /users/${ana.id}/reactivate`)).toMatchObject({ status: "active" });
  await admin(200, `POST /users/${bia.id}/deactivate`);
});

test("sheets of stores are imported", async () => {
  const counts = { created: 2, updated: 0, unchanged: 0, problems: [] };
  expect(await admin(200, "POST /stores/import?dryRun=true", sheetOf(2))).toMatchObject(counts);
  expect(await admin(200, "POST /stores/import", sheetOf(2))).toMatchObject(counts);
  const { id } = await admin(202, "POST /stores/import", sheetOf(1001));
  await expect
    .poll(() => admin(200, `GET /imports/${id}`), { timeout: 60_000 })
    .toMatchObject({ ...counts, created: 999, unchanged: 2 });
});
