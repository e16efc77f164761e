import type { Tally } from "@shelftrail/domain/api/coverage";
import { Pill, Row } from "../../components";
import { spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";

export default function GapPills({ tally, nextWeek = 0 }: { tally?: Tally; nextWeek?: number }) {
  const t = useTexts("brands");
  const { due = 0, missing = 0, short = 0 } = tally ?? {};
  if (due + nextWeek === 0) return null;
  return (
    <Row wrap gap={spacing.xs}>
      {short > 0 && <Pill tone="error" label={t("coverage.short", { count: short })} />}
      {missing > 0 && <Pill tone="warning" label={t("coverage.toPlan", { count: missing })} />}
      {due > 0 && missing + short === 0 && (
        <Pill soft tone="success" icon="check" label={t("coverage.covered")} />
      )}
      {nextWeek > 0 && (
        <Pill soft tone="warning" label={t("coverage.toPlanNext", { count: nextWeek })} />
      )}
    </Row>
  );
}
