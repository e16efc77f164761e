import { storeCodeTaken } from "@shelftrail/domain/api/stores";
import { onViolation } from "../../db/errors";
import { statement, type Tx } from "../../db/transaction";
import type { StorePlan } from "./planStore";

const SENT = `json_to_recordset($1) sent (id uuid, code text, name text, chain text, address text,
  lat float8, lon float8, "pinConfirmed" boolean, "pinSource" text, "radiusM" int, hours text,
  contact text, phone text, "entryNotes" text, active boolean)`;
const COLUMNS = `code, name, chain, address, lat, lon, pin_confirmed, pin_source, radius_m, hours,
  contact, phone, entry_notes, active`;

const insertStores = statement(`insert into stores (id, ${COLUMNS}) select * from ${SENT}`);

const updateStores = statement(`
  insert into stores as s (id, ${COLUMNS}) select * from ${SENT}
  on conflict (company_id, id) do update set (${COLUMNS}) = (${COLUMNS.replace(/\w+/g, "excluded.$&")}),
    pin_reviewed_at = case when (s.lat, s.lon) = (excluded.lat, excluded.lon) then s.pin_reviewed_at else $2 end`);

const rememberPositions = statement(`
  insert into sheet_positions (store_id, lat, lon)
  select * from json_to_recordset($1) sent (id uuid, lat float8, lon float8)
  on conflict (company_id, store_id) do update set lat = excluded.lat, lon = excluded.lon`);

export async function saveStores(tx: Tx, plans: readonly StorePlan[], now: Date) {
  const stores = (outcome: StorePlan["outcome"]) =>
    JSON.stringify(plans.filter((plan) => plan.outcome === outcome).map(({ store }) => store));
  const positions = plans.flatMap(({ store, typed }) => (typed ? { id: store.id, ...typed } : []));
  await Promise.all([
    tx.run(updateStores, [stores("updated"), now]),
    tx.run(insertStores, [stores("created")]),
    tx.run(rememberPositions, [JSON.stringify(positions)]),
  ]).catch(onViolation("stores_code", storeCodeTaken));
}
