import { useState, type PropsWithChildren, type ReactNode } from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { Dialog as PaperDialog } from "react-native-paper";
import { sharedStyles } from "../../constants/styles";
import { colors, mostTextScale, radii, spacing } from "../../constants/theme";
import { useAskToDiscard, useHasLargeText, useIsWide, useReloadGuard, useTexts } from "../../hooks";
import type { Action } from "../../types/ui";
import AppText from "../basics/AppText";
import Button from "../basics/Button";
import IconButton from "../basics/IconButton";
import Note from "../feedback/Note";
import { KeyboardAvoidingView } from "../frame/keyboard";
import ScrollArea from "../frame/ScrollArea";
import { Column, Row } from "../layout/Flow";
import Layer from "./Layer";
import Overlay from "./Overlay";

export interface DialogProps extends PropsWithChildren {
  visible?: boolean;
  onClose(): void;
  /** Whether closing would lose something typed or picked, and so asks first. */
  edited?: boolean;
  title: string;
  message?: string;
  /** Before the title. */
  leading?: ReactNode;
  action?: Action | false;
  /** Beside the action. By default Cancel; `false` for none. */
  secondAction?: Action | false;
  failure?: string;
  /** Nearly the whole window, for a list or a map that scrolls by itself. */
  large?: boolean;
  /** As high as `large`, at the usual width. */
  tall?: boolean;
}

export function Dialog({
  visible = true,
  onClose,
  edited = false,
  title,
  message,
  leading,
  action,
  secondAction,
  failure,
  large,
  tall = large,
  children,
}: DialogProps) {
  const t = useTexts("common");
  const wide = useIsWide();
  const largeText = useHasLargeText();
  const width = Math.min(large ? 1100 : 480, useWindowDimensions().width - 2 * spacing.sm);
  const [roomHeight, setRoomHeight] = useState(Infinity);
  const [bodyHeight, setBodyHeight] = useState(0);
  const askToDiscard = useAskToDiscard();
  useReloadGuard(visible && edited);
  if (!visible) return null;

  async function close() {
    if (!edited || (await askToDiscard())) onClose();
  }

  const second = secondAction ?? (action && { label: t("cancel"), onPress: close });
  const scrolls = bodyHeight - roomHeight > 1;
  const buttonStyle = wide ? styles.deskButton : styles.shared;
  // With large text and the keyboard open, a fixed title would leave no room for the fields.
  const headScrolls = largeText && !tall;
  const head = (
    <Row gap={12} style={[styles.head, headScrolls && styles.headInBody]}>
      {!largeText && leading}
      <PaperDialog.Title
        aria-level={2}
        maxFontSizeMultiplier={mostTextScale.heading}
        style={styles.title}
      >
        {title}
      </PaperDialog.Title>
      <View style={styles.close}>
        <IconButton icon="close" tone="neutral" label={t("close")} onPress={close} />
      </View>
    </Row>
  );
  const body = (
    <>
      {message ? <AppText>{message}</AppText> : null}
      {children}
    </>
  );

  const isForm = Boolean(action && children);
  const content = (
    <Layer label={title} onClose={close} style={styles.content}>
      {!headScrolls && head}
      {tall ? (
        <PaperDialog.Content style={[styles.body, sharedStyles.fill]}>{body}</PaperDialog.Content>
      ) : (
        <ScrollArea
          contentContainerStyle={styles.body}
          onLayout={({ nativeEvent }) => setRoomHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_, height) => setBodyHeight(height)}
        >
          {headScrolls && head}
          {body}
        </ScrollArea>
      )}
      {action || second || failure ? (
        <Column gap={spacing.sm} style={[styles.foot, scrolls && styles.ruled]}>
          {failure ? <Note tone="error" message={failure} /> : null}
          <Row style={styles.buttons}>
            {second && <Button {...second} variant="outlined" style={buttonStyle} />}
            {action && <Button {...action} style={buttonStyle} />}
          </Row>
        </Column>
      ) : null}
    </Layer>
  );

  return (
    <Overlay>
      <KeyboardAvoidingView behavior="padding" style={sharedStyles.fill}>
        <View style={sharedStyles.fill}>
          <PaperDialog
            visible
            // A slip of the thumb beside a form must lose nothing typed.
            dismissable={!isForm}
            dismissableBackButton
            onDismiss={close}
            style={[styles.dialog, { width }, tall && styles.tall, isForm && styles.form]}
          >
            {content}
          </PaperDialog>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  // On iOS, Paper gives `width` and `height` to an outer view, and their limits to an inner one.
  dialog: {
    alignSelf: "center",
    borderRadius: radii.dialog,
    flexShrink: 1,
    marginHorizontal: 0,
    marginVertical: spacing.md,
    maxHeight: "100%",
  },
  tall: { height: 860 },
  // A centred form would move as the keyboard opens, and its field be scrolled out of view.
  form: { marginBottom: Platform.OS === "web" ? spacing.md : "auto" },
  content: { flexGrow: 1, flexShrink: 1, marginTop: 0 },
  head: { padding: spacing.sm, paddingLeft: spacing.lg },
  headInBody: { marginBottom: -spacing.md, marginHorizontal: -spacing.lg },
  title: {
    color: colors.heading,
    flex: 1,
    marginBottom: spacing.sm,
    marginHorizontal: 0,
    marginTop: spacing.sm,
  },
  close: { alignSelf: "flex-start" },
  body: {
    gap: spacing.md,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: 2,
  },
  foot: { paddingBottom: spacing.lg, paddingHorizontal: spacing.lg },
  ruled: { borderColor: colors.faintLine, borderTopWidth: 1, paddingTop: spacing.md },
  buttons: { flexWrap: "wrap-reverse", justifyContent: "flex-end" },
  deskButton: { minWidth: 100 },
  shared: { flexGrow: 1 },
});
