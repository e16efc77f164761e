import { afterEach, beforeEach, expect, jest, test } from "@jest/globals";
import native from "@react-native-community/netinfo/src/internal/nativeInterface";
import { Platform } from "react-native";
import { createOnlineService } from "../../services/onlineService";

// The library itself runs, over a phone and a server that the test controls.
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/src"),
);
jest.mock("@react-native-community/netinfo/src/internal/nativeInterface", () => ({
  configure() {},
  getCurrentState: jest.fn(),
  eventEmitter: { addListener: jest.fn(() => ({ remove() {} })) },
}));

/** Only Android has an opinion of its own on whether a network reaches the internet. */
function network(isConnected, opinion = isConnected) {
  const state = { isConnected, ...(Platform.OS === "android" && { isInternetReachable: opinion }) };
  native.getCurrentState.mockResolvedValue(state);
  return state;
}
const serverAnswers = (status) => (globalThis.fetch = jest.fn(async () => ({ status })));
const settle = () => jest.advanceTimersByTimeAsync(0);

async function start() {
  const online = createOnlineService("https://api.agency.test");
  await settle();
  return online;
}

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test("a network that reaches our server is online, whatever the system thinks of it", async () => {
  network(true);
  const probe = serverAnswers(204);
  const online = await start();
  expect(probe).toHaveBeenCalledWith("https://api.agency.test/health", expect.anything());

  native.eventEmitter.addListener.mock.lastCall[1](network(true, false));
  await settle();
  expect(online.isOnline()).toBe(true);
});

test("a Wi-Fi login page is offline until it lets our server through", async () => {
  network(true);
  serverAnswers(200);
  const online = await start();
  expect(online.isOnline()).toBe(false);
  serverAnswers(204);
  await jest.advanceTimersByTimeAsync(5000);
  expect(online.isOnline()).toBe(true);
});

test("an app that slept finds the signal that came back, and gives up when none did", async () => {
  network(false);
  serverAnswers(204);
  const online = await start();
  await Promise.all([online.wake(), jest.advanceTimersByTimeAsync(10_000)]);
  expect(online.isOnline()).toBe(false);

  network(true);
  await online.wake();
  expect(online.isOnline()).toBe(true);
});
