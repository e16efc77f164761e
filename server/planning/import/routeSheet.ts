import { weekdayTwice } from "@shelftrail/domain/api/importProblems";
import { stopPlan } from "@shelftrail/domain/api/routes";
import type { Translated } from "@shelftrail/domain/language";
import { folded } from "@shelftrail/domain/rules/folded";
import { readWeekdays } from "@shelftrail/domain/rules/weekdays";
import { readMinutes, TASK_CLUES } from "../../contracts/import/taskColumns";
import { wholeNumber } from "../../sheets/read/cells";
import { mostly, pairedTitles } from "../../sheets/read/columns";
import { looksLikeDate } from "../../sheets/read/dates";
import {
  dayColumnsOf,
  isFigure,
  isMarked,
  markIn,
  underAllTitles,
  type DayColumn,
} from "../../sheets/read/dayColumns";
import type { ReadRow, RowOf, SheetReader } from "../../sheets/read/parseSheet";
import { EMAIL_CLUES } from "../../sheets/read/personColumns";
import { attempt, type CellParser } from "../../sheets/read/sheetRow";
import {
  readStoreReference,
  STORE_REFERENCE_CLUES,
  type StoreReference,
} from "../../stores/import/storeColumns";

/** One thing that a row says about when its store is visited. Texts are read later, as they may need a question. */
interface WrittenDay {
  weekday?: number;
  days?: string;
  date?: string;
  weeks?: number[];
  /** A number that stands in a weekday's column in place of an X. */
  figure?: string;
}

export interface RouteValues extends Record<
  "promoter" | "contact" | "frequency" | "template" | "brand" | "startsOn" | "endsOn",
  string
> {
  store: StoreReference;
  when: WrittenDay[];
  /** The last week that has columns of its own, or 0. */
  weeksTitled: number;
  order?: number;
  minutes?: number;
  /** Why the row is left out. It still tells whose visit must not be taken off the plan. */
  fault?: Translated;
}
export type RouteRow = ReadRow<RouteValues>;
type Row = RowOf<"schedules">;

const PROMOTER_WORDS = `promoter, promotor, promotora, promotores, repositor, repositora, merchandiser, mercaderista,
  reponedor, promovendedor, colaborador, funcionário, empleado, employee, vendedor, representative, rep`;

const ofAPromoter = (words: string) => pairedTitles(words, PROMOTER_WORDS);

const ORDER: CellParser<number> = {
  parse: (text) => (/^0([.,]0)?$/.test(text) ? 0 : wholeNumber(text, "[ºª°oa]|st|nd|rd|th")),
  fix: { en: "Write a whole number, such as 1.", pt: "Escreva um número inteiro, como 1." },
};

const WEEK_WORDS: [RegExp, string][] = [
  [/^(a|impar(es)?|odd)$/, "1 3"],
  [/^(b|par(es)?|even)$/, "2 4"],
  [/^(tod[ao]s|all)$/, "1 2 3 4"],
];

const WEEKS: CellParser<number[]> = {
  parse(text) {
    const bare = folded(text)
      .replace(/\b(semanas?|sem|weeks?)\b|\b[sw](?=\d)|[ªº°]|[.,]0\b/g, "")
      .trim();
    const listed = WEEK_WORDS.find(([word]) => word.test(bare))?.[1] ?? bare;
    return /^[1-4](([ ,;/+&]|\b(e|y|and)\b)+[1-4])*$/.test(listed)
      ? listed.match(/\d/g)?.map(Number)
      : undefined;
  },
  fix: {
    en: "Write weeks of the cycle from 1 to 4, such as 1, 3.",
    pt: "Escreva semanas do ciclo, de 1 a 4, como 1, 3.",
  },
};

function readWhen(row: Row, columns: readonly DayColumn[]): WrittenDay[] {
  const texts = [row.text("date"), row.text("days")];
  const date = texts.find((text) => /\d/.test(text) && looksLikeDate(text));
  if (date) {
    const days = readWeekdays(row.text("days"), "and");
    return [{ date, weekday: days?.length === 1 ? days[0] : undefined }];
  }
  if (texts[0] && !readWeekdays(texts[0], "and")) return [{ date: texts[0] }];

  const days = texts[1] || texts[0];
  const weeks = row.parsed("week", WEEKS);
  const marked = columns.flatMap(({ index, week, ...day }): WrittenDay | [] => {
    const { text } = row.column(index);
    const ofWeek = { weeks: week ? [week] : weeks };
    if (markIn(text) === false) return [];
    if (!day.weekday && !day.date) return { ...ofWeek, days: markIn(text) ? days : text };
    return isMarked(row.column(index))
      ? { ...day, ...ofWeek, figure: isFigure(text) ? text : undefined }
      : [];
  });
  const hasWeekColumns = columns.some(({ weekday, date }) => !weekday && !date);
  return marked.length > 0 || !days || hasWeekColumns ? marked : [{ days, weeks }];
}

export const routeSheet: SheetReader<"schedules", RouteValues, DayColumn> = {
  kind: "schedules",
  clues: {
    promoter: {
      titles: `${ofAPromoter("name, nome, nombre")}, ${PROMOTER_WORDS}`,
      maybe: "responsável, responsable, usuário, user, assignee, pessoa, nome, nombre, name",
    },
    email: {
      ...EMAIL_CLUES,
      titles: `${ofAPromoter("e-mail, correo, phone, telefone, celular")}, e-mail or phone, e-mail ou telefone, ${EMAIL_CLUES.titles}`,
    },
    ...STORE_REFERENCE_CLUES,
    days: {
      titles: `weekday, weekdays, day of week, dia da semana, dias da semana, día de visita, días de visita, visit day,
        visit days, dias de atendimento, dia de atendimento, day, days, dia, dias`,
      maybe: "frequência, frecuencia, frequency, roteiro, rutero, escala, visitas",
      starts: "dia, dias, day, days",
      fits: mostly(
        (text) =>
          text.length > 1 && !/^d(iari|aily)/.test(folded(text)) && readWeekdays(text, "and"),
      ),
    },
    date: {
      titles: "visit date, data da visita, fecha de visita, date, data, fecha",
      maybe:
        "data prevista, data planejada, data do roteiro, fecha programada, planned date, quando, when",
      fits: mostly(looksLikeDate),
    },
    week: { titles: "week, weeks, semana, semanas, semana do mês, semana do ciclo, week of cycle" },
    frequency: {
      titles:
        "repeats, repeat, repete, repetição, periodicidade, periodicidad, recorrência, recurrence, rhythm",
      maybe: "every, ciclo, cycle, cada, frequência, frecuencia, frequency, freq",
      starts: "frequência, frecuencia, frequency, periodicidade",
    },
    everyWeeks: {
      titles: "every weeks, every n weeks, a cada semanas, cada semanas, intervalo em semanas",
    },
    order: {
      titles: `order, ordem, orden, sequence, sequência, secuencia, seq, stop, parada, ordem de visita, orden de visita,
        visit order, stop order, posição`,
    },
    ...TASK_CLUES,
  },

  reshape: underAllTitles,

  moreColumns(table) {
    const columns = dayColumnsOf(table);
    const meanings = columns.map(({ weekday, week, date }) => [weekday, week, date].join());
    const again = columns.find((_, i) => meanings.indexOf(meanings[i]) < i);
    if (again) throw weekdayTwice({ title: table.titles[again.index] });
    return columns;
  },

  hasEnough: ({ promoter, email, code, store, days, date }, columns) =>
    (promoter ?? email) !== undefined &&
    (code ?? store) !== undefined &&
    ((days ?? date) !== undefined || columns.length > 0),

  readRow(row, columns) {
    const everyWeeks = row.text("everyWeeks").replace(/^(\d)([.,]0)?$/, "every $1 weeks");
    const texts = {
      promoter: row.text("promoter"),
      contact: row.text("email"),
      store: readStoreReference(row),
      frequency: everyWeeks || row.text("frequency"),
      template: row.text("template"),
      brand: row.text("brand"),
      startsOn: row.text("startsOn"),
      endsOn: row.text("endsOn"),
      weeksTitled: Math.max(0, ...columns.map(({ week = 0 }) => week)),
    };
    const { value, refusal } = attempt(() => ({
      when: readWhen(row, columns),
      order: row.parsed("order", ORDER),
      minutes: row.checked("minutes", stopPlan.shape.plannedMin, readMinutes(row)),
    }));
    return { ...texts, when: [], ...value, fault: refusal?.text };
  },
};
