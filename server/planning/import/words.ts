import type { EveryWeeks } from "@shelftrail/domain/api/schedules";
import type { Language, Translated } from "@shelftrail/domain/language";
import { weekdayOf } from "@shelftrail/domain/rules/dates";
import { dateInWords } from "../../sheets/import/dateReader";
import { remembered } from "../../sheets/import/remembered";
import { WEEKDAY_NAMES } from "../../sheets/import/weekdayReader";

export const RHYTHM_NAMES: Record<EveryWeeks, Translated> = {
  1: { en: "Weekly", pt: "Semanal" },
  2: { en: "Every 2 weeks", pt: "A cada 2 semanas" },
  4: { en: "Every 4 weeks", pt: "A cada 4 semanas" },
};

/** A day of a plan: the next date on which it falls, and how often it comes back, if it does. */
export interface Occasion {
  date: string;
  everyWeeks?: EveryWeeks;
}

export function occasionWriter(language: Language) {
  const dated = remembered((date) => dateInWords(date)[language]);
  const weekday = (date: string) => WEEKDAY_NAMES[language][weekdayOf(date) - 1].slice(0, 3);
  const from = { en: "from", pt: "desde" }[language];
  const rank = ({ date, everyWeeks }: Occasion) =>
    everyWeeks === 1 ? `0${weekdayOf(date)}` : date;

  function one({ date, everyWeeks }: Occasion) {
    if (!everyWeeks) return dated(date);
    const rhythm = RHYTHM_NAMES[everyWeeks][language].toLowerCase();
    return everyWeeks === 1 ? weekday(date) : `${weekday(date)} (${rhythm} ${from} ${dated(date)})`;
  }
  return (occasions: readonly Occasion[]) =>
    occasions
      .toSorted((a, b) => (rank(a) < rank(b) ? -1 : 1))
      .map(one)
      .join(", ");
}

/** Joins the names of a stop's tasks. */
export const AND = " + ";
