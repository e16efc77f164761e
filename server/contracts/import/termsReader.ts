import {
  cents,
  per as periods,
  type ContractTerms,
  type Per,
} from "@shelftrail/domain/api/contracts";
import type { Translated } from "@shelftrail/domain/language";
import { dateReader } from "../../sheets/import/dateReader";
import type { Questions } from "../../sheets/import/questions";
import { weekdayReader } from "../../sheets/import/weekdayReader";
import { quote, RowRefusal } from "../../sheets/read/sheetRow";
import type { ContractRow } from "./contractSheet";

export const PERIOD_NAMES: Record<Per, Translated> = {
  week: { en: "a week", pt: "por semana" },
  fortnight: { en: "a fortnight", pt: "por quinzena" },
  month: { en: "a month", pt: "por mês" },
};

const CURRENCY = /^([A-Z]{0,3} ?\p{Sc}|[A-Z]{3}|S\/\.?)|(\p{Sc}|[A-Z]{3}|reais|pesos|euros?)$|\s/gu;
const DECIMAL_POINT = /^(\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?$/;

/** In cents, for each mark that the text may have for its decimals. */
function amountsIn(text: string) {
  const written = text.replace(CURRENCY, "");
  const swapped = written.replace(/[.,]/g, (mark) => (mark === "." ? "," : "."));
  const amounts = [written, swapped]
    .filter((spelling) => DECIMAL_POINT.test(spelling))
    .map((spelling) => Math.round(Number(`${spelling.replaceAll(",", "")}e2`)));
  return [...new Set(amounts)]
    .filter((amount) => cents.safeParse(amount).success)
    .sort((a, b) => b - a);
}

function readPrice(text: string, row: number, questions: Questions) {
  const [large, small] = amountsIn(text);
  if (large === undefined)
    throw new RowRefusal({
      en: `${quote(text)} is not a price. Write one such as 35.50.`,
      pt: `${quote(text)} não é um valor. Escreva um como 35,50.`,
    });
  if (small === undefined) return large;
  const label = (amount: number) => ({
    en: (amount / 100).toFixed(2),
    pt: (amount / 100).toFixed(2).replace(".", ","),
  });
  const mark = questions.ask("thousands", row, () => ({
    kind: "reading",
    text: {
      en: `How much is ${quote(text)}? Prices like it are read the same way.`,
      pt: `Quanto é ${quote(text)}? Valores parecidos são lidos do mesmo jeito.`,
    },
    fix: {
      en: "Write prices with two decimals.",
      pt: "Escreva os valores com duas casas decimais.",
    },
    options: [
      { value: "thousands", label: label(large) },
      { value: "decimals", label: label(small) },
    ],
  }));
  return mark === "thousands" ? large : small;
}

const askPeriod = (times: number, row: number, questions: Questions) =>
  questions.ask("period", row, () => ({
    kind: "reading",
    text: {
      en: "The sheet counts visits, but not in what time.",
      pt: "A planilha conta visitas, mas não diz em quanto tempo.",
    },
    fix: {
      en: "Title that column Visits per week.",
      pt: "Dê a essa coluna o título Visitas por semana.",
    },
    options: periods.options.map((value) => ({
      value,
      label: { en: `${times} ${PERIOD_NAMES[value].en}`, pt: `${times} ${PERIOD_NAMES[value].pt}` },
    })),
  })) as Per;

/** Gives a function that reads the terms that a row states, given what the whole sheet says. */
export function termsReader(rows: readonly ContractRow[], questions: Questions, today: string) {
  const daysOf = weekdayReader(
    rows.map(({ days }) => days),
    questions,
  );
  const dates = rows.flatMap(({ startsOn, endsOn }) => [startsOn, endsOn].filter(Boolean));
  const dateOf = dateReader(
    dates.map((date) => ({ date })),
    questions,
    today,
  );

  return ({ row, ...written }: ContractRow) => {
    const terms: Partial<ContractTerms> = {};
    const weekdays = written.days
      ? daysOf(written.days, row)
      : [...new Set(written.markedDays)].sort();
    const { times, minutes, price, startsOn, endsOn } = written;
    if (weekdays.length > 0) terms.weekdays = weekdays;
    if (times) {
      terms.times = times;
      terms.per =
        written.per ?? (times === weekdays.length ? "week" : askPeriod(times, row, questions));
    }
    if (minutes) terms.plannedMin = minutes;
    if (price) terms.priceCents = readPrice(price, row, questions);
    if (startsOn) terms.startsOn = dateOf(startsOn, row);
    if (endsOn) terms.endsOn = dateOf(endsOn, row);
    return terms;
  };
}
