import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import {
  AppText,
  Button,
  Card,
  Column,
  Logo,
  Row,
  ScrollArea,
  type Action,
} from "../../components";
import { APP_NAME } from "../../constants/env";
import { sharedStyles } from "../../constants/styles";
import { colors, spacing } from "../../constants/theme";
import { useAppDispatch, useIdentity, useIsWide, useLanguage, useTexts } from "../../hooks";
import { usePageTitle } from "../../hooks/usePageTitle";
import { LANGUAGE_NAMES } from "../../locales";
import { preferencesChanged } from "../../store/preferencesSlice";
import { usePrivacyPage } from "./usePrivacyPage";
import VersionLine from "./VersionLine";

interface Props extends PropsWithChildren {
  title: string;
  message?: string;
  /** The way to another screen, beneath the card. */
  exit?: Action | false;
}

/** The page of every screen that can be seen without signing in. */
export default function GuestFrame({ title, message, exit, children }: Props) {
  const t = useTexts("account");
  const openPrivacy = usePrivacyPage();
  const dispatch = useAppDispatch();
  const signedIn = useIdentity() !== null;
  const language = useLanguage() === "en" ? "pt" : "en";
  const wide = useIsWide();
  usePageTitle(title);
  return (
    <ScrollArea style={styles.page} contentContainerStyle={styles.content}>
      <Column gap={2} style={sharedStyles.centred}>
        <Logo size={64} />
        <AppText variant="count">{APP_NAME}</AppText>
        <VersionLine />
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
      <Row wrap gap={0} style={sharedStyles.centred}>
        {exit && <Button {...exit} variant="text" compact />}
        {!signedIn && (
          <Button
            variant="text"
            compact
            icon="translate"
            label={LANGUAGE_NAMES[language]}
            onPress={() => dispatch(preferencesChanged({ language }))}
          />
        )}
        <Button variant="text" compact label={t("privacy")} onPress={openPrivacy} />
      </Row>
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
