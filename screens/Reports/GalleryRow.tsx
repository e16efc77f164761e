import type { VisitPhoto } from "@shelftrail/domain/api/history";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Column,
  ExceptionPill,
  MediaImage,
  Row,
  SectionTitle,
  Touchable,
} from "../../components";
import { sharedStyles } from "../../constants/styles";
import { radii, spacing } from "../../constants/theme";
import { useFormat } from "../../hooks";

interface PhotoRow {
  /** The place of its first photo in the whole gallery. */
  start: number;
  opensDay: boolean;
  photos: VisitPhoto[];
}

export function rowsOf(photos: readonly VisitPhoto[], columns: number) {
  const rows: PhotoRow[] = [];
  photos.forEach((photo, start) => {
    const last = rows.at(-1);
    const opensDay = last?.photos[0].date !== photo.date;
    if (last && !opensDay && last.photos.length < columns) last.photos.push(photo);
    else rows.push({ start, opensDay, photos: [photo] });
  });
  return rows;
}

interface Props extends PhotoRow {
  columns: number;
  onOpen(index: number): void;
}

export default function GalleryRow({ start, opensDay, photos, columns, onOpen }: Props) {
  const format = useFormat();
  return (
    <Column gap={spacing.sm} style={opensDay && start > 0 && styles.nextDay}>
      {opensDay && <SectionTitle title={format.nearDay(photos[0].date, "long")} />}
      <Row top>
        {Array.from({ length: columns }, (_, index) => {
          const photo = photos.at(index);
          if (!photo) return <View key={index} style={sharedStyles.fill} />;
          return (
            <Touchable key={index} onPress={() => onOpen(start + index)} style={sharedStyles.fill}>
              <MediaImage thumb url={photo.url} label={photo.label} style={styles.picture} />
              <AppText variant="caption" bold numberOfLines={1}>
                {photo.storeName}
              </AppText>
              <AppText variant="caption" muted numberOfLines={2}>
                {photo.storeAddress}
              </AppText>
              <AppText variant="caption" numberOfLines={1}>
                {format.time(photo.takenAt)} · {photo.promoterName}
              </AppText>
              {photo.afterDeactivation && <ExceptionPill kind="after_deactivation" />}
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  nextDay: { paddingTop: spacing.sm },
  picture: {
    aspectRatio: 1,
    borderRadius: radii.thumbnail,
    marginBottom: spacing.xs,
    width: "100%",
  },
});
