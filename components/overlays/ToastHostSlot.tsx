import { useEffect, useMemo, type ReactNode } from "react";
import ToastManager, { Toast } from "toastify-react-native";
import { onToast, type ToastMessage } from "../../utils/toast";

export interface SlotProps {
  bottom: number;
  draw(message: ToastMessage): ReactNode;
}

/** Shows the latest toast for its time. */
export default function ToastHostSlot({ bottom, draw }: SlotProps) {
  const drawings = useMemo(() => ({ success: draw, info: draw, error: draw }), [draw]);
  useEffect(() => onToast(Toast.show), []);
  return (
    <ToastManager
      config={drawings}
      position="bottom"
      bottomOffset={bottom}
      showProgressBar={false}
      useModal={false}
    />
  );
}
