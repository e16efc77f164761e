import type { StoreRecord } from "@shelftrail/domain/api/stores";
import type { Point } from "@shelftrail/domain/rules/geo";
import { statement, type Tx } from "../../db/transaction";
import { oneImportAtATime } from "../../sheets/import/importer";

export type StoreFields = Omit<StoreRecord, "companyId" | "version">;
export type KnownStore = StoreFields & { sheetPosition: Point | null };

const ALL_STORES = `
  select id, code, name, chain, address, s.lat, s.lon, pin_confirmed as "pinConfirmed", pin_source as "pinSource",
    radius_m as "radiusM", hours, contact, phone, entry_notes as "entryNotes", active,
    (select json_build_object('lat', p.lat, 'lon', p.lon) from sheet_positions p where store_id = id) as "sheetPosition"
  from stores s order by id`;

const readStores = statement<KnownStore>(ALL_STORES);
const lockStores = statement<KnownStore>(`${ALL_STORES} for no key update`);

export async function knownStores(tx: Tx, { toChange }: { toChange: boolean }) {
  if (toChange) await oneImportAtATime(tx, "stores");
  return tx.run(toChange ? lockStores : readStores);
}

/** To a tenth of a metre: a spreadsheet drops the last digits of a long number. */
export const positionKey = ({ lat, lon }: Point) =>
  `${Math.round(lat * 1e6)} ${Math.round(lon * 1e6)}`;
