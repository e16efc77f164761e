import type { AnswerValue } from "@shelftrail/domain/api/visits";
import { useFormat } from "./useFormat";
import { useTexts } from "./useTexts";

/** Puts the answer to a step of this type into words. No answer gives the empty text. */
export function useAnswerText() {
  const t = useTexts("field");
  const format = useFormat();
  return (value: AnswerValue, type?: string) => {
    if (value === null) return "";
    if (typeof value === "boolean") return t(value ? "common:yes" : "common:no");
    if (typeof value === "number") return format.amount(value);
    if (Array.isArray(value))
      return type === "choices" ? value.join(", ") : t("common:photos", { count: value.length });
    if (type === "date") return format.day(value, "dated");
    return type === "signature" ? t("step.signed") : value.trim();
  };
}
