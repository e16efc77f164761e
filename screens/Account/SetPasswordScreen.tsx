import { setPassword } from "@shelftrail/domain/api/accounts";
import { Button, PasswordField, TextField } from "../../components";
import { useApiForm, useServices, useTexts } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import LinkFrame from "./LinkFrame";
import LinkRefusal from "./LinkRefusal";
import { codeIn } from "./pastedCode";

export default function SetPasswordScreen({ route }: ScreenProps<"SetPasswordScreen">) {
  const t = useTexts("account");
  const { api, session } = useServices();
  const code = route.params?.code;
  const form = useApiForm(setPassword.body, {
    defaultValues: { code: code ?? "", password: "" },
    guard: false,
    onSubmit: async (typed) =>
      session.begin(await api.call(setPassword, { body: { ...typed, code: codeIn(typed.code) } })),
  });

  return (
    <LinkFrame
      title={t("invitation.title")}
      message={t("invitation.message")}
      signsIn={{ path: "invite", code }}
    >
      {!code && (
        <TextField
          control={form.control}
          name="code"
          label={t("invitation.code")}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <PasswordField
        control={form.control}
        name="password"
        label={t("password")}
        hint={t("passwordHint")}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
      <LinkRefusal error={form.thrown} remedy={t("invitation.remedy")} />
      <Button label={t("invitation.submit")} busy={form.saving} onPress={form.submit} />
    </LinkFrame>
  );
}
