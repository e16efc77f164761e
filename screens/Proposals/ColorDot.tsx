import { StyleSheet, View } from "react-native";
import { radii } from "../../constants/theme";

export const DOT_PX = 12;

/** The colour that a promoter or a day has on the map. */
export default function ColorDot({ color }: { color: string }) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  dot: { borderRadius: radii.round, height: DOT_PX, width: DOT_PX },
});
