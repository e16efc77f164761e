import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors } from "../../constants/theme";
import Layer from "./Layer";
import Overlay from "./Overlay";

/** The whole window, dark, for a picture or the camera. */
export default function Viewer(layer: PropsWithChildren<{ label: string; onClose(): void }>) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay>
      <Layer {...layer} style={[styles.ground, { paddingBottom: bottom, paddingTop: top }]} />
    </Overlay>
  );
}

const styles = StyleSheet.create({ ground: { backgroundColor: colors.viewer, flex: 1 } });
