import type { PropsWithChildren } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

interface Props extends PropsWithChildren {
  label: string;
  /** On Escape, Android's Back and a tap outside. */
  onClose(): void;
  ground?: string;
}

/** A layer above the whole app that holds the keyboard's focus while it is mounted. */
export default function Overlay({ label, onClose, ground, children }: Props) {
  return (
    <Modal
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
      </GestureHandlerRootView>
    </Modal>
  );
}
