import { signIn } from "@shelftrail/domain/api/accounts";
import { Button, Note, PasswordField, TextField } from "../../components";
import { useApiForm, useServices, useTexts } from "../../hooks";
import GuestFrame from "./GuestFrame";

export default function SignInScreen() {
  const t = useTexts("account");
  const { api, session } = useServices();
  const form = useApiForm(signIn.body, {
    defaultValues: { email: "", password: "" },
    guard: false,
    onSubmit: async (body) => session.begin(await api.call(signIn, { body, timeoutMs: 10_000 })),
  });
  return (
    <GuestFrame title={t("signIn")}>
      <TextField control={form.control} name="email" label={t("email")} inputMode="email" />
      <PasswordField
        control={form.control}
        name="password"
        label={t("password")}
        onSubmitEditing={form.submit}
      />
      {form.failure && <Note tone="error" message={form.failure} />}
      <Button label={t("signIn")} busy={form.saving} onPress={form.submit} />
    </GuestFrame>
  );
}
