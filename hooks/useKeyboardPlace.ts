import { useEffect, useRef } from "react";
import { Platform, type View } from "react-native";
import { useIsShown } from "./useIsShown";
import { useIsWide } from "./useIsWide";

/** Calls back when the focused control is removed, as with its dialog, and nothing takes over. */
function watchLostFocus(onLost: () => void) {
  let focused = document.activeElement;
  const note = () => void (focused = document.activeElement);
  const removals = new MutationObserver(() => {
    if (!focused?.isConnected && document.activeElement === document.body) onLost();
  });
  removals.observe(document.body, { childList: true, subtree: true });
  document.addEventListener("focusin", note);
  return () => {
    removals.disconnect();
    document.removeEventListener("focusin", note);
  };
}

/**
 * A ref for a screen. At a desk the keyboard starts at its heading, and after a detail it carries
 * on from the control that opened it, or from the heading if that is gone. A browser would otherwise
 * start again at the side rail.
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
    const stopWatching = watchLostFocus(place);
    return () => {
      stopWatching();
      unhidden.disconnect();
      screen.removeEventListener("focusin", remember);
    };
  }, [atDesk, shown]);

  return screenRef;
}
