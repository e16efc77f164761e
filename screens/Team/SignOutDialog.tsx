import { reissueBadge } from "@shelftrail/domain/api/badges";
import { signOutEverywhere } from "@shelftrail/domain/api/membership";
import type { Member } from "@shelftrail/domain/api/users";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { CheckboxField, Dialog, errorMessage, Note, toast } from "../../components";
import { useTexts } from "../../hooks";
import { useWrite } from "../../hooks/useApiMutation";

export default function SignOutDialog({ member, onClose }: { member: Member; onClose(): void }) {
  const t = useTexts("team");
  const write = useWrite();
  const { id, name } = member;
  const [badge] = useState(member.badge?.status === "valid" ? member.badge : undefined);
  const [replacing, setReplacing] = useState(true);
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      // In this order, so that the lost phone cannot fetch the new badge.
      await write(signOutEverywhere, { params: { id } });
      if (badge && replacing) await write(reissueBadge, { params: { id: badge.id } });
      toast.success(t("signOut.done", { name }));
      onClose();
    },
  });

  return (
    <Dialog
      title={t("signOut.title", { name })}
      message={t("signOut.message")}
      onClose={onClose}
      failure={error ? errorMessage(error) : undefined}
      action={{
        label: t("signOut.action"),
        danger: true,
        busy: isPending,
        onPress: () => mutate(),
      }}
    >
      {badge && (
        <CheckboxField
          label={t("signOut.newBadge")}
          hint={t("signOut.newBadgeHint")}
          value={replacing}
          onChange={setReplacing}
        />
      )}
      {member.role === "promoter" && <Note message={t("deactivate.unsent")} />}
    </Dialog>
  );
}
