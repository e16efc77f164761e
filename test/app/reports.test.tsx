import { expect, test } from "@jest/globals";
import { listBrands } from "@shelftrail/domain/api/brands";
import { getDashboard, getTrend } from "@shelftrail/domain/api/dashboard";
import { closeException, listExceptions } from "@shelftrail/domain/api/exceptions";
import { getVisit, getVisitTotals, listPhotos, listVisits } from "@shelftrail/domain/api/history";
import { listProducts } from "@shelftrail/domain/api/products";
import { getStore, listChains } from "@shelftrail/domain/api/stores";
import { listTemplates } from "@shelftrail/domain/api/templates";
import { listUsers } from "@shelftrail/domain/api/users";
import { daysOf } from "@shelftrail/domain/rules/dates";
import { renderApp } from "./support/renderApp";
import { press, see, type } from "./support/user";

const id = (n) => `00000000-0000-4000-8000-00000000000${n}`;
const pageOf = (...items) => ({ items, nextCursor: null });
const date = "2026-03-11";
const at = "2026-03-11T12:05:00.000Z";
const place = { lat: -23.56, lon: -46.65 };
const names = {
  promoterId: id(1),
  promoterName: "Camila Duarte",
  storeName: "Mercado Sol",
  storeAddress: "Rua Augusta, 900",
  storeBranch: "Rua Augusta, 900",
  visitId: id(2),
  date,
};

const steps = [
  { id: "price", label: "Shelf price", type: "number", required: true },
  { id: "shelf", label: "Shelf photo", type: "photo", required: false },
  { id: "note", label: "Notes", type: "text", required: false },
];
const template = { id: id(3), name: "Shelf audit", brand: "Aurora", version: 1, steps };
const exception = {
  ...names,
  id: id(4),
  kind: "outside_radius",
  checkInDistM: 400,
  refused: null,
  closedAt: null,
};
const answer = (step, value, photoUrls = []) => ({
  ...step,
  id: id(9),
  templateId: template.id,
  stepId: step.id,
  value,
  photoUrls,
  answeredAt: at,
});
const photo = {
  id: id(6),
  url: `/media/${id(6)}`,
  templateId: template.id,
  stepId: "shelf",
  label: "Shelf photo",
  takenAt: null,
  source: null,
};
const visit = {
  ...names,
  id: names.visitId,
  seq: 1,
  status: "done",
  shownStatus: "done",
  routeId: id(8),
  onPlan: true,
  minutesInStore: 42,
  correctedMin: null,
  leftAt: null,
  decisions: [],
  tasks: [{ templateId: template.id, name: template.name, outcome: "done" }],
  photos: [photo],
  products: [],
  matches: [],
  flags: ["after_deactivation"],
  plannedMin: 30,
  checkInAt: at,
  checkInLat: place.lat,
  checkInLon: place.lon,
  checkInDistM: 400,
  checkInAccuracyM: 12,
  checkOutAt: "2026-03-11T12:47:00.000Z",
  photosTaken: 2,
  photosReceived: 1,
  store: { id: id(5), name: names.storeName, address: names.storeAddress, radiusM: 150, ...place },
  templates: [template],
  answers: [answer(steps[0], 0), answer(steps[1], [id(6), id(7)], [`/media/${id(6)}`])],
  exceptions: [
    {
      ...exception,
      kind: "refused_change",
      refused: { type: "answer", at, stepLabel: "Shelf price", value: 19.5, refusal: "Too late." },
    },
  ],
};
const dashboard = {
  now: "2026-03-13T12:00:00.000Z",
  date,
  routes: [
    {
      ...names,
      routeId: id(8),
      status: "in_progress",
      lastContactAt: at,
      done: 1,
      inProgress: 0,
      missed: 2,
      skipped: 0,
      pending: 0,
      offPlanDone: 2,
      offPlanInProgress: 0,
    },
  ],
  withoutRoute: [],
  skippedStops: [],
  waitingStops: 0,
  draftRoutes: 0,
  checkIns: [{ ...names, ...place, at, outsideRadius: true }],
  exceptions: [exception],
  openExceptions: 1,
  setup: { stores: true, templates: true, promoters: true, routes: true },
};

const BLANKS = { nullable: null, array: [], boolean: false, number: 0 };

/** A reply with a blank in each field that a test says nothing about. */
function filledIn({ def, format, options }, given) {
  if (def.type === "object") {
    const fields = Object.entries(def.shape);
    return Object.fromEntries(
      fields.map(([name, field]) => [name, filledIn(field, given?.[name])]),
    );
  }
  if (given === undefined)
    return def.type === "string"
      ? format === "guid"
        ? id(0)
        : ""
      : (options?.[0] ?? BLANKS[def.type]);
  if (def.type === "array") return given.map((item) => filledIn(def.element, item));
  return given && def.innerType ? filledIn(def.innerType, given) : given;
}

const open = (path, ...more) =>
  renderApp({
    role: "supervisor",
    path,
    answers: [
      ...new Map([
        [listUsers, pageOf()],
        [listProducts, pageOf()],
        [listChains, pageOf()],
        [listBrands, pageOf({ name: "Aurora" })],
        [getDashboard, dashboard],
        [
          getTrend,
          {
            days: daysOf("2026-02-12", date).map((day) => ({
              date: day,
              planned: 4,
              done: 3,
              skipped: 0,
            })),
          },
        ],
        [listExceptions, pageOf(exception)],
        [listVisits, pageOf(visit)],
        [getVisit, visit],
        [
          getVisitTotals,
          {
            visits: 3,
            done: 3,
            skipped: 0,
            missed: 0,
            offPlan: 0,
            minutesInStore: 90,
            unknownTimes: 1,
            statedTimes: 0,
          },
        ],
        [listPhotos, pageOf({ ...names, ...photo, brand: "Aurora" })],
        [listTemplates, pageOf(template)],
        ...more,
      ]),
    ].map(([endpoint, reply]) => [endpoint, filledIn(endpoint.response, reply)]),
  });

test("the Dashboard tells a silent phone apart, and an exception opens its visit", async () => {
  await open("dashboard");
  await see("1 of 3 visits done", "No contact since Mar 11, 09:05", "75% done");
  await see("and 2 more off the plan");
  await press(/400 m from the store's pin/);
  await see("42 min", "0", "Not answered", "1 of 2 photos received", "Shelf price: 19.50");
});

test.each([
  [{ minutesInStore: null }, /^Length unknown\sIn no total/],
  [{ minutesInStore: 25, leftAt: "2026-03-11T12:30:00.000Z" }, "25 min, stated"],
  [{ minutesInStore: 10, correctedMin: 10 }, /By the phone: 42 min/],
])("a visit with %o says how its minutes are known", async (fields, words) => {
  await open(`visits/${visit.id}`, [getVisit, { ...visit, ...fields }]);
  await see(words);
});

test("a new workspace gets a list of first steps", async () => {
  const setup = { stores: true, templates: false, promoters: false, routes: false };
  await open("dashboard", [getDashboard, { ...dashboard, openExceptions: 0, setup }]);
  await see("An admin of your company sends the invitations.");
  await press("Add a template");
  await see("Add a step");
});

test("an exception is closed with a note, which is not lost unasked", async () => {
  const { server } = await open("exceptions", [closeException, exception]);
  await press("Close exception");
  await type("Note", "Called her");
  await press("Cancel");
  await press("Keep editing");
  await press("Close exception");
  await see("Exception closed");
  expect(server.sentTo(closeException)[0].body).toEqual({ note: "Called her" });
});

test.each(["dashboard", "exceptions", "visits", "photos"])(
  "%s gives a store's address, which tells a chain's stores apart",
  async (path) => {
    await open(path);
    await see("Rua Augusta, 900");
  },
);

test("history ignores a filter that cannot be read", async () => {
  const { server } = await open(`visits?from=${date}&to=soon&status=lost&promoterId=7`);
  await see("09:05 – 09:47 · 42 min", "1 h 30 min", "Without 1 visit of unknown length");
  expect(server.sentTo(listVisits).at(-1).query).toEqual({
    from: date,
    to: expect.stringMatching(/^\d{4}-/),
  });
});

test("an export names every filter that narrows it, and one button clears them", async () => {
  const { server } = await open(
    `visits?from=${date}&to=${date}&status=done&storeId=${visit.store.id}`,
    [getStore, visit.store],
  );
  await press("Export");
  await see("Mar 11 · All brands · Mercado Sol · Done");
  await press("Close");
  await press("Clear filters");
  expect(server.sentTo(listVisits).at(-1).query).toEqual({ from: date, to: date });
});

test("a photo of the gallery leads to its visit", async () => {
  await open("photos");
  await see("Aurora · Shelf photo", "Time unknown");
  await press(/Shelf photo/);
  await press("Open the visit");
  await see("42 min");
});
