import { StyleSheet, View } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { colors, mostTextScale, spacing } from "../../constants/theme";
import { useIsOnline, useTexts } from "../../hooks";
import { useOutboxStatus } from "../../hooks/useOutboxStatus";
import AppText from "../basics/AppText";
import Icon from "../basics/Icon";

export default function OfflineStrip() {
  const t = useTexts("common");
  const { waiting } = useOutboxStatus();
  if (useIsOnline()) return null;
  return (
    <View role="status" aria-live="polite" style={[sharedStyles.centred, styles.strip]}>
      <Icon name="cloud-off-outline" size={16} color={colors.onFill} />
      <AppText
        variant="small"
        bold
        onFill
        maxFontSizeMultiplier={mostTextScale.bar}
        style={sharedStyles.shrink}
      >
        {waiting > 0 ? t("frame.offlineWaiting", { count: waiting }) : t("frame.offline")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    backgroundColor: colors.error,
    flexDirection: "row",
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 4,
  },
});
