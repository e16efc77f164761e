import { eraseAccount } from "@shelftrail/domain/api/profile";
import { useApiMutation, useServices, useTexts } from "../../hooks";

/** Deletes the signed-in user's account, and signs them out. */
export function useErasure() {
  const { session } = useServices();
  return useApiMutation(eraseAccount, {
    invalidates: [],
    success: useTexts("account")("erase.done"),
    onSuccess: () => session.signOut(),
  });
}
