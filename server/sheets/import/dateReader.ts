import { LOCALE_TAGS, type Translated } from "@shelftrail/domain/language";
import { weekdayOf } from "@shelftrail/domain/rules/dates";
import { readingsOfDate } from "../read/dates";
import { quote, RowRefusal } from "../read/sheetRow";
import type { Questions } from "./questions";
import { remembered } from "./remembered";

const formatIn = (language: keyof Translated) =>
  new Intl.DateTimeFormat(LOCALE_TAGS[language], { dateStyle: "medium", timeZone: "UTC" });
const FORMATS = { en: formatIn("en"), pt: formatIn("pt") };

export const dateInWords = (date: string): Translated => ({
  en: FORMATS.en.format(new Date(date)),
  pt: FORMATS.pt.format(new Date(date)),
});

const ORDERS = ["dayFirst", "monthFirst"] as const;

/**
 * Gives a function that reads one of a sheet's dates. Whether 01/02 is in January is told by the
 * others, or by the weekday written beside them, or else by the user.
 */
export function dateReader(
  written: readonly { date: string; weekday?: number }[],
  questions: Questions,
  today: string,
) {
  const readingsOf = remembered((text) => readingsOfDate(text, today));
  const evident = new Set(
    written.flatMap(({ date, weekday }) => {
      const possible = ORDERS.filter((order) => {
        const reading = readingsOf(date)[order];
        return reading && (!weekday || weekdayOf(reading) === weekday);
      });
      return possible.length === 1 ? possible : [];
    }),
  );

  return (text: string, row: number): string => {
    const { dayFirst, monthFirst } = readingsOf(text);
    if (!dayFirst || !monthFirst || dayFirst === monthFirst) {
      const date = dayFirst ?? monthFirst;
      if (date) return date;
      throw new RowRefusal({
        en: `${quote(text)} is not a date. Write one such as 2027-03-31.`,
        pt: `${quote(text)} não é uma data. Escreva uma como 31/03/2027.`,
      });
    }
    const order =
      evident.size === 1
        ? [...evident][0]
        : questions.ask("order of dates", row, () => ({
            kind: "reading",
            text: {
              en: `Which day is ${quote(text)}? The other dates are read the same way.`,
              pt: `Que dia é ${quote(text)}? As outras datas são lidas do mesmo jeito.`,
            },
            fix: { en: "Write dates as 2027-03-31.", pt: "Escreva as datas como 2027-03-31." },
            options: [
              { value: "dayFirst", label: dateInWords(dayFirst) },
              { value: "monthFirst", label: dateInWords(monthFirst) },
            ],
          }));
    return order === "dayFirst" ? dayFirst : monthFirst;
  };
}
