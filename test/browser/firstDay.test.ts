import { text } from "node:stream/consumers";
import { afterAll, test } from "vitest";
import { loadDemoStreets } from "../../dev/server/demoStreets";
import { PASSWORD } from "../support/agency";
import { expect, PHONE, startSite } from "../support/browser";
import { keyboardOf } from "../support/keyboard";
import { codesIn, mailsTo } from "../support/mail";
import { manual } from "../support/pdfs";
import { storeSheetText } from "../support/sheets";

const site = await startSite();
afterAll(site.stop);
await loadDemoStreets(site.server.services.database);

// An admin's first day, by keyboard alone. Each test goes on from the one before.
const page = await site.open();
const { press, tick, type, choose, open } = keyboardOf(page);
const see = (words) =>
  expect(page.getByText(words).filter({ visible: true }).first()).toBeVisible();

const STORES = `${storeSheetText(3)}CP-1;Mercado Cambuí;;Rua das Flores, 12;Campinas;SP
CP-2;Mercado Cambuí;;Rua do Sol, 40;Campinas;SP`;
const caio = { email: "caio@gondola.test" };

test("a workspace is created", async () => {
  await press("Create a workspace");
  await type("Company name", "Gôndola Certa");
  await type("Your name", "Helena Prado");
  await type("E-mail", "helena@gondola.test");
  await type("Password", `${PASSWORD}\n`);
  await see("Welcome to Shelftrail");
});

test("stores are imported, and their pins confirmed across a reload", async () => {
  await press("Import stores");
  await choose("File", "lojas.csv", STORES);
  await press("Import 5 stores");
  await press("Confirm pins");
  await see("2 left");
  await type("Coordinates", "-22.9, -47.05");
  await press("Confirm pin");
  await see("1 left");
  await page.reload();
  await press("Confirm pin");
  await press("Done");
  await open("Stores");
  await see("5 stores");
});

test("an edited store asks before the browser goes back, and the search outlasts a reload", async () => {
  await type("Search stores", "flores");
  await see("1 store");
  await press(/^Mercado Cambuí.*Rua das Flores/);
  await type(/^Chain/, "Cambuí");
  await page.goBack();
  await press("Keep editing");
  await type("Name", "Mercado das Flores\n");
  await see("Store saved");
  await page.waitForURL(/q=flores/);
  await page.reload();
  await see("1 store");
  await see("Cambuí · CP-1");
});

test("the search also outlasts a reload that comes before a slow browser has gone back", async () => {
  await press(/^Mercado das Flores/);
  await type(/^Chain/, "Flores");
  await page.evaluate(() => void (history.go = () => {}));
  await page.keyboard.press("Enter");
  await see("Store saved");
  await expect(page).toHaveURL(/stores\/edit/);
  await page.reload();
  await see("1 store");
  await see("Flores · CP-1");
  await expect(page).toHaveURL(/q=flores/);
});

test("the team is imported", async () => {
  await open("Dashboard");
  await press("Import the team");
  await choose("File", "equipe.csv", `Nome;E-mail\nCaio Nunes;${caio.email}`);
  await press("Import 1 person");
  await press("Done");
  await expect(page.getByLabel("2 of 5 steps done")).toBeVisible();
  await open("Team");
  await see("1 active · 1 pending");
});

test("a template is made, and another section asks before it is left", async () => {
  await open("Dashboard");
  await press("Add a template");
  await type("Name", "Shelf audit");
  for (const kind of ["Text", "Number"]) {
    await press(kind);
    await expect(page.getByLabel("Question or instruction")).toBeFocused();
    await page.keyboard.type(`A ${kind} step`);
  }
  await press("Move step 2 up");
  await press(/^2\. A Text step/);
  await press("Remove step");
  await open("Documents");
  await press("Keep editing");
  await press("Save");
  await see("Template saved");
});

test("a document is shared", async () => {
  await open("Documents");
  await press("Upload your first document");
  await choose("File", "Manual.pdf", await manual());
  await type("Title", "Shelf manual\n");
  await press(/^Shelf manual/);
  await press("Open document");
  await see("Page 1 of 3");
});

test("a route is published, and its skipped stop reaches the Dashboard and is closed", async () => {
  await open("Dashboard");
  await press("Plan a route");
  await press(/^Promoter:/);
  await press(/Caio Nunes/);
  await press("Add stores");
  await tick(/Mercado das Flores/);
  await press("Add 1 store");
  await press("Publish");
  await see(/^Published\./);
  await open("Dashboard");
  await see("0 of 1 visit done");

  const [code] = (await mailsTo(site.server, caio)).flatMap(codesIn);
  const phone = await site.open({ path: `invite?code=${code}`, viewport: PHONE });
  await phone.getByRole("textbox", { name: "Password" }).fill(PASSWORD);
  await phone.keyboard.press("Enter");
  await phone.getByRole("button", { name: /Mercado das Flores.*Rua das Flores/ }).click();
  await phone.getByRole("button", { name: "Skip stop" }).click();
  await phone.getByRole("dialog").getByText("Store closed").click();
  await phone.getByRole("dialog").getByRole("button", { name: "Skip stop" }).click();

  await see("Reason: Store closed");
  await press("Close exception");
  await type(/^Note/, "Goes back on Friday");
  await page.keyboard.press("Escape");
  await press("Keep editing");
  await press("Close exception");
  await see("No open exceptions");
});

test("the visits are exported, and Back returns to the history's filter", async () => {
  await open("Visits");
  await tick("Today");
  await press(/Mercado das Flores/);
  await see(/Closed by Helena Prado/);
  await page.reload();
  await see("Goes back on Friday");
  await page.goBack();
  await expect(page.getByRole("checkbox", { name: "Today" })).toBeChecked();

  await press("Export");
  const [file] = await Promise.all([page.waitForEvent("download"), press("Visits: CSV")]);
  expect(await text(await file.createReadStream())).toMatch(/Caio Nunes.*Store closed/);
  await site.closePages();
});
