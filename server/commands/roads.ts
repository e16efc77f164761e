import { open } from "node:fs/promises";
import { basename, resolve } from "node:path";
import { parseArgs } from "node:util";
import { Presets, SingleBar } from "cli-progress";
import type pg from "pg";
import { pino } from "pino";
import { osmElements } from "../addresses/formats/osmElements";
import { openDatabase } from "../db/database";
import { buildRegion } from "../roads/build/buildRegion";
import { cutIntoStreets } from "../roads/build/streets";
import type { Box } from "../roads/graph";
import { readMap } from "../roads/osm/readMap";
import { ROAD_TAGS } from "../roads/osm/rules";
import { removeRegion, saveRegion } from "../roads/storedRegions";
import { loadEnvironment, readDatabaseUrl } from "../settings";

const USAGE = `Usage: npm run roads -- [--box=WEST,SOUTH,EAST,NORTH] [--name=NAME] FILE.osm.pbf…
       npm run roads -- --list
       npm run roads -- --remove=NAME

Prepares the roads of OpenStreetMap extracts, and stores them in the database at DATABASE_URL.
A region is named after its file and box, and replaces an earlier one of that name.`;

/** Reading is about this share of the work, and preparing the rest. */
const READING_SHARE = 0.2;

function readBox(text: string): Box {
  const [west, south, east, north, ...more] = text.split(",").map(parseFloat);
  if (
    more.length === 0 &&
    -180 <= west &&
    west < east &&
    east <= 180 &&
    -90 <= south &&
    south < north &&
    north <= 90
  )
    return { west, south, east, north };
  throw new Error(
    `"${text}" is no box. Give west, south, east and north, as in --box=-46.9,-23.8,-46.3,-23.3`,
  );
}

function readArguments() {
  const [text, flag] = [{ type: "string" }, { type: "boolean" }] as const;
  const options = { box: text, name: text, remove: text, list: flag, help: flag };
  try {
    const { values, positionals: paths } = parseArgs({ options, allowPositionals: true });
    const nameOf = (path: string) =>
      values.name ?? [basename(path), values.box ?? []].flat().join("@");
    if (new Set(paths.map(nameOf)).size < paths.length)
      throw new Error("Two of these files would have the same name.");
    if (paths.length > 0 || values.list || values.remove)
      return {
        ...values,
        paths,
        nameOf,
        box: values.box === undefined ? undefined : readBox(values.box),
      };
    console.log(USAGE);
    return process.exit(values.help ? 0 : 2);
  } catch (error) {
    console.error(`${(error as Error).message}\n\n${USAGE}`);
    return process.exit(2);
  }
}

async function loadFile(pool: pg.Pool, path: string, name: string, box: Box | undefined) {
  // npm runs a script from the project's root, wherever it was typed.
  const file = await open(resolve(process.env.INIT_CWD ?? "", path));
  const { size } = await file.stat();
  const look = {
    format: "{bar} {percentage}% {path}",
    clearOnComplete: true,
    noTTYOutput: true,
    notTTYSchedule: 10_000,
  };
  const bar = new SingleBar(look, Presets.shades_classic);
  async function* chunks() {
    for await (const chunk of file.createReadStream() as AsyncIterable<Buffer>) {
      bar.increment((chunk.length / size) * READING_SHARE);
      yield chunk;
    }
  }
  bar.start(1, 0, { path });
  try {
    const map = await readMap(osmElements(chunks(), ROAD_TAGS), box).then(cutIntoStreets);
    const region = buildRegion(map, (share) =>
      bar.update(READING_SHARE + share * (1 - READING_SHARE)),
    );
    await saveRegion(pool, name, region);
    return Math.round(
      region.streets.centimetres.reduce((sum, length) => sum + length, 0) / 100_000,
    );
  } finally {
    bar.stop();
  }
}

function fail(what: string, error?: unknown) {
  const { message, code } = (error ?? {}) as NodeJS.ErrnoException;
  console.error(`${what} ${message || code || ""}`);
  process.exitCode = 1;
}

const { paths, nameOf, box, remove, list } = readArguments();
try {
  const { addressPool: pool, close } = await openDatabase(
    readDatabaseUrl(loadEnvironment()),
    pino({ level: "error" }),
  );
  if (remove && !(await removeRegion(pool, remove)))
    fail(`There is no region "${remove}". See --list.`);
  for (const path of paths) {
    await loadFile(pool, path, nameOf(path), box).then(
      (km) =>
        console.log(`${nameOf(path)}: loaded ${km.toLocaleString("en-US")} km of roads and paths.`),
      (error: unknown) => fail(`${path} was not loaded, and the roads are as they were.`, error),
    );
  }
  if (list) {
    const { rows } = await pool.query(
      "select name, loaded_at::date as loaded from road_regions order by name",
    );
    for (const { name, loaded } of rows) console.log(`${loaded}  ${name}`);
  }
  await close();
} catch (error) {
  fail("The database cannot be opened.", error);
}
