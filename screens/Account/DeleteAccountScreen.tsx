import { eraseAccount } from "@shelftrail/domain/api/profile";
import { Card, ListGroup, ListRow, Note, PasswordField, Screen, toast } from "../../components";
import {
  useApiForm,
  useApiMutation,
  useConfirm,
  useServices,
  useSession,
  useTexts,
} from "../../hooks";
import { useOutboxStatus } from "../../hooks/useOutboxStatus";
import type { ScreenProps } from "../../types/navigation";

export default function DeleteAccountScreen({ navigation }: ScreenProps<"DeleteAccountScreen">) {
  const t = useTexts("account");
  const confirm = useConfirm();
  const { user, company } = useSession();
  const { session } = useServices();
  const { waiting } = useOutboxStatus();
  const erase = useApiMutation(eraseAccount, { invalidates: [] });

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
      if (!(await confirm(question))) return;
      await erase.mutateAsync({ body });
      await session.signOut();
      toast.success(t("erase.done"));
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
      <ListGroup>
        <ListRow icon="eraser" title={t("erase.removed")} detail={t("erase.removedDetail")} />
        <ListRow
          icon="incognito"
          title={t("erase.kept", { company: company.name })}
          detail={t("erase.keptDetail")}
        />
        {user.role === "admin" && (
          <ListRow icon="domain" title={t("erase.workspace")} detail={t("erase.workspaceDetail")} />
        )}
      </ListGroup>
      <Card>
        <PasswordField control={form.control} name="password" label={t("changePassword.current")} />
      </Card>
    </Screen>
  );
}
