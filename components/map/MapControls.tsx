import { StyleSheet, View } from "react-native";
import { mapColors } from "../../constants/mapTheme";
import { sharedStyles } from "../../constants/styles";
import { colors, radii, shadows, sizes, spacing } from "../../constants/theme";
import { useFormat } from "../../hooks/useFormat";
import type { Action, IconName } from "../../types/ui";
import AppText from "../basics/AppText";
import Icon from "../basics/Icon";
import Touchable from "../basics/Touchable";
import { scaleOf, type Camera } from "./camera";

export function MapButtons({ actions }: { actions: (Action & { icon: IconName })[] }) {
  return (
    <View style={styles.buttons}>
      {actions.map(({ icon, label, onPress }) => (
        <Touchable key={icon} label={label} onPress={onPress} style={sharedStyles.centred}>
          <View style={[sharedStyles.centred, styles.button]}>
            <Icon name={icon} size={20} tone="info" />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

/** `raised` keeps it clear of Mapbox's logo. */
export function ScaleBar({ camera, raised }: { camera: Camera; raised: boolean }) {
  const format = useFormat();
  const { metres, pixels } = scaleOf(camera);
  return (
    <View aria-hidden style={[styles.label, styles.scale, raised && styles.raised]}>
      <View testID="map-scale" style={[styles.bar, { width: pixels }]} />
      <AppText variant="caption" muted allowFontScaling={false}>
        {metres < 1000 ? `${metres} m` : `${format.number(metres / 1000)} km`}
      </AppText>
    </View>
  );
}

export const StreetsCredit = ({ raised }: { raised: boolean }) => (
  <View style={[styles.label, styles.credit, raised && styles.raised]}>
    <AppText variant="caption" muted allowFontScaling={false}>
      © OpenStreetMap
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  buttons: { position: "absolute", right: 0, top: 0, width: sizes.control },
  button: {
    backgroundColor: colors.card,
    borderRadius: radii.card,
    boxShadow: shadows.raised,
    height: 36,
    width: 36,
  },
  label: {
    alignItems: "center",
    backgroundColor: mapColors.label,
    borderRadius: radii.control,
    bottom: 6,
    flexDirection: "row",
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    pointerEvents: "none",
    position: "absolute",
  },
  scale: { left: 6 },
  credit: { right: 6 },
  raised: { bottom: 36 },
  bar: { borderColor: colors.muted, borderTopWidth: 0, borderWidth: 1, height: 5 },
});
