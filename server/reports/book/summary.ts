import { sumOf } from "@shelftrail/domain/rules/sum";
import { sql } from "kysely";
import type { Tx } from "../../db/transaction";
import { BRANCH } from "../fragments";
import type { Selection } from "../matching";
import { totalsOf } from "../totals";

const TABLE_ROWS = 18;

interface Tally {
  name: string | null;
  branch?: string | null;
  planned: number;
  done: number;
}

const merged = (name: string | null, rows: readonly Tally[]): Tally => ({
  name,
  planned: sumOf(rows, (row) => row.planned),
  done: sumOf(rows, (row) => row.done),
});

const mostPlanned = (a: Tally, b: Tally) => b.planned - a.planned;

/** The largest chains, then all other stores in one nameless row. */
function byChain(stores: readonly (Tally & { chain: string | null })[]) {
  const chains = new Map<string | null, Tally>();
  for (const store of stores)
    chains.set(store.chain, merged(store.chain, [chains.get(store.chain) ?? [], store].flat()));
  const all = [...chains.values()].sort(mostPlanned);
  const named = all.filter(({ name }) => name).slice(0, TABLE_ROWS - 1);
  const rest = all.filter((chain) => !named.includes(chain));
  return rest.length > 0 ? [...named, merged(null, rest)] : named;
}

/** A selection's figures. Days still to come are left out, since they would count as not done. */
export async function summarise(tx: Tx, selection: Selection, today: string) {
  const perStore = totalsOf(tx, selection)
    .where((eb) => eb("date", "<=", today).or("status", "<>", "pending"))
    .select(["storeId", sql<string>`min(date)`.as("from")])
    .groupBy("storeId");
  const stores = await tx.db
    .selectFrom(perStore.as("totals"))
    .innerJoin("stores as s", "s.id", "totals.storeId")
    .selectAll("totals")
    .select(["s.name", "s.chain", BRANCH.as("branch"), "totals.visits as planned"])
    .orderBy(sql`s.sort_name`)
    .execute();

  const fewStores = stores.length <= TABLE_ROWS;
  return {
    ...merged(null, stores),
    from:
      selection.from ??
      stores.reduce((first, { from }) => (from < first ? from : first), selection.to ?? today),
    to: selection.to ?? today,
    storesVisited: stores.filter(({ done }) => done > 0).length,
    hours: sumOf(stores, (store) => store.minutesInStore) / 60,
    offPlan: sumOf(stores, (store) => store.offPlan),
    unknownTimes: sumOf(stores, (store) => store.unknownTimes),
    statedTimes: sumOf(stores, (store) => store.statedTimes),
    tableBy: fewStores ? ("store" as const) : ("chain" as const),
    table: fewStores ? stores.toSorted(mostPlanned) : byChain(stores),
  };
}
