import type { RouteLength } from "@shelftrail/domain/api/optimize";
import { StyleSheet } from "react-native";
import { AppText, Column, Icon, Pill, Row, Words } from "../../components";
import { spacing } from "../../constants/theme";
import { useFormat, useHasLargeText, useTexts } from "../../hooks";

/** Many days together have no end. */
type Figures = RouteLength & { endsAt?: string };

interface Props {
  before: Figures;
  after: Figures;
  approximate: boolean;
}

export default function BeforeAfter({ approximate, ...lengths }: Props) {
  const t = useTexts("proposals");
  const format = useFormat();
  const stacked = useHasLargeText();
  const waits = lengths.before.waitMin + lengths.after.waitMin > 0;
  const figure = (side: "before" | "after") => (
    <Column gap={0} role="group" aria-label={t(`optimized.${side}`)} style={styles.figure}>
      <AppText variant="caption">{t(`optimized.${side}`)}</AppText>
      <AppText variant="heading" muted={side === "before"}>
        {format.km(lengths[side].km)}
      </AppText>
      <AppText variant="small">{format.duration(lengths[side].min)}</AppText>
      {waits && (
        <AppText variant="caption" muted>
          {lengths[side].waitMin > 0
            ? t("optimized.waiting", { wait: format.duration(lengths[side].waitMin) })
            : t("optimized.noWaiting")}
        </AppText>
      )}
      {lengths[side].endsAt && (
        <AppText variant="caption" muted>
          {t("optimized.ends", { time: lengths[side].endsAt })}
        </AppText>
      )}
    </Column>
  );
  return (
    <Column gap={spacing.xs}>
      <Row wrap={stacked}>
        {figure("before")}
        {!stacked && <Icon name="arrow-right" tone="neutral" />}
        {figure("after")}
      </Row>
      {approximate && (
        <Row wrap lineGap={2}>
          <Pill label={t("optimized.approximate")} tone="waiting" />
          <Words>
            <AppText variant="caption">{t("optimized.approximateHint")}</AppText>
          </Words>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ figure: { alignSelf: "flex-start", flexShrink: 1 } });
