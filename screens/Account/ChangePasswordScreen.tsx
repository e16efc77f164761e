import { changePassword, getProfile } from "@shelftrail/domain/api/profile";
import { Card, Note, PasswordField, Screen } from "../../components";
import { useApiForm, useApiMutation, useApiQuery, useSession, useTexts } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";

export default function ChangePasswordScreen({ navigation }: ScreenProps<"ChangePasswordScreen">) {
  const t = useTexts("account");
  const profile = useApiQuery(getProfile).data;
  const needsCurrent = profile?.needsCurrentPassword ?? true;
  const wasRemoved = profile?.hasPassword === false;
  const { email } = useSession().user;
  const change = useApiMutation(changePassword, {
    success: t("changePassword.done"),
    onSuccess: () => navigation.goBack(),
  });
  const schema = changePassword.body.refine((typed) => !needsCurrent || typed.currentPassword, {
    path: ["currentPassword"],
    error: t("changePassword.currentMissing"),
  });
  const form = useApiForm(schema, {
    defaultValues: { currentPassword: undefined, password: "" },
    onSubmit: (body) => change.mutateAsync({ body }),
  });

  return (
    <Screen
      narrow
      title={t(wasRemoved ? "changePassword.choose" : "changePassword.title")}
      subtitle={wasRemoved ? undefined : t("changePassword.message")}
      failure={form.refusal}
      mainAction={{ label: t("common:save"), busy: form.saving, onPress: form.submit }}
    >
      {wasRemoved && <Note tone="warning" message={t("changePassword.removed")} />}
      <Card>
        {needsCurrent && (
          <PasswordField
            control={form.control}
            name="currentPassword"
            label={t("changePassword.current")}
            hint={t(email ? "changePassword.currentHint" : "changePassword.currentHintByPhone")}
          />
        )}
        <PasswordField
          control={form.control}
          name="password"
          label={t("changePassword.next")}
          hint={t("passwordHint")}
          autoComplete="new-password"
          onSubmitEditing={form.submit}
        />
      </Card>
    </Screen>
  );
}
