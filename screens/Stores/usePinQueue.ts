import {
  countStores,
  listPinSuggestions,
  listStores,
  type PinSuggestion,
  type StoreRecord,
} from "@shelftrail/domain/api/stores";
import { useEffect, useState } from "react";
import { useApiQuery, usePagedQuery, useWholeList } from "../../hooks";

const SHOWN_AHEAD = 4;

/** A store with both a guessed pin and a suggestion counts once. */
export const pinsLeft = (counts?: { toConfirm: number }, suggestions: PinSuggestion[] = []) =>
  (counts?.toConfirm ?? 0) + suggestions.filter(({ store }) => store.pinConfirmed).length;

/** The stores whose pin needs a look, those with a suggestion first, from `storeId` on and then round again. */
export function usePinQueue(storeId: string | undefined) {
  const suggested = useWholeList(listPinSuggestions);
  const guessed = usePagedQuery(listStores, { query: { pinConfirmed: false } });
  const counts = useApiQuery(countStores).data;
  const [settled, setSettled] = useState<ReadonlySet<string>>(new Set());

  const all: StoreRecord[] = [
    ...(suggested.data ?? []).map(({ store }) => store),
    ...guessed.items,
  ];
  const queue = [...new Map(all.map((store) => [store.id, store])).values()].filter(
    ({ id }) => !settled.has(id),
  );
  const place = Math.max(
    0,
    queue.findIndex(({ id }) => id === storeId),
  );
  const store = queue.at(place);

  const { fetchNextPage } = guessed;
  const runningOut =
    guessed.hasNextPage &&
    !guessed.isFetching &&
    !guessed.isError &&
    queue.length - place <= SHOWN_AHEAD;
  useEffect(() => {
    if (runningOut) void fetchNextPage();
  }, [runningOut, fetchNextPage]);

  return {
    /** The query that has yet to answer, if any. */
    awaited: [suggested, guessed].find((query) => query.data === undefined),
    store,
    suggestion: suggested.data?.find((each) => each.store.id === store?.id),
    next: [...queue.slice(place + 1), ...queue.slice(0, place)].slice(0, SHOWN_AHEAD),
    left: guessed.hasNextPage ? pinsLeft(counts, suggested.data) : queue.length,
    settle: (id: string) => setSettled((before) => new Set(before).add(id)),
  };
}
