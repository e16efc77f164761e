import { addEventListener, configure, refresh } from "@react-native-community/netinfo";
import { AppState } from "react-native";
import { createListeners } from "../utils/listeners";

export interface OnlineService {
  isOnline(): boolean;
  subscribe(listener: (online: boolean) => void): () => void;
  /** Asks again now, because a request went unanswered. */
  recheck(): void;
  /** For an app that slept and so heard of no change: gives a lost connection a moment to prove that it is back. */
  wake(): Promise<void>;
}

const WIFI_LOGIN_REQUIRED = 511;
const WAKE_PATIENCE_MS = 10_000;

/** Online means that our own server can be reached, even if it is unwell. */
export function createOnlineService(apiUrl: string): OnlineService {
  const { subscribe, tell } = createListeners<boolean>();
  let online = true;

  function set(next: boolean) {
    if (next !== online) tell((online = next));
    return next;
  }

  // Only the probe says yes. Android's events carry the system's own opinion of the network,
  // which stays "no" on one that reaches our server but not the system's.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: async ({ status }) =>
      set(status === 204 || (status >= 500 && status !== WIFI_LOGIN_REQUIRED)),
    useNativeReachability: false,
  });
  addEventListener(({ isConnected, isInternetReachable }) => {
    // Reachability is null during a check, and the last answer stands until it ends.
    if (isConnected === false || isInternetReachable === false) set(false);
  });
  // iOS reports no changes to an app in the background.
  AppState.addEventListener("change", (state) => state === "active" && void refresh());

  const regained = () =>
    new Promise<void>((resolve) => {
      const timer = setTimeout(finish, WAKE_PATIENCE_MS);
      const stop = subscribe(finish);
      function finish() {
        clearTimeout(timer);
        stop();
        resolve();
      }
    });

  return {
    isOnline: () => online,
    subscribe,
    recheck: () => void (online && refresh()),
    async wake() {
      if (!online) await Promise.allSettled([regained(), refresh()]);
    },
  };
}
