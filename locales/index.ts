import { pickLanguage, type Translated } from "@shelftrail/domain/language";
import { createInstance } from "i18next";
import { deviceLanguages } from "./device";
import english from "./en";
import portuguese from "./pt";

/** Unicode's rules put 0 in the singular and millions apart. Brazilians use the plural for both. */
function withEverydayPlurals<Texts extends object>(texts: Texts): Texts {
  const all = { ...texts } as Record<string, string | object>;
  for (const key of Object.keys(texts)) {
    const text = all[key];
    if (typeof text !== "string") all[key] = withEverydayPlurals(text);
    else if (key.endsWith("_other"))
      for (const form of ["zero", "many"]) all[key.replace(/other$/, form)] ??= text;
  }
  return all as Texts;
}

type Areas = Record<string, object>;
const resourcesOf = ({ en, pt }: Translated<Areas>) => ({ en, pt: withEverydayPlurals(pt) });

export const LANGUAGE_NAMES: Translated = { en: "English", pt: "Português" };

export const i18n = createInstance();

void i18n.init({
  resources: resourcesOf({ en: english, pt: portuguese }),
  lng: pickLanguage(deviceLanguages().join()),
  fallbackLng: "en",
  defaultNS: "common",
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});

/** The office's texts come with its screens. */
export function addTexts(texts: Translated<Areas>) {
  for (const [language, areas] of Object.entries(resourcesOf(texts)))
    for (const [area, words] of Object.entries(areas))
      i18n.addResourceBundle(language, area, words);
}

export const currentLanguage = () => pickLanguage(i18n.language);
