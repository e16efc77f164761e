import { describe, expect, test } from "@jest/globals";
import {
  createAbsence,
  getAbsence,
  listAbsences,
  updateAbsence,
} from "@shelftrail/domain/api/absences";
import { getCoverageTotals } from "@shelftrail/domain/api/coverage";
import { optimizeWeek } from "@shelftrail/domain/api/optimize";
import { listVisitsToPlace, placeVisits } from "@shelftrail/domain/api/placements";
import { getRoadLegs } from "@shelftrail/domain/api/roads";
import { stopWorked } from "@shelftrail/domain/api/routeProblems";
import { getRoute, listRoutes, publishRoute, updateRoute } from "@shelftrail/domain/api/routes";
import {
  createSchedule,
  deleteSchedule,
  getSchedule,
  listSchedules,
  repeatRoutes,
  updateSchedule,
} from "@shelftrail/domain/api/schedules";
import { listStores } from "@shelftrail/domain/api/stores";
import { suggestPlacements } from "@shelftrail/domain/api/suggestions";
import { listTemplates } from "@shelftrail/domain/api/templates";
import { getUser, listUsers } from "@shelftrail/domain/api/users";
import { visit as visitSchema } from "@shelftrail/domain/api/visits";
import { getBoard, getWeekSummary } from "@shelftrail/domain/api/week";
import { fireEvent, screen } from "@testing-library/react-native";
import { mergePlans } from "../../screens/Routes/mergePlans";
import { formOf } from "../../screens/Routes/planForm";
import { listInWords, storeTally } from "../../screens/Routes/storeNames";
import { aStore, pageOf } from "./support/places";
import { aUser, COMPANY, renderApp } from "./support/renderApp";
import { fire, press as pressControl, see, type } from "./support/user";

const MONDAY = "2099-01-05";
const idOf = (n) => `00000000-0000-4000-8000-${String(n).padStart(12, "0")}`;
const nulls = (names) => Object.fromEntries(names.split(" ").map((name) => [name, null]));

const aPromoter = (fields) => aUser("promoter", { ...nulls("supervisorName badge"), ...fields });

const ana = aPromoter({ id: idOf(1), name: "Ana Teixeira" });
const own = { companyId: COMPANY.id, promoterId: ana.id, promoterName: ana.name };
const stores = [
  { name: "Aurora", hours: "Mo-Fr 09:00-18:00" },
  { name: "Bandeira", hours: "Sa 08:00-12:00" },
  { name: "Cristal", pinConfirmed: false },
  { name: "Dourado" },
].map((fields, index) =>
  aStore({
    ...nulls("code chain"),
    id: idOf(10 + index),
    address: "Rua Augusta, 100",
    lat: -23.56 + index / 100,
    lon: -46.65,
    ...fields,
  }),
);

/** A route through the stores with these initials; `changes` are by initial. */
const routeThrough = (initials, changes = {}) => ({
  ...own,
  id: idOf(2),
  date: MONDAY,
  status: "draft",
  startLat: 0,
  startLon: 0,
  customStart: false,
  startTime: "08:00",
  plannedKm: 2.2,
  plannedMin: 99,
  closedStops: 1,
  pastShiftStops: 0,
  distanceBasis: "straight",
  version: 1,
  promoter: ana,
  stores,
  visits: [...initials].map((initial, index) => {
    const store = stores.find(({ name }) => name[0] === initial);
    return {
      ...nulls([...Object.keys(visitSchema.shape), "coversForName"].join(" ")),
      doNext: false,
      onPlan: false,
      hiddenPhotoIds: [],
      decisions: [],
      id: idOf(initial.charCodeAt(0)),
      routeId: idOf(2),
      promoterId: ana.id,
      date: MONDAY,
      storeId: store.id,
      storeName: store.name,
      storeAddress: store.address,
      seq: index + 1,
      plannedMin: 30,
      templateIds: [],
      status: "pending",
      cancelled: false,
      outsideRadius: false,
      flags: [],
      revision: 1,
      ...changes[initial],
    };
  }),
});
const route = routeThrough("ABC");

const open = (path, ...answers) =>
  renderApp({
    role: "supervisor",
    path,
    answers: [
      [listUsers, pageOf()],
      [listRoutes, pageOf(route)],
      [getRoute, route],
      [listAbsences, pageOf()],
      [getRoadLegs, { roads: null }],
      ...answers,
    ],
  });
const press = async (text) => fire((await screen.findAllByText(text)).at(-1), "press");

test("a route opens in the planner, which shows what does not fit and publishes an edit", async () => {
  const edited = { ...routeThrough("AC"), version: 2 };
  const { server } = await open(
    "routes",
    [updateRoute, edited],
    [publishRoute, { ...edited, status: "published" }],
  );
  await press("Aurora, Bandeira, Cristal");
  await screen.findByText("Waits 1 h until 09:00");
  expect(screen.getByText("Stop 2 would be closed.")).toBeTruthy();

  fireEvent.press(screen.getByLabelText("More actions: Bandeira"));
  await press("Remove");
  expect(screen.queryByText("Stop 2 would be closed.")).toBeNull();
  expect(screen.getByText(/^Waiting for stores to open adds 1 h,/)).toBeTruthy();
  await press("Publish");
  await screen.findByText(/The pin of Cristal \(Rua Augusta, 100\) is only a guess/);
  await press("Publish anyway");
  await screen.findByText("Published. Ana Teixeira will be notified.");
  expect(server.sentTo(updateRoute)[0].body).toMatchObject({
    version: 1,
    stops: edited.visits.map(({ id }) => ({ id })),
  });
  expect(server.sentTo(publishRoute)[0].body).toEqual({ version: 2 });
});

test("a removed stop that the promoter has begun comes back, and the other edits stay", async () => {
  let latest = route;
  function refuse() {
    latest = routeThrough("ABC", { A: { status: "checked_in" } });
    throw stopWorked({ name: "Aurora" });
  }
  await open(`routes/plan/${route.id}`, [getRoute, () => latest], [updateRoute, refuse]);
  for (const name of ["Aurora", "Cristal"]) {
    await pressControl(`More actions: ${name}`);
    await press("Remove");
  }
  await press("Save draft");
  await see(/^That stop stays as it was\.\sYour other changes are still here\./, "Aurora");
  expect(screen.queryByText("Cristal")).toBeNull();
});

test.each([
  {
    title: "Tasks for all stops",
    show: () => press("Tasks for all"),
    edit: () => type(/^Time in the store/, "50"),
  },
  { title: "Choose stores", show: () => press("Add stores"), edit: () => press("Dourado") },
  {
    title: "Where the day starts",
    show: () => pressControl(/^Starts from/),
    edit: () => type("Address", "R"),
  },
  {
    title: "Copy this day",
    show: () => pressControl("More actions").then(() => press("Copy this day")),
    edit: () => pressControl(/^Date/).then(() => press("20")),
  },
])("$title asks before it closes, but only once it is edited", async ({ title, show, edit }) => {
  const isOpen = () => screen.queryByRole("header", { name: title }) !== null;
  await open(`routes/plan/${route.id}`, [listStores, pageOf(...stores)]);
  await pressControl("Change promoter, date or start");
  await show();
  await pressControl("Close");
  expect(isOpen()).toBe(false);

  await show();
  await edit();
  await pressControl("Close");
  await press("Keep editing");
  expect(isOpen()).toBe(true);
  await press("Cancel");
  await press("Discard");
  expect(isOpen()).toBe(false);
  expect(screen.getByRole("button", { name: "Save draft" })).toBeDisabled();
});

test("a day on the week board is made to repeat", async () => {
  const { server } = await open(
    `week?from=${MONDAY}`,
    [getBoard, pageOf({ ...ana, days: [{ ...route, stops: 3, covering: 0 }], absences: [] })],
    [repeatRoutes, { schedules: 1, created: 1 }],
  );
  fireEvent.press(await screen.findByLabelText(/^Ana Teixeira, Mon.*3 stops.*Store closed/));
  await see("Closed on this day", "Waits 1 h until 09:00");
  expect(screen.getAllByText("Rua Augusta, 100")).toHaveLength(3);
  await press("Repeat this day");
  await press("Every 2 weeks");
  await screen.findByText("This day now repeats");
  expect(server.sentTo(repeatRoutes)[0].body).toEqual({ routeIds: [route.id], everyWeeks: 2 });
});

test("optimizing a week names the days that now end later, and opens them", async () => {
  const length = { km: 2.2, min: 99, waitMin: 0 };
  const later = { ...own, routeId: route.id, date: MONDAY, endsAt: "14:04", laterMin: 34 };
  const counts = {
    routes: 1,
    drafts: 1,
    overloaded: 0,
    unvisitedStores: 0,
    onHolidays: 0,
    waiting: 0,
    version: 7,
  };
  await open(
    `week?from=${MONDAY}`,
    [getBoard, pageOf({ ...ana, days: [{ ...route, stops: 3, covering: 0 }], absences: [] })],
    [getWeekSummary, { ...counts, ...length, distanceBasis: "straight", lastWeekPlanned: false }],
    [
      optimizeWeek,
      {
        routes: 1,
        reordered: 1,
        before: length,
        after: { ...length, km: 2, waitMin: 34 },
        approximate: false,
        endLater: [{ ...later, pastShift: false }],
      },
    ],
  );
  await see("Drafts to publish");
  fireEvent.press(screen.getByLabelText("More actions"));
  await press("Optimize all");
  await see("No waiting", "+ 34 min waiting", "1 day now ends later");
  await press("Ends at 14:04, 34 min later");
  await see("Route planner");
});

test("the week board shows work that nobody has, and a week over its limit", async () => {
  const counts = {
    routes: 1,
    km: 2,
    min: 99,
    drafts: 1,
    overloaded: 0,
    onHolidays: 0,
    unvisitedStores: 0,
  };
  const tally = { lines: 2, due: 5, planned: 2, delivered: 0, missing: 3, short: 0 };
  await open(
    `week?from=${MONDAY}`,
    [
      getBoard,
      pageOf({
        ...ana,
        weeklyLimitMin: 60,
        days: [{ ...route, stops: 3, covering: 0 }],
        absences: [],
      }),
    ],
    [
      getWeekSummary,
      { ...counts, waiting: 2, version: 1, distanceBasis: "straight", lastWeekPlanned: false },
    ],
    [
      getCoverageTotals,
      { ...tally, brands: [{ ...tally, brandId: idOf(8), brand: "Café Serra" }], chains: [] },
    ],
  );
  await see(
    "2 visits are waiting for a promoter",
    "3 contracted tasks of this week are not planned (Café Serra 3)",
    "Over the limit of 1 h",
  );
});

test("the planner shows the meal break, and times the stops after it", async () => {
  const promoter = { ...ana, mealBreak: { minutes: 60, from: "09:30", to: "10:30" } };
  await open(`routes/plan/${route.id}`, [getRoute, { ...routeThrough("AC"), promoter }]);
  await see("After the break, 09:30 – 10:30", /^10:3\d – 11:0\d/);
});

test("a day's stores of one name are counted", () => {
  const stops = ["Sol", "Vita", "Sol"].map((storeName) => ({ storeName }));
  expect(storeTally(stops)).toBe("Sol ×2, Vita");
});

test("stops are listed as in a sentence", () => {
  expect([[], [4], [4, 6], [1, 4, 6]].map(listInWords)).toEqual(["", "4", "4 and 6", "1, 4 and 6"]);
});

test("Tasks for all adds a task and its minutes only to the stops that lack it", async () => {
  const [shelf, prices] = ["Shelf", "Prices"].map((name, index) => ({
    ...nulls("brand brandId"),
    id: idOf(30 + index),
    companyId: COMPANY.id,
    name,
    version: 1,
    steps: [],
  }));
  const planned = routeThrough("AB", {
    A: { templateIds: [shelf.id] },
    B: { templateIds: [prices.id] },
  });
  const { server } = await open(
    `routes/plan/${route.id}`,
    [getRoute, planned],
    [listTemplates, pageOf(shelf, prices)],
    [updateRoute, planned],
  );
  await see("30 min · Shelf");
  for (const label of ["Tasks for all", "Prices", "Apply"]) await press(label);
  await see("45 min · Shelf, Prices", "30 min · Prices");
  await press("Save draft");
  await see("Draft saved");
  expect(Object.keys(server.sentTo(updateRoute)[0].body).sort()).toEqual(["stops", "version"]);
});

describe("a repeating day", () => {
  const schedule = {
    ...own,
    ...nulls("endsOn startLat startLon startTime"),
    id: idOf(3),
    version: 4,
    orphaned: false,
    weekday: 1,
    everyWeeks: 2,
    startsOn: MONDAY,
    stops: route.visits,
    stores,
  };
  async function openSchedule(...answers) {
    const { server } = await open(
      "schedules",
      [listSchedules, pageOf(schedule)],
      [getSchedule, schedule],
      ...answers,
    );
    await press("Ana Teixeira");
    await see("Next: Jan 5, Jan 19, Feb 2");
    return server;
  }

  test("has its stops edited in place", async () => {
    const server = await openSchedule([updateSchedule, schedule]);
    await pressControl("More actions: Bandeira");
    await press("Remove");
    await press("Save");
    await see("Saved");
    const stops = [stores[0], stores[2]].map(({ id }) => expect.objectContaining({ storeId: id }));
    expect(server.sentTo(updateSchedule)[0].body).toEqual({ version: 4, stops });
  });

  test("can be added by hand, once it has a promoter and a store", async () => {
    const { server } = await open(
      "schedules/edit",
      [listUsers, pageOf(ana)],
      [getUser, ana],
      [listStores, pageOf(...stores)],
      [createSchedule, schedule],
    );
    await press("Save");
    await see("Add at least one store.");
    await pressControl(/^Promoter/);
    for (const label of [ana.name, "Add stores", "Dourado", "Add 1 store", "Save"])
      await press(label);
    await see("Saved");
    expect(server.sentTo(createSchedule)).toMatchObject([
      { body: { id: expect.any(String), promoterId: ana.id, stops: [{ storeId: stores[3].id }] } },
    ]);
  });

  test("can be stopped", async () => {
    const server = await openSchedule([deleteSchedule, null]);
    await pressControl("More actions");
    await press("Stop repeating");
    await see("Stop repeating this day?");
    await press("Stop repeating");
    await see("This day no longer repeats");
    expect(server.sentTo(deleteSchedule)).toMatchObject([
      { query: { removeDrafts: true, version: 4 } },
    ]);
  });
});

describe("an absence", () => {
  const absence = {
    ...own,
    id: idOf(4),
    version: 1,
    from: MONDAY,
    to: "2099-01-07",
    ...nulls("coverId coverName"),
  };
  const bruno = aPromoter({ id: idOf(6), name: "Bruno Lima", workDays: [2, 3] });

  test("without one cover leads on to placing its stops", async () => {
    const visits = route.visits
      .slice(0, 2)
      .map((visit) => ({ ...own, ...visit, visitId: visit.id, published: true }));
    const taker = { promoterId: bruno.id, promoterName: bruno.name, date: MONDAY };
    const { server } = await open(
      `absence?promoterId=${ana.id}&from=${MONDAY}`,
      [createAbsence, { ...absence, moved: 0, unplaced: visits, drafts: [] }],
      [listVisitsToPlace, { items: visits, total: 2 }],
      [
        suggestPlacements,
        {
          placed: [
            {
              ...taker,
              visitId: visits[0].id,
              position: 2,
              joins: false,
              extraKm: 1.2,
              startsAt: "10:10",
              endsAt: "14:00",
              others: [],
            },
          ],
          unplaced: [],
          distanceBasis: "straight",
          days: [
            {
              ...taker,
              draft: true,
              startTime: null,
              before: { km: 5, endsAt: "13:20" },
              after: { km: 6.2, endsAt: "14:00" },
              warnings: [],
            },
          ],
        },
      ],
      [placeVisits, { moved: 1, unplaced: [], drafts: [{ ...taker, routeId: idOf(7) }] }],
    );
    await see("Mon, Jan 5 · 3 stops");
    await press("Save absence");
    await see("Ends 13:20 → 14:00 · 5 km → 6.2 km", "Publish that draft too");
    await press("Place 1 visit");
    await see("1 draft still needs publishing");
    expect(server.sentTo(placeVisits)[0].body).toMatchObject({
      visits: [{ visitId: visits[0].id, promoterId: bruno.id, position: 2 }],
      publishDrafts: false,
    });
  });

  test("on the board opens for a change of cover, and names the cover's day off", async () => {
    const { server } = await open(
      `week?from=${MONDAY}`,
      [getBoard, pageOf({ ...ana, days: [], absences: [absence] })],
      [listAbsences, ({ query }) => (query.promoterId === bruno.id ? pageOf() : pageOf(absence))],
      [getAbsence, absence],
      [listUsers, pageOf(bruno)],
      [getUser, ({ params }) => (params.id === bruno.id ? bruno : ana)],
      [updateAbsence, { ...absence, moved: 3, unplaced: [], drafts: [] }],
    );
    fireEvent.press(await screen.findByLabelText("Ana Teixeira, Tue, Jan 6: Absent"));
    await press("Change absence");
    await pressControl(/^Who covers/);
    await press(bruno.name);
    await see("The cover's day off");
    expect(screen.queryByText("The cover is free that day")).toBeNull();
    await press("Save absence");
    await see("Absence changed. 3 stops moved.");
    expect(server.sentTo(updateAbsence)[0].body).toEqual({ coverId: bruno.id, version: 1 });
  });
});

describe("laying my edits over someone else's", () => {
  const merge = (mine, theirs, mayReorder = true) =>
    mergePlans(formOf(route), formOf(mine), formOf(theirs), { mayReorder }).form;
  const initialsOf = ({ stops }) => stops.map(({ store }) => store.name[0]).join("");

  test.each([
    ["ADBC", "AB", "ADB"],
    ["CBA", "ABCD", "CBAD"],
    ["BC", "CBA", "CB"],
    ["ABCD", "ABCD", "ABCD"],
  ])("my %s and their %s give %s", (mine, theirs, merged) => {
    expect(initialsOf(merge(routeThrough(mine), routeThrough(theirs)))).toBe(merged);
  });

  test("each keeps the fields that they changed, even of a stop that the other removed", () => {
    const mine = routeThrough("ABC", { A: { plannedMin: 50 }, C: { plannedMin: 70 } });
    const theirs = { ...routeThrough("AB", { A: { templateIds: [idOf(5)] } }), startTime: "09:00" };
    expect(merge(mine, theirs)).toMatchObject({
      startTime: "09:00",
      stops: [{ plannedMin: 50, templateIds: [idOf(5)] }, {}, { plannedMin: 70, id: undefined }],
    });
  });

  test("two orders, or two lengths for one stop, are each for the user to settle", () => {
    const sides = [
      route,
      routeThrough("BAC", { A: { plannedMin: 50 } }),
      routeThrough("CBA", { A: { plannedMin: 90 } }),
    ].map(formOf);
    const { disputes, form } = mergePlans(...sides, { mayReorder: true, keepsMine: [false, true] });
    expect(disputes.map(({ field }) => field)).toEqual(["plannedMin", "order"]);
    expect([initialsOf(form), form.stops[1].plannedMin]).toEqual(["BAC", 90]);
  });

  test("a worked stop comes back, and a published route keeps its order", () => {
    const theirs = routeThrough("ABC", { A: { status: "checked_in" } });
    expect(initialsOf(merge(routeThrough("CB"), theirs, false))).toBe("ABC");
  });
});
