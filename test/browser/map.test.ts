import { afterAll, afterEach, test } from "vitest";
import { DESK, expect, PHONE, startSite } from "../support/browser";
import { planningOffice } from "../support/planning";

const STEPS = 20;
/** A gesture is recognised only after the fingers have moved a little. */
const SLOP_PX = 24;

const site = await startSite();
afterEach(site.closePages);
afterAll(site.stop);
const { supervisor: user, ana, draft } = await planningOffice(site.server);
const path = `routes/plan/${(await draft(ana)).id}`;

/** The planner's map, whose four stops lie on one line from south to north. */
async function openMap(viewport) {
  const page = await site.open({ user, path, viewport, hasTouch: viewport === PHONE });
  const input = await page.context().newCDPSession(page);
  const plot = page.getByTestId("map-plot");

  async function stop(number) {
    const marker = plot.getByText(String(number), { exact: true });
    const { x, y, width, height } = await marker.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  /** `fingersAt` gives each finger's place, from 0 at the gesture's start to 1 at its end. */
  async function touch(fingersAt) {
    for (let step = 0; step <= STEPS; step++) {
      await input.send("Input.dispatchTouchEvent", {
        type: step === 0 ? "touchStart" : "touchMove",
        touchPoints: fingersAt(step / STEPS).map((finger, id) => ({ ...finger, id })),
      });
    }
    await input.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  }

  const legPx = async () => (await stop(2)).y - (await stop(3)).y;
  return { page, plot, stop, touch, legPx, from: await stop(2), leg: await legPx() };
}

const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

test("a drag moves the ground with the mouse, opens no stop, and can be undone", async () => {
  const { page, stop, legPx, from, leg } = await openMap(DESK);
  const to = { x: from.x - 120, y: from.y + 80 };
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: STEPS });
  await page.mouse.up();
  await expect.poll(async () => apart(await stop(2), to)).toBeLessThan(SLOP_PX);
  expect(await legPx()).toBeCloseTo(leg, 0);
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await page.getByRole("button", { name: "Fit everything in view" }).click();
  await expect.poll(async () => apart(await stop(2), from)).toBeLessThan(1);
});

test("the wheel zooms about the pointer", async () => {
  const { page, stop, legPx, from, leg } = await openMap(DESK);
  await page.mouse.move(from.x, from.y);
  await page.mouse.wheel(0, -150);
  await expect.poll(legPx).toBeCloseTo(2 * leg, 0);
  expect(apart(await stop(2), from)).toBeLessThan(2);
});

test("on a phone a finger pans sideways, and scrolls the page up and down", async () => {
  const { plot, stop, touch, from } = await openMap(PHONE);
  await touch((share) => [{ x: from.x + 100 * share, y: from.y }]);
  await expect.poll(async () => (await stop(2)).x - from.x).toBeGreaterThan(100 - SLOP_PX);

  const { y: top } = await plot.boundingBox();
  await touch((share) => [{ x: from.x, y: from.y - 100 * share }]);
  await expect.poll(async () => (await plot.boundingBox()).y).toBeLessThan(top - 100 + SLOP_PX);
  await expect
    .poll(async () => Math.abs((await stop(2)).y - (await plot.boundingBox()).y - (from.y - top)))
    .toBeLessThan(SLOP_PX);
});

test.each([
  ["sideways", { x: 1, y: 0 }],
  ["up and down", { x: 0, y: 1 }],
])("two fingers that spread %s zoom in about their middle, and out again", async (_, way) => {
  const { stop, touch, legPx, from, leg } = await openMap(PHONE);
  const pinch = (first, last) =>
    touch((share) =>
      [-1, 1].map((side) => {
        const reach = side * (first + (last - first) * share);
        return { x: from.x + way.x * reach, y: from.y + way.y * reach };
      }),
    );

  await pinch(40, 80);
  await expect.poll(legPx).toBeGreaterThan(1.8 * leg);
  expect(await legPx()).toBeLessThan(2.05 * leg);
  expect(apart(await stop(2), from)).toBeLessThan(SLOP_PX / 2);

  await pinch(80, 35);
  await expect.poll(legPx).toBeLessThan(leg);
});
