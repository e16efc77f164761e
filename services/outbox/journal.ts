import { FORMAT, RECORDS, type Kind, type RecordOf } from "./format";
import type { KeyValueStorage } from "./ports";

type AnyRecord = RecordOf<Kind>;

const UNSENT_KEY = /^shelftrail\.outbox\.[^.]+\.(item|draft)\./;

const isKind = (name: string): name is Kind => Object.keys(RECORDS).includes(name);
const orderOf = (record: AnyRecord) => ("order" in record ? record.order : 0);

function decode(kind: Kind, text: string): AnyRecord | undefined {
  try {
    const { format, data } = JSON.parse(text);
    return format === FORMAT ? RECORDS[kind].safeParse(data).data : undefined;
  } catch {
    return undefined;
  }
}

/**
 * One user's records, one storage key each, with a copy in memory. Memory changes only after
 * storage has, so whatever is shown is also saved.
 */
export function createJournal(storage: KeyValueStorage, userId: string, onChange: () => void) {
  const prefix = `shelftrail.outbox.${userId}.`;
  const keyOf = (kind: Kind, id: string) => `${prefix}${kind}.${id}`;
  const records = new Map<string, { kind: Kind; record: AnyRecord }>();
  const lists = new Map<Kind, AnyRecord[]>();
  const staleKeys = new Set<string>();
  let unreadable = 0;
  let othersUnsent = 0;
  let loaded = false;
  let turn: Promise<unknown> = Promise.resolve();

  function remember(key: string, kind: Kind, record: AnyRecord) {
    records.set(key, { kind, record });
    lists.delete(kind);
  }

  function drop(key: string) {
    const known = records.get(key);
    if (known) lists.delete(known.kind);
    records.delete(key);
  }

  /** On Android one oversized row fails the whole read; it is then given as empty text. */
  const read = (keys: string[]): ReturnType<KeyValueStorage["multiGet"]> =>
    storage.multiGet(keys).catch(async () => {
      if (keys.length === 1) return [[keys[0], ""] as const];
      return (await Promise.all(keys.map((key) => read([key])))).flat();
    });

  /** Brings memory up to storage. A record that cannot be read is counted and left where it is. */
  async function catchUp() {
    const stale = new Set(staleKeys);
    staleKeys.clear();
    const keys = await storage.getAllKeys();
    const stored = new Set(keys.filter((key) => key.startsWith(prefix)));
    othersUnsent = keys.filter((key) => !stored.has(key) && UNSENT_KEY.test(key)).length;
    const wanted = [...stored].filter((key) => stale.has(key) || !records.has(key));
    const found = wanted.length > 0 ? await read(wanted) : [];

    for (const key of records.keys()) if (!stored.has(key)) drop(key);
    unreadable = 0;
    for (const [key, text] of found) {
      const [kind] = key.slice(prefix.length).split(".");
      if (text === null || !isKind(kind)) continue;
      const record = decode(kind, text);
      if (record) remember(key, kind, record);
      else if (kind === "item") unreadable += 1;
    }
    loaded = true;
  }

  return {
    catchUp,
    unreadable: () => unreadable,
    othersUnsent: () => othersUnsent,

    /** Notes a key that another tab wrote. False when it is not this journal's. */
    markStale: (key: string) => key.startsWith(prefix) && Boolean(staleKeys.add(key)),

    get: <K extends Kind>(kind: K, id: string) =>
      records.get(keyOf(kind, id))?.record as RecordOf<K> | undefined,

    /** The same array until one of them changes. Items come in their order. */
    all<K extends Kind>(kind: K) {
      let list = lists.get(kind);
      if (!list) {
        list = [];
        for (const known of records.values()) if (known.kind === kind) list.push(known.record);
        list.sort((a, b) => orderOf(a) - orderOf(b));
        lists.set(kind, list);
      }
      return list as RecordOf<K>[];
    },

    async put<K extends Kind>(kind: K, written: readonly RecordOf<K>[]) {
      if (written.length === 0) return;
      await storage.multiSet(
        written.map((data) => [keyOf(kind, data.id), JSON.stringify({ format: FORMAT, data })]),
      );
      for (const record of written) remember(keyOf(kind, record.id), kind, record);
    },

    async remove(kind: Kind, removed: readonly { id: string }[]) {
      if (removed.length === 0) return;
      const keys = removed.map(({ id }) => keyOf(kind, id));
      await storage.multiRemove(keys);
      keys.forEach(drop);
    },

    /** Every write happens in a turn: turns run one at a time, and screens hear of each once. */
    inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
      const result = turn
        .then(async () => {
          if (!loaded) await catchUp();
          return work();
        })
        .finally(onChange);
      turn = result.catch(() => undefined);
      return result;
    },
  };
}

export type Journal = ReturnType<typeof createJournal>;
