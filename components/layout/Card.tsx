import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { Card as PaperCard } from "react-native-paper";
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
  /** Give a `width` and no `flexBasis`, which Paper would take for a height on iOS. */
  style?: StyleProp<ViewStyle>;
}

const Content = ({ title, trailing, children }: CardProps) => (
  <>
    {title !== undefined && <SectionTitle title={title} trailing={trailing} />}
    {children}
  </>
);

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
    <Content title={title} trailing={trailing}>
      {children}
    </Content>
  );
  if (!onPress) {
    return (
      <PaperCard mode="contained" style={look} contentStyle={styles.content}>
        {content}
      </PaperCard>
    );
  }
  // Paper's card cannot tell a screen reader that it is a button.
  return (
    <Touchable onPress={onPress} hoverColor={colors.hover} style={look}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  padded: { padding: spacing.md },
  content: { display: "contents" },
});
