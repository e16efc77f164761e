import type { BadgeStatus } from "@shelftrail/domain/api/badgeSummary";
import { LOCALE_TAGS, type Language, type Translated } from "@shelftrail/domain/language";
import { DateTime } from "luxon";
import { html } from "../notices/html";
import type { Page } from "../notices/styledPage";
import type { Card } from "./card";

type Verdict = BadgeStatus | "unknown";

const en = {
  valid: { title: "Valid badge", advice: "Check that the photo matches the person." },
  expired: { title: "Expired badge", advice: "The holder's company has to renew it." },
  revoked: { title: "Revoked badge", advice: "The company has withdrawn it. Do not accept it." },
  unknown: { title: "Unknown code", advice: "This is not a Shelftrail badge. Do not accept it." },
  noPhoto: "It has no photo. Check the name against an identity document.",
  photo: "The holder's photo",
  id: "Badge ID",
  validUntil: "Valid until",
  checked: "Checked",
  dayFormat: "MMM d, yyyy",
};

const WORDS: Translated<typeof en> = {
  en,
  pt: {
    valid: { title: "Crachá válido", advice: "Confira se a foto corresponde à pessoa." },
    expired: { title: "Crachá vencido", advice: "A empresa do portador precisa renová-lo." },
    revoked: { title: "Crachá revogado", advice: "A empresa o cancelou. Não o aceite." },
    unknown: { title: "Código desconhecido", advice: "Não é um crachá Shelftrail. Não o aceite." },
    noPhoto: "Ele não tem foto. Confira o nome em um documento de identidade.",
    photo: "Foto do portador",
    id: "Código do crachá",
    validUntil: "Válido até",
    checked: "Verificado em",
    dayFormat: "dd/MM/yyyy",
  },
};

/** Each mark is drawn inside a circle: a tick, clock hands, a cross, an exclamation mark. */
const SIGNS: Record<Verdict, { tone: string; mark: string }> = {
  valid: { tone: "go", mark: "M7 12.5l3.5 3.5 6.5-7" },
  expired: { tone: "caution", mark: "M12 7v5l3.5 2" },
  revoked: { tone: "stop", mark: "M8.5 8.5l7 7m0-7l-7 7" },
  unknown: { tone: "stop", mark: "M12 7v6m0 4v0" },
};

/** Only a valid badge shows its holder, and an unknown one shows nothing at all. */
export function doorPage(language: Language, card?: Card, photo?: string): Page {
  const words = WORDS[language];
  const verdict: Verdict = card?.status ?? "unknown";
  const { title, advice } = words[verdict];
  const spell = (iso: string, format: string) =>
    DateTime.fromISO(iso, { zone: card?.timezone, locale: LOCALE_TAGS[language] }).toFormat(format);

  const holder =
    card?.status === "valid" &&
    html`<section>
        ${photo && html`<img src="${photo}" alt="${words.photo}" />`}
        <h2>${card.name}</h2>
        <p>${card.companyName}</p>
      </section>
      <dl>
        <div>
          <dt>${words.id}</dt>
          <dd>${card.id}</dd>
        </div>
        <div>
          <dt>${words.validUntil}</dt>
          <dd>${spell(card.validUntil, words.dayFormat)}</dd>
        </div>
      </dl>`;
  const checked = card && `${words.checked} ${spell(card.checkedAt, `${words.dayFormat}, t`)}`;

  const body = html`<main>
      <header class="${SIGNS[verdict].tone}">
        <svg viewBox="0 0 24 24" aria-hidden="true">
          <circle cx="12" cy="12" r="10" />
          <path d="${SIGNS[verdict].mark}" />
        </svg>
        <h1>${title}</h1>
        <p>${holder && !photo ? words.noPhoto : advice}</p>
      </header>
      ${holder}
    </main>
    <footer>${checked}<strong>Shelftrail</strong></footer>`;
  return { language, title, body };
}
