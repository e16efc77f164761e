import { useState } from "react";
import { Animated, Platform, StyleSheet, View } from "react-native";
import { AppText, Column, errorMessage, Icon, Row, Touchable } from "../../../components";
import { sharedStyles } from "../../../constants/styles";
import { colors, radii, spacing, tones } from "../../../constants/theme";
import { useTexts } from "../../../hooks";
import { PIN_LENGTH } from "../../../services/lockService";
import type { IconName } from "../../../types/ui";

const KEY = 70;
const JOLT = { duration: 50, useNativeDriver: Platform.OS !== "web" };

interface SideKeyProps {
  icon: IconName;
  label: string;
  onPress(): unknown;
}

function SideKey({ icon, ...control }: SideKeyProps) {
  return (
    <Touchable {...control} style={[sharedStyles.centred, styles.key]}>
      <Icon name={icon} size={32} color={colors.heading} />
    </Touchable>
  );
}

interface Props {
  prompt: string;
  /** Takes a whole PIN, and gives what is wrong with it, if anything. */
  onEnter(pin: string): Promise<string | undefined>;
  /** Left of the zero. */
  extraKey?: SideKeyProps;
}

export function PinPad({ prompt, onEnter, extraKey }: Props) {
  const t = useTexts("account");
  const [digits, setDigits] = useState("");
  const [complaint, setComplaint] = useState<string>();
  const [offset] = useState(() => new Animated.Value(0));

  async function press(digit: string) {
    const pin = digits + digit;
    if (pin.length > PIN_LENGTH) return;
    setDigits(pin);
    if (pin.length < PIN_LENGTH) return;
    const wrong = await onEnter(pin).catch(errorMessage);
    setDigits("");
    setComplaint(wrong);
    if (wrong)
      Animated.sequence(
        [-10, 10, -6, 6, 0].map((toValue) => Animated.timing(offset, { toValue, ...JOLT })),
      ).start();
  }

  const digitKey = (digit: string) => (
    <Touchable
      key={digit}
      onPress={() => press(digit)}
      style={[sharedStyles.centred, styles.key, styles.digit]}
    >
      <AppText variant="count">{digit}</AppText>
    </Touchable>
  );

  return (
    <Column gap={spacing.sm} style={sharedStyles.centred}>
      <AppText variant="title" centred>
        {prompt}
      </AppText>
      <Animated.View
        accessible
        role="img"
        aria-label={t("lock.typed", { count: digits.length })}
        style={[styles.dots, { transform: [{ translateX: offset }] }]}
      >
        {Array.from({ length: PIN_LENGTH }, (_, place) => (
          <View key={place} style={[styles.dot, place < digits.length && styles.filled]} />
        ))}
      </Animated.View>
      <AppText variant="small" tone="error" centred aria-live="assertive">
        {complaint ?? " "}
      </AppText>
      <Row wrap gap={spacing.md} style={styles.keys}>
        {[..."123456789"].map(digitKey)}
        {extraKey ? <SideKey {...extraKey} /> : <View style={styles.key} />}
        {digitKey("0")}
        <SideKey
          icon="backspace-outline"
          label={t("lock.erase")}
          onPress={() => setDigits(digits.slice(0, -1))}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: "row", gap: spacing.md, paddingTop: spacing.xs },
  dot: {
    borderColor: colors.action,
    borderRadius: radii.round,
    borderWidth: 2,
    height: 16,
    width: 16,
  },
  filled: { backgroundColor: colors.action },
  keys: { justifyContent: "center", width: 3 * (KEY + spacing.md) },
  key: { height: KEY, width: KEY },
  digit: { backgroundColor: tones.info.tint, borderRadius: radii.round },
});
