import { Children, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SectionTitle } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { colors, spacing } from "../../constants/theme";
import { useHasLargeText } from "../../hooks";

interface Props extends PropsWithChildren {
  title: string;
  trailing?: ReactNode;
}

/** A titled card whose children reach its edges, with a line above each. */
export default function Panel({ children, ...heading }: Props) {
  return (
    <View role="region" aria-label={heading.title} style={[sharedStyles.card, styles.panel]}>
      <View style={[styles.heading, useHasLargeText() && styles.padded]}>
        <SectionTitle {...heading} />
      </View>
      {Children.map(children, (child) => child && <View style={styles.part}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: "hidden" },
  heading: { justifyContent: "center", minHeight: 50, paddingHorizontal: spacing.md },
  padded: { paddingVertical: spacing.sm },
  part: { borderColor: colors.faintLine, borderTopWidth: 1 },
});
