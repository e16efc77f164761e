import type { Translated } from "@shelftrail/domain/language";
import { folded } from "@shelftrail/domain/rules/folded";
import { readWeekdays, WEEKDAYS } from "@shelftrail/domain/rules/weekdays";
import { quote } from "../read/sheetRow";
import type { Questions } from "./questions";
import { remembered } from "./remembered";

export const WEEKDAY_NAMES: Translated<string[]> = {
  en: ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"],
  pt: ["Segunda", "Terça", "Quarta", "Quinta", "Sexta", "Sábado", "Domingo"],
};

const inWords = (days: readonly number[]): Translated => ({
  en: days.map((day) => WEEKDAY_NAMES.en[day - 1]).join(", "),
  pt: days.map((day) => WEEKDAY_NAMES.pt[day - 1]).join(", "),
});

const BY_NAME = {
  en: "Write days by name, such as Mon/Wed/Fri or Mon to Fri.",
  pt: "Escreva os dias pelo nome, como seg/qua/sex ou seg a sex.",
};
const NUMBERED = /^[1-7]([.,]0|([ ,;/]+[1-7])*)$/;

/** Gives a function that reads one of a sheet's cells of weekdays, and asks about any that is not plain. */
export function weekdayReader(texts: readonly string[], questions: Questions) {
  const readingsOf = remembered((text) => ({
    and: readWeekdays(text, "and"),
    through: readWeekdays(text, "through"),
  }));
  /** Twice a week is written "MA-VI", with the two days at most three apart. */
  function isDashedList(text: string) {
    const { and = [], through = [] } = readingsOf(text);
    return text.includes("-") && and.length > 1 && through.length <= 4;
  }
  const dashesList = [...new Set(texts)].some(isDashedList);

  function numbered(text: string, row: number) {
    const fromMonday = text.match(/[1-7]/g)?.map(Number) ?? [];
    const fromSunday = fromMonday.map((day) => day - 1 || 7);
    const first = questions.ask("numbered days", row, () => ({
      kind: "reading",
      text: {
        en: `Days are written as numbers. What does ${quote(text)} mean?`,
        pt: `Os dias estão escritos como números. O que significa ${quote(text)}?`,
      },
      fix: BY_NAME,
      options: [
        { value: "monday", label: inWords(fromMonday) },
        { value: "sunday", label: inWords(fromSunday) },
      ],
    }));
    return first === "monday" ? fromMonday : fromSunday;
  }

  function unknown(text: string, row: number) {
    const day = questions.ask(`days ${folded(text)}`, row, () => ({
      kind: "reading",
      text: {
        en: `${quote(text)} is not a known day.`,
        pt: `${quote(text)} não é um dia conhecido.`,
      },
      fix: BY_NAME,
      options: WEEKDAYS.map((each) => ({ value: String(each), label: inWords([each]) })),
    }));
    return [Number(day)];
  }

  return (text: string, row: number): number[] => {
    const { and, through } = readingsOf(text);
    if (!and || !through) return NUMBERED.test(text) ? numbered(text, row) : unknown(text, row);
    if (and.length === through.length) return and;
    const isWorkingWeek = !dashesList && and[0] === 1 && and[1] >= 5 && through.includes(2);
    const reading = questions.ask(`days ${folded(text)}`, row, () => ({
      kind: "reading",
      text: { en: `Which days are ${quote(text)}?`, pt: `Quais dias são ${quote(text)}?` },
      fix: BY_NAME,
      options: [
        { value: "and", label: inWords(and) },
        { value: "through", label: inWords(through) },
      ],
      assumed: isDashedList(text) ? "and" : isWorkingWeek ? "through" : undefined,
    }));
    return reading === "and" ? and : through;
  };
}
