import { useNavigation } from "@react-navigation/native";
import { reactivateUser } from "@shelftrail/domain/api/membership";
import type { Member } from "@shelftrail/domain/api/users";
import { useState } from "react";
import { Awaited, Card, Screen, UserPill } from "../../components";
import { useApiMutation, useServices, useSession, useTexts } from "../../hooks";
import { useMember } from "../../hooks/useTeam";
import type { ScreenProps } from "../../types/navigation";
import RecentVisits from "../Reports/RecentVisits";
import AccessLinkDialog from "./AccessLinkDialog";
import DeactivateDialog from "./DeactivateDialog";
import DeleteDialog from "./DeleteDialog";
import EraseMemberDialog from "./EraseMemberDialog";
import Halves from "./Halves";
import IdentityFields from "./IdentityFields";
import MemberOverview from "./MemberOverview";
import SignOutDialog from "./SignOutDialog";
import { useMemberForm } from "./useMemberForm";
import WorkCard from "./WorkCard";

function MemberPage({ member }: { member: Member }) {
  const t = useTexts("team");
  const navigation = useNavigation();
  const { session } = useServices();
  const viewer = useSession().user;
  const isAdmin = viewer.role === "admin";
  const [asking, setAsking] = useState<"link" | "signOut" | "deactivate" | "delete" | "erase">();
  const { id, version } = member;

  const reactivate = useApiMutation(reactivateUser, { success: t("reactivate.done") });
  const form = useMemberForm(member, (user) => {
    navigation.goBack();
    session.update({ user });
  });

  const inactive = member.status === "inactive";
  const worksRoutes = member.role === "promoter" && !inactive;
  const editsDetails = isAdmin && !inactive;
  const hasVisits = member.role === "promoter" && member.status !== "pending";
  const close = () => setAsking(undefined);

  function leave() {
    close();
    form.allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      title={member.name}
      badge={<UserPill status={member.status} />}
      failure={form.failure}
      mainAction={
        (editsDetails || worksRoutes) && {
          label: t("common:save"),
          onPress: form.submit,
          busy: form.saving,
        }
      }
      actions={[
        worksRoutes && {
          label: t("member.absence"),
          onPress: () => navigation.navigate("AbsenceScreen", { promoterId: member.id }),
        },
        isAdmin &&
          inactive &&
          !member.erasedAt && {
            label: t("reactivate.action"),
            busy: reactivate.isPending,
            onPress: () => reactivate.mutate({ params: { id }, body: { version } }),
          },
      ]}
      menu={[
        isAdmin &&
          member.status === "active" &&
          !member.email && {
            label: t("link.recover"),
            icon: "link-variant",
            onPress: () => setAsking("link"),
          },
        isAdmin && {
          label: t("log.title"),
          icon: "history",
          onPress: () => navigation.navigate("LogScreen", { userId: id }),
        },
        isAdmin &&
          member.status === "active" &&
          id !== viewer.id && {
            label: t("signOut.action"),
            icon: "cellphone-remove",
            onPress: () => setAsking("signOut"),
          },
        editsDetails && {
          label: t("deactivate.action"),
          icon: "account-off-outline",
          danger: true,
          onPress: () => setAsking("deactivate"),
        },
        isAdmin &&
          !member.erasedAt && {
            label: t(inactive ? "erase.action" : "common:delete"),
            icon: "trash-can-outline",
            danger: true,
            onPress: () => setAsking(inactive ? "erase" : "delete"),
          },
      ]}
    >
      <Halves
        first={
          <>
            <MemberOverview
              member={member}
              isAdmin={isAdmin}
              onMakeLink={() => setAsking("link")}
            />
            {hasVisits && <RecentVisits promoterId={member.id} />}
          </>
        }
        second={
          <>
            {worksRoutes && <WorkCard control={form.control} />}
            {editsDetails && (
              <Card title={t("member.details")}>
                <IdentityFields control={form.control} member={member} onSubmit={form.submit} />
              </Card>
            )}
          </>
        }
      />
      {asking === "link" && <AccessLinkDialog member={member} onClose={close} />}
      {asking === "signOut" && <SignOutDialog member={member} onClose={close} />}
      {asking === "deactivate" && <DeactivateDialog member={member} onClose={close} />}
      {asking === "erase" && <EraseMemberDialog member={member} onClose={close} onErased={leave} />}
      {asking === "delete" && (
        <DeleteDialog
          member={member}
          onClose={close}
          onDeleted={leave}
          onDeactivate={() => setAsking("deactivate")}
        />
      )}
    </Screen>
  );
}

export default function MemberScreen({ route }: ScreenProps<"MemberScreen">) {
  const t = useTexts("team");
  const query = useMember(route.params.userId);
  if (query.data) return <MemberPage key={query.data.id} member={query.data} />;
  return (
    <Screen title={t("member.title")}>
      <Awaited query={query} />
    </Screen>
  );
}
