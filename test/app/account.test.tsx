import { expect, jest, test } from "@jest/globals";
import * as accounts from "@shelftrail/domain/api/accounts";
import { uploadMedia } from "@shelftrail/domain/api/media";
import { accountInactive, noSession } from "@shelftrail/domain/api/problems";
import { changePassword, getProfile, updateProfile } from "@shelftrail/domain/api/profile";
import { act, screen, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import { createPushService } from "../../services/pushService";
import { aUser, COMPANY, renderApp } from "./support/renderApp";
import { fire, press, see, type } from "./support/user";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getExpoPushTokenAsync: jest.fn(async () => ({ data: "ExponentPushToken[abc]" })),
  getLastNotificationResponse: () => ({
    notification: { request: { content: { data: { path: "profile/password" } } } },
  }),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  addNotificationReceivedListener: () => ({ remove() {} }),
}));

const SESSION = {
  accessToken: "access",
  refreshToken: "refresh",
  user: aUser("supervisor"),
  company: COMPANY,
};

const refusing = (problem) => () => Promise.reject(problem);
async function enterPin(pin) {
  for (const digit of pin) await fire(screen.getByText(digit), "press");
}
function restart({ storage, secrets }, options = {}) {
  screen.unmount();
  return renderApp({ path: "profile", device: { storage, secrets }, ...options });
}

test("sign-in offers a retry, asks which workspace, and then follows the link that led to it", async () => {
  const { server, device } = await renderApp({
    path: "profile",
    answers: [[accounts.signIn, refusing(new Error("lost"))]],
  });
  await type("E-mail or phone", " Marina@Vitrine.test");
  await type("Password", "secret");
  await press("Sign in");
  await see(/Check your connection and try again/);
  expect(server.sentTo(accounts.signIn)[0].timeoutMs).toBe(10_000);

  const workspaces = [{ id: COMPANY.id, name: COMPANY.name }];
  server.answer(accounts.signIn, ({ body }) =>
    body.companyId ? SESSION : Promise.reject(accounts.chooseWorkspace({ workspaces })),
  );
  await press("Sign in");
  await press(COMPANY.name);
  await see("Change password");
  expect(server.sentTo(accounts.signIn).at(-1).body).toEqual({
    email: "marina@vitrine.test",
    password: "secret",
    companyId: COMPANY.id,
  });

  await restart(device, { online: false });
  await see("marina@vitrine.test");
  await see("Offline");
});

test("a pending user's magic link leads to a first password", async () => {
  const { server } = await renderApp({
    path: "magic?code=first",
    answers: [
      [accounts.redeemMagicLink, { mustSetPassword: true, code: "second" }],
      [accounts.setPassword, SESSION],
    ],
  });
  expect(server.sentTo(accounts.redeemMagicLink)).toEqual([]);
  await press("Sign in");
  await see("Choose your password");
  await type("Password", "long enough");
  await press("Save and sign in");
  await screen.findByRole("tab", { name: "Dashboard", selected: true });
  expect(server.sentTo(accounts.setPassword)[0].body.code).toBe("second");
});

test.each([
  ["new-workspace", undefined, "Company name"],
  ["confirm?code=abc", undefined, "Confirm e-mail"],
  ["profile/delete", "admin", "If you are the only admin"],
  ["more", "admin", "Company settings"],
])("%s draws", async (path, role, text) => {
  await renderApp({ path, role });
  await see(text);
});

test("a link to another role's screen leads home", async () => {
  await renderApp({ role: "promoter", path: "team" });
  expect(await screen.findByRole("tab", { name: "Today", selected: true })).toBeOnTheScreen();
});

test("Profile changes the password, the photo and the language", async () => {
  let user = aUser("promoter");
  const url = `/media/${user.id}`;
  const { server } = await renderApp({
    user,
    path: "profile/password",
    answers: [
      [changePassword, undefined],
      [uploadMedia, { id: user.id, url, mime: "image/jpeg" }],
      [
        updateProfile,
        ({ body: { language = "en" } }) => (user = { ...user, language, pendingPhotoUrl: url }),
      ],
    ],
  });
  await type("New password", "the new one");
  await press("Save");
  await see("Enter your current password.");
  await type("Current password", "the old one");
  await press("Save");
  await press("Add a photo");
  await press("Camera");
  await see("New photo sent");
  await press("Português", "radio");
  await see("Alterar senha");
  expect(server.sentTo(changePassword)[0].body).toEqual({
    currentPassword: "the old one",
    password: "the new one",
  });
  expect(server.sentTo(updateProfile).map(({ body }) => body)).toEqual([
    { photoUrl: url },
    { language: "pt" },
  ]);
});

test("an ended session returns to sign-in", async () => {
  const ended = refusing(noSession());
  await renderApp({
    role: "supervisor",
    path: "profile",
    answers: [
      [getProfile, ended],
      [accounts.refreshSession, ended],
    ],
  });
  await see(/Your session has ended/);
  expect(screen.getByLabelText("E-mail or phone")).toHaveDisplayValue("marina@vitrine.test");
});

test("a promoter who is deactivated sees only a notice, until they are reactivated", async () => {
  const user = aUser("promoter");
  const { server, services } = await renderApp({ user, path: "profile" });
  const askAgain = () => act(() => services.queries.invalidate(["/me"]));
  await askAgain();
  server.answer(getProfile, refusing(accountInactive()));
  await askAgain();
  await see("Your account was deactivated");
  expect(screen.queryByRole("tab")).toBeNull();

  server.answer(getProfile, {
    user,
    company: COMPANY,
    emailProven: true,
    needsCurrentPassword: true,
  });
  await askAgain();
  expect(await screen.findByRole("tab", { name: "Today" })).toBeOnTheScreen();
});

test("a phone that was signed out from elsewhere stays shut, also after a restart offline", async () => {
  const { device } = await renderApp({
    role: "promoter",
    path: "profile",
    answers: [[getProfile, refusing(accounts.signedOutEverywhere())]],
  });
  await see("This device was signed out");
  await restart(device, { online: false });
  await see("This device was signed out");
  expect(screen.queryByRole("tab")).toBeNull();
});

test("sign-in links to the privacy page, and offers a new workspace only where one can be made", async () => {
  const opened = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const { server, services } = await renderApp({ answers: [[accounts.getSignUp, { open: true }]] });
  await see("Create a workspace");
  server.answer(accounts.getSignUp, { open: false });
  await act(() => services.queries.invalidate());
  await waitFor(() => expect(screen.queryByText("Create a workspace")).toBeNull());
  await press("Privacy");
  expect(opened).toHaveBeenCalledWith(expect.stringMatching(/\/privacy\?language=en$/));
});

test("a session that 1.1.0 stored opens offline with the fields added since", async () => {
  const { device } = await renderApp({ role: "promoter", path: "profile", online: false });
  const { id, name, timezone, createdAt, speeds, holidays } = COMPANY;
  const stored = {
    user: aUser("promoter", { phone: undefined }),
    company: { id, name, timezone, createdAt, speeds, holidays },
  };
  await device.storage.setItem("shelftrail.session.identity", JSON.stringify(stored));
  const { services } = await restart(device, { online: false });
  expect(services.session.current()).toMatchObject({
    user: { phone: null },
    company: { notDoneReasons: [], unplannedVisits: true },
  });
});

test("push registers its token, and a tapped notice opens its screen", async () => {
  const { server } = await renderApp({
    role: "promoter",
    path: "profile",
    answers: [[accounts.registerDevice, undefined]],
    device: { push: createPushService("project") },
  });
  await see("New password");
  await waitFor(() =>
    expect(server.sentTo(accounts.registerDevice)).toMatchObject([
      { body: { token: "ExponentPushToken[abc]" } },
    ]),
  );
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === "android" ? 1 : 0,
  );
});

test("a push token that cannot be had blocks nothing, and is asked for again on reconnecting", async () => {
  const token = jest.fn().mockRejectedValueOnce(new Error("offline")).mockResolvedValue("later");
  const push = { token, onTap: () => () => {}, onArrival: () => () => {} };
  const { server, setOnline } = await renderApp({
    role: "promoter",
    path: "profile",
    online: false,
    answers: [[accounts.registerDevice, undefined]],
    device: { push },
  });
  await see("Change password");
  await setOnline(true);
  await waitFor(() => expect(server.sentTo(accounts.registerDevice)).toHaveLength(1));
});

test("the PIN locks the app on opening and after the grace period, and five wrong ones sign out", async () => {
  const { device } = await renderApp({ role: "supervisor", path: "profile" });
  await press("App lock", "switch");
  await enterPin("27412742");
  await see(/The PINs were different/);
  await enterPin("27412741");
  await see("PIN saved");

  const { services } = await restart(device);
  await see("Enter your PIN");
  expect(screen.queryByText("Change password")).toBeNull();
  await press("I forgot my PIN");
  await see("Sign out to reset the PIN?");
  await press("Cancel");
  jest.spyOn(device.secrets, "getItem").mockRejectedValueOnce(new Error("keychain"));
  await enterPin("2741");
  expect(services.lock.state().locked).toBe(true);
  await enterPin("2741");
  await see("Change password");

  for (const [minutes, locked] of [
    [4, false],
    [6, true],
  ]) {
    services.lock.leave();
    const clock = jest.spyOn(Date, "now").mockReturnValue(new Date().getTime() + minutes * 60_000);
    act(() => services.lock.resume());
    clock.mockRestore();
    expect(services.lock.state().locked).toBe(locked);
  }

  await enterPin("0000".repeat(4));
  await see(/One more wrong try/);
  await restart(device);
  await enterPin("0000");
  await see(/Too many wrong PINs/);
  expect(screen.getByLabelText("Password")).toBeOnTheScreen();
});

test("a fingerprint or face unlocks", async () => {
  const { device, services } = await renderApp({ role: "supervisor", path: "profile" });
  await act(() => services.lock.setPin("2741"));
  await press("Unlock with fingerprint or face", "switch");
  const again = await restart(device);
  await see("Change password");
  expect(again.device.biometrics.check).toHaveBeenCalledTimes(1);
});
