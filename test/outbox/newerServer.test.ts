import { getToday } from "@shelftrail/domain/api/today";
import { expect, test } from "vitest";
import { progressOf, tasksOf } from "../../services/outbox/stop";
import { asFromNewerServer, rewriting } from "../simulation/newerServer";
import { HERE, promoterDay } from "./promoterDay";

test("unknown fields, flags and statuses in a reply hold nothing up, also after a restart", async () => {
  const day = await promoterDay();
  day.network = async (request, pass) => asFromNewerServer(await pass(request));
  await day.workWhole(day.visits[0]);
  await day.app.setOnline(true);

  const app = await day.restart();
  expect([app.items, day.batchSizes()]).toEqual([[], [4]]);
  expect(app.stop(day.visits[0]).visit).toMatchObject({ status: "done", flags: [] });
});

test("an acknowledgement counts though nothing else in its reply can be read", async () => {
  const day = await promoterDay();
  const garble = rewriting(({ results }) => ({
    results: [
      { kind: "notice" },
      ...results.slice(0, -1),
      { ...results.at(-1), status: "deferred" },
    ],
    visits: { moved: "elsewhere" },
  }));
  day.network = async (request, pass) => garble(await pass(request));
  await day.workWhole(day.visits[0]);
  await day.app.setOnline(true);

  const app = await day.restart();
  expect(app.items).toMatchObject([{ change: { type: "checkout" } }]);
  expect(app.stop(day.visits[0]).visit).toMatchObject({ status: "done", answers: { length: 2 } });
});

test("a required step of an unknown kind is kept whole for the update, and blocks no check-out", async () => {
  const day = await promoterDay();
  const video = { id: "tour", label: "Film the aisle", type: "video", required: true, seconds: 9 };
  day.template.steps.push(video);
  day.app.plan = structuredClone(day.app.plan);
  day.app.plan.templates[0].steps.push(video);
  await day.workWhole(day.visits[0]);

  const app = await day.restart();
  expect(app.stop(day.visits[0]).templates[0].steps.at(-1)).toEqual(video);
  await app.setOnline(true);
  expect([app.items, day.held(day.visits[0]).status]).toEqual([[], "done"]);
});

test("a plan that 1.1.0 cached can be worked offline", async () => {
  const day = await promoterDay();
  const ADDED =
    "tasks decisions hiddenPhotoIds onPlan doNext minutesInStore leftAt contact lastVisits minAppVersion distanceBasis".split(
      " ",
    );
  const cached = JSON.parse(JSON.stringify(day.app.plan), (key, value) =>
    ADDED.includes(key) ? undefined : value,
  );
  expect(getToday.response.safeParse(cached).success).toBe(false);

  day.app.plan = cached;
  const stop = day.app.stop(day.visits[0]);
  expect([tasksOf(stop)[0].name, progressOf(stop).missing]).toEqual(["Shelf audit", 2]);
  await day.workWhole(day.visits[0]);
  expect(day.app.stop(day.visits[0]).visit).toMatchObject({ status: "done", minutesInStore: 10 });
});

test("what 1.1.0 marked as blocked clears by itself, and undoes no later correction", async () => {
  const day = await promoterDay();
  const { outbox, disk } = day.app;
  await outbox.checkIn(day.stop, HERE);
  await outbox.answer(day.stop, day.step("price"), 1);
  const rows = [...disk.rows].filter(([key]) => key.includes(".item."));
  disk.rows.delete(rows[1][0]);
  day.server.clock.advance(1000);
  await (await day.restart()).outbox.answer(day.stop, day.step("price"), 2);
  await day.app.setOnline(true);
  for (const [key, text] of rows)
    disk.rows.set(key, text.replace('"failures":0', '"failures":4,"trouble":{"cause":"blocked"}'));

  const app = await day.restart();
  await app.setOnline(true);
  expect(app.items).toEqual([]);
  expect(day.held(day.visits[0]).answers).toMatchObject([{ value: 2 }]);
});
