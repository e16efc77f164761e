// Opening hours, stored in OpenStreetMap's notation: `Mo-Fr 08:00-12:00,14:00-18:00; Sa 08:00-13:00`.

import { readTypedHours } from "./typedHours";

const DAY_MIN = 1440;

/** Minutes from midnight. A window that runs past midnight closes after `DAY_MIN`. */
export type TimeWindow = readonly [open: number, close: number];

/** Seven lists of windows, Monday first. An empty list is a closed day. */
type WeekHours = readonly (readonly TimeWindow[])[];

/** `HH:MM` as minutes from midnight. */
export function minutesOf(time: string): number {
  const [hours, minutes] = time.split(":").map(Number);
  return hours * 60 + minutes;
}

/** What a clock shows, as `HH:MM`, so many minutes after a midnight. */
export function clockTime(minutes: number): string {
  const inDay = Math.round(minutes) % DAY_MIN;
  return [Math.floor(inDay / 60), inDay % 60].map((n) => String(n).padStart(2, "0")).join(":");
}

/** The window between two clock times. One that closes no later than it opens ends the next day. */
export function windowBetween(from: string, to: string): TimeWindow {
  const [open, close] = [minutesOf(from), minutesOf(to)];
  return [open, close > open ? close : close + DAY_MIN];
}

const DAYS = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"];
const DAY = `(?:${DAYS.join("|")})`;
// Public holidays (PH) are no weekday, so what is said of them is passed over.
const DAY_RANGE = `(?:${DAY}(?:-${DAY})?|PH)`;
const SPAN = String.raw`\d\d?:[0-5]\d-\d\d?:[0-5]\d`;
const listOf = (item: string) => `${item}(?:,${item})*`;
const RULE = new RegExp(`^(${listOf(DAY_RANGE)})? ?(?:(${listOf(SPAN)})|off|closed)$`, "i");
/** A comma between one rule's times and the next rule's days. */
const ADDED_RULE = new RegExp(String.raw`(\d|off|closed),(?=${DAY_RANGE})`, "gi");

/** The weekly grid of a text, in the notation or as people type it. Null if it is blank or unclear. */
export const parseHours = (text: string | null): WeekHours | null =>
  text ? (readNotation(text) ?? readTypedHours(text)?.map(tidyDay) ?? null) : null;

/** Typed hours in the notation. Any other text stays as it is. */
export function inNotation(text: string): string {
  const typed = !readNotation(text) && readTypedHours(text);
  return typed ? formatHours(typed) : text;
}

function readNotation(text: string): WeekHours | null {
  const tidy = text
    .replace(/[–—]/g, "-")
    .replace(/\s+/g, " ")
    .replace(/ ?([-,;]) ?/g, "$1")
    .trim();
  const week: (TimeWindow[] | undefined)[] = DAYS.map(() => undefined);
  for (const rules of tidy.split(";").filter(Boolean)) {
    // After a semicolon a rule replaces what was said of its days; after a comma it adds to it.
    for (const [position, rule] of rules.replace(ADDED_RULE, "$1;").split(";").entries()) {
      const match = RULE.exec(rule === "24/7" ? "00:00-24:00" : rule);
      if (!match) return null;
      const windows = match[2]?.split(",").map(readSpan) ?? [];
      if (windows.some(([open, close]) => open >= DAY_MIN || close - open > DAY_MIN)) return null;
      for (const day of (match[1] ?? "Mo-Su").split(",").flatMap(readDays)) {
        const kept = position > 0 && windows.length > 0 ? (week[day] ?? []) : [];
        week[day] = [...kept, ...windows];
      }
    }
  }
  return week.some(Boolean) ? week.map((windows) => tidyDay(windows ?? [])) : null;
}

/** False for text that is kept and shown, but "not used for planning". */
export const usedForPlanning = (text: string | null) => !text?.trim() || parseHours(text) !== null;

export function formatHours(week: WeekHours): string {
  const spans = week.map((windows) => tidyDay(windows).map(formatWindow).join(","));
  if (spans.every((day) => day === "00:00-24:00")) return "24/7";
  const rules = [...new Set(spans)]
    .filter(Boolean)
    .map((times) => `${formatDays(spans.map((day) => day === times))} ${times}`);
  return rules.join("; ") || "Mo-Su off";
}

export const formatWindow = ([open, close]: TimeWindow) =>
  `${clockTime(open)}-${close === DAY_MIN ? "24:00" : clockTime(close)}`;

/**
 * When a store is open on a weekday (1 is Monday), with what runs over from the night before and
 * on into the next day. Null means always open: no hours, or none that planning can use.
 */
export function windowsOn(hours: string | null, weekday: number): readonly TimeWindow[] | null {
  let days = windowsByText.get(hours);
  if (!days) {
    const week = parseHours(hours);
    days = DAYS.map((_, index) => week && windowsAround(week, index + 1));
    if (windowsByText.size >= REMEMBERED_TEXTS) windowsByText.clear();
    windowsByText.set(hours, days);
  }
  return days[weekday - 1];
}

/** A week's plans ask about the same few texts a hundred thousand times. */
const REMEMBERED_TEXTS = 2000;
const windowsByText = new Map<string | null, (readonly TimeWindow[] | null)[]>();

function windowsAround(week: WeekHours, weekday: number): TimeWindow[] | null {
  const threeDays = [-1, 0, 1].flatMap((offset) =>
    week[(weekday + 6 + offset) % 7].map(([open, close]): TimeWindow => [
      open + offset * DAY_MIN,
      close + offset * DAY_MIN,
    ]),
  );
  const windows = joined(threeDays)
    .filter(([open, close]) => close > 0 && open < DAY_MIN)
    .map(([open, close]): TimeWindow => [Math.max(0, open), close]);
  return windows.some(([open, close]) => open === 0 && close >= 2 * DAY_MIN) ? null : windows;
}

function readSpan(span: string): TimeWindow {
  const [from, to] = span.split("-");
  return windowBetween(from, to);
}

function readDays(range: string): number[] {
  const [first, last = first] = range
    .split("-")
    .map((name) => DAYS.findIndex((day) => day.toLowerCase() === name.toLowerCase()));
  if (first < 0) return [];
  return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, i) => (first + i) % 7);
}

function formatDays(chosen: boolean[]): string {
  return DAYS.flatMap((name, day) => {
    if (!chosen[day] || chosen[day - 1]) return [];
    const last = [...chosen, false].indexOf(false, day) - 1;
    return last === day ? name : `${name}-${DAYS[last]}`;
  }).join(",");
}

/** The notation has no window longer than a day. */
const tidyDay = (windows: readonly TimeWindow[]) => joined(windows, DAY_MIN);

/** In order, with those that touch or overlap made one. */
function joined(windows: readonly TimeWindow[], longest = Infinity): TimeWindow[] {
  const result: [number, number][] = [];
  for (const [open, close] of [...windows].sort((a, b) => a[0] - b[0])) {
    const last = result.at(-1);
    if (last && open <= last[1] && close - last[0] <= longest) last[1] = Math.max(last[1], close);
    else result.push([open, close]);
  }
  return result;
}
