import { jest } from "@jest/globals";
import { createListeners } from "../../../utils/listeners";

const JPEG = { uri: "file:///cache/photo.jpg", width: 1600, height: 1200 };

function memoryStore(values = new Map()) {
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

function memoryShelf(paths = new Map()) {
  return {
    names: async (userId) => [...paths.keys()].flatMap((path) => path.split(`${userId}/`).slice(1)),
    uriOf: async (userId, name) => `file:///kept/${userId}/${name}`,
    save: (userId, name, download) => download().then(() => paths.set(`${userId}/${name}`, "")),
    write: async (userId, name, text) => void paths.set(`${userId}/${name}`, text),
    read: async (userId, name) => paths.get(`${userId}/${name}`),
    remove: async (userId, name) => void paths.delete(`${userId}/${name}`),
  };
}

function switchableOnline() {
  const { subscribe, tell } = createListeners();
  let online = true;
  return {
    isOnline: () => online,
    subscribe,
    recheck() {},
    async wake() {},
    set(next) {
      online = next;
      tell(next);
    },
  };
}

function memoryPhotoFiles(uris = new Map()) {
  return {
    keep: async (id) => void uris.set(id, `file:///documents/${id}.jpg`),
    uriOf: async (id) => uris.get(id) ?? null,
    remove: async (id) => void uris.delete(id),
  };
}

/** A phone that a test controls. */
export const fakeDevice = () => ({
  apiUrl: "",
  storage: memoryStore(),
  secrets: memoryStore(),
  online: switchableOnline(),
  fileShelf: memoryShelf(),
  files: {
    formPart: async ({ uri }) => new Blob([uri]),
    save: jest.fn((download) => download()),
    forgetPictures: jest.fn(),
  },
  biometrics: { isReady: async () => true, check: jest.fn(async () => true) },
  position: {
    locate: jest.fn(async (near = { lat: -23.5614, lon: -46.6559 }) => ({
      status: "found",
      fix: { lat: near.lat, lon: near.lon, accuracyM: 10, mocked: false },
      approximate: false,
    })),
    glance: jest.fn(async ({ lat, lon }) => ({ lat, lon, accuracyM: 10, mocked: false })),
    isAllowed: jest.fn(async () => true),
    openSettings: jest.fn(async () => {}),
  },
  photoFiles: memoryPhotoFiles(),
  photos: {
    pick: jest.fn(async () => [{ ...JPEG, source: "gallery", takenAt: null }]),
    shrink: jest.fn(async () => JPEG),
    hasCamera: jest.fn(async () => true),
    recover: jest.fn(async () => []),
  },
});
