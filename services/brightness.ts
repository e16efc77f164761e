import * as Brightness from "expo-brightness";
import { Platform } from "react-native";

/** The user's own level, while ours is in force. */
let usual: number | undefined;
let lastChange: Promise<unknown> = Promise.resolve();

async function raise() {
  usual ??= await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
}

async function restore() {
  if (usual === undefined) return;
  // Android can hand control back to the system. iOS keeps whatever level was set last.
  if (Platform.OS === "android") await Brightness.restoreSystemBrightnessAsync();
  else await Brightness.setBrightnessAsync(usual);
  usual = undefined;
}

/**
 * Changes run in turn, so that quick switches never mistake our level for the user's. A browser
 * has no such control, and a phone that refuses still shows the badge.
 */
export function setFullBrightness(full: boolean) {
  if (Platform.OS !== "web") lastChange = lastChange.then(full ? raise : restore).catch(() => {});
}
