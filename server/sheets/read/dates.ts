import { day } from "@shelftrail/domain/api/fields";
import { addDays, daysBetween } from "@shelftrail/domain/rules/dates";
import { weekdayNamed, withPlainDays } from "@shelftrail/domain/rules/weekdays";

const MONTHS = [
  "january janeiro enero",
  "february fevereiro febrero",
  "march marco marzo",
  "april abril",
  "may maio mayo",
  "june junho junio",
  "july julho julio",
  "august agosto",
  "september setembro septiembre",
  "october outubro octubre",
  "november novembro noviembre",
  "december dezembro diciembre",
];
const SPREADSHEET_DAY_ZERO = "1899-12-30";

const monthNamed = (word: string) =>
  word.length < 3 ? 0 : MONTHS.findIndex((names) => ` ${names}`.includes(` ${word}`)) + 1;

/** With no year, the one that is nearest to today. */
function dayOf(
  dayOfMonth: string,
  month: string | number,
  year: string | undefined,
  today: string,
) {
  const years = year
    ? [year.length === 2 ? `20${year}` : year]
    : [-1, 0, 1].map((step) => Number(today.slice(0, 4)) + step);
  const distance = (date: string) => Math.abs(daysBetween(today, date));
  return years
    .map((each) => `${each}-${String(month).padStart(2, "0")}-${dayOfMonth.padStart(2, "0")}`)
    .filter((date) => day.safeParse(date).success)
    .sort((a, b) => distance(a) - distance(b))
    .at(0);
}

/** The day that a text means in each way of writing dates. Both are undefined if it is no date. */
export function readingsOfDate(
  text: string,
  today: string,
): { dayFirst?: string; monthFirst?: string } {
  const either = (date: string | undefined) => ({ dayFirst: date, monthFirst: date });
  if (/^[45]\d{4}([.,]\d+)?$/.test(text))
    return either(addDays(SPREADSHEET_DAY_ZERO, parseInt(text)));
  const parts = withPlainDays(text.slice(0, 60))
    .replace(/[ t]\d\d?:\d\d.*$/, "")
    .split(/[-/.,\s]+/)
    .filter((part) => part && part !== "de");
  if (parts.length > 2 && !monthNamed(parts[0]) && weekdayNamed(parts[0])) parts.shift();
  if (parts.length < 2 || parts.length > 3) return {};

  const [a, b, c] = parts;
  if (/^\d{4}$/.test(a)) return c ? either(dayOf(c, b, a, today)) : {};
  if (monthNamed(b)) return either(dayOf(a, monthNamed(b), c, today));
  if (monthNamed(a)) return either(dayOf(b, monthNamed(a), c, today));
  if (!c && !text.includes("/")) return {};
  return /\d\.\d/.test(text)
    ? either(dayOf(a, b, c, today))
    : { dayFirst: dayOf(a, b, c, today), monthFirst: dayOf(b, a, c, today) };
}

const A_LEAP_YEAR = "2028-06-01";

/** "2/4" and "2/4/6" are more likely weekdays. */
export const looksLikeDate = (text: string) =>
  /\d\d|\d.*\p{L}{3}|\p{L}{3}.*\d/u.test(text) &&
  Object.values(readingsOfDate(text, A_LEAP_YEAR)).some(Boolean);
