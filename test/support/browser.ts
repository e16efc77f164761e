import { resolve } from "node:path";
import { expect as playwrightExpect } from "@playwright/test";
import { LOCALE_TAGS } from "@shelftrail/domain/language";
import { AVENIDA_PAULISTA, PASSWORD } from "./agency";
import { launchChromium } from "./chromium";
import { startTestServer } from "./testServer";

const PATIENCE_MS = 30_000;

export const expect = playwrightExpect.configure({ timeout: PATIENCE_MS });
export const PHONE = { width: 360, height: 740 };
export const DESK = { width: 1280, height: 800 };

/** Runs in the page: its `Date` follows the server's movable clock, and timers stay real. */
function shiftDate(offsetMs) {
  const patched = "clockOffsetMs" in globalThis;
  globalThis.clockOffsetMs = offsetMs;
  if (patched) return;
  const realNow = Date.now;
  Date.now = () => realNow() + globalThis.clockOffsetMs;
  globalThis.Date = new Proxy(Date, {
    // A method, since tsx would wrap a named arrow in a helper that the page lacks.
    construct(target, args, subclass) {
      return Reflect.construct(target, args.length ? args : [Date.now()], subclass);
    },
  });
}

export async function signIn(page, { email }, password = PASSWORD) {
  await page.locator("input[type=email]").fill(email);
  await page.locator("input[type=password]").fill(password);
  await page.keyboard.press("Enter");
  await expect(page.locator("input[type=password]")).toHaveCount(0);
}

/** The real server with the production web build, and Chromium to use it with. */
export async function startSite({ chromiumArgs = [], ...serverOptions } = {}) {
  const [server, browser] = await Promise.all([
    startTestServer({ webDir: resolve("dist/web"), ...serverOptions }),
    launchChromium(chromiumArgs),
  ]);
  const offsetMs = () => server.clock.now().getTime() - Date.now();
  const urlOf = (path = "") => `${server.url}/app/${path}`;
  const faults = [];

  /** A page in a browser profile of its own, signed in as `user` if there is one. */
  async function open({
    user = undefined,
    path = "",
    viewport = DESK,
    language = "en",
    prepare = undefined,
    ...contextOptions
  } = {}) {
    const context = await browser.newContext({
      viewport,
      locale: LOCALE_TAGS[language],
      // Far from the company's zone, so that a date taken from the device shows up as wrong.
      timezoneId: "Pacific/Auckland",
      geolocation: {
        latitude: AVENIDA_PAULISTA.lat,
        longitude: AVENIDA_PAULISTA.lon,
        accuracy: 10,
      },
      permissions: ["geolocation"],
      serviceWorkers: "block",
      ...contextOptions,
    });
    context.setDefaultTimeout(PATIENCE_MS);
    await context.addInitScript(shiftDate, offsetMs());
    context.on("weberror", (fault) => faults.push(`Uncaught: ${fault.error().stack}`));
    context.on(
      "console",
      (line) => line.text().includes("Content Security Policy") && faults.push(line.text()),
    );
    context.on("request", (request) => {
      if (/^https?:/.test(request.url()) && !request.url().startsWith(server.url))
        faults.push(`Outside host: ${request.url()}`);
    });
    const page = await context.newPage();
    await prepare?.(page);
    await page.goto(urlOf(path));
    if (user) {
      await server.sql("update users set language = $2 where email = $1", [user.email, language]);
      await signIn(page, user);
    }
    return page;
  }

  return {
    server,
    urlOf,
    open,
    /** For `page.route`: whether a URL is a call of the API rather than a file of the app. */
    isApi: (url) => url.origin === server.url && !url.pathname.startsWith("/app/"),
    /** Moves the clock of the server and of every open page. */
    async setClock(at) {
      server.clock.set(at);
      for (const context of browser.contexts()) {
        await context.addInitScript(shiftDate, offsetMs());
        for (const page of context.pages()) await page.evaluate(shiftDate, offsetMs());
      }
    },
    /** Closes the pages; fails if one threw, broke the content policy or contacted an outside host. */
    async closePages() {
      await Promise.all(browser.contexts().map((context) => context.close()));
      expect(faults.splice(0)).toEqual([]);
    },
    async stop() {
      await browser.close();
      await server.stop();
    },
  };
}

/** Tries to reload, and stays. */
export async function expectReloadToAsk(page) {
  const question = page.waitForEvent("dialog");
  await page.evaluate(() => void setTimeout(() => location.reload()));
  expect((await question).type()).toBe("beforeunload");
  await (await question).dismiss();
}
