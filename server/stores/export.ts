import type { SheetFormat } from "@shelftrail/domain/api/exports";
import { exportStores } from "@shelftrail/domain/api/imports";
import type { Store } from "@shelftrail/domain/api/stores";
import type { Language } from "@shelftrail/domain/language";
import { sql } from "kysely";
import { handleInSteps, type Transact } from "../http/handler";
import type { SheetColumn } from "../sheets/layout";
import { sheetDownload } from "../sheets/send";

const STORES_A_BATCH = 500;

const WORDS = {
  en: { stores: "Stores", yes: "yes", no: "no" },
  pt: { stores: "Lojas", yes: "sim", no: "não" },
};

/** The import knows every one of these titles. */
const COLUMNS = [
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
] as const;

const columnsIn = (language: Language) =>
  COLUMNS.map(({ field, width, ...titles }): SheetColumn<Store> => ({
    title: titles[language],
    width,
    value(store) {
      const value = store[field];
      return typeof value === "boolean" ? WORDS[language][value ? "yes" : "no"] : value;
    },
  }));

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

const exportAs = (format: SheetFormat) =>
  handleInSteps(exportStores[format], async ({ reply, transact, actor, language }) => {
    const name = WORDS[language].stores;
    return sheetDownload(reply, `${name.toLowerCase()}-${actor.today}`, format, {
      name,
      language,
      columns: columnsIn(language),
      batches: storesByName(transact),
    });
  });

export const exportHandlers = [exportAs("csv"), exportAs("xlsx")];
