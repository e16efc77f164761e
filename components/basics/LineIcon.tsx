import type { ComponentProps } from "react";
import { View } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { useTextScale } from "../../hooks";
import Icon from "./Icon";

const SMALL_LINE = 20;

/** An icon that is level with the first line of the small text beside it. */
export default function LineIcon(icon: ComponentProps<typeof Icon>) {
  return (
    <View style={[sharedStyles.centred, { height: SMALL_LINE * useTextScale() }]}>
      <Icon {...icon} />
    </View>
  );
}
