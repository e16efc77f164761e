import { closeException, type Exception } from "@shelftrail/domain/api/exceptions";
import { useState } from "react";
import { AppText, Column, Dialog, TextField } from "../../components";
import { useApiForm, useApiMutation, useTexts } from "../../hooks";
import ExceptionStory from "./ExceptionStory";
import { useExceptionWords } from "./useExceptionWords";

function CloseDialog({ exception, onDone }: { exception: Exception; onDone(): void }) {
  const t = useTexts("reports");
  const { whose } = useExceptionWords(exception);
  const open = !exception.closedAt;
  const close = useApiMutation(closeException, {
    success: t("exceptions.wasClosed"),
    onSuccess: onDone,
  });
  const form = useApiForm(closeException.body, {
    defaultValues: { note: "" },
    onSubmit: (body) => close.mutateAsync({ params: { id: exception.id }, body }),
  });
  const { isDirty } = form.formState;

  return (
    <Dialog
      title={t(open ? "exceptions.close" : "exceptions.wasClosed")}
      onClose={onDone}
      edited={isDirty}
      failure={form.failure}
      action={open && { label: t("exceptions.close"), onPress: form.submit, busy: form.saving }}
    >
      <Column gap={0}>
        {exception.storeName && <AppText bold>{exception.storeName}</AppText>}
        <AppText variant="small" muted>
          {[exception.storeAddress, whose].filter(Boolean).join("\n")}
        </AppText>
      </Column>
      <ExceptionStory exception={exception} />
      {open && (
        <TextField
          control={form.control}
          name="note"
          multiline
          optional
          label={t("exceptions.note")}
          hint={t("exceptions.noteHint")}
        />
      )}
    </Dialog>
  );
}

/** The dialog belongs to the list and not to a row, so a refresh cannot take a half-typed note away. */
export function useCloseDialog() {
  const [exception, ask] = useState<Exception>();
  return {
    ask,
    dialog: exception && <CloseDialog exception={exception} onDone={() => ask(undefined)} />,
  };
}
