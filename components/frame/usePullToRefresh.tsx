import { useState } from "react";
import { Platform, RefreshControl } from "react-native";
import { colors } from "../../constants/theme";
import { useIsOnline } from "../../hooks";

/** The `refreshControl` of a scroll view. It spins for a pull only, not for background refetches. */
export function usePullToRefresh(onRefresh?: () => unknown) {
  const [pulling, setPulling] = useState(false);
  // An offline refetch waits for the connection, and the spinner must not wait with it.
  const online = useIsOnline();
  if (!onRefresh || Platform.OS === "web") return undefined;

  async function pull() {
    setPulling(true);
    await Promise.allSettled([onRefresh?.()]);
    setPulling(false);
  }
  return (
    <RefreshControl
      refreshing={pulling && online}
      onRefresh={pull}
      colors={[colors.action]}
      tintColor={colors.action}
    />
  );
}
