import { getVisit } from "@shelftrail/domain/api/history";
import sharp from "sharp";
import { afterAll, afterEach, beforeAll, test } from "vitest";
import { midnightSweep } from "../../server/visits/sweep";
import { AVENIDA_PAULISTA, EVERY_STEP_TYPE } from "../support/agency";
import { DESK, expect, PHONE, startSite } from "../support/browser";
import { button, text } from "../support/fieldPage";
import { jpeg } from "../support/pictures";

let site;
beforeAll(async () => void (site = await startSite()));
afterEach(() => site.closePages());
afterAll(() => site.stop());

async function openDay({ steps = EVERY_STEP_TYPE, ...browserOptions } = {}) {
  const agency = await site.server.agency();
  const user = await agency.user("promoter", { name: "Ana Souza" });
  const stores = [
    await agency.store({ name: "Mercado Sol" }),
    await agency.store({ name: "Padaria Lua" }),
  ];
  const { visits } = await agency.route(user, {
    stores,
    templates: [await agency.template({ steps })],
  });
  return {
    user,
    phone: await site.open({ user, viewport: PHONE, ...browserOptions }),
    held: () => agency.admin.call(getVisit, { params: { id: visits[0].id } }),
    openDashboard: async (path = "") => site.open({ user: await agency.user("supervisor"), path }),
  };
}

/** As a phone held upright stores it: lying on its side, with a tag that says so. */
async function takePhoto(phone) {
  const buffer = await sharp(await jpeg({ width: 2400, height: 1800 }))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const choosing = phone.waitForEvent("filechooser");
  await button(phone, "Camera").click();
  await (await choosing).setFiles({ name: "shelf.jpg", mimeType: "image/jpeg", buffer });
  await expect(button(phone, "Photo 1")).toBeVisible();
}

/** The last field is left with the cursor still in it. */
async function answerEveryStep(phone) {
  await phone.getByRole("checkbox", { name: "Shelf is tidy" }).click();
  await phone.getByLabel("Shelf price").fill("12,90");
  await takePhoto(phone);
  await phone.getByRole("radio", { name: "Low" }).click();
  await phone.getByLabel("Notes").fill("Two facings short");
}

async function expectArrivedOnce({ phone, user, held }) {
  await expect(text(phone, "Received by the office")).toBeVisible();
  const { status, answers } = await held();
  expect([status, ...answers.map(({ value }) => value)]).toEqual([
    "done",
    true,
    12.9,
    "Two facings short",
    [expect.any(String)],
    "Low",
  ]);
  const { body } = await user.send("GET", answers[3].photoUrls[0]);
  expect(await sharp(body).metadata()).toMatchObject({ format: "jpeg", width: 1200, height: 1600 });
  expect(await site.server.sql("select from ledger where user_id = $1", [user.id])).toHaveLength(7);
  expect(await site.server.sql("select from media where uploader_id = $1", [user.id])).toHaveLength(
    1,
  );
}

test("Acceptance check 5: Check-in outside the radius is flagged", async () => {
  const geolocation = { latitude: AVENIDA_PAULISTA.lat + 0.0036, longitude: AVENIDA_PAULISTA.lon };
  const { phone, held, openDashboard } = await openDay({ geolocation, permissions: [] });

  await button(phone, "Check in").click();
  await expect(text(phone, "Location is needed to check in")).toBeVisible();
  expect((await held()).status).toBe("pending");
  await phone.context().grantPermissions(["geolocation"]);
  await button(phone, "Try again").click();
  await button(phone, "Check in anyway").click();

  await expect(text(phone, "400 m from the store")).toBeVisible();
  await expect.poll(held).toMatchObject({ status: "checked_in", outsideRadius: true });
  const desk = await openDashboard();
  await expect(text(desk, "Checked in 400 m from the store's pin.")).toBeVisible();
});

test("Acceptance check 6: Required step blocks check-out", async () => {
  const steps = EVERY_STEP_TYPE.map((step) => ({ ...step, required: step.type === "photo" }));
  const { phone, held } = await openDay({ steps });
  await button(phone, "Check in").click();

  await button(phone, "Check out").click();
  const highlight = phone.getByRole("alert").filter({ hasText: "Add a photo to check out." });
  await expect(highlight).toBeInViewport();
  await expect.poll(held).toMatchObject({ status: "checked_in", flags: [] });

  await takePhoto(phone);
  await expect(highlight).toHaveCount(0);
  await button(phone, "Check out").click();
  await expect.poll(held).toMatchObject({ status: "done", photosReceived: 1 });
});

test("the keyboard goes on from the heading when a dialog's opener is gone", async () => {
  const { phone: desk } = await openDay({ viewport: DESK });
  await button(desk, "Check in").click();
  await takePhoto(desk);
  await button(desk, /^Remove/).click();
  await button(desk.getByRole("dialog"), "Remove").click();
  await expect(button(desk, "Photo 1")).toHaveCount(0);
  await expect(desk.getByRole("heading", { level: 1 })).toBeFocused();
});

test("after a reload, the top bar's Back still leads to where a visit was opened", async () => {
  const { phone } = await openDay({ steps: EVERY_STEP_TYPE.slice(2) });
  await button(phone, "Check in").click();
  await button(phone, "Check out").click();
  await phone.getByRole("tab", { name: "My visits" }).click();
  await button(phone, /^Mercado Sol/).click();
  await expect(phone).toHaveURL(/\/visit\//);
  await phone.reload();
  await button(phone, "Back").click();
  await expect(phone.getByRole("heading", { level: 1 })).toHaveText("My visits");
});

test("Today returns to the next stop when one from further down has ended", async () => {
  const { phone } = await openDay({ steps: EVERY_STEP_TYPE.slice(2) });
  await button(phone, /Pending Padaria Lua/).click();
  await button(phone, "Check in").click();
  await button(phone, "Check out").click();
  await expect(text(phone, "1 of 2 finished")).toBeInViewport();
});

test("Acceptance check 7: Offline work syncs once without duplicates", async () => {
  const day = await openDay();
  const { phone } = day;
  await button(phone, "Check in").click();
  await expect(text(phone, "Received by the office")).toBeVisible();

  await phone.context().setOffline(true);
  await answerEveryStep(phone);
  await button(phone, "Check out").click();
  await expect(text(phone, "Offline – 7 changes waiting")).toBeVisible();
  await expect(
    phone.getByRole("button", { name: /Done Mercado Sol.*waiting to send/ }),
  ).toBeVisible();
  expect((await day.held()).answers).toEqual([]);

  await phone.context().setOffline(false);
  await expectArrivedOnce(day);
  const desk = await day.openDashboard();
  await expect(text(desk, "1 of 2 visits done")).toBeVisible();
  await desk
    .getByRole("button", { name: /Ana Souza/, expanded: false })
    .first()
    .click();
  await desk
    .getByRole("button", { name: /Mercado Sol.*Done/ })
    .first()
    .click();
  await expect(text(desk, "Two facings short")).toHaveCount(1);
});

test("Acceptance check 7, with a reload mid-visit and a second tab while the API is unreachable", async () => {
  const day = await openDay();
  const { phone } = day;
  await button(phone, "Check in").waitFor();
  await phone.context().route(site.isApi, (route) => route.abort());
  await button(phone, "Check in").click();
  await answerEveryStep(phone);

  await phone.reload();
  await expect(phone.getByLabel("Notes")).toHaveValue("Two facings short");
  await expect(phone.getByLabel("Shelf price")).toHaveValue("12.90");
  await expect(button(phone, "Photo 1").locator("img")).toHaveJSProperty("naturalHeight", 1600);

  const otherTab = await phone.context().newPage();
  await otherTab.goto(phone.url());
  await button(otherTab, "Check out").click();
  await expect(text(phone, "Offline – 8 changes waiting")).toBeVisible();
  await expect(text(phone, /^Checked out at/)).toBeVisible();

  await phone.context().unrouteAll();
  await expectArrivedOnce(day);
});

test("Acceptance check 11: Midnight marks missed visits", async () => {
  const { phone, openDashboard } = await openDay({ steps: EVERY_STEP_TYPE.slice(2) });
  await button(phone, "Check in").click();
  await button(phone, "Check out").click();
  await expect(phone.getByRole("button", { name: /Done Mercado Sol.*Received/ })).toBeVisible();

  await site.setClock("2026-03-12T03:00:30.000Z");
  await site.server.runJob(midnightSweep);

  await expect(text(phone, "No route for today")).toBeVisible();
  await phone.getByRole("tab", { name: "My visits" }).click();
  await expect(button(phone, /^Padaria Lua .+ Missed$/)).toBeVisible();
  const desk = await openDashboard("dashboard?date=2026-03-11");
  await expect(text(desk, "1 missed")).toBeVisible();
});
