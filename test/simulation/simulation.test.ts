import { afterEach, beforeEach, expect, test } from "vitest";
import { startTestServer } from "../support/testServer";
import { simulate } from "./simulate";

let server;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.stop());

test("through every fault, the server ends up with exactly what the phones did", async () => {
  const { events, visits, photos, observations, ...faults } = await simulate(server, {
    seed: 1,
    promoters: 6,
    days: 3,
  });

  expect(faults).toEqual({
    lost: 0,
    duplicated: 0,
    strayPhotos: 0,
    refused: 0,
    unsent: 0,
    flipped: 0,
  });
  expect(visits).toBeGreaterThan(50);
  expect(photos).toBeGreaterThan(40);
  expect(observations).toBeGreaterThan(100);
  expect(Object.keys(events)).toEqual(
    expect.arrayContaining([
      "dropped requests",
      "lost replies",
      "requests sent twice at once",
      "requests replayed later",
      "5xx replies",
      "HTML replies",
      "expired tokens",
      "app restarts",
      "slow plans",
      "stops removed",
      "templates edited",
      "visits left overnight",
      "stated times",
      "check-ins undone",
      "unplanned visits",
      "tasks not done",
      "product lists changed",
      "replies with unknown values",
    ]),
  );
  const kinds = await server.sql("select distinct kind from exceptions");
  expect(kinds).toEqual(expect.arrayContaining([{ kind: "synced_late" }, { kind: "off_plan" }]));
});

test("the simulation fails when the server has no ledger", async () => {
  await server.sql(`
    do $do$ begin
      create function forget() returns trigger language plpgsql as $$ begin return null; end $$;
      create trigger forget before insert on ledger for each row execute function forget();
    end $do$`);

  const { duplicated, refused } = await simulate(server, { seed: 1, promoters: 6, days: 1 });

  expect(duplicated).toBeGreaterThan(0);
  expect(refused).toBeGreaterThan(0);
});
