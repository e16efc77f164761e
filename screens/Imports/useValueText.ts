import type { FieldValue, ShownField } from "@shelftrail/domain/api/imports";
import type { Role, TravelMode } from "@shelftrail/domain/api/users";
import { useFormat, useTexts } from "../../hooks";

/** Gives a function that words a field's value. It is empty for none. */
export function useValueText() {
  const t = useTexts("common");
  const format = useFormat();
  return (field: ShownField, value: FieldValue | undefined): string => {
    if (value === null || value === undefined) return "";
    if (typeof value === "boolean") return t(value ? "yes" : "no");
    if (Array.isArray(value)) return value.map((day) => format.weekday(day, "short")).join(", ");
    if (typeof value === "number") return format.number(value);
    if (field === "role") return t(`role.${value as Role}`);
    if (field === "travelMode") return t(`travelMode.${value as TravelMode}`);
    return value;
  };
}
