import { randomUUID } from "node:crypto";
import { NEW_RECORD } from "@shelftrail/domain/api/imports";
import {
  PRODUCTS_PER_BRAND,
  tooManyProducts,
  type ListedProduct,
} from "@shelftrail/domain/api/products";
import type { Language } from "@shelftrail/domain/language";
import { barcodeKey } from "@shelftrail/domain/rules/barcodes";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { chainKey, codeKey } from "@shelftrail/domain/rules/storeKeys";
import { mapGently } from "../../jobs/batches";
import { isRefused, outcomeOf, type RowResult } from "../../sheets/import/importer";
import { KeyIndex, nameKey } from "../../sheets/import/likeness";
import type { Doubt, Questions } from "../../sheets/import/questions";
import { textAfter } from "../../sheets/read/grid";
import { quote, RowRefusal, unlessRefused } from "../../sheets/read/sheetRow";
import type { ProductRow } from "./productSheet";

type Described = Pick<ProductRow, "name" | "ean" | "code">;

const SHORTEST_PRINTED_BARCODE = 7;

const eanOf = ({ ean }: Described) => (ean ? `ean ${barcodeKey(ean)}` : "");
const codeOf = ({ code }: Described) => (code ? `code ${codeKey(code)}` : "");
const nameOf = ({ name }: Described) => `name ${nameKey(name)}`;
const wholeOf = (each: Described) => [eanOf(each), codeOf(each), nameOf(each)].join("\n");
/** From the surest to the weakest. */
const KEYS = [eanOf, wholeOf, codeOf, nameOf];

const conflict = (a: string, b: string) => a !== "" && b !== "" && a !== b;

const sameOrNew = (row: Described, namesakes: readonly ListedProduct[]): Doubt => ({
  kind: "same_or_new",
  text: {
    en: `${quote(row.name)} (${row.ean ?? row.code}) is on the list with another barcode or code. Is it the same product, or a new one?`,
    pt: `${quote(row.name)} (${row.ean ?? row.code}) está na lista com outro código. É o mesmo produto ou um novo?`,
  },
  fix: { en: "Say which in the preview.", pt: "Responda na prévia." },
  options: [
    ...namesakes.slice(0, 4).map(({ id, name, ean, code }) => ({
      value: id,
      label: { en: `The same as ${name}`, pt: `O mesmo que ${name}` },
      detail: [ean, code].filter(Boolean).join(" · "),
    })),
    { value: NEW_RECORD, label: { en: "A new product", pt: "Um produto novo" } },
  ],
});

const barcodeTwice = (ean: string, row: number) => ({
  en: `Row ${row} already has the barcode ${quote(ean)}, for another product.`,
  pt: `A linha ${row} já tem o código de barras ${quote(ean)}, para outro produto.`,
});

/** Blind to order, and to where a name with a comma in it was split. */
const chainsKey = (chains: readonly string[]) =>
  chains
    .flatMap((chain) => chainKey(chain).split(" "))
    .sort()
    .join();

/** `rows` are one product's: some lists repeat it for each chain or store. */
function productAfter(
  rows: readonly ProductRow[],
  known: ListedProduct | undefined,
): ListedProduct {
  const [row] = rows;
  const listed = rows.flatMap(({ chains = [] }) => chains);
  const chains = [...groupBy(listed, chainKey).values()].map(([first]) => first);
  const keepsChains =
    known && (rows.every((each) => !each.chains) || chainsKey(chains) === chainsKey(known.chains));
  return {
    id: known?.id ?? randomUUID(),
    name: textAfter(row.name, known?.name ?? ""),
    ean: textAfter(row.ean, known?.ean ?? null, barcodeKey),
    code: textAfter(row.code, known?.code ?? null, codeKey),
    category: textAfter(row.category, known?.category ?? null),
    chains: keepsChains ? known.chains : chains,
    competitor: row.competitor ?? known?.competitor ?? false,
  };
}

/** What some rows make of one brand's list. */
export async function planProducts(
  written: readonly ProductRow[],
  list: readonly ListedProduct[],
  { brand, questions, language }: { brand: string; questions: Questions; language: Language },
) {
  const index = new KeyIndex<ListedProduct>();
  await mapGently(list, (product) =>
    index.add(product, KEYS.map((keyOf) => keyOf(product)).filter(Boolean)),
  );
  // Lists mix a store's own short codes in with the barcodes.
  const rows = written.map((row) =>
    row.ean &&
    row.ean.length < SHORTEST_PRINTED_BARCODE &&
    !row.code &&
    index.get(eanOf(row)).length === 0
      ? { ...row, code: row.ean, ean: undefined }
      : row,
  );
  const products = [...groupBy(rows, wholeOf).values()];

  const free = new Set(list);
  const matches = new Map<ProductRow, ListedProduct>();
  for (const keyOf of KEYS) {
    await mapGently(products, ([row]) => {
      const fits = (product: ListedProduct) =>
        free.has(product) &&
        (keyOf === eanOf ||
          !(conflict(eanOf(row), eanOf(product)) || conflict(codeOf(row), codeOf(product))));
      const known = matches.has(row) ? undefined : index.get(keyOf(row)).find(fits);
      if (known && free.delete(known)) matches.set(row, known);
    });
  }

  function find(row: ProductRow) {
    const alike = [...new Set([codeOf, nameOf].flatMap((keyOf) => index.get(keyOf(row))))].filter(
      (product) => free.has(product),
    );
    if (matches.has(row) || alike.length === 0) return matches.get(row);
    const answer = questions.ask(`${row.row} ${row.name}`, row.row, () => sameOrNew(row, alike));
    return alike.find((product) => product.id === answer && free.delete(product));
  }

  const changed: ListedProduct[] = [];
  const rowOfEan = new Map<string, number>();
  let room = PRODUCTS_PER_BRAND - list.length;
  const results = await mapGently(products, (same): RowResult[] => {
    const [row, ...repeats] = same;
    const result = unlessRefused(row.row, language, () => {
      const earlier = rowOfEan.get(eanOf(row));
      if (row.ean && earlier) throw new RowRefusal(barcodeTwice(row.ean, earlier));
      const known = find(row);
      if (!known && room-- <= 0) throw new RowRefusal(tooManyProducts().text);
      rowOfEan.set(eanOf(row), row.row);

      const product = productAfter(same, known);
      const outcome = outcomeOf(known && shown(known), shown(product));
      if (outcome.outcome !== "unchanged") changed.push(product);
      const { name, code, competitor, ...values } = shown(product);
      return {
        ...outcome,
        row: row.row,
        notes: row.notes,
        name,
        code,
        detail: brand,
        values: { ...values, competitor: competitor || null },
      };
    });
    const again = isRefused(result)
      ? result
      : { ...result, outcome: "unchanged" as const, changes: [], notes: [] };
    return [result, ...repeats.map((repeat) => ({ ...again, row: repeat.row }))];
  });
  return { changed, results: results.flat() };
}

const shown = ({ name, ean, code, category, chains, competitor }: ListedProduct) => ({
  name,
  ean,
  code,
  category,
  chains: chains.join(", ") || null,
  competitor,
});
