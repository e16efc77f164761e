import { getPromoterStatement } from "@shelftrail/domain/api/statements";
import { useApiQuery, useSession } from "../../hooks";

/** A promoter's own is kept on their phone. */
export function usePromoterMonth(promoterId: string, month: string) {
  const persist = useSession().user.id === promoterId;
  return useApiQuery(
    getPromoterStatement,
    { params: { id: promoterId }, query: { month } },
    { persist },
  );
}
