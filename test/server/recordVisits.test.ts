import { randomUUID } from "node:crypto";
import { APP_VERSION_HEADER } from "@shelftrail/domain/api/endpoint";
import { getOwnStores, getToday } from "@shelftrail/domain/api/today";
import { addDays, MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { array, assert, asyncProperty, constantFrom, integer, option, record } from "fast-check";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { AVENIDA_PAULISTA } from "../support/agency";
import { outcomesOf, recordDay } from "../support/recordDay";
import { startTestServer, TEST_NOW } from "../support/testServer";

const server = await startTestServer({ environment: { MIN_APP_VERSION: "1.10.0" } });
afterAll(server.stop);

let day, first, second;
beforeEach(async () => {
  day = await recordDay(server);
  ({ first, second } = day);
});

const north = (metres) => ({ ...AVENIDA_PAULISTA, lat: AVENIDA_PAULISTA.lat + metres / 111_195 });
const minutesIn = (minutes) => new Date(+new Date(TEST_NOW) + minutes * MINUTE_MS).toISOString();
const poll = (headers) =>
  fetch(`${server.url}/today`, {
    headers: { authorization: `Bearer ${day.promoter.token()}`, ...headers },
  });

describe("minutes in store", () => {
  test.each([
    ["a prompt check-out", 42, undefined, 42],
    ["one just under four hours late", 269, undefined, 269],
    ["one the next morning", 1152, undefined, null],
    ["one the next morning, with a stated time", 1152, minutesIn(35), 35],
    ["a stated time before the check-in", 1152, minutesIn(-5), null],
    ["a stated time after the check-out", 30, minutesIn(31), null],
  ])("after %s", async (_, later, leftAt, minutesInStore) => {
    await day.send(day.checkIn(first), day.complete(first, day.coffee, day.soap));
    day.pass(later);
    await day.send(day.checkOut(first, { leftAt }));
    expect(await day.stored(first)).toMatchObject({
      status: "done",
      leftAt: leftAt ?? null,
      minutesInStore,
    });
  });
});

test("whatever a phone sends, the rule's reply is what the database then says", async () => {
  const step = record({
    type: constantFrom(
      "checkin",
      "checkin",
      "undo",
      "work",
      "work",
      "not_done",
      "resume",
      "checkout",
      "skip",
    ),
    stop: constantFrom(0, 1),
    brand: constantFrom("coffee", "soap"),
    seconds: integer({ min: -600, max: 3 * 3600 }),
    stated: option(integer({ min: -10, max: 300 })),
  });
  const inAnyOrder = (visit) => ({ ...visit, answers: new Set(visit.answers) });
  const property = asyncProperty(array(step, { minLength: 8, maxLength: 16 }), async (steps) => {
    server.clock.set(TEST_NOW);
    const promoter = await day.agency.user("promoter");
    const { stores } = day.route;
    const { visits } = await day.agency.route(promoter, {
      stores,
      templates: [day.coffee, day.soap],
    });
    const changes = steps.flatMap(({ type, stop, brand, seconds, stated }) => {
      const [visit, template] = [visits[stop], day[brand]];
      server.clock.advance(seconds * 1000);
      return {
        checkin: () => day.checkIn(visit),
        undo: () => day.undoCheckIn(visit),
        work: () => day.complete(visit, template),
        not_done: () => day.notDone(visit, template),
        resume: () => day.resumeTask(visit, template),
        checkout: () => [
          ...day.complete(visit, day.coffee, day.soap),
          day.checkOut(visit, { leftAt: stated === null ? null : minutesIn(stated + 0.5) }),
        ],
        skip: () => day.skip(visit),
      }[type]();
    });
    const body = { sentAt: server.clock.now(), changes };
    for (const told of (await promoter.send("POST", "/sync", body)).body.visits)
      expect(inAnyOrder(told)).toEqual(inAnyOrder(await day.stored(told)));
  });
  await assert(property, { numRuns: 40 });
});

describe("flags", () => {
  test.each([
    ["an honest visit", {}, north(600), []],
    ["a vague fix at the door", { accuracyM: 2000 }, {}, ["weak_position"]],
    ["a vague fix that may be inside", { ...north(400), accuracyM: 2000 }, {}, ["weak_position"]],
    [
      "a vague fix that cannot be",
      { ...north(8000), accuracyM: 300 },
      {},
      ["outside_radius", "weak_position"],
    ],
    ["a fix vaguer than the radius alone", { accuracyM: 180 }, {}, []],
    ["a check-out 8 km away", {}, { ...north(8000), accuracyM: 12 }, ["left_far"]],
    ["a vague check-out", {}, { ...north(8000), accuracyM: 2000 }, []],
  ])("%s", async (_, checkIn, checkOut, flags) => {
    const { visits } = await day.send(day.wholeVisit(first, { checkIn, checkOut }));
    expect(visits).toMatchObject([{ status: "done", flags, outsideRadius: "lat" in checkIn }]);
    expect(await day.openExceptions()).toEqual(flags);
  });

  test.each([
    [7, ["short_visit"]],
    [8, []],
  ])("%i of 30 planned minutes raise %j", async (minutes, flags) => {
    await day.send(day.checkIn(first), day.complete(first, day.coffee, day.soap));
    day.pass(minutes);
    expect((await day.send(day.checkOut(first))).visits).toMatchObject([{ flags }]);
  });

  test("a guessed pin does not make a check-out at the same door far", async () => {
    await server.sql("update stores set pin_confirmed = false where id = $1", [first.storeId]);
    await day.send(day.wholeVisit(first, { checkIn: north(3000), checkOut: north(3020) }));
    expect(await day.openExceptions()).toEqual(["pin_unconfirmed"]);
  });

  test("a pin that moved after publication blames nobody who was at the old one", async () => {
    await day.admin.send("PATCH", `/stores/${first.storeId}`, north(2000));
    const at = north(20);
    const { visits } = await day.send(day.wholeVisit(first, { checkIn: at, checkOut: at }));
    expect(visits).toMatchObject([
      { flags: ["pin_moved"], outsideRadius: false, checkInDistM: 20 },
    ]);

    const date = addDays(day.date, 1);
    const [later] = (await day.agency.route(day.promoter, { stores: day.route.stores, date }))
      .visits;
    await day.nextDayAt("09:00");
    expect((await day.send(day.checkIn(later))).visits).toMatchObject([
      { flags: ["outside_radius"] },
    ]);
  });

  test.each([
    ["bytes", minutesIn(-61), ["photo_old"]],
    ["answer", minutesIn(-61), ["photo_old"]],
    ["bytes", minutesIn(-59), []],
    ["answer", minutesIn(-59), []],
    ["answer", null, []],
  ])("a photo whose %s came first, taken at %s: %j", async (sooner, takenAt, flags) => {
    const id = randomUUID();
    const steps = [
      () => day.upload(takenAt ? { takenAt } : {}, id),
      () => day.send(day.checkIn(first), day.answer(first, day.coffee, "shelf", [id])),
    ];
    for (const step of sooner === "bytes" ? steps : steps.reverse())
      await step().then(server.jobsDone);
    expect([(await day.stored(first)).flags, await day.openExceptions()]).toEqual([flags, flags]);

    await day.send(day.answer(first, day.coffee, "shelf", null));
    await server.jobsDone();
    expect([(await day.stored(first)).flags, await day.openExceptions()]).toEqual([[], []]);
  });

  test("a photo that came long before the check-in is judged once that arrives", async () => {
    const id = await day.upload({ takenAt: minutesIn(0) });
    await day.send(day.answer(first, day.coffee, "shelf", [id]));
    await server.jobsDone();
    day.pass(90);
    await day.send(day.checkIn(first));
    await server.jobsDone();
    expect(await day.openExceptions()).toEqual(["photo_old"]);
  });
});

describe("a check-in", () => {
  test("with no answers can be undone, leaves no exception, and is not redone by a replay", async () => {
    const mistaken = day.checkIn(first, north(2000));
    await day.send(mistaken);
    const { visits } = await day.send(day.undoCheckIn(first), mistaken);
    expect(visits).toMatchObject([
      { status: "pending", checkInAt: null, flags: [], outsideRadius: false },
    ]);
    expect(await day.openExceptions()).toEqual([]);
    expect((await day.today()).routes).toMatchObject([{ status: "published" }]);

    await day.send(day.checkIn(first, north(400)));
    expect(await day.openExceptions()).toEqual(["outside_radius"]);
  });

  test("with an answer stands, and its refused undoing does not hold up the day", async () => {
    await day.send(day.checkIn(first), day.answer(first, day.coffee, "price", 0));
    const reply = await day.send(day.undoCheckIn(first), day.checkIn(second));
    expect(outcomesOf(reply)).toEqual(["work_begun", "applied"]);
  });
});

test("a route can be worked until 06:00 of the next day, with no exception", async () => {
  server.clock.set("2026-03-12T02:40:00.000Z");
  await day.send(day.checkIn(first), day.complete(first, day.coffee, day.soap));
  await day.nextDayAt("00:10");
  await day.send(day.checkOut(first));
  expect((await day.today()).routes).toMatchObject([
    { date: day.date, visits: [{ minutesInStore: 30 }, { status: "missed" }] },
  ]);

  await day.send(day.checkIn(second), day.complete(second, day.coffee, day.soap));
  await day.nextDayAt("00:40");
  expect(await day.openExceptions()).toEqual([]);
  await day.nextDayAt("06:00");
  expect(await day.today()).toMatchObject({ routes: [], otherVisits: [{ flags: ["left_open"] }] });
});

test("a stop that its first promoter turns out to have done is withdrawn from the second", async () => {
  const offline = day.wholeVisit(first);
  const bruno = await day.agency.user("promoter");
  await day.admin.send("PATCH", `/routes/${day.route.id}`, { version: 1, promoterId: bruno.id });
  await day.send(offline);
  await server.jobsDone();
  expect(await bruno.call(getToday)).toMatchObject({
    routes: [{ visits: [{ storeId: second.storeId }] }],
    withdrawn: [{ storeName: day.route.stores[0].name, doneBy: "Ana" }],
  });
});

test("a stop is on the plan exactly while its route is published and holds it", async () => {
  const onPlan = async () => [(await day.stored(first)).onPlan, (await day.stored(second)).onPlan];
  await day.admin.send("POST", `/routes/${day.route.id}/unpublish`, {});
  expect(await onPlan()).toEqual([false, false]);
  await day.admin.send("DELETE", `/visits/${second.id}`);
  await day.admin.send("POST", `/routes/${day.route.id}/publish`, {});
  expect(await onPlan()).toEqual([true, false]);
});

describe("an unplanned visit", () => {
  const adding = (storeId = first.storeId) => ({
    storeId,
    templateIds: [day.coffee.id, day.soap.id],
  });

  test("done offline is stored once, on its own day and beside the plan", async () => {
    const added = { id: randomUUID() };
    const changes = day.wholeVisit(added, { checkIn: adding() });
    await day.nextDayAt("05:00");
    await Promise.all([day.send(changes), day.send(changes)]);
    const { routes, otherVisits } = await day.today();
    expect(routes).toMatchObject([{ status: "published", visits: { length: 2 } }]);
    expect(otherVisits).toMatchObject([
      {
        ...added,
        date: day.date,
        routeId: null,
        onPlan: false,
        status: "done",
        minutesInStore: 20,
      },
    ]);
    expect(await day.openExceptions()).toEqual(["synced_late", "unplanned"]);
  });

  test("is gone once undone, and left open if forgotten", async () => {
    const [undone, forgotten] = [{ id: randomUUID() }, { id: randomUUID() }];
    await day.send(day.checkIn(undone, adding()));
    await day.send(day.undoCheckIn(undone), day.checkIn(forgotten, adding()));
    await day.nextDayAt("08:00");
    expect((await day.today()).otherVisits).toMatchObject([forgotten]);
    expect(await day.openExceptions()).toEqual(["left_open", "unplanned"]);
  });

  test("needs a store of the promoter's last 90 days, a new id, and the company's leave", async () => {
    const past = (days) => day.agency.route(day.promoter, { date: addDays(day.date, -days) });
    const [recent, old] = [await past(90), await past(98)];
    const others = await day.agency.route(await day.agency.user("promoter"));
    const tryAt = ({ stores }, id = randomUUID()) => day.checkIn({ id }, adding(stores[0].id));
    const reply = await day.send(
      tryAt(old),
      tryAt(others),
      tryAt(recent, others.visits[0].id),
      tryAt(recent),
    );
    expect(outcomesOf(reply)).toEqual([
      "store_not_yours",
      "store_not_yours",
      "visit_not_found",
      "applied",
    ]);

    const own = getOwnStores.response.parse(await day.promoter.call(getOwnStores));
    expect(own.stores.map(({ id }) => id).sort()).toEqual(
      [first.storeId, second.storeId, recent.stores[0].id].sort(),
    );
    expect(own.templates.map(({ name }) => name)).toEqual(["Coffee shelf", "Soap shelf"]);

    const begunOffline = { ...tryAt(recent), outOfTurn: true };
    day.pass(30);
    await day.admin.send("PATCH", "/company", { unplannedVisits: false });
    expect(outcomesOf(await day.send(begunOffline, tryAt(recent)))).toEqual([
      "applied",
      "unplanned_off",
    ]);
    expect((await day.promoter.call(getOwnStores)).stores).toEqual([]);
  });
});

describe("Today", () => {
  test("shows a cover the last visit's day, and only the photos of the cover's own tasks", async () => {
    const [ofCoffee, ofSoap] = [await day.upload(), await day.upload()];
    const more = [
      day.answer(first, day.coffee, "shelf", [ofCoffee]),
      day.answer(first, day.soap, "shelf", [ofSoap]),
    ];
    await day.send(day.wholeVisit(first, { more }));
    await day.nextDayAt("08:00");
    const cover = await day.agency.user("promoter");
    const statuses = () =>
      Promise.all(
        [ofCoffee, ofSoap].map(async (id) => (await cover.send("GET", `/media/${id}`)).status),
      );
    expect(await statuses()).toEqual([404, 404]);

    await day.agency.route(cover, { stores: day.route.stores, templates: [day.coffee] });
    expect(getToday.response.parse(await cover.call(getToday)).lastVisits).toEqual([
      { storeId: first.storeId, date: day.date, photoIds: [ofCoffee] },
    ]);
    expect(await statuses()).toEqual([200, 404]);
  });

  test("is not sent again until something changes", async () => {
    const unchanged = { "if-none-match": (await poll()).headers.get("etag") };
    day.pass(5);
    expect((await poll(unchanged)).status).toBe(304);
    await day.send(day.checkIn(first));
    expect((await poll(unchanged)).status).toBe(200);
  });

  test("asks an older app to update, whose work is still taken", async () => {
    const asked = async (version) =>
      (await (await poll({ [APP_VERSION_HEADER]: version })).json()).minAppVersion;
    expect(await Promise.all(["1.2.0", "1.10.0", "2.0"].map(asked))).toEqual([
      "1.10.0",
      null,
      null,
    ]);
    expect(await day.send(day.checkIn(first))).toMatchObject({
      results: [{ status: "applied" }],
      minAppVersion: "1.10.0",
    });
  });
});

test("a key that the database cannot store refuses only its change", async () => {
  const odd = ["\0", "\ud800"].map((key) =>
    day.checkOut(first, { templateVersions: { [key]: 1 } }),
  );
  expect(outcomesOf(await day.send(day.checkIn(first), odd))).toEqual([
    "applied",
    "invalid_input",
    "invalid_input",
  ]);
});
