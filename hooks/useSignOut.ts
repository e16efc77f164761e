import { useConfirm } from "./useConfirm";
import { useOutboxStatus } from "./useOutboxStatus";
import { useServices } from "./useServices";
import { useTexts } from "./useTexts";

/** Signs out, after a warning if there is unsent work. That work stays on the device. */
export function useSignOut() {
  const t = useTexts("common");
  const confirm = useConfirm();
  const { session } = useServices();
  const { waiting } = useOutboxStatus();

  return async () => {
    const agreed =
      waiting === 0 ||
      (await confirm({
        title: t("signOut.title"),
        message: t("signOut.message", { count: waiting }),
        confirmLabel: t("signOut.action"),
        danger: true,
      }));
    if (agreed) await session.signOut();
  };
}
