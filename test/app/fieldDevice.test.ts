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

  test("GPS still answers after Android's accuracy dialog is declined", async () => {
    Location.getCurrentPositionAsync.mockImplementation(async ({ mayShowUserSettingsDialog }) => {
      if (mayShowUserSettingsDialog === false) return located(0);
      throw Object.assign(new Error(), { code: "ERR_LOCATION_SETTINGS_UNSATISFIED" });
    });
    expect((await devicePosition.locate()).status).toBe("found");
    Location.hasServicesEnabledAsync.mockResolvedValue(false);
    expect((await devicePosition.locate()).status).toBe("services_off");
  });

  test("a browser's fix counts whatever its date, and its prompt falls within the 15 s", async () => {
    const system = jest.replaceProperty(Platform, "OS", "web");
    Location.requestForegroundPermissionsAsync.mockReturnValue(new Promise(() => undefined));
    Location.getCurrentPositionAsync.mockResolvedValue(located(Date.UTC(2001)));
    expect((await devicePosition.locate()).status).toBe("found");
    Location.getCurrentPositionAsync.mockRejectedValue({ code: 1 });
    expect((await devicePosition.locate()).status).toBe("denied");
    system.restore();
  });

  test("a glance asks for nothing, and after 3 s gives what there is", async () => {
    jest.useFakeTimers();
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
    const glances = [];
    for (const known of [null, located(60_000)]) {
      Location.getLastKnownPositionAsync.mockResolvedValue(known);
      void devicePosition.glance().then((fix) => glances.push(fix?.lat ?? fix));
      await jest.advanceTimersByTimeAsync(3000);
    }
    expect(glances).toEqual([null, -23.5]);
    jest.useRealTimers();

    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await devicePosition.glance()).toBeNull();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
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
      expect(await devicePhotos.pick("library")).toMatchObject([{ uri: "out.jpg" }]);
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

  test("each gallery photo has the time that its own tags give, or none", async () => {
    manipulating(800, 600);
    const tags = [
      { DateTimeOriginal: "2026:03:05 10:11:12", OffsetTimeOriginal: "-03:00" },
      { DateTimeOriginal: "2026:03:06 08:00:00" },
      { DateTimeOriginal: "0000:00:00 00:00:00" },
      null,
    ];
    const assets = tags.map((exif) => ({ ...picked.assets[0], exif }));
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });
    expect(await devicePhotos.pick("library", { limit: 5 })).toMatchObject(
      ["2026-03-05T13:11:12.000Z", new Date(2026, 2, 6, 8).toISOString(), null, null].map(
        (takenAt) => ({ source: "gallery", takenAt }),
      ),
    );
  });

  test("a stored file that a browser gives for the camera is not said to be taken now", async () => {
    manipulating(800, 600);
    const pickAged = async (ageMs) => {
      const file = { lastModified: Date.now() - ageMs };
      ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ ...picked.assets[0], file }] });
      return (await devicePhotos.pick("camera"))[0];
    };
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    expect(await pickAged(0)).toMatchObject({ source: "camera", takenAt: expect.any(String) });
    expect(await pickAged(3_600_000)).toMatchObject({ source: "gallery", takenAt: null });
  });

  test("a picker that does not open is not blamed on the picture", async () => {
    ImagePicker.launchImageLibraryAsync.mockRejectedValue({ code: "ERR_UNEXPECTED" });
    await expect(devicePhotos.pick("library")).rejects.toMatchObject({ code: "picker_failed" });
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
      .mockResolvedValueOnce({ code: "ERR_FAILED_TO_READ_FILE", message: "Failed" })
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
