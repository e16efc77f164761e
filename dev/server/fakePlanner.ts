import type { AddressHit } from "@shelftrail/domain/api/geocode";
import type { RoutePlanner } from "../../server/services";
import { nearestFirst } from "../../server/solver/orderDay";

const ADDRESSES: AddressHit[] = [
  { label: "Avenida Paulista, 1000, São Paulo", lat: -23.5649, lon: -46.6519, precision: "exact" },
  { label: "Rua Augusta, 1500, São Paulo", lat: -23.5572, lon: -46.659, precision: "interpolated" },
  { label: "Avenida Rebouças, São Paulo", lat: -23.5664, lon: -46.6794, precision: "street" },
  { label: "Campinas, São Paulo", lat: -22.9056, lon: -47.0608, precision: "town" },
];

/** Knows one address of each precision, needs no database, and goes to the nearest stop next. */
export const fakePlanner: RoutePlanner = {
  async findAddresses(query) {
    const words = query.toLowerCase().match(/[\p{L}\d]+/gu);
    return ADDRESSES.filter(({ label }) =>
      words?.every((word) => label.toLowerCase().includes(word)),
    );
  },
  townsIn: async () => [],
  inhabitedDegrees: async () => [],
  orderStops: nearestFirst,
  orderMany: async (days) => days.map(nearestFirst),
};
