import { afterAll, beforeAll, test } from "vitest";
import { expect, startSite } from "../support/browser";
import { jpeg } from "../support/pictures";

const TOKEN = `pk.${btoa('{"u":"test","a":"test"}')}.test`;
const STYLE = {
  version: 8,
  glyphs: "https://api.mapbox.com/fonts/{fontstack}/{range}.pbf",
  sources: { ground: { type: "raster", tiles: ["https://api.mapbox.com/ground/{z}/{x}/{y}"] } },
  layers: [{ id: "ground", type: "raster", source: "ground" }],
};

let site;
beforeAll(async () => {
  // No name resolves, so a request that is not answered below goes nowhere.
  const chromiumArgs = [
    "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
    "--no-proxy-server",
    "--enable-unsafe-swiftshader",
  ];
  site = await startSite({ chromiumArgs });
});
afterAll(() => site.stop());

/** Writes into the bundle what a build with EXPO_PUBLIC_MAPBOX_TOKEN would. */
async function withToken(route) {
  const script = await (await route.fetch()).text();
  const body = script.replace("mapboxToken:void 0", `mapboxToken:"${TOKEN}"`);
  await route.fulfill({ body, contentType: "text/javascript" });
}

test("with a token the plot stays while tiles fail, and Mapbox takes over once they load", async () => {
  const agency = await site.server.agency();
  const store = await agency.store();
  const tile = await jpeg({ width: 512, height: 512 });
  const errors = [];
  let tileStatus = 500;
  let tilesAsked = 0;

  function answerAsMapbox(route) {
    const url = route.request().url();
    if (url.includes("/styles/")) return route.fulfill({ json: STYLE });
    if (!url.includes("/ground/")) return route.fulfill({ status: 204 });
    tilesAsked += 1;
    return route.fulfill({ status: tileStatus, body: tile, contentType: "image/jpeg" });
  }
  const page = await site.open({
    user: agency.admin,
    path: `stores/edit/${store.id}`,
    async prepare(opened) {
      opened.on("pageerror", (error) => errors.push(error));
      await opened.route(/\/app\/.*\.js$/, withToken);
      await opened.context().route(/^https:.*mapbox\.com/, answerAsMapbox);
    },
  });
  const map = page.getByRole("group", { name: "Map with the pin" });
  await expect.poll(() => tilesAsked).toBeGreaterThan(0);
  await map.click({ position: { x: 100, y: 100 } });
  await expect(page.getByLabel("Coordinates")).not.toHaveValue(/^-23\.5614/);
  await expect(map.getByTestId("map-plot")).toBeVisible();

  tileStatus = 200;
  await page.context().setOffline(true);
  await expect(map.getByTestId("map-tiles")).toHaveCount(0);
  await page.context().setOffline(false);
  await expect(map.getByTestId("map-plot")).toHaveCount(0);

  const before = await page.getByLabel("Coordinates").inputValue();
  await map.locator(".mapboxgl-marker").dragTo(map, { targetPosition: { x: 150, y: 150 } });
  await expect(page.getByLabel("Coordinates")).not.toHaveValue(before);
  expect(errors).toEqual([]);
});
