import type { Point } from "@shelftrail/domain/rules/geo";
import { DEMO_TEAM } from "../../logins";

export const DEMO_PROMOTERS = DEMO_TEAM.filter(({ role }) => role === "promoter");

const CENTRE = { lat: -23.562, lon: -46.656 };
const STORES_EACH = 8;
const bearing = ({ lat, lon }: Point) => Math.atan2(lat - CENTRE.lat, lon - CENTRE.lon);

/** A promoter's slice of the city. */
export function territoryOf<Store extends Point>(email: string, stores: readonly Store[]): Store[] {
  const slice = DEMO_PROMOTERS.findIndex((promoter) => promoter.email === email);
  return stores
    .toSorted((a, b) => bearing(a) - bearing(b))
    .slice(slice * STORES_EACH, (slice + 1) * STORES_EACH);
}
