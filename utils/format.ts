import { LOCALE_TAGS, type Language } from "@shelftrail/domain/language";
import { MEGABYTE } from "@shelftrail/domain/limits";
import { dayIn, daysBetween, MINUTE_MS, type Instant } from "@shelftrail/domain/rules/dates";
import { i18n } from "../locales";

const DAY_STYLES = {
  /** Mar 11 */
  short: { day: "numeric", month: "short" },
  /** Wed, Mar 11 */
  medium: { weekday: "short", day: "numeric", month: "short" },
  /** Wednesday, March 11 */
  long: { weekday: "long", day: "numeric", month: "long" },
  /** Mar 11, 2026 */
  dated: { day: "numeric", month: "short", year: "numeric" },
  /** March 2026 */
  month: { month: "long", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DayStyle = keyof typeof DAY_STYLES;

const NEAR_DAYS = ["yesterday", "today", "tomorrow"] as const;
const WEEKDAYS = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"] as const;

/** Building an `Intl` formatter is slow on a phone, so each is built once, when first needed. */
function remembered<Key, Value>(build: (key: Key) => Value) {
  const built = new Map<Key, Value>();
  return (key: Key) => {
    const value = built.get(key) ?? build(key);
    built.set(key, value);
    return value;
  };
}

function createFormat(language: Language, zone: string) {
  const locale = LOCALE_TAGS[language];
  const t = i18n.getFixedT(language, "common");
  const days = remembered(
    (style: DayStyle) => new Intl.DateTimeFormat(locale, { ...DAY_STYLES[style], timeZone: "UTC" }),
  );
  const numbers = remembered(
    (decimals: number) => new Intl.NumberFormat(locale, { maximumFractionDigits: decimals }),
  );
  const padded = remembered(
    (decimals: number) => new Intl.NumberFormat(locale, { minimumFractionDigits: decimals }),
  );
  const clock = new Intl.DateTimeFormat("en-GB", {
    hour: "2-digit",
    minute: "2-digit",
    hourCycle: "h23",
    timeZone: zone,
  });

  const number = (value: number, decimals = 2) => numbers(decimals).format(value);
  const time = (at: Instant) => clock.format(new Date(at));
  const km = (value: number) => `${number(value, value < 100 ? 1 : 0)} km`;

  function day(value: string, style: DayStyle = "medium") {
    const full = days(style).format(new Date(value));
    // "qua., 11 de mar." is too long for a card or a column.
    const text = DAY_STYLES[style].month === "short" ? full.replace(/\.| de(?= )/g, "") : full;
    return text[0].toUpperCase() + text.slice(1);
  }

  const dateTime = (at: Instant, style: DayStyle = "short") =>
    `${day(dayIn(zone, at), style)}, ${time(at)}`;

  return {
    /** A `YYYY-MM-DD` day. */
    day,
    /** As `day`, but "Yesterday", "Today" or "Tomorrow" when it is. */
    nearDay(value: string, style?: DayStyle) {
      const near = NEAR_DAYS[daysBetween(dayIn(zone, Date.now()), value) + 1];
      return near ? t(near) : day(value, style);
    },
    dayRange: (from: string, to: string) =>
      from === to ? day(from, "short") : `${day(from, "short")} – ${day(to, "short")}`,
    /** 1 is Monday. */
    weekday: (weekday: number, style: "long" | "short" = "long") =>
      t(`weekday.${WEEKDAYS[weekday - 1]}`).slice(0, style === "short" ? 3 : undefined),
    /** The company's day on which an instant falls, as `YYYY-MM-DD`. */
    dayOf: (at: Instant) => dayIn(zone, at),
    /** `HH:MM` on the company's clocks. */
    time,
    dateTime,
    ago(at: Instant) {
      const minutes = Math.floor((Date.now() - new Date(at).getTime()) / MINUTE_MS);
      if (minutes < 1) return t("ago.now");
      if (minutes < 60) return t("ago.minutes", { count: minutes });
      return minutes < 24 * 60 ? t("ago.hours", { count: Math.floor(minutes / 60) }) : dateTime(at);
    },
    duration(minutes: number) {
      const whole = Math.round(minutes);
      if (whole < 60) return `${whole} min`;
      const hours = `${number(Math.floor(whole / 60))} h`;
      return whole % 60 === 0 ? hours : `${hours} ${whole % 60} min`;
    },
    number,
    /** A count or a price: 12, or 12.90. */
    amount: (value: number) => (Number.isInteger(value) ? number(value) : padded(2).format(value)),
    km,
    metres: (value: number) => (value < 1000 ? `${number(value, 0)} m` : km(value / 1000)),
    percent: (fraction: number) => `${number(fraction * 100, 0)}%`,
    bytes: (count: number) =>
      count < MEGABYTE ? `${Math.ceil(count / 1024)} kB` : `${number(count / MEGABYTE, 1)} MB`,
  };
}

export type Format = ReturnType<typeof createFormat>;

const formats = remembered((language: Language) =>
  remembered((zone: string) => createFormat(language, zone)),
);

export const formatFor = (language: Language, zone: string) => formats(language)(zone);
