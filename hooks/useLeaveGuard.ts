import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";
import { Platform } from "react-native";
import { useConfirm, type Question } from "./useConfirm";
import { useTexts } from "./useTexts";

/** Gives a function that asks whether edits may be thrown away. */
export function useAskToDiscard(wording?: Partial<Question>) {
  const t = useTexts("common");
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t("leave.title"),
      message: t("leave.message"),
      confirmLabel: t("leave.discard"),
      cancelLabel: t("leave.stay"),
      danger: true,
      ...wording,
    });
}

/** Has a browser ask before a reload or a closed tab loses edits. */
export function useReloadGuard(edited: boolean) {
  useEffect(() => {
    if (!edited || Platform.OS !== "web") return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener("beforeunload", ask);
    return () => window.removeEventListener("beforeunload", ask);
  }, [edited]);
}

/**
 * Asks before edits are lost to Back, another section or a reload. Call the function that it
 * gives just before leaving on purpose, such as after a save.
 */
export function useLeaveGuard(edited: boolean, wording?: Partial<Question>) {
  const askToDiscard = useAskToDiscard(wording);
  const navigation = useNavigation();
  const released = useRef(false);

  useReloadGuard(edited);
  usePreventRemove(edited, async ({ data }) => {
    if (released.current || (await askToDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    released.current = false;
  }, [edited]);

  return useCallback(() => {
    released.current = true;
  }, []);
}
