import { StyleSheet, View } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { colors, radii, shadows, spacing, tones } from "../../constants/theme";
import { useIsWide } from "../../hooks";
import type { ToastMessage } from "../../utils/toast";
import AppText from "../basics/AppText";
import Icon from "../basics/Icon";
import { TONE_ICONS } from "../feedback/Note";
import ToastHostSlot from "./ToastHostSlot";

/** Above the tab bar and a pinned main action. */
const PHONE_OFFSET = 140;

const drawToast = ({ type, text1 }: ToastMessage) => (
  <View
    role="alert"
    style={[
      sharedStyles.row,
      styles.toast,
      { backgroundColor: type === "error" ? tones.error.fill : colors.heading },
    ]}
  >
    <Icon name={TONE_ICONS[type]} size={20} color={colors.onFill} />
    <AppText variant="small" onFill style={sharedStyles.fill}>
      {text1}
    </AppText>
  </View>
);

/** Toasts never take a tap that was meant for what lies beneath them. */
export default function ToastHost() {
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <ToastHostSlot bottom={useIsWide() ? spacing.xl : PHONE_OFFSET} draw={drawToast} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    borderRadius: radii.card,
    boxShadow: shadows.floating,
    maxWidth: 480,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
    width: "92%",
  },
});
