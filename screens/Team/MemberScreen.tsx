import { useNavigation } from "@react-navigation/native";
import { reactivateUser } from "@shelftrail/domain/api/membership";
import { updateUser, type Member } from "@shelftrail/domain/api/users";
import { useEffect, useState } from "react";
import { Awaited, Card, Screen, UserPill } from "../../components";
import { useApiForm, useApiMutation, useServices, useSession, useTexts } from "../../hooks";
import { useMember } from "../../hooks/useTeam";
import type { ScreenProps } from "../../types/navigation";
import RecentVisits from "../Reports/RecentVisits";
import DeactivateDialog from "./DeactivateDialog";
import DeleteDialog from "./DeleteDialog";
import Halves from "./Halves";
import IdentityFields from "./IdentityFields";
import { editsTo, memberForm, valuesOf } from "./memberForm";
import MemberOverview from "./MemberOverview";
import WorkCard from "./WorkCard";

function MemberPage({ member }: { member: Member }) {
  const t = useTexts("team");
  const navigation = useNavigation();
  const { session } = useServices();
  const isAdmin = useSession().user.role === "admin";
  const [asking, setAsking] = useState<"deactivate" | "delete">();
  const params = { id: member.id };

  const reactivate = useApiMutation(reactivateUser, { success: t("reactivate.done") });
  const save = useApiMutation(updateUser, { success: t("common:saved") });
  const { reset, ...form } = useApiForm(memberForm, {
    defaultValues: valuesOf(member),
    async onSubmit(values) {
      const user = await save.mutateAsync({ params, body: editsTo(member, values) });
      navigation.goBack();
      session.update({ user });
    },
  });
  useEffect(() => reset(valuesOf(member), { keepDirtyValues: true }), [member, reset]);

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
          member.email !== "" && {
            label: t("reactivate.action"),
            busy: reactivate.isPending,
            onPress: () => reactivate.mutate({ params }),
          },
      ]}
      menu={[
        editsDetails && {
          label: t("deactivate.action"),
          icon: "account-off-outline",
          danger: true,
          onPress: () => setAsking("deactivate"),
        },
        isAdmin && {
          label: t("common:delete"),
          icon: "trash-can-outline",
          danger: true,
          onPress: () => setAsking("delete"),
        },
      ]}
    >
      <Halves
        first={
          <>
            <MemberOverview member={member} isAdmin={isAdmin} />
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
      {asking === "deactivate" && <DeactivateDialog member={member} onClose={close} />}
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
