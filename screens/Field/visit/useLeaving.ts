import { useNavigation } from "@react-navigation/native";
import { asksWhenLeft } from "@shelftrail/domain/rules/visitTime";
import { AccessibilityInfo } from "react-native";
import { useServices } from "../../../hooks";
import type { Stop } from "../../../services/outbox/stop";
import type { Fix } from "../../../services/position";
import { outlastDoubleTap } from "../doubleTap";

/**
 * Gives the function that ends a visit with `record` and leaves its screen. Where the phone is says
 * nothing about a visit that was forgotten, so no position is taken for one.
 */
export function useLeaving({ visit, store }: Stop, announcement: string) {
  const navigation = useNavigation();
  const { position } = useServices();
  return async (
    record: (fix: Fix | null) => Promise<void>,
    isThere = !asksWhenLeft(visit, Date.now()),
  ) => {
    const [fix] = await Promise.all([isThere ? position.glance(store) : null, outlastDoubleTap()]);
    await record(fix);
    AccessibilityInfo.announceForAccessibility(announcement);
    if (navigation.isFocused()) navigation.goBack();
  };
}
