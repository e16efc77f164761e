import { ActivityIndicator, View } from "react-native";
import { colors } from "../../constants/theme";

/** Decoration for a control or a view that itself says it is busy. */
export default function Spinner({ color = colors.action }: { color?: string }) {
  return (
    <View aria-hidden>
      <ActivityIndicator color={color} />
    </View>
  );
}
