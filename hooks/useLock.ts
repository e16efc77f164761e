import { useSyncExternalStore } from "react";
import { useServices } from "./useServices";

export function useLock() {
  const { lock } = useServices();
  return useSyncExternalStore(lock.subscribe, lock.state);
}
