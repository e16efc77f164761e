import { getVisit } from "@shelftrail/domain/api/history";
import { afterAll, afterEach, beforeAll, test } from "vitest";
import { expect, PHONE, startSite } from "../support/browser";
import { repeatAudit, shelfAudit } from "../support/fieldShelf";
import { button, text } from "../support/fieldPage";

let site;
beforeAll(async () => void (site = await startSite()));
afterEach(() => site.closePages());
afterAll(() => site.stop());

/** Checks in once the phone has what was last seen at the store. */
async function arrive(fields, lastValue) {
  const agency = await site.server.agency();
  const audit = await shelfAudit(agency, { fields });
  const user = await repeatAudit(site.server, agency, audit, { present: true, ...lastValue });
  const downloads = [];
  const prepare = (page) =>
    page.on("requestfinished", (asked) =>
      downloads.push(...(/(?<!\/app\/.*)\/shelf(?:-list)?/.exec(asked.url()) ?? [])),
    );
  const phone = await site.open({ user, viewport: PHONE, prepare });
  await expect.poll(() => downloads.toSorted()).toEqual(["/shelf", "/shelf-list"]);
  await button(phone, "Check in").click();

  async function checkOut() {
    await button(phone, "Check out").click();
    await phone.context().setOffline(false);
    await expect(text(phone, "The office has all of today's work.")).toBeVisible();
    const { observations } = await agency.admin.call(getVisit, { params: { id: user.visit.id } });
    return audit.products.map(
      ({ id }) => observations.find((seen) => seen.productId === id)?.value,
    );
  }
  return { phone, downloads, checkOut, names: audit.products.map(({ name }) => name) };
}

test("25 products, two missing and three with a new price, take at most 40 taps offline", async () => {
  const { phone, names, checkOut } = await arrive(["present", "price"], { priceCents: 499 });
  await phone.context().setOffline(true);
  const missing = [3, 17];
  const prices = { 0: 529, 9: 479, 22: 549 };
  let taps = 0;
  const tap = (control) => control.click().then(() => taps++);

  await tap(button(phone, "Check the products"));
  for (const [i, name] of names.entries()) {
    if (prices[i]) {
      await tap(button(phone, `${name} Last time: $4.99`));
      await expect(phone.getByLabel("Price", { exact: true })).toBeFocused();
      for (const digit of String(prices[i])) await phone.keyboard.press(digit).then(() => taps++);
      await tap(button(phone, "Close"));
    } else {
      const mark = `${missing.includes(i) ? "Missing" : "On the shelf"}: ${name}`;
      await tap(phone.getByRole("checkbox", { name: mark }));
    }
  }
  await expect(text(phone, "25 of 25 checked")).toBeVisible();
  await tap(button(phone, "Done"));

  expect(taps).toBeLessThanOrEqual(40);
  expect(await checkOut()).toEqual(
    names.map((_, i) =>
      missing.includes(i) ? { present: false } : { present: true, priceCents: prices[i] ?? 499 },
    ),
  );
});

test("a wild price and a false date are stopped, typing outlasts a kill, and old values never save themselves", async () => {
  const last = { priceCents: 499, expiresOn: "2026-09-30" };
  const { phone, names, downloads, checkOut } = await arrive(["present", "price", "expiry"], last);
  const [price, expiry] = ["Price", "Nearest expiry"].map((label) =>
    phone.getByLabel(label, { exact: true }),
  );
  await button(phone, "Check out").click();
  await expect(text(phone, "Check every product to check out.")).toBeVisible();
  await button(phone, "Check the products").click();
  await text(phone, names[0]).click();
  await price.pressSequentially("49900");
  await expiry.pressSequentially("023127");
  await button(phone, "Next").click();
  await expect(text(phone, /^No such date/)).toBeVisible();

  await phone.reload();
  await expect(price).toHaveValue("499.00");
  await expiry.fill("2/28/27");
  await button(phone, "Next").click();
  await expect(text(phone, "Is it really $499.00?")).toBeVisible();
  await button(phone, "Correct it").click();
  await expect(price).toBeFocused();
  await phone.keyboard.type("509");
  await button(phone, "Next").click();
  await expect(phone.getByRole("heading", { name: names[1] })).toBeVisible();
  await expect(price).toBeFocused();
  await button(phone, /^Same as last time/).click();
  await expect(phone.getByRole("heading", { name: names[2] })).toBeVisible();
  await button(phone, "Close").click();

  await phone.getByLabel("Search products").fill("cha organico");
  await expect(phone.getByRole("checkbox", { name: /^Missing/ })).toHaveCount(1);
  await phone.getByRole("checkbox", { name: /^Missing/ }).click();
  await button(phone, "Clear").click();
  await phone.getByRole("checkbox", { name: "Only those left" }).click();
  await expect(text(phone, names[2])).toBeVisible();
  await expect(text(phone, names[0])).toHaveCount(0);
  await button(phone, "The rest are on the shelf").click();
  await expect(text(phone, "Every product is checked")).toBeVisible();
  await button(phone, "Done").click();

  const expected = names.map(() => ({ present: true }));
  Object.assign(expected[0], { priceCents: 509, expiresOn: "2027-02-28" });
  Object.assign(expected[1], last);
  expected[14].present = false;
  expect(await checkOut()).toEqual(expected);
  expect(downloads).toHaveLength(2);
});
