import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";
import { Platform } from "react-native";
import type { Device } from ".";
import { API_URL } from "../constants/env";
import { deviceBiometrics } from "./biometricService";
import { deviceFiles } from "./fileService";
import { fileShelf } from "./keptFiles/fileShelf";
import { createOnlineService } from "./onlineService";
import { photoFiles } from "./outbox/photoFiles";
import { devicePhotos } from "./photos";
import { devicePosition } from "./position";
import { createPushService } from "./pushService";
import type { KeyValueStore } from "./session/sessionStorage";

/** The background task reads the tokens while the phone is locked. */
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secureStore: KeyValueStore = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN),
};

/** The web app calls the server that served it. */
export const realDevice = (apiUrl = Platform.OS === "web" ? "" : API_URL): Device => ({
  apiUrl,
  storage: AsyncStorage,
  secrets: Platform.OS === "web" ? undefined : secureStore,
  online: createOnlineService(apiUrl),
  files: deviceFiles,
  fileShelf,
  biometrics: deviceBiometrics,
  push: createPushService(process.env.EXPO_PUBLIC_PUSH_PROJECT_ID),
  mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
  position: devicePosition,
  photos: devicePhotos,
  photoFiles,
});
