import type { EntryKind, PromoterTotal, Rates } from "../api/statements";
import type { Language, Translated } from "../language";

// What screens, sheets and the PDF all call these.

export const ENTRY_NAMES: Translated<Record<EntryKind, string>> = {
  en: {
    billed: "Billed",
    extra: "Extra",
    short: "Short",
    notDone: "Not done",
    missed: "Missed",
    voided: "Voided",
  },
  pt: {
    billed: "Faturado",
    extra: "Extra",
    short: "Faltou",
    notDone: "Não feito",
    missed: "Perdido",
    voided: "Anulado",
  },
};

export const BASIS_NAMES: Translated<Record<PromoterTotal["distanceBasis"], string>> = {
  en: { straight: "Straight lines", mixed: "Partly straight lines", roads: "By road" },
  pt: { straight: "Em linha reta", mixed: "Em parte em linha reta", roads: "Pelas ruas" },
};

export const BILLING_LEGEND: Translated = {
  en: "Billed: done, within the contract. Extra: done beyond it, and not charged. Short: what a contracted period lacked when it ended.",
  pt: "Faturado: feito dentro do contrato. Extra: feito além dele, sem cobrança. Faltou: o que um período contratado ficou devendo ao terminar.",
};

const RATE_WORDS = {
  en: { aVisit: "a visit", aKm: "a km", none: "No rate" },
  pt: { aVisit: "por visita", aKm: "por km", none: "Sem valor" },
};

export function ratesInWords(
  { visitCents, kmCents }: Rates,
  language: Language,
  money: (cents: number) => string,
) {
  const { aVisit, aKm, none } = RATE_WORDS[language];
  const parts = [
    visitCents !== null && `${money(visitCents)} ${aVisit}`,
    kmCents !== null && `${money(kmCents)} ${aKm}`,
  ];
  return parts.filter(Boolean).join(" · ") || none;
}
