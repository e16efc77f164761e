import type { FieldValue, ShownField } from "@shelftrail/domain/api/imports";
import type { Role, TravelMode } from "@shelftrail/domain/api/users";
import { moneyIn } from "@shelftrail/domain/rules/money";
import { useFormat, useLanguage, useSession, useTexts } from "../../hooks";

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
    if (field === "role") return t(`role.${value as Role}`);
    if (field === "travelMode") return t(`travelMode.${value as TravelMode}`);
    return value;
  };
}
