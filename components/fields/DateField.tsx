import { useState } from "react";
import { useFormat, useTexts, useToday } from "../../hooks";
import { bindable, type FieldState } from "./Bound";
import CalendarDialog, { type DayBounds } from "./CalendarDialog";
import type { FieldLook } from "./FieldFrame";
import PickerField from "./PickerField";

interface Look extends FieldLook, DayBounds {
  placeholder?: string;
  /** Offers a button that empties the field. */
  onClear?(): void;
}

function DateBox({ value, onChange, min, max, ...look }: Look & FieldState<string>) {
  const t = useTexts("common");
  const format = useFormat();
  const thisYear = useToday().slice(0, 4);
  const [open, setOpen] = useState(false);
  return (
    <PickerField
      placeholder={t("fields.chooseDate")}
      {...look}
      icon="calendar-blank-outline"
      text={value && format.day(value, value.startsWith(thisYear) ? "medium" : "dated")}
      onPress={() => setOpen(true)}
    >
      {open && (
        <CalendarDialog
          title={look.label}
          value={value}
          min={min}
          max={max}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </PickerField>
  );
}

export default bindable<string, Look>(DateBox);
