import { contractOverlaps } from "@shelftrail/domain/api/contracts";
import { notFound } from "@shelftrail/domain/api/problems";
import type { Language } from "@shelftrail/domain/language";
import { termsProblem } from "@shelftrail/domain/rules/contractTerms";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { onViolation } from "../../db/errors";
import { statement, type Tx } from "../../db/transaction";
import { inBatches, mapGently } from "../../jobs/batches";
import { brandChecker } from "../../products/import/sheetBrands";
import { outcomeOf, type ImportContext, type Importer } from "../../sheets/import/importer";
import { KeyIndex } from "../../sheets/import/likeness";
import { Questions } from "../../sheets/import/questions";
import { attempt, RowRefusal, unlessRefused } from "../../sheets/read/sheetRow";
import { loadStores, storeFinder } from "../../stores/import/storeFinder";
import type { ContractRow, ContractValues } from "./contractSheet";
import { askFirstDay, planLine, sharesDays, type Line } from "./planLine";
import { loadTemplates, templateFinder } from "./templateFinder";
import { PERIOD_NAMES, termsReader } from "./termsReader";

const TERMS = "times, per, planned_min, starts_on, ends_on, weekdays, price_cents";

const saveLines = statement(`
  insert into contracts (id, template_id, store_id, ${TERMS})
  select * from json_to_recordset($1) sent (id uuid, "templateId" uuid, "storeId" uuid, times int, per text,
    "plannedMin" int, "startsOn" date, "endsOn" date, weekdays int[], "priceCents" int)
  on conflict (company_id, id) do update set (${TERMS}) = (${TERMS.replace(/\w+/g, "excluded.$&")})`);

const twice = (row: number) => ({
  en: `Row ${row} is already this store's line for this template on those days.`,
  pt: `A linha ${row} já é a desta loja para este modelo nesses dias.`,
});

const shown = (line: Line, language: Language) => ({
  frequency: `${line.times} ${PERIOD_NAMES[line.per][language]}`,
  days: line.weekdays,
  minutes: line.plannedMin,
  price: line.priceCents,
  startsOn: line.startsOn,
  endsOn: line.endsOn,
});

/** Gives a function that finds a row's template, among those of the brand that the sheet was sent for. */
async function templateReader(
  tx: Tx,
  questions: Questions,
  { brandId, templateId }: ImportContext,
) {
  const all = await loadTemplates(tx);
  const templates = new Map(
    [...all].filter(([, template]) => !brandId || template.brandId === brandId),
  );
  if (templateId && !templates.has(templateId)) throw notFound();
  const { check } = await brandChecker(tx, brandId);
  const { find } = templateFinder(templates, questions);
  return ({ template, brand, row }: ContractRow) => {
    check(brand);
    return templates.get((!template && templateId) || find(template, brandId ? "" : brand, row))!;
  };
}

async function planLines(tx: Tx, rows: readonly ContractRow[], context: ImportContext) {
  const { answers, language } = context;
  const { today } = context.actor;
  const questions = new Questions(answers, language);
  const findTemplate = await templateReader(tx, questions, context);
  const findStore = await storeFinder(await loadStores(tx), questions);
  const readTerms = termsReader(rows, questions, today);
  const held = await tx.db.selectFrom("contracts").selectAll().orderBy("startsOn").execute();
  const linesOf = groupBy(held, ({ templateId, storeId }) => templateId + storeId);

  const taken = new KeyIndex<Line & { row: number; of?: string }>();
  const writes: (Line & { templateId: string; storeId: string })[] = [];
  const results = await mapGently(rows, (source) =>
    unlessRefused(source.row, language, () => {
      const { row, notes } = source;
      // Each is tried, so that all questions are asked at once.
      const read = [
        attempt(() => findStore(source.store, row)),
        attempt(() => findTemplate(source)),
        attempt(() => readTerms(source)),
      ] as const;
      const [{ value: store }, { value: template }, { value: stated }] = read;
      if (!store || !template || !stated) throw read.find(({ refusal }) => refusal)?.refusal;

      const pair = template.id + store.id;
      const { line, before, ended } = planLine(stated, linesOf.get(pair) ?? [], today, (changed) =>
        askFirstDay(questions, today, row, changed),
      );
      const fault = termsProblem(line);
      if (fault) throw new RowRefusal(fault.problem.text);
      const earlier = taken
        .get(pair)
        .find(
          (other) =>
            (before && other.of === before.id) || sharesDays(other, line.startsOn, line.endsOn),
        );
      if (earlier) throw new RowRefusal(twice(earlier.row));
      taken.add({ ...line, row, of: before?.id }, [pair]);

      const values = shown(line, language);
      const outcome = outcomeOf(before && shown(before, language), values);
      if (outcome.outcome !== "unchanged")
        for (const each of [ended ?? [], line].flat())
          writes.push({ ...each, templateId: template.id, storeId: store.id });
      return {
        ...outcome,
        row,
        notes,
        values,
        name: store.name,
        code: store.code,
        detail: template.label,
      };
    }),
  );
  return { writes, rows: results, questions };
}

export const contractImporter: Importer<ContractValues> = {
  kind: "contracts",
  thread: "contracts/readSheet",
  prepare: async (rows, context) => async (tx) => {
    // Whoever writes a line holds its template.
    if (!context.dryRun)
      await tx.db.selectFrom("templates").select("id").orderBy("id").forNoKeyUpdate().execute();
    const { writes, ...result } = await planLines(tx, rows, context);
    const batches = context.dryRun ? [] : inBatches(writes);
    for (const [i, batch] of batches.entries()) {
      context.onProgress(i / batches.length);
      await tx
        .run(saveLines, [JSON.stringify(batch)])
        .catch(onViolation("contracts_overlap", contractOverlaps));
    }
    return result;
  },
};
