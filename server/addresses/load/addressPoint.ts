import type { Point } from "@shelftrail/domain/rules/geo";

/** One row of a source: a door, a shop, or just a point on a street. Unknown parts are empty. */
export interface AddressPoint extends Point {
  street: string;
  number: number | null;
  shop: string;
  district: string;
  city: string;
  region: string;
  postcode: string;
}

export interface AddressSource {
  /** Loading a source replaces the earlier one of this name. */
  name: string;
  batches: Iterable<AddressPoint[]> | AsyncIterable<AddressPoint[]>;
  /** Only some of a street's points name their town, so a town does not tell streets apart. */
  townsArePatchy?: boolean;
}

/** The 12 of "12", "12-A" or "12;14". Null for "s/n", and for the 0 that registers write for none. */
export const houseNumberIn = (text: string) =>
  Number(/^\D{0,3}(\d{1,6})(?!\d)/.exec(text.replace(/(?<=^\d{1,3})[.,\s](?=\d{3}\b)/, ""))?.[1]) ||
  null;
