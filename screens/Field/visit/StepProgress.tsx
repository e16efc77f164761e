import { AppText, Column, Meter, Row } from "../../../components";
import { useTexts } from "../../../hooks";
import { progressOf, type Stop } from "../../../services/outbox/stop";

export default function StepProgress({ stop }: { stop: Stop }) {
  const t = useTexts("field");
  const { answered, total, missing } = progressOf(stop);
  const label = t("visit.answered", { answered, total });
  return (
    <Column gap={4}>
      <Row spread>
        <AppText variant="small">{label}</AppText>
        <AppText variant="small" bold tone={missing > 0 ? "waiting" : "success"}>
          {missing > 0 ? t("visit.requiredLeft", { count: missing }) : t("visit.readyToCheckOut")}
        </AppText>
      </Row>
      <Meter thin label={label} value={answered / total} tone={missing > 0 ? "info" : "success"} />
    </Column>
  );
}
