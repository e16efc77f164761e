import { changePassword, getProfile } from "@shelftrail/domain/api/profile";
import { Card, PasswordField, Screen } from "../../components";
import { useApiForm, useApiMutation, useApiQuery, useTexts } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";

export default function ChangePasswordScreen({ navigation }: ScreenProps<"ChangePasswordScreen">) {
  const t = useTexts("account");
  const needsCurrent = useApiQuery(getProfile).data?.needsCurrentPassword ?? true;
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
      title={t("changePassword.title")}
      subtitle={t("changePassword.message")}
      failure={form.refusal}
      mainAction={{ label: t("common:save"), busy: form.saving, onPress: form.submit }}
    >
      <Card>
        {needsCurrent && (
          <PasswordField
            control={form.control}
            name="currentPassword"
            label={t("changePassword.current")}
            hint={t("changePassword.currentHint")}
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
