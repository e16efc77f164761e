import { deleteRoute, moveRoute, publishRoute, updateRoute } from "@shelftrail/domain/api/routes";
import { daysOf } from "@shelftrail/domain/rules/dates";
import { afterAll, afterEach, test } from "vitest";
import { expect, PHONE, startSite } from "../support/browser";
import { mailsTo } from "../support/mail";
import { countTaps, planningOffice, stepsNorth, stopsAt } from "../support/planning";

const NAMES = ["Aurora", "Bandeira", "Cristal", "Dourado", "Estrela", "Farol"];

const site = await startSite();
const { server } = site;
afterEach(site.closePages);
afterAll(site.stop);

/** Its six stores lie north of Ana's home in the order of `NAMES`. */
async function office() {
  const made = await planningOffice(server, 0);
  const stores = await Promise.all(
    NAMES.map((name, i) => made.agency.store({ name, ...stepsNorth(i + 1) })),
  );
  return { ...made, stores };
}

const button = (within, name) => within.getByRole("button", { name, exact: true });
const storesOn = (route) => route.visits.map(({ storeName }) => storeName);

/** The stops' names from top to bottom, each where it last appears. */
async function expectStops(page, names) {
  const shown = async () => {
    const cards = await page
      .getByRole("button")
      .evaluateAll((all) =>
        all.map((one) => ({ text: one.innerText ?? "", y: one.getBoundingClientRect().y })),
      );
    const found = cards
      .sort((a, b) => a.y - b.y)
      .flatMap(({ text }) => NAMES.filter((name) => text.includes(name)));
    return found.filter((name, index) => found.lastIndexOf(name) === index);
  };
  await expect.poll(shown).toEqual(names);
}

test("Acceptance check 3: Optimizing shortens the route", async () => {
  const { supervisor, ana, stores, draft, reread } = await office();
  const route = await draft(
    ana,
    [4, 0, 5, 2, 1, 3].map((index) => stores[index]),
  );
  const page = await site.open({ user: supervisor, path: `routes/plan/${route.id}` });
  await expectStops(page, storesOn(route));

  await button(page, "Optimize").click();
  await expect(page.getByRole("group", { name: "Before" })).toContainText("22.2 km");
  await expect(page.getByRole("group", { name: "After" })).toContainText("6.7 km");
  await expectStops(page, NAMES);
  expect(storesOn(await reread(route))).toEqual(NAMES);
});

test("Acceptance check 4: Published route reaches the promoter", async () => {
  const { agency, supervisor, ana, routesOf } = await office();
  const template = await agency.template();
  const token = "ExponentPushToken[phone-of-ana]";
  await ana.send("POST", "/devices", { token });

  const desk = await site.open({ user: supervisor, path: "routes" });
  await button(desk, "Plan your first route").click();
  await button(desk, /^Promoter:/).click();
  await button(desk.getByRole("dialog"), /Ana/).click();
  await button(desk, "Add stores").click();
  for (const name of ["Cristal", "Aurora", "Farol"])
    await desk.getByRole("checkbox", { name }).click();
  await button(desk, /^Add 3 stores/).click();
  await button(desk, "Move up: Farol").click();
  await button(desk, "Tasks for all").click();
  await desk.getByRole("radio", { name: "45" }).click();
  await button(desk, "Apply").click();
  await button(desk, "Publish").click();
  await expect(desk.getByText("Published. Ana will be notified.")).toBeVisible();
  expect(await routesOf(ana)).toMatchObject([
    { visits: Array(3).fill({ plannedMin: 45, templateIds: [template.id] }) },
  ]);

  await expectStops(await site.open({ user: ana, viewport: PHONE }), [
    "Cristal",
    "Farol",
    "Aurora",
  ]);
  expect(await mailsTo(server, ana)).toMatchObject([
    { subject: expect.stringContaining("New route") },
  ]);
  expect(server.receiver.pushes.filter(({ to }) => to === token)).toMatchObject([
    { title: "New route" },
  ]);
});

test("a dragged order survives another supervisor's edit, and even the route's deletion", async () => {
  const { agency, supervisor, ana, stores, draft, routesOf } = await office();
  const route = await draft(ana, stores.slice(0, 3));
  const page = await site.open({ user: supervisor, path: `routes/plan/${route.id}` });
  await expectStops(page, ["Aurora", "Bandeira", "Cristal"]);

  const topOf = async (stop) => (await page.getByTestId(`stop-handle-${stop}`).boundingBox()).y;
  // The list takes no drag until it has measured its rows.
  await expect(async () => {
    await page.mouse.up();
    await page.getByTestId("stop-handle-3").hover();
    const { x, y } = await page.getByTestId("stop-handle-1").boundingBox();
    await page.mouse.down();
    await page.mouse.move(x + 20, y - 20, { steps: 30 });
    await expect.poll(() => topOf(1), { timeout: 5000 }).toBeGreaterThan(y + 40);
  }).toPass({ timeout: 30_000 });
  await page.mouse.up();
  await expectStops(page, ["Cristal", "Aurora", "Bandeira"]);

  const stops = [...route.visits, ...stopsAt([stores[3]])];
  await agency.admin.call(updateRoute, { params: route, body: { version: 1, stops } });
  await button(page, "Save draft").click();
  await expect(page.getByText(/Added: Dourado/)).toBeVisible();
  const merged = ["Cristal", "Aurora", "Bandeira", "Dourado"];
  await expectStops(page, merged);

  await agency.admin.call(deleteRoute, { params: route });
  await button(page, "Save draft").click();
  await expect(page.getByText("Someone else deleted this route")).toBeVisible();
  await expect(page.getByText("Ana already has a route on this day.")).toBeHidden();
  await button(page, "Save draft").click();
  await expect(page.getByText("Draft saved")).toBeVisible();
  expect((await routesOf(ana)).map(storesOn)).toEqual([merged]);
});

test("two supervisors on one route, and a lost reply, lose nothing and double nothing", async () => {
  const { agency, supervisor, ana, bruno, stores, draft, reread, routesOf } = await office();
  const page = await site.open({ user: supervisor, path: `routes/plan?promoterId=${ana.id}` });
  const see = (text) => expect(page.getByText(text).first()).toBeVisible();
  const saved = () => expect(button(page, "Save draft")).toBeDisabled();
  const colleague = async (endpoint, change = () => ({})) => {
    const [now] = await routesOf(ana);
    await agency.admin.call(endpoint, {
      params: now,
      body: { version: now.version, ...change(now) },
    });
  };
  async function setMinutes(name, minutes) {
    await page.getByRole("button", { name: new RegExp(`\\d\\d:\\d\\d.*${name}`) }).click();
    await page.getByRole("radio", { name: minutes }).click();
    await button(page, "Apply").click();
  }

  // Both plan the same day.
  await button(page, "Add stores").click();
  await page.getByRole("checkbox", { name: "Cristal" }).click();
  await button(page, /^Add 1 store/).click();
  const route = await draft(ana, stores.slice(0, 2));
  await button(page, "Save draft").click();
  await button(page, "Add my stops to it").click();
  await expectStops(page, ["Aurora", "Bandeira", "Cristal"]);

  // That save arrives, but its reply does not.
  const loseReply = async (call) => call.fetch().then(() => call.abort());
  await page.route(site.isApi, (call) =>
    call.request().method() === "PATCH" ? loseReply(call) : call.fallback(),
  );
  await button(page, "Save draft").click();
  await expect(page.getByRole("alert")).toBeVisible();
  await page.unrouteAll({ behavior: "wait" });
  await button(page, "Save draft").click();
  await see("Draft saved");
  expect(await reread(route)).toMatchObject({ version: 2, visits: [{}, {}, {}] });

  // Both change one stop's minutes.
  await setMinutes("Aurora", "45");
  await colleague(updateRoute, ({ visits }) => ({
    stops: visits.with(0, { ...visits[0], plannedMin: 90 }),
  }));
  await button(page, "Save draft").click();
  await expect(page.getByRole("radio", { name: /1 h 30/ })).toBeVisible();
  await page.getByRole("radio", { name: /45 min/ }).click();
  await button(page, "Save").click();
  await expect.poll(async () => (await reread(route)).visits[0].plannedMin).toBe(45);
  await saved();

  // One reorders while the other publishes.
  await button(page, "Move up: Cristal").click();
  await colleague(publishRoute);
  await button(page, "Save draft").click();
  await button(page, "Back to draft, in my order").click();
  await button(page.getByRole("dialog"), "Back to draft").click();
  await button(page, "Save draft").click();
  await expect
    .poll(async () => storesOn(await reread(route)))
    .toEqual(["Aurora", "Cristal", "Bandeira"]);
  await saved();

  // One removes a stop while the other merges the route into Bruno's.
  await button(page, "Remove: Bandeira").click();
  const { date } = await draft(bruno, [stores[3]]);
  await colleague(moveRoute, () => ({ promoterId: bruno.id, date }));
  await button(page, "Save draft").click();
  await see(/now on the route of Bruno/);
  await button(page, "Take my changes there").click();
  await see("Your changes are on this route now");
  await button(page, "Save draft").click();
  await expect
    .poll(async () => storesOn((await routesOf(bruno))[0]).sort())
    .toEqual(["Aurora", "Cristal", "Dourado"]);
  expect(await routesOf(ana)).toEqual([]);
});

test("Optimize and Delete stop at a change that their user has not seen", async () => {
  const { agency, supervisor, ana, stores, draft, reread } = await office();
  const route = await draft(ana, stores.slice(0, 3));
  const page = await site.open({ user: supervisor, path: `routes/plan/${route.id}` });
  await expectStops(page, storesOn(route));
  await agency.admin.call(updateRoute, {
    params: route,
    body: { version: 1, stops: route.visits.toReversed() },
  });
  await button(page, "Optimize").click();
  await expect(page.getByText(/Its stops were put in another order/)).toBeVisible();

  await agency.admin.call(publishRoute, { params: route });
  await button(page, "More actions").click();
  await page.getByRole("menuitem", { name: "Delete route" }).click();
  await button(page, "Delete").click();
  await expect(page.getByText(/It was published/)).toBeVisible();
  expect(storesOn(await reread(route))).toEqual(storesOn(route).reverse());
});

test("on a phone, what Optimize and Save answer comes into view", async () => {
  const { agency, supervisor, ana, stores, draft } = await office();
  const route = await draft(ana, stores.toReversed());
  const path = `routes/plan/${route.id}`;
  const page = await site.open({ user: supervisor, path, viewport: PHONE });
  await button(page, "Optimize").click();
  await expect(page.getByRole("group", { name: "After" })).toBeInViewport({ ratio: 1 });

  await button(page, "More actions: Farol").click();
  await page.getByRole("menuitem", { name: "Remove" }).click();
  await agency.admin.call(updateRoute, { params: route, body: { version: 2, startTime: "09:00" } });
  await button(page, "Save draft").click();
  await expect(page.getByText("Someone else changed this route")).toBeInViewport();
});

test("an unchanged week for 15 promoters takes at most 10 taps, and an absence at most 8", async () => {
  const { agency, supervisor, ana, bruno, stores, routesOf } = await office();
  await server.sql("update users set supervisor_id = $1 where id = $2", [supervisor.id, bruno.id]);
  const others = Array.from({ length: 13 }, () =>
    agency.user("promoter", { supervisorId: supervisor.id }),
  );
  const team = [ana, bruno, ...(await Promise.all(others))];
  for (const promoter of team) {
    const visited = promoter === ana ? stores.slice(0, 3) : stores.slice(3);
    await Promise.all(
      daysOf("2026-03-09", "2026-03-13").map((date) =>
        agency.route(promoter, { date, stores: visited }),
      ),
    );
  }
  const nextWeekOf = async (promoter) =>
    (await routesOf(promoter)).filter(({ date }) => date >= "2026-03-16");

  const page = await site.open({ user: supervisor });
  const taps = await countTaps(page);
  for (const name of ["Routes", "Week"]) await page.getByRole("tab", { name, exact: true }).click();
  await button(page, "Next week").click();
  await button(page, "Copy last week").click();
  await expect(button(page, /^Ana, Mon, Mar 16: 3 stops.*Draft/)).toBeVisible();
  await button(page, "Publish all").click();
  await button(page, "Publish").click();
  await expect(page.getByText("The week is published")).toBeVisible();
  await button(page, "Done").click();
  const forTheWeek = await taps();
  expect(forTheWeek).toBeLessThanOrEqual(10);
  for (const promoter of team) {
    expect(await nextWeekOf(promoter)).toMatchObject(Array(5).fill({ status: "published" }));
    expect(await mailsTo(server, promoter)).toHaveLength(1);
  }

  await button(page, /^Ana, Tue, Mar 17/).click();
  await button(page.getByRole("dialog"), "Record an absence").click();
  await button(page, /^Last day:/).click();
  await button(page, "Thursday, March 19").click();
  await button(page, /^Who covers:/).click();
  await button(page.getByRole("dialog"), /Bruno/).click();
  await button(page, "Save absence").click();
  await expect(button(page, "Ana, Thu, Mar 19: Absent")).toBeVisible();
  expect((await taps()) - forTheWeek).toBeLessThanOrEqual(8);
  expect((await nextWeekOf(bruno)).map(({ visits }) => visits.length)).toEqual([3, 6, 6, 6, 3]);
  for (const promoter of [ana, bruno]) expect(await mailsTo(server, promoter)).toHaveLength(2);
});
