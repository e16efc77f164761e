import { getVisit } from "@shelftrail/domain/api/history";
import { uploadMedia } from "@shelftrail/domain/api/media";
import {
  createTemplate,
  deleteTemplate,
  listTemplates,
  updateTemplate,
} from "@shelftrail/domain/api/templates";
import { getToday } from "@shelftrail/domain/api/today";
import { addDays } from "@shelftrail/domain/rules/dates";
import { afterAll, expect, test } from "vitest";
import { phoneOn } from "../support/changes";
import { jpeg } from "../support/pictures";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);
const phone = phoneOn(server.clock);
const agency = await server.agency();
const { admin } = agency;

const price = { label: "Price", type: "number", required: true };
const tidy = { label: "Shelf is tidy", type: "checkbox", required: true };
const create = (steps) => admin.call(createTemplate, { body: { name: "Audit", steps } });
const update = (params, body) => admin.call(updateTemplate, { params, body });

test("only a change makes a new version, and steps keep their ids", async () => {
  const first = await create([price, price, tidy]);
  const ids = first.steps.map(({ id }) => id);
  expect(new Set(ids).size).toBe(3);
  expect(
    await update(first, { name: "Gôndola", brand: "Aurora", steps: [price, price, tidy] }),
  ).toEqual({
    ...first,
    name: "Gôndola",
    brand: "Aurora",
    brandId: expect.any(String),
    version: 2,
  });
  expect((await update(first, { name: "Gôndola", brand: "AURORA" })).version).toBe(2);

  const second = await update(first, {
    steps: [tidy, { ...first.steps[1], label: "Rival's price" }],
  });
  expect(second.version).toBe(3);
  expect(second.steps.map(({ id }) => id)).toEqual([ids[2], ids[1]]);
  await expect(update(first, { version: 1, steps: [tidy] })).rejects.toThrow("template_changed");
});

test.each([
  ["no steps", []],
  ["101 steps", Array(101).fill(price)],
  ["a blank label", [{ ...price, label: " " }]],
  ["a choice without options", [{ ...price, type: "choice" }]],
  ["a repeated option", [{ ...price, type: "choice", options: ["Low", "Low "] }]],
  ["crossed bounds", [{ ...price, min: 5, max: 4 }]],
  ["a products step that asks nothing", [{ ...price, type: "products", fields: [] }]],
  [
    "a condition on a later step",
    [
      { ...price, showIf: { stepId: "a", when: "answered" } },
      { ...tidy, id: "a" },
    ],
  ],
  [
    "a condition that no answer can meet",
    [
      { ...tidy, id: "a" },
      { ...price, showIf: { stepId: "a", when: "below", value: 3 } },
    ],
  ],
  ["a repeated id", Array(2).fill({ ...price, id: "a" })],
])("a template with %s is refused", async (_, steps) => {
  await expect(create(steps)).rejects.toThrow(/400.*steps/);
});

test("the list pages by name, whatever the case or accents", async () => {
  const own = await server.agency();
  for (const name of ["Zona fria", "éxito", "abastecimento"]) await own.template({ name });
  const first = await own.admin.call(listTemplates, { query: { limit: 2 } });
  const second = await own.admin.call(listTemplates, { query: { cursor: first.nextCursor } });
  expect([...first.items, ...second.items].map(({ name }) => name)).toEqual([
    "abastecimento",
    "éxito",
    "Zona fria",
  ]);
});

test("a template that was edited and deleted leaves the plan, and still takes offline work", async () => {
  const shown = await create([price]);
  const promoter = await agency.user("promoter");
  const [visit] = (await agency.route(promoter, { stores: 2, templates: [shown] })).visits;
  await update(shown, { steps: [tidy] });
  await admin.call(deleteTemplate, { params: shown });
  expect((await admin.send("GET", `/templates/${shown.id}`)).status).toBe(404);
  expect((await promoter.call(getToday)).templates).toEqual([]);

  await phone.send(
    promoter,
    phone.checkIn(visit),
    phone.answer(visit, shown, shown.steps[0].id, 12.9),
    phone.checkOut(visit, { templateVersions: { [shown.id]: 1 } }),
  );
  expect(await admin.call(getVisit, { params: visit })).toMatchObject({
    status: "done",
    answers: [{ label: "Price", value: 12.9 }],
    templates: [{ version: 1, steps: shown.steps }],
  });
});

test("a template on more stops than one request clears leaves the soonest at once, and then the rest", async () => {
  const [retired, kept] = [await create([price]), await create([tidy])];
  const promoter = await agency.user("promoter");
  const stores = Array(30).fill(await agency.store());
  for (let day = 39; day >= -1; day--)
    await agency.route(promoter, {
      stores,
      templates: [retired, kept],
      date: addDays(agency.today(), day),
    });

  await admin.call(deleteTemplate, { params: retired });
  expect((await promoter.call(getToday)).templates).toMatchObject([{ id: kept.id }]);
  await server.jobsDone();
  const daysWith = (template) =>
    server.sql("select distinct date from visits where $1 = any (template_ids)", [template.id]);
  expect(await daysWith(retired)).toEqual([{ date: addDays(agency.today(), -1) }]);
  expect(await daysWith(kept)).toHaveLength(41);
});

test("an example picture is shown to promoters, so it cannot be someone else's file", async () => {
  const promoter = await agency.user("promoter");
  const [own, theirs] = await Promise.all(
    [admin, await agency.user("promoter")].map(async (user) =>
      user.upload(uploadMedia, await jpeg()),
    ),
  );
  await expect(create([{ ...tidy, hintUrl: theirs.url }])).rejects.toThrow("not_found");
  expect((await promoter.send("GET", own.url)).status).toBe(404);
  const { steps } = await create([{ ...tidy, hintUrl: own.url }]);
  expect((await promoter.send("GET", own.url)).status).toBe(200);

  const colleague = await agency.user("supervisor");
  const copy = await colleague.call(createTemplate, { body: { name: "Copy", steps } });
  expect(copy.steps).toEqual(steps);
});
