import { randomUUID } from "node:crypto";
import { uploadMedia } from "@shelftrail/domain/api/media";
import { sync } from "@shelftrail/domain/api/sync";
import { getToday } from "@shelftrail/domain/api/today";
import { addDays, DAY_MS, MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { midnightSweep } from "../../server/visits/sweep";
import { AVENIDA_PAULISTA, EVERY_STEP_TYPE } from "../support/agency";
import { phoneOn } from "../support/changes";
import { jpeg } from "../support/pictures";
import { startTestServer, TEST_NOW } from "../support/testServer";

const server = await startTestServer();
afterAll(server.stop);

const phone = phoneOn(server.clock);
const { checkIn, checkOut, skip } = phone;
const AWAY_400_M = { lat: AVENIDA_PAULISTA.lat + 0.0036 };

let agency, promoter, template, route, first, second;
beforeEach(async () => {
  server.clock.set(TEST_NOW);
  agency = await server.agency();
  promoter = await agency.user("promoter");
  template = await agency.template();
  route = await agency.route(promoter, { stores: 2, templates: [template] });
  [first, second] = route.visits;
});

const send = (...changes) => phone.send(promoter, ...changes);
const answer = (visit, stepId, value) => phone.answer(visit, template, stepId, value);
const aWhileAgo = () => ({ at: new Date(server.clock.now() - 10 * MINUTE_MS).toISOString() });
const wholeVisit = (visit) => [
  checkIn(visit, aWhileAgo()),
  answer(visit, "tidy", true),
  answer(visit, "price", 0),
  checkOut(visit),
];
const outcomes = ({ results }) => results.map((result) => result.error?.code ?? result.status);
const allApplied = (reply) => expect(new Set(outcomes(reply))).toEqual(new Set(["applied"]));
const stored = async (table, { id }) =>
  (await server.sql(`select * from ${table} where id = $1`, [id]))[0];
const change = (table, { id }, set) => server.sql(`update ${table} set ${set} where id = $1`, [id]);
const openExceptions = async () =>
  (
    await server.sql(
      "select kind from exceptions where company_id = $1 and closed_at is null order by 1",
      [agency.id],
    )
  ).map((row) => row.kind);
async function nextMorning() {
  server.clock.advance(21 * 60 * MINUTE_MS);
  await server.runJob(midnightSweep);
}

describe("the ledger", () => {
  test("a batch that arrives many times at once is stored once", async () => {
    const changes = wholeVisit(first);
    const replies = await Promise.all(Array.from({ length: 12 }, () => send(...changes)));
    expect(replies.flatMap(outcomes).filter((outcome) => outcome !== "duplicate")).toEqual(
      Array(4).fill("applied"),
    );
    for (const { visits } of replies) expect(visits).toEqual(replies[0].visits);
    expect(await server.sql("select from answers where visit_id = $1", [first.id])).toHaveLength(2);
  });

  test("a correction stands when the first answer is replayed", async () => {
    const original = answer(first, "price", 10);
    await send(original, answer(first, "price", 12.9));
    const reply = await send(original);
    expect(outcomes(reply)).toEqual(["duplicate"]);
    expect(reply.visits[0].answers).toMatchObject([{ label: "Shelf price", value: 12.9 }]);
  });

  test("a single call is idempotent too", async () => {
    const body = answer(first, "price", 3);
    const [once, twice] = [
      await promoter.send("POST", `/visits/${first.id}/answers`, body),
      await promoter.send("POST", `/visits/${first.id}/answers`, body),
    ];
    expect([twice.status, twice.body]).toEqual([200, once.body]);
  });
});

describe("refusals", () => {
  test("a bad change refuses only itself, and its whole body is kept", async () => {
    const bad = { ...answer(first, "price", 100_000), extra: "a\u0000\ud800" };
    const reply = await send(
      checkIn(first),
      bad,
      null,
      { clientId: "x\u0000", visitId: "y" },
      answer(first, "notes", "ok\u0000\ud800"),
    );
    expect(outcomes(reply)).toEqual([
      "applied",
      "number_refused",
      "invalid_input",
      "invalid_input",
      "applied",
    ]);
    expect(reply.visits[0].answers).toMatchObject([{ value: "ok" }]);
    const [kept] = await server.sql("select change_body from exceptions where change_key = $1", [
      bad.clientId,
    ]);
    expect(JSON.parse(kept.change_body)).toEqual(bad);
  });

  test("a refused check-out leaves the visit open, lets the day go on, and can be retried", async () => {
    const [arrival, early] = [checkIn(first, aWhileAgo()), checkOut(first)];
    const reply = await send(arrival, early, ...wholeVisit(second));
    expect(reply.results[1].error.details.missing.map((step) => step.stepId)).toEqual([
      "tidy",
      "price",
    ]);
    expect(reply.visits).toMatchObject([
      { status: "checked_in", flags: ["left_open"] },
      { status: "done" },
    ]);
    await send(early);
    expect(await openExceptions()).toEqual(["left_open", "refused_change"]);

    allApplied(await send(answer(first, "tidy", true), answer(first, "price", 1), early));
    expect(await openExceptions()).toEqual([]);
    expect((await stored("routes", route)).status).toBe("done");
  });

  test("a refusal outside /sync raises nothing", async () => {
    await send(checkIn(first));
    const reply = await promoter.send("POST", `/visits/${first.id}/checkout`, checkOut(first));
    expect([reply.status, reply.body.details.missing.length]).toEqual([422, 2]);
    expect(
      (await promoter.send("POST", `/visits/${second.id}/checkin`, checkIn(second))).status,
    ).toBe(409);
    expect(await openExceptions()).toEqual([]);
  });

  test("of two check-ins at once, one opens", async () => {
    const replies = await Promise.all([send(checkIn(first)), send(checkIn(second))]);
    expect(replies.flatMap(outcomes).sort()).toEqual(["another_visit_open", "applied"]);
  });

  test("one batch can close a visit and open the next, in any order of stops", async () => {
    await send(checkIn(second));
    allApplied(await send(skip(second), checkIn(first)));
  });

  test("work on a draft, or on another promoter's visit, is refused and shows nothing", async () => {
    const draft = await agency.route(promoter, {
      status: "draft",
      date: addDays(agency.today(), 1),
    });
    const colleagues = await agency.route(await agency.user("promoter"));
    const reply = await send(checkIn(draft.visits[0]), checkIn(colleagues.visits[0]));
    expect([outcomes(reply), reply.visits]).toEqual([["visit_not_found", "visit_not_found"], []]);
  });

  test("more than 200 changes are refused whole, with the limit", async () => {
    const reply = await promoter.send("POST", "/sync", {
      sentAt: TEST_NOW,
      changes: Array(201).fill(checkIn(first)),
    });
    expect([reply.status, reply.body.message]).toEqual([413, expect.stringContaining("200")]);
    expect((await stored("visits", first)).status).toBe("pending");
  });
});

describe("check-in", () => {
  test("outside the radius it is flagged, and the verdict outlasts a change of radius", async () => {
    await send(checkIn(first, { ...AWAY_400_M, accuracyM: 12 }));
    await change("stores", route.stores[0], "radius_m = 1000");
    const { visits } = await send(checkIn(first));
    expect(visits).toMatchObject([
      { status: "checked_in", outsideRadius: true, checkInDistM: 400, checkInAccuracyM: 12 },
    ]);
    expect(await openExceptions()).toEqual(["outside_radius"]);
    expect((await stored("routes", route)).status).toBe("in_progress");
  });

  test("far from an unconfirmed pin it blames nobody", async () => {
    await change("stores", route.stores[0], "pin_confirmed = false");
    await send(checkIn(first, AWAY_400_M));
    expect(await openExceptions()).toEqual(["pin_unconfirmed"]);
  });

  test.each([
    ["no_position", { lat: undefined, lon: undefined }],
    ["mock_location", { mocked: true }],
    ["clock_wrong", { at: "2026-03-11T15:00:00Z" }],
    ["clock_wrong", { at: "2026-03-10T23:59:00-03:00" }],
  ])("it is stored with %s for %o", async (kind, fields) => {
    allApplied(await send(checkIn(first, fields)));
    expect(await openExceptions()).toEqual([kind]);
  });

  test("a phone whose clock is off keeps its own time beside the time of receipt", async () => {
    const at = "2026-03-11T12:00:00.000Z";
    const { body } = await promoter.send("POST", "/sync", {
      sentAt: at,
      changes: [checkIn(first, { at })],
    });
    expect(body.visits).toMatchObject([
      {
        flags: ["clock_wrong"],
        checkInAt: at,
        checkInReceivedAt: expect.stringContaining("T13:00"),
      },
    ]);
  });
});

describe("when the plan changed meanwhile", () => {
  test("a cancelled stop takes its work and stays out of the route's status", async () => {
    await change("visits", first, "cancelled = true");
    expect((await send(...wholeVisit(first))).visits).toMatchObject([
      { status: "done", flags: ["off_plan"] },
    ]);
    const today = await promoter.call(getToday);
    expect(today.routes).toMatchObject([{ status: "published", visits: [{ id: second.id }] }]);
    expect(today.otherVisits).toMatchObject([{ id: first.id }]);
  });

  test("an unpublished route takes its work and stays a draft", async () => {
    await change("routes", route, "status = 'draft'");
    expect((await send(...wholeVisit(first))).visits).toMatchObject([
      { status: "done", flags: ["off_plan"] },
    ]);
    expect((await stored("routes", route)).status).toBe("draft");
  });

  test("work is judged by the template version that the phone showed", async () => {
    const steps = JSON.stringify([{ id: "new", label: "New", type: "text", required: true }]);
    await agency.insert("templateVersions", {
      name: template.name,
      templateId: template.id,
      version: 2,
      steps,
    });
    await change("templates", template, "version = 2, deleted = true");
    allApplied(await send(...wholeVisit(first).slice(0, 3)));
    expect(await promoter.call(getToday)).toMatchObject({
      templates: [{ version: 2 }],
      earlierTemplates: [{ version: 1, steps: EVERY_STEP_TYPE }],
    });
    allApplied(
      await send(
        checkOut(first, { templateVersions: { [template.id]: 1 } }),
        ...wholeVisit(second),
      ),
    );
  });

  test("a swapped template blocks nothing, but one that was always on the stop cannot be left out", async () => {
    await change("visits", first, `template_ids = '{${(await agency.template()).id}}'`);
    allApplied(
      await send(
        ...wholeVisit(first).slice(0, 3),
        checkOut(first, { templateVersions: { [template.id]: 1 } }),
      ),
    );
    expect(
      outcomes(await send(checkIn(second), checkOut(second, { templateVersions: {} }))),
    ).toEqual(["applied", "steps_missing"]);
  });

  test("a deactivated promoter hands in work up to that day, for a week, and reads nothing", async () => {
    const tomorrows = await agency.route(promoter, { date: addDays(agency.today(), 1) });
    const work = wholeVisit(first);
    await change("users", promoter, `status = 'inactive', deactivated_at = '${TEST_NOW}'`);
    server.clock.advance(6 * DAY_MS);
    expect((await send(...work)).visits).toMatchObject([
      { status: "done", flags: ["synced_late", "after_deactivation"] },
    ]);
    expect(outcomes(await send(checkIn(tomorrows.visits[0])))).toEqual(["account_inactive"]);
    expect(await promoter.upload(uploadMedia, await jpeg())).toMatchObject({ mime: "image/jpeg" });
    expect((await promoter.send("GET", "/today")).status).toBe(403);
    server.clock.advance(2 * DAY_MS);
    await expect(send(skip(second))).rejects.toThrow("403");
  });
});

describe("midnight", () => {
  test("pending stops turn missed at the company's midnight, and drafts never do", async () => {
    const unpublished = await agency.route(await agency.user("promoter"));
    await change("routes", unpublished, "status = 'draft'");
    await send(...wholeVisit(first));
    server.clock.set("2026-03-11T23:58:00-03:00");
    await server.runJob(midnightSweep);
    expect((await stored("visits", second)).status).toBe("pending");
    expect((await promoter.call(getToday)).date).toBe("2026-03-11");

    server.clock.advance(2 * MINUTE_MS);
    await server.runJob(midnightSweep);
    expect((await stored("visits", second)).status).toBe("missed");
    expect((await stored("visits", unpublished.visits[0])).status).toBe("pending");
    expect((await stored("routes", route)).status).toBe("in_progress");
  });

  test("work that arrives the next morning turns missed into done, and the route follows", async () => {
    const [opening, ...rest] = [...wholeVisit(first), ...wholeVisit(second)];
    await send(opening);
    await nextMorning();
    const { visits } = await send(...rest);
    expect(visits).toMatchObject(Array(2).fill({ status: "done", flags: ["synced_late"] }));
    expect(await openExceptions()).toEqual(["synced_late", "synced_late"]);
    expect((await stored("routes", route)).status).toBe("done");
  });

  test.each([true, false])(
    "a visit left open overnight blocks nothing (swept: %s)",
    async (swept) => {
      await send(checkIn(first));
      if (swept) await nextMorning();
      else server.clock.advance(DAY_MS);
      const next = await agency.route(promoter);
      allApplied(await send(checkIn(next.visits[0])));
      await server.runJob(midnightSweep);
      expect((await promoter.call(getToday)).otherVisits).toMatchObject([
        { id: first.id, flags: ["left_open"], checkOutAt: null },
      ]);
      expect(await openExceptions()).toEqual(["left_open"]);
    },
  );
});

test("skipping after check-in keeps the answers", async () => {
  const { visits } = await send(
    checkIn(first),
    answer(first, "price", 4.5),
    skip(first, "No stock"),
  );
  expect(visits).toMatchObject([
    { status: "skipped", skipReason: "No stock", answers: [{ value: 4.5 }] },
  ]);
  expect(await openExceptions()).toEqual(["skipped"]);
});

test("an answer lists the photos that have arrived, and never another's", async () => {
  const [early, late] = [randomUUID(), randomUUID()];
  const borrowed = await agency.admin.upload(uploadMedia, await jpeg());
  await promoter.upload(uploadMedia, await jpeg(), { id: early });
  const { visits } = await send(answer(first, "shelf", [late, early, borrowed.id]));
  expect(visits[0].answers[0].photoUrls).toEqual([`/media/${early}`]);
  await promoter.upload(uploadMedia, await jpeg(), { id: late });
  const { routes } = await promoter.call(getToday);
  expect(routes[0].visits[0].answers[0].photoUrls).toEqual([`/media/${late}`, `/media/${early}`]);
});

test("Today holds a week of published routes, agrees with the sync reply, and notes the contact", async () => {
  for (const ahead of [7, 8])
    await agency.route(promoter, { date: addDays(agency.today(), ahead) });
  await agency.route(promoter, { date: addDays(agency.today(), 1), status: "draft" });
  const reply = await send(...wholeVisit(first));
  const { visits } = reply;
  expect(sync.response.parse(reply)).toEqual(reply);
  const today = await promoter.call(getToday);
  expect(today.routes.map(({ date }) => date)).toEqual(["2026-03-11", "2026-03-18"]);
  expect(today.routes[0].visits[0]).toEqual({ ...visits[0], observations: [] });
  expect(today.stores).toHaveLength(3);
  expect(getToday.response.parse(today)).toEqual(today);
  expect((await stored("users", promoter)).last_contact_at).toContain("2026-03-11T13:0");
});
