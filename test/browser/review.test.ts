import { getVisit } from "@shelftrail/domain/api/history";
import { uploadMedia } from "@shelftrail/domain/api/media";
import { listReview } from "@shelftrail/domain/api/review";
import { afterAll, afterEach, test } from "vitest";
import { expect, startSite } from "../support/browser";
import { phoneOn } from "../support/changes";
import { jpeg } from "../support/pictures";
import { hyperlinksIn, reportFile } from "../support/reports";

const site = await startSite();
afterEach(site.closePages);
afterAll(site.stop);
const phone = phoneOn(site.server.clock);
const button = (within, name) => within.getByRole("button", { name, exact: true });

async function photoRound(stores) {
  const { admin, ...agency } = await site.server.agency();
  const promoter = await agency.user("promoter");
  const template = await agency.template({
    steps: [{ id: "shelf", type: "photo", label: "Shelf", required: true }],
  });
  const { visits } = await agency.route(promoter, { stores, templates: [template] });
  async function work(visit) {
    const { id } = await promoter.upload(uploadMedia, await jpeg({ shade: 40 * visit.seq }));
    await phone.send(
      promoter,
      phone.checkIn(visit),
      phone.answer(visit, template, "shelf", [id]),
      phone.checkOut(visit),
    );
  }
  return { admin, promoter, visits, work };
}

test("short visits are reviewed by keyboard alone, one by one and together", async () => {
  const { admin, visits, work } = await photoRound(5);
  for (const visit of visits) await work(visit);
  const { items: queue } = await admin.call(listReview);
  const page = await site.open({ user: admin, path: "review" });
  const cards = page.getByRole("article");
  const keys = (...pressed) => page.keyboard.type(pressed.join(""), { delay: 50 });
  async function explain(note) {
    await expect(page.getByLabel("Note")).toBeFocused();
    await page.keyboard.type(`${note}\n`);
    await expect(page.getByRole("dialog")).toBeHidden();
  }
  await expect(cards.first()).toContainText("0 min in the store, of 30 min planned.");

  await keys("j", "v");
  await explain("Have a look again");
  await keys("h");
  await explain("Blurred");
  await expect(cards).toHaveCount(3);
  await keys("x", "j", "x", "a");
  await expect(cards).toHaveCount(1);
  await keys("a");
  await expect(page.getByText("Nothing to review")).toBeVisible();

  const decided = await Promise.all(queue.map((params) => admin.call(getVisit, { params })));
  expect(
    decided.map(({ decisions }) => decisions.map(({ kind, note }) => `${kind}: ${note}`)),
  ).toEqual([[], ["void: Have a look again"], ["hide_photo: Blurred"], [], []]);
  expect((await admin.call(listReview)).flagged).toBe(0);
});

test("the work of a second phone is one exception, from which it is seen and accepted, and its sheet's link opens the photo", async () => {
  const { admin, promoter, visits, work } = await photoRound(1);
  await phone.send(promoter, phone.skip(visits[0]));
  await work(visits[0]);

  const page = await site.open({ user: admin, path: "exceptions?kind=refused_change" });
  await button(page, /after the visit had ended/).click();
  await expect(button(page, "Photo 1")).toBeVisible();
  await button(page, "Accept this work").click();
  await button(page.getByRole("dialog"), "Accept this work").click();
  await expect(page.getByText("Decided by the office")).toBeVisible();
  expect((await admin.call(getVisit, { params: visits[0] })).status).toBe("done");

  const [link] = hyperlinksIn(await reportFile(admin, "answers.xlsx"));
  await page.goto("about:blank");
  await page.setContent(`<a href="${link}">From a sheet</a>`);
  await page.getByRole("link").click();
  await expect(page.getByRole("dialog", { name: "Photo 1" })).toContainText("Time unknown");
});
