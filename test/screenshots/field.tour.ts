import { uploadMedia } from "@shelftrail/domain/api/media";
import { addDays, instantIn } from "@shelftrail/domain/rules/dates";
import { anotherVisitOpen } from "@shelftrail/domain/rules/visitWork";
import { afterAll, beforeAll, test } from "vitest";
import { shelfPhoto } from "../../dev/server/demo/artwork";
import { midnightSweep } from "../../server/visits/sweep";
import { startSite } from "../support/browser";
import { phoneOn } from "../support/changes";
import { photograph } from "../support/photograph";

const STORES = [
  ["Empório Bela Vista", "Rua Treze de Maio, 1203", -23.5642, -46.6445],
  ["Mercadinho São Judas", "Alameda Santos, 745", -23.5684, -46.6499],
  [
    "Supermercados Boa Compra – Paulista Conjunto Nacional",
    "Avenida Paulista, 2073, Consolação, São Paulo",
    -23.5588,
    -46.6601,
  ],
  ["Drogaria Ipê", "Rua Augusta, 2212", -23.5611, -46.6645],
  ["Atacadão do Bairro Pinheiros", "Avenida Rebouças, 1480", -23.5633, -46.6754],
];
const STEPS = [
  { id: "tidy", label: "Gôndola limpa e abastecida", type: "checkbox", required: true },
  { id: "price", label: "Preço do Café Serra Alta 500 g", type: "number", required: true },
  { id: "shelf", label: "Foto da gôndola depois do abastecimento", type: "photo", required: true },
  {
    id: "stock",
    label: "Estoque",
    type: "choice",
    required: false,
    options: ["Cheio", "Baixo", "Ruptura"],
  },
  { id: "notes", label: "Observações", type: "text", required: false },
];
const ONLY_FULL = ["full"];

let site, agency, stores, templates, phone;

beforeAll(async () => {
  site = await startSite();
  agency = await site.server.agency();
  phone = phoneOn(site.server.clock);
  const hours = "Mo-Sa 08:00-12:00,13:00-21:00";
  stores = await Promise.all(
    STORES.map(([name, address, lat, lon]) => agency.store({ name, address, lat, lon, hours })),
  );
  templates = [
    await agency.template({ name: "Auditoria de gôndola", steps: STEPS }),
    await agency.template({ name: "Pesquisa de concorrentes", steps: STEPS.slice(4) }),
  ];
});
afterAll(() => site.stop());

async function plan(user, date) {
  const route = await agency.route(user, { stores, templates, date });
  await site.server.sql("update routes set planned_km = 6.8, planned_min = 215");
  await site.server.sql(
    "update visits set planned_arrival = to_char(time '07:20' + seq * interval '55 min', 'HH24:MI')",
  );
  return route.visits;
}

const at = (visit, time) => ({ at: instantIn(agency.timezone, visit.date, time).toISOString() });
const arrive = (visit, time) => {
  const { lat, lon } = stores[visit.seq - 1];
  return phone.checkIn(visit, { ...at(visit, time), lat: lat + 0.0002, lon, accuracyM: 9 });
};

async function workMorning(user, [first, second]) {
  const { id } = await user.upload(uploadMedia, await shelfPhoto(first.date));
  const answers = {
    tidy: true,
    price: 18.9,
    shelf: [id],
    stock: "Baixo",
    notes: "Gerente pediu mais 4 caixas.",
  };
  await phone.send(
    user,
    arrive(first, "08:12"),
    ...Object.entries(answers).map((given) => phone.answer(first, templates[0], ...given)),
    phone.checkOut(first, at(first, "08:54")),
    { ...phone.skip(second, "Loja fechada para inventário"), ...at(second, "09:15") },
  );
}

async function midMorning() {
  const user = await agency.user("promoter", { name: "Ana Beatriz Souza" });
  const visits = await plan(user, agency.today());
  await plan(user, addDays(agency.today(), 1));
  await workMorning(user, visits);
  return { user, visits };
}

const press = (page, name) => page.getByRole("button", { name }).first().click();

async function addPhotos(page) {
  const choosing = page.waitForEvent("filechooser");
  await press(page, /Gal/);
  const files = ["a", "b"].map(async (name) => ({
    name,
    mimeType: "image/jpeg",
    buffer: await shelfPhoto(name),
  }));
  await (await choosing).setFiles(await Promise.all(files));
  await page
    .getByText(/2 (of|de) 5 (ph|f)otos/)
    .evaluate((count) => count.scrollIntoView({ block: "center" }));
}

async function workOffline(page) {
  await page.getByRole("button", { name: /check.in$/i }).waitFor();
  await page.context().setOffline(true);
  await press(page, /check.in$/i);
  await page.getByRole("checkbox").click();
}

test("today", async () => {
  const { user } = await midMorning();
  await photograph(site, "today", {
    user,
    emptyUser: await agency.user("promoter"),
    path: "today",
  });
  const act = (page) => page.getByText("Drogaria Ipê").last().scrollIntoViewIfNeeded();
  await photograph(site, "today-stops", { user, path: "today", act, states: ONLY_FULL });
});

test("a visit left open, and a coming day", async () => {
  const { user } = await midMorning();
  const [yesterdays] = await plan(user, addDays(agency.today(), -1));
  await phone.send(user, arrive(yesterdays, "16:40"));
  await photograph(site, "today-left-open", { user, path: "today", states: ONLY_FULL });
  const path = `today?date=${addDays(agency.today(), 1)}`;
  await photograph(site, "today-coming", { user, path, states: ONLY_FULL });
});

test.each([
  ["visit-planned", 2, undefined],
  ["visit-done", 0, undefined],
  ["visit-skip", 2, (page) => press(page, /Skip|Pular/)],
  ["visit-open", 2, workOffline],
  ["visit-missing", 2, (page) => workOffline(page).then(() => press(page, /check.out/i))],
  ["visit-photos", 2, (page) => workOffline(page).then(() => addPhotos(page))],
  [
    "visit-no-fix",
    2,
    async (page) => {
      await page.context().setGeolocation(null);
      await press(page, /check.in$/i);
    },
  ],
])("%s", async (name, index, act) => {
  const { user, visits } = await midMorning();
  await photograph(site, name, { user, path: `visit/${visits[index].id}`, act, states: ONLY_FULL });
});

test("unsent work", async () => {
  const { user, visits } = await midMorning();
  async function act(page, language) {
    await workOffline(page);
    await addPhotos(page);
    await page.route("**/sync", (route) => {
      const [{ clientId, type }] = route.request().postDataJSON().changes;
      const error = anotherVisitOpen().toBody(language);
      const json = { results: [{ clientId, status: "refused", error }], visits: [] };
      return route.fulfill(type === "checkin" ? { json } : { status: 502 });
    });
    await page.context().setOffline(false);
    await press(page, "Menu");
    await page.getByRole("menuitem", { name: /Unsent|envi/i }).click();
  }
  const states = ["full", "offline"];
  await photograph(site, "unsent", { user, path: `visit/${visits[2].id}`, act, states });
  await photograph(site, "unsent-empty", { user, path: "unsent", states: ONLY_FULL });
});

test("my visits", async () => {
  const { user } = await midMorning();
  await workMorning(user, await plan(user, addDays(agency.today(), -1)));
  await site.server.runJob(midnightSweep);
  await photograph(site, "my-visits", {
    user,
    emptyUser: await agency.user("promoter"),
    path: "my-visits",
  });
});
