import { isCutShort } from "../../sheets/read/cells";
import { mostly, type Clues } from "../../sheets/read/columns";
import { countsTheRows } from "../../sheets/read/placeColumns";

export const STORE_WORDS =
  "loja, store, tienda, pdv, filial, sucursal, unidade, cliente, shop, outlet";

/** Titles such as "código da loja" and "store code". */
export const ofAStore = (words: string) =>
  words
    .split(", ")
    .flatMap((word) =>
      STORE_WORDS.split(", ").flatMap((store) => [`${word} ${store}`, `${store} ${word}`]),
    )
    .join();

export const looksLikeCode = (value: string) => /^\S*\d\S*$/.test(value.slice(0, 60));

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
