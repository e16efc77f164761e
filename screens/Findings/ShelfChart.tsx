import { getShelfShares, type ShelfShare } from "@shelftrail/domain/api/findings";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { StyleSheet, View } from "react-native";
import { AppText, Card, Column, Meter, QueryView, Row, SectionTitle } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { colors, radii, spacing, tones } from "../../constants/theme";
import { useApiQuery, useFormat, useTexts } from "../../hooks";
import type { Focus } from "./useFindingFilter";

/** Rounded down, so that 100% means that nothing was missing. */
function shareOf(parts: ShelfShare[]) {
  const looked = sumOf(parts, (part) => part.looked);
  const present = sumOf(parts, (part) => part.present);
  return { looked, present, share: Math.floor((100 * present) / looked) / 100 };
}

function Shares({ items }: { items: ShelfShare[] }) {
  const t = useTexts("brands");
  const format = useFormat();
  const weeks = [...groupBy(items, ({ week }) => week)].map(([week, parts]) => ({
    week: format.day(week, "short"),
    ...shareOf(parts),
  }));
  const chains = [...groupBy(items, ({ chain }) => chain ?? t("noChain"))]
    .map(([chain, parts]) => ({ chain, ...shareOf(parts) }))
    .sort((a, b) => a.share - b.share);
  const all = shareOf(items);

  return (
    <Row wrap top gap={spacing.xl} lineGap={spacing.lg}>
      <Column gap={spacing.sm} style={styles.half}>
        <Row>
          <AppText variant="count">{format.percent(all.share)}</AppText>
          <AppText variant="small" muted style={sharedStyles.fill}>
            {t("findings.presentOf", all)}
          </AppText>
        </Row>
        <AppText variant="small" bold>
          {t("findings.byWeek")}
        </AppText>
        <Row wrap gap={spacing.xs} lineGap={spacing.md}>
          {weeks.map(({ week, share }) => (
            <Column key={week} accessible gap={2} style={styles.week}>
              <AppText variant="caption" bold>
                {format.percent(share)}
              </AppText>
              <View style={styles.track}>
                <View style={[styles.bar, { height: `${share * 100}%` }]} />
              </View>
              <AppText variant="caption" muted>
                {week}
              </AppText>
            </Column>
          ))}
        </Row>
      </Column>
      <Column gap={spacing.sm} style={styles.half}>
        <AppText variant="small" bold>
          {t("coverage.byChain")}
        </AppText>
        {chains.map(({ chain, share }) => (
          <Column key={chain} gap={2}>
            <Row>
              <AppText variant="small" style={sharedStyles.fill}>
                {chain}
              </AppText>
              <AppText variant="small" bold>
                {format.percent(share)}
              </AppText>
            </Row>
            <Meter thin label={chain} value={share} />
          </Column>
        ))}
      </Column>
    </Row>
  );
}

export default function ShelfChart({ filter }: Pick<Focus, "filter">) {
  const t = useTexts("brands");
  const query = useApiQuery(getShelfShares, { query: filter });
  return (
    <Card>
      <SectionTitle title={t("findings.shelf")} hint={t("findings.shelfHint")} />
      <QueryView query={query}>
        {({ items }) =>
          items.length > 0 ? <Shares items={items} /> : <AppText>{t("findings.noChecks")}</AppText>
        }
      </QueryView>
    </Card>
  );
}

const styles = StyleSheet.create({
  half: { flexBasis: 280, flexGrow: 1, flexShrink: 1 },
  week: { alignItems: "center", flexBasis: 44, flexGrow: 1, maxWidth: 72 },
  track: {
    backgroundColor: tones.neutral.tint,
    borderRadius: radii.control,
    height: 120,
    justifyContent: "flex-end",
    overflow: "hidden",
    width: "70%",
  },
  bar: { backgroundColor: colors.action },
});
