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

/** Opens its visit. One that has no visit opens in the closing dialog. */
export default function ExceptionRow({ exception, onClose }: Props) {
  const t = useTexts("reports");
  const navigation = useNavigation();
  const wide = useIsWide();
  const { visitId, closedAt } = exception;
  const close = { icon: "check-circle-outline", onPress: () => onClose(exception) } as const;

  return (
    <Row gap={0}>
      <Touchable
        onPress={
          visitId ? () => navigation.navigate("VisitDetailScreen", { visitId }) : close.onPress
        }
        hoverColor={colors.hover}
        style={styles.story}
      >
        <ExceptionStory exception={exception} brief />
      </Touchable>
      {!closedAt &&
        (wide ? (
          <Button
            {...close}
            variant="text"
            compact
            label={t("exceptions.closeShort")}
            spokenLabel={t("exceptions.close")}
            style={styles.close}
          />
        ) : (
          <IconButton {...close} tone="info" label={t("exceptions.close")} />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  story: { flex: 1, outlineOffset: -2, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  close: { marginHorizontal: spacing.xs },
});
