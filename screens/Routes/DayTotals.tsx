import type { DaySchedule } from "@shelftrail/domain/rules/schedule";
import { StyleSheet } from "react-native";
import { AppText, Column, Row } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { useFormat, useTexts } from "../../hooks";

/** One card, since three tiles of equal width would cut the time short on a phone. */
export default function DayTotals({ km, min, endsAt }: DaySchedule) {
  const t = useTexts("routes");
  const format = useFormat();
  const figure = (kind: "distance" | "time" | "ends", value: string) => (
    <Column gap={0} style={styles.figure}>
      <AppText variant="heading">{value}</AppText>
      <AppText variant="caption" muted>
        {t(`totals.${kind}`)}
      </AppText>
    </Column>
  );
  return (
    <Row wrap style={[sharedStyles.card, styles.card]}>
      {figure("distance", format.km(km))}
      {figure("time", format.duration(min))}
      {figure("ends", endsAt)}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 12, paddingVertical: 8 },
  figure: { flexGrow: 1 },
});
