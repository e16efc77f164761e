import { notFound } from "@shelftrail/domain/api/problems";
import type { ProposalBody, ProposalRequest } from "@shelftrail/domain/api/proposals";
import type { Tx } from "../../db/transaction";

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
    .select(["id", "name", "supervisorId", "homeLat", "homeLon"])
    .where((eb) => eb("id", "=", eb.fn.any(eb.val(ids))))
    .orderBy(
      (eb) => eb.fn("plain_words", ["name"]),
      (order) => order.collate("C"),
    )
    .orderBy("id")
    .execute();

/** A request with names and places, without the promoters and stores that were deleted since. */
export async function describeRequest(
  tx: Tx,
  { promoterIds, needs, ...range }: ProposalBody,
): Promise<ProposalRequest> {
  const stores = await tx.db
    .selectFrom("stores")
    .select(["id", "name", "address", "lat", "lon"])
    .where((eb) => eb("id", "=", eb.fn.any(eb.val(needs.map(({ storeId }) => storeId)))))
    .execute();
  const storeById = new Map(stores.map(({ id, ...store }) => [id, store]));
  return {
    ...range,
    promoters: await loadPromoters(tx, promoterIds),
    needs: needs.flatMap((need) => {
      const store = storeById.get(need.storeId);
      return store ? { ...need, ...store } : [];
    }),
  };
}
