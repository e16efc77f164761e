import Constants from "expo-constants";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText, Card, Column, Logo, ScrollArea } from "../../components";
import { APP_NAME } from "../../constants/env";
import { sharedStyles } from "../../constants/styles";
import { colors, spacing } from "../../constants/theme";
import { useIsWide, useTexts } from "../../hooks";
import { usePageTitle } from "../../hooks/usePageTitle";

interface Props extends PropsWithChildren {
  title: string;
  message?: string;
  /** Beneath the card. */
  footer?: ReactNode;
}

/** The page of every screen that can be seen without signing in. */
export default function GuestFrame({ title, message, footer, children }: Props) {
  const t = useTexts("account");
  const wide = useIsWide();
  usePageTitle(title);
  return (
    <ScrollArea style={styles.page} contentContainerStyle={styles.content}>
      <Column gap={2} style={sharedStyles.centred}>
        <Logo size={64} />
        <AppText variant="count">{APP_NAME}</AppText>
        <AppText variant="caption" muted>
          {t("version", { version: Constants.expoConfig?.version })}
        </AppText>
      </Column>
      <Card style={wide ? styles.roomyCard : styles.card}>
        <Column gap={spacing.xs}>
          <AppText variant="heading" role="heading" aria-level={1}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="small" muted>
              {message}
            </AppText>
          ) : null}
        </Column>
        {children}
      </Card>
      {footer}
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.screen },
  content: {
    alignSelf: "center",
    flexGrow: 1,
    gap: spacing.md,
    justifyContent: "center",
    maxWidth: 480,
    padding: spacing.lg,
    width: "100%",
  },
  card: { padding: spacing.lg },
  roomyCard: { padding: spacing.xl },
});
