import type { AddressHit } from "@shelftrail/domain/api/geocode";
import type { Point } from "@shelftrail/domain/rules/geo";
import { whereabouts } from "../../addresses/whereabouts";
import type { ImportContext } from "./importer";

/** Fewer than the address index has connections, so that people who are typing never wait. */
const SEARCHES_AT_ONCE = 3;
const SHEET_POINTS_IN_FOCUS = 4;

export type Located = ReadonlyMap<string, AddressHit>;

/** The best hit for each address that has one. `rows` show where the sheet's other places are. */
export async function locateAddresses(
  addresses: readonly string[],
  rows: readonly { point?: Point }[],
  { services: { planner }, transact, actor, onProgress }: ImportContext,
): Promise<Located> {
  const distinct = [...new Set(addresses)];
  const located = new Map<string, AddressHit>();
  if (distinct.length === 0) return located;

  const points = rows.flatMap(({ point }) => point ?? []);
  const step = Math.ceil(points.length / SHEET_POINTS_IN_FOCUS);
  const near = [
    ...points.filter((_, i) => i % step === 0),
    ...(await whereabouts(transact, planner, actor.timezone)),
  ];

  let next = 0;
  async function searchOn() {
    while (next < distinct.length) {
      const address = distinct[next++];
      // The space says that the last word is finished.
      const [hit] = await planner.findAddresses(`${address} `, near);
      if (hit) located.set(address, hit);
      onProgress(next / distinct.length);
    }
  }
  await Promise.all(Array.from({ length: SEARCHES_AT_ONCE }, searchOn)).finally(
    () => (next = distinct.length),
  );
  return located;
}
