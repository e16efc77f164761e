import { randomUUID } from "node:crypto";
import { array, assert, constantFrom, nat, property, tuple } from "fast-check";
import { describe, expect, test } from "vitest";
import { isFinished } from "./routeState";
import { missingSteps } from "./steps";
import { judgeBatch, readBatch } from "./syncBatch";
import { isOpen } from "./visitWork";

const NOW = "2026-03-11T13:00:00.000Z";
const STORE = { lat: -23.5614, lon: -46.6559, radiusM: 150, pinConfirmed: true };
const TEMPLATE = {
  id: randomUUID(),
  version: 1,
  steps: [{ id: "price", label: "Price", type: "number", required: true }],
};
const PRICE = { templateId: TEMPLATE.id, templateVersion: 1, stepId: "price" };

const visitThat = (status, fields = {}) => ({
  id: randomUUID(),
  date: "2026-03-11",
  templateIds: [TEMPLATE.id],
  status,
  flags: [],
  answers: [],
  tasks: [],
  onPlan: true,
  plannedMin: 30,
  checkInAt: status === "checked_in" ? "2026-03-11T12:00:00.000Z" : null,
  ...fields,
});

const BODIES = {
  checkin: { at: NOW, lat: STORE.lat, lon: STORE.lon },
  answer: { answeredAt: NOW, ...PRICE, value: 7 },
  checkout: { at: NOW },
  skip: { at: NOW, reason: "Closed" },
};
const change = (type, visit, fields = {}) => ({
  type,
  visitId: visit.id,
  clientId: randomUUID(),
  ...BODIES[type],
  ...fields,
});

function judge(visits, changes, { store = STORE, ledger = [], ...setting } = {}) {
  const held = visits.map((visit) => ({ visit, store, editedTemplateIds: [] }));
  const judged = judgeBatch(
    readBatch(changes),
    { ledger, visits: held, templates: [TEMPLATE] },
    {
      now: new Date(NOW),
      sentAt: NOW,
      timezone: "America/Sao_Paulo",
      deactivatedAt: null,
      ...setting,
    },
  );
  const outcomes = judged.verdicts.map(({ outcome }) => outcome.code ?? outcome);
  const applied = changes.filter((_, i) => outcomes[i] === "applied");
  return {
    outcomes,
    applied,
    visits: [...judged.visits.values()],
    ledger: [...ledger, ...applied.map(({ clientId }) => clientId)],
  };
}

describe("how a change moves a visit", () => {
  test.each([
    ...["pending", "missed"].flatMap((from) => [
      [from, "checkin", "applied", "checked_in"],
      [from, "answer", "applied", from],
      [from, "checkout", "not_checked_in", from],
      [from, "skip", "applied", "skipped"],
    ]),
    ["checked_in", "checkin", "applied", "checked_in"],
    ["checked_in", "answer", "applied", "checked_in"],
    ["checked_in", "checkout", "applied", "done"],
    ["checked_in", "skip", "applied", "skipped"],
    ...["done", "skipped"].flatMap((from) =>
      Object.keys(BODIES).map((type) => [from, type, "visit_finished", from]),
    ),
  ])("%s + %s: %s, and it is %s", (from, type, outcome, status) => {
    const visit = visitThat(from, { answers: [{ ...PRICE, value: 1, photoUrls: [] }] });
    const value = type === "answer" && outcome === "applied" ? 7 : 1;
    expect(judge([visit], [change(type, visit)])).toMatchObject({
      outcomes: [outcome],
      visits: [{ status, answers: [{ value }] }],
    });
  });

  test("the first check-in stands", () => {
    const visit = visitThat("checked_in");
    expect(judge([visit], [change("checkin", visit)]).visits[0]).toBe(visit);
  });

  test("an open visit bars a check-in, unless it was left from an earlier day", () => {
    const next = visitThat("pending");
    const beside = (date) =>
      judge([visitThat("checked_in", { date }), next], [change("checkin", next)]);
    expect(beside("2026-03-11").outcomes).toEqual(["another_visit_open"]);
    expect(beside("2026-03-10").visits).toMatchObject([
      { status: "checked_in", flags: ["left_open"] },
      { status: "checked_in", flags: [] },
    ]);
  });

  test("a check-out with a required step open is refused, and leaves the visit open", () => {
    const visit = visitThat("checked_in");
    expect(judge([visit], [change("checkout", visit)])).toMatchObject({
      outcomes: ["steps_missing"],
      visits: [{ status: "checked_in", flags: ["left_open"] }],
    });
  });

  test.each([
    ["outside_radius", { lat: STORE.lat + 0.0036 }, {}],
    ["pin_unconfirmed", { lat: STORE.lat + 0.0036 }, { store: { ...STORE, pinConfirmed: false } }],
    ["no_position", { lat: null, lon: null }, {}],
    ["mock_location", { mocked: true }, {}],
    ["clock_wrong", {}, { sentAt: "2026-03-11T13:06:00.000Z" }],
    ["clock_wrong", { at: "2026-03-11T14:00:00.000Z" }, {}],
    ["clock_wrong", { at: "2026-03-11T02:59:00.000Z" }, {}],
    ["synced_late", {}, { now: new Date("2026-03-12T10:00:00Z"), sentAt: "2026-03-12T10:00:00Z" }],
    ["after_deactivation", {}, { deactivatedAt: NOW }],
  ])("a check-in is kept and flagged %s (%#)", (flag, fields, setting) => {
    const visit = visitThat("pending");
    expect(judge([visit], [change("checkin", visit, fields)], setting).visits).toMatchObject([
      { status: "checked_in", flags: [flag] },
    ]);
  });
});

describe("any changes in any order", () => {
  const visits = [visitThat("pending"), visitThat("pending"), visitThat("missed")];
  const anyChanges = array(
    tuple(
      constantFrom("checkin", "checkin", "answer", "answer", "checkout", "checkout", "skip"),
      constantFrom(...visits),
      constantFrom(0, 12.9, null, -1),
    ).map(([type, visit, value]) => change(type, visit, { value })),
    { maxLength: 25, size: "max" },
  );

  test("leave at most one visit open, and none done with a required step open", () => {
    assert(
      property(anyChanges, (changes) => {
        const after = judge(visits, changes).visits;
        expect(after.filter(isOpen).length).toBeLessThanOrEqual(1);
        const done = after.filter(({ status }) => status === "done");
        expect(done.flatMap(({ answers }) => missingSteps([TEMPLATE], answers))).toEqual([]);
      }),
    );
  });

  test("end the same wherever the batch is split, and never reopen a finished visit", () => {
    assert(
      property(anyChanges, nat(25), (changes, cut) => {
        const first = judge(visits, changes.slice(0, cut));
        const second = judge(first.visits, changes.slice(cut), { ledger: first.ledger });
        expect(second.visits).toEqual(judge(visits, changes).visits);
        expect(second.visits).toEqual(expect.arrayContaining(first.visits.filter(isFinished)));
      }),
    );
  });

  test("change nothing when those that were applied are replayed backwards", () => {
    assert(
      property(anyChanges, (changes) => {
        const { visits: after, applied, ledger } = judge(visits, changes);
        expect(judge(after, applied.toReversed(), { ledger })).toMatchObject({
          visits: after,
          outcomes: applied.map(() => "duplicate"),
        });
      }),
    );
  });
});
