import { useNavigation } from "@react-navigation/native";
import type { VisitToReview } from "@shelftrail/domain/api/review";
import { StyleSheet } from "react-native";
import {
  AppText,
  Button,
  Card,
  CheckboxField,
  Column,
  Pill,
  Row,
  ThumbnailGrid,
  Touchable,
} from "../../components";
import { sharedStyles } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useFormat, useTexts } from "../../hooks";
import { timesOf } from "../../utils/visitTimes";
import ExceptionStory from "../Exceptions/ExceptionStory";
import PhotoMatches from "../Reports/PhotoMatches";
import { storeLabel } from "../Reports/storeLabel";
import { useMinutesWords } from "../Reports/useMinutesWords";
import { useViewedPhotos } from "../Reports/useViewedPhotos";
import { REMEDIES, remediesFor, type Remedy } from "./verdicts";

export interface Deciding {
  visits: VisitToReview[];
  onAccept(visits: VisitToReview[]): void;
  onRemedy(remedy: Remedy, visits: VisitToReview[]): void;
}

export function VerdictButtons({ visits, onAccept, onRemedy }: Deciding) {
  const t = useTexts("reports");
  return (
    <Row wrap gap={8}>
      <Button
        compact
        icon="check"
        label={t("review.accept", { count: visits.length })}
        onPress={() => onAccept(visits)}
        style={styles.button}
      />
      {remediesFor(visits).map((remedy) => (
        <Button
          key={remedy}
          compact
          variant="outlined"
          icon={REMEDIES[remedy].icon}
          label={t(`review.${remedy}`)}
          onPress={() => onRemedy(remedy, visits)}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

interface Props extends Omit<Deciding, "visits"> {
  visit: VisitToReview;
  /** The keyboard acts on it. */
  current: boolean;
  ticked: boolean;
  onTick(on: boolean): void;
}

export default function ReviewCard({ visit, current, ticked, onTick, ...deciding }: Props) {
  const t = useTexts("reports");
  const format = useFormat();
  const navigation = useNavigation();
  const store = storeLabel(visit.storeName, visit.storeBranch);
  const facts = [
    visit.promoterName,
    format.nearDay(visit.date),
    timesOf(visit, format),
    useMinutesWords()(visit),
  ];
  const photos = useViewedPhotos(visit);
  const matchOf = (id: string) => visit.matches.find(({ photoId }) => photoId === id);

  return (
    <Card tone={current ? "info" : undefined} gap={spacing.sm}>
      <Row gap={0}>
        <Touchable
          onPress={() => navigation.navigate("VisitDetailScreen", { visitId: visit.id })}
          style={sharedStyles.fill}
        >
          <AppText variant="title" tone="info">
            {visit.storeName}
          </AppText>
          <AppText variant="caption" muted>
            {visit.storeBranch}
          </AppText>
          <AppText variant="small">{facts.filter(Boolean).join(" · ")}</AppText>
        </Touchable>
        <CheckboxField hideLabel label={store} value={ticked} onChange={onTick} />
      </Row>
      <Row top wrap gap={spacing.lg} lineGap={spacing.sm}>
        <Column style={styles.words}>
          {visit.exceptions.map((exception) => (
            <ExceptionStory key={exception.id} exception={exception} />
          ))}
          {visit.exceptions.length === 0 && (
            <>
              <Pill soft icon="dice-5-outline" label={t("review.sample")} />
              <AppText variant="small">{t("review.sampleMeans")}</AppText>
            </>
          )}
        </Column>
        {photos.length > 0 && (
          <Column gap={spacing.sm} style={styles.pictures}>
            <PhotoMatches visit={visit} />
            <ThumbnailGrid photos={photos.filter(({ id }) => !matchOf(id))} />
          </Column>
        )}
      </Row>
      <VerdictButtons visits={[visit]} {...deciding} />
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flexBasis: 260, flexGrow: 2, flexShrink: 1 },
  pictures: { flexBasis: 400, flexGrow: 3, flexShrink: 1 },
  button: { flexGrow: 1, maxWidth: 300 },
});
