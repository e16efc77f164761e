import type { StepSummary, TemplateSummary } from "@shelftrail/domain/api/summaries";
import { percentDone } from "@shelftrail/domain/rules/completion";
import { StyleSheet } from "react-native";
import { AppText, Card, Column, Meter, Row, SectionTitle, StatTile } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { colors, spacing } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";

function StepFigures({ label, answered, shares, range }: StepSummary) {
  const t = useTexts("reports");
  const format = useFormat();
  return (
    <Column role="group" aria-label={label} gap={8} style={styles.step}>
      <Column gap={0}>
        <AppText variant="small" bold>
          {label}
        </AppText>
        <AppText variant="caption" muted>
          {answered > 0 ? t("summary.among", { count: answered }) : t("visit.notAnswered")}
        </AppText>
      </Column>
      {range && (
        <Row wrap gap={8}>
          {(["lowest", "median", "highest"] as const).map((figure) => (
            <StatTile
              key={figure}
              compact
              label={t(`summary.${figure}`)}
              value={format.amount(range[figure])}
            />
          ))}
        </Row>
      )}
      {answered > 0 &&
        shares.map(({ option, count }) => {
          const name = option ?? t("summary.ticked");
          return (
            <Column key={name} gap={2}>
              <Row spread>
                <AppText variant="small" style={sharedStyles.shrink}>
                  {name}
                </AppText>
                <AppText variant="small" bold>
                  {percentDone({ done: count, planned: answered })}% ({format.number(count)})
                </AppText>
              </Row>
              <Meter thin label={name} value={count / answered} />
            </Column>
          );
        })}
    </Column>
  );
}

export default function SummaryCard({ name, brand, tasksDone, steps }: TemplateSummary) {
  const t = useTexts("reports");
  return (
    <Card>
      <SectionTitle
        title={name}
        hint={[brand, t("summary.tasksDone", { count: tasksDone })].filter(Boolean).join(" · ")}
      />
      <Row top wrap gap={spacing.lg} lineGap={spacing.md}>
        {steps.map((step) => (
          <StepFigures key={step.type + step.stepId} {...step} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: {
    borderColor: colors.faintLine,
    borderTopWidth: 1,
    flexBasis: 280,
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: 520,
    paddingTop: spacing.sm,
  },
});
