import { request } from "node:http";
import { getImport, importStores, importTeam } from "@shelftrail/domain/api/imports";
import { listStores, updateStore } from "@shelftrail/domain/api/stores";
import { listUsers } from "@shelftrail/domain/api/users";
import { MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { afterAll, expect, test } from "vitest";
import { formWithFile } from "../../dev/server/apiClient";
import { loadDemoStreets } from "../../dev/server/demoStreets";
import { forgetImports } from "../../server/sheets/import/forget";
import { knownStores } from "../../server/stores/import/knownStores";
import { storeImporter } from "../../server/stores/import/storeImporter";
import { storeSheet } from "../../server/stores/import/storeSheet";
import { teamImporter } from "../../server/team/import/teamImporter";
import { teamSheet } from "../../server/team/import/teamSheet";
import { holdCompany } from "../../server/team/roster";
import { mailsTo } from "../support/mail";
import { directImport, importSheet } from "../support/sheets";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);
await loadDemoStreets(server.services.database);

const send = directImport(server, storeSheet, storeImporter);
const sendPeople = directImport(server, teamSheet, teamImporter);
const storesOf = async ({ admin }, query = {}) => (await admin.call(listStores, { query })).items;
const problem = (row, words) =>
  expect.objectContaining({ row, message: expect.stringContaining(words) });

test("every row is stored or reported, and importing again changes nothing, even after pins were moved", async () => {
  const agency = await server.agency();
  const sheet = `nome;rede;endereço;lat;lon
A Porta;;Av. Paulista, 1000;;
B Cidade;;Rua das Flores, 12, Campinas - SP;;
C Gêmea;Sol;;-23,5;-46,6
C Gêmea;Lua;;-23,5;-46,6
C Gêmea;Lua;;-23,5;-46,6
D Errada;;Rua Augusta, 500;-2.356.140;-4.665.590
E Perdida;;Rua Desconhecida, 1;;`;

  const dry = await agency.admin.send(
    "POST",
    "/stores/import?dryRun=true",
    formWithFile(Buffer.from(sheet)),
  );
  expect(await storesOf(agency)).toEqual([]);
  const report = await send(agency, sheet);
  expect(dry.body).toEqual({ ...report, dryRun: true });
  expect(report).toMatchObject({
    created: 5,
    toConfirm: 1,
    problems: [problem(6, "copy of row 5"), problem(8, '"Rua Desconhecida, 1" was not found')],
    notes: [problem(3, "Only the town"), problem(7, '"-2.356.140"')],
  });
  const stores = await storesOf(agency);
  expect(stores.slice(0, 2)).toMatchObject([
    { address: "Av. Paulista, 1000", lat: -23.565157, pinConfirmed: true },
    { address: "Rua das Flores, 12, Campinas - SP", lat: -22.91, pinConfirmed: false },
  ]);

  for (const { id, lat } of stores)
    await agency.admin.call(updateStore, { params: { id }, body: { lat: lat + 0.01 } });
  const moved = await storesOf(agency);
  expect(await send(agency, sheet)).toMatchObject({
    created: 0,
    updated: 0,
    unchanged: 5,
    problems: report.problems,
  });
  expect(await storesOf(agency)).toEqual(moved);
});

test("swapped coordinates are named, and give no confirmed pin or home", async () => {
  const agency = await server.agency();
  await agency.store({ code: "1", name: "A Paulista", lat: -23.56, lon: -46.65 });
  const rows = (swapped) =>
    [
      ["1,A Paulista", -23.56, -46.65],
      ["2,B Recife", -8.05, -34.9],
      ["3,C Boa Vista", 2.82, -60.67],
    ].map(([store, lat, lon]) => (swapped ? [store, lon, lat] : [store, lat, lon]));
  const sheet = (swapped) =>
    ["code,name,lat,lon,town", ...rows(swapped), "4,D Ribeira,41.14,-8.61,Porto"].join("\n");

  expect((await send(agency, sheet(true))).notes).toEqual([
    problem(2, "seem to be swapped"),
    problem(2, "stays where it is"),
    problem(3, "seem to be swapped"),
    problem(4, "seem to be swapped"),
  ]);
  const pins = async () => (await storesOf(agency)).map((store) => [store.lat, store.pinConfirmed]);
  expect(await pins()).toEqual([
    [-23.56, true],
    [-34.9, false],
    [-60.67, false],
    [41.14, true],
  ]);
  expect((await send(agency, sheet(false))).notes).toEqual([]);
  expect(await pins()).toEqual([-23.56, -8.05, 2.82, 41.14].map((lat) => [lat, true]));

  const team = Buffer.from("name,email,lat,lon\nAna,ana@swapped.test,-46.65,-23.56");
  expect(await sendPeople(agency, team)).toMatchObject({
    notes: [problem(2, "seem to be swapped")],
    preview: [{ name: "Ana", lat: null }],
  });
});

test("a code finds its store; blanks erase nothing, and an address never moves a given pin", async () => {
  const agency = await server.agency();
  const kept = await agency.store({ code: "á1", name: "A", chain: "Sol", hours: "24/7" });
  await agency.store({ code: "B2", name: "B", pinConfirmed: false, pinSource: "address" });
  await agency.store({ code: "C3", name: "C" });
  await agency.route(await agency.user("promoter"), {
    stores: [await agency.store({ code: "D4", name: "D" })],
  });

  const report = await send(
    agency,
    `code;name;chain;address;lat;lon;active
Á1;A;;Rua Augusta, 500;;;
B2;B;;Av. Paulista, 1000;;;
C3;C;Lua;;-23.1;-46.1;
c3;Other;;;-23.2;-46.2;
D4;D;;;;;no`,
  );
  expect(report).toMatchObject({
    created: 0,
    updated: 3,
    problems: [problem(5, "Row 4 already has"), problem(6, "planned visits")],
  });
  expect(await storesOf(agency)).toMatchObject([
    { address: "Rua Augusta, 500", lat: kept.lat, chain: "Sol", hours: "24/7" },
    { lat: -23.565157, pinConfirmed: true },
    { chain: "Lua", lat: -23.1, address: kept.address },
    { active: true },
  ]);
});

test.each([
  ["csv", "pt"],
  ["xlsx", "en"],
])(
  "an export as %s imports back unchanged, and whole into another company",
  async (format, language) => {
    const [agency, other] = [await server.agency(), await server.agency()];
    await agency.store({
      name: "=SUM(A1)",
      code: "007",
      chain: "+Mais",
      hours: "Mo-Fr 08:00-18:00; Sa 08:00-13:00",
      radiusM: 1500,
      contact: "Dona Marta",
      phone: "+55 11 3333-4444",
      entryNotes: "Doca 2, com crachá",
    });
    await agency.store({
      name: 'Pão; "Quente"',
      address: "",
      lat: -23.60707315238858,
      lon: 1e-7,
      pinConfirmed: false,
    });
    await agency.store({ name: "Fechada", active: false });
    const { body: file } = await agency.admin.send("GET", `/stores/export.${format}`, undefined, {
      "accept-language": language,
    });

    expect(await send(agency, file)).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 3,
      problems: [],
    });
    await send(other, file);
    const contents = async (company) =>
      [...(await storesOf(company)), ...(await storesOf(company, { active: false }))].map(
        (store) => ({ ...store, id: null, companyId: null, pinSource: null }),
      );
    expect(await contents(other)).toEqual(await contents(agency));
  },
);

const longSheet = (last) =>
  formWithFile(
    Buffer.from(
      `name,lat,lon\n${Array.from({ length: 1000 }, (_, i) => `Loja ${i},-23.5,-46.6\n`).join("")}${last},-23.5,-46.6`,
    ),
  );

test("above 1,000 rows an import is followed by id, and sent twice at once it stores once", async () => {
  const { admin } = await server.agency();
  const replies = await Promise.all(
    [1, 2].map(() => admin.send("POST", "/stores/import", longSheet("Última"))),
  );
  expect(replies).toMatchObject(
    [1, 2].map(() => ({ status: 202, body: { status: "running", rows: 1001 } })),
  );
  await server.jobsDone();
  const reports = await Promise.all(
    replies.map(({ body }) => admin.call(getImport, { params: body })),
  );
  expect(reports.sort((a, b) => a.created - b.created)).toMatchObject([
    { status: "done", progress: 1, created: 0, unchanged: 1001 },
    { status: "done", progress: 1, created: 1001, unchanged: 0 },
  ]);
});

test("an import that fails at its last row stores nothing, and says so", async () => {
  const agency = await server.agency();
  await server.sql("alter table stores add constraint fault check (name <> 'Fault')");
  const { body } = await agency.admin.send("POST", "/stores/import", longSheet("Fault"));
  await server.jobsDone();
  expect(await agency.admin.call(getImport, { params: body })).toMatchObject({
    status: "failed",
    error: { code: "import_interrupted" },
  });
  expect(await storesOf(agency)).toEqual([]);
});

test.each([
  [2, { status: "running" }, { status: "done", created: 1001 }],
  [11, { status: "failed" }, { status: "failed", error: { code: "import_interrupted" } }],
])("an import whose process was killed %i minutes ago is %j", async (minutes, meanwhile, end) => {
  const agency = await server.agency();
  const holdNewJobs = (holder, since) =>
    server.sql(`alter table graphile_worker._private_jobs
      alter locked_by set default ${holder}, alter locked_at set default ${since}`);
  await holdNewJobs("'killed'", "now() + '1 hour'");
  const { body } = await agency.admin.send("POST", "/stores/import", longSheet("Última"));
  await holdNewJobs("null", "null");
  const report = () => agency.admin.call(getImport, { params: body });

  server.clock.advance(minutes * MINUTE_MS);
  expect(await report()).toMatchObject(meanwhile);
  await server.sql("select graphile_worker.force_unlock_workers('{killed}')");
  await server.jobsDone();
  expect(await report()).toMatchObject(end);
  expect((await storesOf(agency)).length > 0).toBe(end.status === "done");
});

test("a team's sheet invites each new person once, and updates the others", async () => {
  const agency = await server.agency();
  const known = await agency.user("promoter", { name: "Bia Reis" });
  const sheet = Buffer.from(`Nome;E-mail;Cargo;Supervisor;Transporte;Entrada;Dias;Endereço
Ana Lima; ANA@team.test ;Promotora;Rui Tavares;Moto;7h30;seg a sex;Av. Paulista, 1000
Bia Reis;${known.email};;Ninguém;a pé;;;
Rui Tavares;rui@team.test;Supervisor;;;;;
Outra Ana;ana@team.test;;;;;;
Caio;caio@;;;;;;
Davi;davi@team.test;Gerente;;;;;
Chefe;${agency.admin.email};Promotor;;;;;`);

  expect(await agency.admin.upload(importTeam, sheet)).toMatchObject({
    created: 2,
    updated: 1,
    problems: [
      problem(5, "Row 2 already"),
      problem(6, '"caio@": Enter a valid'),
      problem(7, '"Gerente": Write promoter'),
      problem(8, "your own role"),
    ],
    notes: [problem(3, '"Ninguém"')],
  });
  expect(await sendPeople(agency, sheet)).toMatchObject({
    created: 0,
    updated: 0,
    unchanged: 3,
  });

  const [ana, bia, admin, rui] = (await agency.admin.call(listUsers)).items;
  expect(ana).toMatchObject({
    email: "ana@team.test",
    status: "pending",
    supervisorId: rui.id,
    travelMode: "motorcycle",
    shiftStart: "07:30",
    shiftEnd: known.shiftEnd,
    workDays: [1, 2, 3, 4, 5],
    homeLat: -23.565157,
  });
  expect([bia.travelMode, admin.role, rui.role]).toEqual(["walk", "admin", "supervisor"]);
  expect(
    await Promise.all(
      [ana, bia, rui].map(async (person) => (await mailsTo(server, person)).length),
    ),
  ).toEqual([1, 0, 1]);
});

test("until its address is proven, a workspace's import invites only as many as it may", async () => {
  const agency = await server.agency();
  await server.sql("update users set email_proven = false where id = $1", [agency.admin.id]);
  await server.sql("update companies set invitations_sent = 199 where id = $1", [agency.id]);
  const report = await sendPeople(
    agency,
    Buffer.from("name,email\nA,a@limit.test\nB,b@limit.test"),
  );
  expect(report).toMatchObject({ created: 1, problems: [problem(3, "200")] });
});

test("people come by phone alone, and a pending person's corrected e-mail makes no second", async () => {
  const agency = await server.agency();
  const sendTeam = (rows, fields) =>
    sendPeople(agency, `nome;e-mail;celular\n${rows.join("\n")}`, fields);
  const first = ["Ana Lima;ana@gmial.test;", "Bia Reis;;(11) 98888-7777", "Caio Luz;c1@x.test;"];
  expect(await sendTeam([...first, "Outro;;11988887777", "Davi;;1,19888E+10"])).toMatchObject({
    created: 3,
    withoutEmail: 1,
    problems: [problem(5, "Row 3 already"), problem(6, "1,19888E+10")],
  });

  const second = ["Ana Lima;ana@gmail.test;", "Bia Reis;;+55 11 988887777", "Caio Luz;luz@y.test;"];
  const report = await sendTeam(second);
  expect(report).toMatchObject({
    created: 0,
    unchanged: 1,
    changed: [
      { row: 2, changes: [{ field: "email", from: "ana@gmial.test", to: "ana@gmail.test" }] },
    ],
    problems: [problem(4, "same person, or a new one")],
  });
  expect(await mailsTo(server, { email: "ana@gmail.test" })).toHaveLength(1);
  const answers = { [report.questions[0].key]: "new" };
  expect(await sendTeam(second, { answers })).toMatchObject({ created: 1, unchanged: 2 });
});

/** Sends a long sheet, and erases someone while its import waits to store the rows. */
async function importDuringErasure(agency, path, sheet, person) {
  const { body } = await agency.inCompany(async (tx) => {
    await knownStores(tx, { toChange: true });
    await holdCompany(tx);
    const queued = await agency.admin.send("POST", path, sheet);
    await forgetImports(tx, { email: "", phoneKey: null, ...person });
    return queued;
  });
  await server.jobsDone();
  return agency.admin.call(getImport, { params: body });
}

async function keptOfImports(agency) {
  const kept = await server.sql(
    `select report::text from imports where company_id = $1
     union all select rows from import_batches where company_id = $1`,
    [agency.id],
  );
  return JSON.stringify(kept);
}

test("an import goes on while someone is erased, and soon after no import holds a cell", async () => {
  const agency = await server.agency();
  await agency.admin.send("POST", "/stores/import?dryRun", longSheet("Antigo"));
  await server.jobsDone();
  expect(await keptOfImports(agency)).toMatch(/Antigo/);
  const report = await importDuringErasure(agency, "/stores/import", longSheet("Segredo"), {});
  expect(report).toMatchObject({ status: "done", created: report.rows });
  expect(await keptOfImports(agency)).not.toMatch(/Antigo/);

  await server.jobsDone({ hurry: true });
  await server.jobsDone({ hurry: true });
  expect(await keptOfImports(agency)).toBe("[]");
});

test.each([
  [{ email: "p7@x.test" }, "failed"],
  [{ phoneKey: "11988880007" }, "failed"],
  [{ email: "other@x.test", phoneKey: "11977770007" }, "done"],
])("erasing %j during the import of a team leaves it %s", async (person, status) => {
  const agency = await server.agency();
  const rows = Array.from(
    { length: 1001 },
    (_, n) => `Pessoa ${n};${n === 7 ? "p7@x.test" : ""};${11988880000 + n}`,
  );
  const sheet = formWithFile(Buffer.from(["nome;e-mail;celular", ...rows].join("\n")));
  const report = await importDuringErasure(agency, importTeam.path, sheet, person);
  expect(report.status).toBe(status);
  if (status === "failed") expect(await keptOfImports(agency)).not.toMatch(/Pessoa/);
});

test("uploads that are abandoned, also while they wait their turn, hold up no later one", async () => {
  const agency = await server.agency();
  const requests = Array.from({ length: 8 }, () => {
    const headers = {
      authorization: `Bearer ${agency.admin.token()}`,
      "content-type": "multipart/form-data; boundary=b",
    };
    const begun = request(`${server.url}/stores/import`, { method: "POST", headers }).on(
      "error",
      () => {},
    );
    begun.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\nname');
    return begun;
  });
  for (let i = 0; i < 5; i++) await storesOf(agency);
  for (const begun of requests) begun.destroy();
  expect(await importSheet(agency.admin, importStores, "", { mapping: "{" })).toHaveProperty(
    "code",
  );
});
