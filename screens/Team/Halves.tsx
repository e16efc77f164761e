import type { ReactNode } from "react";
import { View } from "react-native";
import { Column } from "../../components";
import { spacing } from "../../constants/theme";
import { useIsWide } from "../../hooks";

/** Two columns of cards at a desk, and one after the other on a phone. */
export default function Halves({ first, second }: { first: ReactNode; second: ReactNode }) {
  const wide = useIsWide();
  return (
    <View style={{ flexDirection: wide ? "row" : "column", gap: spacing.md }}>
      <Column fill={wide}>{first}</Column>
      <Column fill={wide}>{second}</Column>
    </View>
  );
}
