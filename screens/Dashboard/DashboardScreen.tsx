import { getDashboard } from "@shelftrail/domain/api/dashboard";
import { day } from "@shelftrail/domain/api/fields";
import { StyleSheet } from "react-native";
import { DateStepper, Pill, QueryView, Row, Screen, SkeletonBlock } from "../../components";
import TeamScopeSwitch from "../../components/TeamScopeSwitch";
import { useApiQuery, useFormat, useIsWide, useServices, useTexts, useToday } from "../../hooks";
import { useTeamScope } from "../../hooks/useTeamScope";
import type { ScreenProps } from "../../types/navigation";
import { usePlaceDialog } from "../Reports/usePlaceDialog";
import DayBoard from "./DayBoard";
import GettingStarted from "./GettingStarted";
import { KEPT_CURRENT } from "./refresh";

const SKELETON = [120, 78, 78, 78].map((height, index) => (
  <SkeletonBlock key={index} height={height} />
));

export default function DashboardScreen({ navigation, route }: ScreenProps<"DashboardScreen">) {
  const t = useTexts("reports");
  const routeText = useTexts("routes");
  const format = useFormat();
  const wide = useIsWide();
  const today = useToday();
  const { queries } = useServices();
  const team = route.params?.team;
  const date = day.safeParse(route.params?.date).data ?? today;
  const scope = useTeamScope(team);
  const { supervisorId } = scope;
  const query = useApiQuery(
    getDashboard,
    { query: { date, supervisorId } },
    { ...KEPT_CURRENT, enabled: scope.ready },
  );
  const placing = usePlaceDialog();
  const isNew = query.data?.setup.routes === false && query.data.openExceptions === 0;

  const updated = !isNew && query.dataUpdatedAt > 0 && (
    <Pill
      soft
      icon="autorenew"
      label={t("day.updated", { time: format.time(query.dataUpdatedAt) })}
    />
  );
  const controls = !isNew && (
    <Row wrap style={wide && styles.besideHeading}>
      <DateStepper
        value={date}
        onChange={(chosen) => navigation.setParams({ date: chosen === today ? undefined : chosen })}
      />
      <TeamScopeSwitch
        scope={scope}
        onChange={(chosen) => navigation.setParams({ team: chosen })}
      />
    </Row>
  );

  return (
    <Screen
      title={t("common:sections.dashboard")}
      badge={
        <>
          {updated}
          {wide && controls}
        </>
      }
      actions={[
        query.data?.setup.routes && {
          label: routeText("urgent.action"),
          icon: "lightning-bolt-outline",
          onPress: () => placing.ask({ kind: "urgent" }),
        },
      ]}
      onRefresh={() => queries.invalidate()}
    >
      {!wide && controls}
      <QueryView query={query} skeleton={SKELETON}>
        {(data) =>
          isNew ? (
            <GettingStarted setup={data.setup} />
          ) : (
            <DayBoard day={data} team={team} supervisorId={supervisorId} onPlace={placing.ask} />
          )
        }
      </QueryView>
      {placing.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ besideHeading: { flex: 1, justifyContent: "flex-end" } });
