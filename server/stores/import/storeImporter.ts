import { NEW_RECORD } from "@shelftrail/domain/api/imports";
import { storeHasVisits } from "@shelftrail/domain/api/stores";
import { chainKey } from "@shelftrail/domain/rules/storeKeys";
import type { Tx } from "../../db/transaction";
import { inBatches, mapGently } from "../../jobs/batches";
import { isRefused, type ImportContext, type Importer } from "../../sheets/import/importer";
import { doubtfulPoints } from "../../sheets/import/judgePoints";
import { locateAddresses, type Located } from "../../sheets/import/locate";
import { Questions } from "../../sheets/import/questions";
import { inLanguage, RowRefusal, unlessRefused } from "../../sheets/read/sheetRow";
import { plannedVisits } from "../records";
import { knownStores, type KnownStore } from "./knownStores";
import { fullCode, matchStores } from "./matchStores";
import { needsLookUp, newPoint, planStore, type StorePlan } from "./planStore";
import { REMARKS, sameOrNew } from "./remarks";
import { saveStores } from "./saveStores";
import type { StoreRow, StoreValues } from "./storeSheet";

/** Looking up an address takes about as long as saving this many stores. */
const SAVES_A_LOOK_UP = 10;

/** Each row with the store that it means, if any. Where that is unclear, the user says. */
async function pairRows(
  rows: readonly StoreRow[],
  stores: readonly KnownStore[],
  { answers, language }: ImportContext,
) {
  const matching = await matchStores(rows, stores);
  const questions = new Questions(answers, language);
  const pairs = await mapGently(rows, (row) =>
    unlessRefused(row.row, language, () => {
      const candidates = matching.candidatesOf.get(row);
      if (candidates) {
        const codeIsFree =
          !row.code || candidates.every((store) => fullCode(store) !== fullCode(row));
        const answer = questions.ask(`${row.row} ${row.name}`, row.row, () =>
          sameOrNew(row, candidates, codeIsFree),
        );
        matching.claim(
          row,
          candidates.find(({ id }) => id === answer),
        );
        if (answer !== NEW_RECORD && !matching.storeOf.has(row))
          throw new RowRefusal(REMARKS.storeTaken);
      }
      const known = matching.storeOf.get(row);
      if (row.repeats && !known) throw new RowRefusal(REMARKS.repeats(row.repeats));
      return { source: row, known };
    }),
  );
  return {
    questions,
    refused: pairs.filter(isRefused),
    pairs: pairs.flatMap((pair) => (isRefused(pair) ? [] : pair)),
  };
}

/** Gives each chain the spelling that it has already, or else its first in the sheet. */
function chainSpeller(stores: readonly KnownStore[]) {
  const spellings = new Map(
    [...new Set(stores.map(({ chain }) => chain))].map((chain) => [chainKey(chain), chain]),
  );
  return (chain: StoreRow["chain"]) => {
    const key = chainKey(chain);
    if (!spellings.has(key)) spellings.set(key, chain ?? null);
    return key ? spellings.get(key) : chain;
  };
}

type Doubts = Awaited<ReturnType<typeof doubtfulPoints>>;

async function planRows(
  tx: Tx,
  rows: readonly StoreRow[],
  { located, doubts }: { located: Located; doubts: Doubts },
  context: ImportContext,
) {
  const { actor, language, dryRun } = context;
  const stores = await knownStores(tx, { toChange: !dryRun });
  const { pairs, refused, questions } = await pairRows(rows, stores, context);
  const closing = pairs.flatMap(({ source, known }) =>
    source.active === false && known?.active ? known.id : [],
  );
  const planned = await plannedVisits(tx, closing, actor.today);
  const spell = chainSpeller(stores);
  const rowOf = new Map(pairs.map(({ source, known }) => [known, source.row]));
  const codeHolders = new Map(
    await mapGently(stores, (store) => [fullCode(store), rowOf.get(store) ?? store.name] as const),
  );

  const plans: StorePlan[] = [];
  const results = await mapGently(pairs, ({ source, known }) =>
    unlessRefused(source.row, language, () => {
      const { row, pinConfirmed } = source;
      const visits = known && planned.get(known.id);
      if (visits) throw new RowRefusal(storeHasVisits({ visits }).text);
      const doubt = newPoint(source, known) && doubts.get(row);
      const read = { ...source, chain: spell(source.chain), pinConfirmed: !doubt && pinConfirmed };
      const plan = planStore(read, known, located);
      const { store, outcome, changes, note } = plan;

      const code = fullCode(store);
      if (store.code && code !== (known && fullCode(known))) {
        const holder = codeHolders.get(code);
        if (holder) throw new RowRefusal(REMARKS.codeTaken(store.code, holder));
        codeHolders.set(code, row);
      }
      plans.push(plan);
      return {
        row,
        outcome,
        changes,
        name: store.name,
        detail: store.address,
        code: store.code,
        chain: store.chain,
        values: { hours: store.hours },
        lat: store.lat,
        lon: store.lon,
        pinConfirmed: store.pinConfirmed,
        notes: [source.notes, doubt ?? [], note ? inLanguage(note, language) : []].flat(),
      };
    }),
  );
  return { plans, questions, rows: [...results, ...refused] };
}

async function addressesToLookUp(rows: readonly StoreRow[], context: ImportContext) {
  const addressed = rows.filter(({ address }) => address);
  if (addressed.length === 0) return [];
  const stores = await context.transact((tx) => knownStores(tx, { toChange: false }));
  const mayNeedAny =
    addressed.some(({ point }) => !point) ||
    stores.some(({ pinSource }) => pinSource === "address");
  const pairs = mayNeedAny ? (await pairRows(rows, stores, context)).pairs : [];
  return pairs.flatMap(({ source, known }) => (needsLookUp(source, known) ? source.address : []));
}

export const storeImporter: Importer<StoreValues> = {
  kind: "stores",
  thread: "stores/readSheet",
  async prepare(rows, context) {
    const { onProgress, services, dryRun } = context;
    const unvouched = rows.filter(({ pinConfirmed }) => !pinConfirmed);
    const doubts = await doubtfulPoints(unvouched, context);
    const addresses = await addressesToLookUp(rows, context);

    const lookUps = addresses.length * SAVES_A_LOOK_UP;
    const lookUpShare = lookUps / (lookUps + (dryRun ? 0 : rows.length));
    const sound = rows.filter(({ row }) => !doubts.has(row));
    const located = await locateAddresses(addresses, sound, {
      ...context,
      onProgress: (share) => onProgress(share * lookUpShare),
    });

    return async (tx) => {
      const { plans, ...result } = await planRows(tx, rows, { located, doubts }, context);
      const batches = dryRun
        ? []
        : inBatches(plans.filter(({ outcome, typed }) => outcome !== "unchanged" || typed));
      for (const [i, batch] of batches.entries()) {
        onProgress(lookUpShare + ((1 - lookUpShare) * i) / batches.length);
        await saveStores(tx, batch, services.clock.now());
      }
      return result;
    };
  },
};
