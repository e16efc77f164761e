import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { View } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { colors, sizes, tones, type Tone } from "../../constants/theme";
import type { IconName } from "../../types/ui";

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decoration only: the text or the control beside it carries the meaning. */
export default function Icon({ name, size = sizes.icon, tone, color }: Props) {
  return (
    <View aria-hidden style={[sharedStyles.centred, { height: size, width: size }]}>
      <MaterialCommunityIcons
        name={name}
        size={size}
        color={color ?? (tone ? tones[tone].ink : colors.text)}
      />
    </View>
  );
}
