import { useState } from "react";
import { Dialog, errorMessage, PasswordField } from "../../components";
import { useTexts } from "../../hooks";
import ErasureFacts from "./ErasureFacts";
import { useErasure } from "./useErasure";

/** "Delete my account" for someone who is deactivated, and so has no Profile. */
export default function EraseDialog({ onClose }: { onClose(): void }) {
  const t = useTexts("account");
  const [password, setPassword] = useState("");
  const { mutate, isPending, error } = useErasure();
  return (
    <Dialog
      title={t("erase.question")}
      message={t("erase.warning")}
      onClose={onClose}
      failure={error ? errorMessage(error) : undefined}
      action={{
        label: t("erase.confirm"),
        danger: true,
        disabled: !password,
        busy: isPending,
        onPress: () => mutate({ body: { password } }, { onError() {} }),
      }}
    >
      <ErasureFacts />
      <PasswordField label={t("changePassword.current")} value={password} onChange={setPassword} />
    </Dialog>
  );
}
