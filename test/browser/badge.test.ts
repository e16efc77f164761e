import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { getMyBadge } from "@shelftrail/domain/api/badges";
import { DAY_MS } from "@shelftrail/domain/rules/dates";
import sharp from "sharp";
import { afterAll, afterEach, test } from "vitest";
import { expect, PHONE, startSite } from "../support/browser";
import { phoneOn } from "../support/changes";
import { choosePhoto } from "../support/portraits";

const folder = await mkdtemp(join(tmpdir(), "shelftrail-camera-"));
const film = join(folder, "camera.y4m");
const site = await startSite({
  chromiumArgs: ["--use-fake-device-for-media-stream", `--use-file-for-fake-video-capture=${film}`],
});
afterEach(site.closePages);
afterAll(() => Promise.all([site.stop(), rm(folder, { recursive: true })]));

const { server } = site;
const agency = await server.agency();
const button = (within, name) =>
  within.getByRole("button", { name, exact: typeof name === "string" });

/** Makes a picture the one frame that Chromium's camera sees. */
async function holdBeforeCamera(picture) {
  const light = await sharp(picture)
    .resize(640, 640, { fit: "contain", background: "white" })
    .extractChannel(0)
    .raw()
    .toBuffer();
  const noColour = Buffer.alloc(light.length / 2, 128);
  await writeFile(film, ["YUV4MPEG2 W640 H640 F10:1 Ip A1:1 C420jpeg\nFRAME\n", light, noColour]);
}

test("Acceptance check 9: Deactivation revokes the badge", async () => {
  const leaver = await agency.user("promoter", { name: "Renata Lopes" });
  const successor = await agency.user("promoter", { name: "Caio Nunes" });
  const { visits } = await agency.route(leaver, { stores: 3 });
  const phone = phoneOn(server.clock);
  await phone.send(leaver, phone.skip(visits[0]));
  const badge = await leaver.call(getMyBadge);

  const page = await site.open({ user: agency.admin, path: "team" });
  const dialog = page.getByRole("dialog");
  await button(page, /Renata Lopes/).click();
  await button(page, "More actions").click();
  await page.getByRole("menuitem", { name: "Delete" }).click();
  await button(dialog, "Delete").click();
  await expect(dialog).toContainText("has past visits on record");
  await button(dialog, "Deactivate instead").click();
  await button(dialog, /^Who takes over/).click();
  await button(dialog, /Caio Nunes/).click();
  await button(dialog, "Deactivate").click();
  await expect(page.getByText("2 stops were handed over")).toBeVisible();
  expect((await successor.send("GET", "/today")).body.routes[0].visits).toHaveLength(2);

  await button(page, "Menu").click();
  await page.getByRole("menuitem", { name: "Badge check" }).click();
  await page.getByLabel("Badge ID").fill(badge.id.toLowerCase());
  await page.keyboard.press("Enter");
  await expect(page.getByRole("alert").filter({ hasText: badge.id })).toContainText("Revoked");
});

test("Acceptance check 10: Badge works offline", async () => {
  const holder = await agency.user("promoter", { name: "Marina Duarte" });
  await choosePhoto(holder);
  const badge = await holder.call(getMyBadge);
  const page = await site.open({ user: holder, path: "badge", viewport: PHONE });
  const photo = page.getByRole("img", { name: "Photo of Marina Duarte" });
  const code = button(page, "Enlarge the QR code");
  async function expectWholeBadge() {
    for (const text of [badge.id, "Mar 11, 2027", "Valid"])
      await expect(page.getByText(text, { exact: true })).toBeVisible();
    await expect(page.getByText(/^Verified as of Mar 11, 2026, 10:\d\d$/)).toBeVisible();
    await expect(code).toBeVisible();
    await expect(photo).toHaveAttribute("src", /^blob:/);
    await expect(photo).not.toHaveJSProperty("naturalWidth", 0);
  }
  await expectWholeBadge();

  await page.getByRole("tab", { name: "Today" }).click();
  await page.context().setOffline(true);
  await page.getByRole("tab", { name: "Badge" }).click();
  await expectWholeBadge();

  // A week on, the app starts anew and still cannot reach the server.
  await page.route(site.isApi, (route) => route.abort());
  await page.context().setOffline(false);
  await site.setClock(server.clock.now().getTime() + 7 * DAY_MS);
  await page.reload();
  await expectWholeBadge();

  // That very code, read by a colleague's camera, is the holder's.
  await holdBeforeCamera(await code.screenshot());
  const checker = await site.open({
    user: agency.admin,
    path: "badge-check",
    permissions: ["camera"],
  });
  await button(checker, "Scan a QR code").click();
  await expect(checker.getByRole("alert").filter({ hasText: badge.id })).toContainText("Valid");
  await expect(checker.getByText("Marina Duarte")).toBeVisible();
});

test("a dialog goes and comes with its screen, on the browser's Back and Forward", async () => {
  const page = await site.open({ user: await agency.user("promoter") });
  await page.getByRole("tab", { name: "Badge", exact: true }).click();
  await button(page, "Enlarge the QR code").click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.goBack();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await page.goForward();
  await expect(page.getByRole("dialog")).toBeVisible();
});

test("the door page shows the photo to someone with no account", async () => {
  const holder = await agency.user("promoter", { name: "Tiago Reis" });
  await choosePhoto(holder);
  const { pathname, search } = new URL((await holder.call(getMyBadge)).qr);
  const page = await site.open({ path: `..${pathname}${search}`, viewport: PHONE, language: "pt" });
  await expect(page.getByRole("heading")).toHaveText(["Crachá válido", "Tiago Reis"]);
  await expect(page.getByRole("img")).toHaveJSProperty("naturalHeight", 320);
});
