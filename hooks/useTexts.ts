import type { FlatNamespace, TFunction } from "i18next";
import { useMemo, useSyncExternalStore } from "react";
import { currentLanguage, i18n } from "../locales";

function watchLanguage(onChange: () => void) {
  i18n.on("languageChanged", onChange);
  return () => i18n.off("languageChanged", onChange);
}

export const useLanguage = () => useSyncExternalStore(watchLanguage, currentLanguage);

/** An area's texts. The shared words are there too, as `t("common:save")`. */
export function useTexts<Area extends FlatNamespace>(area: Area) {
  const language = useLanguage();
  return useMemo(
    () => i18n.getFixedT(language, area) as unknown as TFunction<[Area, "common"]>,
    [language, area],
  );
}
