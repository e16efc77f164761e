import { useNavigation } from "@react-navigation/native";
import type { ListedVisit, PhotoMatch, VisitDetail } from "@shelftrail/domain/api/history";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { AppText, MediaImage, PhotoViewer, Row, Touchable, Words } from "../../components";
import { colors, radii, spacing } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";
import { storeLabel } from "./storeLabel";
import { usePhotoWords } from "./usePhotoWords";

type Use = PhotoMatch["original"];

/** A photo beside the earlier one that it matches, each with where and when it was sent. */
function PhotoPair({ here, original }: { here: Use; original: Use }) {
  const t = useTexts("reports");
  const format = useFormat();
  const words = usePhotoWords();
  const navigation = useNavigation();
  const [opened, setOpened] = useState<number>();
  const uses = [here, original].map((use) => ({
    url: use.url,
    heading: t(
      use === here
        ? "review.thisVisit"
        : use.visitId === here.visitId
          ? "review.otherStep"
          : "review.original",
    ),
    caption: storeLabel(use.storeName, use.storeBranch),
    detail: [
      `${use.checkInAt ? format.dateTime(use.checkInAt) : format.day(use.date, "short")} · ${use.promoterName}`,
      t("review.photoTaken", { when: words.inFull(use) }),
    ].join("\n"),
    action: {
      label: t("visit.open"),
      onPress: () => navigation.navigate("VisitDetailScreen", { visitId: use.visitId }),
    },
  }));

  return (
    <Row top wrap style={styles.pair}>
      {uses.map(({ url, heading, caption, detail }, index) => (
        <Words key={index}>
          <Touchable onPress={() => setOpened(index)}>
            <AppText variant="caption" bold numberOfLines={1}>
              {heading}
            </AppText>
            <MediaImage thumb whole url={url} label="" style={styles.picture} />
            <AppText variant="caption">{caption}</AppText>
            <AppText variant="caption" muted>
              {detail}
            </AppText>
          </Touchable>
        </Words>
      ))}
      {opened !== undefined && (
        <PhotoViewer photos={uses} startAt={opened} onClose={() => setOpened(undefined)} />
      )}
    </Row>
  );
}

export default function PhotoMatches({
  visit,
}: {
  visit: ListedVisit & Pick<VisitDetail, "photos" | "matches">;
}) {
  return visit.matches.map(({ photoId, original }) => {
    const photo = visit.photos.find(({ id }) => id === photoId);
    return (
      photo && (
        <PhotoPair
          key={photoId}
          here={{ ...visit, ...photo, visitId: visit.id }}
          original={original}
        />
      )
    );
  });
}

const styles = StyleSheet.create({
  pair: { maxWidth: 560 },
  picture: {
    aspectRatio: 4 / 3,
    backgroundColor: colors.screen,
    borderRadius: radii.thumbnail,
    marginVertical: spacing.xs,
    width: "100%",
  },
});
