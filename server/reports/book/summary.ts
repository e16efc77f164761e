import { sumOf } from "@shelftrail/domain/rules/sum";
import { sql } from "kysely";
import type { Tx } from "../../db/transaction";
import { visitsMatching, type Selection } from "../matching";

const TABLE_ROWS = 18;

interface Tally {
  name: string | null;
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
  const perStore = visitsMatching(tx, selection)
    .where((eb) => eb("v.date", "<=", today).or("v.status", "<>", "pending"))
    .select([
      "v.storeId",
      sql<number>`count(*)`.as("planned"),
      sql<number>`count(*) filter (where v.status = 'done')`.as("done"),
      sql<number>`sum(greatest(0, date_part('epoch', v.check_out_at - v.check_in_at))) / 3600`.as(
        "hours",
      ),
      sql<string>`min(v.date)`.as("from"),
    ])
    .groupBy("v.storeId");
  const stores = await tx.db
    .selectFrom(perStore.as("counted"))
    .innerJoin("stores as s", "s.id", "counted.storeId")
    .select(["s.name", "s.chain", "planned", "done", "counted.hours", "from"])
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
    hours: sumOf(stores, (store) => store.hours),
    tableBy: fewStores ? ("store" as const) : ("chain" as const),
    table: fewStores ? stores.toSorted(mostPlanned) : byChain(stores),
  };
}
