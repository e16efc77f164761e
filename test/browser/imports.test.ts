import { listStores } from "@shelftrail/domain/api/stores";
import { afterAll, afterEach, test } from "vitest";
import { loadDemoStreets } from "../../dev/server/demoStreets";
import { expect, expectReloadToAsk, startSite } from "../support/browser";
import { chooseSheet, storeSheetText } from "../support/sheets";

const site = await startSite();
afterEach(site.closePages);
afterAll(site.stop);

test("an agency's own sheet becomes pinned stores, and leads on to the pins to confirm", async () => {
  await loadDemoStreets(site.server.services.database);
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
