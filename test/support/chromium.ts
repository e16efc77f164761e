import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import { chromium } from "@playwright/test";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];
/** Each window would load these pages of its address bar, for a second of processor time. */
const UNSEEN = ["WebUIOmniboxPopup", "WebUIOmniboxAimPopup", "WebUIOmniboxFullPopup"];

let switchedOff;

/** Chromium heeds only the last `--disable-features`, so ours must repeat Playwright's own. */
async function featuresOff(executablePath) {
  const trial = await chromium.launchServer({ executablePath, args: ["--disable-quic"] });
  const given = trial.process().spawnargs.find((arg) => arg.startsWith("--disable-features="));
  await trial.close();
  return [given ?? "--disable-features=", ...UNSEEN].join();
}

export async function launchChromium(args = []) {
  const onPath = (process.env.PATH ?? "")
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!executablePath)
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");
  switchedOff ??= await featuresOff(executablePath);
  return chromium.launch({ executablePath, args: ["--disable-quic", switchedOff, ...args] });
}
