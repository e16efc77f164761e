import "intl-pluralrules";
import { pickLanguage, type Language, type Translated } from "@shelftrail/domain/language";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import english from "./en";
import portuguese from "./pt";

/** Unicode's rules put 0 in the singular and millions apart. Brazilians use the plural for both. */
function withEverydayPlurals<Texts extends object>(texts: Texts): Texts {
  return Object.fromEntries(
    Object.entries(texts).flatMap(([key, text]) => {
      if (typeof text !== "string") return [[key, withEverydayPlurals(text)]];
      if (!key.endsWith("_other")) return [[key, text]];
      const forms = ["zero", "many"].map((form) => key.replace(/other$/, form));
      return [key, ...forms.filter((form) => !(form in texts))].map((form) => [form, text]);
    }),
  ) as Texts;
}

export const LANGUAGE_NAMES: Translated = { en: "English", pt: "Português" };

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {},
  lng: pickLanguage(String(getLocales().map((locale) => locale.languageTag))),
  fallbackLng: "en",
  defaultNS: "common",
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});

/** The office's texts come with its screens. */
export function addTexts({ en, pt }: Record<Language, object>) {
  for (const [language, texts] of Object.entries({ en, pt: withEverydayPlurals(pt) }))
    for (const [area, words] of Object.entries(texts))
      i18n.addResourceBundle(language, area, words);
}
addTexts({ en: english, pt: portuguese });

export const currentLanguage = () => pickLanguage(i18n.language);
