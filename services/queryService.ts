import type { Endpoint } from "@shelftrail/domain/api/endpoint";
import { DAY_MS } from "@shelftrail/domain/rules/dates";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  dehydrate,
  hashKey,
  hydrate,
  onlineManager,
  QueryClient,
  type DehydratedState,
  type Query,
  type QueryKey,
} from "@tanstack/react-query";
import { NoAnswer } from "./api/errors";
import type { RequestParts } from "./api/transport";
import type { OnlineService } from "./onlineService";
import type { SessionService } from "./session/sessionService";
import type { KeyValueStore } from "./session/sessionStorage";

const RETRIES = 2;
const FRESH_MS = 5000;
const SAVE_EVERY_MS = 250;
const KEPT_IN_MEMORY = { defaultOptions: { queries: { gcTime: Infinity } } };
const KEPT_MS = 60 * DAY_MS;
/** Android cannot read back a value of more than about 2 MB. */
const MOST_CHARACTERS = 1_500_000;

export const queryKeyOf = (
  endpoint: Endpoint,
  { params = {}, query = {}, body }: RequestParts = {},
) => [endpoint.path, { params, query, body }] as const;

/** Search text and a map's area: they narrow what is shown, and no heading names them. */
const NARROWING = new Set(["q", "south", "west", "north", "east"]);

const subjectOf = (key: QueryKey) =>
  JSON.stringify(JSON.parse(hashKey(key)), (name, value) =>
    NARROWING.has(name) ? undefined : value,
  );

/**
 * For `placeholderData`: the last answer stays while that of another search loads. That of another
 * day, brand or filter never does, since it would stand under the wrong heading.
 */
export const whileNarrowing =
  (key: QueryKey) =>
  <Data>(previous: Data | undefined, from?: { queryKey: QueryKey }) =>
    from && onlineManager.isOnline() && subjectOf(from.queryKey) === subjectOf(key)
      ? previous
      : undefined;

export const photoFileKeyOf = (id: string) => ["photo file", id];

const cacheKeyOf = (userId: string) => `shelftrail.cache.${userId}`;

/** By its data and not its status, so that a failed refetch drops nothing. */
const isKept = ({ meta, state }: Query) =>
  meta?.persist === true && state.data !== undefined && Date.now() - state.dataUpdatedAt < KEPT_MS;

function serialize({ clientState, ...saved }: { clientState: DehydratedState }) {
  let room = MOST_CHARACTERS;
  const queries = clientState.queries
    .map((query) => ({ query, size: JSON.stringify(query).length }))
    .sort((a, b) => a.size - b.size)
    .filter(({ size }) => (room -= size) > 0)
    .map(({ query }) => ({
      ...query,
      state: { ...query.state, status: "success", error: null, isInvalidated: true },
    }));
  return JSON.stringify({ ...saved, clientState: { mutations: [], queries } });
}

/** Fills the client from a user's stored cache, then keeps that up to date until `stop`. */
function persistFor(userId: string, client: QueryClient, storage: KeyValueStore) {
  let stopped = false;
  let unsubscribe: (() => void) | undefined;
  const persister = createAsyncStoragePersister({
    key: cacheKeyOf(userId),
    serialize,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // Saves are throttled, so one may come due after its user has signed out.
      setItem: async (key, value) => stopped || storage.setItem(key, value),
    },
    throttleTime: SAVE_EVERY_MS,
  });
  const save = () =>
    persister.persistClient({
      buster: "",
      timestamp: Date.now(),
      clientState: dehydrate(client, { shouldDehydrateQuery: isKept }),
    });

  async function restore() {
    // A cache that cannot be read fills again.
    const [saved] = await Promise.allSettled([persister.restoreClient()]);
    if (stopped) return;
    if (saved.status === "fulfilled" && saved.value)
      hydrate(client, saved.value.clientState, KEPT_IN_MEMORY);
    if (client.getQueryCache().getAll().some(isKept)) void save();
    unsubscribe = client.getQueryCache().subscribe((event) => {
      const changed =
        event.type === "removed" || (event.type === "updated" && event.action.type === "success");
      if (changed && event.query.meta?.persist) void save();
    });
  }

  return {
    restored: restore(),
    stop() {
      stopped = true;
      unsubscribe?.();
    },
  };
}

interface Dependencies {
  session: SessionService;
  online: OnlineService;
  storage: KeyValueStore;
}

/** The cache of server data. It holds one user's at a time, and stores the queries that opt in. */
export function createQueryService({ session, online, storage }: Dependencies) {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "offlineFirst",
        staleTime: FRESH_MS,
        retry: (failures, error) => error instanceof NoAnswer && failures < RETRIES,
        retryDelay: (failures) => 400 * 2 ** failures,
      },
      mutations: { networkMode: "always" },
    },
  });
  onlineManager.setEventListener((setOnline) => {
    setOnline(online.isOnline());
    return online.subscribe(setOnline);
  });

  let owner: string | undefined;
  let persistence: ReturnType<typeof persistFor> | undefined;
  session.subscribe(() => {
    const userId = session.current()?.user.id;
    if (userId === owner) return;
    owner = userId;
    persistence?.stop();
    client.clear();
    persistence = userId ? persistFor(userId, client, storage) : undefined;
  });
  session.onSignOut((userId) => storage.removeItem(cacheKeyOf(userId)));

  return {
    client,
    restored: async () => persistence?.restored,
    /** Asks again for all on screen that failed and is not on its way already. */
    retryFailed: () =>
      client.refetchQueries({
        type: "active",
        fetchStatus: "idle",
        predicate: ({ state }) => state.status === "error",
      }),
    /** Marks as stale the queries whose path starts with one of these, or all of them. */
    invalidate: (paths?: readonly string[]) =>
      client.invalidateQueries({
        predicate: ({ queryKey }) =>
          paths?.some((path) => String(queryKey[0]).startsWith(path)) ?? true,
      }),
  };
}
