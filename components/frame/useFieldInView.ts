import { useCallback, useRef, type Ref, type RefObject } from "react";
import { Platform, TextInput } from "react-native";
import type { ScrollView, ScrollViewProps, View } from "react-native";
import { spacing } from "../../constants/theme";

/**
 * The props of a scroll view that keeps the field being typed in on screen when the keyboard takes
 * its room. Android and browsers do that by themselves.
 */
export function useFieldInView(ref?: Ref<ScrollView>): ScrollViewProps & { ref?: Ref<ScrollView> } {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);
  const attach = useCallback((node: ScrollView | null) => share(node, scroller, ref), [ref]);
  if (Platform.OS !== "ios") return { ref };

  return {
    ref: attach,
    innerViewRef: content as RefObject<View>,
    onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent: { layout } }) {
      const field = TextInput.State.currentlyFocusedInput();
      if (!field || !content.current) return;
      field.measureLayout(content.current, (_left, top, _width, height) => {
        const y = top + height + spacing.xl - layout.height;
        if (y > offset.current) scroller.current?.scrollTo({ y });
      });
    },
  };
}

function share<Node>(node: Node | null, ...refs: (Ref<Node> | undefined)[]) {
  for (const ref of refs) {
    if (typeof ref === "function") ref(node);
    else if (ref) ref.current = node;
  }
}
