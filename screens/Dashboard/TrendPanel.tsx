import { getTrend, type DayTally } from "@shelftrail/domain/api/dashboard";
import { percentDone } from "@shelftrail/domain/rules/completion";
import { addDays, MINUTE_MS } from "@shelftrail/domain/rules/dates";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Awaited,
  Column,
  IconDisc,
  ListRow,
  Pill,
  Row,
  SkeletonBlock,
} from "../../components";
import { colors, mostTextScale, spacing } from "../../constants/theme";
import { useApiQuery, useFormat, useTexts, useToday } from "../../hooks";
import Panel from "./Panel";
import { KEPT_CURRENT } from "./refresh";
import TrendChart, { BAR_COLORS } from "./TrendChart";

const WEEK_STARTS = [0, 7, 14, 21];

const totalOf = (days: readonly DayTally[]) => ({
  planned: days.reduce((sum, day) => sum + day.planned, 0),
  done: days.reduce((sum, day) => sum + day.done, 0),
});

function Trend({ days }: { days: DayTally[] }) {
  const t = useTexts("reports");
  const format = useFormat();
  const most = Math.max(1, ...days.map(({ planned }) => planned));
  const range = format.dayRange(days[0].date, days[days.length - 1].date);
  const legend = [
    [BAR_COLORS.done, t("count.done")],
    [BAR_COLORS.skipped, t("count.skipped")],
    [BAR_COLORS.rest, t("trend.notDone")],
  ];

  return (
    <>
      <AppText variant="caption" muted>
        {t("common:visits", { count: most })}
      </AppText>
      <TrendChart days={days} most={most} label={t("trend.label", { range, ...totalOf(days) })} />
      <Row top gap={0}>
        {WEEK_STARTS.map((start) => {
          const week = totalOf(days.slice(start, start + 7));
          return (
            <Column key={start} accessible fill gap={0} style={styles.week}>
              <AppText variant="caption" muted maxFontSizeMultiplier={mostTextScale.grid}>
                {format.day(days[start].date, "short")}
              </AppText>
              <AppText variant="title" maxFontSizeMultiplier={mostTextScale.grid}>
                {week.planned > 0 ? `${percentDone(week)}%` : "–"}
              </AppText>
            </Column>
          );
        })}
      </Row>
      <Row wrap lineGap={2} gap={spacing.md} style={styles.legend}>
        {legend.map(([backgroundColor, label]) => (
          <Row key={label} gap={spacing.xs}>
            <View style={[styles.swatch, { backgroundColor }]} />
            <AppText variant="caption" muted>
              {label}
            </AppText>
          </Row>
        ))}
      </Row>
    </>
  );
}

export default function TrendPanel({
  date,
  supervisorId,
}: {
  date: string;
  supervisorId: string | undefined;
}) {
  const t = useTexts("reports");
  const today = useToday();
  // Visits that are still to come would count as not done.
  const last = date < today ? date : addDays(today, -1);
  const query = useApiQuery(
    getTrend,
    { query: { date: last, supervisorId } },
    { ...KEPT_CURRENT, refetchInterval: MINUTE_MS },
  );
  const total = totalOf(query.data?.days ?? []);
  if (query.data && total.planned === 0) {
    return (
      <Panel title={t("trend.title")}>
        <ListRow
          leading={<IconDisc name="chart-bar" />}
          title={t("trend.emptyTitle")}
          detail={t("trend.emptyMessage")}
        />
      </Panel>
    );
  }

  return (
    <Panel
      title={t("trend.title")}
      trailing={
        query.data && (
          <Pill soft tone="success" label={t("trend.share", { percent: percentDone(total) })} />
        )
      }
    >
      <Column gap={spacing.xs} style={styles.body}>
        {query.data ? (
          <Trend days={query.data.days} />
        ) : (
          <Awaited query={query} skeleton={<SkeletonBlock height={200} />} />
        )}
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.md },
  week: { borderColor: colors.line, borderLeftWidth: 1, paddingLeft: 6 },
  legend: { marginTop: spacing.xs },
  swatch: { borderRadius: 2, height: 10, width: 10 },
});
