import type { VisitPhoto } from "@shelftrail/domain/api/history";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  Column,
  ExceptionPill,
  MediaImage,
  Pill,
  Row,
  SectionTitle,
  Touchable,
} from "../../components";
import { sharedStyles } from "../../constants/styles";
import { colors, radii, spacing } from "../../constants/theme";
import { useFormat, useTexts, useTextScale } from "../../hooks";
import { usePhotoWords } from "./usePhotoWords";

/** Every store gets as much room, so that the pictures of a row line up. */
const TWO_LINES = 32;

interface PhotoRow {
  /** The place of its first photo in the whole gallery. */
  start: number;
  opensDay: boolean;
  photos: VisitPhoto[];
}

const byVisit = (photos: readonly VisitPhoto[]) => [
  ...groupBy(photos, ({ visitId }) => visitId).values(),
];

/** A visit whose photos do not fit what is left of a row starts the next. */
export function rowsOf(photos: readonly VisitPhoto[], columns: number) {
  const rows: PhotoRow[] = [];
  for (const ofVisit of byVisit(photos)) {
    for (let first = 0; first < ofVisit.length; first += columns) {
      const together = ofVisit.slice(first, first + columns);
      const last = rows.at(-1);
      const opensDay = last?.photos[0].date !== together[0].date;
      if (last && !opensDay && last.photos.length + together.length <= columns)
        last.photos.push(...together);
      else
        rows.push({
          start: last ? last.start + last.photos.length : 0,
          opensDay,
          photos: together,
        });
    }
  }
  return rows;
}

function Tile({ photo, onPress }: { photo: VisitPhoto; onPress(): void }) {
  const t = useTexts("reports");
  const words = usePhotoWords();
  return (
    <Touchable onPress={onPress} style={sharedStyles.fill}>
      <MediaImage thumb url={photo.url} label={photo.storeName} style={styles.picture} />
      <AppText variant="caption" numberOfLines={2}>
        {[photo.brand, photo.label].filter(Boolean).join(" · ")}
      </AppText>
      <AppText variant="caption" muted numberOfLines={2}>
        {words.when(photo, photo.date)}
        {photo.source === "gallery" && ` · ${t("photo.gallery")}`}
      </AppText>
      {photo.hidden && <Pill soft icon="eye-off-outline" label={t("photo.hidden")} />}
      {photo.voided && <Pill soft tone="error" label={t("photo.voided")} />}
      {photo.afterDeactivation && <ExceptionPill kind="after_deactivation" />}
    </Touchable>
  );
}

interface Props extends PhotoRow {
  columns: number;
  onOpen(index: number): void;
}

export default function GalleryRow({ start, opensDay, photos, columns, onOpen }: Props) {
  const format = useFormat();
  const scale = useTextScale();
  return (
    <Column gap={spacing.sm} style={opensDay && start > 0 && styles.nextDay}>
      {opensDay && <SectionTitle title={format.nearDay(photos[0].date, "long")} />}
      <Row top gap={0} style={styles.row}>
        {byVisit(photos).map((together) => {
          const [{ visitId, storeName, storeBranch, promoterName }] = together;
          const width = `${(100 * together.length) / columns}%` as const;
          return (
            <View key={visitId} style={[styles.visit, { width }]}>
              <View style={styles.heading}>
                <AppText
                  variant="caption"
                  muted
                  numberOfLines={2}
                  style={{ minHeight: TWO_LINES * scale }}
                >
                  <AppText variant="caption" bold>
                    {storeName}
                  </AppText>{" "}
                  <AppText variant="caption" muted>
                    {storeBranch}
                  </AppText>
                </AppText>
                <AppText variant="caption" muted numberOfLines={1}>
                  {promoterName}
                </AppText>
              </View>
              <Row top>
                {together.map((photo, index) => (
                  <Tile
                    key={index}
                    photo={photo}
                    onPress={() => onOpen(start + photos.indexOf(photo))}
                  />
                ))}
              </Row>
            </View>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  nextDay: { paddingTop: spacing.sm },
  row: { marginHorizontal: -spacing.sm / 2 },
  visit: { paddingHorizontal: spacing.sm / 2 },
  heading: { borderColor: colors.line, borderTopWidth: 2, paddingVertical: spacing.xs },
  picture: {
    aspectRatio: 1,
    borderRadius: radii.thumbnail,
    marginBottom: spacing.xs,
    width: "100%",
  },
});
