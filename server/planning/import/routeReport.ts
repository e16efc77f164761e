import type { Removal } from "@shelftrail/domain/api/imports";
import type { StopPlan } from "@shelftrail/domain/api/routes";
import type { Language } from "@shelftrail/domain/language";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { sameStop } from "../../routes/plan";
import {
  outcomeOf,
  type ImportResult,
  type RowResult,
  type Shown,
} from "../../sheets/import/importer";
import { inLanguage } from "../../sheets/read/sheetRow";
import { eachPromoter, type PromoterPlan, type SheetPlan } from "./planSheet";
import { occasionWriter } from "./words";

const sparedNote = (name: string, count: number) =>
  ({
    kind: "plan_kept",
    en: `Visits of ${name} that are not in the sheet stay (${count}), since a row that is left out may mean them.`,
    pt: `As visitas de ${name} que não constam da planilha ficam (${count}), pois uma linha que ficou de fora pode se referir a elas.`,
  }) as const;

/** What becomes of each row, and what is taken off the plan. */
export async function routeReport(plan: SheetPlan, language: Language): Promise<ImportResult> {
  const { stores, tasksInWords } = plan.standing;
  const inWords = occasionWriter(language);
  const rows: RowResult[] = [...plan.refused];
  const removals: Removal[] = [];

  /** Each different value once, for a row whose days differ. */
  const across = <Item>(items: readonly Item[], valueOf: (item: Item) => string | number) =>
    [...new Set(items.map(valueOf))].join(" / ") || null;
  const workOf = (stops: readonly StopPlan[]): Shown => ({
    minutes: across(stops, ({ plannedMin }) => plannedMin),
    template: across(stops, ({ templateIds }) => tasksInWords(templateIds)),
  });

  function report({ promoter, days, refused }: PromoterPlan) {
    for (const [{ row }, why] of refused) rows.push({ row, problem: why[language] });
    const gone = days.flatMap(({ held, removed }) => removed.map((stop) => ({ held, stop })));
    for (const { held, stop } of gone)
      removals.push({
        name: stores.get(stop.storeId)?.name ?? "",
        detail: `${promoter.name} · ${inWords([held])}`,
      });

    const placed = days.flatMap(({ held, calls, stops }) => {
      const kept = calls.flatMap(({ was, stop }) =>
        was ? { was, from: held.stops.indexOf(was), to: stops.indexOf(stop) } : [],
      );
      // Only a change among the stops that stay is a new order.
      const moved = kept.filter((a) => kept.some((b) => a.from < b.from !== a.to < b.to));
      return calls.flatMap(({ visits, was, stop }) =>
        visits.map(({ row }) => ({
          row,
          held,
          was,
          stop,
          move: moved.find((each) => each.was === was),
        })),
      );
    });
    const byRow = [...groupBy(placed, ({ row }) => row)].sort(([a], [b]) => a.row - b.row);
    const rowsOfStore = groupBy(byRow, ([{ store }]) => store.id);
    const goneFrom = groupBy(gone, ({ stop }) => stop.storeId);
    const spared = plan.onlyAdds ? 0 : days.flatMap((day) => day.spared).length;

    for (const [i, [{ row, store, notes }, places]] of byRow.entries()) {
      const stayed = places.flatMap(({ held, was }) => (was ? { held, stop: was } : []));
      const answersForGone =
        stayed.length < places.length || rowsOfStore.get(store.id)?.length === 1;
      const former = [...stayed, ...((answersForGone && goneFrom.get(store.id)) || [])];
      const moves = places.flatMap(({ move }) => move ?? []);
      const shown = (some: typeof former, end: "from" | "to") => ({
        days: inWords(some.map(({ held }) => held)),
        ...workOf(some.map(({ stop }) => stop)),
        order: across(moves, (move) => move[end] + 1),
      });
      const after = shown(places, "to");
      const { outcome, changes } = outcomeOf(
        former.length > 0 ? shown(former, "from") : undefined,
        after,
      );
      const differs = places.some(({ was, stop }) => !was || !sameStop(was, stop));
      rows.push({
        row,
        outcome: outcome === "unchanged" && differs ? "updated" : outcome,
        changes,
        name: store.name,
        detail: promoter.name,
        code: store.code,
        values: { days: after.days, ...workOf(places.map(({ stop }) => stop)) },
        notes:
          i === 0 && spared > 0
            ? [...notes, inLanguage(sparedNote(promoter.name, spared), language)]
            : notes,
      });
    }
  }

  await eachPromoter(plan.plans, report);
  return { rows, removals, questions: plan.questions };
}
