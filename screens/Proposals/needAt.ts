import { DEFAULT_VISIT_MIN } from "@shelftrail/domain/api/routes";
import type { StorePoint } from "@shelftrail/domain/api/stores";
import type { NamedNeed } from "./types";

/** A store's need, on the terms of another or else on the usual ones. */
export function needAt({ id, name, address, lat, lon }: StorePoint, like?: NamedNeed): NamedNeed {
  const { times = 1, plannedMin = DEFAULT_VISIT_MIN, templateIds = [] } = like ?? {};
  return { storeId: id, name, address, lat, lon, times, plannedMin, templateIds };
}
