import { deactivateUser } from "@shelftrail/domain/api/membership";
import type { Member } from "@shelftrail/domain/api/users";
import { useState } from "react";
import { Dialog, errorMessage, Note, SelectField, toast } from "../../components";
import PromoterField from "../../components/people/PromoterField";
import { useApiMutation, useSession, useTexts } from "../../hooks";
import { useOffice } from "../../hooks/useTeam";
import MovedDialog, { needsAttention } from "../Routes/MovedDialog";

export default function DeactivateDialog({ member, onClose }: { member: Member; onClose(): void }) {
  const t = useTexts("team");
  const { id, name, version, teamSize } = member;
  const viewerId = useSession().user.id;
  const heirs = useOffice().filter((other) => other.id !== id && other.status !== "inactive");
  const [chosenId, setSuccessorId] = useState<string>();
  const nextInLine = [member.supervisorId, viewerId].flatMap((wanted) =>
    heirs.filter((heir) => heir.id === wanted),
  );
  const successorId = chosenId ?? (teamSize > 0 ? [...nextInLine, ...heirs].at(0)?.id : undefined);
  const deactivate = useApiMutation(deactivateUser, {
    onSuccess({ handOver }) {
      const count = handOver.moved;
      toast.success(t(count > 0 ? "deactivate.handedOver" : "deactivate.done", { name, count }));
      if (!needsAttention(handOver)) onClose();
    },
  });

  if (deactivate.data) {
    const message = successorId ? undefined : t("deactivate.waiting");
    return <MovedDialog result={deactivate.data.handOver} message={message} onClose={onClose} />;
  }

  return (
    <Dialog
      title={t("deactivate.title", { name })}
      message={t("deactivate.message")}
      onClose={onClose}
      failure={deactivate.error ? errorMessage(deactivate.error) : undefined}
      action={{
        label: t("deactivate.action"),
        danger: true,
        busy: deactivate.isPending,
        onPress: () =>
          deactivate.mutate({ params: { id }, body: { successorId, version } }, { onError() {} }),
      }}
    >
      {teamSize > 0 && (
        <SelectField
          label={t("deactivate.heir", { count: teamSize })}
          options={heirs.map((heir) => ({ value: heir.id, label: heir.name }))}
          value={successorId}
          onChange={setSuccessorId}
        />
      )}
      {member.role === "promoter" && (
        <>
          <PromoterField
            label={t("deactivate.successor")}
            placeholder={t("deactivate.nobody")}
            hint={t("deactivate.successorHint")}
            exceptId={id}
            value={successorId}
            onChange={setSuccessorId}
            onClear={() => setSuccessorId(undefined)}
          />
          <Note message={t("deactivate.unsent")} />
        </>
      )}
    </Dialog>
  );
}
