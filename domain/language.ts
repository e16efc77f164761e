export const LANGUAGES = ["en", "pt"] as const;
export type Language = (typeof LANGUAGES)[number];

/** One text in every language that Shelftrail speaks. */
export type Translated<Text = string> = Record<Language, Text>;

/** The first language of ours in a list of tags, such as an Accept-Language header. */
export function pickLanguage(tags: string | null | undefined): Language {
  for (const tag of (tags ?? "").toLowerCase().split(",")) {
    const language = LANGUAGES.find((known) => known === tag.trim().split(/[-_;]/)[0]);
    if (language) return language;
  }
  return "en";
}

export const LOCALE_TAGS: Translated = { en: "en-US", pt: "pt-BR" };
