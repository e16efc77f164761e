import { useState, type PropsWithChildren, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Dialog as PaperDialog } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { sharedStyles } from "../../constants/styles";
import { colors, radii, shadows, spacing } from "../../constants/theme";
import { useAskToDiscard, useIsWide, useReloadGuard, useTexts } from "../../hooks";
import type { Action } from "../../types/ui";
import AppText from "../basics/AppText";
import Button from "../basics/Button";
import IconButton from "../basics/IconButton";
import Note from "../feedback/Note";
import { KeyboardAvoidingView } from "../frame/keyboard";
import ScrollArea from "../frame/ScrollArea";
import { Column, Row } from "../layout/Flow";
import { OutsideList } from "./listScope";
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

/** Paper's parts on our own overlay: its modal holds no focus, and names its backdrop in English. */
export default function Dialog({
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
  const { top, bottom } = useSafeAreaInsets();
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
  const body = (
    <>
      {message ? <AppText>{message}</AppText> : null}
      {children}
    </>
  );

  const isForm = Boolean(action && children);
  const dialog = (
    <Overlay label={title} onClose={close} firm={isForm} ground={colors.scrim}>
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, isForm && styles.formStage]}>
        <View
          style={[
            styles.dialog,
            tall && styles.tall,
            large && styles.large,
            { marginBottom: bottom + spacing.md, marginTop: top + spacing.md },
          ]}
        >
          <Row gap={12} style={styles.head}>
            {leading}
            <PaperDialog.Title aria-level={2} style={styles.title}>
              {title}
            </PaperDialog.Title>
            <View style={styles.close}>
              <IconButton icon="close" tone="neutral" label={t("close")} onPress={close} />
            </View>
          </Row>
          {tall ? (
            <PaperDialog.Content style={[styles.body, sharedStyles.fill]}>
              {body}
            </PaperDialog.Content>
          ) : (
            <ScrollArea
              contentContainerStyle={styles.body}
              onLayout={({ nativeEvent }) => setRoomHeight(nativeEvent.layout.height)}
              onContentSizeChange={(_, height) => setBodyHeight(height)}
            >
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
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
  return tall ? <OutsideList>{dialog}</OutsideList> : dialog;
}

const styles = StyleSheet.create({
  stage: {
    alignItems: "center",
    flex: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    pointerEvents: "box-none",
  },
  // A centred form would move as the keyboard opens, and its field be scrolled out of view.
  formStage: { justifyContent: Platform.OS === "web" ? "center" : "flex-start" },
  dialog: {
    backgroundColor: colors.card,
    borderRadius: radii.dialog,
    boxShadow: shadows.floating,
    flexShrink: 1,
    maxWidth: 480,
    width: "100%",
  },
  tall: { flexBasis: 0, flexGrow: 1, maxHeight: 860 },
  large: { maxWidth: 1100 },
  head: { padding: spacing.sm, paddingLeft: spacing.lg },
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
