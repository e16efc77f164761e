import type { RequestOf } from "@shelftrail/domain/api/endpoint";
import { closeException, closeExceptions } from "@shelftrail/domain/api/exceptions";
import { toast } from "../../components";
import { useApiMutation, useTexts } from "../../hooks";
import NoteDialog from "../Reports/NoteDialog";

export interface ManyExceptions {
  exceptions: RequestOf<typeof closeExceptions>["body"]["exceptions"];
  count: number;
}

export default function CloseManyDialog({
  exceptions,
  count,
  onDone,
}: ManyExceptions & { onDone(): void }) {
  const t = useTexts("reports");
  const close = useApiMutation(closeExceptions, {
    onSuccess: ({ closed }) => toast.success(t("exceptions.wereClosed", { count: closed })),
  });
  return (
    <NoteDialog
      title={t("exceptions.closeMany", { count })}
      message={t(
        Array.isArray(exceptions) ? "exceptions.closeManyMessage" : "exceptions.closeAllMessage",
      )}
      hint={t("exceptions.noteHint")}
      rules={closeException.body}
      onSave={(note) => close.mutateAsync({ body: { exceptions, note } })}
      onClose={onDone}
    />
  );
}
