import { buffer } from "node:stream/consumers";
import { uploadMedia } from "@shelftrail/domain/api/media";
import { getStore } from "@shelftrail/domain/api/stores";
import { listTemplates } from "@shelftrail/domain/api/templates";
import { afterAll, afterEach, test } from "vitest";
import { expect, PHONE, startSite } from "../support/browser";
import { phoneOn } from "../support/changes";
import { jpeg } from "../support/pictures";

const site = await startSite();
afterEach(site.closePages);
afterAll(site.stop);
const phone = phoneOn(site.server.clock);
const button = (within, name) => within.getByRole("button", { name, exact: true });

test("a brand's monthly photo book takes at most 6 taps, even on a phone", async () => {
  const agency = await site.server.agency();
  const promoter = await agency.user("promoter");
  const templates = await Promise.all(
    ["Café Aurora", "Zenith"].map((brand) => agency.template({ brand })),
  );
  const [visit] = (await agency.route(promoter, { date: "2026-02-20", templates })).visits;
  for (const template of templates) {
    const { id } = await promoter.upload(uploadMedia, await jpeg());
    await phone.send(promoter, phone.answer(visit, template, "shelf", [id]));
  }

  const page = await site.open({ user: agency.admin, viewport: PHONE });
  await page.evaluate(() =>
    addEventListener("pointerdown", () => (globalThis.taps = (globalThis.taps ?? 0) + 1), true),
  );
  await page.getByRole("tab", { name: "More" }).click();
  await button(page, "Photos").click();
  await page.getByRole("checkbox", { name: "February" }).click();
  await page.getByLabel("Brand").selectOption({ label: "Café Aurora" });
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, "Export photo book").click(),
  ]);

  const TAPS_IN_A_SELECT = 2;
  expect((await page.evaluate(() => globalThis.taps)) + TAPS_IN_A_SELECT).toBeLessThanOrEqual(6);
  expect(download.suggestedFilename()).toMatch(
    /^Photo-book_Caf.-Aurora_2026-02-01_2026-02-28\.pdf$/,
  );
  const book = (await buffer(await download.createReadStream())).toString("latin1");
  // The brand's one photo, on the cover and on its page.
  expect(book.match(/\/Subtype \/Image/g)).toHaveLength(2);
});

test.each([
  ["Store", (agency, name) => agency.store({ name })],
  ["Promoter", (agency, name) => agency.user("promoter", { name })],
])("the history's filter by %s scrolls on to its next page", async (filter, add) => {
  const agency = await site.server.agency();
  for (let n = 10; n < 80; n++) await add(agency, `Aurora ${n}`);
  const page = await site.open({ user: agency.admin, path: "visits" });
  await button(page, new RegExp(`^${filter}:`)).click();
  await button(page, /Aurora 10/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(button(page, /Aurora 79/)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 30_000 });
  await button(page, /Aurora 79/).click();
  await expect(button(page, `${filter}: Aurora 79`)).toBeVisible();
});

test("the Dashboard shows new exceptions by itself, and they close with a note or by moving the pin", async () => {
  const agency = await site.server.agency();
  const supervisor = await agency.user("supervisor", { name: "Marta Reis" });
  const promoter = await agency.user("promoter");
  const { visits, stores } = await agency.route(promoter, { stores: 2 });
  const page = await site.open({ user: supervisor });
  const panel = page.getByRole("region", { name: "Exceptions" });
  await expect(panel).toContainText("No open exceptions");

  await phone.send(
    promoter,
    phone.checkIn(visits[0], { lat: -23.565, at: "2026-03-11T12:30:00Z" }),
    phone.checkOut(visits[0]),
  );
  await phone.send(promoter, phone.skip(visits[1]));
  await expect(panel).toContainText("2 open");
  await button(panel, "Close exception").first().click();
  await page.getByLabel("Note").fill("Goes back on Friday");
  await button(page.getByRole("dialog"), "Close exception").click();
  await expect(panel).toContainText("1 open");

  await button(panel, /400 m from the store's pin/).click();
  await button(page, "Move the pin here").click();
  await button(page, "Move the pin").click();
  await expect(page.getByText(/Closed by Marta Reis/)).toBeVisible();
  expect((await supervisor.call(getStore, { params: stores[0] })).lat).toBe(-23.565);

  await page.goBack();
  await button(panel, "See all exceptions").click();
  await page.getByRole("radio", { name: "Closed" }).click();
  await expect(
    button(page, /Store closed.*Closed by Marta Reis.*Goes back on Friday/),
  ).toBeVisible();
});

test("a reload and Back keep the Dashboard's longer list, search, filter and open rows", async () => {
  const agency = await site.server.agency();
  for (let n = 10; n < 27; n++) {
    const promoter = await agency.user("promoter", { name: `Ana ${n}` });
    await agency.route(promoter, { stores: [await agency.store({ name: `Aurora ${n}` })] });
  }
  const page = await site.open({ user: agency.admin });
  const panel = page.getByRole("region", { name: "Promoters" });
  const rows = button(panel, /^Ana \d/);
  const stops = button(panel, /Aurora \d/);

  await button(panel, "Show more").click();
  await expect(page).toHaveURL(/shown=/);
  await page.reload();
  await expect(rows).toHaveCount(17);

  await panel.getByRole("textbox").fill("ana 2");
  await expect(rows).toHaveCount(7);
  await page.getByRole("checkbox", { name: /Not started/ }).click();
  for (const name of [/^Ana 21/, /^Ana 23/, /^Ana 21/, /^Ana 26/])
    await button(panel, name).click();
  async function expectSamePlace() {
    await expect(stops).toHaveText([/Aurora 23/, /Aurora 26/]);
    await expect(rows).toHaveCount(7);
    await expect(panel.getByRole("textbox")).toHaveValue("ana 2");
    await expect(panel.getByRole("checkbox")).toBeChecked();
  }
  await expectSamePlace();
  await page.reload();
  await expectSamePlace();

  await stops.last().click();
  await expect(page).toHaveURL(/visits\//);
  await page.reload();
  await button(page, "Back").click();
  await expectSamePlace();
});

test("a template is made with every type of step, reordered, previewed and edited", async () => {
  const { admin } = await site.server.agency();
  const page = await site.open({ user: admin, path: "templates" });
  await button(page, "Add your first template").click();
  await page.getByLabel("Name", { exact: true }).fill("Shelf audit");
  await button(page, "Save").click();
  await expect(page.getByText("Add at least one step.")).toBeVisible();

  for (const type of ["Checkbox", "Number", "Text", "Photo", "Choice"]) {
    await button(page, type).click();
    await page.getByLabel("Question or instruction").last().fill(`A ${type} step`);
  }
  await page.getByLabel("Options").fill("Full\n\nOut of stock ");
  await page.getByRole("switch", { name: "Required" }).click();
  await button(page, "Move step 5 up").click();
  await expect(page.getByRole("group", { name: "Preview" })).toContainText(
    /A Choice step.*Out of stock.*A Photo step/,
  );
  await button(page, "Save").click();

  await button(page, /Shelf audit.*5 steps, 1 required/).click();
  await button(page, /1\. A Checkbox step/).click();
  await button(page, "Remove step").click();
  await button(page, /2\. A Text step/).click();
  await page.getByLabel("Answer type").selectOption({ label: "Checkbox" });
  await button(page, "Save").click();
  await expect(button(page, /Shelf audit.*4 steps/)).toBeVisible();
  expect((await admin.call(listTemplates)).items).toMatchObject([
    {
      version: 2,
      steps: [
        { type: "number", label: "A Number step" },
        { type: "checkbox", label: "A Text step" },
        { type: "choice", required: true, options: ["Full", "Out of stock"] },
        { type: "photo", required: false },
      ],
    },
  ]);
});
