import { useServices } from "./useServices";
import { useUnsent } from "./useUnsent";

/** What the app's frame needs of the outbox: the offline strip, the sync button and leaving. */
export const useOutboxStatus = () => ({
  waiting: useUnsent().total,
  sendNow: useServices().outbox.sendAll,
});
