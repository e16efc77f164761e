import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { colors, spacing } from "../../constants/theme";
import Card, { type CardProps } from "./Card";

interface Props extends Pick<CardProps, "onPress" | "tone" | "children"> {
  /** A number, a time and a pill. */
  left: ReactNode;
}

export default function TwoColumnCard({ left, children, ...card }: Props) {
  return (
    <Card {...card} gap={0} style={styles.card}>
      <View style={[sharedStyles.centred, styles.left]}>{left}</View>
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
    minWidth: 104,
    paddingHorizontal: 4,
    width: "30%",
  },
  right: { flex: 1, gap: 3, justifyContent: "center", paddingLeft: spacing.md },
});
