import { StyleSheet, View } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { spacing, type Tone } from "../../constants/theme";
import { useTexts } from "../../hooks";
import type { Action, IconName } from "../../types/ui";
import AppText from "../basics/AppText";
import Button from "../basics/Button";
import IconDisc from "../basics/IconDisc";
import { Column } from "../layout/Flow";

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action | false;
  secondAction?: Action | false;
}

export default function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondAction,
}: EmptyStateProps) {
  return (
    <View style={[sharedStyles.centred, styles.state]}>
      <IconDisc name={icon} tone={tone} size={72} />
      <Column gap={spacing.xs} style={styles.words}>
        <AppText variant="title" centred>
          {title}
        </AppText>
        {message ? (
          <AppText variant="small" muted centred>
            {message}
          </AppText>
        ) : null}
      </Column>
      <Column gap={spacing.xs} style={styles.buttons}>
        {action && <Button {...action} />}
        {secondAction && <Button {...secondAction} variant="text" />}
      </Column>
    </View>
  );
}

/** For a search or a filter that leaves nothing. */
export function NoMatches() {
  const t = useTexts("common");
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={t("list.noMatches")}
      message={t("list.noMatchesHint")}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, gap: spacing.md, paddingVertical: spacing.xl },
  words: { maxWidth: 380, width: "100%" },
  buttons: { maxWidth: "100%" },
});
