import { execFile } from "node:child_process";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { metresBetween } from "@shelftrail/domain/rules/geo";
import { NO_ROAD } from "@shelftrail/domain/rules/legs";
import { sumOf } from "@shelftrail/domain/rules/sum";
import fc from "fast-check";
import { describe, expect, onTestFinished, test } from "vitest";
import { inventedMap, RIVER_LON } from "../../dev/server/inventedMap";
import { statement } from "../../server/db/transaction";
import { contract } from "../../server/roads/build/contract";
import { plainGraph } from "../../server/roads/build/plainGraph";
import { cutIntoStreets } from "../../server/roads/build/streets";
import { readMap } from "../../server/roads/osm/readMap";
import { pathBetween } from "../../server/roads/search/path";
import { Router, shareOn } from "../../server/roads/search/router";
import { emptyTable, fillTable } from "../../server/roads/search/table";
import { roadsOf } from "../../server/roads/store";
import { numbered, osmFileOf } from "../support/osmFile";
import { startTestServer } from "../support/testServer";

/** Kilometres east and north of a spot near the equator. */
const at = (east, north) => ({ lat: 0.1 + north / 111.195, lon: 10 + east / 111.195 });
const node = (east, north, tags) => [...Object.values(at(east, north)), tags];
const STREET = { highway: "residential" };

const restriction = (tags, from, via, to) => ({
  type: "relation",
  id: 1,
  tags: { type: "restriction", ...tags },
  members: [
    { type: "way", ref: from, role: "from" },
    { type: via.way ? "way" : "node", ref: via.way ?? via, role: "via" },
    { type: "way", ref: to, role: "to" },
  ],
});

async function routerOn(elements, network = "car") {
  const map = cutIntoStreets(await readMap([elements]));
  return {
    map,
    router: new Router(
      map.streets,
      contract(plainGraph(map, network), () => {}),
    ),
  };
}

async function tableOn(router, points) {
  const table = emptyTable(points);
  await fillTable(router, table);
  return table;
}

describe("OpenStreetMap's rules", () => {
  //      5 ─── 6        From way 1 to way 3 is 2 km by way 2, and 4 km round the block.
  //      │     │
  //  1 ─ 2 ─7─ 3 ─ 4
  const block = ({ way = STREET, barrier, relation = [] }) =>
    numbered(
      [
        node(0, 0),
        node(1, 0),
        node(2, 0),
        node(3, 0),
        node(1, 1),
        node(2, 1),
        node(1.5, 0, barrier),
      ],
      [
        [[1, 2], STREET],
        [[2, 7, 3], way],
        [[3, 4], STREET],
        [[2, 5, 6, 3], STREET],
      ],
    ).concat(relation);
  const way = (tags) => ({ way: { ...STREET, ...tags } });

  test.each([
    // The kilometres there and back: by car, by motorcycle, and on foot.
    [{}, "22 22 22"],
    [way({ oneway: "yes" }), "24 24 22"],
    [way({ oneway: "-1", "oneway:motorcycle": "no" }), "42 22 22"],
    [way({ junction: "roundabout" }), "24 24 22"],
    [way({ highway: "motorway" }), "24 24 44"],
    [way({ highway: "footway" }), "44 44 22"],
    [way({ highway: "cycleway" }), "44 44 44"],
    [way({ highway: "construction", foot: "yes" }), "44 44 44"],
    [way({ access: "private", foot: "yes" }), "44 44 22"],
    [way({ motor_vehicle: "no", motorcycle: "yes" }), "44 22 22"],
    [way({ motorcycle: "no" }), "22 44 22"],
    [way({ vehicle: "destination" }), "44 44 22"],
    [way({ "maxspeed:backward": "3 mph" }), "24 24 22"],
    [{ way: { route: "ferry", motorcar: "yes", duration: "00:04" } }, "22 44 22"],
    [{ way: { route: "ferry", motor_vehicle: "yes", duration: "20" } }, "44 44 22"],
    [{ barrier: { barrier: "bollard" } }, "44 44 22"],
    [{ barrier: { barrier: "lift_gate" } }, "22 22 22"],
    [{ barrier: { barrier: "gate", access: "private" } }, "44 44 44"],
    [{ relation: restriction({ restriction: "no_straight_on" }, 1, 2, 2) }, "42 42 22"],
    [
      {
        relation: restriction({ restriction: "only_left_turn", except: "psv;motorcycle" }, 1, 2, 4),
      },
      "42 22 22",
    ],
    [{ relation: restriction({ "restriction:hgv": "no_straight_on" }, 1, 2, 2) }, "22 22 22"],
    [
      {
        ...way({ oneway: "yes" }),
        relation: restriction({ restriction: "no_straight_on" }, 1, { way: 2 }, 3),
      },
      "44 44 22",
    ],
  ])("%j", async (change, expected) => {
    const found = [];
    for (const network of ["car", "motorcycle", "foot"]) {
      const { metres } = await tableOn((await routerOn(block(change), network)).router, [
        at(0.5, 0),
        at(2.5, 0),
      ]);
      found.push([metres[1], metres[2]].map((leg) => Math.round(leg / 10) / 100).join(""));
    }
    expect(found.join(" ")).toBe(expected);
  });

  test("a store is reached from a street, and never from a motorway, an island or afar", async () => {
    const beside = [node(0.2, -0.1), node(0.8, -0.1), node(2.5, -0.1)];
    const elements = [
      ...beside.map(([lat, lon], i) => ({ type: "node", id: 11 + i, lat, lon })),
      ...block({}),
      { type: "way", id: 11, refs: [11, 12], tags: STREET },
      { type: "way", id: 12, refs: [3, 13, 4], tags: { highway: "motorway" } },
    ];
    const { router } = await routerOn(elements);
    const { metres, seconds } = await tableOn(router, [
      at(0.5, -0.09),
      at(2.5, -0.09),
      at(0.5, -0.7),
    ]);
    expect([...metres.subarray(0, 3)]).toEqual([0, 2000, NO_ROAD]);
    expect(seconds[1]).toBe(Math.round((2 / 28) * 3600));
  });
});

/** The best leg's metres and seconds by Dijkstra over arcs, with the turn rules read straight from the relations. */
function plainLeg({ map, router }, elements, start, end) {
  const [from, to] = [start, end].map(router.placeOf);
  if (!from || !to) return [NO_ROAD, NO_ROAD];
  const { junctionOf, centimetres } = map.streets;
  const { arcCost, arcMs } = router.network;
  const arcs = [...arcCost.keys()].filter((arc) => arcCost[arc] > 0);
  const wayOf = (arc) => map.wayOf[arc >> 1].id;
  const isAt = (id, arc) => map.junctionAt.get(id - 1) === junctionOf[arc];

  const forbids =
    (came, arc) =>
    ({ id, tags, members }) => {
      if (tags?.barrier) return isAt(id, arc) && arc !== (came ^ 1);
      const [entry, via, exit] = members?.map(({ ref }) => ref) ?? [];
      if (wayOf(came) !== entry || !isAt(via, arc)) return false;
      const canObey = arcs.some((other) => wayOf(other) === exit && isAt(via, other));
      return tags.restriction.startsWith("no")
        ? wayOf(arc) === exit
        : canObey && wayOf(arc) !== exit;
    };
  const after = ({ cost, ms, cm }, arc, part) => ({
    arc,
    cost: cost + arcCost[arc] * part,
    ms: ms + arcMs[arc] * part,
    cm: cm + centimetres[arc >> 1] * part,
  });
  const [open, ends, settled] = [[], [], new Set()];
  function enter(trip, arc, share) {
    open.push(after(trip, arc, 1 - share));
    if (arc >> 1 === to.segment && shareOn(arc, to) >= share)
      ends.push(after(trip, arc, shareOn(arc, to) - share));
  }
  for (const arc of arcs)
    if (arc >> 1 === from.segment) enter({ cost: 0, ms: 0, cm: 0 }, arc, shareOn(arc, from));
  while (open.length > 0) {
    const trip = open.sort((a, b) => b.cost - a.cost).pop();
    if (settled.has(trip.arc)) continue;
    settled.add(trip.arc);
    for (const arc of arcs) {
      if (junctionOf[arc] === junctionOf[trip.arc ^ 1] && !elements.some(forbids(trip.arc, arc)))
        enter(trip, arc, 0);
    }
  }
  const [best] = ends.sort((a, b) => a.cost - b.cost);
  return best ? [Math.round(best.cm / 100), Math.round(best.ms / 1000)] : [NO_ROAD, NO_ROAD];
}

test("on any map, tables equal plain Dijkstra, and a drawn path is as long as its leg", async () => {
  const SIDE = 6;
  const corners = Array.from({ length: SIDE ** 2 }, (_, i) => i + 1);
  const links = corners.flatMap((id) => [
    ...(id % SIDE ? [[id, id + 1]] : []),
    ...(id + SIDE <= SIDE ** 2 ? [[id, id + SIDE]] : []),
  ]);
  const exactly = (length, each) => fc.array(each, { minLength: length, maxLength: length });
  const tags = fc.record({
    highway: fc.constantFrom(
      "residential",
      "residential",
      "tertiary",
      "primary",
      "service",
      "footway",
    ),
    oneway: fc.constantFrom("no", "no", "no", "yes", "-1"),
  });
  const turn = fc.tuple(
    fc.constantFrom("no_left_turn", "only_left_turn"),
    fc.constantFrom(...corners),
    fc.nat(),
    fc.nat(),
  );

  await fc.assert(
    fc.asyncProperty(
      exactly(links.length, tags),
      fc.uniqueArray(turn, { selector: ([, via]) => via, minLength: 6 }),
      fc.subarray(corners, { maxLength: 2 }),
      exactly(6, fc.tuple(fc.nat(), fc.integer({ min: 1, max: 9 }))),
      async (wayTags, turns, barred, spots) => {
        const nodes = corners.map((id, i) =>
          node(
            (i % SIDE) + 0.3 * Math.sin(id * id),
            Math.floor(i / SIDE) + 0.3 * Math.sin(7 * id),
            barred.includes(id) ? { barrier: "bollard" } : undefined,
          ),
        );
        const elements = numbered(
          nodes,
          links.map((link, i) => [link, wayTags[i]]),
        ).concat(
          turns.map(([kind, via, ...picks]) => {
            const meeting = links.flatMap((link, i) => (link.includes(via) ? i + 1 : []));
            const [from, to] = picks.map((pick) => meeting[pick % meeting.length]);
            return restriction({ restriction: kind }, from, via, to);
          }),
        );
        const built = await routerOn(elements);
        const streets = built.map.wayOf.filter(
          (_, segment) => built.router.network.stoppable[segment],
        );
        const points = spots.map(([pick, tenths]) => {
          const [a, b] = links[streets[pick % streets.length].id - 1].map((id) => nodes[id - 1]);
          const [lat, lon] = [0, 1].map((axis) => a[axis] + ((b[axis] - a[axis]) * tenths) / 10.1);
          return { lat, lon };
        });

        const { metres, seconds } = await tableOn(built.router, points);
        for (const [cell, leg] of metres.entries()) {
          const [start, end] = [
            points[Math.floor(cell / points.length)],
            points[cell % points.length],
          ];
          expect([leg, seconds[cell]]).toEqual(plainLeg(built, elements, start, end));
          const line = pathBetween(built.router, start, end);
          const drawn = line
            ? sumOf([...line.keys()].slice(1), (i) => metresBetween(line[i - 1], line[i]))
            : NO_ROAD;
          expect(Math.abs(drawn - leg)).toBeLessThan(10);
        }
      },
    ),
    { numRuns: 40 },
  );
});

test("a running server picks up what the command loads, and a bad file changes nothing", async () => {
  const [server, folder] = await Promise.all([
    startTestServer(),
    mkdtemp(join(tmpdir(), "shelftrail-roads-")),
  ]);
  onTestFinished(() => Promise.all([server.stop(), rm(folder, { recursive: true })]));
  const agency = await server.agency();
  const { id } = agency;
  const env = {
    ...process.env,
    DATABASE_URL: server.services.settings.DATABASE_URL,
    INIT_CWD: folder,
  };
  const run = (...args) =>
    promisify(execFile)(
      process.execPath,
      ["--import", "tsx", "server/commands/roads.ts", ...args],
      { env },
    ).catch((failure) => failure);
  const banks = [-0.004, 0.004, 0.09].map((east) => ({ lat: -23.588, lon: RIVER_LON + east }));
  const acrossTheRiver = () =>
    server.services.database.inCompany(id, async (tx) => {
      const table = await (await roadsOf(tx))?.table(banks, "walk");
      return table && [...table.metres.subarray(1, 3)];
    });
  expect(await acrossTheRiver()).toBeUndefined();
  const walker = await agency.user("promoter", { travelMode: "walk" });
  await agency.route(walker, { stores: await Promise.all(banks.slice(0, 2).map(agency.store)) });
  await server.sql("update routes set custom_start = false");

  const file = osmFileOf(inventedMap());
  await writeFile(join(folder, "city.osm.pbf"), file);
  const box = "--box=-46.72,-23.62,-46.64,-23.55";
  expect((await run(box, "city.osm.pbf")).stdout).toMatch(/^city.osm.pbf@.*: loaded \d+ km/);
  const loaded = await acrossTheRiver();
  expect(loaded).toEqual([
    expect.toSatisfy((metres) => metres > 5 * metresBetween(banks[0], banks[1])),
    NO_ROAD,
  ]);

  await server.jobsDone();
  const [{ planned_km }] = await server.sql("select planned_km from routes");
  expect(planned_km).toBeCloseTo(loaded[0] / 1000, 1);

  await writeFile(join(folder, "city.osm.pbf"), file.subarray(0, file.length / 2));
  await writeFile(join(folder, "bare.osm.pbf"), osmFileOf([]));
  expect(await run(box, "city.osm.pbf", "bare.osm.pbf")).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/not a whole OpenStreetMap.*It has no roads/s),
  });
  expect(await acrossTheRiver()).toEqual(loaded);
  const erase = server.services.database.inCompany(id, (tx) =>
    tx.run(statement("delete from road_regions")),
  );
  await expect(erase).rejects.toThrow("permission denied");
});

test("a map is refused at its 500,001st road, without being read to its end", async () => {
  let id = 0;
  function* endless() {
    const road = () => ({ type: "way", id: ++id, refs: [1, 2], tags: { highway: "residential" } });
    for (;;) yield Array.from({ length: 1000 }, road);
  }
  await expect(readMap(endless())).rejects.toThrow(/500,000 roads and paths.*--box/);
  expect(id).toBe(501_000);
});
