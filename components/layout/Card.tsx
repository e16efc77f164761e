import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { Card as PaperCard, TouchableRipple } from "react-native-paper";
import { sharedStyles } from "../../constants/styles";
import { colors, radii, sizes, spacing, tones, type Tone } from "../../constants/theme";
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
  /** The padding and layout within, for a card that may be pressed. */
  contentStyle?: StyleProp<ViewStyle>;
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
  contentStyle,
  children,
}: CardProps) {
  const within = [styles.padded, { gap }, contentStyle];
  const content = (
    <Content title={title} trailing={trailing}>
      {children}
    </Content>
  );
  return (
    <PaperCard
      mode="contained"
      style={[
        sharedStyles.card,
        tone && { borderColor: tones[tone].fill },
        !onPress && within,
        style,
      ]}
      contentStyle={styles.unboxed}
    >
      {onPress ? (
        // The card's own `onPress` neither shows a press nor tells a screen reader of a button.
        <TouchableRipple
          borderless
          role="button"
          rippleColor={colors.pressed}
          onPress={() => onPress()}
          style={[styles.button, within]}
        >
          {content}
        </TouchableRipple>
      ) : (
        content
      )}
    </PaperCard>
  );
}

const styles = StyleSheet.create({
  padded: { padding: spacing.md },
  unboxed: { display: "contents" },
  button: { borderRadius: radii.card - 1, flexGrow: 1, minHeight: sizes.control },
});
