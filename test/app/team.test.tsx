import { beforeEach, describe, expect, jest, test } from "@jest/globals";
import { badgeUnknown, checkBadge, getMyBadge } from "@shelftrail/domain/api/badges";
import { listBrands } from "@shelftrail/domain/api/brands";
import { updateCompany } from "@shelftrail/domain/api/company";
import { listedVisit, listVisits } from "@shelftrail/domain/api/history";
import { makeAccessLink } from "@shelftrail/domain/api/membership";
import { accountInactive, serverFault } from "@shelftrail/domain/api/problems";
import { getProfile } from "@shelftrail/domain/api/profile";
import { getPromoterStatement } from "@shelftrail/domain/api/statements";
import { listChains } from "@shelftrail/domain/api/stores";
import { tolerant } from "@shelftrail/domain/api/tolerant";
import {
  emailTaken,
  getTeamSummary,
  getUser,
  inviteUser,
  listUsers,
  updateUser,
} from "@shelftrail/domain/api/users";
import { act, screen, waitFor } from "@testing-library/react-native";
import * as Brightness from "expo-brightness";
import { Camera } from "expo-camera";
import { setStringAsync } from "expo-clipboard";
import { AppState, Platform, Share } from "react-native";
import { pageOf } from "./support/places";
import { aUser, COMPANY, renderApp } from "./support/renderApp";
import { fire, press, type } from "./support/user";

jest.mock("expo-brightness", () => {
  const display = { level: 0.3, automatic: true };
  return {
    display,
    getBrightnessAsync: async () => display.level,
    setBrightnessAsync: async (level) => Object.assign(display, { level, automatic: false }),
    restoreSystemBrightnessAsync: async () =>
      Object.assign(display, { level: 0.3, automatic: true }),
  };
});
jest.mock("expo-camera", () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
  CameraView: "CameraView",
}));

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const BADGE = {
  id: "K7M3XA9C",
  issuedAt: "2026-03-11",
  validUntil: "2099-03-11",
  status: "valid",
  userId: aUser("promoter").id,
  token: "2099-03-11.signature",
  name: "Marina Duarte",
  role: "promoter",
  photoUrl: null,
  companyName: COMPANY.name,
  qr: "https://trade.example/door/K7M3XA9C?token=2099-03-11.signature",
  checkedAt: "2026-03-11T13:00:00.000Z",
};

describe("the badge", () => {
  const openBadge = (badge = BADGE) =>
    renderApp({ role: "promoter", path: "badge", answers: [[getMyBadge, badge]] });
  const expectLevel = (level) => waitFor(() => expect(Brightness.display.level).toBe(level));
  const turnApp = (state) =>
    act(async () => {
      for (const [event, listener] of AppState.addEventListener.mock.calls)
        if (event === "change") listener(state);
    });
  beforeEach(() => void AppState.addEventListener.mockClear());

  test("is at full brightness only while it is in front", async () => {
    await openBadge();
    await screen.findByText(BADGE.id);
    await expectLevel(1);
    await turnApp("background");
    await expectLevel(0.3);
    await turnApp("active");
    await turnApp("active");
    await expectLevel(1);
    await press("Today", "tab");
    await expectLevel(0.3);
    expect(Brightness.display.automatic).toBe(Platform.OS === "android");
  });

  test("outlasts a failed refetch, but not its holder's deactivation", async () => {
    const { server, services } = await openBadge();
    async function refetchWith(problem) {
      for (const endpoint of [getMyBadge, getProfile])
        server.answer(endpoint, () => Promise.reject(problem()));
      await act(() => services.queries.invalidate([getMyBadge.path]));
    }
    await screen.findByText("Valid");
    await refetchWith(serverFault);
    expect(screen.getByText("Verified as of Mar 11, 2026, 10:00")).toBeTruthy();
    await refetchWith(accountInactive);
    await waitFor(() => expect(screen.queryAllByText("Valid")).toHaveLength(0));
  });

  test("expires by the phone's own calendar", async () => {
    await openBadge({ ...BADGE, validUntil: "2020-01-01" });
    expect(await screen.findByText("Expired")).toBeTruthy();
  });

  test("is checked by scanning or by id, and an old verdict never answers a new check", async () => {
    const { server, setOnline } = await renderApp({
      role: "promoter",
      path: "badge-check",
      answers: [[checkBadge, BADGE]],
    });
    jest.spyOn(Camera, "requestCameraPermissionsAsync").mockResolvedValueOnce({ granted: false });
    await press("Scan a QR code");
    await screen.findByText("Open settings");
    await press("Close");

    await press("Scan a QR code");
    const camera = await waitFor(() => screen.UNSAFE_getByType("CameraView"));
    await fire(camera, "barcodeScanned", { data: "https://menu.example" });
    await screen.findByText("This QR code is not a Shelftrail badge.");
    await fire(camera, "barcodeScanned", { data: BADGE.qr });
    await screen.findByText("Valid");
    expect(server.sentTo(checkBadge)[0]).toMatchObject({
      params: { id: BADGE.id },
      query: { token: "2099-03-11.signature" },
    });

    await press("Check");
    await screen.findByText("Valid");
    await setOnline(false);
    await press("Check");
    await screen.findByText("You're offline");
    server.answer(checkBadge, () => Promise.reject(badgeUnknown()));
    await setOnline(true);
    await screen.findByText("Not found");
  });
});

describe("the team", () => {
  const renata = aUser("promoter", {
    id: "00000000-0000-4000-8000-0000000000b2",
    name: "Renata Lopes",
    supervisorName: null,
    version: 4,
    badge: { ...BADGE, status: "expired" },
  });
  const oldVisit = tolerant(listedVisit).parse({
    ...{ id: COMPANY.id, storeId: COMPANY.id, promoterId: renata.id, promoterName: renata.name },
    ...{ date: "2020-02-03", status: "done", shownStatus: "done" },
    ...{ storeName: "Mercado Sol", storeAddress: "", seq: 1, plannedMin: 30, revision: 1 },
    ...{ photosTaken: 0, photosReceived: 0 },
  });
  const answers = [
    [
      listUsers,
      ({ query }) => ({
        items: query.role ? [] : [aUser("admin", { supervisorName: null, badge: null }), renata],
        nextCursor: null,
      }),
    ],
    [
      getTeamSummary,
      { status: { active: 2, pending: 0, inactive: 0 }, attention: { photo: 0, badge: 1 } },
    ],
    [getUser, renata],
    [listVisits, pageOf(oldVisit)],
    ...[listBrands, listChains].map((list) => [list, pageOf()]),
    [updateUser, ({ body }) => ({ ...renata, ...body })],
    [inviteUser, () => Promise.reject(emailTaken())],
  ];

  test("a supervisor opens a promoter and saves only what they changed", async () => {
    const { server } = await renderApp({ role: "supervisor", path: "team", answers });
    await screen.findByText("1 badge to renew");
    await press(/Renata Lopes/);
    await press("Sat", "checkbox");
    expect(screen.queryAllByRole("button", { name: /^(More actions|Renew)$/ })).toHaveLength(0);
    await press("Save");
    await waitFor(() =>
      expect(server.sentTo(updateUser)[0]?.body).toEqual({ workDays: [1, 2, 3, 4, 5], version: 4 }),
    );
  });

  test("a promoter's page leads to a history that holds their last visit, however old", async () => {
    const { server } = await renderApp({ role: "supervisor", path: `team/${renata.id}`, answers });
    await screen.findByText("Mercado Sol");
    await press("Visit history");
    await screen.findByRole("button", { name: "Export" });
    expect(server.sentTo(listVisits).at(-1).query).toMatchObject({
      promoterId: renata.id,
      from: "2020-02-03",
    });
  });

  test("a refused invitation keeps what was typed", async () => {
    await renderApp({ role: "admin", path: "team/invite", answers });
    await type("Name", "Renata Lopes");
    await type("E-mail", "renata@vitrine.test");
    await press("Send invitation");
    await screen.findByText(emailTaken().message);
    expect(screen.getByDisplayValue("Renata Lopes")).toBeTruthy();
  });

  test("someone with only a phone gets a link through the share sheet or the clipboard", async () => {
    const url = "https://trade.example/app/invite?code=abc";
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    const { server } = await renderApp({ role: "admin", path: "team/invite", answers });
    server.answer(inviteUser, ({ body }) => ({ ...renata, ...body }));
    server.answer(makeAccessLink, { url, expiresAt: "2026-03-18T13:00:00.000Z" });
    await press("Send invitation");
    await screen.findByText("Give an e-mail or a phone number.");
    await type("Name", "Renata Lopes");
    await type("Phone", "(11) 98765-4321");
    await press("Invite with a link");
    await press("Share");
    await press("Copy link");
    await screen.findByText("Copied");
    expect(share.mock.calls[0][0].message).toContain(`(11) 98765-4321.\n${url}`);
    expect(setStringAsync).toHaveBeenCalledWith(url);
    expect(server.sentTo(makeAccessLink)).toHaveLength(1);
  });

  test("a speed table is checked before it is saved", async () => {
    let company = COMPANY;
    const { services } = await renderApp({
      role: "admin",
      path: "company",
      answers: [
        [
          getProfile,
          () => ({ user: aUser("admin"), company, emailProven: true, needsCurrentPassword: true }),
        ],
        [updateCompany, ({ body }) => (company = { ...company, ...body })],
      ],
    });
    await press("See and change the speeds");
    await type("Car, row 1: Up to", "40");
    await press("Save");
    await screen.findByText(/Distances must rise/);
    await type("Car, row 1: Up to", "3.5");
    await press("Remove Car, row 2");
    await press("Add a row: On foot");
    await press("Save");
    await waitFor(() =>
      expect(services.session.current().company.speeds).toMatchObject({
        car: [{ upToKm: 3.5 }, { upToKm: null, kmh: 50 }],
        walk: [{ upToKm: 2, kmh: 4 }, { upToKm: null }],
      }),
    );
  });
});

test("a promoter's statement, with a voided task and its reason, opens again with no signal", async () => {
  const { id, name } = aUser("promoter");
  const day = {
    days: 1,
    absentDays: 0,
    visitsDone: 3,
    visitsVoided: 1,
    minutesInStore: 90,
    unknownTimes: 0,
    km: 4.45,
    amountCents: 4001,
  };
  const statement = {
    ...day,
    ...{ month: "2026-02", ended: true, closedAt: null, currency: "BRL" },
    ...{ promoterId: id, promoterName: name, distanceBasis: "straight", adjustments: null },
    rates: { visitCents: 1800, kmCents: 90 },
    byDay: [{ ...day, date: "2026-02-19", adjustment: false }],
    voidedTasks: [
      {
        visitId: id,
        templateId: id,
        date: "2026-02-19",
        storeName: "Sol",
        task: "Shelf",
        note: "Old photo",
      },
    ],
  };
  const path = `month/2026-02/promoter/${id}`;
  const { device } = await renderApp({
    role: "promoter",
    path,
    answers: [[getPromoterStatement, statement]],
  });
  await screen.findByText("R$40.01");
  const { storage, secrets } = device;
  await waitFor(() => expect([...storage.values.values()].join()).toContain("Old photo"));

  screen.unmount();
  await renderApp({ path, online: false, device: { storage, secrets } });
  await screen.findByText("R$40.01");
  expect(screen.getByText("“Old photo”")).toBeTruthy();
});
