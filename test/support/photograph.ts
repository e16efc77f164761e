import { mkdir } from "node:fs/promises";
import { LANGUAGES } from "@shelftrail/domain/language";
import sharp from "sharp";
import { DESK, expect, PHONE } from "./browser";
import { flawsOf } from "./finish";

const FOLDER = "test-results/screenshots";
const GAP = 16;
const SETTLE_MS = 700;

/** `STATES=full LANGUAGES=pt npm run screenshots` narrows a run. */
const chosen = (name, all) =>
  all.filter((each) => (process.env[name] ?? each).split(",").includes(each));

async function writeSheet(file, shots, { width, height }, mostColumns) {
  const columns = Math.min(mostColumns, shots.length);
  const create = {
    width: columns * (width + GAP) - GAP,
    height: Math.ceil(shots.length / columns) * (height + GAP) - GAP,
    channels: 3,
    background: "#444",
  };
  const placed = shots.map((input, i) => ({
    input,
    left: (i % columns) * (width + GAP),
    top: Math.floor(i / columns) * (height + GAP),
  }));
  await mkdir(FOLDER, { recursive: true });
  await sharp({ create }).composite(placed).png().toFile(`${FOLDER}/${file}-${width}.png`);
}

/**
 * Writes contact sheets of one screen, at 360 and 1280 px in each language: loading, failing, full,
 * offline, and empty as `emptyUser` sees it. `act` brings the full screen to what is to be seen.
 * Fails if the full or empty screen has flaws.
 */
export async function photograph(
  site,
  name,
  { user, emptyUser, path, act, states = ["loading", "failing", "full", "offline", "empty"] },
) {
  const wanted = chosen("STATES", states);
  const isData = (url) => site.isApi(url) && !url.pathname.startsWith("/auth/");
  const flaws = new Set();

  for (const language of chosen("LANGUAGES", [...LANGUAGES])) {
    const shots = new Map([
      [DESK, []],
      [PHONE, []],
    ]);
    async function shoot(page, state) {
      if (!wanted.includes(state)) return;
      await page.waitForTimeout(SETTLE_MS);
      if (state !== "loading")
        await expect(page.locator("[aria-busy=true]:visible")).toHaveCount(0);
      for (const [viewport, taken] of shots) {
        await page.setViewportSize(viewport);
        await page.waitForTimeout(SETTLE_MS);
        taken.push(await page.screenshot());
        if (state === "full" || state === "empty")
          for (const flaw of await flawsOf(page)) flaws.add(flaw);
      }
      await page.setViewportSize(DESK);
    }

    let state;
    let page;
    const intercept = (opened) =>
      opened.route(isData, (route) => {
        if (state === "failing") return route.fulfill({ status: 500, body: "" });
        if (state === "full") return route.continue();
      });
    for (state of ["loading", "failing", "full"]) {
      if (state !== "full" && !wanted.includes(state)) continue;
      if (page) await page.reload();
      else page = await site.open({ user, path, language, prepare: intercept });
      await page.getByRole("button").first().waitFor();
      if (state === "full") await act?.(page, language);
      await shoot(page, state);
    }
    await page.context().setOffline(true);
    await shoot(page, "offline");
    if (emptyUser && wanted.includes("empty"))
      await shoot(await site.open({ user: emptyUser, path, language }), "empty");

    if (shots.get(PHONE).length > 0) {
      await writeSheet(`${name}-${language}`, shots.get(PHONE), PHONE, 5);
      await writeSheet(`${name}-${language}`, shots.get(DESK), DESK, 2);
    }
    await site.closePages();
  }
  expect([...flaws]).toEqual([]);
}
