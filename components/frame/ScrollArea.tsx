import type { ComponentRef, Ref } from "react";
import { Platform, StyleSheet, type ScrollView, type ScrollViewProps } from "react-native";
import { KeyboardAwareScrollView } from "./keyboard";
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

/** The buttons of a screen or dialog ride on the keyboard, and a field has its error beneath it. */
const ABOVE_KEYBOARD = 110;

export default function ScrollArea({ ref, onRefresh, style, ...view }: Props) {
  return (
    <KeyboardAwareScrollView
      {...SCROLL_HABITS}
      ref={ref as Ref<ComponentRef<typeof KeyboardAwareScrollView>>}
      bottomOffset={ABOVE_KEYBOARD}
      refreshControl={usePullToRefresh(onRefresh)}
      style={[styles.area, style]}
      {...view}
    />
  );
}

const styles = StyleSheet.create({ area: { outlineOffset: -2 } });
