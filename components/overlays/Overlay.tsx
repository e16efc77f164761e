import { use, useEffect, useId, type PropsWithChildren } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { LayersContext } from "./layers";

interface Props extends PropsWithChildren {
  label: string;
  /** On Escape, Android's Back and a tap outside. */
  onClose(): void;
  ground?: string;
}

/** A layer above the whole app that holds the keyboard's focus while it is mounted. */
export default function Overlay({ label, onClose, ground, children }: Props) {
  const id = useId();
  const { open, topmost, above, hidden } = use(LayersContext) ?? {};
  useEffect(() => open?.(id), [open, id]);

  return (
    <Modal
      visible={!hidden}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: ground }]}
        />
        {children}
        {topmost === id && above}
      </GestureHandlerRootView>
    </Modal>
  );
}
