import { pickLanguage } from "@shelftrail/domain/language";
import { useTranslation } from "react-i18next";
import type english from "../locales/en";

/** An area's texts. The shared words are there too, as `t("common:save")`. */
export function useTexts<Area extends keyof typeof english>(area: Area) {
  return useTranslation<[Area, "common"]>([area, "common"]).t;
}

export const useLanguage = () => pickLanguage(useTranslation().i18n.language);
