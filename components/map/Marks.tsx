import { StyleSheet, View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";
import { mapColors, mapSizes } from "../../constants/mapTheme";
import { sharedStyles } from "../../constants/styles";
import { colors, radii, shadows } from "../../constants/theme";
import AppText from "../basics/AppText";
import Icon from "../basics/Icon";
import type { Scene } from "./scene";

export function StopMark({ number, color, selected }: Scene["markers"][number]) {
  return (
    <View
      style={[
        sharedStyles.centred,
        styles.mark,
        { backgroundColor: color },
        selected && styles.selected,
      ]}
    >
      <AppText variant="caption" bold onFill allowFontScaling={false}>
        {number}
      </AppText>
    </View>
  );
}

export function StartMark() {
  return (
    <View style={[sharedStyles.centred, styles.mark, styles.start]}>
      <Icon name="flag-variant" size={16} color={colors.onFill} />
    </View>
  );
}

/** Its tip is the middle of its lower edge. */
export function PinMark() {
  return (
    <Svg width={mapSizes.pinWidth} height={mapSizes.pinHeight} viewBox="0 0 32 42">
      <Path
        d="M16 41C12 33 2 26 2 16a14 14 0 0 1 28 0c0 10-10 17-14 25z"
        fill={colors.heading}
        stroke={mapColors.halo}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={16} cy={16} r={5} fill={mapColors.halo} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  mark: {
    borderColor: mapColors.halo,
    borderRadius: radii.round,
    borderWidth: 2,
    boxShadow: shadows.raised,
    height: mapSizes.marker,
    width: mapSizes.marker,
  },
  selected: { outlineColor: colors.heading, outlineStyle: "solid", outlineWidth: 2 },
  start: { backgroundColor: colors.heading, borderRadius: radii.card },
});
