import { readdir, readFile } from "node:fs/promises";
import { inviteUser } from "@shelftrail/domain/api/users";
import { afterAll, afterEach, beforeAll, test } from "vitest";
import { DEMO_LOGINS, DEMO_PASSWORD } from "../../dev/logins";
import { PASSWORD } from "../support/agency";
import { expect, PHONE, signIn, startSite } from "../support/browser";
import { lastCode } from "../support/mail";

let site;
let agency;

beforeAll(async () => {
  site = await startSite();
  agency = await site.server.agency();
});
afterEach(() => site.closePages());
afterAll(() => site.stop());

const button = (page, name) => page.getByRole("button", { name, exact: true });
const field = (page, name) => page.getByRole("textbox", { name, exact: true });
const tab = (page, name) => page.getByRole("tab", { name, exact: true });
const heading = (page) => page.getByRole("heading", { level: 1 });

test("Acceptance check 1: New workspace starts empty", async () => {
  const page = await site.open();
  await button(page, "Create a workspace").click();
  await field(page, "Company name").fill("Gôndola Certa");
  await page.getByRole("button", { name: "Time zone" }).click();
  await field(page, "Search by city or country").fill("manaus");
  await page.getByRole("button", { name: "Manaus (UTC−04:00)" }).click();
  await field(page, "Your name").fill("Helena Prado");
  await field(page, "E-mail").fill("helena@gondola.test");
  await field(page, "Password").fill(PASSWORD);
  await button(page, "Create workspace").click();

  await expect(tab(page, "Dashboard")).toHaveAttribute("aria-selected", "true");
  for (const [section, thing] of [
    ["Stores", "store"],
    ["Routes", "route"],
    ["Documents", "document"],
  ]) {
    await tab(page, section).click();
    await expect(page.getByRole("button", { name: `your first ${thing}` })).toBeVisible();
  }
  const companies = await site.server.sql(
    "select timezone from companies where name = 'Gôndola Certa'",
  );
  expect(companies).toEqual([{ timezone: "America/Manaus" }]);

  await page.goBack();
  await expect(heading(page)).toHaveText("Routes");

  await page.goto(
    site.urlOf(`confirm?code=${await lastCode(site.server, { email: "helena@gondola.test" })}`),
  );
  await button(page, "Confirm e-mail").click();
  await expect(page.getByText("Your e-mail is confirmed.")).toBeVisible();
});

test("an invitation is spent by its button, once, and not by opening it", async () => {
  const invited = { name: "Camila Duarte", email: "camila@agency.test", role: "promoter" };
  await agency.admin.call(inviteUser, { body: invited });
  const path = `invite?code=${await lastCode(site.server, invited)}`;
  const page = await site.open({
    path,
    viewport: PHONE,
    userAgent: "Mozilla/5.0 (Linux; Android 14)",
  });
  await expect(button(page, "Open the app")).toBeVisible();

  await field(page, "Password").fill("short");
  await page.keyboard.press("Enter");
  await expect(page.getByText("Use at least 8 characters.")).toBeVisible();
  await field(page, "Password").fill(PASSWORD);
  await button(page, "Save and sign in").click();
  await expect(page.getByText("No route for today")).toBeVisible();

  await page.goto(site.urlOf(path));
  await field(page, "Password").fill(PASSWORD);
  await button(page, "Save and sign in").click();
  await expect(page.getByRole("alert")).toContainText("expired or was already used");
});

test("a magic link's pasted code signs in, and is the way to a new password", async () => {
  const supervisor = await agency.user("supervisor");
  const page = await site.open({ path: "profile/password" });
  await field(page, "E-mail or phone").fill(supervisor.email);
  await field(page, "Password").fill("forgotten");
  await button(page, "Sign in").click();
  await expect(page.getByText("Wrong e-mail or password")).toBeVisible();

  await button(page, "E-mail me a sign-in link").click();
  await expect(heading(page)).toHaveText("Check your e-mail");
  await field(page, "Code from the e-mail").fill(` ${await lastCode(site.server, supervisor)} `);
  await button(page, "Sign in").click();

  await field(page, "New password").fill("a brand new password");
  await expect(field(page, "Current password")).toHaveCount(0);
  await tab(page, "Stores").click();
  await button(page, "Keep editing").click();
  await button(page, "Save").click();
  await button(page, "Sign out").click();
  await signIn(page, supervisor, "a brand new password");
  await expect(page).toHaveURL(site.urlOf("dashboard"));
});

test("deleting one's account needs the password, and ends signing in", async () => {
  const promoter = await agency.user("promoter");
  const page = await site.open({ user: promoter, path: "profile", viewport: PHONE });
  await button(page, "Delete my account").click();
  for (const [password, outcome] of [
    ["not my password", "This is not your current password."],
    [PASSWORD, "Your account was deleted."],
  ]) {
    await field(page, "Current password").fill(password);
    await button(page, "Delete my account").click();
    await button(page, "Delete for good").click();
    await expect(page.getByText(outcome)).toBeVisible();
  }
  await expect(heading(page)).toHaveText("Sign in");
  expect(await site.server.sql("select from users where email = $1", [promoter.email])).toEqual([]);
});

test("tabs share a session, Back asks before losing edits, and the app reopens offline", async () => {
  const page = await site.open({ user: agency.admin, path: "profile", serviceWorkers: "allow" });
  const second = await page.context().newPage();
  await Promise.all([second.goto(site.urlOf("stores")), page.reload()]);
  await expect(button(second, "Add your first store")).toBeVisible();
  await second.close();
  expect(await page.evaluate(() => JSON.stringify(localStorage) + document.cookie)).not.toMatch(
    /token|shelftrail_/i,
  );

  await button(page, "Change password").click();
  await field(page, "New password").fill("half typed");
  await page.goBack();
  await button(page, "Keep editing").click();
  await expect(page).toHaveURL(site.urlOf("profile/password"));
  await page.goBack();
  await button(page, "Discard").click();
  await expect(page).toHaveURL(site.urlOf("profile"));

  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByText(agency.admin.email, { exact: true })).toBeVisible();
  await expect(page.getByText("Offline", { exact: true })).toBeVisible();
});

test("the production build holds nothing of dev/", async () => {
  const scripts = (await readdir("dist/web", { recursive: true })).filter((file) =>
    file.endsWith(".js"),
  );
  const code = (
    await Promise.all(scripts.map((file) => readFile(`dist/web/${file}`, "utf8")))
  ).join();
  const marks = [
    "Create a workspace",
    DEMO_PASSWORD,
    DEMO_LOGINS[0].name,
    "400 m away",
    "ExponentPushToken[dev",
  ];
  expect(marks.filter((mark) => code.includes(mark))).toEqual(["Create a workspace"]);
});
