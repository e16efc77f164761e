import type { PromoterDay } from "@shelftrail/domain/api/dashboard";
import { hasStarted } from "@shelftrail/domain/rules/attention";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { StyleSheet } from "react-native";
import { AppText, Card, Row, Touchable, Words } from "../../components";
import { colors, radii, spacing, tones } from "../../constants/theme";
import { useFormat, useIsWide, useTexts, useTextScale } from "../../hooks";
import ProgressRing from "./ProgressRing";
import { tallyOf } from "./tally";
import { TOTALS, usePromoterView } from "./usePromoterView";

const ONLY_IF_ANY = ["off_plan", "not_started"];

/** The day's totals. Each narrows the list of promoters to those who add to it. */
export default function DaySummary({ days }: { days: PromoterDay[] }) {
  const t = useTexts("reports");
  const format = useFormat();
  const wide = useIsWide();
  const textScale = useTextScale();
  const { only, toggleOnly } = usePromoterView(days);
  const tally = tallyOf(days);
  const routes = days.filter(({ routeId }) => routeId);
  const offPlan = sumOf(days, (day) => day.offPlanDone);

  return (
    <Card>
      <Row wrap gap={spacing.md}>
        <Row wrap gap={spacing.md} style={[styles.grows, { flexBasis: 300 * textScale }]}>
          <ProgressRing tally={tally} />
          <Words least={130}>
            <AppText variant="heading">
              {t("day.done", { done: tally.done, count: tally.planned })}
            </AppText>
            {offPlan > 0 && (
              <AppText variant="small" bold tone="waiting">
                {t("day.moreOffPlan", { count: offPlan })}
              </AppText>
            )}
            <AppText variant="small" muted>
              {t("day.started", {
                started: routes.filter(hasStarted).length,
                count: routes.length,
              })}
            </AppText>
          </Words>
        </Row>
        <Row wrap role="group" aria-label={t("day.totals")} gap={8} style={styles.counts}>
          {TOTALS.map(({ key, tone, of }) => {
            const count = sumOf(days, of);
            const chosen = only?.key === key;
            if (count === 0 && !chosen && ONLY_IF_ANY.includes(key)) return null;
            return (
              <Touchable
                key={key}
                role="checkbox"
                aria-checked={chosen}
                onPress={() => toggleOnly(key)}
                style={[
                  styles.count,
                  { minWidth: 76 * textScale },
                  wide && styles.roomy,
                  chosen && styles.chosen,
                  count > 0 && { backgroundColor: tones[tone].tint },
                ]}
              >
                <AppText variant={wide ? "count" : "heading"} tone={count > 0 ? tone : "neutral"}>
                  {format.number(count)}
                </AppText>
                <AppText variant="caption">{t(`count.${key}`)}</AppText>
              </Touchable>
            );
          })}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  grows: { flexGrow: 1, flexShrink: 1 },
  counts: { alignItems: "stretch", flexBasis: 620, flexGrow: 1, flexShrink: 1 },
  // As wide as its words, so that large text wraps the row and not a word.
  count: {
    backgroundColor: colors.screen,
    borderColor: "transparent",
    borderRadius: radii.card,
    borderWidth: 2,
    flexGrow: 1,
    paddingHorizontal: 8,
    paddingVertical: 4,
  },
  chosen: { borderColor: colors.action },
  roomy: { paddingVertical: 12 },
});
