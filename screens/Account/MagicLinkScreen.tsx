import { redeemMagicLink } from "@shelftrail/domain/api/accounts";
import { Button, TextField } from "../../components";
import { useApiForm, useAppSelector, useServices, useTexts } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import LinkFrame from "./LinkFrame";
import LinkRefusal from "./LinkRefusal";
import { codeIn } from "./pastedCode";

export default function MagicLinkScreen({ navigation, route }: ScreenProps<"MagicLinkScreen">) {
  const t = useTexts("account");
  const { api, session } = useServices();
  const email = useAppSelector((state) => state.preferences.lastEmail) ?? t("magic.thatAddress");
  const code = route.params?.code;
  const { control, submit, saving, thrown } = useApiForm(redeemMagicLink.body, {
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
      message={code ? t("magic.message") : t("magic.sent", { email })}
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
      <LinkRefusal error={thrown} remedy={t("link.remedy")} />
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
