import { importStores } from "@shelftrail/domain/api/imports";
import { listSchedules } from "@shelftrail/domain/api/schedules";
import { listStores } from "@shelftrail/domain/api/stores";
import { afterAll, afterEach, test } from "vitest";
import { loadDemoStreets } from "../../dev/server/demoStreets";
import { expect, expectReloadToAsk, startSite } from "../support/browser";
import { chooseSheet, importSheet, storeSheetText } from "../support/sheets";

const site = await startSite();
afterEach(site.closePages);
afterAll(site.stop);
await loadDemoStreets(site.server.services.database);

test("an agency's own sheet becomes pinned stores, and leads on to the pins to confirm", async () => {
  const supervisor = await (await site.server.agency()).user("supervisor");
  const page = await site.open({ user: supervisor, path: "import/stores" });
  const button = (name) => page.getByRole("button", { name, exact: true });

  const oddRows =
    "CP-1;Mercado Cambuí;Bom Preço;Rua das Flores, 12;Campinas;SP\nXX-1;Loja Perdida;;;;\n";
  await chooseSheet(page, /^File$/, "lojas.csv", storeSheetText(5) + oddRows);
  await expect(page.getByText("Nome fantasia → Name")).toBeVisible();
  await expect(page.getByText("Row 8")).toBeVisible();
  await expect(page.getByText('"Loja Perdida" has no address or coordinates.')).toBeVisible();

  await expectReloadToAsk(page);

  await button("Change columns").click();
  await page.getByRole("combobox", { name: "Chain" }).selectOption({ label: "Conta" });
  await button("Apply").click();
  await expect(page.getByText("Conta → Chain")).toBeVisible();
  await expect(page.getByText("Avenida Paulista, 301, São Paulo, SP")).toBeVisible();
  expect((await supervisor.call(listStores)).items).toEqual([]);

  await button("Import 6 stores").click();
  await button("Confirm pins").click();
  await expect(page).toHaveURL(site.urlOf("stores/pins"));
  await expect(page.getByText("Mercado Cambuí").filter({ visible: true }).first()).toBeVisible();

  const { items } = await supervisor.call(listStores);
  expect(items).toHaveLength(6);
  expect(items.filter((store) => !store.pinConfirmed)).toMatchObject([
    { code: "CP-1", chain: "Bom Preço", lat: -22.91 },
  ]);
});

test("a route sheet with an unknown name is in place in six clicks, and pasted codes choose stores", async () => {
  const agency = await site.server.agency();
  const { admin } = agency;
  const ana = await agency.user("promoter", { name: "Ana Lima" });
  await importSheet(admin, importStores, storeSheetText(4));
  const page = await site.open({ user: admin, path: "schedules" });
  const button = (name) => page.getByRole("button", { name }).filter({ visible: true }).first();

  const sheet = "Promotor;Cód. PDV;SEG;TER;QUA\nAna;SP-1000;X;;X\nAna;SP-1001;x;;";
  const clicks = [
    () => button("Import the route sheet").click(),
    () => chooseSheet(page, /^File$/, "roteiro.csv", sheet),
    () => page.getByRole("radio", { name: /Ana Lima/ }).click(),
    () => button("Update the preview").click(),
    () => button("Import 2 rows").click(),
    () => page.getByRole("dialog").getByRole("button").last().click(),
  ];
  for (const click of clicks) await click();
  await expect(page).toHaveURL(site.urlOf("schedules"));
  await expect(page.getByText("Ana Lima").filter({ visible: true }).first()).toBeVisible();
  expect((await admin.call(listSchedules)).items).toMatchObject([
    { promoterId: ana.id, weekday: 1, stops: { length: 2 } },
    { weekday: 3, stops: { length: 1 } },
  ]);

  await page.goto(site.urlOf(`routes/plan?promoterId=${ana.id}&date=2040-01-03`));
  await button(/^Add stores/).click();
  await page.getByRole("textbox", { name: "Search stores" }).click();
  await page.keyboard.insertText("SP-1003\nsp-1002\nSP-9\n");
  await expect(page.getByText("No active store has the code SP-9.")).toBeVisible();
  await expect(button("Add 2 stores")).toBeEnabled();
});
