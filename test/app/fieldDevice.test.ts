import { afterEach, beforeEach, describe, expect, jest, test } from "@jest/globals";
import * as BackgroundTask from "expo-background-task";
import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import * as Linking from "expo-linking";
import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";
import { openDirections } from "../../services/directions";
import { sendInBackground } from "../../services/outbox/background";
import { photoFiles } from "../../services/outbox/photoFiles";
import { devicePhotos } from "../../services/photos";
import { devicePosition } from "../../services/position";

jest.mock("expo-background-task");
jest.mock("expo-image-picker");
jest.mock("expo-linking");
jest.mock("expo-location");
jest.mock("expo-task-manager");
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

afterEach(() => jest.clearAllMocks());

describe("position", () => {
  const located = (ageMs, more = {}) => ({
    coords: { latitude: -23.5, longitude: -46.6, accuracy: 12 },
    timestamp: Date.now() - ageMs,
    ...more,
  });
  const permit = (more = {}) =>
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: "granted", ...more });

  beforeEach(() => {
    permit();
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
  });

  test("a fix carries its accuracy, and says when it is mocked or approximate", async () => {
    permit(
      Platform.select({
        ios: { ios: { accuracy: "reduced" } },
        android: { android: { accuracy: "coarse" } },
      }),
    );
    Location.getCurrentPositionAsync.mockResolvedValue(located(0, { mocked: true }));
    expect(await devicePosition.locate()).toEqual({
      status: "found",
      fix: { lat: -23.5, lon: -46.6, accuracyM: 12, mocked: true },
      approximate: true,
    });
  });

  test("after 15 s it settles for a position of the last 2 minutes", async () => {
    jest.useFakeTimers();
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
    Location.getLastKnownPositionAsync.mockResolvedValue(located(60_000));
    const locating = devicePosition.locate();
    await jest.advanceTimersByTimeAsync(14_999);
    expect(Location.getLastKnownPositionAsync).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect((await locating).status).toBe("found");
    expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 120_000 });
    jest.useRealTimers();
  });

  test("a fix dated long ago is old on iOS, and on Android shows only that the clock is wrong", async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(located(121_000));
    expect((await devicePosition.locate()).status).toBe(
      Platform.select({ ios: "no_fix", android: "found" }),
    );
  });

  test("no fix, location turned off and a denial are told apart", async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error("unavailable"));
    expect(await devicePosition.locate()).toEqual({ status: "no_fix" });
    Location.getCurrentPositionAsync.mockRejectedValue(new Error("unsatisfied device settings"));
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    expect(await devicePosition.locate()).toEqual({ status: "services_off" });
    permit({ status: "denied" });
    expect(await devicePosition.locate()).toEqual({ status: "denied" });

    await devicePosition.openSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe("photos", () => {
  const picked = { canceled: false, assets: [{ uri: "file:///cache/IMG_1.heic" }] };

  /** A picture of this size once it is upright. */
  function manipulating(width, height) {
    const image = {
      width,
      height,
      release: jest.fn(),
      saveAsync: jest.fn(async () => ({ uri: "out.jpg" })),
    };
    const context = {
      resize: jest.fn(() => context),
      renderAsync: async () => image,
      release: jest.fn(),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    return { context, image };
  }

  test.each([
    [3000, 4000, [[{ height: 1600 }]]],
    [4000, 3000, [[{ width: 1600 }]]],
    [1600, 900, []],
  ])(
    "a %d × %d HEIC becomes a JPEG, resized by its longer side alone",
    async (width, height, resizes) => {
      const { context, image } = manipulating(width, height);
      ImagePicker.launchImageLibraryAsync.mockResolvedValue(picked);
      expect(await devicePhotos.pick("library")).toEqual([{ uri: "out.jpg" }]);
      expect(context.resize.mock.calls).toEqual(resizes);
      expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
      expect(context.release).toHaveBeenCalled();
    },
  );

  test("the picker's copy is deleted once it is made smaller, and no other file is", async () => {
    manipulating(800, 600);
    const files = [new File(Paths.cache, "IMG_2.jpg"), new File(Paths.document, "own.jpg")];
    files.forEach((file) => file.write("shelf"));
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: files });
    await devicePhotos.pick("library", { limit: 2 });
    expect(files.map((file) => file.exists)).toEqual([false, true]);
  });

  test("the camera does not open without permission", async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await expect(devicePhotos.pick("camera")).rejects.toMatchObject({ code: "camera_denied" });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test("what Android kept for a destroyed app is a photo, an error or nothing", async () => {
    manipulating(800, 600);
    ImagePicker.getPendingResultAsync
      .mockResolvedValueOnce(picked)
      .mockResolvedValueOnce({ code: "ERR_FAILED", message: "Failed" })
      .mockResolvedValueOnce(null);
    expect(await devicePhotos.recover()).toHaveLength(1);
    await expect(devicePhotos.recover()).rejects.toMatchObject({ code: "photo_unreadable" });
    expect(await devicePhotos.recover()).toEqual([]);
  });

  test("a queued photo leaves the cache for the documents folder, and is found by its id", async () => {
    const temporary = new File(Paths.cache, "out.jpg");
    temporary.write("shelf");
    await photoFiles.keep("abc", temporary.uri);

    const uri = await photoFiles.uriOf("abc");
    expect(uri).toBe(new File(Paths.document, "outbox", "abc.jpg").uri);
    expect(await new File(uri).text()).toBe("shelf");
    expect(new File(Paths.cache, "out.jpg").exists).toBe(false);
    await photoFiles.remove("abc");
    await photoFiles.remove("abc");
    expect(await photoFiles.uriOf("abc")).toBeNull();
  });
});

describe("directions", () => {
  const store = {
    name: "Sol (24 h)",
    address: "Rua A & B, 1",
    lat: -23.5,
    lon: -46.6,
    pinConfirmed: true,
  };

  test("go to the pin, or to the address while the pin is a guess", async () => {
    Linking.openURL.mockResolvedValue(true);
    await openDirections(store);
    await openDirections({ ...store, pinConfirmed: false });
    expect(Linking.openURL.mock.calls.flat()).toEqual(
      Platform.select({
        ios: [
          "https://maps.apple.com/?daddr=-23.5,-46.6",
          "https://maps.apple.com/?daddr=Rua%20A%20%26%20B%2C%201",
        ],
        android: [
          "geo:0,0?q=-23.5,-46.6(Sol%20%2824%20h%29)",
          "geo:0,0?q=Rua%20A%20%26%20B%2C%201",
        ],
      }),
    );
  });

  test("open in the browser on a phone with no maps app", async () => {
    Linking.openURL.mockRejectedValueOnce(new Error("No activity found"));
    await openDirections(store);
    expect(Linking.openURL).toHaveBeenLastCalledWith(
      expect.stringMatching(/^https:.*destination=-23.5,-46.6$/),
    );
  });
});

test("the background task is defined before any screen, sends, and runs only for a promoter", async () => {
  const steps = [];
  const session = {
    current: jest.fn(),
    subscribe: jest.fn(),
    restore: async () => steps.push("restore"),
  };
  sendInBackground({
    session,
    online: { wake: async () => steps.push("wake") },
    outbox: { sendAll: async () => steps.push("send") },
  });

  const [[name, task]] = TaskManager.defineTask.mock.calls;
  await task();
  expect(steps).toEqual(["restore", "wake", "send"]);

  BackgroundTask.registerTaskAsync.mockResolvedValue();
  BackgroundTask.unregisterTaskAsync.mockResolvedValue();
  for (const identity of [{ user: { role: "promoter" } }, { user: { role: "promoter" } }, null]) {
    session.current.mockReturnValue(identity);
    session.subscribe.mock.calls[0][0]();
  }
  expect(BackgroundTask.registerTaskAsync.mock.calls).toEqual([[name, { minimumInterval: 15 }]]);
  expect(BackgroundTask.unregisterTaskAsync.mock.calls).toEqual([[name]]);
});
