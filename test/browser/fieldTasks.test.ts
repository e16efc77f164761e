import { getVisit } from "@shelftrail/domain/api/history";
import { uploadMedia } from "@shelftrail/domain/api/media";
import { addDays, instantIn, MINUTE_MS } from "@shelftrail/domain/rules/dates";
import sharp from "sharp";
import { afterAll, afterEach, beforeAll, test } from "vitest";
import { midnightSweep } from "../../server/visits/sweep";
import { AVENIDA_PAULISTA } from "../support/agency";
import { expect, PHONE, startSite } from "../support/browser";
import { phoneOn } from "../support/changes";
import { button, scribble, text } from "../support/fieldPage";
import { jpeg } from "../support/pictures";

let site;
beforeAll(async () => {
  site = await startSite({ chromiumArgs: ["--use-fake-device-for-media-stream"] });
});
afterEach(() => site.closePages());
afterAll(() => site.stop());

const tick = (page, name) => page.getByRole("checkbox", { name }).click();
const step = (id, type, more = {}) => ({ id, label: id, type, required: true, ...more });
const isLoaded = (tile) => expect(tile.locator("img")).not.toHaveJSProperty("naturalWidth", 0);

test("two brands' tasks are worked offline with the app's camera, and the office's decision comes back", async () => {
  const agency = await site.server.agency();
  const user = await agency.user("promoter");
  const hintUrl = (await agency.admin.upload(uploadMedia, await jpeg())).url;
  const showIf = { stepId: "Faults", when: "anyOf", options: ["Damaged"] };
  const coffee = await agency.template({
    name: "Coffee",
    brand: "Serra Alta",
    steps: [
      step("Shelf", "photo", { cameraOnly: true, hint: "From the aisle", hintUrl }),
      step("Poster", "photo", { required: false }),
      step("Faults", "choices", { required: false, options: ["Dusty", "Damaged"] }),
      step("How many", "number", { min: 1, max: 20, showIf }),
      step("Delivery", "date", { required: false }),
      step("Manager", "signature", { required: false }),
    ],
  });
  const soap = await agency.template({
    name: "Soap",
    brand: "Brisa",
    steps: [step("Tidy", "checkbox")],
  });
  const stores = [
    await agency.store({ name: "Mercado Sol", contact: "Dona Cida", entryNotes: "Dock 2" }),
  ];
  const date = addDays(agency.today(), -2);
  const [earlier] = (await agency.route(user, { stores, templates: [coffee], date })).visits;
  const old = phoneOn(site.server.clock);
  const shelf = old.answer(earlier, coffee, "Shelf", [
    (await user.upload(uploadMedia, await jpeg())).id,
  ]);
  await old.send(user, old.checkIn(earlier), shelf, old.checkOut(earlier));
  const [{ id }] = (await agency.route(user, { stores, templates: [coffee, soap] })).visits;
  await site.server.sql("update visits set note = 'Bring labels' where id = $1", [id]);

  let pictures = 0;
  const phone = await site.open({
    user,
    viewport: PHONE,
    permissions: ["geolocation", "camera"],
    // Routing turns the browser's own cache off.
    async prepare(page) {
      await page.route("**/media/*", (route) => route.continue());
      page.on("requestfinished", (asked) => (pictures += Number(asked.url().includes("/media/"))));
    },
  });
  await expect.poll(() => pictures).toBe(2);
  await button(phone, "Check in").click();
  await phone.context().setOffline(true);
  for (const words of ["Bring labels", "Dock 2", "Dona Cida", "Last visit: Mon, Mar 9"])
    await expect(text(phone, words)).toBeVisible();
  await isLoaded(button(phone, "Photo 1"));

  await button(phone, /^Coffee/).click();
  await isLoaded(button(phone, "Example picture"));
  await expect(button(phone, "Gallery")).toHaveCount(1);
  await button(phone, "Camera").first().click();
  for (const count of [1, 2]) {
    await button(phone, "Take photo").click();
    await expect(text(phone.getByRole("dialog"), `${count} of 5 photos`)).toBeVisible();
    await site.setClock(new Date(+site.server.clock.now() + 10 * MINUTE_MS).toISOString());
  }
  await button(phone, "Done").click();
  const IFD2 = { DateTimeOriginal: "2026:03:05 10:11:12", OffsetTimeOriginal: "-03:00" };
  const buffer = await sharp(await jpeg())
    .withExif({ IFD2 })
    .toBuffer();
  const choosing = phone.waitForEvent("filechooser");
  await button(phone, "Gallery").click();
  await (await choosing).setFiles({ name: "old.jpg", mimeType: "image/jpeg", buffer });

  await tick(phone, "Damaged");
  await phone.getByPlaceholder("From 1 to 20").fill("21");
  await tick(phone, "Dusty");
  await expect(text(phone, /^Enter a number from 1 to 20/)).toBeVisible();
  await expect(phone.getByRole("checkbox", { name: "Dusty" })).toBeChecked();
  await tick(phone, "Damaged");
  await expect(text(phone, "How many")).toHaveCount(0);
  await button(phone, /^Delivery/).click();
  await button(phone, "Friday, March 20").click();
  await button(phone, "Get the signature").click();
  await scribble(phone);
  await button(phone, "Save").click();
  await button(phone, "Back to the tasks").dblclick();
  await expect(button(phone, /^Coffee.* 5 of 5 answered/)).toBeVisible();

  await button(phone, "Check out").click();
  await expect(text(phone, "Tick this to check out.")).toBeInViewport();
  await button(phone, "Can't do this one").click();
  await tick(phone, "Out of stock");
  await phone.getByLabel("Note for the office").fill("No delivery");
  await button(phone, "Camera").click();
  await button(phone, "Take photo").click();
  await isLoaded(button(phone, "Photo 1"));
  await button(phone, "Mark as not done").click();
  await button(phone, "Check out").dblclick({ delay: 100 });
  await expect(text(phone, "Checked out of Mercado Sol")).toBeVisible();
  await phone.context().setOffline(false);
  await expect(text(phone, "The office has all of today's work.")).toBeVisible();

  const held = await agency.admin.call(getVisit, { params: { id } });
  const given = Object.fromEntries(held.answers.map(({ stepId, value }) => [stepId, value]));
  expect(held).toMatchObject({
    status: "done",
    endDistM: 0,
    tasks: [
      { outcome: "done" },
      {
        outcome: "not_done",
        reason: "Out of stock",
        note: "No delivery",
        photoId: expect.any(String),
      },
    ],
  });
  expect(given).toMatchObject({ Faults: ["Dusty"], Delivery: "2026-03-20" });
  expect(given.Manager).toMatch(/^M60 108(L\d+ \d+){15,}$/);
  const [poster, first, second] = await site.server.sql(
    "select source, taken_at as at from media where id = any($1) order by taken_at",
    [[...given.Shelf, ...given.Poster]],
  );
  expect([poster, first, second].map(({ source }) => source)).toEqual([
    "gallery",
    "camera",
    "camera",
  ]);
  expect(new Date(poster.at).toISOString()).toBe("2026-03-05T13:11:12.000Z");
  expect(Math.floor((new Date(second.at) - new Date(first.at)) / MINUTE_MS)).toBe(10);
  const { body } = await user.send("GET", `/media/${given.Shelf[0]}`);
  expect(await sharp(body).metadata()).toMatchObject({ width: 1600, height: 1200 });

  const note = "The poster photo is from last week";
  await agency.admin.send("POST", `/visits/${id}/tasks/${coffee.id}/void`, { note });
  await phone.getByRole("tab", { name: "My visits" }).click();
  await expect(text(phone, `Coffee was voided: “${note}”`)).toBeVisible();
  await button(phone, /Coffee was voided/).click();
  await expect(text(phone, "What the office decided")).toBeVisible();
  await phone.context().setOffline(true);
  await button(phone, "Photo 2").click();
  await isLoaded(phone.getByRole("dialog"));
  const width = async () => (await phone.getByRole("dialog").locator("img").boundingBox()).width;
  await phone.mouse.dblclick(180, 370);
  await expect.poll(width).toBe(2.5 * PHONE.width);
  await button(phone, "Zoom out").dblclick();
  await expect.poll(width).toBe(PHONE.width);
  await phone.mouse.move(100, 370);
  await phone.mouse.down();
  await phone.mouse.move(250, 370, { steps: 3 });
  await phone.mouse.up();
  await expect(text(phone, /^1 of 2$/)).toBeVisible();
});

test("a wrong check-in is undone, a forgotten one gets its time, and the route goes on after midnight", async () => {
  const agency = await site.server.agency();
  const user = await agency.user("promoter");
  const day = agency.today();
  const moveTo = (time, days = 0) =>
    site.setClock(instantIn(agency.timezone, addDays(day, days), time).toISOString());
  const templates = [
    await agency.template({ steps: [step("Notes", "text", { required: false })] }),
  ];
  const stores = [
    await agency.store({ name: "Mercado Sol" }),
    await agency.store({ name: "Padaria Lua", lat: AVENIDA_PAULISTA.lat + 0.018 }),
    await agency.store({ name: "Drogaria Ipê" }),
  ];
  const { visits } = await agency.route(user, { stores, templates });
  await site.server.sql("update visits set do_next = true where id = $1", [visits[1].id]);
  const known = [await agency.store({ name: "Empório Mar" })];
  await agency.route(user, { stores: known, templates, date: addDays(day, -40) });
  const held = (i) => () => agency.admin.call(getVisit, { params: { id: visits[i].id } });
  await moveTo("12:47");
  const phone = await site.open({ user, viewport: PHONE });
  const dialog = phone.getByRole("dialog");

  await expect(text(phone, "Do next · 2")).toBeVisible();
  await button(phone, "Check in").click();
  await expect(text(phone, "You are 2 km from this store")).toBeVisible();
  await button(phone, "Check in anyway").click();
  await expect.poll(held(1)).toMatchObject({ flags: ["outside_radius"] });
  await button(phone, "Undo check-in").click();
  await button(dialog, "Undo check-in").click();
  await expect.poll(held(1)).toMatchObject({ status: "pending", flags: [] });

  await button(phone, "Add a visit").click();
  await button(phone, /^Empório Mar/).click();
  await phone.context().setOffline(true);
  await button(dialog, "Check in").click();
  await phone.getByLabel("Notes").fill("Manager called");
  await moveTo("13:07");
  await button(phone, "Check out").click();
  await expect(text(phone, "Added by you")).toBeVisible();
  await button(phone, /Pending Mercado Sol/).click();
  await button(phone, "Check in").click();
  await phone.context().setOffline(false);
  await expect(text(phone, "Received by the office")).toBeVisible();

  await moveTo("00:10", 1);
  await site.server.runJob(midnightSweep);
  await button(phone, "Check out").click();
  await phone.getByLabel("I left at").fill("1250");
  await button(dialog, "Check out").click();
  await expect(text(phone, "Give a time between your check-in and now.")).toBeVisible();
  await phone.getByLabel("I left at").fill("1352");
  await button(dialog, "Check out").click();
  await expect.poll(held(0)).toMatchObject({ status: "done", minutesInStore: 45, endLat: null });

  await expect(text(phone, "You can still do these until 06:00.")).toBeVisible();
  await button(phone, /Drogaria Ipê/).click();
  await button(phone, "Check in").click();
  await expect(text(phone, "Received by the office")).toBeVisible();
  await moveTo("06:00", 1);
  await button(phone, "Check out").click();
  await button(phone, "I don't remember").click();
  await expect.poll(held(2)).toMatchObject({ status: "done", minutesInStore: null });
  await expect(text(phone, "Left from yesterday")).toHaveCount(0);

  await phone.getByRole("tab", { name: "My visits" }).click();
  await expect(text(phone, "Yesterday · 3 done")).toBeVisible();
  await expect(text(phone, "1h05")).toBeVisible();
  await expect(text(phone, /^The time of 1 visit is unknown/)).toBeVisible();
  await expect(button(phone, /^Empório Mar.*Unplanned/)).toBeVisible();
});
