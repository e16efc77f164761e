import { LIMITS } from "@shelftrail/domain/limits";
import { templateFinder } from "../../contracts/import/templateFinder";
import { mapGently } from "../../jobs/batches";
import type { ImportOrder } from "../../sheets/import/importer";
import type { Questions } from "../../sheets/import/questions";
import { remembered } from "../../sheets/import/remembered";
import { attempt, RowRefusal, type RefusedRow } from "../../sheets/read/sheetRow";
import { storeFinder, type FoundStore } from "../../stores/import/storeFinder";
import { NO_TASK } from "./choices";
import { promoterFinder, type Promoter } from "./promoterFinder";
import type { RouteRow } from "./routeSheet";
import type { StandingPlan } from "./standingPlan";
import { whenReader, type When } from "./whenReader";
import { AND } from "./words";

/** A row once it is known whom, which store and which days it means. */
export interface WantedRow extends Pick<RouteRow, "row" | "notes"> {
  promoter: Promoter;
  store: FoundStore;
  /** Undefined leaves a stop's tasks as they are. */
  templateIds?: string[];
  when: When[];
}

const TOO_MANY_TASKS = {
  en: `A stop has at most ${LIMITS.templatesPerStop} tasks.`,
  pt: `Uma parada tem no máximo ${LIMITS.templatesPerStop} tarefas.`,
};

function taskReader({ templates, days, tasksInWords }: StandingPlan, questions: Questions) {
  const { find, knows } = templateFinder(templates, questions, [NO_TASK]);
  const split = (text: string, separator: string | RegExp) =>
    knows(text) ? [text] : text.split(separator);
  const namesIn = remembered((text) =>
    split(text, AND)
      .flatMap((piece) => split(piece, / ?[,;/|+] ?/))
      .filter(Boolean),
  );
  // So that an export's own words mean the same tasks again, even where templates share a name.
  const exported = new Map(
    days.flatMap(({ promoterId, stops }) =>
      stops.map(({ storeId, templateIds }) => [
        promoterId + storeId + tasksInWords(templateIds),
        templateIds,
      ]),
    ),
  );

  return ({ template, brand, row }: RouteRow, pair: string) => {
    if (!template && !brand) return undefined;
    const names = namesIn(template || brand);
    if (names.length > LIMITS.templatesPerStop) throw new RowRefusal(TOO_MANY_TASKS);
    const ids =
      (!brand && exported.get(pair + template)) ||
      names.map((name) => (template ? find(name, brand, row) : find("", name, row)));
    return [...new Set(ids)].filter((id) => id !== NO_TASK.value);
  };
}

/** Resolves every row, so that all questions are asked at once. */
export async function wantedRows(
  rows: readonly RouteRow[],
  standing: StandingPlan,
  questions: Questions,
  { actor, language }: ImportOrder,
) {
  const findPromoter = promoterFinder(standing.promoters, questions);
  const findStore = await storeFinder(standing.stores, questions);
  const readWhen = whenReader(rows, questions, actor.today);
  const readTasks = taskReader(standing, questions);

  const wanted: WantedRow[] = [];
  const refused: RefusedRow[] = [];
  /** Promoters, stores and pairs of them that a row left out may be about. */
  const inDoubt = new Set<string>();

  await mapGently(rows, (row) => {
    const promoter = attempt(() => findPromoter(row));
    const store = attempt(() => findStore(row.store, row.row));
    const pair = (promoter.value?.id ?? "") + (store.value?.id ?? "");
    const when = attempt(() => readWhen(row));
    const tasks = attempt(() => readTasks(row, pair));
    const refusals = [promoter, store, when, tasks].flatMap(({ refusal }) => refusal ?? []);
    if (promoter.value && store.value && when.value && refusals.length === 0) {
      wanted.push({
        row: row.row,
        notes: row.notes,
        promoter: promoter.value,
        store: store.value,
        when: when.value,
        templateIds: tasks.value,
      });
    } else {
      refused.push(refusals[0].ofRow(row.row, language));
      if (!refusals.some(({ isFinal }) => isFinal)) inDoubt.add(pair);
    }
  });
  return { wanted, refused, inDoubt };
}
