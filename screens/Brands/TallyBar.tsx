import type { Tally } from "@shelftrail/domain/api/coverage";
import { AppText, Column, Meter } from "../../components";
import { spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";

/** What is due, filled as far as it is delivered and then planned. Extra tasks fill no gap. */
export default function TallyBar({ tally }: { tally: Tally }) {
  const t = useTexts("brands");
  const { due, planned, delivered, missing, short } = tally;
  const met = due - missing - short;
  const done = Math.min(delivered, met);
  const label = t("coverage.tally", { due, planned, delivered });
  return (
    <Column gap={spacing.xs}>
      {due > 0 && (
        <Meter
          thin
          label={label}
          tone="success"
          value={done / due}
          more={[{ value: (met - done) / due, tone: "info" }]}
        />
      )}
      <AppText variant="caption" muted>
        {label}
      </AppText>
    </Column>
  );
}
