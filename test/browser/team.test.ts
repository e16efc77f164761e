import { getMyBadge } from "@shelftrail/domain/api/badges";
import { updateCompany } from "@shelftrail/domain/api/company";
import { getDocument, updateDocument } from "@shelftrail/domain/api/documents";
import { getProfile } from "@shelftrail/domain/api/profile";
import { getUser } from "@shelftrail/domain/api/users";
import { afterAll, afterEach, test } from "vitest";
import { PASSWORD } from "../support/agency";
import { expect, PHONE, startSite } from "../support/browser";
import { phoneOn } from "../support/changes";
import { shareDocument } from "../support/documents";
import { waysIn } from "../support/sessions";

const site = await startSite();
afterEach(site.closePages);
afterAll(site.stop);
const agency = await site.server.agency();
const { admin } = agency;

const press = (page, name) => page.getByRole("button", { name, exact: true }).last().click();
const field = (page, name) => page.getByRole("textbox", { name, exact: true });
async function fromMenu(page, name) {
  await press(page, "More actions");
  await page.getByRole("menuitem", { name }).click();
}

test("a promoter with no e-mail is hired by a link, and signs in by phone", async () => {
  const permissions = ["clipboard-read", "clipboard-write"];
  const desk = await site.open({ user: admin, path: "team/invite", permissions });
  await field(desk, "Name").fill("Jussara Lima");
  await field(desk, "Phone").fill("+55 11 98765-4321");
  await press(desk, "Invite with a link");
  await press(desk, "Copy link");
  const link = await desk.evaluate(() => navigator.clipboard.readText());
  await press(desk, "Done");
  await expect(desk.getByText("+55 11 98765-4321")).toBeVisible();

  const phone = await site.open({ path: link.split("/app/")[1], viewport: PHONE });
  await field(phone, "Password").fill(PASSWORD);
  await press(phone, "Save and sign in");
  await phone.getByRole("tab", { name: "Profile" }).click();
  await press(phone, "Sign out");
  await field(phone, "E-mail or phone").pressSequentially("(11) 9 8765 4321");
  await field(phone, "Password").fill(PASSWORD);
  await press(phone, "Sign in");
  await expect(phone.getByText("No route for today")).toBeVisible();
});

test("a lost phone is shut out, loses its badge, and the log says who did that", async () => {
  const promoter = await agency.user("promoter", { name: "Otávio Reis" });
  const { id: oldBadge } = await promoter.call(getMyBadge);
  const phone = await site.open({ user: promoter, path: "badge", viewport: PHONE });
  await expect(phone.getByText(oldBadge)).toBeVisible();

  const desk = await site.open({ user: admin, path: `team/${promoter.id}` });
  await fromMenu(desk, "Sign out everywhere");
  await press(desk, "Sign out everywhere");
  await expect(desk.getByText("Otávio Reis was signed out everywhere")).toBeVisible();
  await phone.reload();
  await expect(phone.getByText("This device was signed out", { exact: true })).toBeVisible();

  const { badge } = await admin.call(getUser, { params: promoter });
  await fromMenu(desk, "Change log");
  await expect(desk.getByText(`${oldBadge} → ${badge.id}`)).toBeVisible();
  await expect(desk.getByText("Signed out everywhere", { exact: true })).toBeVisible();
});

test("an older form undoes none of a colleague's changes to settings or a document", async () => {
  const colleague = await agency.user("admin");
  const desk = await site.open({ user: admin, path: "company" });
  await field(desk, "Weekly limit").fill("44");
  await desk.getByRole("combobox", { name: "Meal break" }).selectOption("One break a day");
  await press(desk, "Remove Out of time");
  await colleague.call(updateCompany, { body: { holidays: ["2026-04-21"], weeklyLimitMin: 2400 } });
  await press(desk, "Save");
  await expect(desk.getByText("Theirs: 40 h")).toBeVisible();
  await desk.getByRole("radio", { name: "Yours: 44 h" }).click();
  await press(desk, "Save");
  await expect(desk.getByText("Saved", { exact: true })).toBeVisible();
  expect((await admin.call(getProfile)).company).toMatchObject({
    holidays: ["2026-04-21"],
    weeklyLimitMin: 2640,
    mealBreak: { minutes: 60 },
    notDoneReasons: ["Store closed", "Entry refused", "Out of stock"],
  });

  const [stays, removed] = [await agency.user("promoter"), await agency.user("promoter")];
  const params = await shareDocument(admin, { promoters: [stays, removed] });
  await desk.goto(site.urlOf(`documents/edit/${params.id}`));
  await field(desk, "Title").fill("Renamed");
  await colleague.call(updateDocument, { params, body: { promoterIds: [stays.id] } });
  await press(desk, "Save");
  await expect
    .poll(() => admin.call(getDocument, { params }))
    .toMatchObject({ title: "Renamed", promoterIds: [stays.id] });
});

test("a refused entry is still known for one after its reason is reworded", async () => {
  const desk = await site.open({ user: admin, path: "company" });
  await field(desk, "Reason 2").clear();
  await field(desk, "Reason 2").fill("Turned away");
  await press(desk, "Save");
  await expect(desk.getByText("Saved", { exact: true })).toBeVisible();

  const promoter = await agency.user("promoter");
  const { visits } = await agency.route(promoter, { stores: 2 });
  const phone = phoneOn(site.server.clock);
  await phone.send(promoter, phone.skip(visits[0], "Turned away"), phone.skip(visits[1]));
  await desk.goto(site.urlOf("dashboard"));
  for (const kind of ["Entry refused (1)", "Stop skipped (1)"])
    await expect(desk.getByText(kind)).toBeVisible();
});

test("a founder's first magic link says that it removed the password, and asks for a new one", async () => {
  const { found, magicCode, login } = waysIn(site.server);
  const { user } = (await found("nina@nova.test")).body;
  await site.server.jobsDone();
  const page = await site.open({ path: `magic?code=${await magicCode(user)}` });
  await press(page, "Sign in");
  await expect(page.getByText("so it was removed")).toBeVisible();
  await field(page, "New password").fill("chosen afresh");
  await press(page, "Save");
  await expect(page.getByText("Password changed")).toBeVisible();
  expect((await login(user, { password: "chosen afresh" })).status).toBe(200);
});
