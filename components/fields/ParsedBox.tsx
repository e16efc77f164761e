import { useState } from "react";
import type { FieldState } from "./Bound";
import { TextBox, type TextLook } from "./TextField";

interface Props<Value> extends TextLook, FieldState<Value> {
  read(text: string): Value;
  write(value: Value | null | undefined): string;
  /** What is wrong with the value, said once the cursor has left. */
  complaint?: string;
}

/** A text box whose value is not text. What is typed stays as typed for as long as it means that value. */
export default function ParsedBox<Value>({
  read,
  write,
  complaint,
  value,
  onChange,
  onBlur,
  error,
  ...box
}: Props<Value>) {
  const [draft, setDraft] = useState<{ text: string; value: Value; typing: boolean }>();
  const typed = draft && (draft.typing || Object.is(draft.value, value)) ? draft : undefined;
  const wrong = typed?.typing && !error ? undefined : complaint;

  return (
    <TextBox
      selectTextOnFocus
      {...box}
      value={typed?.text ?? write(value)}
      error={wrong ?? error}
      onChange={(text) => {
        const next = read(text);
        setDraft({ text, value: next, typing: true });
        onChange(next);
      }}
      onBlur={() => {
        setDraft(complaint && draft ? { ...draft, typing: false } : undefined);
        onBlur?.();
      }}
    />
  );
}
