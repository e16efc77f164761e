import type { Endpoint, RequestOf, ResponseOf } from "@shelftrail/domain/api/endpoint";
import type { Page } from "@shelftrail/domain/api/fields";
import { queryOptions, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import type { QueryKey, UseQueryOptions } from "@tanstack/react-query";
import { useMemo } from "react";
import type { ApiClient } from "../services/api/client";
import { allItems } from "../services/api/pages";
import type { RequestParts } from "../services/api/transport";
import { queryKeyOf, whileNarrowing } from "../services/queryService";
import { LIMITS } from "@shelftrail/domain/limits";
import { useIsShown } from "./useIsShown";
import { useServices } from "./useServices";

interface CommonOptions {
  enabled?: boolean;
  staleTime?: number;
  /** Keeps the answer on the device, for use offline and after a restart. */
  persist?: boolean;
}

type Options<Data> = CommonOptions & Pick<UseQueryOptions<Data>, "refetchInterval">;
type ItemOf<E> = ResponseOf<E> extends { items: (infer Item)[] } ? Item : never;

const settingsOf = <Given extends CommonOptions>(
  queryKey: QueryKey,
  { persist, ...rest }: Given,
) => ({
  queryKey,
  placeholderData: whileNarrowing(queryKey),
  ...(persist && { meta: { persist }, gcTime: Infinity }),
  ...rest,
});

const ask = <Reply>(api: ApiClient, endpoint: Endpoint, request: RequestParts) =>
  api.call(endpoint, request) as Promise<Reply>;

const withQuery = (request: RequestParts | undefined, more: object) => ({
  ...request,
  query: { ...(request?.query as object), ...more },
});

export const apiQueryOptions = <E extends Endpoint>(
  api: ApiClient,
  endpoint: E,
  request?: RequestOf<E> & RequestParts,
  options: Options<ResponseOf<E>> = {},
) =>
  queryOptions<ResponseOf<E>, Error, ResponseOf<E>, QueryKey>({
    queryFn: ({ signal }) => ask(api, endpoint, { ...request, signal }),
    ...settingsOf(queryKeyOf(endpoint, request), options),
  });

/** Reads an endpoint. It rests while its screen is hidden, and refetches if stale on return. */
export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  request?: RequestOf<E> & RequestParts,
  options?: Options<ResponseOf<E>>,
) {
  const { api } = useServices();
  return useQuery({
    ...apiQueryOptions(api, endpoint, request, options),
    subscribed: useIsShown(),
  });
}

/** Reads a list a page at a time. `items` holds all that have loaded. */
export function usePagedQuery<E extends Endpoint>(
  endpoint: E,
  request?: RequestOf<E> & RequestParts,
  options: CommonOptions & { refetchInterval?: number } = {},
) {
  type Reply = ResponseOf<E> & Page<ItemOf<E>>;
  const { api } = useServices();
  const query = useInfiniteQuery({
    queryFn: ({ signal, pageParam: cursor }) =>
      ask<Reply>(api, endpoint, { ...withQuery(request, { cursor }), signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Reply) => page.nextCursor,
    ...settingsOf([...queryKeyOf(endpoint, request), "pages"], options),
    subscribed: useIsShown(),
  });
  const pages = query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page): ItemOf<E>[] => page.items) ?? [], [pages]);
  return { ...query, items };
}

/** Reads every page of a list that is known to be short, such as the choices of a field. */
export function useWholeList<E extends Endpoint>(
  endpoint: E,
  request?: RequestOf<E> & RequestParts,
  options: CommonOptions = {},
) {
  const { api } = useServices();
  return useQuery<ItemOf<E>[]>({
    queryFn: ({ signal }) =>
      allItems<ItemOf<E>>((cursor) =>
        ask(api, endpoint, { ...withQuery(request, { limit: LIMITS.pageSize, cursor }), signal }),
      ),
    ...settingsOf([...queryKeyOf(endpoint, request), "whole"], options),
    subscribed: useIsShown(),
  });
}
