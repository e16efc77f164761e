import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { onToast, type ToastMessage } from "../../utils/toast";
import type { SlotProps } from "./ToastHostSlot";

/** Without the phones' toast library, whose ten icon sets a browser would have to download. */
export default function ToastHostSlot({ bottom, draw }: SlotProps) {
  const [shown, setShown] = useState<ToastMessage>();
  useEffect(() => onToast(setShown), []);
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => setShown(undefined), shown.visibilityTime);
    return () => clearTimeout(timer);
  }, [shown]);
  return shown && <View style={[styles.slot, { bottom }]}>{draw(shown)}</View>;
}

const styles = StyleSheet.create({
  slot: { alignItems: "center", left: 0, position: "absolute", right: 0 },
});
