import { afterAll, afterEach, beforeAll, test } from "vitest";
import { expect, PHONE, startSite } from "../support/browser";
import { button } from "../support/fieldPage";

let site;
beforeAll(
  async () =>
    void (site = await startSite({ chromiumArgs: ["--use-fake-device-for-media-stream"] })),
);
afterEach(() => site.closePages());
afterAll(() => site.stop());

async function openVisit() {
  const agency = await site.server.agency();
  const user = await agency.user("promoter");
  await agency.route(user);
  const page = await site.open({ user, viewport: PHONE, permissions: ["geolocation", "camera"] });
  await button(page, "Check in").click();
  async function strike(key, reached) {
    await page.keyboard.press(key);
    await expect(reached).toBeFocused();
  }
  return { page, strike };
}

test("the keyboard goes round a menu and its dialog, and comes back to the button", async () => {
  const { page, strike } = await openVisit();
  const more = button(page, "More actions");
  const [undo, skip] = ["Undo check-in", "Skip stop"].map((name) =>
    page.getByRole("menuitem", { name }),
  );
  async function openMenu() {
    await more.press("Enter");
    await expect(page.getByRole("menu").locator("..")).toHaveCSS("opacity", "1");
    await expect(undo).toBeFocused();
  }
  await openMenu();
  await strike("Tab", skip);
  await strike("Tab", undo);
  await strike("Escape", more);

  await openMenu();
  await strike("ArrowUp", skip);
  const dialog = page.getByRole("dialog", { name: "Why skip this stop?" });
  await strike("Enter", button(dialog, "Close"));
  await strike("Shift+Tab", button(dialog, "Skip stop"));
  await strike("Tab", button(dialog, "Close"));
  await strike("Escape", more);
});

test("Escape closes only the topmost layer, a tap beside a form nothing, and a resize moves a menu", async () => {
  const { page, strike } = await openVisit();
  await button(page, "Skip stop").click();
  const note = page.getByLabel("Note for the office");
  await note.fill("Gate shut");
  await note.press("Home");
  await page.keyboard.type("No. 2 ");
  await page.mouse.click(3, 3);

  await button(page, "Camera").click();
  await expect(page.getByRole("dialog")).toHaveAccessibleName("Camera");
  await strike("Escape", button(page, "Camera"));
  await expect(note).toHaveValue("No. 2 Gate shut");

  await button(page, "Cancel").click();
  await button(page, "More actions").click();
  const sheet = page.getByRole("menu").locator("..");
  await expect(sheet).toHaveCSS("opacity", "1");
  await page.setViewportSize({ width: 600, height: 500 });
  await expect.poll(async () => (await sheet.boundingBox())?.x).toBeGreaterThan(300);
  await page.mouse.click(3, 3);
  await expect(page.getByRole("menu")).toHaveCount(0);
});
