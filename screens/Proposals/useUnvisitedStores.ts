import { day } from "@shelftrail/domain/api/fields";
import type { Store } from "@shelftrail/domain/api/stores";
import { listUnvisitedStores } from "@shelftrail/domain/api/week";
import { useEffect, useEffectEvent } from "react";
import { useWholeList } from "../../hooks";

/** Given a week, hands over its stores with no visit. Until then it returns their query. */
export function useUnvisitedStores(
  week: string | undefined,
  onLoaded: (stores: Store[], from: string) => void,
) {
  const from = day.safeParse(week).data ?? "";
  const query = useWholeList(listUnvisitedStores, { query: { from } }, { enabled: from !== "" });
  const stores = query.isFetching ? undefined : query.data;
  const handOver = useEffectEvent(onLoaded);
  useEffect(() => {
    if (stores) handOver(stores, from);
  }, [stores, from]);
  return from === "" ? undefined : query;
}
