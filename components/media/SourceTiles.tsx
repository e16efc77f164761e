import { StyleSheet } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { colors, radii, tones } from "../../constants/theme";
import { useTexts, useTextScale } from "../../hooks";
import AppText from "../basics/AppText";
import Icon from "../basics/Icon";
import Touchable from "../basics/Touchable";
import { Row } from "../layout/Flow";

const ICONS = {
  camera: "camera-outline",
  library: "image-multiple-outline",
  file: "file-upload-outline",
} as const;

interface Props<Source> {
  sources: readonly Source[];
  onPick(source: Source): unknown;
  disabled?: boolean;
}

/** Where a picture or a file can come from. */
export default function SourceTiles<Source extends keyof typeof ICONS>({
  sources,
  onPick,
  disabled,
}: Props<Source>) {
  const t = useTexts("common");
  const flexBasis = 70 * useTextScale();
  const labelOf = (source: keyof typeof ICONS) => t(`media.${source}`);
  return (
    <Row wrap>
      {sources.map((source) => (
        <Touchable
          key={source}
          disabled={disabled}
          onPress={() => onPick(source)}
          style={[sharedStyles.centred, styles.tile, { flexBasis }, disabled && styles.disabled]}
        >
          <Icon name={ICONS[source]} size={28} tone="info" />
          <AppText variant="small" bold tone="info">
            {labelOf(source)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    backgroundColor: tones.info.tint,
    borderColor: colors.action,
    borderRadius: radii.card,
    borderWidth: 1,
    flexGrow: 1,
    gap: 2,
    minHeight: 80,
    paddingVertical: 8,
  },
  disabled: { opacity: 0.45 },
});
