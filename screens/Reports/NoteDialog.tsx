import type { PropsWithChildren } from "react";
import type { z } from "zod";
import { Dialog, TextField } from "../../components";
import { useApiForm, useIsWide, useTexts } from "../../hooks";

interface Props extends PropsWithChildren {
  /** Also the words of its button. */
  title: string;
  message?: string;
  /** Who reads the note. */
  hint: string;
  rules: z.ZodType<{ note?: string }, { note?: string }>;
  danger?: boolean;
  disabled?: boolean;
  onSave(note: string): Promise<unknown>;
  onClose(): void;
}

/** Asks for the note that goes with a decision of the office. */
export default function NoteDialog({
  hint,
  rules,
  danger,
  disabled,
  onSave,
  children,
  ...dialog
}: Props) {
  const t = useTexts("reports");
  const form = useApiForm(rules, {
    defaultValues: { note: "" },
    onSubmit: ({ note = "" }) => onSave(note).then(dialog.onClose),
  });
  return (
    <Dialog
      {...dialog}
      edited={form.formState.isDirty}
      failure={form.failure}
      action={{ label: dialog.title, onPress: form.submit, busy: form.saving, danger, disabled }}
    >
      {children}
      <TextField
        control={form.control}
        name="note"
        autoFocus={useIsWide()}
        onSubmitEditing={disabled ? undefined : form.submit}
        optional={rules.safeParse({}).success}
        label={t("exceptions.note")}
        hint={hint}
      />
    </Dialog>
  );
}
