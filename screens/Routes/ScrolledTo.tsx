import { useRef, type PropsWithChildren, type RefObject } from "react";
import type { LayoutChangeEvent, ScrollView } from "react-native";
import { Column } from "../../components";

export type ScrollRef = RefObject<ScrollView | null>;

interface Props extends PropsWithChildren {
  /** The scrolling area of which this is a direct child. */
  scrollRef: ScrollRef;
  /** How many pixels of what comes before stay in view. */
  above: number;
  /** For something that is always there, and grows when this turns true. */
  when?: boolean;
}

/** The answer to a press, which brings itself into view when it appears. */
export default function ScrolledTo({ scrollRef, above, when = true, children }: Props) {
  const shown = useRef(false);
  function show({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (when && !shown.current) scrollRef.current?.scrollTo({ y: Math.max(0, layout.y - above) });
    shown.current = when;
  }
  return <Column onLayout={show}>{children}</Column>;
}
