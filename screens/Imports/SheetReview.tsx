import type { ImportKind, ImportReport } from "@shelftrail/domain/api/imports";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Column, DataList, Note, Row, SegmentedField, StatTile } from "../../components";
import { TrailMap } from "../../components/map";
import { spacing } from "../../constants/theme";
import { useIsWide, useTexts } from "../../hooks";
import PreviewRows from "./PreviewRows";
import RemarkCard from "./RemarkCard";
import { useTotals } from "./useTotals";

interface Props {
  kind: ImportKind;
  report: ImportReport;
  fileCard: ReactNode;
}

/** What an import would do: its totals, its places on the map, and its rows. */
export default function SheetReview({ kind, report, fileCard }: Props) {
  const t = useTexts("imports");
  const wide = useIsWide();
  const totals = useTotals(kind, report);
  const [tab, setTab] = useState<"preview" | "problems" | "notes">(
    report.problems.length > 0 ? "problems" : "preview",
  );
  const stores = useMemo(
    () => report.points.map((point) => ({ ...point, id: String(point.row) })),
    [report],
  );
  const remarks = useMemo(
    () =>
      tab === "preview"
        ? []
        : report[tab].map((remark, index) => ({ ...remark, key: `${tab}${index}` })),
    [report, tab],
  );
  const tabs = (["preview", "problems", "notes"] as const).filter(
    (name) => report[name].length > 0,
  );
  const ready = report.rows - report.problems.length;

  const map = stores.length > 0 && (
    <TrailMap label={t(`${kind}.map`)} stores={stores} style={wide ? styles.wideMap : styles.map} />
  );

  const header = (
    <Column gap={spacing.md}>
      <View style={[styles.summary, wide && styles.sideBySide]}>
        <Column gap={spacing.sm} fill={wide}>
          {fileCard}
          <Row wrap gap={spacing.sm}>
            {totals.map((total) => (
              <View key={total.label} style={styles.total}>
                <StatTile {...total} compact />
              </View>
            ))}
          </Row>
          {ready > 0 && ready === report.unchanged && (
            <Note tone="success" message={t("nothingNew")} />
          )}
          {report.toConfirm > 0 && (
            <Note
              tone="waiting"
              icon="map-marker-question-outline"
              message={t("pinsAhead", { count: report.toConfirm })}
            />
          )}
        </Column>
        {wide && map}
      </View>
      {tabs.length > 1 && (
        <SegmentedField
          label={t("tabs.label")}
          hideLabel
          options={tabs.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
          style={styles.tabs}
        />
      )}
      {tab === "preview" && !wide && map}
      {tab === "preview" ? (
        <PreviewRows kind={kind} rows={report.preview} total={ready} />
      ) : (
        <AppText variant="small" muted>
          {t(`explain.${tab}`, { count: remarks.length })}
        </AppText>
      )}
    </Column>
  );

  return (
    <DataList
      header={header}
      items={remarks}
      keyOf={({ key }) => key}
      renderCard={({ row, message }) => (
        <RemarkCard row={row} message={message} tone={tab === "problems" ? "error" : "waiting"} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  sideBySide: { flexDirection: "row" },
  total: { flexBasis: 110, flexDirection: "row", flexGrow: 1 },
  map: { height: 200 },
  wideMap: { flex: 1, height: "auto", minHeight: 260 },
  tabs: { maxWidth: 480 },
});
