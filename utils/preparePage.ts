import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { loadAsync } from "expo-font";
import { WEB_BASE_PATH } from "../constants/env";

/** Takes up the two files that scripts/buildWeb.ts adds: the cut-down icon font and the worker. */
export function preparePage() {
  // An installed app may keep its storage, which the browser would otherwise clear when space is short.
  if (matchMedia("(display-mode: standalone)").matches) void navigator.storage?.persist();
  const iconFont = document.getElementById("icon-font") as HTMLLinkElement;
  void Promise.allSettled([
    loadAsync(MaterialCommunityIcons.getFontFamily(), iconFont.href),
    // Browsers offer no service workers to a page without HTTPS.
    navigator.serviceWorker?.register(`${WEB_BASE_PATH}/worker.js`),
  ]);
}
