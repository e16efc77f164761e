import { NOTE_KINDS, type ImportKind, type ImportReport } from "@shelftrail/domain/api/imports";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Column, Note, Row, SectionTitle, StatTile } from "../../components";
import { TrailMap } from "../../components/map";
import { spacing } from "../../constants/theme";
import { useIsWide, useTexts } from "../../hooks";
import ChangedValues from "./ChangedValues";
import PreviewRows from "./PreviewRows";
import Questions, { type Answers } from "./Questions";
import RowRemark from "./RowRemark";
import Section from "./Section";
import { useTotals } from "./useTotals";

interface Props {
  kind: ImportKind;
  report: ImportReport;
  fileCard: ReactNode;
  answers: Answers;
  onAnswers(answers: Answers): void;
}

/** What an import would do, from what needs a decision to what needs no look at all. */
export default function SheetReview({ kind, report, fileCard, ...answering }: Props) {
  const t = useTexts("imports");
  const wide = useIsWide();
  const totals = useTotals(kind, report);
  const { stores, faults, notes } = useMemo(() => {
    const asked = new Set(report.questions.map(({ key }) => key));
    return {
      stores: report.points.map((point) => ({ ...point, id: String(point.row) })),
      faults: report.problems.filter(({ question = "" }) => !asked.has(question)),
      notes: groupBy(report.notes, (note) => note.kind),
    };
  }, [report]);
  const ready = report.created + report.updated + report.unchanged;

  const map = stores.length > 0 && (
    <TrailMap label={t("map")} stores={stores} style={wide ? styles.wideMap : styles.map} />
  );

  return (
    <>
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
          {ready > 0 && ready === report.unchanged && report.removals.length === 0 && (
            <Note tone="success" message={t("nothingNew", { count: ready })} />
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

      <Questions questions={report.questions} {...answering} />
      <Section
        title={t("removals.title")}
        hint={t("removals.hint")}
        tone="warning"
        items={report.removals}
        render={({ name, detail }) => (
          <Column gap={0}>
            <AppText variant="small" bold>
              {name}
            </AppText>
            <AppText variant="small" muted>
              {detail}
            </AppText>
          </Column>
        )}
      />
      <Section
        title={t("faults.title")}
        hint={t("faults.hint")}
        tone="error"
        items={faults}
        render={(fault) => <RowRemark {...fault} />}
      />
      {NOTE_KINDS.map((noteKind) => (
        <Section
          key={noteKind}
          title={t(`notes.${noteKind}`)}
          tone="waiting"
          first={2}
          items={notes.get(noteKind) ?? []}
          render={(note) => <RowRemark {...note} />}
        />
      ))}
      <Section
        title={t("changes")}
        tone="info"
        first={10}
        items={report.changed}
        render={(row) => <ChangedValues {...row} />}
      />

      {ready > 0 && (
        <>
          <SectionTitle title={t("asRead")} />
          {!wide && map}
          <PreviewRows kind={kind} rows={report.preview} total={ready} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  sideBySide: { flexDirection: "row" },
  total: { flexBasis: 110, flexDirection: "row", flexGrow: 1 },
  map: { height: 200 },
  wideMap: { flex: 1, height: "auto", minHeight: 260 },
});
