import { DEFAULT_RADIUS_M } from "@shelftrail/domain/api/stores";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { chainKey, codeKey } from "@shelftrail/domain/rules/storeKeys";
import { plainText } from "../../addresses/words/normalise";
import { mapGently } from "../../jobs/batches";
import { KeyIndex, nameKey } from "../../sheets/import/likeness";
import { tidyText } from "../../sheets/read/grid";
import { positionKey, type KnownStore } from "./knownStores";
import { judge, meetingKeys, traitsOf } from "./storeIdentity";
import type { StoreRow } from "./storeSheet";

type Described = StoreRow | KnownStore;

/** No two rows share a store. */
class Matching {
  readonly storeOf = new Map<StoreRow, KnownStore>();
  /** For a row that may or may not be one of these stores. */
  readonly candidatesOf = new Map<StoreRow, KnownStore[]>();
  readonly free: Set<KnownStore>;

  constructor(
    readonly rows: readonly StoreRow[],
    readonly stores: readonly KnownStore[],
  ) {
    this.free = new Set(stores);
  }

  claim(row: StoreRow, store: KnownStore | undefined) {
    if (store && this.free.delete(store)) this.storeOf.set(row, store);
  }

  /** Those for which a store may still be found. */
  get openRows() {
    return this.free.size === 0 ? [] : this.rows.filter((row) => !this.storeOf.has(row));
  }
}
export type { Matching };

export const fullCode = ({ chain, code }: Pick<Described, "chain" | "code">) =>
  code ? `${chainKey(chain)}\n${codeKey(code)}` : undefined;

const traitsOfRow = (row: StoreRow) =>
  traitsOf({ ...row, name: row.nameMadeUp && row.code ? "" : row.name }, [row.point]);
const traitsOfStore = (store: KnownStore) => traitsOf(store, [store, store.sheetPosition]);

async function byChainAndCode(matching: Matching) {
  const coded = groupBy(matching.stores, fullCode);
  await mapGently(matching.openRows, (row) => {
    const twins = (row.code && coded.get(fullCode(row))) || [];
    const store = twins.length === 1 ? twins[0] : twins.find(({ code }) => code === row.code);
    if (!store) return;
    const isUntouched =
      row.name === store.name &&
      row.address === store.address &&
      (!row.point || positionKey(row.point) === positionKey(store));
    const verdict = () =>
      judge(traitsOfRow(row), traitsOfStore(store), { isUnnamed: row.nameMadeUp });
    if (isUntouched || verdict() === "same") matching.claim(row, store);
  });
}

const identityOf = ({ name, address }: Described) =>
  plainText(`${tidyText(name)}\n${tidyText(address)}`);

const detailsOf = (described: Described) => {
  const { chain, hours, phone, contact, radiusM = DEFAULT_RADIUS_M, active = true } = described;
  return [chainKey(chain), hours, phone, contact, radiusM, active].join("\n");
};

const ANYWHERE = "anywhere";
const GUESSED = "guessed";

function keysOfStore(store: KnownStore): string[] {
  const positions = [ANYWHERE, positionKey(store), positionKey(store.sheetPosition ?? store)];
  const details = detailsOf(store);
  const keys = positions.flatMap((position) => [`${position}\n${details}`, position]);
  return store.pinConfirmed ? keys : [...keys, GUESSED];
}

const positionOfRow = ({ point }: StoreRow) => (point ? positionKey(point) : ANYWHERE);

/** The closest fits are paired first, so that twins that differ in one detail each keep their own store. */
const ROUNDS = [
  (row: StoreRow) => `${positionOfRow(row)}\n${detailsOf(row)}`,
  positionOfRow,
  () => GUESSED,
];

async function byNameAndPlace(matching: Matching) {
  const waiting = new KeyIndex<KnownStore>();
  await mapGently([...matching.free], (store) => {
    const identity = identityOf(store);
    const keys = keysOfStore(store).map((key) => `${identity}\n${key}`);
    // A row with a code of its own is never plainly a store that has another.
    waiting.add(store, store.code ? keys : keys.flatMap((key) => [key, `coded\n${key}`]));
  });
  for (const keyOf of ROUNDS) {
    await mapGently(matching.openRows, (row) => {
      const stores = waiting.get(`${row.code ? "coded\n" : ""}${identityOf(row)}\n${keyOf(row)}`);
      while (stores.length > 0 && !matching.storeOf.has(row)) matching.claim(row, stores.pop());
    });
  }
}

/** A name or place that more stores than this share points to none of them. */
const MOST_ALIKE = 30;
const MOST_CANDIDATES = 4;

async function byLikeness(matching: Matching) {
  const index = new KeyIndex<{ store: KnownStore; traits: ReturnType<typeof traitsOf> }>();
  await mapGently([...matching.free], (store) => {
    const traits = traitsOfStore(store);
    index.add({ store, traits }, meetingKeys(traits));
  });
  const [storeNames, rowNames] = [new KeyIndex<Described>(), new KeyIndex<Described>()];
  await mapGently(matching.stores, (store) => storeNames.add(store, [nameKey(store.name)]));
  await mapGently(matching.rows, (row) => row.repeats || rowNames.add(row, [nameKey(row.name)]));

  const judged = await mapGently(
    matching.openRows.filter(({ repeats }) => !repeats),
    (row) => {
      const ours = traitsOfRow(row);
      const isUnique = [storeNames, rowNames].every((names) => names.get(ours.name).length <= 1);
      const met = meetingKeys(ours).flatMap((key) =>
        index.get(key).length > MOST_ALIKE ? [] : index.get(key),
      );
      const verdicts = groupBy([...new Set(met)], ({ traits }) =>
        judge(ours, traits, {
          isUnnamed: row.nameMadeUp,
          nameIsTelling: isUnique && ![ours.chain, traits.chain].includes(ours.name),
        }),
      );
      const [same = [], unclear = []] = [verdicts.get("same"), verdicts.get("unclear")];
      const namesakes = same.filter(({ traits }) => traits.name === ours.name);
      const best = namesakes.length > 0 ? namesakes : same;
      return {
        row,
        plain: best.length === 1 ? best[0].store : undefined,
        candidates: [...same, ...unclear].map(({ store }) => store),
      };
    },
  );
  for (const [store, claimants] of groupBy(judged, ({ plain }) => plain)) {
    if (claimants.length === 1) matching.claim(claimants[0].row, store);
  }
  for (const { row, candidates } of judged) {
    const free = candidates.filter((store) => matching.free.has(store)).slice(0, MOST_CANDIDATES);
    if (free.length > 0 && !matching.storeOf.has(row)) matching.candidatesOf.set(row, free);
  }
}

/** Which store each row means, from the surest evidence to the weakest. */
export async function matchStores(rows: readonly StoreRow[], stores: readonly KnownStore[]) {
  const matching = new Matching(rows, stores);
  for (const round of [byChainAndCode, byNameAndPlace, byLikeness]) {
    if (matching.openRows.length > 0) await round(matching);
  }
  return matching;
}
