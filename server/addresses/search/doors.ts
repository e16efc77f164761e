import type { AddressHit } from "@shelftrail/domain/api/geocode";
import { metresBetween, type Point } from "@shelftrail/domain/rules/geo";
import type pg from "pg";
import { statement } from "../../db/transaction";
import { MILLIONTHS } from "../place";
import { ask } from "./ask";
import type { Candidate } from "./candidates";

interface KnownDoor extends Point {
  number: number;
  /** Its index in the place's districts. */
  district: number;
}

/** Where on a street a house number is. */
export interface Spot extends Point, Pick<AddressHit, "precision"> {
  district: number;
  cost: number;
}

export const UNKNOWN_NUMBER_COST = 0.5;

/** Between doors farther apart than this, the street may bend out of a store's radius. */
const LONGEST_INTERPOLATION_M = 800;
const LONGEST_EXTRAPOLATION_M = 60;

type DoorsRow = { index: number } & Record<"numbers" | "lats" | "lons" | "districts", number[]>;

const doorsAround = statement<DoorsRow>(`
  select wanted.index::int - 1 as index, to_json(numbers[at - 11 : at + 12]) as numbers,
    to_json(lats[at - 11 : at + 12]) as lats, to_json(lons[at - 11 : at + 12]) as lons,
    to_json(districts[at - 11 : at + 12]) as districts
  from unnest($1::int[], $2::int[], $3::int[]) with ordinality wanted (source_id, place_id, number, index)
  join address_doors using (source_id, place_id), width_bucket(number, numbers) at`);

const offset = (door: KnownDoor, number: number) => Math.abs(door.number - number);

function between(doors: readonly KnownDoor[], number: number, extraCost: number): Spot[] {
  const below = doors.filter((door) => door.number < number).slice(-2);
  const above = doors.filter((door) => door.number > number).slice(0, 2);
  // Two on each side, since the very next door may be misplaced.
  return below.flatMap((low) =>
    above.map((high): Spot => {
      const metres = metresBetween(low, high);
      const share = (number - low.number) / (high.number - low.number);
      const gap = Math.max(metres, high.number - low.number);
      // Where numbers count metres, as in Brazil, they show that the street runs straight.
      const isStraight = Math.min(metres, high.number - low.number) > gap * 0.9;
      return {
        lat: low.lat + (high.lat - low.lat) * share,
        lon: low.lon + (high.lon - low.lon) * share,
        district: (share < 0.5 ? low : high).district,
        precision:
          gap <= LONGEST_INTERPOLATION_M * (isStraight ? 2 : 1) ? "interpolated" : "street",
        cost: 0.15 + extraCost + (0.3 * gap) / (gap + LONGEST_INTERPOLATION_M),
      };
    }),
  );
}

function besideNearest(doors: readonly KnownDoor[], number: number): Spot {
  const nearest = doors.reduce((a, b) => (offset(b, number) < offset(a, number) ? b : a));
  const [first, last] = [doors[0], doors[doors.length - 1]];
  const metresANumber =
    last.number > first.number ? metresBetween(first, last) / (last.number - first.number) : 10;
  const metres = offset(nearest, number) * Math.max(1, metresANumber);
  return metres <= LONGEST_EXTRAPOLATION_M
    ? { ...nearest, precision: "interpolated", cost: 0.28 }
    : {
        ...nearest,
        precision: "street",
        cost: 0.32 + 0.05 * Math.min(8, Math.log2(metres / LONGEST_EXTRAPOLATION_M)),
      };
}

function spotsAmong(doors: readonly KnownDoor[], number: number): Spot[] {
  const exact = doors.filter((door) => door.number === number);
  if (exact.length > 0) return exact.map((door) => ({ ...door, precision: "exact", cost: 0 }));
  const sameSide = doors.filter((door) => offset(door, number) % 2 === 0);
  const guesses = [
    ...between(sameSide, number, 0),
    ...between(doors, number, 0.08),
    besideNearest(doors, number),
  ];
  return [guesses.reduce((a, b) => (b.cost < a.cost ? b : a))];
}

/** For each street, where the number is: nowhere if it has no doors, twice if it has it twice. */
export async function locateNumbers(
  pool: pg.Pool,
  wanted: readonly { place: Candidate; number: number }[],
): Promise<Spot[][]> {
  const spots = wanted.map((): Spot[] => []);
  if (wanted.length === 0) return spots;
  const rows = await ask(pool, doorsAround, [
    wanted.map(({ place }) => place.sourceId),
    wanted.map(({ place }) => place.id),
    wanted.map(({ number }) => number),
  ]);
  for (const { index, numbers, lats, lons, districts } of rows) {
    const doors = numbers.map((number, i) => ({
      number,
      lat: lats[i] / MILLIONTHS,
      lon: lons[i] / MILLIONTHS,
      district: districts[i],
    }));
    spots[index] = spotsAmong(doors, wanted[index].number);
  }
  return spots;
}
