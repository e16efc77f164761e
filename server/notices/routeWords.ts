import { LOCALE_TAGS, type Language, type Translated } from "@shelftrail/domain/language";
import type { Letter } from "./letter";
import type { Recipient } from "./recipient";

export interface RouteChange {
  /** `taken_over` is told to the promoter who receives another's stops. */
  kind: "published" | "changed" | "withdrawn" | "taken_over";
  promoterId: string;
  routeId: string;
  date: string;
  stops?: number;
}

interface Person {
  id: string;
  name: string;
}

export interface Absence {
  absent: Person;
  cover?: Person | null;
  from: string;
  to: string;
}

/** All that one promoter is told at once. Only with an absence may there be no change. */
export interface RouteNotice {
  userId: string;
  /** By date. */
  changes: RouteChange[];
  absence?: Absence;
}

interface Words {
  titles: Record<RouteChange["kind"], string>;
  day: Intl.DateTimeFormat;
  newRoutes(count: number): string;
  changedRoutes(count: number): string;
  away: string;
  coveredBy(name: string): string;
  covering(name: string): string;
  span(from: string, to: string): string;
  stops(count: number): string;
  greeting(recipient: Recipient): string;
  open: string;
  footnote: string;
}

const dayFormat = (language: Language) =>
  new Intl.DateTimeFormat(LOCALE_TAGS[language], {
    weekday: "short",
    day: "numeric",
    month: "long",
    timeZone: "UTC",
  });

const WORDS: Translated<Words> = {
  en: {
    titles: {
      published: "New route",
      changed: "Route changed",
      withdrawn: "Route withdrawn",
      taken_over: "Route to cover",
    },
    day: dayFormat("en"),
    newRoutes: (count) => `${count} new routes`,
    changedRoutes: (count) => `Changes to ${count} routes`,
    away: "Your absence is recorded",
    coveredBy: (name) => `${name} covers your routes`,
    covering: (name) => `You cover for ${name}`,
    span: (from, to) => `${from} to ${to}`,
    stops: (count) => (count === 1 ? "1 stop" : `${count} stops`),
    greeting: ({ name, companyName }) => `Hello, ${name}. ${companyName} has updated your plan.`,
    open: "Open Shelftrail",
    footnote: "Open the app while you have signal, and your routes will be there without it.",
  },
  pt: {
    titles: {
      published: "Novo roteiro",
      changed: "Roteiro alterado",
      withdrawn: "Roteiro cancelado",
      taken_over: "Roteiro para cobrir",
    },
    day: dayFormat("pt"),
    newRoutes: (count) => `${count} novos roteiros`,
    changedRoutes: (count) => `Mudanças em ${count} roteiros`,
    away: "Sua ausência foi registrada",
    coveredBy: (name) => `${name} cobre os seus roteiros`,
    covering: (name) => `Você cobre a ausência de ${name}`,
    span: (from, to) => `${from} a ${to}`,
    stops: (count) => (count === 1 ? "1 parada" : `${count} paradas`),
    greeting: ({ name, companyName }) => `Olá, ${name}. ${companyName} atualizou a sua agenda.`,
    open: "Abrir o Shelftrail",
    footnote: "Abra o aplicativo enquanto tiver sinal, e seus roteiros estarão lá mesmo sem ele.",
  },
};

const withStops = (text: string, { kind, stops }: RouteChange, words: Words) =>
  stops && kind !== "withdrawn" ? `${text} · ${words.stops(stops)}` : text;

/** The first route that there still is to look at. */
export function destinationOf({ changes }: RouteNotice): Record<string, string> {
  const change = changes.find(({ kind }) => kind !== "withdrawn") ?? changes.at(0);
  return change
    ? { routeId: change.routeId, path: `today?date=${change.date}` }
    : { path: "today" };
}

function titleOf({ userId, changes, absence }: RouteNotice, words: Words) {
  if (absence?.cover?.id === userId) return words.covering(absence.absent.name);
  if (absence) return absence.cover ? words.coveredBy(absence.cover.name) : words.away;
  if (changes.length === 1) return words.titles[changes[0].kind];
  return changes.every(({ kind }) => kind === "published")
    ? words.newRoutes(changes.length)
    : words.changedRoutes(changes.length);
}

export function summarise(notice: RouteNotice, language: Language) {
  const words = WORDS[language];
  const { changes, absence } = notice;
  const { from, to } = absence ?? { from: changes[0].date, to: changes[changes.length - 1].date };
  const [first, last] = [from, to].map((day) => words.day.format(new Date(day)));
  const days = from === to ? first : words.span(first, last);
  return {
    title: titleOf(notice, words),
    body: changes.length === 1 ? withStops(days, changes[0], words) : days,
  };
}

export function routeLetter(recipient: Recipient, notice: RouteNotice): Letter {
  const words = WORDS[recipient.language];
  const { title, body } = summarise(notice, recipient.language);
  return {
    subject: `${title}: ${body}`,
    heading: title,
    paragraphs: [words.greeting(recipient)],
    rows: notice.changes.map((change) => ({
      label: words.day.format(new Date(change.date)),
      value: withStops(words.titles[change.kind], change, words),
    })),
    actions: [{ label: words.open, path: destinationOf(notice).path }],
    footnote: words.footnote,
  };
}
