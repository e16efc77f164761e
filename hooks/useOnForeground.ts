import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Runs each time the user comes back to the app. */
export function useOnForeground(work: () => unknown) {
  const run = useEffectEvent(work);
  useEffect(() => {
    const watch = AppState.addEventListener("change", (state) => state === "active" && run());
    return () => watch.remove();
  }, []);
}
