import { getLastSeen, type LastSeen } from "@shelftrail/domain/api/observations";
import { getShelfList, type ListedProduct } from "@shelftrail/domain/api/products";
import type { Today } from "@shelftrail/domain/api/today";
import type { ProductCounts } from "@shelftrail/domain/rules/observations";
import { productsFor } from "@shelftrail/domain/rules/products";
import { queryOptions, useQueries, useQuery } from "@tanstack/react-query";
import { useCallback } from "react";
import { useServices } from "../../../hooks";
import type { Services } from "../../../services";
import { KEPT_NOW } from "../../../services/keptFiles";
import type { ShownTemplate } from "../../../services/outbox/format";
import type { StopBasis } from "../../../services/outbox/stop";

// The product lists, and what was last seen at each store, as this phone keeps them.

export const listKeyOf = (brandId?: string | null) => `products-${brandId ?? "own"}`;
export const shelfKeyOf = (storeId: string) => `shelf-${storeId}`;

export const listsProducts = ({ steps }: Pick<ShownTemplate, "steps">) =>
  steps.some(({ type }) => type === "products");

export const keepList = (
  { api, keptFiles }: Services,
  { brandId, stamp }: Today["productLists"][number],
) =>
  keptFiles.replies.keep(listKeyOf(brandId), stamp, () =>
    api.call(getShelfList, { query: { brandId: brandId ?? undefined } }),
  );

export const keepShelf = ({ api, keptFiles }: Services, storeId: string, stamp: string) =>
  keptFiles.replies.keep(shelfKeyOf(storeId), stamp, () =>
    api.call(getLastSeen, { params: { id: storeId } }),
  );

const keptItems = <Item>({ keptFiles }: Services, key: string) =>
  queryOptions({
    queryKey: [...KEPT_NOW, key],
    queryFn: async () => (await keptFiles.replies.read<{ items: Item[] }>(key))?.items ?? null,
    networkMode: "always",
    staleTime: Infinity,
  });

/**
 * The products of each task at a stop, by template id: null for a list that has not reached the
 * phone, and undefined until that is known.
 */
export function useProductLists({ store, templates }: Pick<StopBasis, "store" | "templates">) {
  const services = useServices();
  const audits = templates.filter(listsProducts);
  const brandIds = [...new Set(audits.map(({ brandId }) => brandId))];
  const select = useCallback(
    (products: ListedProduct[] | null) => products && productsFor(products, store.chain),
    [store.chain],
  );
  const results = useQueries({
    queries: brandIds.map((id) => ({
      ...keptItems<ListedProduct>(services, listKeyOf(id)),
      select,
    })),
  });
  const lists = results.map(({ data, isError }) => (isError ? null : data));
  return new Map(audits.map(({ id, brandId }) => [id, lists[brandIds.indexOf(brandId)]]));
}

/** The size of each list that a stop shows, by which its check-out is judged. */
export const useProductCounts = (stop: Pick<StopBasis, "store" | "templates">): ProductCounts =>
  Object.fromEntries(
    [...useProductLists(stop)].flatMap(([id, list]) => (list ? [[id, list.length]] : [])),
  );

const byProduct = (seen: LastSeen[] | null) => new Map(seen?.map((last) => [last.productId, last]));

export const useLastSeen = (storeId: string) =>
  useQuery({ ...keptItems<LastSeen>(useServices(), shelfKeyOf(storeId)), select: byProduct });
