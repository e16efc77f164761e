import { acceptProposal, createProposal } from "@shelftrail/domain/api/proposals";
import { afterAll, beforeAll, test } from "vitest";
import { loadDemoRoads } from "../../dev/server/demoRoads";
import { Random } from "../../server/solver/random";
import { AVENIDA_PAULISTA } from "../support/agency";
import { startSite } from "../support/browser";
import { inTurn, photograph, press } from "../support/photograph";
import { idsOf, stopsAt } from "../support/planning";
import { escape, fromMenu } from "../support/steps";

const NAMES = ["Ana Souza", "Bruno Lima", "Maria Aparecida dos Santos Albuquerque", "Diego Rocha"];
const CHAINS = ["Mercado Sol", "Supermercados Boa Compra", "Atacadão do Vale", "Drogaria Ipê"];
const DISTRICTS = [
  "Pinheiros",
  "Vila Mariana",
  "Mooca",
  "Santana",
  "Lapa",
  "Jardim Anália Franco",
  "Saúde",
  "Brás",
];

let site, user, promoters, ready, accepted, running, failed, nothing, filled, admin, route;
beforeAll(async () => {
  site = await startSite();
  const agency = await site.server.agency();
  admin = agency.admin;
  await loadDemoRoads(site.server.services.database);
  const random = new Random();
  const near = (degrees) => degrees + (random.fraction() - 0.5) / 8;
  const { lat, lon } = AVENIDA_PAULISTA;
  user = await agency.user("supervisor", { name: "Helena Prado" });
  promoters = await Promise.all(
    NAMES.map((name) => agency.user("promoter", { name, homeLat: near(lat), homeLon: near(lon) })),
  );
  const stores = await Promise.all(
    CHAINS.flatMap((name) => DISTRICTS.map((district) => ({ name, district }))).map(
      ({ name, district }, index) =>
        agency.store({
          name,
          address: `Avenida Central, ${100 + 37 * index}, ${district}`,
          lat: near(lat),
          lon: near(lon),
          hours: index % 13 === 0 ? "Su 08:00-13:00" : index % 2 === 0 ? "Mo-Sa 14:00-22:00" : null,
        }),
    ),
  );
  const needs = stopsAt(stores, {
    times: 2,
    plannedMin: 75,
    templateIds: [(await agency.template()).id],
  });
  const propose = (from, to, some = needs) =>
    user.call(createProposal, { body: { from, to, promoterIds: idsOf(promoters), needs: some } });
  accepted = await propose("2026-03-16", "2026-03-22");
  ready = await propose("2026-03-23", "2026-03-29");
  running = await propose("2026-03-30", "2026-04-05", needs.slice(0, 3));
  failed = await propose("2026-04-06", "2026-04-12", needs.slice(0, 3));
  nothing = await propose("2026-04-19", "2026-04-19");
  while ((await site.server.sql("select from proposals where status = 'running'")).length > 0)
    await site.server.jobsDone({ hurry: true });
  const [first, second] = (await user.call(acceptProposal, { params: accepted })).routeIds;
  await user.send("POST", `/routes/${first}/publish`);
  route = second;
  const { id: templateId } = await agency.template({ name: "Ponto extra", brand: "Café Serrano" });
  for (const { id: storeId } of stores.slice(0, 14))
    await agency.insert("contracts", {
      templateId,
      storeId,
      times: 3,
      per: "week",
      plannedMin: 25,
      startsOn: "2026-03-16",
    });
  const body = { from: "2026-03-16", to: "2026-03-22", fromContracts: true, fill: true };
  filled = await user.call(createProposal, { body });
  await site.server.jobsDone();
  await site.server.sql("update proposals set status = 'running', progress = 0.42 where id = $1", [
    running.id,
  ]);
  await site.server.sql("update proposals set status = 'failed', result = null where id = $1", [
    failed.id,
  ]);
});
afterAll(() => site.stop());

const shoot = (name, path, options = {}) =>
  photograph(site, `team-planner-${name}`, {
    user,
    path: `team-planner/${path}`,
    states: ["full"],
    ...options,
  });

test("a new proposal", () =>
  shoot("new", "", { then: [press(/^(Plan routes|Planejar roteiros)/)] }));
test("progress", () => shoot("running", running.id));
test("a failed proposal", () => shoot("failed", failed.id));
test("a proposal with no routes", () => shoot("nothing", nothing.id));
test("a proposal", () =>
  shoot("ready", ready.id, { states: ["loading", "failing", "full", "offline"] }));
test("what does not fit, and who waits", () =>
  shoot("dialogs", ready.id, {
    act: press(/^(See why|Ver motivos)/),
    then: [
      inTurn(escape, press(/^(See which|Ver quais)/)),
      (page) => press(/14:00/)(page.getByRole("dialog")),
      fromMenu(/(Discard|Descartar)$/),
    ],
  }));
test("one promoter, accepted", () =>
  shoot("accepted", `${accepted.id}?promoterId=${promoters[0].id}`, { then: [press(/^Repe/)] }));
test("its choices", () =>
  shoot("choices", ready.id, {
    act: press(/Change choices|Mudar escolhas/),
    then: [press(/^Mercado Sol/)],
  }));
test("contracts: what to plan", () => shoot("contracts", "?contracts=true&brand=Café Serrano"));
test("contracts: the days before and after", () =>
  shoot("filled", filled.id, {
    then: [
      press(/^Ana/),
      (page) =>
        page
          .getByText(/^(New stop|Parada nova)/)
          .first()
          .scrollIntoViewIfNeeded(),
    ],
  }));
test("roads: traffic", () =>
  photograph(site, "traffic", {
    user: admin,
    path: "company",
    states: ["full"],
    act: (page) => page.getByRole("button", { name: /^Compar/ }).scrollIntoViewIfNeeded(),
    then: [press(/^Compar/)],
  }));
test("roads: an optimized day", () =>
  photograph(site, "optimized-on-roads", {
    user,
    path: `routes/plan/${route}`,
    states: ["full"],
    then: [press(/^(Optimize|Otimizar)/)],
  }));
