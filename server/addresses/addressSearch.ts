import type { AddressHit } from "@shelftrail/domain/api/geocode";
import { formatPoint, parsePoint } from "@shelftrail/domain/rules/coordinates";
import type { Point } from "@shelftrail/domain/rules/geo";
import type { Database } from "../db/database";
import { searchIndex } from "./search/searchIndex";
import { gazetteer, type Gazetteer } from "./towns/gazetteer";
import { ensureTowns, type TownSource } from "./towns/townTable";
import { worldTowns } from "./towns/worldTowns";

export interface AddressSearch extends Gazetteer {
  /** Best first. Places around `near` are preferred. */
  findAddresses(query: string, near: readonly Point[]): Promise<AddressHit[]>;
}

/** Starts to load the towns, unless the database has them. Only a search waits for that. */
export function indexedAddressSearch(
  { addressPool }: Database,
  towns: TownSource = worldTowns,
): AddressSearch {
  let loading: Promise<void> | undefined;
  function townsLoaded() {
    if (!loading) {
      loading = ensureTowns(addressPool, towns);
      // The next search tries again, and reports the failure if it lasts.
      loading.catch(() => (loading = undefined));
    }
    return loading;
  }
  void townsLoaded();

  return {
    ...gazetteer(addressPool, townsLoaded),
    async findAddresses(query, near) {
      const pasted = parsePoint(query);
      if (pasted) return [{ label: formatPoint(pasted), ...pasted, precision: "exact" }];
      await townsLoaded();
      return searchIndex(addressPool, query, near);
    },
  };
}
