import { listLog, logTopic, type LogEntry, type LoggedAction } from "@shelftrail/domain/api/audit";
import { StyleSheet } from "react-native";
import { Chip, PagedList, Row, Screen, SelectField } from "../../components";
import { usePagedQuery, useTexts } from "../../hooks";
import { useMember } from "../../hooks/useTeam";
import type { ScreenProps } from "../../types/navigation";
import { LogCard, useLogColumns } from "./LogEntries";

const PLACES: Partial<
  Record<LoggedAction, "CompanySettingsScreen" | "MonthScreen" | "BrandsScreen">
> = {
  settings_changed: "CompanySettingsScreen",
  rates_changed: "MonthScreen",
  month_closed: "MonthScreen",
  client_link_made: "BrandsScreen",
  client_link_revoked: "BrandsScreen",
};

export default function LogScreen({ navigation, route: { params } }: ScreenProps<"LogScreen">) {
  const t = useTexts("team");
  const filter = { topic: logTopic.safeParse(params?.topic).data, userId: params?.userId };
  const query = usePagedQuery(listLog, { query: filter });
  const person = useMember(filter.userId).data;
  const columns = useLogColumns();

  function open({ action, visitId, userId }: LogEntry) {
    if (visitId) navigation.navigate("VisitDetailScreen", { visitId });
    else if (userId) navigation.navigate("MemberScreen", { userId });
    else navigation.navigate(PLACES[action] ?? "TeamScreen");
  }

  return (
    <Screen title={t("log.title")} scroll={false}>
      <Row wrap>
        <SelectField
          hideLabel
          label={t("log.topic")}
          value={filter.topic}
          onChange={(topic) => navigation.setParams({ topic })}
          options={[
            { value: undefined, label: t("log.anyTopic") },
            ...logTopic.options.map((value) => ({ value, label: t(`log.topics.${value}`) })),
          ]}
          style={styles.topic}
        />
        {filter.userId ? (
          <Chip
            selected
            icon="close"
            label={person?.name ?? t("log.onePerson")}
            onPress={() => navigation.setParams({ userId: undefined })}
          />
        ) : null}
      </Row>
      <PagedList
        query={query}
        keyOf={({ id }) => String(id)}
        filtered={Boolean(filter.topic ?? filter.userId)}
        empty={{ icon: "history", title: t("log.empty"), message: t("log.emptyHint") }}
        columns={columns}
        onPressItem={open}
        renderCard={(entry) => <LogCard entry={entry} onPress={() => open(entry)} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ topic: { flexBasis: 200, flexGrow: 1, maxWidth: 400 } });
