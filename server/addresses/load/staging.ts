import { groupBy } from "@shelftrail/domain/rules/groupBy";
import type pg from "pg";
import { copyInto, copyLine } from "../copy";
import { keyOf, wordsOfName } from "../words/normalise";
import type { AddressPoint, AddressSource } from "./addressPoint";

// A source lists its points in any order and may not fit in memory, so PostgreSQL sorts them by street.

const POINTS_A_ROW = 200;
const ROWS_A_FETCH = 2000;
const LONGEST_TEXT = 200;

type Packed = [number, number, number | null, string, string, string, string, string, string];

const pack = (point: AddressPoint) => [
  point.lat,
  point.lon,
  point.number,
  ...[point.street, point.shop, point.district, point.city, point.region, point.postcode].map(
    (text) => text.slice(0, LONGEST_TEXT),
  ),
];

function unpack(packed: Packed): AddressPoint {
  const [lat, lon, number, street, shop, district, city, region, postcode] = packed;
  return { lat, lon, number, street, shop, district, city, region, postcode };
}

const spellingOf = (name: string) => keyOf(wordsOfName(name));

/** Returns how many points there were. */
export async function stagePoints(client: pg.PoolClient, source: AddressSource): Promise<number> {
  const streetOf = ({ street, shop, city }: AddressPoint) =>
    `${source.townsArePatchy ? "" : spellingOf(city)}|${spellingOf(street || shop)}`;
  let total = 0;

  async function* lines() {
    for await (const batch of source.batches) {
      total += batch.length;
      let chunk = "";
      for (const [street, points] of groupBy(batch, streetOf)) {
        for (let i = 0; i < points.length; i += POINTS_A_ROW) {
          chunk += copyLine([street, JSON.stringify(points.slice(i, i + POINTS_A_ROW).map(pack))]);
        }
      }
      if (chunk) yield chunk;
    }
  }

  await client.query(
    `create temporary table staged (street text collate "C", points text) on commit drop;
     alter table staged alter points set storage external`,
  );
  await copyInto(client, "staged", lines());
  return total;
}

/** Batches of streets, each with all its points. */
export async function* streetsStaged(client: pg.PoolClient): AsyncGenerator<AddressPoint[][]> {
  await client.query("declare by_street no scroll cursor for select * from staged order by street");
  let open = { street: "", points: [] as AddressPoint[] };
  for (;;) {
    const { rows } = await client.query<{ street: string; points: string }>(
      `fetch ${ROWS_A_FETCH} from by_street`,
    );
    if (rows.length === 0) break;
    const whole: AddressPoint[][] = [];
    for (const { street, points } of rows) {
      if (street !== open.street) {
        whole.push(open.points);
        open = { street, points: [] };
      }
      open.points.push(...(JSON.parse(points) as Packed[]).map(unpack));
    }
    yield whole;
  }
  await client.query("close by_street");
  yield [open.points];
}
