import { deactivateUser } from "@shelftrail/domain/api/membership";
import type { Member } from "@shelftrail/domain/api/users";
import { useState } from "react";
import {
  AppText,
  Dialog,
  errorMessage,
  Note,
  ResultDialog,
  SelectField,
  toast,
} from "../../components";
import PromoterField from "../../components/people/PromoterField";
import { useApiMutation, useFormat, useSession, useTexts } from "../../hooks";
import { useOffice } from "../../hooks/useTeam";

export default function DeactivateDialog({ member, onClose }: { member: Member; onClose(): void }) {
  const t = useTexts("team");
  const format = useFormat();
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
      if (handOver.moved + handOver.unplaced.length > 0) return;
      toast.success(t("deactivate.done", { name }));
      onClose();
    },
  });

  if (deactivate.data) {
    const { moved, unplaced } = deactivate.data.handOver;
    const days = [...new Set(unplaced.map(({ date }) => date))];
    const storesOn = (day: string) =>
      unplaced.flatMap((stop) => (stop.date === day ? stop.storeName : []));
    const tone = days.length > 0 ? "warning" : undefined;
    return (
      <ResultDialog
        tone={tone}
        title={t("deactivate.done", { name })}
        onClose={onClose}
        totals={[
          { label: t("deactivate.moved"), value: moved },
          { label: t("deactivate.unplaced"), value: unplaced.length, tone },
        ]}
      >
        {days.length > 0 && <AppText>{t("deactivate.unplacedHint")}</AppText>}
        {days.map((day) => (
          <AppText key={day} variant="small">
            <AppText variant="small" bold>{`${format.day(day)}: `}</AppText>
            {storesOn(day).join(", ")}
          </AppText>
        ))}
      </ResultDialog>
    );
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
