import { markDocumentRead } from "@shelftrail/domain/api/documents";
import { afterAll, beforeAll, test } from "vitest";
import { loadDemoStreets } from "../../dev/server/demoStreets";
import { startSite } from "../support/browser";
import { phoneOn } from "../support/changes";
import { shareDocument } from "../support/documents";
import { manual } from "../support/pdfs";
import { inTurn, photograph, press } from "../support/photograph";
import { escape, fromMenu, goStale } from "../support/steps";

const CHAINS = ["Bom Preço", "Empório Aurora", "Supermercados Estrela do Sul"];
const DISTRICTS = [
  "Aclimação",
  "Bela Vista",
  "Consolação",
  "Itaim Bibi",
  "Jardim Paulista",
  "Liberdade",
  "Moema",
  "Perdizes",
  "Pinheiros",
  "Vila Nova Conceição",
];
const PROMOTERS = [
  "Ana Lima",
  "Bruno Reis",
  "Maria Aparecida dos Santos Albuquerque",
  "Tiago Nunes",
];

let site, office, promoter, newcomer, busyStore, guide, letter, locked, damaged;
beforeAll(async () => {
  site = await startSite();
  await loadDemoStreets(site.server.services.database);
  const [agency, empty] = await Promise.all([site.server.agency(), site.server.agency()]);
  office = {
    user: await agency.user("supervisor", { name: "Marina Duarte" }),
    emptyUser: empty.admin,
  };
  newcomer = await empty.user("promoter");
  const stores = await Promise.all(
    CHAINS.flatMap((chain) => DISTRICTS.map((district) => [chain, district])).map(
      ([chain, district], i) =>
        agency.store({
          chain,
          name: `${chain} ${district}`,
          code: `SP-${101 + i}`,
          address: `Avenida Brigadeiro Luís Antônio, ${120 + 97 * i}, ${district}, São Paulo`,
          lat: -23.56 + 0.006 * Math.sqrt(i) * Math.sin(i * i),
          lon: -46.66 + 0.006 * Math.sqrt(i) * Math.cos(i * i),
          pinConfirmed: i % 9 !== 1,
          hours: "Mo-Fr 08:00-20:00; Sa 08:00-12:00,14:00-18:00",
        }),
    ),
  );
  [busyStore] = stores;
  const phone = phoneOn(site.server.clock);
  const team = await Promise.all(PROMOTERS.map((name) => agency.user("promoter", { name })));
  [promoter] = team;
  for (const [i, member] of team.entries()) {
    const [visit] = (await agency.route(member, { stores: [busyStore] })).visits;
    const spot = {
      lat: busyStore.lat + 0.002 + 0.0003 * Math.sin(i * 2),
      lon: busyStore.lon + 0.003 + 0.0003 * Math.cos(i * 2),
    };
    await phone.send(member, phone.checkIn(visit, spot), phone.checkOut(visit));
  }
  const share = (fields) => shareDocument(office.user, fields);
  await share({ title: "Campanha de Carnaval", expiresAt: "2026-02-18" });
  letter = await share({
    title: "Carta de apresentação para a rede Supermercados Estrela do Sul",
    promoters: team.slice(0, 2),
    neededAtDoor: true,
    expiresAt: "2026-12-31",
  });
  guide = await share({
    title: "Manual de gôndola 2026",
    file: await manual({ pages: 12, bytes: 2e6 }),
  });
  locked = await share({
    title: "Tabela de preços",
    file: await manual({ userPassword: "secret" }),
  });
  damaged = await share({ title: "Planograma", file: Buffer.from("%PDF-1.7\nno pages\n%%EOF\n") });
  await agency.store({ name: "Mercearia do Largo", active: false, hours: "Ask at the door" });
  for (const member of team.slice(0, 3)) await member.call(markDocumentRead, { params: guide });
});
afterAll(() => site.stop());

const goTo = (path) => (page) => page.goto(site.urlOf(path));
const full = { states: ["full"] };

async function weakenSignal(page) {
  await page.getByRole("button").first().waitFor();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Network.emulateNetworkConditions", {
    offline: false,
    latency: 0,
    downloadThroughput: 80_000,
    uploadThroughput: -1,
  });
}

test("stores", () => photograph(site, "stores", { ...office, path: "stores" }));
test("store editor", () =>
  photograph(site, "store-editor", { user: office.user, path: `stores/edit/${busyStore.id}` }));
test("store with a new address and typed hours", () =>
  photograph(site, "store-readdressed", {
    ...office,
    path: `stores/edit/${busyStore.id}`,
    states: ["full"],
    async act(page) {
      await page.getByRole("textbox", { name: /^(Address|Endereço)/ }).fill("Rua Augusta, 900");
      await press(/^(Hide suggestions|Ocultar)/)(page);
      await press(/^(Clear the hours|Limpar o horário)/)(page);
      const hours = page.getByRole("textbox", { name: /^(Hours|Horário)/ });
      await hours.fill("seg a sáb 7h às 21h30, dom 8h às 13h");
    },
  }));
test("stores on the map, none found, and inactive ones", () =>
  photograph(site, "stores-views", {
    ...office,
    ...full,
    path: "stores?view=map",
    then: [
      goTo("stores?q=zzz"),
      goTo("stores?status=inactive&view=map"),
      goTo("stores?status=inactive"),
      press(/^Mercearia/),
    ],
  }));
test("no inactive stores", async () => {
  const agency = await site.server.agency();
  await agency.store();
  await photograph(site, "stores-none-inactive", {
    ...full,
    user: agency.admin,
    path: "stores?status=inactive",
  });
});
test("store questions", () =>
  photograph(site, "store-questions", {
    ...office,
    ...full,
    path: `stores/edit/${busyStore.id}`,
    act: fromMenu(/Delete|Excluir/),
    then: [inTurn(escape, press(/^(Clear the hours|Limpar o horário)/), press(/^(Back|Voltar)$/))],
  }));
test("lists that could not be refreshed", () =>
  photograph(site, "stale-lists", {
    ...office,
    ...full,
    path: "stores",
    act: goStale("/stores"),
    then: [inTurn(goTo("documents"), goStale("/documents"))],
  }));
test("new store", () =>
  photograph(site, "store-new", {
    ...office,
    states: ["full", "empty"],
    path: "stores/edit",
    act: (page) => page.getByLabel(/^(Address|Endereço)$/).fill("av paulista 1"),
    then: [press(/^(Save|Salvar)$/)],
  }));
test("store picker", () =>
  photograph(site, "store-picker", {
    ...office,
    ...full,
    path: `routes/plan?promoterId=${promoter.id}&date=2026-03-12`,
    async act(page) {
      await page.getByRole("button", { name: /^(Add stores|Adicionar lojas)/ }).click();
      for (const name of [/Preço Bela/, /Preço Itaim/])
        await page.getByRole("checkbox", { name }).click();
    },
  }));
test("pins", () => photograph(site, "pins", { ...office, path: "stores/pins" }));
test("guessed pin", () =>
  photograph(site, "pin-guessed", {
    ...office,
    ...full,
    path: "stores/pins",
    act: press(/^(Later|Depois)$/),
  }));
test("office documents", () => photograph(site, "documents", { ...office, path: "documents" }));
test("document detail", () =>
  photograph(site, "document-detail", { user: office.user, path: `documents/${guide.id}` }));
test("new document", () =>
  photograph(site, "document-new", {
    ...office,
    ...full,
    path: "documents/edit",
    then: [press(/^(Upload|Enviar)$/)],
  }));
test("document editor", () =>
  photograph(site, "document-editor", { user: office.user, path: `documents/edit/${letter.id}` }));
test("document dialogs", () =>
  photograph(site, "document-dialogs", {
    ...office,
    ...full,
    path: `documents/${letter.id}`,
    act: fromMenu(/Delete|Excluir/),
    then: [inTurn(escape, press(/^Edit/), press(/^Promot.*:/))],
  }));
test("my documents", () =>
  photograph(site, "my-documents", { user: promoter, emptyUser: newcomer, path: "my-documents" }));
test("viewer", () =>
  photograph(site, "document-viewer", {
    user: promoter,
    emptyUser: newcomer,
    path: `read/${guide.id}`,
  }));
test("a picture, a locked and a damaged PDF, and a slow download", () =>
  photograph(site, "document-kinds", {
    ...full,
    user: promoter,
    path: `read/${letter.id}`,
    then: [
      goTo(`read/${locked.id}`),
      goTo(`read/${damaged.id}`),
      inTurn(goTo("my-documents"), weakenSignal, press(/Manual/)),
    ],
  }));
