import { parseTypedNumber, typedNumber } from "@shelftrail/domain/rules/numbers";
import { useLanguage, useTexts } from "../../hooks";
import { bindable, type FieldState } from "./Bound";
import ParsedBox from "./ParsedBox";
import type { TextLook } from "./TextField";

interface Look extends TextLook {
  /** Offers a keypad with no decimal mark. */
  whole?: boolean;
}

/** Blank is null. Text that is no number is NaN, which no schema accepts. */
function NumberBox({ whole, ...props }: Look & FieldState<number | null>) {
  const t = useTexts("common");
  const language = useLanguage();
  const write = (value: number | null | undefined) =>
    typeof value === "number" && !Number.isNaN(value) ? typedNumber(value, language) : "";
  return (
    <ParsedBox
      inputMode={whole ? "numeric" : "decimal"}
      {...props}
      read={(text) => (text.trim() ? (parseTypedNumber(text, language) ?? NaN) : null)}
      write={write}
      complaint={Number.isNaN(props.value) ? t("fields.notANumber") : undefined}
    />
  );
}

export default bindable<number | null, Look>(NumberBox);
