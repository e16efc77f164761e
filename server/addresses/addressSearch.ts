import type { AddressHit } from "@shelftrail/domain/api/geocode";
import type { Point } from "@shelftrail/domain/rules/geo";
import type { Database } from "../db/database";

export interface AddressSearch {
  /** Best first. Places around `near` are preferred. */
  findAddresses(query: string, near: readonly Point[]): Promise<AddressHit[]>;
}

export const indexedAddressSearch = (_database: Database): AddressSearch => ({
  async findAddresses(query) {
    const [lat, lon] = query.split(",").map(Number.parseFloat);
    return Math.abs(lat) <= 90 && Math.abs(lon) <= 180
      ? [{ label: query, lat, lon, precision: "exact" }]
      : [];
  },
});
