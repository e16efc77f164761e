import { getVisitTotals, type VisitFilter } from "@shelftrail/domain/api/history";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Row, StatTile } from "../../components";
import { useApiQuery, useFormat, useTexts } from "../../hooks";

export default function HistoryTotals({ filter }: { filter: VisitFilter }) {
  const t = useTexts("reports");
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const totals = useApiQuery(getVisitTotals, { query: filter }).data;
  if (!totals || totals.visits === 0) return null;

  const { visits, done, skipped, missed, offPlan, unknownTimes, statedTimes } = totals;
  const open = visits - done - skipped - missed;
  const aboutTime = [
    unknownTimes > 0 && t("totals.unknown", { count: unknownTimes }),
    statedTimes > 0 && t("totals.stated", { count: statedTimes }),
  ];
  const counts = [
    [t("totals.visits"), visits, open > 0 ? t("totals.open", { count: open }) : ""],
    [t("count.done"), done, offPlan > 0 ? t("promoters.offPlan", { count: offPlan }) : ""],
    [t(filter.brand ? "trend.notDone" : "count.skipped"), skipped, ""],
    [t("count.missed"), missed, ""],
  ] as const;

  return (
    <Row wrap role="group" aria-label={t("totals.title")} gap={8}>
      {counts.map(([label, count, hint]) => (
        <StatTile key={label} compact label={label} value={format.number(count)} hint={hint} />
      ))}
      <Row style={[styles.time, { flexBasis: 210 * fontScale }]}>
        <StatTile
          compact
          label={t("visit.inStore")}
          value={format.duration(totals.minutesInStore)}
          hint={aboutTime.filter(Boolean).join(" · ")}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ time: { alignSelf: "stretch", flexGrow: 2, flexShrink: 1 } });
