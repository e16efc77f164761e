import { UNTIL, weekdayNamed, WEEKDAYS, weekdaysThrough, withPlainDays } from "./weekdays";

/** Minutes from midnight. One that runs past midnight closes after a whole day's. */
type Span = [open: number, close: number];

interface Time {
  hour: number;
  minute: number;
  half?: string;
  /** Written as only a 24-hour clock is: "08", or "8h". */
  exact: boolean;
}

/** Some days, or some hours: a text is a run of these, in turn. */
type Part = { days: number[] } | { spans: Span[] };

const DAY_MIN = 1440;
const NOON = 720;

const TIME = String.raw`(\d\d?)(?:([:.h])([0-5]\d)(?::00)?)? ?(h(?:oras?|rs?|s)?\b|min\b)?\.? ?(?:([ap])\.? ?m\b\.?)?`;
const THROUGH = String.raw`(?:-|(?:${UNTIL})\b)`;
const SPAN = new RegExp(`^${TIME} ?${THROUGH}(?: (?:as?|o|las?|el)\\b)? ?${TIME}`);
const DAYS = new RegExp(String.raw`^([2-6]a|[a-z]+)\b\.?(?: ?${THROUGH} ?([2-6]a|[a-z]+)\b)?`);
const ALL_DAY = /^(24 ?\/ ?7|24 ?h(oras|ours|rs?|s)?|all day|(o )?dia todo|todo el dia)\b/;
const CLOSED = /^(fechad[oa]s?|nao abre|cerrad[oa]s?|no abre|closed|off)\b/;
const HOLIDAYS = /^(feriados?|festivos?|(public |bank )?holidays?)\b/;
const FILLER =
  /^([-\s,;:./|&+()]+|(d?[aeo]s?|aos?|n[ao]s?|desde|l[ao]s?|el|y|and|from|on|abert[oa]|abiert[oa]|open|horarios?|hours)\b)/;

const timeOf = ([hour, mark, minute, unit, half]: string[]): Time => ({
  hour: Number(hour),
  minute: Number(minute ?? 0),
  half,
  exact: mark === "h" || Boolean(unit) || hour[0] === "0" || Number(hour) > 12,
});

const minutesOf = ({ hour, minute }: Time, half?: string) =>
  (half ? (hour % 12) + (half === "p" ? 12 : 0) : hour) * 60 + minute;

function spanOf(from: Time, to: Time): Span | null {
  if ([from, to].some(({ hour, half }) => half === "a" && hour > 12)) return null;
  let [open, close] = [minutesOf(from, from.half), minutesOf(to, to.half)];
  // In "2-6pm" and "9am-5" one end tells the other's half of the day.
  if (to.half === "p" && !from.half && !from.exact && open + NOON < close) open += NOON;
  if (from.half && !to.half && !to.exact && close <= open && close + NOON > open) close += NOON;
  // "9-5" is a day's work to some, and twenty hours to others.
  const isUnclear = close <= open && ![from, to].some(({ exact, half }) => exact || half);
  if (isUnclear || open >= DAY_MIN || close > DAY_MIN) return null;
  return [open, close > open ? close : close + DAY_MIN];
}

/** The part that a text starts with, if any, and its length. Null if it cannot be read. */
function firstPart(text: string): [Part | undefined, number] | null {
  const span = SPAN.exec(text);
  const [daysText = "", firstWord = "", lastWord = ""] = DAYS.exec(text) ?? [];
  const [first, last] = [firstWord, lastWord].map(weekdayNamed);
  if (first && last) return [{ days: weekdaysThrough(first, last) }, daysText.length];
  if (first) return [{ days: [first] }, firstWord.length];
  if (span) {
    const read = spanOf(timeOf(span.slice(1, 6)), timeOf(span.slice(6)));
    return read && [{ spans: [read] }, span[0].length];
  }
  const others: [RegExp, Part | undefined][] = [
    [ALL_DAY, { spans: [[0, DAY_MIN]] }],
    [CLOSED, { spans: [] }],
    [HOLIDAYS, { days: [] }],
    [FILLER, undefined],
  ];
  for (const [pattern, part] of others) {
    const found = pattern.exec(text);
    if (found) return [part, found[0].length];
  }
  return null;
}

function partsOf(typed: string): Part[] | null {
  let text = withPlainDays(typed)
    .replace(/(\bdo )?\b(meio[- ]dia|mediodia|(12 )?noon)\b/g, "12h")
    .replace(/\b(meia[- ]noite|medianoche|(12 )?midnight)\b/g, "0h")
    .replace(/\s+/g, " ");
  const parts: Part[] = [];
  while (text) {
    const read = firstPart(text);
    if (!read) return null;
    const [[part, length], last] = [read, parts.at(-1)];
    text = text.slice(length);
    if (part && last && "days" in part && "days" in last) last.days.push(...part.days);
    else if (part && last && "spans" in part && "spans" in last && part.spans[0] && last.spans[0])
      last.spans.push(...part.spans);
    else if (part) parts.push(part);
  }
  return parts;
}

/**
 * Each weekday's hours in a text such as "seg a sáb 7h às 21h30, dom 8h às 13h" or "9am-5pm Mon-Fri".
 * Null unless every word of it is understood.
 */
export function readTypedHours(typed: string): Span[][] | null {
  const parts = partsOf(typed) ?? [];
  const week: Span[][] = WEEKDAYS.map(() => []);
  // Hours that come first, with no days left for them, are every day's.
  if (parts.length % 2 === 1) parts.unshift({ days: WEEKDAYS });
  for (let i = 0; i < parts.length; i += 2) {
    const { days, spans }: { days?: number[]; spans?: Span[] } = { ...parts[i], ...parts[i + 1] };
    if (!days || !spans) return null;
    for (const day of days) {
      // Later hours replace a day's earlier ones, unless they begin after those end.
      const adds = spans.length > 0 && week[day - 1].every(([, close]) => close <= spans[0][0]);
      week[day - 1] = adds ? [...week[day - 1], ...spans] : spans;
    }
  }
  return week.some((spans) => spans.length > 0) ? week : null;
}
