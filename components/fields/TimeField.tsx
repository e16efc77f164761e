import { timeOfDay } from "@shelftrail/domain/api/fields";
import { useTexts } from "../../hooks";
import { bindable, type FieldState } from "./Bound";
import ParsedBox from "./ParsedBox";
import type { TextLook } from "./TextField";

/** Reads 8, 830, 8:30, 8.30 and 8h30, so that a keypad of digits is enough. Other text stays as it is. */
function readTime(text: string) {
  const [, hours, minutes = "00"] = /^(\d{1,2}?)[:.,h]?(\d{2})?$/i.exec(text.trim()) ?? [];
  return hours ? `${hours.padStart(2, "0")}:${minutes}`.replace("24:00", "00:00") : text;
}

function TimeBox(props: TextLook & FieldState<string>) {
  const t = useTexts("common");
  const wrong = props.value && !timeOfDay.safeParse(props.value).success;
  return (
    <ParsedBox
      inputMode="numeric"
      placeholder="00:00"
      maxLength={5}
      {...props}
      read={readTime}
      write={(value) => value ?? ""}
      complaint={wrong ? t("fields.notATime") : undefined}
    />
  );
}

export default bindable<string, TextLook>(TimeBox);
