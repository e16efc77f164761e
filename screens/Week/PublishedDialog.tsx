import type { ResponseOf } from "@shelftrail/domain/api/endpoint";
import type { publishWeek } from "@shelftrail/domain/api/week";
import { Note, ResultDialog } from "../../components";
import { useFormat, useTexts } from "../../hooks";
import DayLinks from "./DayLinks";

interface Props {
  result: ResponseOf<typeof publishWeek>;
  onClose(): void;
}

export default function PublishedDialog({ result, onClose }: Props) {
  const t = useTexts("week");
  const format = useFormat();
  const { published, promoters, pinsToConfirm, refused } = result;
  const complete = refused.length === 0;

  return (
    <ResultDialog
      tone={complete ? "success" : "warning"}
      title={complete ? t("publish.done") : t("publish.refused", { count: refused.length })}
      totals={[
        { label: t("publish.routes"), value: format.number(published) },
        { label: t("publish.promoters"), value: format.number(promoters) },
      ]}
      onClose={onClose}
    >
      {pinsToConfirm > 0 && (
        <Note
          tone="waiting"
          icon="map-marker-question-outline"
          message={t("publish.pins", { count: pinsToConfirm })}
        />
      )}
      <DayLinks days={refused} onLeave={onClose} />
    </ResultDialog>
  );
}
