import type { Member } from "@shelftrail/domain/api/users";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { Card, Screen, toast } from "../../components";
import { useTexts } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import AccessLinkDialog from "./AccessLinkDialog";
import IdentityFields from "./IdentityFields";
import { useMemberForm } from "./useMemberForm";

export default function InviteScreen({ navigation }: ScreenProps<"InviteScreen">) {
  const t = useTexts("team");
  const [needsLink, setNeedsLink] = useState<Member>();
  const form = useMemberForm(undefined, (invited) => {
    if (!invited.email) return setNeedsLink(invited);
    toast.success(t("invite.sent"));
    navigation.goBack();
  });
  const [email, phone] = useWatch({ control: form.control, name: ["email", "phone"] });
  const byLink = Boolean(phone) && !email?.trim();

  return (
    <Screen
      narrow
      title={t("invite.title")}
      subtitle={t("invite.subtitle")}
      failure={form.failure}
      mainAction={{
        label: t(byLink ? "invite.byLink" : "invite.send"),
        icon: byLink ? "link-variant" : "email-fast-outline",
        onPress: form.submit,
        busy: form.saving,
      }}
    >
      <Card>
        <IdentityFields control={form.control} onSubmit={form.submit} />
      </Card>
      {needsLink && (
        <AccessLinkDialog
          member={needsLink}
          onClose={() => {
            setNeedsLink(undefined);
            navigation.goBack();
          }}
        />
      )}
    </Screen>
  );
}
