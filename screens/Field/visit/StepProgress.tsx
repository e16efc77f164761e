import { AppText, Column, Meter, Row } from "../../../components";
import { useTexts } from "../../../hooks";
import { progressOf, type Stop } from "../../../services/outbox/stop";
import { useProductCounts } from "../products/kept";

/** `blocking` once open steps have stopped a check-out. */
export default function StepProgress({ stop, blocking }: { stop: Stop; blocking: boolean }) {
  const t = useTexts("field");
  const { answered, total, missing } = progressOf(stop, useProductCounts(stop));
  const label = t("visit.answered", { answered, total });
  const urgency = blocking ? "error" : "waiting";
  return (
    <Column gap={4}>
      <Row spread wrap lineGap={0}>
        <AppText variant="small">{label}</AppText>
        <AppText variant="small" bold tone={missing > 0 ? urgency : "success"}>
          {missing > 0 ? t("visit.requiredLeft", { count: missing }) : t("visit.readyToCheckOut")}
        </AppText>
      </Row>
      <Meter thin label={label} value={answered / total} tone={missing > 0 ? "info" : "success"} />
    </Column>
  );
}
