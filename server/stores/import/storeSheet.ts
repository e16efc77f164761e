import { storeBody, type StoreBody } from "@shelftrail/domain/api/stores";
import type { Point } from "@shelftrail/domain/rules/geo";
import { usedForPlanning } from "@shelftrail/domain/rules/hours";
import { mostly } from "../../sheets/read/columns";
import type { ReadRow, SheetReader } from "../../sheets/read/parseSheet";
import {
  countsTheRows,
  hasPlaceColumns,
  PLACE_CLUES,
  readAddress,
  readPosition,
} from "../../sheets/read/placeColumns";
import { oneOf, RowRefusal, type CellParser } from "../../sheets/read/sheetRow";
import { REMARKS } from "./remarks";

/** What a row says of a store. What it leaves blank is undefined, and stays as it is. */
export type StoreValues = Omit<StoreBody, "lat" | "lon"> & {
  point?: Point;
  /** The row has no name: this one is for a new store only. */
  nameMadeUp?: boolean;
};
export type StoreRow = ReadRow<StoreValues>;

const YES_OR_NO = oneOf(
  [
    [
      true,
      "yes, y, sim, sí, s, true, verdadeiro, verdadero, 1, x, active, ativa, ativo, activa, activo",
    ],
    [false, "no, n, não, false, falso, 0, inactive, inativa, inativo, inactiva, inactivo"],
  ],
  { en: "Write yes or no.", pt: "Escreva sim ou não." },
);

/** "1.500" is refused: it is one and a half to some readers, and fifteen hundred to others. */
export const METRES: CellParser<number> = {
  parse: (text) =>
    Number(
      /^(\d{1,9})(?:[.,]00?)? ?(?:m|metros|meters|metres)?$/i.exec(
        text.replace(/ (?=\d{3})/, ""),
      )?.[1],
    ) || undefined,
  fix: {
    en: "Write whole metres with no separators, such as 150 or 1500.",
    pt: "Escreva metros inteiros, sem separadores, como 150 ou 1500.",
  },
};

const STORE_WORDS = "loja, store, tienda, pdv, filial, sucursal, unidade, cliente, shop, outlet";

/** Titles such as "código da loja" and "store code". */
const ofAStore = (words: string) =>
  words
    .split(", ")
    .flatMap((word) =>
      STORE_WORDS.split(", ").flatMap((store) => [`${word} ${store}`, `${store} ${word}`]),
    )
    .join();

const { shape } = storeBody;

export const storeSheet: SheetReader<"stores", StoreValues> = {
  kind: "stores",
  clues: {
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
      fits: (values, rows) =>
        values.length * 2 > rows &&
        new Set(values).size === values.length &&
        !countsTheRows(values) &&
        values.every((value) => /^\S*\d\S*$/.test(value.slice(0, 60))),
    },
    chain: {
      titles:
        "chain, rede, cadena, bandeira, banner, nome da rede, chain name, retailer, enseña, bandera",
      maybe: "brand, marca, rede id, grupo, varejista, tipo de loja",
      starts: "rede, chain, cadena, bandeira",
    },
    ...PLACE_CLUES,
    hours: {
      titles:
        "hours, opening hours, horário, horários, horário de funcionamento, horario de atención, funcionamento, store hours, business hours",
    },
    radiusM: { titles: "radius, raio, radio, radius m, raio m, check-in radius, raio de check-in" },
    pinConfirmed: { titles: "pin confirmed, pino confirmado" },
    active: {
      titles: "active, ativa",
      maybe: "ativo, activa, activo",
      fits: mostly((text) => YES_OR_NO.parse(text) !== undefined),
    },
  },

  hasEnough: (mapping) =>
    mapping.code !== undefined ||
    ((mapping.name ?? mapping.chain) !== undefined && hasPlaceColumns(mapping)),

  readRow(row) {
    const code = row.checked("code", shape.code);
    const chain = row.checked("chain", shape.chain);
    const givenName = row.text("name");
    const madeUpName =
      (code ?? chain) ? [chain, code, row.text("city")].filter(Boolean).join(" ") : "";
    const name = row.checked("name", shape.name, givenName || madeUpName);
    if (!name) throw new RowRefusal(REMARKS.noName);
    if (!givenName && row.hasColumn("name")) row.notes.push(REMARKS.namedAs(name));

    const address = row.checked("address", shape.address, readAddress(row)) ?? "";
    const { point, fault } = readPosition(row);
    if (fault && !address) throw new RowRefusal(fault);
    if (fault) row.notes.push(fault);

    const hours = row.checked("hours", shape.hours);
    if (hours && !usedForPlanning(hours)) row.notes.push(REMARKS.hoursNotUsed(hours));

    return {
      name,
      nameMadeUp: givenName ? undefined : true,
      code,
      chain,
      address,
      point,
      hours,
      radiusM: row.checked("radiusM", shape.radiusM, row.parsed("radiusM", METRES)),
      pinConfirmed: row.parsed("pinConfirmed", YES_OR_NO),
      active: row.parsed("active", YES_OR_NO),
    };
  },
};
