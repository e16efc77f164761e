import { LOCALE_TAGS, type Language, type Translated } from "@shelftrail/domain/language";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import type { Letter } from "./letter";
import type { Recipient } from "./recipient";

export interface StopNews {
  /** `changed` is about its tasks or minutes, and `noted` about the office's remarks alone. */
  kind: "added" | "removed" | "changed" | "noted";
  store: string;
  note?: string;
  doNext?: boolean;
}

export interface RouteChange {
  /** `taken_over` is told to the promoter who receives another's stops. */
  kind: "published" | "changed" | "withdrawn" | "taken_over";
  promoterId: string;
  routeId: string;
  date: string;
  stops?: number;
  news?: StopNews[];
  newTime?: string;
  newStart?: boolean;
  /** Who had already done the stops that were removed. */
  doneBy?: string;
}

interface Person {
  id: string;
  name: string;
}

export interface Absence {
  absent: Person;
  cover?: Person | null;
  /** Those who covered it and no longer do. */
  relieved?: Person[];
  calledOff?: boolean;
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
  stopNews: Record<StopNews["kind"] | "doNext", (stores: string) => string>;
  newTime(time: string): string;
  newStart: string;
  doneBy(name: string): string;
  away: string;
  back: string;
  relieved(name: string): string;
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
    stopNews: {
      doNext: (stores) => `Do next: ${stores}`,
      added: (stores) => `Added: ${stores}`,
      removed: (stores) => `Removed: ${stores}`,
      changed: (stores) => `Tasks or minutes changed: ${stores}`,
      noted: (stores) => `Note: ${stores}`,
    },
    newTime: (time) => `Starts at ${time}`,
    newStart: "New start point",
    doneBy: (name) => `${name} has already been there`,
    away: "Your absence is recorded",
    back: "Your absence is called off",
    relieved: (name) => `You no longer cover for ${name}`,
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
    stopNews: {
      doNext: (stores) => `Faça em seguida: ${stores}`,
      added: (stores) => `Entrou: ${stores}`,
      removed: (stores) => `Saiu: ${stores}`,
      changed: (stores) => `Tarefas ou minutos alterados: ${stores}`,
      noted: (stores) => `Recado: ${stores}`,
    },
    newTime: (time) => `Começa às ${time}`,
    newStart: "Novo ponto de partida",
    doneBy: (name) => `${name} já esteve lá`,
    away: "Sua ausência foi registrada",
    back: "Sua ausência foi cancelada",
    relieved: (name) => `Você não cobre mais a ausência de ${name}`,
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

const isUrgent = ({ doNext }: StopNews) => doNext === true;

/** What changed on a day, a phrase for each kind, the most pressing first. */
function detailsOf({ news = [], newTime, newStart, doneBy }: RouteChange, words: Words) {
  const byKind = groupBy(news, (stop) => (isUrgent(stop) ? "doNext" : stop.kind));
  const stops = (["doNext", "added", "removed", "changed", "noted"] as const).map((kind) => {
    const stores = byKind
      .get(kind)
      ?.map(({ store, note }) => (note ? `${store} (“${note}”)` : store));
    return stores && words.stopNews[kind](stores.join(", "));
  });
  const rest = [
    newTime && words.newTime(newTime),
    newStart && words.newStart,
    doneBy && words.doneBy(doneBy),
  ];
  return [...stops, ...rest].flatMap((phrase) => phrase || []);
}

/** The first route that there still is to look at. */
export function destinationOf({ changes }: RouteNotice): Record<string, string> {
  const change = changes.find(({ kind }) => kind !== "withdrawn") ?? changes.at(0);
  return change
    ? { routeId: change.routeId, path: `today?date=${change.date}` }
    : { path: "today" };
}

function titleOf({ userId, changes, absence }: RouteNotice, words: Words) {
  if (absence?.relieved?.some(({ id }) => id === userId))
    return words.relieved(absence.absent.name);
  if (absence?.calledOff) return words.back;
  if (absence?.cover?.id === userId) return words.covering(absence.absent.name);
  if (absence) return absence.cover ? words.coveredBy(absence.cover.name) : words.away;
  const urgent = changes.length === 1 && changes[0].news?.find(isUrgent);
  if (urgent) return words.stopNews.doNext(urgent.store);
  if (changes.length === 1) return words.titles[changes[0].kind];
  return changes.every(({ kind }) => kind === "published")
    ? words.newRoutes(changes.length)
    : words.changedRoutes(changes.length);
}

function headlineOf(notice: RouteNotice, words: Words) {
  const { changes, absence } = notice;
  const { from, to } = absence ?? { from: changes[0].date, to: changes[changes.length - 1].date };
  const [first, last] = [from, to].map((day) => words.day.format(new Date(day)));
  const days = from === to ? first : words.span(first, last);
  return {
    title: titleOf(notice, words),
    body: changes.length === 1 ? withStops(days, changes[0], words) : days,
  };
}

/** More would not show on a lock screen, and push services refuse a long message. */
const PUSH_LENGTH = 240;

export function summarise(notice: RouteNotice, language: Language) {
  const words = WORDS[language];
  const { title, body } = headlineOf(notice, words);
  const details = notice.changes.length === 1 ? detailsOf(notice.changes[0], words) : [];
  const letters = [...[body, ...details].join(". ")];
  const shown =
    letters.length > PUSH_LENGTH ? [...letters.slice(0, PUSH_LENGTH - 1), "…"] : letters;
  return { title, body: shown.join("") };
}

export function routeLetter(recipient: Recipient, notice: RouteNotice): Letter {
  const words = WORDS[recipient.language];
  const { title, body } = headlineOf(notice, words);
  return {
    subject: `${title}: ${body}`,
    heading: title,
    paragraphs: [words.greeting(recipient)],
    rows: notice.changes.map((change) => ({
      label: words.day.format(new Date(change.date)),
      value: [
        withStops(words.titles[change.kind], change, words),
        ...detailsOf(change, words),
      ].join(". "),
    })),
    actions: [{ label: words.open, path: destinationOf(notice).path }],
    footnote: words.footnote,
  };
}
