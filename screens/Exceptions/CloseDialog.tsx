import { closeException, type Exception } from "@shelftrail/domain/api/exceptions";
import { useState } from "react";
import { AppText, Column, Dialog } from "../../components";
import { useApiMutation, useTexts } from "../../hooks";
import NoteDialog from "../Reports/NoteDialog";
import ExceptionStory from "./ExceptionStory";
import { useExceptionWords } from "./useExceptionWords";

function CloseDialog({ exception, onDone }: { exception: Exception; onDone(): void }) {
  const t = useTexts("reports");
  const { whose } = useExceptionWords(exception);
  const close = useApiMutation(closeException, { success: t("exceptions.wasClosed") });
  const story = (
    <>
      <Column gap={0}>
        {exception.storeName && <AppText bold>{exception.storeName}</AppText>}
        <AppText variant="small" muted>
          {[exception.storeAddress, whose].filter(Boolean).join("\n")}
        </AppText>
      </Column>
      <ExceptionStory exception={exception} />
    </>
  );

  return exception.closedAt ? (
    <Dialog title={t("exceptions.wasClosed")} onClose={onDone}>
      {story}
    </Dialog>
  ) : (
    <NoteDialog
      title={t("exceptions.close")}
      hint={t("exceptions.noteHint")}
      rules={closeException.body}
      onSave={(note) => close.mutateAsync({ params: { id: exception.id }, body: { note } })}
      onClose={onDone}
    >
      {story}
    </NoteDialog>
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
