import type { PromoterDay } from "@shelftrail/domain/api/dashboard";
import type { Language, Translated } from "@shelftrail/domain/language";
import type { Letter } from "../notices/letter";

export type LatePromoter = PromoterDay & { silent: boolean };

export const LATE_PATH = "dashboard";
const NAMES_IN_PUSH = 5;

const en = {
  title: (count: number) =>
    count === 1 ? "1 promoter has no check-in yet" : `${count} promoters have no check-in yet`,
  intro: "Their first check-in was expected at least 15 minutes ago, and none has arrived.",
  expected: "Expected at",
  silent: "No signal from the phone, so work may be waiting on it.",
  inTouch: "The phone is in touch.",
  open: "Open the Dashboard",
  footnote: "You can turn these notices off in your Profile.",
};

const WORDS: Translated<typeof en> = {
  en,
  pt: {
    title: (count) =>
      count === 1 ? "1 promotor ainda sem check-in" : `${count} promotores ainda sem check-in`,
    intro: "O primeiro check-in era esperado há pelo menos 15 minutos, e nenhum chegou.",
    expected: "Chegada prevista às",
    silent: "Sem sinal do celular, então pode haver trabalho aguardando nele.",
    inTouch: "O celular está em contato.",
    open: "Abrir o Painel",
    footnote: "Você pode desligar estes avisos no seu Perfil.",
  },
};

export function latePush(late: readonly LatePromoter[], language: Language) {
  const names = late.slice(0, NAMES_IN_PUSH).map(({ promoterName }) => promoterName);
  const more = late.length > names.length ? "…" : "";
  return { title: WORDS[language].title(late.length), body: names.join(", ") + more };
}

export function lateLetter(late: readonly LatePromoter[], language: Language): Letter {
  const words = WORDS[language];
  const rows = late.map(({ promoterName, dueAt, dueStoreName, dueStoreBranch, silent }) => {
    const store = [dueStoreName, dueStoreBranch].filter(Boolean).join(", ");
    const contact = silent ? words.silent : words.inTouch;
    return { label: promoterName, value: `${words.expected} ${dueAt}: ${store}. ${contact}` };
  });
  return {
    subject: words.title(late.length),
    heading: words.title(late.length),
    paragraphs: [words.intro],
    rows,
    actions: [{ label: words.open, path: LATE_PATH }],
    footnote: words.footnote,
  };
}
