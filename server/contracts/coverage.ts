import { getCoverageTotals, listCoverage, type Tally } from "@shelftrail/domain/api/coverage";
import type { PageQuery } from "@shelftrail/domain/api/fields";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { z } from "zod";
import { readCursor, toPage } from "../db/paging";
import type { Tx } from "../db/transaction";
import { handle } from "../http/handler";
import { among, namedLines } from "./lines";
import { talliedLines, type TalliedLine } from "./tallies";

const gapOf = ({ missing, short }: Tally) => missing + short;

const sortKey = z.tuple([z.number(), z.string(), z.string()]);
type SortKey = z.infer<typeof sortKey>;

const keyOf = (line: TalliedLine): SortKey => [gapOf(line), line.store.sortName, line.id];
const byText = (a: string, b: string) => (a === b ? 0 : a < b ? -1 : 1);
const gapsFirst = (a: SortKey, b: SortKey) =>
  b[0] - a[0] || byText(a[1], b[1]) || byText(a[2], b[2]);

/** In order, without sorting all the lines for the sake of one page. */
function firstAfter(after: SortKey | undefined, lines: TalliedLine[], count: number) {
  let first: { line: TalliedLine; key: SortKey }[] = [];
  let last: SortKey | undefined;
  const trimmed = () => first.sort((a, b) => gapsFirst(a.key, b.key)).slice(0, count);
  for (const line of lines) {
    const key = keyOf(line);
    if ((after && gapsFirst(key, after) <= 0) || (last && gapsFirst(key, last) > 0)) continue;
    first.push({ line, key });
    if (first.length === 2 * count) {
      first = trimmed();
      last = first[count - 1].key;
    }
  }
  return trimmed();
}

export async function pageOfCoverage(tx: Tx, lines: TalliedLine[], query: PageQuery) {
  const after = readCursor(query, sortKey);
  const page = toPage(firstAfter(after, lines, query.limit + 1), query, ({ key }) => key);

  const named = await namedLines(tx)
    .where(among(page.items.map(({ line }) => line.id)))
    .execute();
  const byId = groupBy(named, ({ id }) => id);
  const items = page.items.flatMap(
    ({ line: { store: _, ...line } }) =>
      byId.get(line.id)?.map((names) => ({ ...names, ...line, contractId: line.id })) ?? [],
  );
  return { ...page, items };
}

const totalOf = (lines: Tally[]) => ({
  lines: lines.length,
  due: sumOf(lines, (line) => line.due),
  planned: sumOf(lines, (line) => line.planned),
  delivered: sumOf(lines, (line) => line.delivered),
  missing: sumOf(lines, (line) => line.missing),
  short: sumOf(lines, (line) => line.short),
});

/** Coverage in all, by brand and by chain. */
export async function coverageTotals(tx: Tx, lines: TalliedLine[]) {
  const brands = await tx.db.selectFrom("brands").select(["id", "name"]).execute();
  const nameOf = (brandId: string | null) => brands.find(({ id }) => id === brandId)?.name ?? null;
  return {
    ...totalOf(lines),
    brands: [...groupBy(lines, (line) => line.brandId)]
      .map(([brandId, own]) => ({ brandId, brand: nameOf(brandId), ...totalOf(own) }))
      .sort((a, b) => gapOf(b) - gapOf(a) || byText(a.brand ?? "", b.brand ?? "")),
    chains: [...groupBy(lines, (line) => line.store.chain)]
      .map(([chain, own]) => ({ chain, ...totalOf(own) }))
      .sort((a, b) => gapOf(b) - gapOf(a) || byText(a.chain ?? "", b.chain ?? "")),
  };
}

export const coverageHandlers = [
  handle(listCoverage, async ({ tx, actor, query }) =>
    pageOfCoverage(tx, await talliedLines(tx, query, actor.today), query),
  ),
  handle(getCoverageTotals, async ({ tx, actor, query }) =>
    coverageTotals(tx, await talliedLines(tx, query, actor.today)),
  ),
];
