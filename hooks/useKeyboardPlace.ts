import { useEffect, useRef } from "react";
import { Platform, type View } from "react-native";
import { useIsShown } from "./useIsShown";
import { useIsWide } from "./useIsWide";

/**
 * A ref for a screen. At a desk the keyboard starts at its heading, and after a detail it carries
 * on from the control that opened it. A browser would otherwise start again at the side rail.
 */
export function useKeyboardPlace() {
  const screenRef = useRef<View>(null);
  const lastRef = useRef<HTMLElement>(null);
  const shown = useIsShown();
  const atDesk = useIsWide() && Platform.OS === "web";

  useEffect(() => {
    const screen: unknown = screenRef.current;
    if (!atDesk || !shown || !(screen instanceof HTMLElement)) return;
    const heading = screen.querySelector("h1");
    heading?.setAttribute("tabindex", "-1");
    // The navigator may unhide the screen a moment later, and nothing hidden takes the focus.
    const place = () => {
      if (screen.offsetHeight === 0) return;
      unhidden.disconnect();
      if (!screen.contains(document.activeElement))
        (lastRef.current?.isConnected ? lastRef.current : heading)?.focus({ preventScroll: true });
    };
    const unhidden = new ResizeObserver(place);
    unhidden.observe(screen);
    place();

    const remember = ({ target }: FocusEvent) => {
      if (target instanceof HTMLElement) lastRef.current = target;
    };
    screen.addEventListener("focusin", remember);
    return () => {
      unhidden.disconnect();
      screen.removeEventListener("focusin", remember);
    };
  }, [atDesk, shown]);

  return screenRef;
}
