import { DEFAULT_RADIUS_M, type Store } from "@shelftrail/domain/api/stores";
import type { Point } from "@shelftrail/domain/rules/geo";
import { plainText } from "../../addresses/words/normalise";
import { statement, type Tx } from "../../db/transaction";
import { mapGently } from "../../jobs/batches";
import { tidyText } from "../../sheets/read/grid";
import type { StoreRow } from "./storeSheet";

export type StoreFields = Omit<Store, "companyId" | "contact" | "phone" | "entryNotes">;
export type KnownStore = StoreFields & { sheetPosition: Point | null };

const storesNamedOrCoded = statement<KnownStore>(`
  select id, code, name, chain, address, lat, lon, pin_confirmed as "pinConfirmed", radius_m as "radiusM", hours, active,
    (select json_build_object('lat', p.lat, 'lon', p.lon) from sheet_positions p where store_id = id) as "sheetPosition"
  from stores
  where lower(code collate "und-x-icu") collate "C" in (select json_array_elements_text($1))
    or sort_name in (select left(plain_words(json_array_elements_text($2)), 80))
  order by id for no key update`);

export const codeKey = (code: string) => code.toLowerCase();

/** To a tenth of a metre: a spreadsheet drops the last digits of a long number. */
export const positionKey = ({ lat, lon }: Point) =>
  `${Math.round(lat * 1e6)} ${Math.round(lon * 1e6)}`;

type Described = StoreRow | KnownStore;

const identityOf = ({ name, address }: Described) =>
  plainText(`${tidyText(name)}\n${tidyText(address)}`);

const detailsOf = ({ chain, hours, radiusM = DEFAULT_RADIUS_M, active = true }: Described) =>
  [chain, hours, radiusM, active].join("\n");

const ANYWHERE = "anywhere";
const GUESSED = "guessed";

/** The keys under which a row may find a store. */
function keysOfStore(store: KnownStore): string[] {
  const positions = new Set([
    ANYWHERE,
    positionKey(store),
    positionKey(store.sheetPosition ?? store),
  ]);
  const details = detailsOf(store);
  const keys = [...positions].flatMap((position) => [`${position}\n${details}`, position]);
  return store.pinConfirmed ? keys : [...keys, GUESSED];
}

const positionOfRow = ({ point }: StoreRow) => (point ? positionKey(point) : ANYWHERE);

/** The closest fits are paired first, so that twins that differ in one detail each keep their own store. */
const ROUNDS = [
  (row: StoreRow) => `${positionOfRow(row)}\n${detailsOf(row)}`,
  positionOfRow,
  () => GUESSED,
];

/** Each row's store: by code, else by name with typed address and coordinates. No two rows share one. */
export async function matchStores(
  tx: Tx,
  rows: readonly StoreRow[],
): Promise<Map<StoreRow, KnownStore>> {
  const stores = await tx.run(storesNamedOrCoded, [
    JSON.stringify(rows.flatMap(({ code }) => (code ? codeKey(code) : []))),
    JSON.stringify([...new Set(rows.map(({ name }) => name))]),
  ]);
  const matches = new Map<StoreRow, KnownStore>();
  const free = new Set(stores);
  const claim = (row: StoreRow, store: KnownStore | undefined) =>
    store && free.delete(store) && matches.set(row, store);

  const byCode = new Map(stores.map((store) => [store.code && codeKey(store.code), store]));
  await mapGently(rows, (row) => row.code && claim(row, byCode.get(codeKey(row.code))));
  if (free.size === 0) return matches;

  const waiting = new Map<string, KnownStore[]>();
  await mapGently([...free], (store) => {
    const identity = identityOf(store);
    // A row with a code of its own is never a store that has another.
    for (const takesCode of store.code ? [false] : [false, true]) {
      for (const key of keysOfStore(store).map((own) => `${takesCode}\n${identity}\n${own}`)) {
        if (!waiting.get(key)?.push(store)) waiting.set(key, [store]);
      }
    }
  });
  for (const keyOf of ROUNDS) {
    await mapGently(
      rows.filter((row) => !matches.has(row)),
      (row) => {
        const candidates =
          waiting.get(`${Boolean(row.code)}\n${identityOf(row)}\n${keyOf(row)}`) ?? [];
        while (candidates.length > 0 && !matches.has(row)) claim(row, candidates.pop());
      },
    );
  }
  return matches;
}
