import type pg from "pg";
import { copyInto, copyLine, inLockedTransaction } from "../copy";
import { MILLIONTHS } from "../place";
import { quoted } from "../words/terms";
import type { AddressSource } from "./addressPoint";
import { placesOf, type NewPlace } from "./places";
import { stagePoints, streetsStaged } from "./staging";

interface Loaded {
  points: number;
  streets: number;
  shops: number;
}

const placeLine = (sourceId: number, id: number, place: NewPlace) =>
  copyLine([
    sourceId,
    id,
    place.lat,
    place.lon,
    place.points,
    place.firstNumber,
    place.doors.at(-1)?.number ?? null,
    place.wordCount,
    place.shop,
    place.street,
    place.city,
    place.region,
    place.terms.map(quoted).join(" "),
    JSON.stringify(place.districts),
    place.postcodes,
  ]);

function doorsLine(sourceId: number, id: number, { shop, doors, districts }: NewPlace) {
  if (shop || doors.length === 0) return "";
  const columns = [
    doors.map((door) => door.number),
    doors.map((door) => Math.round(door.lat * MILLIONTHS)),
    doors.map((door) => Math.round(door.lon * MILLIONTHS)),
    doors.map((door) => districts.findIndex(({ name }) => name === door.district)),
  ];
  return copyLine([sourceId, id, ...columns.map((values) => `{${values.join()}}`)]);
}

async function emptySource(client: pg.PoolClient, name: string): Promise<number> {
  const { rows } = await client.query<{ id: number }>(
    `insert into address_sources (name) values ($1)
     on conflict (name) do update set name = excluded.name returning id`,
    [name],
  );
  const [{ id }] = rows;
  await client.query("delete from address_places where source_id = $1", [id]);
  await client.query("delete from address_doors where source_id = $1", [id]);
  return id;
}

async function storePlaces(
  client: pg.PoolClient,
  sourceId: number,
  firstId: number,
  places: NewPlace[],
) {
  const lines = (lineOf: typeof placeLine) => [
    places.map((place, i) => lineOf(sourceId, firstId + i, place)).join(""),
  ];
  await copyInto(client, "address_places", lines(placeLine));
  await copyInto(client, "address_doors", lines(doorsLine));
  await client.query("insert into address_words select unnest($1::text[]) on conflict do nothing", [
    [...new Set(places.flatMap((place) => place.keys))],
  ]);
}

/**
 * Puts a source into the index in one transaction: searches see the old index until it is whole,
 * and a failure changes nothing. `onIndexed` hears what share of the points, once read, is done.
 */
export async function loadAddresses(
  pool: pg.Pool,
  source: AddressSource,
  onIndexed?: (share: number) => void,
): Promise<Loaded> {
  const loaded = await inLockedTransaction(pool, "shelftrail addresses", async (client) => {
    await client.query("set local work_mem = '64MB'; set local gin_pending_list_limit = '32MB'");
    const total = await stagePoints(client, source);
    if (total === 0) throw new Error("It holds no address with a street and coordinates.");
    const sourceId = await emptySource(client, source.name);

    const done = { points: 0, streets: 0, shops: 0 };
    for await (const streets of streetsStaged(client)) {
      const places = streets.flatMap(placesOf);
      await storePlaces(client, sourceId, done.streets + done.shops, places);
      for (const place of places) done[place.shop ? "shops" : "streets"] += 1;
      for (const points of streets) done.points += points.length;
      onIndexed?.(done.points / total);
    }
    await client.query("select gin_clean_pending_list('address_places_terms')");
    return done;
  });
  await pool.query(
    "vacuum (analyze) address_places (source_id), address_doors (source_id, place_id), address_words",
  );
  return loaded;
}
