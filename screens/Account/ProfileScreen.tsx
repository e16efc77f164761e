import { signOutEverywhere } from "@shelftrail/domain/api/membership";
import { getProfile, resendConfirmation, updateProfile } from "@shelftrail/domain/api/profile";
import { LANGUAGES } from "@shelftrail/domain/language";
import {
  Card,
  ListGroup,
  ListRow,
  Note,
  Screen,
  SegmentedField,
  SwitchField,
} from "../../components";
import {
  useApiMutation,
  useApiQuery,
  useConfirm,
  useServices,
  useSession,
  useSignOut,
  useTexts,
} from "../../hooks";
import { LANGUAGE_NAMES } from "../../locales";
import type { ScreenProps } from "../../types/navigation";
import LockSettings from "./Lock/LockSettings";
import ProfileCard from "./ProfileCard";
import { usePrivacyPage } from "./usePrivacyPage";
import VersionLine from "./VersionLine";

export default function ProfileScreen({ navigation }: ScreenProps<"ProfileScreen">) {
  const t = useTexts("account");
  const { user } = useSession();
  const { session, lock } = useServices();
  const signOut = useSignOut();
  const profile = useApiQuery(getProfile).data;
  const resend = useApiMutation(resendConfirmation, { success: t("confirmEmail.resent") });
  const save = useApiMutation(updateProfile, {
    onSuccess: (saved) => session.update({ user: saved }),
  });
  const shown = { ...user, ...(save.isPending && save.variables.body) };
  const confirm = useConfirm();
  const openPrivacy = usePrivacyPage();
  const signOutOthers = useApiMutation(signOutEverywhere, { success: t("elsewhere.done") });

  async function askToSignOutOthers() {
    const agreed = await confirm({
      title: t("elsewhere.title"),
      message: t("elsewhere.message"),
      confirmLabel: t("elsewhere.confirm"),
      danger: true,
    });
    if (agreed)
      signOutOthers.mutate({ params: { id: user.id }, body: { exceptThisSession: true } });
  }

  return (
    <Screen narrow title={t("common:sections.profile")}>
      {profile?.emailProven === false && user.role === "admin" && (
        <Note
          tone="waiting"
          icon="email-outline"
          title={t("confirmEmail.title")}
          message={t("confirmEmail.waiting", { email: user.email })}
          action={{
            label: t("confirmEmail.resend"),
            busy: resend.isPending,
            onPress: () => resend.mutate({}),
          }}
        />
      )}
      <ProfileCard />
      <Card>
        <SegmentedField
          label={t("profile.language")}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={shown.language}
          onChange={(language) => save.mutate({ body: { language } })}
        />
        {user.role !== "promoter" && (
          <SwitchField
            label={t("profile.lateNotices")}
            hint={t("profile.lateNoticesHint")}
            value={shown.lateNotices}
            onChange={(lateNotices) => save.mutate({ body: { lateNotices } })}
          />
        )}
      </Card>
      {lock.available && <LockSettings />}
      <ListGroup>
        <ListRow
          icon="key-outline"
          title={t(
            profile?.hasPassword === false ? "changePassword.choose" : "changePassword.title",
          )}
          onPress={() => navigation.navigate("ChangePasswordScreen")}
        />
        <ListRow icon="shield-lock-outline" title={t("privacy")} onPress={openPrivacy} />
        <ListRow
          icon="cellphone-remove"
          title={t("elsewhere.action")}
          trailing={false}
          onPress={askToSignOutOthers}
        />
        <ListRow
          icon="logout"
          title={t("common:signOut.action")}
          trailing={false}
          onPress={signOut}
        />
        <ListRow
          danger
          icon="account-remove-outline"
          title={t("erase.title")}
          onPress={() => navigation.navigate("DeleteAccountScreen")}
        />
      </ListGroup>
      <VersionLine />
    </Screen>
  );
}
