import type { AnswerValue } from "@shelftrail/domain/api/visits";
import { typedNumber } from "@shelftrail/domain/rules/numbers";
import { useLanguage, useTexts } from "../../hooks";

/** An answer in words. */
export function useAnswerText() {
  const t = useTexts("field");
  const language = useLanguage();
  return (value: AnswerValue) => {
    if (Array.isArray(value)) return t("common:photos", { count: value.length });
    if (typeof value === "boolean") return t(value ? "common:yes" : "common:no");
    return typeof value === "number"
      ? typedNumber(value, language)
      : (value ?? t("visit.notAnswered"));
  };
}
