import { redeemMagicLink } from "@shelftrail/domain/api/accounts";
import { Button, Note, TextField } from "../../components";
import { useApiForm, useServices, useTexts } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import LinkFrame from "./LinkFrame";
import { codeIn } from "./pastedCode";

export default function MagicLinkScreen({ navigation, route }: ScreenProps<"MagicLinkScreen">) {
  const t = useTexts("account");
  const { api, session } = useServices();
  const code = route.params?.code;
  const { control, submit, saving, refusal } = useApiForm(redeemMagicLink.body, {
    defaultValues: { code: code ?? "" },
    guard: false,
    async onSubmit(typed) {
      const reply = await api.call(redeemMagicLink, { body: { code: codeIn(typed.code) } });
      if ("mustSetPassword" in reply) navigation.replace("SetPasswordScreen", { code: reply.code });
      else await session.begin(reply);
    },
  });

  return (
    <LinkFrame
      title={t(code ? "magic.title" : "magic.sentTitle")}
      message={t(code ? "magic.message" : "magic.sent")}
      signsIn={{ path: "magic", code }}
    >
      {!code && (
        <TextField
          control={control}
          name="code"
          label={t("link.code")}
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={submit}
        />
      )}
      {refusal && <Note tone="error" message={refusal} />}
      <Button label={t("signIn.title")} busy={saving} onPress={submit} />
      {!code && (
        <Button
          variant="text"
          compact
          label={t("magic.invited")}
          onPress={() => navigation.replace("SetPasswordScreen")}
        />
      )}
    </LinkFrame>
  );
}
