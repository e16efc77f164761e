import { getStore, listStores } from "@shelftrail/domain/api/stores";
import { metresBetween } from "@shelftrail/domain/rules/geo";
import { afterAll, afterEach, beforeAll, test } from "vitest";
import { loadDemoStreets } from "../../dev/server/demoStreets";
import { expect, PHONE, startSite } from "../support/browser";

let site;
beforeAll(async () => {
  site = await startSite();
  await loadDemoStreets(site.server.services.database);
});
afterEach(() => site.closePages());
afterAll(() => site.stop());

const press = (page, name) => page.getByRole("button", { name, exact: true }).click();

test("Acceptance check 2: Address search places the store", async () => {
  const supervisor = await (await site.server.agency()).user("supervisor");
  const page = await site.open({ user: supervisor, path: "stores" });
  await press(page, "Add your first store");
  await page.getByLabel("Name", { exact: true }).fill("Empório Trianon");
  await page.getByLabel("Address").fill("av paulista 1000");
  await press(page, /^Avenida Paulista, 1000/);
  await expect(page.getByTestId("map-pin")).toBeVisible();
  await expect(page.getByLabel("Coordinates")).toHaveValue(/^-23\.565\d+, -46\.651\d+$/);
  await press(page, "Save");
  await expect(
    page.getByRole("button", { name: /Empório Trianon.*Avenida Paulista, 1000/ }),
  ).toBeVisible();

  await press(page, "Add a store");
  await page.getByLabel("Name", { exact: true }).fill("Mercado das Flores");
  await page.getByLabel("Address").fill("Rua das Flores 12, Campinas");
  await page
    .getByRole("button", { name: /Town only/ })
    .first()
    .click();
  await press(page, "Save");
  await expect(page.getByText("1 pin to confirm")).toBeVisible();
  expect((await supervisor.call(listStores)).items).toMatchObject([
    { name: "Empório Trianon", pinConfirmed: true },
    { address: "Rua das Flores 12, Campinas", pinConfirmed: false },
  ]);
});

test("on a phone the address moves up, so that its suggestions clear the keyboard", async () => {
  const { admin } = await site.server.agency();
  const page = await site.open({ user: admin, path: "stores/edit", viewport: PHONE });
  const address = page.getByLabel("Address");
  await address.click();
  await expect.poll(async () => (await address.boundingBox()).y).toBeLessThan(PHONE.height / 3);
});

test("the keyboard keeps its place, and a linked import goes back to its own list", async () => {
  const agency = await site.server.agency();
  await agency.store({ name: "Mercado Sol" });
  const page = await site.open({ user: agency.admin, path: "import/team" });
  await press(page, "Back");
  await expect(page).toHaveURL(site.urlOf("team"));

  await page.getByRole("tab", { name: "Stores" }).press("Enter");
  await expect(page.getByRole("heading", { name: "Stores" })).toBeFocused();
  const row = page.getByRole("button", { name: /^Mercado Sol/ });
  await row.press("Enter");
  await page.getByRole("button", { name: "Save" }).press("Enter");
  await expect(row).toBeFocused();
});

test("with no token the plot is to scale, its pin drags, and the wheel scrolls the page", async () => {
  const agency = await site.server.agency();
  const store = await agency.store({ hours: "Mo-Su 08:00-22:00; PH off" });
  const page = await site.open({ user: agency.admin, path: `stores/edit/${store.id}` });
  const scale = page.getByTestId("map-scale").filter({ visible: true });
  const metres = parseInt(await scale.locator("..").innerText());
  const { width } = await scale.boundingBox();
  const pin = page.getByTestId("map-pin");
  const { x, y } = await pin.boundingBox();

  await page.mouse.move(x + 24, y + 24);
  await page.mouse.down();
  await page.mouse.move(x + 24 + width, y + 24, { steps: 40 });
  await page.mouse.up();
  await page.mouse.wheel(0, 80);
  await expect.poll(async () => (await pin.boundingBox()).y).toBeLessThan(y - 70);
  expect((await pin.boundingBox()).x).toBeGreaterThan(x + width - 5);

  await press(page, "Save");
  await expect(page.getByText("Store saved")).toBeVisible();
  const saved = await agency.admin.call(getStore, { params: store });
  expect(metresBetween(store, saved) / metres).toBeCloseTo(1, 1);
  expect(saved.hours).toBe(store.hours);
});

test("a menu with no room below its button opens above it", async () => {
  const agency = await site.server.agency();
  const { id } = await agency.store({ hours: "Mo-Su 08:00-20:00" });
  const page = await site.open({ user: agency.admin, path: `stores/edit/${id}` });
  const more = page.getByRole("button", { name: "Sunday: more" });
  await more.evaluate((it) => it.scrollIntoView({ block: "end" }));
  const { y } = await more.boundingBox();
  await more.click();
  const sheet = page.getByRole("menu").locator("..");
  await expect(sheet).toHaveCSS("opacity", "1");
  const menu = await sheet.boundingBox();
  expect(Math.abs(menu.y + menu.height - y)).toBeLessThanOrEqual(1);
});
