import type { STORE_FIELDS } from "@shelftrail/domain/api/imports";
import { digitsIn, isCutShort } from "../../sheets/read/cells";
import { mostly, pairedTitles, type Clues } from "../../sheets/read/columns";
import { countsTheRows, PLACE_CLUES } from "../../sheets/read/placeColumns";
import type { SheetRow } from "../../sheets/read/sheetRow";

const STORE_WORDS = "loja, store, tienda, pdv, filial, sucursal, unidade, cliente, shop, outlet";

/** Titles such as "código da loja" and "store code". */
export const ofAStore = (words: string) => pairedTitles(words, STORE_WORDS);

const looksLikeCode = (value: string) => /^\S*\d\S*$/.test(value.slice(0, 60));

/** The columns that say which store a row is about. */
export const STORE_CLUES: Clues<"name" | "code" | "chain"> = {
  name: {
    titles: `${ofAStore("name, nome, nombre")}, nome fantasia, nombre comercial, name, nome, nombre, fantasia`,
    maybe: `${STORE_WORDS}, lojas, stores, tiendas, ponto de venda, punto de venta, estabelecimento, establecimiento,
      farmácia, farmácias, supermercado, supermercados, mercado, posto, comercio, razão social, razón social,
      customer, account, account name, location name, business name, branch, empresa, title`,
    starts: "nome, nombre, name",
    fits: mostly((text) => /\p{L}{2}/u.test(text)),
  },
  code: {
    titles: `${ofAStore("code, código, cod, id, number, num, número, nº")}, code, código, cod`,
    maybe: `id, cnpj, cuit, ref, referência, external id, código interno, ${STORE_WORDS}`,
    // A guess must not make one sheet's row 1 overwrite another's, nor refuse rows as doubles.
    fits(values, rows) {
      const whole = values.filter((value) => !isCutShort(value));
      return (
        values.length * 2 > rows &&
        new Set(whole).size === whole.length &&
        !countsTheRows(values) &&
        values.every(looksLikeCode)
      );
    },
  },
  chain: {
    titles:
      "chain, rede, cadena, bandeira, banner, nome da rede, chain name, retailer, enseña, bandera",
    maybe: "brand, marca, rede id, grupo, varejista, tipo de loja",
    starts: "rede, chain, cadena, bandeira",
  },
};

/** How a row of a route or contract sheet names its store. */
export type StoreReference = Record<"name" | "code" | "chain" | "address" | "id", string>;
type ReferenceField = (typeof STORE_FIELDS)[number];

export const STORE_REFERENCE_CLUES: Clues<ReferenceField> = {
  store: {
    titles: `${ofAStore("name, nome, nombre")}, nome fantasia, nombre comercial, fantasia`,
    maybe: `${STORE_CLUES.name.maybe}, local, name, nome, nombre`,
    fits: STORE_CLUES.name.fits,
  },
  code: {
    ...STORE_CLUES.code,
    maybe: `${STORE_WORDS}, cnpj, cuit, código interno`,
    fits: mostly(looksLikeCode),
  },
  chain: { ...STORE_CLUES.chain, maybe: "varejista, grupo" },
  address: { titles: PLACE_CLUES.address.titles },
  storeId: { titles: "shelftrail id, id shelftrail" },
};

export const readStoreReference = (row: SheetRow<ReferenceField>): StoreReference => ({
  name: row.text("store"),
  code: digitsIn(row, "code"),
  chain: row.text("chain"),
  address: row.text("address"),
  id: row.text("storeId"),
});
