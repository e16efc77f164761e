import { resolve } from "node:path";
import { Presets, SingleBar } from "cli-progress";
import type pg from "pg";
import { pino } from "pino";
import { addressFile } from "../addresses/formats/addressFile";
import { loadAddresses } from "../addresses/load/loadAddresses";
import { openDatabase } from "../db/database";
import { loadEnvironment, readDatabaseUrl } from "../settings";

const USAGE = `Usage: npm run addresses -- FILE…

Adds regions to the address index of the database at DATABASE_URL. A file is an OpenAddresses or
CNEFE CSV, plain or gzipped, or an OpenStreetMap .osm.pbf. It replaces an earlier file of its name.`;

/** Reading is about this share of the work, and indexing the rest. */
const READING_SHARE = 0.4;
const SKIPPED_ROWS_SHOWN = 5;

const count = (value: number) => value.toLocaleString("en-US");

function causeOf(error: unknown) {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || code;
}

async function loadFile(pool: pg.Pool, path: string, loadedNames: Set<string>) {
  const bar = new SingleBar(
    {
      format: "{bar} {percentage}% {path}",
      clearOnComplete: true,
      noTTYOutput: true,
      notTTYSchedule: 10_000,
    },
    Presets.shades_classic,
  );
  const skipped = { rows: 0, first: [] as string[] };
  try {
    // npm runs a script from the project's root, wherever it was typed.
    const source = await addressFile(resolve(process.env.INIT_CWD ?? "", path), {
      onRead: (share) => bar.update(share * READING_SHARE),
      onSkip(row, cause) {
        if (++skipped.rows <= SKIPPED_ROWS_SHOWN) skipped.first.push(`  row ${row}: ${cause}`);
      },
    });
    if (loadedNames.has(source.name))
      throw new Error("It would replace the file of that name just loaded. Rename it.");
    bar.start(1, 0, { path });
    const { points, streets, shops } = await loadAddresses(pool, source, (share) =>
      bar.update(READING_SHARE + share * (1 - READING_SHARE)),
    ).finally(() => bar.stop());
    loadedNames.add(source.name);
    console.log(
      `${path}: loaded ${count(points)} points, ${count(streets)} streets and ${count(shops)} shops.`,
    );
  } catch (error) {
    console.error(`${path} was not loaded, and the index is as it was. ${causeOf(error)}`);
    process.exitCode = 1;
  }
  if (skipped.rows > 0)
    console.warn([`Rows left out: ${count(skipped.rows)}`, ...skipped.first].join("\n"));
}

const paths = process.argv.slice(2);
if (paths.length === 0 || paths.some((path) => path.startsWith("-"))) {
  console.log(USAGE);
  process.exit(paths.includes("--help") ? 0 : 2);
}

try {
  const database = await openDatabase(readDatabaseUrl(loadEnvironment()), pino({ level: "error" }));
  const loadedNames = new Set<string>();
  for (const path of new Set(paths)) await loadFile(database.addressPool, path, loadedNames);
  await database.close();
} catch (error) {
  console.error(`The database cannot be opened. ${causeOf(error)}`);
  process.exit(1);
}
