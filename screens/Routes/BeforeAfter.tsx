import type { RouteLength } from "@shelftrail/domain/api/routes";
import { AppText, Column, Icon, Pill, Row } from "../../components";
import { spacing } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";

interface Props {
  before: RouteLength;
  after: RouteLength;
  approximate: boolean;
}

export default function BeforeAfter({ approximate, ...lengths }: Props) {
  const t = useTexts("routes");
  const format = useFormat();
  const figure = (side: "before" | "after") => (
    <Column gap={0} role="group" aria-label={t(`optimized.${side}`)}>
      <AppText variant="caption">{t(`optimized.${side}`)}</AppText>
      <AppText variant="heading" muted={side === "before"}>
        {format.km(lengths[side].km)}
      </AppText>
      <AppText variant="small">{format.duration(lengths[side].min)}</AppText>
    </Column>
  );
  return (
    <Row wrap gap={spacing.md}>
      {figure("before")}
      <Icon name="arrow-right" tone="neutral" />
      {figure("after")}
      {approximate && <Pill label={t("optimized.approximate")} tone="waiting" />}
    </Row>
  );
}
