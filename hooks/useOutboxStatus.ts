import { useServices } from "./useServices";
import { useAppSelector } from "./useStore";

/** What the app's frame needs of the outbox: the offline strip, the sync button and sign-out. */
export function useOutboxStatus() {
  const waiting = useAppSelector((state) => state.outbox.items.length);
  return { waiting, sendNow: useServices().outbox.sendAll };
}
