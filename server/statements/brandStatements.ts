import { reasonIn } from "@shelftrail/domain/api/companyReasons";
import { notFound } from "@shelftrail/domain/api/problems";
import type {
  AdjustedBilling,
  Billing,
  BrandStatement,
  BrandTotal,
  StatementLine,
} from "@shelftrail/domain/api/statements";
import type { Language } from "@shelftrail/domain/language";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { sql } from "kysely";
import type { Tx } from "../db/transaction";
import { entriesOf, type Narrowing } from "./billing";
import type { Month } from "./month";
import { WORDS } from "./words";

async function sumsBy(key: "brandId" | "storeId", tx: Tx, month: Month, part?: Narrowing) {
  return tx.db
    .selectFrom(await entriesOf(tx, month, part))
    .select([`${key} as id`, "kind", "reason", "priceCents"])
    .select([
      sql<boolean>`date < ${month.from}`.as("adjustment"),
      sql<number>`sum(count)`.as("count"),
    ])
    .groupBy([key, "kind", "reason", "priceCents", "adjustment"])
    .execute();
}

type Sum = Awaited<ReturnType<typeof sumsBy>>[number];

function billingOf(sums: readonly Sum[]): Billing {
  const counts = { billed: 0, extra: 0, short: 0, notDone: 0, missed: 0, voided: 0, unpriced: 0 };
  for (const { kind, count, priceCents } of sums) {
    counts[kind] += count;
    if (kind === "billed" && priceCents === null) counts.unpriced += count;
  }
  return {
    ...counts,
    amountCents: sumOf(sums, ({ count, priceCents }) => count * (priceCents ?? 0)),
  };
}

function totalOf(sums: readonly Sum[]): AdjustedBilling {
  const adjusting = sums.filter(({ adjustment }) => adjustment);
  return { ...billingOf(sums), adjustments: adjusting.length > 0 ? billingOf(adjusting) : null };
}

/** Each group's total with its record, in the records' order. A closed month outlives some records. */
function named<Named extends { id: string }>(sums: readonly Sum[], records: readonly Named[]) {
  const places = new Map<string | null, number>(records.map(({ id }, place) => [id, place]));
  return [...groupBy(sums, ({ id }) => id)]
    .map(([id, own]) => ({ id, place: places.get(id) ?? records.length, total: totalOf(own) }))
    .sort((a, b) => a.place - b.place)
    .map(({ id, place, total }) => ({ id, total, record: records.at(place) }));
}

export async function brandTotals(tx: Tx, month: Month, language: Language): Promise<BrandTotal[]> {
  const brands = await tx.db.selectFrom("brands").select(["id", "name"]).orderBy("key").execute();
  return named(await sumsBy("brandId", tx, month), brands).map(({ id, record, total }) => ({
    brandId: id,
    brand: id && (record?.name ?? WORDS[language].deleted),
    ...total,
  }));
}

export async function brandStatement(
  tx: Tx,
  month: Month,
  brandId: string | null,
  language: Language,
): Promise<BrandStatement & Month> {
  const { deleted } = WORDS[language];
  const sums = await sumsBy("storeId", tx, month, { brandId });
  const [brand, stores] = await Promise.all([
    tx.db.selectFrom("brands").select("name").where("id", "=", brandId).executeTakeFirst(),
    tx.db
      .selectFrom("stores")
      .select(["id", "name", "code", "address", "chain"])
      .where(sql<boolean>`id = any (${[...new Set(sums.map(({ id }) => id))]}::uuid[])`)
      .orderBy(sql`sort_name, address, id`)
      .execute(),
  ]);
  if (brandId && !brand && sums.length === 0) throw notFound();

  const notDone = sums.filter(({ kind }) => kind === "notDone");
  return {
    ...month,
    ...totalOf(sums),
    brandId,
    brand: brandId && (brand?.name ?? deleted),
    reasons: [...groupBy(notDone, ({ reason }) => reason && reasonIn(language, reason))]
      .map(([reason, own]) => ({ reason, count: sumOf(own, ({ count }) => count) }))
      .filter(({ count }) => count !== 0)
      .sort((a, b) => b.count - a.count || (a.reason ?? "").localeCompare(b.reason ?? "")),
    stores: named(sums, stores).map(({ id, record, total }) => ({
      storeId: id ?? "",
      storeName: record?.name ?? deleted,
      storeCode: record?.code ?? null,
      storeAddress: record?.address ?? "",
      chain: record?.chain ?? null,
      ...total,
    })),
  };
}

// A shortfall has no version. It takes the last name that its template had for this brand.
const TASK_NAME = sql<string>`(
  select name from template_versions tv
  where tv.template_id = entry.template_id and tv.brand_id is not distinct from entry.brand_id
  order by tv.version is distinct from entry.version, tv.version desc limit 1)`;

/** In the order of `storeIds`, then by day. */
export async function statementLines(
  tx: Tx,
  month: Month,
  part: Required<Narrowing>,
  language: Language,
): Promise<StatementLine[]> {
  const lines = await tx.db
    .selectFrom(await entriesOf(tx, month, part))
    .selectAll()
    .select(sql<string>`coalesce(${TASK_NAME}, ${WORDS[language].task})`.as("task"))
    .orderBy(
      sql`array_position(${part.storeIds}::uuid[], store_id), date, visit_id, template_id, count`,
    )
    .execute();
  return lines.map((line) => ({
    ...line,
    reason: line.reason && reasonIn(language, line.reason),
    adjustment: line.date < month.from,
  }));
}
