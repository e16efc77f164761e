import { useState } from "react";
import { useController } from "react-hook-form";
import { TextField } from "../../components";
import { useTexts } from "../../hooks";
import type { StepFieldProps } from "./useTemplateForm";

interface Props extends StepFieldProps {
  onFocus(): void;
}

/** A choice's options as lines of text, so that a column from a spreadsheet can be pasted in. */
export default function OptionsField({ control, index, onFocus }: Props) {
  const t = useTexts("templates");
  const { field, fieldState } = useController({ control, name: `steps.${index}.options` });
  const [typed, setTyped] = useState(field.value?.join("\n"));

  function change(text: string) {
    setTyped(text);
    field.onChange(text.split("\n").flatMap((line) => line.trim() || []));
  }

  return (
    <TextField
      multiline
      label={t("options")}
      hint={t("optionsHint")}
      value={typed}
      onChange={change}
      onFocus={onFocus}
      // The error is the list's own, or else a list with one for each wrong option.
      error={[fieldState.error].flat().find(Boolean)?.message}
    />
  );
}
