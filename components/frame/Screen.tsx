import type { PropsWithChildren, ReactNode, Ref } from "react";
import { StyleSheet, View, type ScrollView } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { colors, sizes, spacing } from "../../constants/theme";
import { useIsWide } from "../../hooks";
import { useKeyboardPlace } from "../../hooks/useKeyboardPlace";
import { usePageTitle } from "../../hooks/usePageTitle";
import Button from "../basics/Button";
import Note from "../feedback/Note";
import ScreenHeading, { type HeadingProps } from "./ScreenHeading";
import ScrollArea from "./ScrollArea";

interface Props extends HeadingProps, PropsWithChildren {
  /** Keeps a form or a page of reading to one column at a desk. */
  narrow?: boolean;
  /** False when the content scrolls by itself, as a list or a `SplitView` does. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  onRefresh?(): unknown;
  /** Why the main action failed. It stays in view beside that action. */
  failure?: string;
  /** Pinned to the bottom, above the main action. */
  footer?: ReactNode;
}

export default function Screen({
  narrow,
  scroll = true,
  scrollRef,
  onRefresh,
  failure,
  footer,
  children,
  ...heading
}: Props) {
  const wide = useIsWide();
  const screenRef = useKeyboardPlace();
  usePageTitle(heading.title);
  const column = [styles.column, narrow && styles.narrow];
  const note = failure ? <Note tone="error" message={failure} /> : null;
  const pinnedAction = !wide && heading.mainAction;
  const headingStays = wide || !scroll;

  return (
    <View ref={screenRef} style={styles.screen}>
      {headingStays && (
        <View style={[column, styles.heading]}>
          <ScreenHeading {...heading} />
          {wide && note}
        </View>
      )}
      {scroll ? (
        <ScrollArea
          ref={scrollRef}
          onRefresh={onRefresh}
          contentContainerStyle={[column, styles.scrolled, !wide && styles.heading]}
        >
          {!headingStays && <ScreenHeading {...heading} />}
          {children}
        </ScrollArea>
      ) : (
        <View style={[column, sharedStyles.fill]}>{children}</View>
      )}
      {footer || pinnedAction || (!wide && note) ? (
        <View style={styles.foot}>
          <View style={[column, styles.footContent]}>
            {!wide && note}
            {footer}
            {pinnedAction && <Button {...pinnedAction} />}
          </View>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.screen, flex: 1 },
  column: { alignSelf: "center", gap: spacing.md, paddingHorizontal: spacing.lg, width: "100%" },
  narrow: { maxWidth: sizes.column },
  heading: { paddingBottom: spacing.md, paddingTop: spacing.md },
  scrolled: { flexGrow: 1, paddingBottom: spacing.lg },
  foot: { backgroundColor: colors.card, borderColor: colors.faintLine, borderTopWidth: 1 },
  footContent: { gap: spacing.sm, paddingVertical: spacing.sm },
});
