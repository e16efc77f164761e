import { setImmediate as letOthersRun } from "node:timers/promises";
import type { StopPlan } from "@shelftrail/domain/api/routes";
import type { Translated } from "@shelftrail/domain/language";
import { LIMITS } from "@shelftrail/domain/limits";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { mapGently } from "../../jobs/batches";
import type { Planning } from "../../routes/held";
import { sameStops } from "../../routes/plan";
import type { ImportContext } from "../../sheets/import/importer";
import { Questions } from "../../sheets/import/questions";
import { askDefaultTasks, askToClear, askToRemove } from "./choices";
import { cycleReader } from "./cycle";
import { loadDatedDays } from "./datedDays";
import { mergePlan, overfullDays, type MergedDay, type Visit } from "./mergePlan";
import type { Promoter } from "./promoterFinder";
import type { RouteRow } from "./routeSheet";
import { loadStandingPlan } from "./standingPlan";
import { wantedRows, type WantedRow } from "./wantedRows";

export interface PromoterPlan {
  promoter: Promoter;
  days: MergedDay[];
  /** Rows that were understood, and that the plan cannot take. */
  refused: Map<WantedRow, Translated>;
}

const tooFull = ({ name }: Promoter) => ({
  en: `${name} would have more than ${LIMITS.stopsPerRoute} stops on one day, or more than ${LIMITS.templatesPerStop} tasks at one stop. Move some to another day or promoter.`,
  pt: `${name} ficaria com mais de ${LIMITS.stopsPerRoute} paradas em um dia, ou mais de ${LIMITS.templatesPerStop} tarefas em uma parada. Passe algumas para outro dia ou promotor.`,
});

const dayIsFixed = ({ name }: Promoter) => ({
  en: `${name}'s day is already published, or is part of a cover. Change it in Routes.`,
  pt: `O dia de ${name} já foi publicado ou faz parte de uma cobertura. Altere-o em Roteiros.`,
});

/** `map`, with other requests served between one promoter and the next. */
export async function eachPromoter<Item, Result>(
  items: readonly Item[],
  work: (item: Item) => Result,
) {
  const results: Result[] = [];
  for (const item of items) results.push(await letOthersRun(work(item)));
  return results;
}

export const isChanged = ({ held, stops }: MergedDay) => !held.id || !sameStops(held.stops, stops);

/** What a route sheet makes of the plans of the promoters in it. */
export async function planSheet(
  planning: Planning,
  rows: readonly RouteRow[],
  context: ImportContext,
) {
  const { tx, today } = planning;
  const questions = new Questions(context.answers, context.language);
  const standing = await loadStandingPlan(tx, today);
  const { wanted, refused, inDoubt } = await wantedRows(rows, standing, questions, context);
  const dated = await loadDatedDays(planning, wanted);
  const nextDate = cycleReader(wanted, standing, questions, today);

  const visits = await mapGently(wanted, (row) =>
    row.when.map((when): Visit => {
      if ("date" in when) return { ...when, row, isBounded: false };
      return {
        ...when,
        row,
        date: nextDate(row, when),
        isBounded: Boolean(when.startsOn ?? when.endsOn),
      };
    }),
  );
  const visitsOf = groupBy(visits.flat(), ({ row }) => row.promoter);
  const daysOf = groupBy(standing.days, ({ promoterId }) => promoterId);
  const repeaters = new Set(
    [...visitsOf].flatMap(([{ id }, theirs]) =>
      theirs.some(({ everyWeeks }) => everyWeeks) ? id : [],
    ),
  );

  // By promoter and store, and by store alone where the sheet takes it from its promoter.
  const listed = new Set(wanted.map(({ promoter, store }) => promoter.id + store.id));
  const origins = new Map<string, StopPlan>();
  for (const { promoterId, stops } of standing.days.filter((day) =>
    repeaters.has(day.promoterId),
  )) {
    for (const stop of stops) {
      const pair = promoterId + stop.storeId;
      origins.set(listed.has(pair) ? pair : stop.storeId, stop);
    }
  }

  function planFor(
    promoter: Promoter,
    onlyAdds: boolean,
    leftOut: PromoterPlan["refused"] = new Map(),
  ): PromoterPlan {
    const { id } = promoter;
    const theirs = visitsOf.get(promoter) ?? [];
    const repeating = repeaters.has(id) || theirs.length === 0 ? daysOf.get(id) : [];
    const unplaced = new Set([...leftOut.keys()].map(({ store }) => store.id));
    const days = mergePlan(
      [...(repeating ?? []), ...(dated.of.get(id) ?? [])],
      theirs.filter(({ row }) => !leftOut.has(row)),
      {
        onlyAdds,
        tasksInWords: standing.tasksInWords,
        defaultTasks: () => askDefaultTasks(questions, standing.templates),
        spares: ({ storeId }) =>
          onlyAdds ||
          unplaced.has(storeId) ||
          [id, storeId, id + storeId].some((key) => inDoubt.has(key)),
        movedFrom: (storeId) =>
          origins.get(id + storeId) ?? (onlyAdds ? undefined : origins.get(storeId)),
      },
    );
    const rowsOn = (some: MergedDay[], why: Translated) =>
      some.flatMap(({ calls }) =>
        calls.flatMap((call) => call.visits.map(({ row }) => [row, why] as const)),
      );
    const more = [
      ...rowsOn(overfullDays(days), tooFull(promoter)),
      ...rowsOn(
        days.filter((day) => dated.fixed.has(day.held) && isChanged(day)),
        dayIsFixed(promoter),
      ),
    ];
    return more.length > 0
      ? planFor(promoter, onlyAdds, new Map([...leftOut, ...more]))
      : { promoter, days, refused: leftOut };
  }

  const planAll = (onlyAdds: boolean) =>
    eachPromoter([...visitsOf.keys()], (promoter) => planFor(promoter, onlyAdds));
  let plans = await planAll(false);
  const takesAway = ({ removed, calls }: MergedDay) =>
    removed.length > 0 ||
    calls.some(({ was, stop }) =>
      was?.templateIds.some((task) => !stop.templateIds.includes(task)),
    );
  // A row of which nothing could be read may be any visit.
  const assumed = context.unreadRows > 0 ? "keep" : "remove";
  const onlyAdds =
    plans.some(({ days }) => days.some(takesAway)) && !askToRemove(questions, assumed);
  if (onlyAdds) plans = await planAll(true);

  const absent = [...standing.promoters.values()].filter(
    (promoter) => daysOf.has(promoter.id) && !visitsOf.has(promoter),
  );
  if (repeaters.size > 0 && absent.length > 0 && askToClear(questions, absent))
    plans = plans.concat(absent.map((promoter) => planFor(promoter, false)));

  return { plans, onlyAdds, refused, questions, standing };
}

export type SheetPlan = Awaited<ReturnType<typeof planSheet>>;
