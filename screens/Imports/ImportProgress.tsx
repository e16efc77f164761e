import { AppText, ContextCard, Meter, Note, Row, Spinner } from "../../components";
import { useTexts } from "../../hooks";
import type { SheetImport } from "../../hooks/useSheetImport";

interface Props {
  fileName?: string;
  run: SheetImport;
  /** It is the import itself, and not its dry run. */
  saving: boolean;
}

export default function ImportProgress({
  fileName,
  run: { sending, progress, unreachable },
  saving,
}: Props) {
  const t = useTexts("imports");
  const label = t(`progress.${sending !== undefined ? "sending" : saving ? "saving" : "checking"}`);
  const share = sending ?? progress;
  return (
    <>
      <ContextCard icon="file-table-outline" title={fileName ?? t("progress.yourSheet")}>
        {share === undefined ? (
          <Row>
            <Spinner />
            <AppText variant="small">{label}</AppText>
          </Row>
        ) : (
          <Meter label={label} value={share} />
        )}
      </ContextCard>
      {unreachable ? (
        <Note tone="waiting" icon="cloud-off-outline" message={t("progress.unreachable")} />
      ) : (
        progress !== undefined && (
          <Note message={t(saving ? "progress.mayLeave" : "progress.nothingYet")} />
        )
      )}
    </>
  );
}
