import { afterEach, jest } from "@jest/globals";
import { getProfile } from "@shelftrail/domain/api/profile";
import { DEFAULT_SPEEDS } from "@shelftrail/domain/api/speeds";
import { act, render, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { App } from "../../../App";
import { i18n } from "../../../locales";
import { ADDRESSES } from "../../../navigation/addresses";
import { screenOf } from "../../../navigation/screens";
import { createServices } from "../../../services";
import { fakeDevice } from "./fakeDevice";
import { fakeServer } from "./fakeServer";

// Jest compiles a screen when it is first loaded, which must not use up a test's time.
for (const { name } of ADDRESSES) screenOf(name);

export const COMPANY = {
  id: "00000000-0000-4000-8000-0000000000c0",
  name: "Vitrine Trade",
  timezone: "America/Sao_Paulo",
  createdAt: "2026-01-05T12:00:00.000Z",
  speeds: DEFAULT_SPEEDS,
  holidays: [],
  currency: "BRL",
  notDoneReasons: [],
  refusedEntryReason: null,
  mealBreak: null,
  weeklyLimitMin: null,
  unplannedVisits: true,
  version: 1,
};

export const aUser = (role, fields = {}) => ({
  id: "00000000-0000-4000-8000-0000000000a1",
  companyId: COMPANY.id,
  name: "Marina Duarte",
  email: "marina@vitrine.test",
  role,
  status: "active",
  photoUrl: null,
  pendingPhotoUrl: null,
  supervisorId: null,
  language: "en",
  homeLat: null,
  homeLon: null,
  travelMode: "car",
  shiftStart: "08:00",
  shiftEnd: "18:00",
  workDays: [1, 2, 3, 4, 5, 6],
  lastContactAt: null,
  phone: null,
  mealBreak: null,
  weeklyLimitMin: null,
  lateNotices: true,
  erasedAt: null,
  version: 1,
  ...fields,
});

const running = [];

afterEach(async () => {
  for (const { online, session } of running.splice(0)) {
    online.set(false);
    await session.signOut();
  }
});

/**
 * The whole app on a fake phone, opened by a link to `path`. It is signed in with `role`, `user`
 * or a whole `session`, or not at all. See `fakeServer` for `answers`.
 */
export async function renderApp({
  role = undefined,
  user = role && aUser(role),
  session = user && { accessToken: "access", refreshToken: "refresh", user, company: COMPANY },
  path = "",
  answers = [],
  online = true,
  device: overrides = {},
} = {}) {
  const device = { ...fakeDevice(), ...overrides };
  const profile = () => ({
    ...services.session.current(),
    emailProven: true,
    needsCurrentPassword: true,
  });
  const server = fakeServer(
    device.apiUrl ? answers : [[getProfile, profile], ...answers],
    device.online.isOnline,
  );
  device.online.set(online);
  const services = createServices({ ...device, adapter: server.adapter });
  running.push(services);
  // The timers that forget old answers would keep Jest running for minutes.
  services.queries.client.setQueryDefaults([], { gcTime: Infinity });
  const defaults = services.queries.client.getDefaultOptions();
  services.queries.client.setDefaultOptions({
    ...defaults,
    mutations: { ...defaults.mutations, gcTime: Infinity },
  });

  await i18n.changeLanguage("en");
  if (session) await services.session.begin(session);
  jest.spyOn(Linking, "getInitialURL").mockReturnValue(`shelftrail://${path}`);
  render(<App services={services} />);
  await screen.findAllByRole("button");

  return {
    services,
    device,
    server,
    setOnline: (next) => act(async () => device.online.set(next)),
  };
}
