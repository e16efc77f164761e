import type { PropsWithChildren } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";
import AppText from "../basics/AppText";
import { Column } from "../layout/Flow";

export interface FieldLook {
  label: string;
  /** The label is then only spoken, as in a filter bar or a grid. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const boxStyleOf = ({ error, disabled }: FieldLook) => [
  sharedStyles.input,
  Boolean(error) && sharedStyles.inputInvalid,
  disabled && sharedStyles.inputDisabled,
];

/** A control with its label above and its hint or error below. */
export default function FieldFrame({
  label,
  hideLabel,
  optional,
  hint,
  error,
  style,
  children,
}: PropsWithChildren<FieldLook>) {
  const t = useTexts("common");
  return (
    <Column gap={spacing.xs} style={style}>
      {!hideLabel && (
        <AppText variant="small">
          <AppText variant="small" bold>
            {label}
          </AppText>
          {optional && <AppText variant="small" muted>{` (${t("optional")})`}</AppText>}
        </AppText>
      )}
      {children}
      {error ? (
        <AppText variant="small" tone="error" aria-live="polite">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" muted>
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}
