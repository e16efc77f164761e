// A phone's engine has no plural rules of its own.
import "intl-pluralrules";
import { getLocales } from "expo-localization";

export const deviceLanguages = (): readonly string[] =>
  getLocales().map((locale) => locale.languageTag);
