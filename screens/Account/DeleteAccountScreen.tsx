import { eraseAccount } from "@shelftrail/domain/api/profile";
import { Card, Note, PasswordField, Screen } from "../../components";
import { useApiForm, useConfirm, useSession, useTexts } from "../../hooks";
import { useOutboxStatus } from "../../hooks/useOutboxStatus";
import type { ScreenProps } from "../../types/navigation";
import ErasureFacts from "./ErasureFacts";
import { useErasure } from "./useErasure";

export default function DeleteAccountScreen({ navigation }: ScreenProps<"DeleteAccountScreen">) {
  const t = useTexts("account");
  const confirm = useConfirm();
  const { user } = useSession();
  const { waiting } = useOutboxStatus();
  const erase = useErasure();

  const form = useApiForm(eraseAccount.body, {
    defaultValues: { password: "" },
    guard: false,
    async onSubmit(body) {
      const question = {
        title: t("erase.question"),
        message: t("erase.warning"),
        confirmLabel: t("erase.confirm"),
        danger: true,
      };
      if (await confirm(question)) await erase.mutateAsync({ body });
    },
  });

  return (
    <Screen
      narrow
      title={t("erase.title")}
      subtitle={t("erase.warning")}
      failure={form.refusal}
      mainAction={{
        label: t("erase.title"),
        danger: true,
        disabled: waiting > 0,
        busy: erase.isPending,
        onPress: form.submit,
      }}
    >
      {waiting > 0 && (
        <Note
          tone="warning"
          message={t("erase.unsent", { count: waiting })}
          action={
            user.role === "promoter" && {
              label: t("common:frame.unsentWork"),
              onPress: () => navigation.navigate("UnsentWorkScreen"),
            }
          }
        />
      )}
      <ErasureFacts />
      <Card>
        <PasswordField control={form.control} name="password" label={t("changePassword.current")} />
      </Card>
    </Screen>
  );
}
