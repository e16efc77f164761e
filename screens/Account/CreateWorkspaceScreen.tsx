import { createWorkspace } from "@shelftrail/domain/api/accounts";
import { getCalendars } from "expo-localization";
import { Button, Note, PasswordField, TextField, TimeZoneField } from "../../components";
import { useApiForm, useServices, useTexts } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import { EMAIL_INPUT } from "./emailInput";
import GuestFrame from "./GuestFrame";

export default function CreateWorkspaceScreen({
  navigation,
}: ScreenProps<"CreateWorkspaceScreen">) {
  const t = useTexts("account");
  const { api, session } = useServices();
  const { control, submit, saving, refusal } = useApiForm(createWorkspace.body, {
    defaultValues: {
      companyName: "",
      timezone: getCalendars()[0]?.timeZone ?? "",
      name: "",
      email: "",
      password: "",
    },
    onSubmit: async (body) => session.begin(await api.call(createWorkspace, { body })),
  });

  return (
    <GuestFrame
      title={t("workspace.title")}
      message={t("workspace.message")}
      exit={{ label: t("toSignIn"), onPress: navigation.goBack }}
    >
      <TextField
        control={control}
        name="companyName"
        label={t("workspace.companyName")}
        autoCapitalize="words"
        autoComplete="organization"
      />
      <TimeZoneField
        control={control}
        name="timezone"
        label={t("workspace.timezone")}
        hint={t("workspace.timezoneHint")}
      />
      <TextField
        control={control}
        name="name"
        label={t("workspace.name")}
        autoCapitalize="words"
        autoComplete="name"
      />
      <TextField {...EMAIL_INPUT} control={control} name="email" label={t("email")} />
      <PasswordField
        control={control}
        name="password"
        label={t("password")}
        hint={t("passwordHint")}
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      {refusal && <Note tone="error" message={refusal} />}
      <Button label={t("workspace.submit")} busy={saving} onPress={submit} />
    </GuestFrame>
  );
}
