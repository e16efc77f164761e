import type { Dashboard } from "@shelftrail/domain/api/dashboard";
import { StyleSheet, View } from "react-native";
import { AppText, Card, Column, Icon, Row, Touchable } from "../../components";
import { VISIT_TONES } from "../../constants/statusTones";
import { colors, radii, spacing, tones } from "../../constants/theme";
import { useFormat, useIsWide, useTexts } from "../../hooks";
import ProgressRing from "./ProgressRing";
import { countedAs, hasStarted, tallyOf } from "./tally";

const STATUSES = ["done", "checked_in", "pending", "skipped", "missed"] as const;

interface Props extends Pick<Dashboard, "routes" | "openExceptions"> {
  onSeeExceptions(): void;
}

export default function DaySummary({ routes, openExceptions, onSeeExceptions }: Props) {
  const t = useTexts("reports");
  const format = useFormat();
  const wide = useIsWide();
  const tally = tallyOf(routes);

  return (
    <Card>
      <Row wrap gap={spacing.md}>
        <Row gap={spacing.md} style={styles.headline}>
          <ProgressRing tally={tally} />
          <Column fill gap={2}>
            <AppText variant="heading">
              {t("day.done", { done: tally.done, count: tally.planned })}
            </AppText>
            <AppText variant="small" muted>
              {t("day.started", {
                started: routes.filter(hasStarted).length,
                count: routes.length,
              })}
            </AppText>
          </Column>
        </Row>
        <Row wrap gap={8} style={styles.counts}>
          {STATUSES.map((status) => {
            const tone = tally[status] > 0 ? VISIT_TONES[status] : "neutral";
            return (
              <View
                key={status}
                accessible
                style={[
                  styles.count,
                  wide && styles.roomy,
                  { backgroundColor: tally[status] > 0 ? tones[tone].tint : colors.screen },
                ]}
              >
                <AppText variant={wide ? "count" : "heading"} tone={tone}>
                  {format.number(tally[status])}
                </AppText>
                <AppText variant={wide ? "small" : "caption"}>{t(`count.${status}`)}</AppText>
              </View>
            );
          })}
          {!wide && (
            <Touchable onPress={onSeeExceptions} style={[styles.count, styles.link]}>
              <Row spread gap={0}>
                <AppText variant="heading" tone={openExceptions > 0 ? "warning" : "neutral"}>
                  {countedAs(openExceptions)}
                </AppText>
                <Icon name="chevron-right" size={18} tone="neutral" />
              </Row>
              <AppText variant="caption">{t("exceptions.title")}</AppText>
            </Touchable>
          )}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { flexBasis: 340, flexGrow: 1, flexShrink: 1 },
  counts: { alignItems: "stretch", flexBasis: 540, flexGrow: 1, flexShrink: 1 },
  count: {
    borderRadius: radii.card,
    flexBasis: 84,
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
  },
  link: { borderColor: colors.line, borderWidth: 1, paddingRight: 2, paddingVertical: 5 },
  roomy: { paddingHorizontal: 12, paddingVertical: 14 },
});
