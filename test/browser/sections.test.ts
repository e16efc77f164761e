import { afterAll, afterEach, test } from "vitest";
import { expect, startSite } from "../support/browser";

const site = await startSite();
afterEach(site.closePages);
afterAll(site.stop);

const tabsOf = (holder) => holder.getByRole("tab");
const SIMPLE = ["Dashboard", "Routes", "Visits", "Stores", "Team", "Task templates", "Documents"];

test("a firm with no brands sees the simple app, and Brands comes with its first", async () => {
  const agency = await site.server.agency();
  const page = await site.open({ user: agency.admin, path: "photos" });
  const rail = tabsOf(page.getByRole("navigation"));
  const pages = tabsOf(page.getByRole("tablist", { name: "Visits" }));
  await expect(rail).toHaveText(SIMPLE.map((name) => new RegExp(name)));
  await expect(pages).toHaveText(["History", "Photos", "Review", "Month"]);
  await expect(page.getByRole("tab", { selected: true })).toContainText(["Visits", "Photos"]);

  await agency.admin.send("POST", "/products", { name: "Café 500 g", brand: "Café Serra" });
  await page.getByRole("button", { name: "Refresh" }).click();
  await expect(rail).toHaveCount(SIMPLE.length + 1);
  await expect(pages).toHaveText(["History", "Photos", "Review", "Findings"]);
  await rail.getByText("Brands").click();
  await page.getByRole("tab", { name: "Month" }).click();
  await expect(page).toHaveURL(/\/month/);
});

test("only the office fetches the office's screens, and is told if they do not come", async () => {
  const agency = await site.server.agency();
  let asked = 0;
  const prepare = (page) => page.route(/officeScreens/, (route) => (asked++, route.abort()));
  const phone = await site.open({ user: await agency.user("promoter"), prepare });
  await expect(phone.getByText("No route for today")).toBeVisible();
  expect(asked).toBe(0);

  const page = await site.open({ user: agency.admin, prepare });
  await expect(page.getByText("This didn't load")).toBeVisible();
  await page.unrouteAll();
  await page.getByRole("button", { name: "Try again" }).click();
  await expect(page.getByText("Welcome to Shelftrail")).toBeVisible();
});
