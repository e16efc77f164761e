import { useNavigation } from "@react-navigation/native";
import type { Exception } from "@shelftrail/domain/api/exceptions";
import { StyleSheet } from "react-native";
import { Button, IconButton, Row, Touchable } from "../../components";
import { colors, spacing } from "../../constants/theme";
import { useIsWide, useTexts } from "../../hooks";
import ExceptionStory from "./ExceptionStory";

interface Props {
  exception: Exception;
  onClose(exception: Exception): void;
}

/** Opens an exception's visit. One that has no visit opens in the closing dialog. */
export function useOpenException(onClose: Props["onClose"]) {
  const navigation = useNavigation();
  return (exception: Exception) =>
    exception.visitId
      ? navigation.navigate("VisitDetailScreen", { visitId: exception.visitId })
      : onClose(exception);
}

export function CloseButton({ exception, onClose }: Props) {
  const t = useTexts("reports");
  const wide = useIsWide();
  if (exception.closedAt) return null;
  const close = { icon: "check-circle-outline", onPress: () => onClose(exception) } as const;
  if (!wide) return <IconButton {...close} tone="info" label={t("exceptions.close")} />;
  return (
    <Button
      {...close}
      variant="text"
      compact
      label={t("exceptions.closeShort")}
      spokenLabel={t("exceptions.close")}
    />
  );
}

export default function ExceptionRow({ exception, onClose }: Props) {
  const open = useOpenException(onClose);
  return (
    <Row gap={0} style={styles.row}>
      <Touchable onPress={() => open(exception)} hoverColor={colors.hover} style={styles.story}>
        <ExceptionStory exception={exception} brief />
      </Touchable>
      <CloseButton exception={exception} onClose={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: spacing.xs },
  story: { flex: 1, outlineOffset: -2, padding: spacing.sm, paddingLeft: spacing.md },
});
