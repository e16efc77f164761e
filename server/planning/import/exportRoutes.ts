import { exportSchedules } from "@shelftrail/domain/api/imports";
import type { Language } from "@shelftrail/domain/language";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { exportHandlers, type ExportColumn } from "../../sheets/export";
import { WEEKDAY_NAMES } from "../../sheets/import/weekdayReader";
import { loadStandingPlan, type StandingPlan } from "./standingPlan";
import { RHYTHM_NAMES } from "./words";

function* rowsByPromoter(
  { promoters, stores, days, tasksInWords }: StandingPlan,
  language: Language,
) {
  const daysOf = groupBy(days, ({ promoterId }) => promoterId);
  for (const { id, name, contact } of promoters.values()) {
    const weekdays = groupBy(daysOf.get(id) ?? [], ({ weekday }) => weekday);
    yield [...weekdays.values()].flatMap((sameWeekday) =>
      sameWeekday
        .flatMap((day) =>
          day.stops.map((stop) => ({ ...day, ...stop, ...stores.get(stop.storeId) })),
        )
        .map((visit, index) => ({
          ...visit,
          promoter: name,
          contact,
          day: WEEKDAY_NAMES[language][visit.weekday - 1],
          rhythm: RHYTHM_NAMES[visit.everyWeeks][language],
          order: index + 1,
          tasks: tasksInWords(visit.templateIds),
        })),
    );
  }
}

type Row = ReturnType<typeof rowsByPromoter> extends Generator<(infer Each)[]> ? Each : never;

const COLUMNS: ExportColumn<Row>[] = [
  { field: "promoter", en: "Promoter", pt: "Promotor", width: 26 },
  { field: "contact", en: "E-mail or phone", pt: "E-mail ou telefone", width: 30 },
  { field: "day", en: "Weekday", pt: "Dia da semana" },
  { field: "order", en: "Order", pt: "Ordem", width: 8 },
  { field: "code", en: "Store code", pt: "Código da loja" },
  { field: "name", en: "Store name", pt: "Nome da loja", width: 36 },
  { field: "chain", en: "Chain", pt: "Rede", width: 20 },
  { field: "address", en: "Address", pt: "Endereço", width: 44 },
  { field: "plannedMin", en: "Minutes", pt: "Minutos", width: 10 },
  { field: "tasks", en: "Tasks", pt: "Tarefas", width: 36 },
  { field: "rhythm", en: "Repeats", pt: "Repete", width: 18 },
  { field: "startsOn", en: "First day", pt: "Primeiro dia", kind: "day" },
  { field: "endsOn", en: "Last day", pt: "Último dia", kind: "day" },
  { field: "storeId", en: "Shelftrail ID", pt: "ID Shelftrail", width: 38 },
];

export const routeExports = exportHandlers(exportSchedules, {
  name: { en: "Route sheet", pt: "Roteiros" },
  columns: COLUMNS,
  batches: async ({ transact, actor, language }) =>
    rowsByPromoter(await transact((tx) => loadStandingPlan(tx, actor.today)), language),
});
