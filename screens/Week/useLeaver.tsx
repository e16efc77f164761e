import { handOverSchedules, listSchedules, type Schedule } from "@shelftrail/domain/api/schedules";
import { useState } from "react";
import { Dialog, errorMessage, Note, toast } from "../../components";
import PromoterField from "../../components/people/PromoterField";
import { useApiMutation, useApiQuery, useTexts } from "../../hooks";
import MovedDialog, { needsAttention } from "../Routes/MovedDialog";

function HandOverDialog({ day, onClose }: { day: Schedule; onClose(): void }) {
  const t = useTexts("week");
  const { promoterId, promoterName: name } = day;
  const [successorId, setSuccessorId] = useState<string>();
  const { mutate, data, error, isPending } = useApiMutation(handOverSchedules, {
    onSuccess(moved) {
      toast.success(t("leaver.done"));
      if (!needsAttention(moved)) onClose();
    },
  });
  if (data) return <MovedDialog result={data} onClose={onClose} />;

  return (
    <Dialog
      title={t("leaver.title", { name })}
      message={t("leaver.message")}
      onClose={onClose}
      failure={error ? errorMessage(error) : undefined}
      action={{
        label: t("leaver.action"),
        busy: isPending,
        disabled: !successorId,
        onPress: () =>
          successorId && mutate({ body: { promoterId, successorId } }, { onError() {} }),
      }}
    >
      <PromoterField
        label={t("common:role.promoter")}
        value={successorId}
        onChange={setSuccessorId}
      />
    </Dialog>
  );
}

/** A note of repeating days whose promoter has left, one leaver at a time, and the dialog that it opens. */
export function useLeaver({ supervisorId, ready }: { supervisorId?: string; ready: boolean }) {
  const t = useTexts("week");
  const query = { orphaned: true, supervisorId, limit: 1 };
  const first = useApiQuery(listSchedules, { query }, { enabled: ready }).data?.items.at(0);
  const [opened, setOpened] = useState<Schedule>();
  return {
    note: first && (
      <Note
        tone="warning"
        icon="repeat-off"
        message={t("leaver.note", { name: first.promoterName })}
        action={{ label: t("leaver.action"), onPress: () => setOpened(first) }}
      />
    ),
    dialog: opened && <HandOverDialog day={opened} onClose={() => setOpened(undefined)} />,
  };
}
