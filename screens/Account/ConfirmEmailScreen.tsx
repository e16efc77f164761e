import { confirmEmail } from "@shelftrail/domain/api/accounts";
import { Button, TextField } from "../../components";
import { useApiForm, useApiMutation, useTexts } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import LinkFrame from "./LinkFrame";
import LinkRefusal from "./LinkRefusal";
import { codeIn } from "./pastedCode";

export default function ConfirmEmailScreen({
  navigation,
  route,
}: ScreenProps<"ConfirmEmailScreen">) {
  const t = useTexts("account");
  const code = route.params?.code;
  const confirm = useApiMutation(confirmEmail, {
    success: t("confirmEmail.done"),
    onSuccess: () => navigation.goBack(),
  });
  const form = useApiForm(confirmEmail.body, {
    defaultValues: { code: code ?? "" },
    guard: false,
    onSubmit: (typed) => confirm.mutateAsync({ body: { code: codeIn(typed.code) } }),
  });

  return (
    <LinkFrame title={t("confirmEmail.title")} message={t("confirmEmail.message")}>
      {!code && (
        <TextField
          control={form.control}
          name="code"
          label={t("link.code")}
          autoCapitalize="none"
        />
      )}
      <LinkRefusal error={form.thrown} remedy={t("confirmEmail.remedy")} />
      <Button label={t("confirmEmail.submit")} busy={form.saving} onPress={form.submit} />
    </LinkFrame>
  );
}
