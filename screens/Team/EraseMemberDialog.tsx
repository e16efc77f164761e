import { eraseUser } from "@shelftrail/domain/api/membership";
import type { Member } from "@shelftrail/domain/api/users";
import { Dialog, errorMessage } from "../../components";
import { useApiMutation, useTexts } from "../../hooks";

interface Props {
  member: Member;
  onErased(): void;
  onClose(): void;
}

export default function EraseMemberDialog({ member: { id, name }, onErased, onClose }: Props) {
  const t = useTexts("team");
  const erase = useApiMutation(eraseUser, { success: t("erase.done"), onSuccess: onErased });
  return (
    <Dialog
      title={t("erase.title", { name })}
      message={t("erase.message")}
      onClose={onClose}
      failure={erase.error ? errorMessage(erase.error) : undefined}
      action={{
        label: t("erase.confirm"),
        danger: true,
        busy: erase.isPending,
        onPress: () => erase.mutate({ params: { id } }, { onError() {} }),
      }}
    />
  );
}
