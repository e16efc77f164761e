import { stopPlan } from "@shelftrail/domain/api/routes";
import { endsBeforeStart, REPEAT_WEEKS, type EveryWeeks } from "@shelftrail/domain/api/schedules";
import { weekdayOf } from "@shelftrail/domain/rules/dates";
import { folded } from "@shelftrail/domain/rules/folded";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { nextOccurrence } from "@shelftrail/domain/rules/repeating";
import { readWeekdays } from "@shelftrail/domain/rules/weekdays";
import { readFrequency } from "../../contracts/import/frequency";
import { dateInWords, dateReader } from "../../sheets/import/dateReader";
import type { Questions } from "../../sheets/import/questions";
import { remembered } from "../../sheets/import/remembered";
import { WEEKDAY_NAMES, weekdayReader } from "../../sheets/import/weekdayReader";
import { MINUTES } from "../../sheets/read/cells";
import { quote, RowRefusal } from "../../sheets/read/sheetRow";
import type { RouteRow } from "./routeSheet";
import { RHYTHM_NAMES } from "./words";

export interface Repeated {
  weekday: number;
  everyWeeks: EveryWeeks;
  /** Of the sheet's cycle, from 1. */
  week?: number;
  startsOn?: string;
  endsOn?: string;
}

/** One visit that a row asks for. */
export type When = ({ date: string } | Repeated) & { order?: number; minutes?: number };

const LONGEST_CYCLE = 4;

const NO_DAY = {
  en: "There is no day. Mark one, or write a weekday or a date.",
  pt: "Não há dia. Marque um, ou escreva um dia da semana ou uma data.",
};
const CYCLE_TOO_LONG = {
  en: "Days repeat every 4 weeks at most, so there is no fifth week. Give this visit a date.",
  pt: "Os dias se repetem no máximo a cada 4 semanas, então não há quinta semana. Dê uma data a esta visita.",
};

function hasPassed(date: string) {
  const { en, pt } = dateInWords(date);
  return new RowRefusal({ en: `${en} has passed.`, pt: `${pt} já passou.` }, { isFinal: true });
}

/** A count alone, as in "2x", is of visits a week if the row has that many days. */
function rhythmOf(read: ReturnType<typeof readFrequency>, text: string, days: number) {
  if (!read) return readWeekdays(text, "and") && text.length > 1 ? 1 : undefined;
  const { times, per } = read;
  if (per === "week") return 1;
  if (per) return REPEAT_WEEKS.find((weeks) => weeks * times === (per === "month" ? 4 : 2));
  return times === 1 || times === days || /\D$/.test(text) ? 1 : undefined;
}

/** The fewest rhythms that fall in just these weeks of a cycle. */
function rhythmsOf(
  weeks: readonly number[],
  cycle: number,
): Pick<Repeated, "everyWeeks" | "week">[] {
  const has = (week: number) => weeks.includes(((week - 1) % cycle) + 1);
  if ([1, 2, 3, 4].every(has)) return [{ everyWeeks: 1 }];
  return [1, 2].flatMap((first): ReturnType<typeof rhythmsOf> =>
    has(first) && has(first + 2)
      ? [{ everyWeeks: 2, week: first }]
      : [first, first + 2].filter(has).map((week) => ({ everyWeeks: 4, week })),
  );
}

/** Gives a function that reads when each row's visits are, given what the whole sheet says. */
export function whenReader(rows: readonly RouteRow[], questions: Questions, today: string) {
  const written = rows.flatMap(({ when }) => when);
  const daysOf = weekdayReader(
    written.flatMap(({ days }) => days ?? []),
    questions,
  );
  const dateOf = dateReader(
    [
      ...written.flatMap(({ date, weekday }) => (date ? { date, weekday } : [])),
      ...rows.flatMap(({ startsOn, endsOn }) =>
        [startsOn, endsOn].filter(Boolean).map((date) => ({ date })),
      ),
    ],
    questions,
    today,
  );
  const frequencyOf = remembered(readFrequency);
  const lastWeek = written.reduce(
    (last, { weeks = [] }) => Math.max(last, ...weeks),
    rows[0]?.weeksTitled ?? 0,
  );
  const sheetCycle = lastWeek > 2 ? LONGEST_CYCLE : lastWeek;
  const hasFigures = written.some(({ figure }) => figure && !/^1([.,]0+)?$/.test(figure));

  function statedRhythm({ frequency, row }: RouteRow, days: number) {
    if (!frequency) return undefined;
    const plain = rhythmOf(frequencyOf(frequency), frequency, days);
    const ask = () =>
      questions.ask(`frequency ${folded(frequency)}`, row, () => ({
        kind: "reading",
        text: {
          en: `How often does a day marked ${quote(frequency)} come back?`,
          pt: `Com que frequência se repete um dia marcado como ${quote(frequency)}?`,
        },
        fix: { en: "Write weekly or fortnightly.", pt: "Escreva semanal ou quinzenal." },
        options: REPEAT_WEEKS.map((weeks) => ({
          value: String(weeks),
          label: RHYTHM_NAMES[weeks],
        })),
      }));
    return plain ?? (Number(ask()) as EveryWeeks);
  }

  function workOf({ row, order, minutes }: RouteRow, figure: string | undefined) {
    if (!figure || !hasFigures) return { order, minutes };
    const meaning = questions.ask("figures", row, () => ({
      kind: "reading",
      text: { en: "What are the numbers under the days?", pt: "O que são os números sob os dias?" },
      fix: { en: "Mark visits with X.", pt: "Marque as visitas com X." },
      options: [
        { value: "order", label: { en: "The order of the visits", pt: "A ordem das visitas" } },
        { value: "hours", label: { en: "Hours in the store", pt: "Horas na loja" } },
        { value: "minutes", label: { en: "Minutes in the store", pt: "Minutos na loja" } },
        { value: "marks", label: { en: "Just marks, like X", pt: "Só marcações, como o X" } },
      ],
    }));
    if (meaning === "marks") return { order, minutes };
    if (meaning === "order") return { order: parseFloat(figure.replace(/[,:]/, ".")), minutes };
    const read = MINUTES.parse(
      meaning === "hours" && /^[\d.,]+$/.test(figure) ? `${figure}h` : figure,
    );
    if (stopPlan.shape.plannedMin.safeParse(read).success) return { order, minutes: read };
    throw new RowRefusal({
      en: `${quote(figure)}: ${MINUTES.fix.en}`,
      pt: `${quote(figure)}: ${MINUTES.fix.pt}`,
    });
  }

  function dated(row: RouteRow): When[] {
    const visits = row.when.flatMap(({ date: text, weekday, figure }) => {
      if (!text) return [];
      const date = dateOf(text, row.row);
      if (weekday && weekday !== weekdayOf(date))
        throw new RowRefusal({
          en: `${quote(text)} is not a ${WEEKDAY_NAMES.en[weekday - 1]}. Correct one of the two.`,
          pt: `${quote(text)} não cai em ${WEEKDAY_NAMES.pt[weekday - 1].toLowerCase()}. Corrija um dos dois.`,
        });
      return { date, ...workOf(row, figure) };
    });
    const ahead = visits.filter(({ date }) => date >= today);
    if (visits.length > 0 && ahead.length === 0) throw hasPassed(visits[0].date);
    return ahead;
  }

  function repeated(row: RouteRow): When[] {
    const marks = row.when.flatMap(({ date, weekday, days, weeks, figure }) => {
      const weekdays = date ? [] : weekday ? [weekday] : days ? daysOf(days, row.row) : [];
      return weekdays.map((day) => ({ weekday: day, weeks, figure }));
    });
    if (marks.length === 0) return [];
    const [startsOn, endsOn] = [row.startsOn, row.endsOn].map((text) =>
      text ? dateOf(text, row.row) : undefined,
    );
    if (startsOn && endsOn && endsOn < startsOn) throw new RowRefusal(endsBeforeStart().text);
    const alike = [...groupBy(marks, ({ weekday, figure }) => `${weekday} ${figure}`).values()];
    // Columns for each week show the rhythm themselves.
    const stated = row.weeksTitled ? undefined : statedRhythm(row, alike.length);

    const visits = alike.flatMap((same) => {
      const [{ weekday, figure }] = same;
      const weeks = same.flatMap((mark) => mark.weeks ?? []);
      if (weeks.some((week) => week > LONGEST_CYCLE)) throw new RowRefusal(CYCLE_TOO_LONG);
      const cycle = stated ?? sheetCycle;
      const rhythms =
        weeks.length > 0
          ? rhythmsOf(
              weeks.map((week) => ((week - 1) % cycle) + 1),
              cycle,
            )
          : [{ everyWeeks: stated ?? 1 }];
      return rhythms.map((rhythm) => ({
        ...rhythm,
        weekday,
        startsOn,
        endsOn,
        ...workOf(row, figure),
      }));
    });
    if (!endsOn) return visits;
    const ahead = visits.filter((visit) =>
      nextOccurrence({ ...visit, startsOn: startsOn ?? today, endsOn }, today),
    );
    if (ahead.length === 0) throw hasPassed(endsOn);
    return ahead;
  }

  return (row: RouteRow): When[] => {
    if (row.fault) throw new RowRefusal(row.fault);
    const visits = [...dated(row), ...repeated(row)];
    if (visits.length === 0) throw new RowRefusal(NO_DAY, { isFinal: true });
    return visits;
  };
}
