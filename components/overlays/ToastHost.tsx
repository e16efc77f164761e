import { useEffect, useState } from "react";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";
import { Snackbar } from "react-native-paper";
import { sharedStyles } from "../../constants/styles";
import { colors, radii, spacing, tones } from "../../constants/theme";
import { useIsWide } from "../../hooks";
import { onToast, type Toast } from "../../utils/toast";
import AppText from "../basics/AppText";
import Icon from "../basics/Icon";
import { TONE_ICONS } from "../feedback/Note";

/** Above the tab bar and a pinned main action. */
const PHONE_OFFSET = 130;
const BASE_MS = 3000;
const MS_PER_LETTER = 45;

/** Shows the newest toast. It never takes a tap that was meant for what lies beneath it. */
export default function ToastHost() {
  const wide = useIsWide();
  const [toast, setToast] = useState<Toast>();
  useEffect(() => onToast(setToast), []);
  useEffect(() => {
    // iOS has no live regions.
    if (toast && Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast]);
  if (!toast) return null;

  const { id, tone, text } = toast;
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Snackbar
        key={id}
        visible
        role="alert"
        pointerEvents="none"
        duration={BASE_MS + text.length * MS_PER_LETTER}
        onDismiss={() => setToast(undefined)}
        wrapperStyle={[styles.place, { bottom: wide ? spacing.lg : PHONE_OFFSET }]}
        style={[styles.toast, tone === "error" && styles.error]}
      >
        <View style={sharedStyles.row}>
          <Icon name={TONE_ICONS[tone]} size={20} color={colors.onFill} />
          <AppText variant="small" onFill style={sharedStyles.fill}>
            {text}
          </AppText>
        </View>
      </Snackbar>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { alignItems: "center" },
  toast: { backgroundColor: colors.heading, borderRadius: radii.card, maxWidth: 480, width: "92%" },
  error: { backgroundColor: tones.error.fill },
});
