import { useEffect, useState } from "react";
import { useIsShown } from "../../hooks";

// A screen's main button lies where the next screen has its own, or its tabs.

const DOUBLE_TAP_MS = 600;

/** Awaited before leaving a screen, so that a second tap meets the same, busy button. */
export const outlastDoubleTap = () => new Promise((over) => setTimeout(over, DOUBLE_TAP_MS));

/** True for a moment each time the screen comes to the front, while a tap may be meant for the last one. */
export function useJustShown() {
  const shown = useIsShown();
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => setSettled(true), DOUBLE_TAP_MS);
    return () => {
      clearTimeout(timer);
      setSettled(false);
    };
  }, [shown]);
  return !settled;
}
