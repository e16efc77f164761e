import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { radii, spacing, tones, type Tone } from "../../constants/theme";
import { useTextScale } from "../../hooks";
import type { Action, IconName } from "../../types/ui";
import AppText from "../basics/AppText";
import Button from "../basics/Button";
import LineIcon from "../basics/LineIcon";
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
  // On a phone, a title and a message send the action below them.
  const flexBasis = (title && message ? 280 : 200) * useTextScale();
  return (
    <View
      role={tone === "error" ? "alert" : undefined}
      style={[styles.note, { backgroundColor: tones[tone].tint }]}
    >
      <Row top style={[styles.words, { flexBasis }]}>
        <LineIcon name={icon} size={20} tone={tone} />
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
  words: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 12, paddingVertical: spacing.sm },
});
