import { useConfirm } from "./useConfirm";
import { useServices } from "./useServices";
import { useTexts } from "./useTexts";

/**
 * Signs out, after a warning if there is unsent work, which stays on the device, or no connection
 * with which to sign in again. With `asking` it always asks first.
 */
export function useSignOut(asking?: { title: string; message: string }) {
  const t = useTexts("common");
  const confirm = useConfirm();
  const { session, online, outbox } = useServices();
  const words = useTexts("field");

  return async () => {
    const { waiting, flagged, total } = outbox.state().unsent;
    const sendable = waiting + flagged;
    const warnings = [
      asking?.message,
      sendable > 0 && t("signOut.message", { count: sendable }),
      total > sendable && words("unsent.staysAtSignOut", { count: total - sendable }),
      !online.isOnline() && t("signOut.offline"),
    ].filter(Boolean);
    const agreed =
      warnings.length === 0 ||
      (await confirm({
        title: asking?.title ?? t(total > 0 ? "signOut.title" : "signOut.offlineTitle"),
        message: warnings.join("\n\n"),
        confirmLabel: t("signOut.action"),
        danger: true,
      }));
    if (agreed) await session.signOut();
  };
}
