import type { PropsWithChildren, ReactNode, Ref } from "react";
import { StyleSheet, View, type ScrollView } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useIsWide } from "../../hooks";
import ScrollArea from "./ScrollArea";

interface Props extends PropsWithChildren {
  /** A map or the like. It should fill its parent (`flex: 1`). */
  aside: ReactNode;
  /** Comes before the aside on a phone, and before the children at a desk. */
  lead?: ReactNode;
  /** On a phone. */
  asideHeight?: number;
  scrollRef?: Ref<ScrollView>;
  onRefresh?(): unknown;
}

/** Scrolling content with a map that stands beside it at a desk, and scrolls with it on a phone. */
export default function SplitView({
  aside,
  lead,
  asideHeight = 220,
  scrollRef,
  onRefresh,
  children,
}: Props) {
  const wide = useIsWide();
  return (
    <View style={styles.split}>
      <ScrollArea
        ref={scrollRef}
        onRefresh={onRefresh}
        style={wide && styles.pane}
        contentContainerStyle={styles.content}
      >
        {lead}
        {!wide && <View style={{ height: asideHeight }}>{aside}</View>}
        {children}
      </ScrollArea>
      {wide && <View style={[sharedStyles.fill, styles.aside]}>{aside}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: "row", marginHorizontal: -spacing.lg },
  pane: { flexBasis: "48%", flexGrow: 0, maxWidth: 600 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  aside: { paddingBottom: spacing.lg, paddingRight: spacing.lg },
});
