import { useRef, type PropsWithChildren } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useIsCovered } from "./layers";
import { useHeldKeys } from "./useHeldKeys";

interface Props extends PropsWithChildren {
  role?: "dialog" | "menu";
  label: string;
  /** On Escape and the phone's Back. */
  onClose(): void;
  style?: StyleProp<ViewStyle>;
}

/** The body of a dialog, menu or viewer. It holds the keys and the screen reader, which Paper does not. */
export default function Layer({ role = "dialog", label, onClose, ...view }: Props) {
  const body = useRef<View>(null);
  const covered = useIsCovered();
  useHeldKeys({ body, covered, onClose });
  return (
    <View
      {...view}
      ref={body}
      role={role}
      aria-label={label}
      aria-modal={role === "dialog" || undefined}
      aria-hidden={covered}
      onAccessibilityEscape={onClose}
    />
  );
}
