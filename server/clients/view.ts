import { openClientPage, type ClientView } from "@shelftrail/domain/api/clientLinks";
import { pathOf, type Endpoint } from "@shelftrail/domain/api/endpoint";
import { LOCALE_TAGS, type Language } from "@shelftrail/domain/language";
import { addDays } from "@shelftrail/domain/rules/dates";
import { monthOf } from "@shelftrail/domain/rules/periods";
import { html, type Piece } from "../notices/html";
import { dayFormat } from "../reports/book/paper";
import type { Client } from "./client";
import { WORDS } from "./words";

const LONGEST_DAYS = 366;

/** This month by default. Days in the wrong order change places, and more than a year is cut short. */
function rangeOf(asked: ClientView, today: string) {
  const month = monthOf(asked.from ?? asked.to ?? today);
  const [first, to] = [asked.from ?? month.from, asked.to ?? month.to].sort();
  const earliest = addDays(to, 1 - LONGEST_DAYS);
  return { from: first < earliest ? earliest : first, to };
}

/** What a client asked to see, with the ways to word it and to link on from it. */
export async function viewOf(client: Client, asked: ClientView, language: Language) {
  const filter = { ...rangeOf(asked, client.today), chain: asked.chain, storeId: asked.storeId };
  const days = dayFormat(language, "medium");
  const numbers = new Intl.NumberFormat(LOCALE_TAGS[language]);

  return {
    ...client,
    asked,
    language,
    tab: asked.tab ?? "delivery",
    filter: { ...filter, brand: client.brand },
    edition: await client.editionOf(filter, language),
    words: WORDS[language],
    count: (value: number) => numbers.format(value),
    day: (day: string) => days.format(new Date(day)),
    period: days.formatRange(new Date(filter.from), new Date(filter.to)),
    /** This view with some things changed, from its first page. */
    linkTo(changes: ClientView, endpoint: Endpoint = openClientPage) {
      const next = { ...asked, ...filter, cursor: undefined, ...changes };
      const given = Object.entries(next).flatMap(([name, value]) => (value ? [[name, value]] : []));
      return `${pathOf(endpoint, { token: client.token })}?${new URLSearchParams(Object.fromEntries(given))}`;
    },
  };
}

export type View = Awaited<ReturnType<typeof viewOf>>;

export const table = (titles: string[], rows: Piece[][]) =>
  html`<table>
    <tr>
      ${titles.map((title) => html`<th scope="col">${title}</th>`)}
    </tr>
    ${rows.map(
      (cells) =>
        html`<tr>
          ${cells.map((cell) => html`<td>${cell}</td>`)}
        </tr>`,
    )}
  </table>`;

export const notice = (text: string) => html`<p class="card">${text}</p>`;

export const nextPage = ({ linkTo, words }: View, cursor: string | null) =>
  cursor && html`<a class="button" href="${linkTo({ cursor })}">${words.more}</a>`;

export const joined = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(" · ");
