import { notFound } from "@shelftrail/domain/api/problems";
import type { Acceptance, ProposalRequest } from "@shelftrail/domain/api/proposals";
import type { Tx } from "../../db/transaction";
import type { StoredRequest } from "../../db/tables/proposals";
import { idsOf, liveRoutes } from "../../routes/held";

export const HEAD_COLUMNS = [
  "id",
  "status",
  "progress",
  "startsOn as from",
  "endsOn as to",
  "promoterCount",
  "storeCount",
  "createdAt",
  "acceptedAt",
] as const;

export const selectProposal = (tx: Tx, id: string) =>
  tx.db.selectFrom("proposals").where("id", "=", id);

export const missing = () => notFound();

export const loadPromoters = (tx: Tx, ids: string[]) =>
  tx.db
    .selectFrom("users")
    .select(["id", "name", "supervisorId", "homeLat", "homeLon", "travelMode"])
    .where((eb) => eb("id", "=", eb.fn.any(eb.val(ids))))
    .orderBy(
      (eb) => eb.fn("plain_words", ["name"]),
      (order) => order.collate("C"),
    )
    .orderBy("id")
    .execute();

export const loadStores = (tx: Tx, ids: string[]) =>
  tx.db
    .selectFrom("stores")
    .select(["id as storeId", "name", "address", "lat", "lon"])
    .where((eb) => eb("id", "=", eb.fn.any(eb.val([...new Set(ids)]))))
    .orderBy("id")
    .execute();

export async function withoutDeletedRoutes(tx: Tx, acceptance: Acceptance): Promise<Acceptance> {
  const routes = liveRoutes(tx).where((eb) =>
    eb("id", "=", eb.fn.any(eb.val(acceptance.routeIds))),
  );
  const live = new Set(idsOf(await routes.select("id").execute()));
  return { ...acceptance, routeIds: acceptance.routeIds.filter((id) => live.has(id)) };
}

/** A request with names and places, without the promoters and stores that were deleted since. */
export async function describeRequest(
  tx: Tx,
  { promoterIds, needs, ...range }: StoredRequest,
): Promise<ProposalRequest> {
  const stores = await loadStores(
    tx,
    needs.map(({ storeId }) => storeId),
  );
  const storeById = new Map(stores.map((store) => [store.storeId, store]));
  return {
    ...range,
    promoters: await loadPromoters(tx, promoterIds),
    needs: needs.flatMap((need) => {
      const store = storeById.get(need.storeId);
      return store ? { ...need, ...store } : [];
    }),
  };
}
