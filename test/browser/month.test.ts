import { readFile } from "node:fs/promises";
import { unzipSync } from "fflate";
import { afterAll, afterEach, test } from "vitest";
import { expect, PHONE, startSite } from "../support/browser";
import { endedFebruary } from "../support/monthScene";
import { fromMenu } from "../support/steps";

const site = await startSite();
afterEach(site.closePages);
afterAll(site.stop);
const scene = await endedFebruary(site.server);
const button = (page, name) => page.getByRole("button", { name, exact: true });

test("a month is closed and downloaded, and late work reaches the next month's bill and the phone", async () => {
  const desk = await site.open({ user: scene.admin, path: "month?month=2026-02" });
  await expect(button(desk, /Boreal Higiene.*R\$1,690\.00/)).toBeVisible();
  await button(desk, "Close the month").click();
  await expect(desk.getByText("1 stop not heard of")).toBeVisible();
  await button(desk, "Close for good").click();
  const [download] = await Promise.all([
    desk.waitForEvent("download"),
    button(desk, "Download everything").click(),
  ]);
  expect(Object.keys(unzipSync(await readFile(await download.path())))).toHaveLength(16);

  await scene.work(scene.bruno, scene.unsent);
  await desk.getByRole("combobox", { name: "Month" }).selectOption("March 2026");
  await button(desk, /Boreal Higiene.*\+1\sbilled.*\+R\$422\.50/).click();
  await button(desk, /Alameda Santos/).click();
  await button(desk, /Billed \+1/).click();
  await expect(desk).toHaveURL(new RegExp(scene.unsent.id));

  const phone = await site.open({ user: scene.bruno, path: "my-visits", viewport: PHONE });
  await button(phone, /My statement.*R\$18\.00/).click();
  await expect(phone.getByText("+1 visit · +30 min · +R$18.00")).toBeVisible();
});

test("a client narrows their page on a phone, until the link is revoked", async () => {
  const page = await site.open({ viewport: PHONE });
  await page.goto(scene.link.url);
  await page.getByText("Change").click();
  await page.getByRole("link", { name: "Last month" }).click();
  await page.getByRole("link", { name: "Photos" }).click();
  await expect(page.locator("figure")).toHaveCount(5);
  await page.getByText("Change").click();
  await page.locator("[name=chain]").selectOption("Drogaria Vita");
  await button(page, "Show").click();
  await expect(page.locator("figure")).toHaveCount(3);
  await expect(page.locator("img").first()).toHaveJSProperty("naturalWidth", 320);

  const desk = await site.open({
    user: scene.admin,
    path: `month/2026-02/brand/${scene.aurora.brandId}`,
  });
  await fromMenu("Client's link")(desk);
  await expect(desk.getByText(scene.link.url)).toBeVisible();
  await button(desk, "Revoke").click();
  await button(desk.getByLabel("Revoke this link?"), "Revoke").click();
  await expect(button(desk, "Make a link")).toBeVisible();
  await page.reload();
  await expect(page.getByRole("heading")).toHaveText("This link does not work");
});

test("a raise leaves last month's pay as it was, unless its day is cleared", async () => {
  const { admin } = await endedFebruary(site.server);
  const desk = await site.open({ user: admin, path: "month?month=2026-02&tab=promoters" });
  const paid = (amount) => expect(button(desk, /^Ana Carolina/)).toContainText(amount);
  await paid("R$98.02");
  await fromMenu("Rates for promoters")(desk);
  await desk.getByLabel("For each visit").fill("20");
  await button(desk, "Save").click();
  await fromMenu("Rates for promoters")(desk);
  await expect(desk.getByText("Until Mar 10, 2026: R$18.00 a visit")).toBeVisible();
  await button(desk, "Cancel").click();
  await paid("R$98.02");

  await fromMenu("Rates for promoters")(desk);
  await button(desk, /^Clear.*Paid from/).click();
  await button(desk, "Save").click();
  await paid("R$108.02");
});
