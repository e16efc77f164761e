import {
  attention,
  getTeamSummary,
  listUsers,
  role,
  userStatus,
  type Member,
} from "@shelftrail/domain/api/users";
import { Column, EmptyState, PagedList, Screen, type Action } from "../../components";
import { useApiQuery, useIsWide, usePagedQuery, useSession, useTexts } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import { MemberCard, useMemberColumns } from "./MemberRows";
import TeamFilters from "./TeamFilters";

export default function TeamScreen({ navigation, route: { params } }: ScreenProps<"TeamScreen">) {
  const t = useTexts("team");
  const isAdmin = useSession().user.role === "admin";
  const filter = {
    q: params?.q,
    role: role.safeParse(params?.role).data,
    status: userStatus.safeParse(params?.status).data,
    attention: attention.safeParse(params?.attention).data,
  };
  const query = usePagedQuery(listUsers, { query: filter });
  const summary = useApiQuery(getTeamSummary);
  const columns = useMemberColumns();
  const filtered = Object.values(filter).some(Boolean);
  const alone = !filtered && !query.isPlaceholderData && query.items.length === 1;

  const open = ({ id }: Member) => navigation.navigate("MemberScreen", { userId: id });
  const invite: Action = {
    label: t(alone ? "alone.action" : "invite.action"),
    icon: "account-plus-outline",
    onPress: () => navigation.navigate("InviteScreen"),
  };
  const importSheet: Action = {
    label: t("import"),
    icon: "table-arrow-up",
    onPress: () => navigation.navigate("SheetImportScreen", { kind: "team" }),
  };
  const log: Action = {
    label: t("log.title"),
    icon: "history",
    onPress: () => navigation.navigate("LogScreen"),
  };
  const headcount = (["active", "pending", "inactive"] as const).flatMap((status) => {
    const count = summary.data?.status[status];
    return count ? t(`counts.${status}`, { count }) : [];
  });
  const wide = useIsWide();
  const manages = isAdmin && !alone;
  const filters = (
    <TeamFilters
      filter={filter}
      waiting={summary.data?.attention}
      onChange={navigation.setParams}
    />
  );

  return (
    <Screen
      title={t("common:sections.team")}
      subtitle={headcount.join(" · ")}
      scroll={alone}
      mainAction={manages && invite}
      actions={[isAdmin && wide && log, manages && wide && importSheet]}
      menu={[manages && !wide && importSheet, isAdmin && !wide && log]}
    >
      {alone ? (
        <Column fill>
          <MemberCard member={query.items[0]} onPress={open} />
          <EmptyState
            icon="account-group-outline"
            title={t("alone.title")}
            message={t("alone.message")}
            action={invite}
            secondAction={importSheet}
          />
        </Column>
      ) : (
        <>
          {wide && filters}
          <PagedList
            query={query}
            header={!wide && filters}
            keyOf={({ id }) => id}
            filtered={filtered}
            columns={columns}
            onPressItem={open}
            onRefresh={() => Promise.all([query.refetch(), summary.refetch()])}
            renderCard={(member) => <MemberCard member={member} onPress={open} />}
          />
        </>
      )}
    </Screen>
  );
}
