import { day } from "@shelftrail/domain/api/fields";
import {
  listReview,
  reviewVisits,
  type Verdict,
  type VisitToReview,
} from "@shelftrail/domain/api/review";
import { useState } from "react";
import { Platform, View } from "react-native";
import { AppText, Chip, errorMessage, PagedList, Row, Screen, toast } from "../../components";
import TeamScopeSwitch from "../../components/TeamScopeSwitch";
import { sharedStyles } from "../../constants/styles";
import { useApiMutation, useFormat, useIsWide, usePagedQuery, useTexts } from "../../hooks";
import { useTeamScope } from "../../hooks/useTeamScope";
import type { ScreenProps } from "../../types/navigation";
import { useTicks } from "../Reports/useTicks";
import RemedyDialog, { type Remedying } from "./RemedyDialog";
import ReviewCard, { VerdictButtons } from "./ReviewCard";
import { cardIdOf, useReviewKeys } from "./useReviewKeys";
import { accepted, remediesFor, type Remedy } from "./verdicts";

/** A visit that gains a flag after its verdict has another key, and so shows again. */
const keyOf = ({ visitId, exceptionIds }: Verdict) => [visitId, ...exceptionIds].join();

export default function ReviewScreen({
  navigation,
  route: { params },
}: ScreenProps<"ReviewScreen">) {
  const t = useTexts("reports");
  const format = useFormat();
  const hasKeyboard = useIsWide() && Platform.OS === "web";
  const scope = useTeamScope(params?.team);
  const [from, to] = [params?.from, params?.to].map((given) => day.safeParse(given).data);
  const period = from && to ? { from, to } : undefined;
  const query = usePagedQuery(
    listReview,
    { query: { ...period, supervisorId: scope.supervisorId, limit: 25 } },
    { enabled: scope.ready },
  );

  // A visit leaves the list with its verdict, so that the next key acts on the next visit.
  const [decided, setDecided] = useState<string[]>([]);
  const items = query.items.filter((visit) => !decided.includes(keyOf(accepted(visit))));
  const leave = (verdicts: Verdict[]) => setDecided((keys) => [...keys, ...verdicts.map(keyOf)]);
  const review = useApiMutation(reviewVisits);
  const ticks = useTicks(items.map(({ id }) => id));
  const ticked = items.filter(({ id }) => ticks.ids.includes(id));
  const [remedying, setRemedying] = useState<Remedying>();

  function onAccept(visits: VisitToReview[]) {
    const verdicts = visits.map(accepted);
    leave(verdicts);
    review.mutate(
      { body: { verdicts } },
      {
        onError(error) {
          setDecided((keys) => keys.filter((key) => !verdicts.map(keyOf).includes(key)));
          toast.error(errorMessage(error));
        },
      },
    );
  }
  function onRemedy(remedy: Remedy, visits: VisitToReview[]) {
    if (remediesFor(visits).includes(remedy)) setRemedying({ remedy, visits });
  }

  const tickedOr = (visit: VisitToReview) => (ticked.length > 0 ? ticked : [visit]);
  const current = useReviewKeys(items, {
    a: (visit) => onAccept(tickedOr(visit)),
    h: (visit) => onRemedy("hide", tickedOr(visit)),
    v: (visit) => onRemedy("void", tickedOr(visit)),
    x: ({ id }) => ticks.set(id, !ticks.has(id)),
  });

  const counts = query.data?.pages[0];
  const header = (
    <Row wrap>
      <TeamScopeSwitch scope={scope} onChange={(team) => navigation.setParams({ team })} />
      {period && (
        <Chip
          selected
          label={format.dayRange(period.from, period.to)}
          onPress={() => navigation.setParams({ from: undefined, to: undefined })}
        />
      )}
      {items.length > 1 && (
        <Chip
          label={t("review.tickAll")}
          selected={ticks.all}
          onPress={() => ticks.setAll(!ticks.all)}
        />
      )}
      {hasKeyboard && items.length > 0 && (
        <AppText variant="caption" muted style={sharedStyles.shrink}>
          {t("review.keys")}
        </AppText>
      )}
    </Row>
  );

  return (
    <Screen
      title={t("common:sections.review")}
      subtitle={
        counts && items.length > 0
          ? t("review.counts", { flagged: counts.flagged, sampled: counts.sampled })
          : undefined
      }
      scroll={false}
      footer={
        ticked.length > 0 && (
          <VerdictButtons visits={ticked} onAccept={onAccept} onRemedy={onRemedy} />
        )
      }
    >
      <PagedList
        query={{
          ...query,
          items,
          data:
            items.length === 0 && (query.hasNextPage || review.isPending) ? undefined : query.data,
        }}
        keyOf={({ id }) => id}
        header={header}
        empty={{
          icon: "check-circle-outline",
          tone: "success",
          title: t("review.emptyTitle"),
          message: t("review.emptyMessage"),
        }}
        renderCard={(visit) => (
          <View id={cardIdOf(visit.id)} role="article" aria-label={visit.storeName}>
            <ReviewCard
              visit={visit}
              current={hasKeyboard && visit === current}
              ticked={ticks.has(visit.id)}
              onTick={(on) => ticks.set(visit.id, on)}
              onAccept={onAccept}
              onRemedy={onRemedy}
            />
          </View>
        )}
      />
      {remedying && (
        <RemedyDialog
          {...remedying}
          onSave={(verdicts, note) =>
            review.mutateAsync({ body: { verdicts, note } }).then(() => leave(verdicts))
          }
          onClose={() => setRemedying(undefined)}
        />
      )}
    </Screen>
  );
}
