import { useNavigation } from "@react-navigation/native";
import { IMPORT_CALLS, type ImportKind, type ImportReport } from "@shelftrail/domain/api/imports";
import { pathsChangedBy } from "@shelftrail/domain/api/subjects";
import { useEffect, useState } from "react";
import { Button, DataList, Dialog, Note, ResultDialog } from "../../components";
import { useServices, useTexts } from "../../hooks";
import RowRemark from "./RowRemark";
import { useTotals } from "./useTotals";

export default function ImportResult({ kind, report }: { kind: ImportKind; report: ImportReport }) {
  const t = useTexts("imports");
  const navigation = useNavigation();
  const { queries } = useServices();
  const totals = useTotals(kind, report);
  const [showingProblems, setShowingProblems] = useState(false);
  const { problems, toConfirm, created, withoutEmail = 0 } = report;
  useEffect(() => void queries.invalidate(pathsChangedBy(IMPORT_CALLS[kind])), [queries, kind]);

  function confirmPins() {
    navigation.goBack();
    navigation.navigate("PinReviewScreen");
  }

  if (showingProblems) {
    return (
      <Dialog tall title={t("result.problems")} onClose={() => setShowingProblems(false)}>
        <DataList
          items={problems}
          keyOf={({ row }) => String(row)}
          renderCard={(problem) => <RowRemark {...problem} />}
        />
      </Dialog>
    );
  }
  return (
    <ResultDialog
      title={t(problems.length > 0 ? "result.partly" : "result.title")}
      tone={problems.length > 0 ? "warning" : "success"}
      totals={totals}
      onClose={navigation.goBack}
      action={toConfirm > 0 && { label: t("result.confirmPins"), onPress: confirmPins }}
    >
      {toConfirm > 0 && (
        <Note
          tone="waiting"
          icon="map-marker-question-outline"
          message={t("result.pins", { count: toConfirm })}
        />
      )}
      {kind === "team" && created > withoutEmail && (
        <Note
          icon="email-fast-outline"
          message={t("result.invited", { count: created - withoutEmail })}
        />
      )}
      {kind === "schedules" && <Note icon="calendar-sync-outline" message={t("result.drafts")} />}
      {withoutEmail > 0 && (
        <Note
          tone="waiting"
          icon="link-variant"
          message={t("result.needLinks", { count: withoutEmail })}
        />
      )}
      {problems.length > 0 && (
        <Button
          variant="text"
          label={t("result.seeProblems")}
          onPress={() => setShowingProblems(true)}
        />
      )}
    </ResultDialog>
  );
}
