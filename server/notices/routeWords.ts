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

interface Words {
  titles: Record<RouteChange["kind"], string>;
  day: Intl.DateTimeFormat;
  newRoutes(count: number): string;
  changedRoutes(count: number): string;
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
    span: (from, to) => `${from} a ${to}`,
    stops: (count) => (count === 1 ? "1 parada" : `${count} paradas`),
    greeting: ({ name, companyName }) => `Olá, ${name}. ${companyName} atualizou a sua agenda.`,
    open: "Abrir o Shelftrail",
    footnote: "Abra o aplicativo enquanto tiver sinal, e seus roteiros estarão lá mesmo sem ele.",
  },
};

const withStops = (text: string, { kind, stops }: RouteChange, words: Words) =>
  stops && kind !== "withdrawn" ? `${text} · ${words.stops(stops)}` : text;

/** The first route that there still is to look at. `changes` are one promoter's, by date. */
export function destinationOf(changes: RouteChange[]) {
  const { routeId, date } = changes.find(({ kind }) => kind !== "withdrawn") ?? changes[0];
  return { routeId, path: `today?date=${date}` };
}

export function summarise(changes: RouteChange[], language: Language) {
  const words = WORDS[language];
  const [first] = changes;
  const from = words.day.format(new Date(first.date));
  if (changes.length === 1)
    return { title: words.titles[first.kind], body: withStops(from, first, words) };
  const allNew = changes.every(({ kind }) => kind === "published");
  return {
    title: allNew ? words.newRoutes(changes.length) : words.changedRoutes(changes.length),
    body: words.span(from, words.day.format(new Date(changes[changes.length - 1].date))),
  };
}

export function routeLetter(recipient: Recipient, changes: RouteChange[]): Letter {
  const words = WORDS[recipient.language];
  const { title, body } = summarise(changes, recipient.language);
  return {
    subject: `${title}: ${body}`,
    heading: title,
    paragraphs: [words.greeting(recipient)],
    rows: changes.map((change) => ({
      label: words.day.format(new Date(change.date)),
      value: withStops(words.titles[change.kind], change, words),
    })),
    actions: [{ label: words.open, path: destinationOf(changes).path }],
    footnote: words.footnote,
  };
}
