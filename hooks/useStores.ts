import {
  getStore,
  listChains,
  listStorePoints,
  listStores,
  STORE_IDS_PER_CALL,
  type Store,
  type StoreFilter,
} from "@shelftrail/domain/api/stores";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";
import { queryKeyOf } from "../services/queryService";
import type { MapArea } from "../types/map";
import { useApiQuery } from "./useApiQuery";
import { useIsShown } from "./useIsShown";
import { useServices } from "./useServices";

export const useStore = (id: string | undefined) =>
  useApiQuery(getStore, { params: { id: id ?? "" } }, { enabled: Boolean(id) });

/** Its `data` lists those of the stores that exist, active or not. */
export function useStoresByIds(wanted: readonly string[]) {
  const { api } = useServices();
  const ids = [...new Set(wanted)].sort();
  return useQuery({
    queryKey: queryKeyOf(listStores, { query: { ids } }),
    async queryFn({ signal }): Promise<Store[]> {
      const calls = [];
      for (let first = 0; first < ids.length; first += STORE_IDS_PER_CALL) {
        const query = {
          ids: ids.slice(first, first + STORE_IDS_PER_CALL).join(),
          limit: STORE_IDS_PER_CALL,
        };
        calls.push(api.call(listStores, { query, signal }));
      }
      return (await Promise.all(calls)).flatMap((page) => page.items);
    },
    placeholderData: keepPreviousData,
    subscribed: useIsShown(),
  });
}

export const useChains = () => useApiQuery(listChains);

/**
 * The matching stores, for a map. Where there are too many, it has an even sample of them all,
 * and fetches more of those in the area that the map reports.
 */
export function useStorePoints(filter: StoreFilter) {
  const [area, setArea] = useState<MapArea>();
  const query = useApiQuery(listStorePoints, { query: filter });
  const all = query.data;
  const sampled = all !== undefined && all.total > all.items.length;
  const { data: near } = useApiQuery(
    listStorePoints,
    { query: { ...filter, ...area } },
    { enabled: sampled && area !== undefined },
  );
  const stores = useMemo(() => {
    const both = [...(all?.items ?? []), ...((sampled && near?.items) || [])];
    return [...new Map(both.map((store) => [store.id, store])).values()];
  }, [all, near, sampled]);
  const fitKey = [all?.total, all?.items.at(0)?.id, all?.items.at(-1)?.id].join();

  return { query, area, map: { stores, fitKey, onAreaChange: setArea } };
}
