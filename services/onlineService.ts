import { addEventListener, configure, refresh } from "@react-native-community/netinfo";
import { AppState } from "react-native";

export interface OnlineService {
  isOnline(): boolean;
  subscribe(listener: (online: boolean) => void): () => void;
  /** Asks again now, because a request went unanswered. */
  recheck(): void;
}

const WIFI_LOGIN_REQUIRED = 511;

/** Online means that our own server can be reached, even if it is unwell. */
export function createOnlineService(apiUrl: string): OnlineService {
  const listeners = new Set<(online: boolean) => void>();
  let online = true;

  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: async ({ status }) =>
      status === 204 || (status >= 500 && status !== WIFI_LOGIN_REQUIRED),
    useNativeReachability: false,
  });
  addEventListener(({ isConnected, isInternetReachable }) => {
    // Reachability is null during a check, and the last answer stands until it ends.
    const next = isConnected !== false && (isInternetReachable ?? online);
    if (next === online) return;
    online = next;
    listeners.forEach((listener) => listener(next));
  });
  // iOS reports no changes to an app in the background.
  AppState.addEventListener("change", (state) => state === "active" && void refresh());

  return {
    isOnline: () => online,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    recheck: () => void (online && refresh()),
  };
}
