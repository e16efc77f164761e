import type { Language, Translated } from "@shelftrail/domain/language";

const FORMER_MEMBER: Translated = { en: "Former member", pt: "Ex-integrante" };

/** What the record calls someone whose account is gone. */
export const pseudonymOf = (userId: string, language: Language) =>
  `${FORMER_MEMBER[language]} ${userId.slice(0, 6).toUpperCase()}`;
