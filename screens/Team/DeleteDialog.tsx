import { deleteUser, userClosedExceptions, userHasVisits } from "@shelftrail/domain/api/membership";
import type { Member } from "@shelftrail/domain/api/users";
import { Dialog, errorMessage } from "../../components";
import { useApiMutation, useTexts } from "../../hooks";
import { isRefusal } from "../../services/api/errors";

interface Props {
  member: Member;
  onDeleted(): void;
  onDeactivate(): void;
  onClose(): void;
}

export default function DeleteDialog({ member, onDeleted, onDeactivate, onClose }: Props) {
  const t = useTexts("team");
  const { id, name, version } = member;
  const { mutate, isPending, error } = useApiMutation(deleteUser, {
    success: t("remove.done"),
    onSuccess: onDeleted,
  });

  if (isRefusal(error, userHasVisits) || isRefusal(error, userClosedExceptions)) {
    return (
      <Dialog
        title={t("remove.refused", { name })}
        message={errorMessage(error)}
        onClose={onClose}
        action={{ label: t("remove.instead"), onPress: onDeactivate }}
      />
    );
  }
  return (
    <Dialog
      title={t("remove.title", { name })}
      message={t("remove.message")}
      onClose={onClose}
      failure={error ? errorMessage(error) : undefined}
      action={{
        label: t("common:delete"),
        danger: true,
        busy: isPending,
        onPress: () => mutate({ params: { id }, query: { version } }, { onError() {} }),
      }}
    />
  );
}
