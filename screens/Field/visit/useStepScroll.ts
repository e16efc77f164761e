import { useRef, useState } from "react";
import type { ScrollView, View } from "react-native";

/** Scrolls a screen to one of its steps. `content` is the view that holds them. */
export function useStepScroll() {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [stepViews] = useState(() => new Map<string, View | null>());

  function scrollTo(stepId: string) {
    if (!content.current) return;
    stepViews
      .get(stepId)
      ?.measureLayout(content.current, (_, y) => scroller.current?.scrollTo({ y }));
  }
  return { scroller, content, stepViews, scrollTo };
}
