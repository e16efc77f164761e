import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { colors, spacing } from "../../constants/theme";
import { useHasLargeText, useTextScale } from "../../hooks";
import Card, { type CardProps } from "./Card";
import { Row } from "./Flow";

interface Props extends Pick<CardProps, "onPress" | "tone" | "children"> {
  /** A number, a time and a pill. With large text they go on top. */
  left: ReactNode;
}

export default function TwoColumnCard({ left, children, ...card }: Props) {
  const scale = useTextScale();
  if (useHasLargeText()) {
    return (
      <Card {...card} gap={3}>
        <Row wrap lineGap={2} style={styles.top}>
          {left}
        </Row>
        {children}
      </Card>
    );
  }
  return (
    <Card {...card} gap={0} contentStyle={styles.card}>
      <View style={[sharedStyles.centred, styles.left, { minWidth: 104 * scale }]}>{left}</View>
      <View style={styles.right}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", paddingLeft: 0, paddingVertical: 12 },
  left: {
    borderColor: colors.faintLine,
    borderRightWidth: 1,
    gap: spacing.xs,
    maxWidth: 150,
    paddingHorizontal: 4,
    width: "30%",
  },
  top: {
    borderBottomWidth: 1,
    borderColor: colors.faintLine,
    marginBottom: spacing.xs,
    paddingBottom: spacing.sm,
  },
  right: { flex: 1, gap: 3, justifyContent: "center", paddingLeft: spacing.md },
});
