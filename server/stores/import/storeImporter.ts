import { storeHasVisits } from "@shelftrail/domain/api/stores";
import { statement, type Tx } from "../../db/transaction";
import { inBatches, mapGently } from "../../jobs/batches";
import type { ImportContext, Importer, RowResult } from "../../sheets/import/importer";
import { locateAddresses, type Located } from "../../sheets/import/locate";
import { noteSwapped } from "../../sheets/import/swapped";
import { RowRefusal, unlessRefused } from "../../sheets/read/sheetRow";
import { plannedVisits } from "../records";
import { codeKey, matchStores } from "./matchStores";
import { needsLookUp, planStore, type StorePlan } from "./planStore";
import { REMARKS } from "./remarks";
import { saveStores } from "./saveStores";
import type { StoreRow, StoreValues } from "./storeSheet";

/** Looking up an address takes about as long as saving this many stores. */
const SAVES_A_LOOK_UP = 10;

/** Or a file sent twice at once would find no stores both times, and add them twice. */
const oneImportAtATime = statement(
  "select pg_advisory_xact_lock(hashtextextended('store import ' || current_company(), 0))",
);

async function planRows(
  tx: Tx,
  rows: readonly StoreRow[],
  located: Located,
  { actor, language }: ImportContext,
) {
  const matches = await matchStores(tx, rows);
  const closing = rows
    .filter((row) => row.active === false && matches.get(row)?.active)
    .flatMap((row) => matches.get(row)?.id ?? []);
  const planned = await plannedVisits(tx, closing, actor.today);

  const rowOfCode = new Map<string, number>();
  const plans: StorePlan[] = [];
  const results: RowResult[] = await mapGently(rows, (row) =>
    unlessRefused(row.row, language, () => {
      const known = matches.get(row);
      const earlier = row.code && rowOfCode.get(codeKey(row.code));
      const visits = known && planned.get(known.id);
      if (row.repeats && !known) throw new RowRefusal(REMARKS.repeats(row.repeats));
      if (row.code && earlier) throw new RowRefusal(REMARKS.codeRepeated(row.code, earlier));
      if (row.code) rowOfCode.set(codeKey(row.code), row.row);
      if (visits) throw new RowRefusal(storeHasVisits({ visits }).text);

      const plan = planStore(row, known, located);
      plans.push(plan);
      const { name, address, code, chain, lat, lon, pinConfirmed } = plan.store;
      const notes = [...row.notes, ...plan.notes.map((note) => note[language])];
      return {
        row: row.row,
        outcome: plan.outcome,
        name,
        detail: address,
        code,
        chain,
        lat,
        lon,
        pinConfirmed,
        notes,
      };
    }),
  );
  return { plans, results };
}

export const storeImporter: Importer<StoreValues> = {
  kind: "stores",
  thread: "stores/readSheet",
  async prepare(rows, context) {
    const { transact, onProgress, services, dryRun } = context;
    const unvouched = rows.filter(({ pinConfirmed }) => !pinConfirmed);
    for (const row of await noteSwapped(unvouched, context)) row.pinConfirmed = false;

    const unplaced = rows.filter(({ point }) => !point);
    const matches = unplaced.length > 0 ? await transact((tx) => matchStores(tx, rows)) : undefined;
    const addresses = unplaced
      .filter((row) => needsLookUp(row, matches?.get(row)))
      .map(({ address }) => address);

    const lookUps = addresses.length * SAVES_A_LOOK_UP;
    const lookUpShare = lookUps / (lookUps + (dryRun ? 0 : rows.length));
    const located = await locateAddresses(addresses, rows, {
      ...context,
      onProgress: (share) => onProgress(share * lookUpShare),
    });

    return async (tx) => {
      await tx.run(oneImportAtATime);
      const { plans, results } = await planRows(tx, rows, located, context);
      const batches = dryRun
        ? []
        : inBatches(plans.filter(({ outcome, typed }) => outcome !== "unchanged" || typed));
      for (const [i, batch] of batches.entries()) {
        onProgress(lookUpShare + ((1 - lookUpShare) * i) / batches.length);
        await saveStores(tx, batch, services.clock.now());
      }
      return results;
    };
  },
};
