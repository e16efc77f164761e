import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { colors, radii, sizes, spacing } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";
import AppText from "../basics/AppText";
import Icon from "../basics/Icon";
import Touchable from "../basics/Touchable";
import MediaImage from "./MediaImage";
import PhotoViewer, { type ViewedPhoto } from "./PhotoViewer";

interface Thumbnail extends ViewedPhoto {
  /** From 0 to 1 while it is being sent. */
  progress?: number;
  /** A word across its foot, such as "Waiting". */
  status?: string;
}

interface Props {
  photos: readonly Thumbnail[];
  onRemove?(index: number): void;
  /** The grid has as many columns as fit at this width. */
  tileWidth?: number;
}

/** Square thumbnails that open in the full-screen viewer. */
export default function ThumbnailGrid({ photos, onRemove, tileWidth = 130 }: Props) {
  const t = useTexts("common");
  const format = useFormat();
  const [columns, setColumns] = useState(3);
  const [opened, setOpened] = useState<number>();
  if (photos.length === 0) return null;

  return (
    <View
      style={styles.grid}
      onLayout={({ nativeEvent }) =>
        setColumns(Math.max(2, Math.floor(nativeEvent.layout.width / tileWidth)))
      }
    >
      {photos.map(({ url, thumbUrl, progress, status }, index) => {
        const label = t("media.photo", { number: index + 1 });
        const foot = progress === undefined ? status : format.percent(progress);
        return (
          <View key={`${index} ${url}`} style={[styles.cell, { width: `${100 / columns}%` }]}>
            <Touchable label={label} onPress={() => setOpened(index)} style={styles.tile}>
              <MediaImage url={thumbUrl ?? url} label="" thumb style={StyleSheet.absoluteFill} />
              {foot ? (
                <AppText variant="caption" bold centred onFill style={styles.foot}>
                  {foot}
                </AppText>
              ) : null}
            </Touchable>
            {onRemove && (
              <Touchable
                label={t("removeItem", { label })}
                onPress={() => onRemove(index)}
                style={[sharedStyles.centred, styles.remove]}
              >
                <View style={styles.removeMark}>
                  <Icon name="close" size={18} color={colors.onFill} />
                </View>
              </Touchable>
            )}
          </View>
        );
      })}
      {opened !== undefined && (
        <PhotoViewer photos={photos} startAt={opened} onClose={() => setOpened(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    aspectRatio: 1,
    borderRadius: radii.thumbnail,
    justifyContent: "flex-end",
    overflow: "hidden",
  },
  foot: { backgroundColor: colors.scrim, padding: spacing.xs },
  remove: { position: "absolute", right: 2, top: 2, width: sizes.control },
  removeMark: { backgroundColor: colors.scrim, borderRadius: radii.round, padding: spacing.xs },
});
