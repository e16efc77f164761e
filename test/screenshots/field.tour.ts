import { uploadMedia } from "@shelftrail/domain/api/media";
import { addDays, DAY_MS, instantIn } from "@shelftrail/domain/rules/dates";
import { anotherVisitOpen } from "@shelftrail/domain/rules/visitWork";
import { afterAll, beforeAll, test } from "vitest";
import { shelfPhoto } from "../../dev/server/demo/artwork";
import { midnightSweep } from "../../server/visits/sweep";
import { startSite } from "../support/browser";
import { phoneOn } from "../support/changes";
import { scribble } from "../support/fieldPage";
import { repeatAudit, shelfAudit } from "../support/fieldShelf";
import { inTurn, photograph, press } from "../support/photograph";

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
const AT_THE_DOOR = {
  contact: "Dona Cida, gerente",
  phone: "(11) 3251-0400",
  entryNotes: "Entrada de promotores pela doca 2. Levar RG e a carta de apresentação.",
};
const SURVEY = [
  {
    id: "faults",
    label: "Problemas no ponto extra",
    type: "choices",
    options: ["Sem cartaz", "Avariado"],
  },
  {
    id: "count",
    label: "Quantas unidades avariadas?",
    type: "number",
    required: true,
    min: 1,
    max: 50,
    showIf: { stepId: "faults", when: "anyOf", options: ["Avariado"] },
  },
  {
    id: "display",
    label: "Foto do ponto extra",
    type: "photo",
    cameraOnly: true,
    hint: "De frente, com o cartaz inteiro.",
  },
  { id: "delivery", label: "Próxima entrega", type: "date" },
  { id: "manager", label: "Assinatura do gerente", type: "signature" },
];
const ONLY_FULL = ["full"];

let site, agency, stores, templates, phone;

beforeAll(async () => {
  site = await startSite({ chromiumArgs: ["--use-fake-device-for-media-stream"] });
  agency = await site.server.agency();
  phone = phoneOn(site.server.clock);
  const hours = "Mo-Sa 08:00-12:00,13:00-21:00";
  stores = await Promise.all(
    STORES.map(([name, address, lat, lon]) =>
      agency.store({ name, address, lat, lon, hours, ...AT_THE_DOOR }),
    ),
  );
  const hintUrl = (await agency.admin.upload(uploadMedia, await shelfPhoto("example"))).url;
  const survey = SURVEY.map((step) => ({
    required: false,
    ...step,
    ...(step.hint && { hintUrl }),
  }));
  templates = [
    await agency.template({ name: "Auditoria de gôndola", brand: "Serra Alta", steps: STEPS }),
    await agency.template({ name: "Ponto extra", brand: "Brisa", steps: survey }),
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
  return { ...user, visits };
}

const tryCheckIn = press(/^(Fazer )?check.in$/i);
const anyway = press(/anyway|assim mesmo/);
const checkIn = inTurn(tryCheckIn, anyway);
const checkOut = press(/check.out$/i);
const back = press(/^(Back|Voltar)$/);
const escape = (page) => page.keyboard.press("Escape");
const offline = (lost) => (page) => page.context().setOffline(lost);
const openStop = (index) => press(STORES[index][0]);
const fromMenu = (name) =>
  inTurn(press("Menu"), (page) => page.getByRole("menuitem", { name }).click());
const tick = (page) => page.getByRole("checkbox").click();
const tickInTask = inTurn(press(/^Auditoria/), tick, back);
const workOffline = inTurn(openStop(2), offline(true), checkIn, tickInTask);
const tickFirst = (page) => page.getByRole("dialog").getByRole("checkbox").first().click();

async function addPhotos(page) {
  const choosing = page.waitForEvent("filechooser");
  await press(/Gal/)(page);
  const files = ["a", "b"].map(async (name) => ({
    name,
    mimeType: "image/jpeg",
    buffer: await shelfPhoto(name),
  }));
  await (await choosing).setFiles(await Promise.all(files));
  await page.getByText(/2 (of|de) 5 (ph|f)otos/).waitFor();
}

const refuseCheckIn = (page, language) =>
  page.route("**/sync", (route) => {
    const [{ clientId, type } = {}] = route.request().postDataJSON().changes;
    const error = anotherVisitOpen().toBody(language);
    const json = { results: [{ clientId, status: "refused", error }], visits: [] };
    return route.fulfill(type === "checkin" ? { json } : { status: 502 });
  });

const failCheckIn = (page) =>
  page.route("**/sync", (route) =>
    route.request().postData().includes("checkin")
      ? route.fulfill({ status: 500 })
      : route.fallback(),
  );
const review = (page) =>
  page.getByRole("button", { name: /^(Review|Ver)$/ }).waitFor({ timeout: 60_000 });

async function skipTheRest(page, _, user) {
  await phone.send(user, ...user.visits.slice(2).map((visit) => phone.skip(visit, "Faltou tempo")));
  await page.reload();
}

async function cancelWorkedStop(page, _, { visits }) {
  await site.server.sql("update visits set cancelled = true where id = $1", [visits[0].id]);
  await page.reload();
}

async function wakeOfflineNextDay(page) {
  await page.getByText(STORES[0][0]).last().waitFor({ state: "attached" });
  await page.context().setOffline(true);
  await page.evaluate((ms) => (globalThis.clockOffsetMs += ms), DAY_MS);
  for (const index of [1, 0]) await page.getByRole("tab").nth(index).click();
}

test("today", async () => {
  const emptyUser = await agency.user("promoter", { name: "Bruno Tavares" });
  await photograph(site, "today", { user: midMorning, emptyUser });
});

test("today-left-open", async () => {
  const user = await midMorning();
  const [yesterdays] = await plan(user, addDays(agency.today(), -1));
  await phone.send(user, arrive(yesterdays, "16:40"), {
    ...phone.skip(yesterdays, "Sem estoque"),
    type: "not_done",
    templateId: templates[0].id,
  });
  await site.server.sql("update visits set do_next = true, note = $2 where id = $1", [
    user.visits[3].id,
    "O gerente ligou: gôndola vazia desde ontem.",
  ]);
  const leftAt = (page) => page.getByRole("textbox").fill("1725");
  const then = [inTurn(press(/Finish or|Concluir ou/), checkOut, leftAt)];
  await photograph(site, "today-left-open", { user, then, states: ONLY_FULL });
});

test("products", async () => {
  const fields = ["present", "price", "expiry", "facings"];
  const audit = await shelfAudit(agency, { fields });
  const last = { present: true, priceCents: 1890, expiresOn: "2026-09-30", facings: 4 };
  const mark = (index) => (page) => page.getByRole("checkbox").nth(index).click();
  await photograph(site, "shelf", {
    user: () => repeatAudit(site.server, agency, audit, last),
    act: tryCheckIn,
    then: [
      inTurn(press(/products|produtos/), mark(1), mark(4)),
      inTurn(press(/^Café 102/), (page) =>
        page.getByRole("dialog").getByRole("textbox").first().fill("18900"),
      ),
      press(/^(Next|Próximo)$/),
    ],
    states: ONLY_FULL,
  });
});

test.each([
  ["today-coming", press(/Tomorrow|Amanhã/), openStop(0)],
  ["today-finished", skipTheRest, cancelWorkedStop],
  ["today-not-synced", wakeOfflineNextDay, wakeOfflineNextDay],
  ["visit-planned", openStop(2), inTurn(press(/^(Skip|Pular)/), tickFirst)],
  ["visit-open", workOffline, checkOut, addPhotos, press(/^Remove/)],
  [
    "visit-task",
    inTurn(checkIn, press(/^Ponto extra/), (page) => page.getByText("Avariado").click()),
    inTurn(
      (page) => page.context().grantPermissions(["camera"]),
      press(/^C.mera$/),
      press(/Take photo|Tirar foto/),
    ),
    inTurn(escape, press(/signature|assinatura/), scribble),
    press(/^(Save|Salvar)$/),
    inTurn(press(/Can't do|Não consigo/), tickFirst),
    press(/^(Mark|Marcar)/),
    press(/^Ponto extra/),
  ],
  [
    "add-visit",
    press(/Add a visit|Adicionar visita/),
    openStop(0),
    inTurn((page) => page.getByRole("dialog").getByRole("button").last().click(), anyway),
    press(/^(Undo|Desfazer)/),
  ],
  ["visit-elsewhere", inTurn(workOffline, back), openStop(3), fromMenu(/Sign out|Sair/)],
  [
    "visit-no-position",
    inTurn((page) => page.context().setGeolocation(null), tryCheckIn),
    inTurn(escape, (page) => page.context().clearPermissions(), tryCheckIn),
  ],
  [
    "unsent",
    inTurn(
      workOffline,
      checkOut,
      addPhotos,
      (page) => page.getByLabel(STEPS[1].label).fill("1,2,3"),
      fromMenu(/Unsent|Envios/),
    ),
    inTurn(refuseCheckIn, offline(false)),
    press(/Send all|Enviar tudo/),
    inTurn(escape, press(/Dismiss|Descartar/)),
    inTurn(escape, fromMenu(/Profile|Perfil/), press(/Delete my|Excluir minha/)),
  ],
  [
    "unsent-stuck",
    inTurn(failCheckIn, checkIn, tickInTask, back, review),
    press(/^(Review|Ver)$/),
    press(/Give up|Desistir/),
  ],
  ["unsent-empty", fromMenu(/Unsent|Envios/)],
])("%s", (name, act, ...then) =>
  photograph(site, name, { user: midMorning, act, then, states: ONLY_FULL }),
);

test("my-visits", async () => {
  const user = await midMorning();
  const past = await plan(user, addDays(agency.today(), -1));
  await workMorning(user, past);
  await site.server.runJob(midnightSweep);
  await agency.admin.send("POST", `/visits/${past[0].id}/tasks/${templates[1].id}/void`, {
    note: "Nenhuma foto do ponto extra.",
  });
  const tomorrow = inTurn(press(/Tomorrow|Amanhã/), openStop(0));
  await photograph(site, "visit-briefing", { user, act: tomorrow, states: ONLY_FULL });
  const emptyUser = await agency.user("promoter", { name: "Bruno Tavares" });
  await photograph(site, "my-visits", { user, emptyUser, path: "my-visits" });
  await photograph(site, "visit-done", { user, emptyUser, path: `visit/${past[0].id}` });
  await photograph(site, "visit-missed", { user, path: `visit/${past[2].id}`, states: ONLY_FULL });
  const act = press(/^(Photo|Foto)/);
  await photograph(site, "visit-photo", {
    user,
    path: `visit/${past[0].id}`,
    act,
    states: ONLY_FULL,
  });
});
