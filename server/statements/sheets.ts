import type { BrandStatement, StatementLine, StoreTotal } from "@shelftrail/domain/api/statements";
import type { Language } from "@shelftrail/domain/language";
import { moneyIn } from "@shelftrail/domain/rules/money";
import { monthOn } from "@shelftrail/domain/rules/months";
import { BASIS_NAMES, ENTRY_NAMES, ratesInWords } from "@shelftrail/domain/rules/statementWords";
import type { Tx } from "../db/transaction";
import type { Transact } from "../http/handler";
import { inBatches } from "../jobs/batches";
import type { SheetLayout } from "../sheets/layout";
import { statementLines } from "./brandStatements";
import { loadMonth, type Month } from "./month";
import { peopleOf, promoterTotals } from "./promoterStatements";
import { WORDS } from "./words";

const STORES_A_BATCH = 200;

const inUnits = (cents: number | null | undefined) =>
  typeof cents === "number" ? cents / 100 : null;

export function brandSheet(
  transact: Transact,
  { brandId, stores, currency, month, today }: BrandStatement & Month,
  language: Language,
): SheetLayout<StatementLine & { store?: StoreTotal }> {
  const words = WORDS[language];
  async function* batches() {
    for (const batch of inBatches(stores, STORES_A_BATCH)) {
      const byId = new Map(batch.map((store) => [store.storeId, store]));
      const part = { brandId, storeIds: [...byId.keys()] };
      const lines = await transact(async (tx) =>
        statementLines(tx, await loadMonth(tx, month, today), part, language),
      );
      yield* inBatches(lines.map((line) => ({ ...line, store: byId.get(line.storeId) })));
    }
  }

  return {
    name: words.statement,
    language,
    batches: batches(),
    columns: [
      { title: words.date, kind: "day", width: 12, value: ({ date }) => date },
      { title: words.storeCode, value: ({ store }) => store?.storeCode ?? null },
      { title: words.store, width: 34, value: ({ store }) => store?.storeName ?? null },
      { title: words.chain, width: 20, value: ({ store }) => store?.chain ?? null },
      { title: words.address, width: 40, value: ({ store }) => store?.storeAddress ?? null },
      { title: words.task, width: 26, value: ({ task }) => task },
      { title: words.result, value: ({ kind }) => ENTRY_NAMES[language][kind] },
      {
        title: words.reason,
        width: 24,
        value: ({ kind, reason }) => reason ?? (kind === "notDone" ? words.otherReason : null),
      },
      { title: words.count, value: ({ count }) => count },
      { title: `${words.price} (${currency})`, value: ({ priceCents }) => inUnits(priceCents) },
      {
        title: `${words.amount} (${currency})`,
        value: ({ priceCents, count }) => inUnits(priceCents && priceCents * count),
      },
      {
        title: words.adjustment,
        value: ({ adjustment, date }) => (adjustment ? monthOn(date) : null),
      },
      { title: words.visitId, width: 38, value: ({ visitId }) => visitId },
    ],
  };
}

export async function promoterSheet(tx: Tx, month: Month, language: Language) {
  const words = WORDS[language];
  const totals = await promoterTotals(tx, month, await peopleOf(tx, month).execute());
  type Row = (typeof totals)[number];
  const counts = [
    "days",
    "absentDays",
    "visitsDone",
    "visitsVoided",
    "minutesInStore",
    "unknownTimes",
    "km",
  ] as const;
  const money = (title: string, cents: (row: Row) => number | null | undefined) => ({
    title: `${title} (${month.currency})`,
    value: (row: Row) => inUnits(cents(row)),
  });
  const { format } = moneyIn(month.currency, language);
  const rateChanges = (row: Row) =>
    row.rateChanges
      .map((change) => `${change.startsOn}: ${ratesInWords(change, language, format)}`)
      .join("; ") || null;

  return {
    name: words.promoters,
    language,
    batches: inBatches(totals),
    columns: [
      { title: words.promoter, width: 30, value: ({ promoterName }) => promoterName },
      ...counts.map((name) => ({ title: words[name], value: (row: Row) => row[name] })),
      { title: words.basis, width: 22, value: (row) => BASIS_NAMES[language][row.distanceBasis] },
      money(words.visitRate, ({ rates }) => rates.visitCents),
      money(words.kmRate, ({ rates }) => rates.kmCents),
      money(words.amount, ({ amountCents }) => amountCents),
      { title: words.adjustedVisits, value: ({ adjustments }) => adjustments?.visitsDone ?? null },
      money(words.adjustedAmount, ({ adjustments }) => adjustments?.amountCents),
      { title: words.rateChanges, width: 50, value: rateChanges },
    ],
  } satisfies SheetLayout<Row>;
}
