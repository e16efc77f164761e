import { use, useEffect, useId, type PropsWithChildren } from "react";
import { Modal, Platform, StyleSheet, View } from "react-native";
import { useIsShown } from "../../hooks";
import { GestureRoot } from "../gestures";
import { LayersContext } from "./layers";

interface Props extends PropsWithChildren {
  label: string;
  /** On Escape, Android's Back and a tap outside. */
  onClose(): void;
  /** Ignores a tap outside, so that a slip of the thumb loses nothing typed. */
  firm?: boolean;
  ground?: string;
}

/** A layer above the whole app that holds the keyboard's focus while its screen shows. */
export default function Overlay({ label, onClose, firm, ground, children }: Props) {
  const id = useId();
  const { open, topmost, above, hidden } = use(LayersContext) ?? {};
  const covered = topmost === id ? Boolean(above) : topmost !== undefined;
  // A browser's Back, or a notice, leaves its screen mounted behind another.
  const shown = useIsShown();
  useEffect(() => (shown ? open?.(id) : undefined), [open, id, shown]);

  return (
    <Modal
      visible={shown && !hidden}
      aria-hidden={covered && Platform.OS === "web"}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureRoot>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={firm ? undefined : onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: ground }]}
        />
        {children}
        {topmost === id && above}
      </GestureRoot>
    </Modal>
  );
}
