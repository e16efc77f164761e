import app from "../app.json";

export const APP_NAME = "Shelftrail";
export const APP_VERSION = app.expo.version;
export const APP_SCHEME = "shelftrail://";
export const WEB_BASE_PATH = "/app";

export const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? "").replace(/\/+$/, "");
