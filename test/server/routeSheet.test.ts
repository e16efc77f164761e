import { importSchedules } from "@shelftrail/domain/api/imports";
import { listRoutes, publishRoute, updateRoute } from "@shelftrail/domain/api/routes";
import { createSchedule, listSchedules } from "@shelftrail/domain/api/schedules";
import { addDays, DAY_MS } from "@shelftrail/domain/rules/dates";
import fc from "fast-check";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { routeImporter } from "../../server/planning/import/routeImporter";
import { routeSheet } from "../../server/planning/import/routeSheet";
import { directImport, importSheet } from "../support/sheets";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);
const WEDNESDAY = "2031-03-05";
beforeEach(() => server.clock.set(`${WEDNESDAY}T15:00:00Z`));

const direct = directImport(server, routeSheet, routeImporter);
const DAYS = "? mon tue wed thu fri sat sun".split(" ");

async function company() {
  const agency = await server.agency();
  const [ana, bia] = await Promise.all(
    ["Ana Lima", "Bia Reis"].map((name) => agency.user("promoter", { name })),
  );
  const stores = await Promise.all(
    [
      { code: "001", name: "Sol", chain: "Ipê" },
      { code: "002", name: "Lua", chain: "Ipê" },
      { code: "003", name: "Mar", chain: "Ipê" },
    ].map(agency.store),
  );
  const templates = [
    await agency.template({ name: "Auditoria", brand: "Vale" }),
    await agency.template({ name: "Preços", brand: "Serra" }),
  ];
  const schedules = async () => (await agency.admin.call(listSchedules)).items;
  /** Such as "Ana mon/2 03-10: Sol Lua". */
  const plan = async () =>
    (await schedules())
      .map(({ promoterName, weekday, everyWeeks, startsOn, stops }) => {
        const rhythm = everyWeeks > 1 ? `/${everyWeeks} ${startsOn.slice(5)}` : "";
        return `${promoterName.slice(0, 3)} ${DAYS[weekday]}${rhythm}: ${stops.map((stop) => stop.storeName).join(" ")}`;
      })
      .sort();
  const send = (sheet, fields) => direct(agency, sheet, fields);
  return { agency, admin: agency.admin, ana, bia, stores, templates, schedules, plan, send };
}

/** Gives each value to the next question that offers it, or else to the next that is open. */
function answer({ questions }, ...values) {
  const answers = {};
  for (const given of values) {
    const left = questions.filter(({ key }) => !(key in answers));
    const offering = left.find(({ options }) => options.some(({ value }) => value === given));
    answers[(offering ?? left.find(({ assumed }) => !assumed)).key] = given;
  }
  return { answers };
}

describe("layouts", () => {
  const WEEK = ["Ana fri: Sol", "Ana tue: Sol Lua", "Bia thu: Mar"];
  test.each(
    Object.entries({
      "a row for each visit":
        "Promotor;Dia da semana;Cód. loja;Ordem\nANA LIMA;Terça-feira;2;2\nAna Lima;3ª;1;1º\nAna Lima;sex;1;1\nBia Reis;Quinta;3;1",
      "marked weekdays":
        "Nome do promotor;PDV;SEG;TER;QUA;QUI;SEX\nAna Lima;Sol;;X;;;x\nAna Lima;Lua;0;1;0;0;0\nBia Reis;Mar;-;-;-;✓;-\nTotal;;0;2;0;1;1",
      "Spanish initials":
        "Mercaderista;Tienda;L;M;M;J;V;S\nAna Lima;Sol;;X;;;X;\nAna Lima;Lua;;X;;;;\nBia Reis;Mar;;;;X;;",
      "a list":
        "Promotor;Loja;Frequência\nAna Lima;001 - Sol;TER/SEX\nAna Lima;002 - Lua;TER\nBia Reis;003 - Mar;QUI",
      "a dashed list": "Promotor;Código;Días\nAna Lima;1;MA-VI\nAna Lima;2.0;MA\nBia Reis;3;JU",
    }),
  )("%s", async (_, sheet) => {
    const { send, plan } = await company();
    expect((await send(sheet)).problems).toEqual([]);
    expect(await plan()).toEqual(WEEK);
  });

  const CYCLE = ["Ana mon/2 03-10: Lua", "Ana mon: Sol", "Ana tue/4 03-18: Mar"];
  const marks = "Ana Lima;Sol;X;;X;;X;;X;\nAna Lima;Lua;X;;;;X;;;\nAna Lima;Mar;;;;X;;;;";
  test.each(
    Object.entries({
      "columns for each week": `Promotor;Tienda;${[1, 2, 3, 4].map((n) => `S${n}-LUNES;S${n}-MARTES`).join(";")}\n${marks}`,
      "weeks above the weekdays": `;;Semana 1;;Semana 2;;Semana 3;;Semana 4;\nPromotor;Loja${";SEG;TER".repeat(4)}\n${marks}`,
      "weekdays below the weeks": `Promotor;Loja;1ª semana;;2ª semana;;3ª semana;;4ª semana;\n;${";SEG;TER".repeat(4)}\n${marks}`,
      "days under each week":
        "Promotor;Loja;S1;S2;S3;S4\nAna Lima;Sol;seg;seg;seg;seg\nAna Lima;Lua;seg;;seg;\nAna Lima;Mar;;ter;;",
      "a frequency and a week":
        "Promotor;Loja;Dia;Frequência;Semana\nAna Lima;Sol;seg;Semanal;\nAna Lima;Lua;seg;Quinzenal;\nAna Lima;Mar;ter;Mensal;2",
    }),
  )("%s, which a later week's import does not shift", async (_, sheet) => {
    const { send, plan } = await company();
    expect((await send(sheet)).problems).toEqual([]);
    expect(await plan()).toEqual(CYCLE);
    server.clock.advance(7 * DAY_MS);
    expect(await send(sheet)).toMatchObject({ unchanged: 3, removals: [] });
  });
});

test("a row for each brand makes one stop, and a store that moves keeps its work", async () => {
  const { send, schedules, templates } = await company();
  await send(
    "promotor;loja;dia;marca;tempo (h)\nAna Lima;Sol;seg;VALE;1,5\nAna Lima;Sol;seg;Serra;0:30",
  );
  const stops = [{ plannedMin: 120, templateIds: templates.map(({ id }) => id) }];
  expect(await schedules()).toMatchObject([{ weekday: 1, stops }]);
  expect(await send("promotor;loja;dia\nAna Lima;Sol;ter")).toMatchObject({
    changed: [{ changes: [{ field: "days", from: "Mon", to: "Tue" }] }],
  });
  expect(await schedules()).toMatchObject([{ weekday: 2, stops }]);
});

test("a sheet that names no task can give all its new stops one", async () => {
  const { send, schedules, templates } = await company();
  const sheet = "promotor;loja;dia\nAna Lima;Sol;seg";
  await send(sheet, answer(await send(sheet, { dryRun: true }), templates[1].id));
  expect(await schedules()).toMatchObject([{ stops: [{ templateIds: [templates[1].id] }] }]);
});

test("whatever is unknown or ambiguous is asked once, and nothing is guessed", async () => {
  const { send, plan, agency, ana, stores } = await company();
  await agency.store({ code: "1", name: "Cesto", chain: "Cesto" });
  const sheet =
    "promotor;código;dia\nAna;2;seg\nAna;3;ter\nBia Reis;1;qua\nBia Reis;2;qu\nBia Reis;3;2";
  const first = await send(sheet);
  expect(first).toMatchObject({
    created: 0,
    problems: { length: 5, 3: { message: expect.stringContaining('"qu" is not a known day') } },
    questions: [
      { kind: "promoter", rows: 2, options: [{ value: ana.id }] },
      { kind: "store", options: [{ label: "Cesto" }, { label: "Sol" }] },
      { kind: "reading" },
      { options: [{ label: "Tuesday" }, { label: "Monday" }] },
    ],
  });
  await send(sheet, answer(first, ana.id, stores[0].id, "leave_out", "sunday"));
  expect(await plan()).toEqual(["Ana mon: Lua", "Ana tue: Mar", "Bia mon: Mar", "Bia wed: Sol"]);

  const stranger = await (await server.agency()).user("promoter");
  expect((await send(sheet, answer(first, stranger.id))).questions[0].answer).toBeNull();
});

test("a code beside another store's name, or a stranger's, is asked about", async () => {
  const { send } = await company();
  const rows = ["1;Super Sol Ltda", "2;Mar", "3;Atacadão Norte"].map(
    (store) => `Ana Lima;seg;${store}`,
  );
  expect(await send(`promotor;dia;código;loja\n${rows.join("\n")}`)).toMatchObject({
    created: 1,
    questions: [
      { assumed: true },
      { options: [{ label: "Lua" }, { label: "Mar" }] },
      { options: [{ label: "Mar" }] },
    ],
  });
});

describe("a second import", () => {
  const TITLES = "promotor;loja;dia\n";
  const FIRST = `${TITLES}Ana Lima;Sol;seg/qua\nAna Lima;Lua;seg\nBia Reis;Mar;ter`;

  test("changes only what changed, shows what it removes, and leaves other promoters alone", async () => {
    const { send, plan, schedules } = await company();
    await send(FIRST);
    const [, wednesday] = await schedules();
    const second = `${TITLES}Ana Lima;Mar;seg\nAna Lima;Sol;seg/qua`;
    const preview = await send(second, { dryRun: true });
    expect(preview).toMatchObject({
      created: 1,
      unchanged: 1,
      removals: [{ name: "Lua", detail: "Ana Lima · Mon" }],
    });

    await send(second, answer(preview, "keep"));
    expect(await plan()).toEqual(["Ana mon: Sol Lua Mar", "Ana wed: Sol", "Bia tue: Mar"]);
    await send(second);
    expect(await plan()).toEqual(["Ana mon: Sol Mar", "Ana wed: Sol", "Bia tue: Mar"]);
    expect((await schedules())[1]).toEqual(wednesday);
    await send(second, answer(preview, "remove", "remove"));
    expect(await plan()).toHaveLength(2);
  });

  test.each(["Ana Lima;Lua;segnda", "Ana Lima;Lau;seg", "Ana Lma;Lua;seg", "Ana Lima;Lua;seg;x"])(
    "removes no visit that the faulty row %s may mean",
    async (row) => {
      const { send } = await company();
      await send(FIRST);
      expect(await send(FIRST.replace("Ana Lima;Lua;seg", row))).toMatchObject({
        problems: [{ row: 3 }],
        removals: [],
      });
    },
  );
});

test("dated rows make drafts, keep a kept stop's note, and leave a published day alone", async () => {
  const { send, admin, plan } = await company();
  const sheet = (...stores) =>
    `promotor;loja;data\n${stores.map((store) => `Ana Lima;${store};07/03/2031`).join("\n")}`;
  const routes = async () =>
    (await admin.call(listRoutes, { query: { date: "2031-03-07" } })).items;
  const dayFirst = answer(await send(sheet("Sol")), "dayFirst");
  expect(await routes()).toEqual([]);

  await send(sheet("Sol", "Lua"), dayFirst);
  const [{ id, version, visits }] = await routes();
  const stops = visits.map((visit) => ({ id: visit.id, storeId: visit.storeId, note: "Doca 2" }));
  await admin.call(updateRoute, { params: { id }, body: { version, stops } });
  expect(await send(`${sheet("Lua", "Mar")}\nAna Lima;Sol;28/02/2031`)).toMatchObject({
    removals: [{ name: "Sol" }],
    problems: [{ message: "Feb 28, 2031 has passed." }],
  });
  expect(await routes()).toMatchObject([
    { id, status: "draft", visits: [{ id: visits[1].id, note: "Doca 2" }, { storeName: "Mar" }] },
  ]);

  await admin.call(publishRoute, { params: { id } });
  expect(await send(sheet("Lua", "Mar"), dayFirst)).toMatchObject({ unchanged: 2 });
  expect((await send(sheet("Sol"), dayFirst)).problems[0].message).toContain("already published");
  expect((await routes())[0].visits).toHaveLength(2);
  expect(await plan()).toEqual([]);
});

test("an overfull day is left out, and the other days' drafts appear by themselves", async () => {
  const { agency, admin, plan } = await company();
  const codes = Array.from({ length: 31 }, (_, i) => `C${i}`);
  await Promise.all(codes.map((code) => agency.store({ code })));
  const rows = [
    ...codes.map((code) => `Ana Lima;${code};seg`),
    "Ana Lima;1;sex",
    "Ana Lima;2;2031-03-14",
  ];
  const report = await importSheet(
    admin,
    importSchedules,
    `promotor;código;dia\n${rows.join("\n")}`,
  );
  expect(report).toMatchObject({ created: 2, problems: { length: 31 } });
  expect(await plan()).toEqual(["Ana fri: Sol"]);
  await server.jobsDone();
  const { items } = await admin.call(listRoutes, { query: { from: WEDNESDAY, to: "2031-03-15" } });
  expect(items.map(({ visits }) => visits.map(({ storeName }) => storeName))).toEqual([
    ["Sol"],
    ["Sol", "Lua"],
  ]);
});

test("any repeating days export as a sheet that imports back unchanged", async () => {
  const { agency, admin, ana, stores, templates, schedules, send } = await company();
  const promoters = [
    ana,
    await agency.user("promoter", { name: "Ana Lima", email: "", phone: "+55 11 98888-7777" }),
  ];
  stores.push(await agency.store({ name: "Gêmea" }), await agency.store({ name: "Gêmea" }));
  templates.push(
    await agency.template({ name: "Preços", brand: "Serra" }),
    await agency.template({ name: "A, B + C" }),
  );
  const idOf = (rows) => fc.constantFrom(...rows.map(({ id }) => id));
  const day = fc.record({
    promoterId: idOf(promoters),
    weekday: fc.integer({ min: 2, max: 3 }),
    everyWeeks: fc.constantFrom(1, 1, 2, 4),
    startsOn: fc.constantFrom(-20, -20, -9, 12).map((days) => addDays(WEDNESDAY, days)),
    endsOn: fc.constantFrom(null, null, "2031-05-31"),
    stops: fc.array(
      fc.record({
        storeId: idOf(stores),
        templateIds: fc.uniqueArray(idOf(templates), { maxLength: 2 }),
        plannedMin: fc.constantFrom(5, 30, 1440),
      }),
      { minLength: 1, maxLength: 3 },
    ),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(day, { minLength: 4, maxLength: 8 }),
      fc.constantFrom("csv", "xlsx"),
      fc.constantFrom("en", "pt"),
      async (days, format, language) => {
        await server.sql("delete from schedules where company_id = $1", [agency.id]);
        for (const body of days) await admin.call(createSchedule, { body });
        const before = await schedules();
        const { body: file } = await admin.send("GET", `/schedules/export.${format}`, undefined, {
          "accept-language": language,
        });
        expect(await send(file)).toMatchObject({
          created: 0,
          changed: [],
          updated: 0,
          problems: [],
          removals: [],
        });
        expect(await schedules()).toEqual(before);
      },
    ),
    { numRuns: 12, endOnFailure: true },
  );
});

test("where the sheet names no task, new stops get the company's only template", async () => {
  const { admin, templates, schedules, send } = await company();
  await admin.send("DELETE", `/templates/${templates[1].id}`);
  await send("promotor;loja;dia\nAna Lima;Sol;segunda");
  expect(await schedules()).toMatchObject([{ stops: [{ templateIds: [templates[0].id] }] }]);
});
