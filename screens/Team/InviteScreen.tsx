import { inviteUser } from "@shelftrail/domain/api/users";
import { Card, Screen } from "../../components";
import { useApiForm, useApiMutation, useTexts } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import IdentityFields from "./IdentityFields";
import { memberForm } from "./memberForm";

export default function InviteScreen({ navigation }: ScreenProps<"InviteScreen">) {
  const t = useTexts("team");
  const invite = useApiMutation(inviteUser, { success: t("invite.sent") });
  const form = useApiForm(memberForm, {
    defaultValues: { name: "", email: "", role: "promoter", supervisorId: null },
    async onSubmit(body) {
      await invite.mutateAsync({ body });
      navigation.goBack();
    },
  });

  return (
    <Screen
      narrow
      title={t("invite.title")}
      subtitle={t("invite.subtitle")}
      failure={form.failure}
      mainAction={{
        label: t("invite.send"),
        icon: "email-fast-outline",
        onPress: form.submit,
        busy: form.saving,
      }}
    >
      <Card>
        <IdentityFields control={form.control} onSubmit={form.submit} />
      </Card>
    </Screen>
  );
}
