import { View } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { tones, type Tone } from "../../constants/theme";
import type { IconName } from "../../types/ui";
import Icon from "./Icon";

interface Props {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export default function IconDisc({ name, tone = "info", size = 40 }: Props) {
  const disc = {
    backgroundColor: tones[tone].tint,
    borderRadius: size / 2,
    height: size,
    width: size,
  };
  return (
    <View style={[sharedStyles.centred, disc]}>
      <Icon name={name} tone={tone} size={Math.round(size * 0.53)} />
    </View>
  );
}
