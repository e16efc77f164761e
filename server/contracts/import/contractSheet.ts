import { contractTerms, type Per } from "@shelftrail/domain/api/contracts";
import { readWeekdays } from "@shelftrail/domain/rules/weekdays";
import { mostly } from "../../sheets/read/columns";
import {
  dayColumnsOf,
  isMarked,
  underAllTitles,
  type DayColumn,
} from "../../sheets/read/dayColumns";
import type { ReadRow, RowOf, SheetReader } from "../../sheets/read/parseSheet";
import { RowRefusal, type CellParser } from "../../sheets/read/sheetRow";
import {
  readStoreReference,
  STORE_REFERENCE_CLUES,
  type StoreReference,
} from "../../stores/import/storeColumns";
import { readFrequency } from "./frequency";
import { readMinutes, TASK_CLUES } from "./taskColumns";

/** Texts are read later, as they may need a question. What is blank stays as it is. */
export interface ContractValues extends Record<
  "template" | "brand" | "days" | "price" | "startsOn" | "endsOn",
  string
> {
  store: StoreReference;
  times?: number;
  per?: Per;
  markedDays: number[];
  minutes?: number;
}
export type ContractRow = ReadRow<ContractValues>;

const COUNTS =
  "visitas, visits, vezes, veces, times, frequência, frecuencia, frequency, freq, qtd visitas, nº visitas, quantidade de visitas, atendimentos";

const countsOf = (periods: string) =>
  COUNTS.split(",")
    .flatMap((count) =>
      periods
        .split(",")
        .flatMap((period) => [
          `${count} ${period}`,
          `${count} por ${period}`,
          `${count} per ${period}`,
          `${count} a ${period}`,
          `${count} al ${period}`,
          `${period} ${count}`,
        ]),
    )
    .join();

const PERIOD_OF_COLUMN = [
  ["timesAWeek", "week"],
  ["timesAFortnight", "fortnight"],
  ["timesAMonth", "month"],
  ["frequency", undefined],
] as const;

const FRACTIONS_OF_A_WEEK: [RegExp, Per][] = [
  [/^0?[.,]50?$/, "fortnight"],
  [/^0?[.,]25$/, "month"],
];

const FREQUENCY: CellParser<NonNullable<ReturnType<typeof readFrequency>>> = {
  parse: readFrequency,
  fix: {
    en: "Write a number of visits, such as 2, 2 a week or 1 a month.",
    pt: "Escreva um número de visitas, como 2, 2 por semana ou 1 por mês.",
  },
};
const NO_VISITS = {
  en: "This row asks for no visits. To end a line, give it a last day.",
  pt: "Esta linha não pede nenhuma visita. Para encerrar uma linha de contrato, informe o último dia.",
};

function readTimes(row: RowOf<"contracts">): Pick<ContractValues, "times" | "per"> {
  const filled = PERIOD_OF_COLUMN.filter(([field]) => row.text(field));
  const [field, titled] = filled.find(([each]) => !/^0([.,]0+)?$/.test(row.text(each))) ?? [];
  if (!field && filled.length > 0) throw new RowRefusal(NO_VISITS);
  if (!field) return {};
  const fraction =
    titled === "week" && FRACTIONS_OF_A_WEEK.find(([text]) => text.test(row.text(field)));
  if (fraction) return { times: 1, per: fraction[1] };

  const read = row.parsed(field, FREQUENCY);
  const inBrackets = readFrequency(/\((.*)\)/.exec(row.title(field))?.[1] ?? "");
  return {
    times: row.checked(field, contractTerms.shape.times, read?.times),
    per: read?.per ?? titled ?? row.parsed("per", FREQUENCY)?.per ?? inBrackets?.per,
  };
}

export const contractSheet: SheetReader<"contracts", ContractValues, DayColumn> = {
  kind: "contracts",
  clues: {
    ...STORE_REFERENCE_CLUES,
    ...TASK_CLUES,
    timesAWeek: { titles: countsOf("semana, semanal, semanais, semanales, sem, week, weekly") },
    timesAFortnight: {
      titles: countsOf("quinzena, quinzenal, quinzenais, quincena, quincenales, fortnight"),
    },
    timesAMonth: { titles: countsOf("mês, mensal, mensais, mensual, mensuales, month, monthly") },
    frequency: {
      titles: COUNTS,
      unless: mostly((text) => text.length > 1 && readWeekdays(text, "and")),
      maybe: "periodicidade, periodicidad",
      starts: "frequência, frecuencia, frequency",
      fits: mostly(readFrequency),
    },
    per: {
      titles: "per, por",
      maybe: "period, período, periodicidade, periodicidad",
      fits: mostly((text) => readFrequency(text)?.per),
    },
    days: {
      titles: "weekdays, dias da semana, días de visita, visit days, dias de atendimento",
      maybe: "days, dias, dia, weekday, dia da semana, frequência, frecuencia, frequency",
      fits: mostly((text) => readWeekdays(text, "and")),
    },
    price: {
      titles: `valor por visita, valor da visita, preço por visita, preço da visita, precio por visita, precio de visita,
        price per visit, price a visit, visit price, rate per visit, fee per visit, custo por visita, costo por visita,
        tarifa por visita, valor unitário, preço unitário, precio unitario, unit price, price, preço, precio, valor, tarifa, rate, fee`,
    },
  },

  reshape: underAllTitles,
  moreColumns: (table) =>
    dayColumnsOf(table).filter(({ weekday, week, date }) => weekday && !week && !date),

  hasEnough: (mapping, columns) =>
    (mapping.code ?? mapping.store) !== undefined &&
    (PERIOD_OF_COLUMN.some(([field]) => field in mapping) ||
      "days" in mapping ||
      "price" in mapping ||
      columns.length > 0),

  readRow: (row, columns) => ({
    store: readStoreReference(row),
    template: row.text("template"),
    brand: row.text("brand"),
    ...readTimes(row),
    days: row.text("days"),
    markedDays: columns.flatMap(({ index, weekday }) =>
      weekday && isMarked(row.column(index)) ? weekday : [],
    ),
    minutes: row.checked("minutes", contractTerms.shape.plannedMin, readMinutes(row)),
    price: row.text("price"),
    startsOn: row.text("startsOn"),
    endsOn: row.text("endsOn"),
  }),
};
