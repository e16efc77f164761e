import { productBody, type ProductBody } from "@shelftrail/domain/api/products";
import { tidyBarcode } from "@shelftrail/domain/rules/barcodes";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { digitsIn, isCutShort, YES_OR_NO } from "../../sheets/read/cells";
import { mostly, pairedTitles } from "../../sheets/read/columns";
import type { ReadRow, SheetReader } from "../../sheets/read/parseSheet";
import { RowRefusal } from "../../sheets/read/sheetRow";

/** What a row leaves blank is undefined, and stays as it is. */
export type ProductValues = ProductBody;
export type ProductRow = ReadRow<ProductValues>;

const PRODUCT_WORDS = "produto, product, producto, item, artículo, artigo, sku";
const NO_BARCODE = /^(0+([.,]0)?|s[ei][mn] (gtin|ean|c[oó]digo))$/i;
const EVERY_CHAIN = /^(all|tod[ao]s)( (chains|as redes|las cadenas))?$/i;
const NO_NAME = { en: "There is no name.", pt: "Não há nome." };

const passesCheckDigit = (digits: string) =>
  sumOf([...[...digits].reverse().entries()], ([i, digit]) => Number(digit) * (i % 2 ? 3 : 1)) %
    10 ===
  0;

const isLongNumber = (text: string) => isCutShort(text) || /^\d{8,14}$/.test(tidyBarcode(text));
const holdsBarcodes = mostly(
  (text) => isLongNumber(text) && (isCutShort(text) || passesCheckDigit(tidyBarcode(text))),
);
const holdsWords = mostly((text) => /\p{L}{2}/u.test(text));
const isVaried = (values: readonly string[]) => new Set(values).size * 2 > values.length;

/** No barcode has 9 to 11 digits: a spreadsheet has dropped its zeros. */
const withZeros = (ean: string) =>
  /^\d{9,11}$/.test(ean) && passesCheckDigit(ean) ? ean.padStart(13, "0") : ean;

const { shape } = productBody;

export const productSheet: SheetReader<"products", ProductValues> = {
  kind: "products",
  mayLackTitles: true,
  clues: {
    name: {
      titles: `${pairedTitles("name, nome, nombre, descrição, descripción, description, desc", PRODUCT_WORDS)}, name, nome, nombre`,
      maybe:
        "produto, product, producto, produtos, products, productos, descrição, descripción, description, item, artículo, artigo, sku",
      starts: "nome, nombre, descrição, descripción",
      fits: (values) => holdsWords(values) && !values.every((text) => /^\S*\d\S*$/.test(text)),
      untitled: (values) =>
        holdsWords(values) && isVaried(values) && !values.every((text) => /^\S*\d\S*$/.test(text)),
    },
    ean: {
      titles: `ean, gtin, barcode, código de barras, cod barras, código de barra, ean13, gtin13, upc, código ean, cod ean,
        ean gtin, gtin ean, ${pairedTitles("ean, gtin, barcode", PRODUCT_WORDS)}`,
      // Some lists have a column of that title which only says whether there is one.
      unless: mostly((text) => /^[01]([.,]0)?$/.test(text)),
      fits: holdsBarcodes,
      byValues: true,
      untitled: mostly(isLongNumber),
    },
    code: {
      titles: `${pairedTitles("code, código, cod, id", PRODUCT_WORDS)}, code, código, cod, código interno, internal code, ref, referência`,
      maybe: "sku",
      unless: (values) =>
        holdsBarcodes(values) &&
        mostly((text) => isCutShort(text) || tidyBarcode(text).length > 10)(values),
    },
    category: {
      titles:
        "category, categoria, família, family, linha, línea, seção, sección, departamento, grupo, rubro, segmento",
    },
    chains: {
      titles:
        "chains, redes, cadenas, bandeiras, chain, rede, cadena, bandeira, retailers, retailer",
    },
    competitor: {
      titles: "competitor, concorrente, concorrência, competidor, competencia",
    },
    brand: { titles: "brand, marca" },
  },

  hasEnough: ({ name }) => name !== undefined,

  readRow(row) {
    const name = row.checked("name", shape.name);
    if (!name) throw new RowRefusal(NO_NAME);
    const written = tidyBarcode(row.text("ean").replace(NO_BARCODE, ""));
    const shortCode = /^\d{1,3}$/.test(written) ? written : "";
    const ean = row.checked("ean", shape.ean, shortCode ? "" : written);
    const chains = row.text("chains");
    const listed = EVERY_CHAIN.test(chains) ? [] : chains.split(/ ?[,;/|] ?/).filter(Boolean);
    return {
      name,
      ean: ean && withZeros(ean),
      code: row.checked("code", shape.code, digitsIn(row, "code") || shortCode),
      category: row.checked("category", shape.category),
      chains: row.checked("chains", shape.chains, chains && listed),
      competitor: row.parsed("competitor", YES_OR_NO),
      brand: row.checked("brand", shape.brand),
    };
  },
};
