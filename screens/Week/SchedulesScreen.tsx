import { id } from "@shelftrail/domain/api/fields";
import { exportSchedules } from "@shelftrail/domain/api/imports";
import { listSchedules, type Schedule } from "@shelftrail/domain/api/schedules";
import { nextDates } from "@shelftrail/domain/rules/repeating";
import { StyleSheet } from "react-native";
import {
  AppText,
  Column,
  IconButton,
  PagedList,
  Row,
  Screen,
  TwoColumnCard,
  type TableColumn,
} from "../../components";
import PromoterField from "../../components/people/PromoterField";
import TeamScopeSwitch from "../../components/TeamScopeSwitch";
import {
  useDownload,
  useFormat,
  useIsWide,
  usePagedQuery,
  useSession,
  useTexts,
  useToday,
} from "../../hooks";
import { useTeamScope } from "../../hooks/useTeamScope";
import type { ScreenProps } from "../../types/navigation";
import { storeTally } from "../Routes/storeNames";
import { useLeaver } from "./useLeaver";
import { useRouteSheetImport } from "./useRouteSheetImport";
import { useStopRepeating } from "./useStopRepeating";

const PAGE_SIZE = 50;

/** Without the stores that are inactive or gone. */
const usableStopsOf = ({ stops }: Schedule) =>
  stops.flatMap(({ storeName }) => (storeName === null ? [] : { storeName }));

export default function SchedulesScreen({
  navigation,
  route: { params },
}: ScreenProps<"SchedulesScreen">) {
  const t = useTexts("week");
  const words = useTexts("routes");
  const format = useFormat();
  const today = useToday();
  const wide = useIsWide();
  const { holidays } = useSession().company;

  const scope = useTeamScope(params?.team);
  const promoterId = id.safeParse(params?.promoterId).data;
  const filter = promoterId ? { promoterId } : { supervisorId: scope.supervisorId };
  const query = usePagedQuery(
    listSchedules,
    { query: { ...filter, limit: PAGE_SIZE } },
    { enabled: scope.ready },
  );
  const sheets = useTexts("stores");
  const { download } = useDownload();
  const leaver = useLeaver(scope);
  const importSheet = useRouteSheetImport();
  const stopRepeating = useStopRepeating();
  const open = (schedule?: Schedule) =>
    navigation.navigate("ScheduleEditorScreen", { scheduleId: schedule?.id });

  const rhythmOf = ({ everyWeeks }: Schedule) => words("repeat.every", { count: everyWeeks });
  function nextOf(schedule: Schedule) {
    if (schedule.orphaned) return t("schedules.orphaned");
    const next = nextDates(schedule, today, holidays).at(0);
    return next ? format.nearDay(next, "short") : t("schedules.ended");
  }
  const stopsOf = (schedule: Schedule) => (
    <Column gap={2}>
      <AppText variant="small">
        {t("common:stops", { count: usableStopsOf(schedule).length })}
      </AppText>
      <AppText variant="caption" muted numberOfLines={1}>
        {storeTally(usableStopsOf(schedule))}
      </AppText>
    </Column>
  );

  const columns: TableColumn<Schedule>[] = [
    { title: t("common:role.promoter"), flex: 2, render: ({ promoterName }) => promoterName },
    { title: t("schedules.weekday"), width: 84, render: ({ weekday }) => format.weekday(weekday) },
    { title: t("schedules.rhythm"), flex: 1.2, render: rhythmOf },
    { title: words("columns.stops"), flex: 3, render: stopsOf },
    {
      title: t("schedules.next"),
      width: 96,
      render: (schedule) => (
        <AppText variant="small" tone={schedule.orphaned ? "error" : undefined}>
          {nextOf(schedule)}
        </AppText>
      ),
    },
    {
      title: "",
      controls: true,
      width: 48,
      render: (schedule) => (
        <IconButton
          icon="repeat-off"
          tone="neutral"
          label={`${t("schedules.stop")}: ${schedule.promoterName}, ${format.weekday(schedule.weekday)}`}
          onPress={() => stopRepeating(schedule)}
        />
      ),
    },
  ];

  return (
    <Screen
      scroll={false}
      title={t("common:sections.schedules")}
      subtitle={t("schedules.subtitle")}
      mainAction={{ label: t("schedules.add"), icon: "plus", onPress: () => open() }}
      actions={[wide && importSheet]}
      menu={[
        !wide && importSheet,
        {
          label: sheets("exportXlsx"),
          icon: "file-excel-outline",
          onPress: () => download(exportSchedules.xlsx),
        },
        {
          label: sheets("exportCsv"),
          icon: "file-delimited-outline",
          onPress: () => download(exportSchedules.csv),
        },
      ]}
    >
      <PagedList<Schedule>
        query={query}
        controls={
          <Row wrap>
            <TeamScopeSwitch
              scope={scope}
              onChange={(team) => navigation.setParams({ team, promoterId: undefined })}
            />
            {(promoterId !== undefined || query.items.length > 0) && (
              <PromoterField
                hideLabel
                withInactive
                label={t("common:role.promoter")}
                placeholder={t("schedules.anyPromoter")}
                value={promoterId}
                onChange={(chosen) => navigation.setParams({ promoterId: chosen })}
                onClear={() => navigation.setParams({ promoterId: undefined })}
                style={wide ? styles.wideFilter : styles.filter}
              />
            )}
          </Row>
        }
        keyOf={(schedule) => schedule.id}
        filtered={promoterId !== undefined}
        header={leaver.note}
        columns={columns}
        onPressItem={open}
        empty={{
          icon: "repeat",
          title: t("schedules.none"),
          message: t("schedules.noneHint"),
          action: importSheet,
        }}
        renderCard={(schedule) => (
          <TwoColumnCard
            onPress={() => open(schedule)}
            left={
              <>
                <AppText variant="heading">{format.weekday(schedule.weekday, "short")}</AppText>
                <AppText variant="caption" muted centred>
                  {rhythmOf(schedule)}
                </AppText>
              </>
            }
          >
            <AppText variant="title">{schedule.promoterName}</AppText>
            {stopsOf(schedule)}
            <AppText
              variant="caption"
              tone={schedule.orphaned ? "error" : "info"}
            >{`${t("schedules.next")}: ${nextOf(schedule)}`}</AppText>
          </TwoColumnCard>
        )}
      />
      {leaver.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ wideFilter: { width: 300 }, filter: { width: "100%" } });
