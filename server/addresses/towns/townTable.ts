import { createHash } from "node:crypto";
import type { Point } from "@shelftrail/domain/rules/geo";
import type pg from "pg";
import { copyInto, copyLine, inLockedTransaction } from "../copy";
import { keyOf, wordsOf, type Word } from "../words/normalise";

export interface Town extends Point {
  name: string;
  /** The municipality or county that it lies in. */
  county: string;
  region: string;
  /** As addresses abbreviate the region: SP, DC. Empty where they do not. */
  regionCode: string;
  /** ISO 3166 code. */
  country: string;
  /** From 0 to 1. It decides between namesakes. */
  prominence: number;
}

export interface TownSource {
  /** Changes when the towns do. They are read only if the database holds another edition. */
  edition(): Promise<string>;
  /** Chunks made by `townLines`. */
  read(): Promise<string[]>;
}

/** Addresses leave the "City" out of New York City. */
export const townKey = (words: readonly Word[]) =>
  keyOf(words.length > 2 && words.at(-1)?.text === "city" ? words.slice(0, -1) : words);

const TOWNS_A_CHUNK = 2000;

/** The towns as rows of their table. They are sorted so that namesakes share a page. */
export function townLines(towns: readonly Town[]): string[] {
  const lines = towns
    .map(({ name, county, region, regionCode, country, lat, lon, prominence }) =>
      copyLine([
        townKey(wordsOf(name)),
        name,
        county,
        region,
        regionCode,
        country,
        lat,
        lon,
        prominence,
      ]),
    )
    .sort();
  return Array.from({ length: Math.ceil(lines.length / TOWNS_A_CHUNK) }, (_, i) =>
    lines.slice(i * TOWNS_A_CHUNK, (i + 1) * TOWNS_A_CHUNK).join(""),
  );
}

export const listedTowns = (towns: readonly Town[]): TownSource => ({
  edition: async () => createHash("sha256").update(JSON.stringify(towns)).digest("hex"),
  read: async () => townLines(towns),
});

/** Of several processes that start together, one loads the towns and the others wait for it. */
export const ensureTowns = (pool: pg.Pool, source: TownSource) =>
  inLockedTransaction(pool, "shelftrail towns", async (client) => {
    const edition = await source.edition();
    const held = await client.query("select from address_towns_edition where edition = $1", [
      edition,
    ]);
    if (held.rowCount) return;
    const lines = await source.read();
    await client.query("delete from address_towns; delete from address_towns_edition");
    await copyInto(client, "address_towns", lines);
    await client.query("insert into address_towns_edition values ($1)", [edition]);
    await client.query("analyze address_towns (key)");
  });
