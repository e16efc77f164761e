import { exportStores } from "@shelftrail/domain/api/imports";
import type { Store } from "@shelftrail/domain/api/stores";
import { sql } from "kysely";
import type { Transact } from "../http/handler";
import { exportHandlers, type ExportColumn } from "../sheets/export";

const STORES_A_BATCH = 500;

const COLUMNS: ExportColumn<Store>[] = [
  { field: "code", en: "Code", pt: "Código", width: 12 },
  { field: "name", en: "Name", pt: "Nome", width: 36 },
  { field: "chain", en: "Chain", pt: "Rede", width: 20 },
  { field: "address", en: "Address", pt: "Endereço", width: 56 },
  { field: "lat", en: "Latitude", pt: "Latitude", width: 14 },
  { field: "lon", en: "Longitude", pt: "Longitude", width: 14 },
  { field: "radiusM", en: "Radius (m)", pt: "Raio (m)", width: 12 },
  { field: "hours", en: "Opening hours", pt: "Horário de funcionamento", width: 36 },
  { field: "contact", en: "Contact name", pt: "Nome do contato", width: 22 },
  { field: "phone", en: "Phone", pt: "Telefone", width: 18 },
  { field: "entryNotes", en: "Entry notes", pt: "Instruções de entrada", width: 40 },
  { field: "pinConfirmed", en: "Pin confirmed", pt: "Pino confirmado", width: 17 },
  { field: "active", en: "Active", pt: "Ativa", width: 9 },
];

async function* storesByName(transact: Transact): AsyncGenerator<Store[]> {
  let after = sql<boolean>`true`;
  for (;;) {
    const stores = await transact(({ db }) =>
      db
        .selectFrom("stores")
        .selectAll()
        .where(after)
        .orderBy("sortName")
        .orderBy("id")
        .limit(STORES_A_BATCH)
        .execute(),
    );
    yield stores;
    const last = stores[STORES_A_BATCH - 1];
    if (!last) return;
    after = sql`(sort_name, id) > (${last.sortName}, ${last.id})`;
  }
}

export const storeExports = exportHandlers(exportStores, {
  name: { en: "Stores", pt: "Lojas" },
  columns: COLUMNS,
  batches: async ({ transact }) => storesByName(transact),
});
