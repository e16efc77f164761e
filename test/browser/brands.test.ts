import { createBrand } from "@shelftrail/domain/api/brands";
import { listContracts } from "@shelftrail/domain/api/contracts";
import { getShelfList } from "@shelftrail/domain/api/products";
import { listRoutes } from "@shelftrail/domain/api/routes";
import { getTemplate, listTemplates, updateTemplate } from "@shelftrail/domain/api/templates";
import { afterAll, afterEach, test } from "vitest";
import { expect, startSite } from "../support/browser";
import { phoneOn } from "../support/changes";
import { jpeg } from "../support/pictures";

const site = await startSite();
afterEach(site.closePages);
afterAll(site.stop);
const phone = phoneOn(site.server.clock);

function clicker(page) {
  async function click(name, role = "button") {
    click.count += 1;
    await page.getByRole(role, { name, exact: true }).last().click();
  }
  return Object.assign(click, { count: 0 });
}
const see = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

test("25 pasted products become a template in at most 10 clicks, and a stock-out leads to its visit", async () => {
  const agency = await site.server.agency();
  const { admin } = agency;
  await admin.call(createBrand, { body: { name: "Aurora" } });
  const page = await site.open({ user: admin });
  const click = clicker(page);

  await click("Brands", "tab");
  await click(/^Aurora/);
  await click("Products", "radio");
  await click("Paste a list");
  await expect(page.getByRole("textbox", { name: "Paste a list" })).toBeFocused();
  await page.keyboard.insertText(
    Array.from({ length: 25 }, (_, n) => `Coffee ${n + 10} g`).join("\n"),
  );
  await click("Check the list");
  await click("Import 25 products");
  await click("Done");
  await click("Make a shelf audit");
  await click("Save");
  await see(page, "Template saved");
  expect(click.count).toBeLessThanOrEqual(10);

  const [template] = (await admin.call(listTemplates)).items;
  const promoter = await agency.user("promoter");
  const { items } = await promoter.call(getShelfList, { query: { brandId: template.brandId } });
  expect(items).toHaveLength(25);
  const [visit] = (await agency.route(promoter, { templates: [template] })).visits;
  const missing = phone.answer(visit, template, "shelf", { present: false });
  await phone.send(promoter, phone.checkIn(visit), {
    ...missing,
    type: "product",
    productId: items[3].id,
  });

  await page.goto(site.urlOf("findings"));
  await click(/^Coffee 13 g.*Missing at 1 visit/);
  await expect(page).toHaveURL(new RegExp(visit.id));
});

test("a contract is signed, planned, repriced, ended and taken off the plan", async () => {
  const agency = await site.server.agency();
  const { admin } = agency;
  await agency.user("promoter");
  const { brandId } = await agency.template({ brand: "Aurora" });
  for (const name of ["Sol Centro", "Sol Norte", "Lua Sul"])
    await agency.store({ name, chain: name.slice(0, 3) });
  const page = await site.open({ user: admin, path: `brands/${brandId}` });
  const click = clicker(page);
  const planned = async () =>
    (
      await admin.call(listRoutes, { query: { from: "2026-03-11", to: "2026-03-31" } })
    ).items.flatMap(({ visits }) => visits);

  await click("Add contract lines");
  await click(/^Stores:/);
  await page.getByLabel("Chain", { exact: true }).selectOption({ label: "Sol" });
  await click("Select all 2");
  await click("Add 2 stores");
  await page.getByRole("textbox", { name: "Visits" }).fill("2");
  await page.getByLabel("Price a visit").fill("35.90");
  await click("Save");
  await see(page, "Mar 16 – Mar 22");
  await click("Plan what is missing");
  await click("Plan routes");
  await click("Accept for these days");
  await expect.poll(planned).toHaveLength(4);

  await site.setClock("2026-03-17T13:00:00Z");
  await page.goto(site.urlOf(`brands/${brandId}`));
  await click(/^Sol Centro/);
  await page.getByLabel("Price a visit").fill("40");
  await see(page, "Mon, Mar 23");
  await click("Save");
  await see(page, "Line saved");
  expect((await admin.call(listContracts, { query: { q: "centro" } })).items).toMatchObject([
    { endsOn: "2026-03-22", priceCents: 3590 },
    { startsOn: "2026-03-23", priceCents: 4000 },
  ]);

  await click("Contract", "radio");
  await click("More actions");
  await click("End contract lines", "menuitem");
  await click(/^Last day:/);
  await click(/March 16/);
  await click("End lines");
  await click("Review");
  await click("Take off");
  await see(page, "Taken off the plan");
  expect((await planned()).filter(({ date }) => date > "2026-03-16")).toEqual([]);
});

test("steps are copied and given a hint and a condition, while a colleague's rename stays", async () => {
  const agency = await site.server.agency();
  const { admin } = agency;
  const params = await agency.template();
  const page = await site.open({ user: admin, path: `templates/edit/${params.id}` });
  const click = clicker(page);
  const preview = page.getByRole("group", { name: "Preview" });

  await click(/2\. Shelf price/);
  await page.getByLabel("Highest").fill("50");
  await click("Duplicate step 2");
  await page.getByLabel("Question or instruction").fill("Offer price");
  await click("Add a hint or a condition");
  await page.getByLabel("Show only if").selectOption({ label: "1. Shelf is tidy" });
  const chooser = page.waitForEvent("filechooser");
  await click("Choose a picture");
  await (await chooser).setFiles({ name: "tag.jpg", mimeType: "image/jpeg", buffer: await jpeg() });
  await see(page, "Remove picture");
  await expect(preview).not.toContainText("Offer price");
  await preview.getByRole("checkbox", { name: "Shelf is tidy" }).click();
  await expect(preview).toContainText("Offer price");

  await admin.call(updateTemplate, { params, body: { name: "Gondola audit" } });
  await click("Save");
  await see(page, "Template saved");
  const { name, steps } = await admin.call(getTemplate, { params });
  expect(name).toBe("Gondola audit");
  const price = { ...params.steps[1], max: 50 };
  expect(steps).toEqual(
    params.steps.toSpliced(1, 1, price, {
      ...price,
      id: expect.stringMatching(/^s/),
      label: "Offer price",
      hintUrl: expect.stringContaining("/media/"),
      showIf: { stepId: "tidy", when: "answered" },
    }),
  );
});
