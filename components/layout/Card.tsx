import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { colors, spacing, tones, type Tone } from "../../constants/theme";
import Touchable from "../basics/Touchable";
import SectionTitle from "./SectionTitle";

export interface CardProps extends PropsWithChildren {
  title?: string;
  /** Beside the title. */
  trailing?: ReactNode;
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?(): unknown;
  /** A coloured border that draws the eye. */
  tone?: Tone;
  gap?: number;
  style?: StyleProp<ViewStyle>;
}

export default function Card({
  title,
  trailing,
  onPress,
  tone,
  gap = spacing.md,
  style,
  children,
}: CardProps) {
  const look = [
    sharedStyles.card,
    styles.padded,
    { gap },
    tone && { borderColor: tones[tone].fill },
    style,
  ];
  const content = (
    <>
      {title !== undefined && <SectionTitle title={title} trailing={trailing} />}
      {children}
    </>
  );
  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <Touchable onPress={onPress} hoverColor={colors.hover} style={look}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({ padded: { padding: spacing.md } });
