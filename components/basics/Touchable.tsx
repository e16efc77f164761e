import { Platform, Pressable, StyleSheet } from "react-native";
import type { PressableProps, StyleProp, ViewStyle } from "react-native";
import { sizes } from "../../constants/theme";

interface Props extends Omit<PressableProps, "style" | "onPress"> {
  onPress?(): unknown;
  /** Needed only when the text inside does not say what it does. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  hoverColor?: string;
}

/** Browsers press a button on Space, but not a checkbox, radio or tab that is drawn by hand. */
const pressOnSpace = (onPress: () => unknown): object => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== " " || event.target !== event.currentTarget) return;
    event.preventDefault();
    onPress();
  },
});

/** The base of every control: a thumb's height, a role, and a pressed state. */
export default function Touchable({
  label,
  role = "button",
  style,
  hoverColor,
  onPress,
  ...rest
}: Props) {
  const press = () => onPress?.();
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={press}
      {...(Platform.OS === "web" && role !== "button" && !rest.disabled && pressOnSpace(press))}
      {...rest}
      style={({ pressed, hovered }) => [
        styles.control,
        style,
        (hovered || pressed) && hoverColor !== undefined && { backgroundColor: hoverColor },
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  control: { minHeight: sizes.control },
  pressed: { opacity: 0.7 },
});
