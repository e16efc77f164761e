import { getOwnStores, ownStores } from "@shelftrail/domain/api/today";
import { tolerant } from "@shelftrail/domain/api/tolerant";
import { DAY_MS } from "@shelftrail/domain/rules/dates";
import { useMemo } from "react";
import { useApiQuery, useSession } from "../../hooks";

const anyOwnStores = tolerant(ownStores);

/** The stores at which the promoter may add a visit, kept on the device. Only `fresh` asks on each showing. */
export function useOwnStores({ fresh = false } = {}) {
  const { data, error, fetchStatus, refetch } = useApiQuery(getOwnStores, undefined, {
    persist: true,
    enabled: useSession().company.unplannedVisits === true,
    ...(!fresh && { staleTime: DAY_MS / 2 }),
  });
  const read = useMemo(() => anyOwnStores.safeParse(data).data, [data]);
  return { data: read, error, fetchStatus, refetch };
}
