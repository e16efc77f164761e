import { afterEach, beforeEach, describe, expect, jest, test } from "@jest/globals";
import { listDocuments } from "@shelftrail/domain/api/documents";
import { listVisits } from "@shelftrail/domain/api/history";
import { downloadMedia } from "@shelftrail/domain/api/media";
import { getShelfList } from "@shelftrail/domain/api/products";
import { sync } from "@shelftrail/domain/api/sync";
import { getToday } from "@shelftrail/domain/api/today";
import { addDays, DAY_MS, MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { act, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { queryKeyOf } from "../../services/queryService";
import { startStandIn } from "../standIn";
import { camera } from "./fieldCamera";
import { fakeDevice } from "./support/fakeDevice";
import { renderApp } from "./support/renderApp";
import { fire, type } from "./support/user";

jest.mock("expo-camera", () => jest.requireActual("./fieldCamera"));

const STEPS = [
  { label: "Shelf is tidy", type: "checkbox", required: true },
  { label: "Shelf price", type: "number", required: true },
  { label: "Shelf photo", type: "photo", required: false },
  { label: "Stock level", type: "choice", required: false, options: ["Full", "Low"] },
  { label: "Notes", type: "text", required: false },
];
const PHOTO = { uri: "file:///cache/photo.jpg", width: 1600, height: 1200 };

let server, user, visits, device, planRoute;

beforeEach(async () => {
  server = await startStandIn();
  const { rows } = server;
  user = rows.users.add({ name: "Ana Souza", email: "ana@agency.test", role: "promoter" });
  const templateIds = [rows.saveTemplate({ name: "Shelf audit", steps: STEPS }).id];
  const stops = ["Mercado Sol", "Padaria Lua"].map((name, i) => ({
    storeId: rows.stores.add({ name, address: "Rua Augusta", lat: -23.56 + i / 100, lon: -46.65 })
      .id,
    templateIds,
    plannedArrival: `0${8 + i}:30`,
  }));
  planRoute = (offset) =>
    rows.addRoute({
      promoterId: user.id,
      date: addDays(rows.today(), offset),
      published: true,
      stops,
    }).visits;
  visits = planRoute(0);
  device = { ...fakeDevice(), apiUrl: server.url };
});
afterEach(() => server.stop());

const open = (path = "", answers = []) =>
  renderApp({ session: server.sessionOf(user), device, path, answers });
/** Waits until the control is enabled, which "Check out" is not at first. */
const press = async (name, role = "button") => {
  const control = (await screen.findAllByRole(role, { name, disabled: false })).at(-1);
  await fire(control, "press");
};
const expectHeld = (facts) =>
  waitFor(() => expect(server.rows.visits.need(visits[0].id)).toMatchObject(facts));

/** For a reply of a newer server, or one with only the fields that matter. */
const unchecked = (endpoint) => ({ ...endpoint, response: undefined });

/** Kills the app once its plan is stored, and opens it again with no signal. */
async function reopenOffline() {
  await waitFor(() => expect([...device.storage.values.values()].join()).toContain("Padaria Lua"));
  screen.unmount();
  device.online.set(false);
  device = { ...device, online: fakeDevice().online };
  return renderApp({ device, online: false });
}

describe("a visit", () => {
  test("is worked offline from Today, listed as unsent, and then held by the server", async () => {
    const { setOnline } = await open();
    await screen.findByText("Expected at 08:30 · 30 min");
    await setOnline(false);
    await press("Check in");

    await press("Check out");
    expect(screen.getByText("Tick this to check out.")).toBeVisible();
    await press("Shelf is tidy", "checkbox");
    await type("Shelf price", "1,2,3");
    await press("Check out");
    expect(screen.getByText(/^Enter a number from 0/)).toBeVisible();
    await type("Shelf price", "0");
    await press("Gallery");
    await press("Low", "radio");
    await press("Check out");
    await screen.findByText("1 of 2 finished");
    expect(screen.getByText("Offline – 7 changes waiting")).toBeVisible();

    await press("My visits", "tab");
    await press("Review");
    await screen.findByText("7 changes are safe on this phone");
    server.switches.failWith = 503;
    await setOnline(true);
    await screen.findAllByText("The server had a problem.");
    server.switches.failWith = 0;
    await press("Retry Mercado Sol");
    await screen.findByText("Everything is sent");
    await expectHeld({
      status: "done",
      answers: [
        { value: true },
        { value: [...server.rows.media.keys()] },
        { value: "Low" },
        { value: 0 },
      ],
    });

    await press("Back");
    await screen.findByText("Today · 1 done");
    await press(/Mercado Sol/);
    await screen.findByText("Received by the office");
    expect(screen.queryByRole("checkbox")).toBeNull();
  });

  test("reopens after a kill behind the gallery, with its text and its photo", async () => {
    await open();
    await press("Check in");
    await screen.findByText("Received by the office");
    await type("Notes", "Two facings short");
    device.photos.pick.mockReturnValue(new Promise(() => undefined));
    await press("Gallery");

    device.photos.recover.mockResolvedValue([PHOTO]);
    await reopenOffline();
    await screen.findByText("1 of 5 photos");
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Two facings short");
  });

  test("takes several photos in a row inside the app, and a kill loses none", async () => {
    await open();
    await press("Check in");
    await press("Camera");
    await press("Turn the torch on");
    expect(camera.props.enableTorch).toBe(true);
    camera.takePictureAsync.mockRejectedValueOnce(new Error("Failed to capture image"));
    await press("Take photo");
    await screen.findByText("That photo was not taken. Try again.");
    for (const count of [1, 2]) {
      await press("Take photo");
      await screen.findAllByText(`${count} of 5 photos`);
    }

    await reopenOffline();
    await screen.findByText("2 of 5 photos");
    await press("Camera");
    await screen.findByRole("button", { name: "Take photo", disabled: false });
    await act(async () => camera.props.onMountError({ message: "In use" }));
    await press("Use the camera app");
    await screen.findByText("3 of 5 photos");
  });

  test("says so when storage is full, and is skipped only with a reason", async () => {
    await open(`visit/${visits[0].id}`);
    await press("Check in");
    await screen.findByText("Received by the office");
    const writes = jest.spyOn(device.storage, "multiSet").mockRejectedValue(new Error("disk full"));
    await press("Shelf is tidy", "checkbox");
    await screen.findByText(/^Not saved: this phone's storage/);
    expect(screen.getByRole("checkbox")).not.toBeChecked();
    writes.mockRestore();

    await press("Skip stop");
    await press("Skip stop");
    await screen.findByText("Choose a reason.");
    await press("Store closed", "checkbox");
    await press("Skip stop");
    await expectHeld({ status: "skipped", skipReason: "Store closed" });
  });
});

describe("check-in", () => {
  test("is blocked without permission, and goes on after a visit to settings", async () => {
    device.position.locate.mockResolvedValueOnce({ status: "denied" });
    await open();
    await screen.findByText("Next stop · 1");
    AppState.addEventListener.mockClear();
    await press("Check in");
    await press("Open settings");
    expect(device.position.openSettings).toHaveBeenCalled();
    await expectHeld({ status: "pending" });

    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, heard]) => heard("active")),
    );
    await expectHeld({ status: "checked_in", flags: [] });
  });

  test("is offered without a position when no fix comes, but not when location is off", async () => {
    device.position.locate
      .mockResolvedValueOnce({ status: "services_off" })
      .mockResolvedValueOnce({ status: "no_fix" });
    await open();
    await press("Check in");
    await screen.findByText("Location is turned off");
    expect(screen.queryByText("Check in without a position")).toBeNull();
    await press("Try again");
    await press("Check in without a position");
    await expectHeld({ status: "checked_in", flags: ["no_position"] });

    await press("Back");
    await press(/Padaria Lua/);
    await screen.findByText(/^You are still checked in at Mercado Sol/);
    expect(screen.queryByText("Check in")).toBeNull();
  });
});

describe("Today", () => {
  test("opens on the day that a notice names, and has a visit left open on top", async () => {
    const [[left], [coming]] = [planRoute(-1), planRoute(1)];
    server.rows.editVisit(left.id, {
      status: "checked_in",
      checkInAt: `${left.date}T19:40:00.000Z`,
    });
    await open(`today?date=${coming.date}`);
    await screen.findByText("2 stops");
    expect(screen.getByRole("heading", { name: "Tomorrow" })).toBeVisible();

    await press("Back to today");
    await screen.findByText(/^You checked in yesterday at 16:40 and didn't check out/);
    expect(screen.getByText("Next stop · 1")).toBeVisible();
  });

  test("draws from the cache without waiting for a slow server", async () => {
    await open();
    const { setOnline } = await reopenOffline();
    await screen.findByText("0 of 2 finished");
    expect(server.sentTo(getToday)).toHaveLength(1);

    server.switches.slowMs = 300;
    await setOnline(true);
    await press("Check in");
    expect(screen.getByText("Saved, waiting to send")).toBeVisible();
    await screen.findByText("Received by the office");
  });

  test("does not say that there is no route when it only has not synced", async () => {
    await open();
    await screen.findByText("0 of 2 finished");
    const realNow = Date.now;
    const clock = jest.spyOn(Date, "now").mockImplementation(() => realNow() + DAY_MS);
    await reopenOffline();
    await screen.findByText(/^Not synced since/);
    expect(screen.queryByText("No route for today")).toBeNull();
    clock.mockRestore();
  });
});

test("My visits shows what it last loaded, on the next day and with no signal", async () => {
  server.rows.editVisit(visits[0].id, { status: "done" });
  await open("my-visits");
  await screen.findByText("Today · 1 done");
  await waitFor(() => expect([...device.storage.values.values()].join()).toContain("/visits"));
  const realNow = Date.now;
  const clock = jest.spyOn(Date, "now").mockImplementation(() => realNow() + DAY_MS);
  await reopenOffline();
  await press("My visits", "tab");
  await screen.findByText("Yesterday · 1 done");
  expect(screen.getByText(/^Last synced yesterday at /)).toBeVisible();
  clock.mockRestore();
});

test("My visits, first opened with no signal, has the past, today's sent work and what waits", async () => {
  server.rows.editVisit(planRoute(-1)[0].id, { status: "done" });
  const { setOnline } = await open();
  for (const signal of [true, false]) {
    await screen.findByText(/^Next stop/);
    await setOnline(signal);
    await press("Check in");
    await press("Skip stop");
    await press("Store closed", "checkbox");
    await press("Skip stop");
    await screen.findByText("Received by the office");
  }
  await press("My visits", "tab");
  await screen.findByText("Yesterday · 1 done");
  const [sent, waiting] = screen.getAllByRole("button", { name: /Store closed/ });
  expect(sent).toHaveTextContent(/^Mercado Sol.*Store closedSkipped$/);
  expect(waiting).toHaveTextContent(/^Padaria Lua.*Saved, waiting to send/);
});

test("My visits lists a day as it was worked, and counts apart what is still to send", async () => {
  const checkInAt = new Date(Date.now() - MINUTE_MS).toISOString();
  server.rows.editVisit(visits[1].id, { status: "done", checkInAt });
  const { setOnline } = await open("my-visits");
  await screen.findByText("Today · 1 done");
  await press("Today", "tab");
  await screen.findByText("Next stop · 1");
  await setOnline(false);
  await press("Check in");
  await press("Shelf is tidy", "checkbox");
  await type("Shelf price", "3");
  await press("Check out");
  await press("My visits", "tab");
  await screen.findByText("Today · 1 done · 1 to send");
  const [first] = screen.getAllByRole("button", { name: /Rua Augusta/ });
  expect(first).toHaveTextContent(/^Padaria Lua/);
});

test("Try again also asks for the screen's other failed data", async () => {
  server.switches.failWith = 503;
  const { services } = await open("my-visits");
  await screen.findByText("This didn't load");
  await waitFor(() => expect(services.queries.client.isFetching()).toBe(0));
  server.switches.failWith = 0;
  await press("Try again");
  await screen.findByText("No visits in this month");
  await waitFor(() => expect([...device.storage.values.values()].join()).toContain("Padaria Lua"));
});

test("an open visit counts its minutes in store", async () => {
  await open();
  await press("Check in");
  await expectHeld({ status: "checked_in" });
  const realNow = Date.now;
  const clock = jest.spyOn(Date, "now").mockImplementation(() => realNow() + 2 * MINUTE_MS);
  expect(await screen.findByText(/^Checked in .* · 2 min in store$/)).toBeVisible();
  clock.mockRestore();
});

test("a link to a visit that is gone leads back, with nothing to retry", async () => {
  await open("visit/00000000-0000-4000-8000-00000000dead");
  await screen.findByText("Not found");
  expect(screen.queryByText("Try again")).toBeNull();
  await press("Back");
  expect(await screen.findByText("Next stop · 1")).toBeVisible();
});

describe("receipts", () => {
  test("another account's work, and typed text, each keep the app from saying that all is sent", async () => {
    const { services, setOnline } = await open();
    await press("Check in");
    await screen.findByText("Received by the office");
    await type("Shelf price", "1,2,3");
    await press("Menu");
    await press("Unsent work", "menuitem");
    await screen.findByText("Unfinished");
    expect(screen.queryByText("Everything is sent")).toBeNull();

    await setOnline(false);
    await act(() => services.session.signOut());
    await setOnline(true);
    const other = server.rows.users.add({ name: "Bia", email: "b@agency.test", role: "promoter" });
    await act(() => services.session.begin(server.sessionOf(other)));
    await screen.findByText("Another account's work is still on this phone");
    await press("Menu");
    await press("Unsent work", "menuitem");
    await screen.findByText("All of your own work is sent");
    expect(screen.queryByText(/^No work is left/)).toBeNull();
  });

  test("a finished route does not promise to send what was refused", async () => {
    const error = { code: "not_yours", message: "This visit is not yours." };
    const refuse = ({ clientId }) => ({ clientId, status: "refused", error });
    server.rows.editVisit(visits[1].id, { status: "done" });
    const { services } = await open("", [
      [sync, ({ body }) => ({ results: body.changes.map(refuse), visits: [] })],
    ]);
    await press("Check in");
    await screen.findByText("Not sent: needs you");
    server.rows.editVisit(visits[0].id, { status: "done" });
    await press("Back");
    await act(() => services.queries.invalidate());
    await screen.findByText(/^Some of your work was not accepted/);

    await press("Review");
    await press("Dismiss");
    await screen.findByText("Dismiss “Check-in”?");
    await press("Dismiss");
    expect(await screen.findByText("Everything is sent")).toBeVisible();
  });

  test("what can never be sent is given up only after a question", async () => {
    await open();
    await press("Check in");
    jest.spyOn(device.photoFiles, "uriOf");
    await act(async () => device.online.set(false));
    await press("Gallery");
    await screen.findByText("1 of 5 photos");
    await device.photoFiles.remove(device.photoFiles.uriOf.mock.calls[0][0]);
    await act(async () => device.online.set(true));
    await screen.findByText("Not sent: needs you");
    await press("Back");
    await press("Review");
    await press("Give up");
    await screen.findByText(/^It is deleted from this phone for good/);
    await press("Give up");
    expect(await screen.findByText("Everything is sent")).toBeVisible();
  });

  test("a door document that a short drop cut off is fetched again", async () => {
    const id = "00000000-0000-4000-8000-0000000000d1";
    const letter = { id, title: "Entry letter", fileUrl: `/media/${id}`, mime: "image/png" };
    const page = { items: [{ ...letter, neededAtDoor: true, expiresAt: null }], nextCursor: null };
    const download = jest
      .fn(async () => new ArrayBuffer(8))
      .mockRejectedValueOnce(new Error("Cut"));
    await open("", [
      [unchecked(listDocuments), page],
      [downloadMedia, download],
    ]);
    await waitFor(async () => expect(await device.fileShelf.names(user.id)).toHaveLength(1));
    expect(download).toHaveBeenCalledTimes(2);
  });
});

/** Opens the app, and then has the server give a plan with these steps and `more`. */
async function openWithSteps(steps, more, answers = []) {
  const { services, server: front } = await open("", answers);
  await screen.findByText("Next stop · 1");
  const plan = services.queries.client.getQueryData(queryKeyOf(getToday));
  front.answer(unchecked(getToday), {
    ...plan,
    templates: [{ ...plan.templates[0], steps }],
    ...more,
  });
  await act(() => services.queries.invalidate());
}

test("a newer server's step and its request for an update are told, and stop no check-out", async () => {
  const video = { id: "film", label: "Film the aisle", type: "video", required: true };
  await openWithSteps([video], { minAppVersion: "99.0.0" });
  await screen.findByText(/^The office asks for a newer Shelftrail/);
  await act(async () => device.online.set(false));
  await press("Check in");
  await screen.findByText(/^This step needs a newer Shelftrail/);
  await press("Check out");
  expect(await screen.findByText("Checked out of Mercado Sol")).toBeVisible();
});

test("a scanned barcode finds its product, whatever its leading zeros", async () => {
  const items = ["7891000100103", "012345678905"].map((ean, i) => ({
    id: `00000000-0000-4000-8000-00000000000${i}`,
    name: `Coffee ${i}`,
    ean,
    code: null,
    category: null,
    chains: [],
    competitor: false,
  }));
  await openWithSteps(
    [{ id: "shelf", label: "Shelf", type: "products", required: true, fields: ["present"] }],
    { productLists: [{ brandId: null, stamp: "1" }] },
    [[getShelfList, { items }]],
  );
  await waitFor(async () => expect(await device.fileShelf.names(user.id)).not.toEqual([]));
  await press("Check in");
  await press("Check the products");
  await press("Scan a barcode");
  await act(async () => camera.props.onBarcodeScanned({ data: "96385074" }));
  await screen.findByText("That barcode is not on this list.");
  await act(async () => camera.props.onBarcodeScanned({ data: "0012345678905" }));
  expect(screen.getByText("Coffee 1")).toBeVisible();
  expect(screen.queryByText("Coffee 0")).toBeNull();
});

test("My visits asks for calendar months, and counts today's work in this one alone", async () => {
  server.rows.editVisit(visits[0].id, { status: "done" });
  const app = await open("my-visits", [[listVisits, { items: [], nextCursor: null }]]);
  await screen.findByText("Today · 1 done");
  await fire(screen.getAllByRole("radio")[0], "press");
  await screen.findByText("No visits in this month");

  const firstOf = (day) => `${day.slice(0, 8)}01`;
  const ranges = app.server.sentTo(listVisits).map(({ query }) => `${query.from} ${query.to}`);
  const ends = [visits[0].date, addDays(firstOf(visits[0].date), -1)];
  expect(new Set(ranges)).toEqual(new Set(ends.map((end) => `${firstOf(end)} ${end}`)));
});

describe("leaving", () => {
  async function checkInOffline() {
    const app = await open();
    await screen.findByText("Next stop · 1");
    await app.setOnline(false);
    await press("Check in");
    await press("Back");
    await press("Profile", "tab");
    return app;
  }

  test("sign-out warns of unsent work, keeps it, and sends it at the next sign-in", async () => {
    const { services, setOnline } = await checkInOffline();
    await press("Sign out");
    await screen.findByText(/^1 change has not reached the office/);
    await press("Cancel");
    expect(services.session.current()).not.toBeNull();

    await press("Sign out");
    await screen.findByText("Sign out with unsent work?");
    await press("Sign out");
    await screen.findByLabelText("Password");
    await setOnline(true);
    await expectHeld({ status: "pending" });

    await act(() => services.session.begin(server.sessionOf(user)));
    await expectHeld({ status: "checked_in" });
  });

  test("sign-out with nothing unsent asks only while offline", async () => {
    const { setOnline } = await open("profile");
    await setOnline(false);
    await press("Sign out");
    await screen.findByText("Sign out while offline?");
    await press("Cancel");
    await setOnline(true);
    await press("Sign out");
    expect(await screen.findByLabelText("Password")).toBeVisible();
  });

  test("an account cannot be deleted until its work is sent", async () => {
    const { setOnline } = await checkInOffline();
    await press("Delete my account");
    await screen.findByText(/^1 change has not been sent/);
    const button = () => screen.getByRole("button", { name: "Delete my account" });
    expect(button()).toBeDisabled();

    await setOnline(true);
    await waitFor(() => expect(button()).toBeEnabled());
    await expectHeld({ status: "checked_in" });
  });
});
