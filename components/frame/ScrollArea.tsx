import type { Ref } from "react";
import { Platform, ScrollView, StyleSheet, type ScrollViewProps } from "react-native";
import { useFieldInView } from "./useFieldInView";
import { usePullToRefresh } from "./usePullToRefresh";

interface Props extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  onRefresh?(): unknown;
}

/** What every scrolling view needs: taps that work with the keyboard open, and arrow keys. */
export const SCROLL_HABITS = {
  keyboardShouldPersistTaps: "handled",
  ...(Platform.OS === "web" && { tabIndex: 0 }),
} as const satisfies ScrollViewProps;

export default function ScrollArea({ ref, onRefresh, style, ...view }: Props) {
  return (
    <ScrollView
      {...SCROLL_HABITS}
      {...useFieldInView(ref)}
      refreshControl={usePullToRefresh(onRefresh)}
      style={[styles.area, style]}
      {...view}
    />
  );
}

const styles = StyleSheet.create({ area: { outlineOffset: -2 } });
