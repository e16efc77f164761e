import { useEffect } from "react";
import { AppState } from "react-native";
import { useIsShown } from "../../hooks";
import { setFullBrightness } from "../../services/brightness";

/** Holds the screen at full brightness while it is in front and the app is in use. */
export function useFullBrightness() {
  const shown = useIsShown();
  useEffect(() => {
    if (!shown) return;
    setFullBrightness(true);
    const watching = AppState.addEventListener("change", (state) =>
      setFullBrightness(state === "active"),
    );
    return () => {
      watching.remove();
      setFullBrightness(false);
    };
  }, [shown]);
}
