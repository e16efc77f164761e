import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { radii, spacing, tones, type Tone } from "../../constants/theme";
import type { Action, IconName } from "../../types/ui";
import AppText from "../basics/AppText";
import Button from "../basics/Button";
import Icon from "../basics/Icon";
import { Column, Row } from "../layout/Flow";

export const TONE_ICONS: Record<Tone, IconName> = {
  info: "information-outline",
  success: "check-circle-outline",
  warning: "alert-outline",
  error: "alert-circle-outline",
  waiting: "clock-outline",
  neutral: "information-outline",
};

interface Props extends PropsWithChildren {
  message?: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action | false;
}

export default function Note({
  message,
  title,
  tone = "info",
  icon = TONE_ICONS[tone],
  action,
  children,
}: Props) {
  return (
    <View
      role={tone === "error" ? "alert" : undefined}
      style={[styles.note, { backgroundColor: tones[tone].tint }]}
    >
      <Row top style={[styles.words, Boolean(title && message) && styles.wordy]}>
        <Icon name={icon} size={20} tone={tone} />
        <Column fill gap={2}>
          {title ? (
            <AppText variant="small" bold tone={tone}>
              {title}
            </AppText>
          ) : null}
          {message ? <AppText variant="small">{message}</AppText> : null}
          {children}
        </Column>
      </Row>
      {action && <Button {...action} variant="text" tone={tone} compact />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    alignItems: "center",
    borderRadius: radii.card,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
  },
  words: { flexBasis: 200, flexGrow: 1, paddingHorizontal: 12, paddingVertical: spacing.sm },
  // On a phone, that sends the action below the words.
  wordy: { flexBasis: 280 },
});
