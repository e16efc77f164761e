import { expect, jest, test } from "@jest/globals";
import { refreshSession, signOut } from "@shelftrail/domain/api/accounts";
import { noSession, serverFault } from "@shelftrail/domain/api/problems";
import { getProfile } from "@shelftrail/domain/api/profile";
import { waitFor } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { Linking } from "react-native";
import { createServices } from "../../services";
import { realDevice } from "../../services/device";
import { fakeDevice } from "./support/fakeDevice";
import { fakeServer } from "./support/fakeServer";
import { aUser, COMPANY } from "./support/renderApp";

jest.mock("expo-notifications", () => ({ setNotificationHandler() {} }));
jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 7,
  setItemAsync: jest.fn(),
}));

const USERS = { ana: aUser("supervisor"), bia: aUser("supervisor", { id: COMPANY.id }) };
const PROFILE = {
  user: USERS.ana,
  company: COMPANY,
  emailProven: true,
  needsCurrentPassword: true,
};

const sessionOf = (name, turn = 1) => ({
  accessToken: `${name}-access-${turn}`,
  refreshToken: `${name}-refresh-${turn}`,
  user: USERS[name],
  company: COMPANY,
});
const onlyRenewed = ({ headers }) =>
  headers.Authorization.endsWith("-2") ? PROFILE : Promise.reject(noSession());
const contentOf = (store) => [...store.values.values()].join();

async function start(device = fakeDevice()) {
  const server = fakeServer(
    [
      [getProfile, onlyRenewed],
      [refreshSession, sessionOf("ana", 2)],
      [signOut, undefined],
    ],
    device.online.isOnline,
  );
  const services = createServices({ adapter: server.adapter, ...device });
  await services.session.restore();
  await services.queries.restored();
  return { ...services, server, device };
}

async function signedIn(device = undefined) {
  const app = await start(device);
  await app.session.begin(sessionOf("ana"));
  await app.queries.restored();
  return app;
}

test("many refused requests share one refresh, and tokens stay in the secure store", async () => {
  const { api, server, storage, secrets } = await signedIn();
  await Promise.all([1, 2, 3].map(() => api.call(getProfile)));
  expect(server.sentTo(refreshSession)).toHaveLength(1);
  expect(contentOf(secrets)).toContain("ana-refresh-2");
  expect(contentOf(storage)).not.toMatch(/access|refresh/);
});

test.each([new Error("lost"), serverFault()])(
  "a refresh that ends in %s signs nobody out",
  async (failure) => {
    const { api, server } = await signedIn();
    server.answer(refreshSession, () => Promise.reject(failure));
    await expect(api.call(getProfile)).rejects.toThrow("No answer");
    server.answer(refreshSession, sessionOf("ana", 2));
    await expect(api.call(getProfile)).resolves.toEqual(PROFILE);
  },
);

test.each([200, 401])("a Wi-Fi login page with status %i is no answer", async (status) => {
  const adapter = async () => ({
    status,
    headers: { "content-type": "text/html" },
    data: "<html>",
  });
  const { api, session } = await signedIn({ ...fakeDevice(), adapter });
  await expect(api.call(getProfile)).rejects.toMatchObject({ reason: "foreign" });
  expect(session.current()).not.toBeNull();
});

test("a locked keychain signs nobody out", async () => {
  const { api, secrets } = await start((await signedIn()).device);
  jest.spyOn(secrets, "getItem").mockRejectedValueOnce(new Error("locked"));
  await expect(api.call(getProfile)).rejects.toThrow("locked");
  await expect(api.call(getProfile)).resolves.toEqual(PROFILE);
});

test("a reinstalled app drops the tokens that the keychain kept", async () => {
  const { secrets } = await signedIn();
  await start({ ...fakeDevice(), secrets });
  expect(contentOf(secrets)).toBe("");
});

test("a request is never repeated as the next user", async () => {
  const { api, server, session } = await signedIn();
  server.answer(getProfile, async () => {
    await session.begin(sessionOf("bia", 2));
    throw noSession();
  });
  await expect(api.call(getProfile)).rejects.toMatchObject({ status: 401 });
  expect(server.sentTo(getProfile)).toHaveLength(1);
  expect(session.current().user.id).toBe(USERS.bia.id);
});

test("a sign-out with no signal reaches the server later", async () => {
  const { online, server, session, secrets } = await signedIn();
  online.set(false);
  await session.signOut();
  expect(session.current()).toBeNull();
  online.set(true);
  await waitFor(() => expect(contentOf(secrets)).toBe(""));
  expect(server.sentTo(signOut)).toMatchObject([{ body: { refreshToken: "ana-refresh-1" } }]);
});

test("a kept query outlives a failed refetch and a restart, and only its user's sign-out clears it", async () => {
  const { queries, storage, device } = await signedIn();
  const ask = (name, queryFn, persist = true) =>
    queries.client.prefetchQuery({
      queryKey: [name],
      queryFn,
      staleTime: 0,
      gcTime: Infinity,
      meta: { persist },
    });
  await ask("badge", () => "the badge");
  await ask("stores", () => "the stores", false);
  await ask("badge", () => Promise.reject(new Error("lost")));
  await ask("route", () => "the route");
  await waitFor(() => expect(contentOf(storage)).toContain("the route"));
  await storage.setItem("shelftrail.cache.bia", "another's");

  const again = await start(device);
  const kept = ["badge", "stores", "route"].map((name) =>
    again.queries.client.getQueryData([name]),
  );
  expect(kept).toEqual(["the badge", undefined, "the route"]);
  await again.session.signOut();
  expect(contentOf(storage)).toBe("another's");
  expect(again.queries.client.getQueryData(["badge"])).toBeUndefined();
});

test("a link that signed somebody in is not followed again when Android revives the app", async () => {
  const link = jest.spyOn(Linking, "getInitialURL").mockResolvedValue("shelftrail://invite?code=a");
  const { launchLink, session, device } = await start();
  expect(await launchLink()).toBe("shelftrail://invite?code=a");
  expect(await (await start(device)).launchLink()).toBe("shelftrail://invite?code=a");
  await session.begin(sessionOf("ana"));

  expect(await (await start(device)).launchLink()).toBeNull();
  link.mockResolvedValue("shelftrail://magic?code=b");
  expect(await (await start(device)).launchLink()).toBe("shelftrail://magic?code=b");
});

test("an app with a PIN opens locked even when storage cannot say that it has one", async () => {
  const first = await signedIn();
  await first.lock.setPin("1234");
  const { lock, storage } = await start(first.device);
  jest.spyOn(storage, "getItem").mockRejectedValueOnce(new Error("disk"));
  await lock.restore();
  expect(lock.state().locked).toBe(true);
});

test("sign-out takes the user's notices off the phone", async () => {
  const { session, push } = await signedIn({ ...fakeDevice(), push: { clearNotices: jest.fn() } });
  await session.signOut();
  expect(push.clearNotices).toHaveBeenCalledTimes(1);
});

test("the real device keeps tokens readable while it is locked", async () => {
  const { secrets } = realDevice("https://api.agency.test");

  await secrets.setItem("key", "value");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("key", "value", { keychainAccessible: 7 });
});
