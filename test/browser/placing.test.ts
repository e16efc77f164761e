import { listAbsences } from "@shelftrail/domain/api/absences";
import { repeatRoutes } from "@shelftrail/domain/api/schedules";
import { afterAll, afterEach, test } from "vitest";
import { expect, startSite } from "../support/browser";
import { mailsTo } from "../support/mail";
import { countTaps, planningOffice, stepsNorth } from "../support/planning";

const site = await startSite();
const { server } = site;
afterEach(site.closePages);
afterAll(site.stop);

const button = (within, name) => within.getByRole("button", { name, exact: true });
const storesOn = (route) => route.visits.map(({ storeName }) => storeName).sort();

test("from the Dashboard, a no-show is covered in at most 5 clicks and an urgent visit sent in at most 6", async () => {
  const { agency, supervisor, ana, bruno, published, reread, routesOf } = await planningOffice(
    server,
    0,
  );
  const carla = await agency.user("promoter", { name: "Carla" });
  const steps = { Aurora: 1, Bandeira: 2, Cristal: 11, Dourado: 12, Estrela: 13 };
  const [aurora, bandeira, cristal, dourado] = await Promise.all(
    Object.entries(steps).map(([name, north]) => agency.store({ name, ...stepsNorth(north) })),
  );
  const [prices] = [await agency.template({ name: "Price check" }), await agency.template()];
  await published(ana, [aurora, cristal]);
  const [south, north] = [await published(bruno, [bandeira]), await published(carla, [dourado])];
  await server.jobsDone();

  const page = await site.open({ user: supervisor });
  const taps = await countTaps(page);
  await button(page, "Cover: Ana").first().click();
  await expect(button(page, "Who goes, Aurora: Bruno")).toBeVisible();
  await expect(page.getByText(/^Ends \d\d:\d\d → \d\d:\d\d/)).toHaveCount(2);
  await button(page, "Place 2 visits").click();
  await expect(page.getByText(/^2 visits placed/)).toBeVisible();
  const toCover = await taps();
  expect(toCover).toBeLessThanOrEqual(5);
  const covering = await Promise.all([south, north].map(reread));
  expect(covering.map((route) => [route.status, ...storesOn(route)])).toEqual([
    ["published", "Aurora", "Bandeira"],
    ["published", "Cristal", "Dourado"],
  ]);
  expect(await routesOf(ana)).toEqual([]);
  expect((await supervisor.call(listAbsences)).items).toMatchObject([{ promoterId: ana.id }]);
  expect((await mailsTo(server, bruno)).at(-1).text).toContain("Added: Aurora");

  await button(page, "Urgent visit").click();
  await page.getByLabel("Find the store", { exact: true }).fill("Estr");
  await button(page, /^Estrela/).click();
  await page.getByRole("dialog").getByText("Price check").click();
  await page.getByLabel(/^Note for the promoter/).click();
  await page.keyboard.type("Ask for Rita");
  await expect(button(page, "Who goes: Carla")).toBeVisible();
  await button(page, "Send the visit").click();
  await expect(page.getByText(/^1 visit placed/)).toBeVisible();
  expect((await taps()) - toCover).toBeLessThanOrEqual(6);
  expect((await reread(north)).visits[0]).toMatchObject({
    storeName: "Estrela",
    templateIds: [prices.id],
    doNext: true,
    note: "Ask for Rita",
  });
  expect((await mailsTo(server, carla)).at(-1).subject).toContain("Do next: Estrela");

  // One stop goes to a promoter of the supervisor's own choice.
  await page.goto(site.urlOf(`routes/plan/${north.id}`));
  const davi = await agency.user("promoter", { name: "Davi" });
  await button(page, "Give to someone else: Dourado").click();
  await button(page, "Who goes, Dourado: Bruno").click();
  await button(page, /^Someone else/).click();
  await button(page.getByRole("dialog").last(), /Davi/).click();
  await expect(page.getByText(/^New route, ends/)).toBeVisible();
  await button(page, "Place 1 visit").click();
  await expect.poll(async () => (await routesOf(davi)).map(storesOn)).toEqual([["Dourado"]]);
});

test("from the week board, an absence runs to the end of the tapped week, and a leaver's days are handed over", async () => {
  const { agency, supervisor, ana, bruno, draft, routesOf } = await planningOffice(server);
  const route = await draft(ana, undefined, { date: "2026-03-17" });
  await supervisor.call(repeatRoutes, { body: { routeIds: [route.id] } });
  const path = "week?from=2026-03-16";
  const page = await site.open({ user: supervisor, path });
  await button(page, /^Ana, Tue/).click();
  await button(page.getByRole("dialog"), "Record an absence").click();
  await page.getByText("Rest of the week").click();
  for (const day of ["First day: Tue, Mar 17", "Last day: Sun, Mar 22"])
    await expect(button(page, day)).toBeVisible();

  await agency.admin.send("POST", `/users/${ana.id}/deactivate`, {});
  const board = await site.open({ user: supervisor, path });
  await button(board, "Hand over").click();
  await button(board, /^Promoter:/).click();
  await button(board.getByRole("dialog").last(), /Bruno/).click();
  await button(board.getByRole("dialog"), "Hand over").click();
  await expect(board.getByText(/^Nobody has Ana's repeating days/)).toHaveCount(0);
  expect((await routesOf(bruno)).map(({ date }) => date)).toEqual(["2026-03-17", "2026-03-24"]);
});
