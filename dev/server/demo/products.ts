import type { ObservedValue } from "@shelftrail/domain/api/observations";
import type { ListedProduct, ProductBody } from "@shelftrail/domain/api/products";
import type { Store } from "@shelftrail/domain/api/stores";
import type { ProductField } from "@shelftrail/domain/api/templates";
import { addDays, daysBetween } from "@shelftrail/domain/rules/dates";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { CHAINS, COFFEE, JUICE } from "./catalogue";
import { chance } from "./chance";

type Item = [name: string, usualCents: number, more?: Partial<ProductBody>];

const rival = { competitor: true };
const largeStores = { chains: [CHAINS[0], CHAINS[1], CHAINS[3]] };

const SHELVES: [brand: string, category: string, Item[]][] = [
  [
    COFFEE,
    "Ground coffee",
    [
      ["Serra Alta Tradicional 250 g", 1149],
      ["Serra Alta Tradicional 500 g", 1990],
      ["Serra Alta Extraforte 500 g", 2090],
      ["Serra Alta Descafeinado 250 g", 1690, largeStores],
      ["Grão do Vale Tradicional 500 g", 1849, rival],
      ["Dona Moka Forte 500 g", 2190, rival],
    ],
  ],
  [
    COFFEE,
    "Capsules",
    [
      ["Serra Alta Cápsulas Intenso, 10", 1790],
      ["Serra Alta Cápsulas Suave, 10", 1790],
      ["Grão do Vale Cápsulas, 10", 1590, rival],
    ],
  ],
  [COFFEE, "Beans", [["Serra Alta em Grãos 1 kg", 6490, largeStores]]],
  [
    JUICE,
    "Juice",
    [
      ["Pomar Vivo Laranja 1 L", 1190],
      ["Pomar Vivo Uva 1 L", 1490],
      ["Pomar Vivo Maçã 1 L", 1290],
      ["Pomar Vivo Caju 1 L", 990, largeStores],
      ["Fruta Boa Laranja 1 L", 1049, rival],
    ],
  ],
];

/** Its prefix is one that is kept for use inside stores, so it is no real product's. */
function barcodeOf(serial: number) {
  const digits = `2007001${String(serial).padStart(5, "0")}`;
  const sum = sumOf([...digits], (digit, place) => Number(digit) * (place % 2 ? 3 : 1));
  return digits + ((10 - (sum % 10)) % 10);
}

const LISTED = SHELVES.flatMap(([brand, category, items]) =>
  items.map(([name, usualCents, more]) => ({
    usualCents,
    body: { brand, category, name, ...more },
  })),
);

export const DEMO_PRODUCTS = LISTED.map(({ body }, index) => ({
  ...body,
  ean: barcodeOf(index + 1),
}));

/** What a promoter finds. Each state of a shelf lasts some days, so that visits in a row agree. */
export function sightingOf(
  { name, competitor }: ListedProduct,
  store: Pick<Store, "name" | "chain">,
  date: string,
  fields: ProductField[],
): ObservedValue {
  const shelf = `${store.name} ${name}`;
  const spell = Math.floor(daysBetween("2026-01-01", date) / 6 + chance(shelf));
  const lately = (what: string) => chance(shelf, spell, what);
  const chain = chance(store.chain ?? "");
  if (lately("missing") < 0.02 + 0.08 * chain) return { present: false };

  const usualCents = LISTED.find(({ body }) => body.name === name)?.usualCents ?? 990;
  const markup =
    (0.92 + 0.12 * chain + 0.08 * chance(shelf)) * (lately("offer") < 0.012 ? 0.65 : 1);
  const daysLeft = lately("old") < 0.02 ? 12 + lately("days") * 15 : 60 + lately("days") * 200;
  const dated = fields.includes("expiry") && !competitor;
  return {
    present: true,
    priceCents: Math.round((usualCents * markup) / 10) * 10 - 1,
    expiresOn: dated ? addDays("2026-01-01", spell * 6 + Math.round(daysLeft)) : undefined,
  };
}
