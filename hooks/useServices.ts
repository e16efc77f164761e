import { createContext, use, useSyncExternalStore } from "react";
import type { Services } from "../services";

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices was called outside <App>.");
  return services;
}

export function useIsOnline() {
  const { online } = useServices();
  return useSyncExternalStore(online.subscribe, online.isOnline);
}
