import { mkdir } from "node:fs/promises";
import { LANGUAGES } from "@shelftrail/domain/language";
import sharp from "sharp";
import { DESK, expect, PHONE } from "./browser";
import { flawsOf } from "./finish";
import { enlargeText } from "./largeText";

/** `TEXT_SCALE=1.75 npm run screenshots` shows the screens with a phone's largest text. */
const TEXT_SCALE = Number(process.env.TEXT_SCALE ?? 1);
const FOLDER = TEXT_SCALE === 1 ? "test-results/screenshots" : "test-results/screenshots/large";
const GAP = 16;
const SETTLE_MS = 700;
const MOST_SCREENFULS = 5;

/** `STATES=full LANGUAGES=pt npm run screenshots` narrows a run. */
const chosen = (name, all) =>
  all.filter((each) => (process.env[name] ?? each).split(",").includes(each));

/** Steps for `act` and `then`. */
export const press = (name) => (page) => page.getByRole("button", { name }).first().click();
export const inTurn =
  (...steps) =>
  async (...given) => {
    for (const step of steps) await step(...given);
  };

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

async function writeSheets(file, shots) {
  for (const [viewport, taken] of shots)
    if (taken.length > 0) await writeSheet(file, taken, viewport, viewport === PHONE ? 5 : 2);
}

/** A tour's steps are written for the desk layout, which large text needs a wider window for. */
const STAGE = { ...DESK, width: Math.round(DESK.width * TEXT_SCALE) };

const sizeText = (page) => TEXT_SCALE === 1 || enlargeText(page, TEXT_SCALE);

const noShots = () => new Map([DESK, PHONE].map((viewport) => [viewport, []]));

/** Runs in the page: the tallest area that scrolls, in the topmost dialog if there is one. */
function mainScroller() {
  const layer = [...document.querySelectorAll("[aria-modal=true]")].at(-1) ?? document.body;
  return [...layer.querySelectorAll("div")]
    .filter((area) => area.scrollHeight > area.clientHeight + 20)
    .filter((area) => /auto|scroll/.test(getComputedStyle(area).overflowY) && !area.closest("nav"))
    .sort((a, b) => b.clientHeight - a.clientHeight)[0];
}

/** What is out of view, a screenful at a time. The screen is then put back as it was. */
async function shootScrolled(page) {
  const area = (await page.evaluateHandle(mainScroller)).asElement();
  if (!area) return [];
  const [start, height, whole] = await area.evaluate((it) => [
    it.scrollTop,
    it.clientHeight,
    it.scrollHeight,
  ]);
  const scrollTo = (top) => area.evaluate((it, to) => (it.scrollTop = to), top);
  const taken = [];
  for (let top = start ? 0 : height; top < whole && taken.length < MOST_SCREENFULS; top += height) {
    await scrollTo(top);
    await page.waitForTimeout(SETTLE_MS / 2);
    taken.push(await page.screenshot());
  }
  await scrollTo(start);
  return taken;
}

/**
 * Writes contact sheets of one screen, at 360 and 1280 px in each language: loading, failing, full,
 * offline, and empty as `emptyUser` sees it. `act` brings the full screen to what is to be seen,
 * and each of `then` goes on from there to one more picture. What a full screen has out of view goes
 * on a sheet of its own, `<name>-scrolled`. Where the steps change data, `user` may be a function
 * that makes one for each language. Fails if a full or empty screen has flaws.
 */
export async function photograph(
  site,
  name,
  {
    user,
    emptyUser,
    path,
    act,
    then = [],
    states = ["loading", "failing", "full", "offline", "empty"],
  },
) {
  const wanted = chosen("STATES", states);
  const isData = (url) => site.isApi(url) && !url.pathname.startsWith("/auth/");
  const flaws = new Set();

  for (const language of chosen("LANGUAGES", [...LANGUAGES])) {
    const [shots, scrolled] = [noShots(), noShots()];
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
        if (state === "full") scrolled.get(viewport).push(...(await shootScrolled(page)));
      }
      await page.setViewportSize(STAGE);
    }

    const viewer = typeof user === "function" ? await user() : user;
    let state;
    let page;
    const prepare = inTurn(sizeText, (opened) =>
      opened.route(isData, (route) => {
        if (state === "failing") return route.fulfill({ status: 500, body: "" });
        if (state === "full") return route.continue();
      }),
    );
    for (state of ["loading", "failing", "full"]) {
      if (state !== "full" && !wanted.includes(state)) continue;
      if (page) await page.reload();
      else page = await site.open({ user: viewer, path, language, viewport: STAGE, prepare });
      await page.getByRole("button").first().waitFor();
      if (state === "full") await act?.(page, language, viewer);
      await shoot(page, state);
    }
    for (const next of then) {
      await next(page, language, viewer);
      await shoot(page, "full");
    }
    await page.context().setOffline(true);
    await shoot(page, "offline");
    if (emptyUser && wanted.includes("empty"))
      await shoot(await site.open({ user: emptyUser, path, language, prepare: sizeText }), "empty");

    await writeSheets(`${name}-${language}`, shots);
    await writeSheets(`${name}-scrolled-${language}`, scrolled);
    await site.closePages();
  }
  expect([...flaws]).toEqual([]);
}
