import { pickLanguage } from "@shelftrail/domain/language";
import type { FlatNamespace } from "i18next";
import { useTranslation } from "react-i18next";

/** An area's texts. The shared words are there too, as `t("common:save")`. */
export function useTexts<Area extends FlatNamespace>(area: Area) {
  return useTranslation<[Area, "common"]>([area, "common"]).t;
}

export const useLanguage = () => pickLanguage(useTranslation().i18n.language);
