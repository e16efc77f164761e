import type { FieldValue, ShownField } from "@shelftrail/domain/api/imports";
import type { Role, TravelMode } from "@shelftrail/domain/api/users";
import { usedForPlanning } from "@shelftrail/domain/rules/hours";
import { moneyIn } from "@shelftrail/domain/rules/money";
import { useFormat, useLanguage, useSession, useTexts } from "../../hooks";

const DAYS_IN_HOURS = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"];

/** Gives a function that words a field's value. It is empty for none. */
export function useValueText() {
  const t = useTexts("common");
  const format = useFormat();
  const money = moneyIn(useSession().company.currency, useLanguage());
  return (field: ShownField, value: FieldValue | undefined): string => {
    if (value === null || value === undefined) return "";
    if (typeof value === "boolean") return t(value ? "yes" : "no");
    if (Array.isArray(value)) return value.map((day) => format.weekday(day, "short")).join(", ");
    if (typeof value === "number")
      return field === "price" ? money.format(value) : format.number(value);
    if (field === "startsOn" || field === "endsOn") return format.day(value, "dated");
    if (field === "hours" && usedForPlanning(value))
      return value.replace(/\b[A-Z][a-z]\b/g, (day) =>
        DAYS_IN_HOURS.includes(day) ? format.weekday(DAYS_IN_HOURS.indexOf(day) + 1, "short") : day,
      );
    if (field === "role") return t(`role.${value as Role}`);
    if (field === "travelMode") return t(`travelMode.${value as TravelMode}`);
    return value;
  };
}
