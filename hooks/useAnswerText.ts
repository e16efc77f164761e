import type { AnswerValue } from "@shelftrail/domain/api/visits";
import { useFormat } from "./useFormat";
import { useTexts } from "./useTexts";

/** Puts an answer into words. No answer gives the empty text. */
export function useAnswerText() {
  const t = useTexts("common");
  const format = useFormat();
  return (value: AnswerValue) => {
    if (typeof value === "boolean") return t(value ? "yes" : "no");
    if (typeof value === "number") return format.amount(value);
    return Array.isArray(value) ? t("photos", { count: value.length }) : (value?.trim() ?? "");
  };
}
