import { StyleSheet } from "react-native";
import { AppText, IconButton, Row } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { colors, spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";

const ZOOM_STEP = 1.5;

export default function ViewerBar({
  caption,
  onZoom,
}: {
  caption?: string;
  onZoom(factor: number): void;
}) {
  const t = useTexts("common");
  return (
    <Row gap={0} style={styles.bar}>
      <AppText variant="small" muted style={sharedStyles.fill}>
        {caption}
      </AppText>
      <IconButton
        icon="magnify-minus-outline"
        tone="info"
        label={t("media.zoomOut")}
        onPress={() => onZoom(1 / ZOOM_STEP)}
      />
      <IconButton
        icon="magnify-plus-outline"
        tone="info"
        label={t("media.zoomIn")}
        onPress={() => onZoom(ZOOM_STEP)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.card,
    borderColor: colors.faintLine,
    borderTopWidth: 1,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
});
