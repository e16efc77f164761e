import { listSchedules } from "@shelftrail/domain/api/schedules";
import { afterAll, afterEach, test } from "vitest";
import { expect, expectReloadToAsk, startSite } from "../support/browser";
import { planningOffice, stepsNorth } from "../support/planning";

const MOST_TABS = 80;

const site = await startSite();
afterEach(site.closePages);
afterAll(site.stop);

/** Works a page with Tab, Enter and Space alone. */
function keysOf(page) {
  /** In the topmost dialog, if one is open. */
  async function find(role, name) {
    const layer = (await page.getByRole("dialog").count()) ? page.getByRole("dialog").last() : page;
    return role === "checkbox"
      ? layer.getByRole(role).filter({ hasText: name })
      : layer.getByRole(role, { name, exact: true, disabled: false });
  }
  async function reach(role, name) {
    await expect.poll(async () => (await find(role, name)).count(), `${name}`).toBeGreaterThan(0);
    const control = (await find(role, name)).first();
    for (let tabs = 0; !(await control.evaluate((it) => it === document.activeElement)); tabs++) {
      expect(tabs, `Tab does not reach ${name}`).toBeLessThan(MOST_TABS);
      await page.keyboard.press("Tab");
    }
  }
  const using =
    (role, key) =>
    async (...names) => {
      for (const name of names) {
        await reach(role, name);
        await page.keyboard.press(key);
      }
    };
  return {
    press: using("button", "Enter"),
    choose: using("menuitem", "Enter"),
    goTo: using("tab", "Enter"),
    tick: using("checkbox", "Space"),
    see: (text) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(),
  };
}

test("a supervisor plans next week by keyboard, and loses neither their place nor an edit", async () => {
  const { agency, supervisor, ana, bruno, routesOf } = await planningOffice(site.server, 0);
  for (const n of [1, 2, 3, 4, 5])
    await agency.store({ name: "Mercado Sol", address: `Rua Augusta, ${n}00`, ...stepsNorth(n) });
  const page = await site.open({ user: supervisor });
  const { press, choose, goTo, tick, see } = keysOf(page);
  const numbersOf = async (promoter) =>
    (await routesOf(promoter)).map(({ visits }) =>
      visits.map(({ storeAddress }) => Number(storeAddress.slice(-3))),
    );

  // One route: plan, optimize, publish.
  await goTo("Routes", "Week");
  await press("Next week", /^Ana, Mon.*Plan a route/, "Add stores");
  await tick(/Augusta, 300/, /Augusta, 100/, /Augusta, 200/);
  await expectReloadToAsk(page);
  await press("Add 3 stores");
  await page.goBack();
  await press("Keep editing", "Optimize");
  for (const text of ["6.7 km", "3.3 km", "3.4 km shorter"]) await see(text);
  await press("Move down: Mercado Sol");
  await page.keyboard.press("Enter");
  await press("Optimize");
  for (const text of ["5.6 km", "3.3 km", "2.3 km shorter"]) await see(text);
  await page.reload();
  await press("Publish");
  await see("Published. Ana will be notified.");

  // An edit of the published route.
  await press("Add stores");
  await tick(/Augusta, 400/);
  await press("Add 1 store");
  await goTo("Stores");
  await press("Keep editing", "Save and notify");
  await see("Saved. Ana will be notified.");
  expect(await numbersOf(ana)).toEqual([[100, 200, 300, 400]]);

  // The week repeats, and someone covers its Monday.
  await press("Back");
  await expect(page.getByRole("button", { name: /^Ana, Mon.*4 stops.*Published/ })).toBeVisible();
  await press("More actions");
  await choose("Repeat this week");
  await press("Every 4 weeks");
  await see("This day now repeats");
  await press(/^Ana, Mon/);
  await see("Rua Augusta, 400");
  await press("Record an absence", /^Who covers:/, /Bruno/, "Back");
  await press("Keep editing", "Save absence");
  await see("Bruno covers");
  expect(await numbersOf(bruno)).toEqual([[100, 200, 300, 400]]);

  // The team planner takes the store that is left.
  await press(/Stores with no visit/, "Plan these stores");
  await see("1 store · 1 visit");
  await see("Rua Augusta, 500");
  await press(/^Promoters:/);
  await tick(/Ana/);
  await press("Done");
  await goTo("Stores");
  await page.goBack();
  await press("Plan routes", "Change choices");
  await see("1 store · 1 visit");
  await page.reload();
  await press("Plan routes", "Accept as drafts", "Open the week board", "Publish all", "Publish");
  await see("The week is published");
  expect(await numbersOf(ana)).toEqual([[500]]);

  // A repeating day is edited in place, and asks before it is left.
  await press("Done");
  await goTo("Repeating");
  await press(/^Ana/, /^Promoter:/, /Bruno/, "Remove: Mercado Sol");
  await page.goBack();
  await press("Keep editing", "Save");
  await see("Saved");
  expect((await supervisor.call(listSchedules)).items).toMatchObject([
    { promoterId: bruno.id, stops: [{}, {}, {}] },
  ]);
});
