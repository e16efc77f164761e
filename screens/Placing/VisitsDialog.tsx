import type { RequestOf } from "@shelftrail/domain/api/endpoint";
import { listVisitsToPlace } from "@shelftrail/domain/api/placements";
import { laterOf } from "@shelftrail/domain/rules/repeating";
import { useState } from "react";
import { StyleSheet } from "react-native";
import {
  CheckboxField,
  Column,
  DateField,
  Dialog,
  EmptyState,
  ListGroup,
  Note,
  QueryView,
  Row,
  ScrollArea,
} from "../../components";
import { spacing } from "../../constants/theme";
import { useApiQuery, useTexts, useToday } from "../../hooks";
import { useSlot } from "../Routes/useSlot";
import ChangedDays from "./ChangedDays";
import { useAcceptance } from "./useAcceptance";
import { usePlacing } from "./usePlacing";
import VisitRow from "./VisitRow";

/** From this many visits on, a desk shows the days beside them. */
const SIDE_BY_SIDE_FROM = 3;

interface Props {
  query: RequestOf<typeof listVisitsToPlace>["query"];
  /** The day of a promoter who has not come, which can be recorded as an absence. */
  noShow?: { promoterId: string; name: string; date: string };
  onClose(): void;
}

export default function VisitsDialog({ query, noShow, onClose }: Props) {
  const t = useTexts("routes");
  const today = useToday();
  const list = useApiQuery(listVisitsToPlace, { query }, { staleTime: 0 });
  const { items: visits = [], total = 0 } = list.data ?? {};
  const large = visits.length >= SIDE_BY_SIDE_FROM;
  const placing = usePlacing({ visitIds: visits.map(({ id }) => id) });
  const acceptance = useAcceptance(
    placing,
    visits.some(({ published }) => published),
    onClose,
  );

  const theirDay = useSlot(noShow ?? { promoterId: "", date: today });
  const [ticked, setTicked] = useState<boolean>();
  const mayRecord = noShow && !theirDay.absent;
  // Someone who has started is only behind, and goes on with whatever stays theirs.
  const records = ticked ?? theirDay.planned?.status === "published";
  if (acceptance.aftermath) return acceptance.aftermath;

  const { placements } = placing;
  const dates = [...new Set(visits.map(({ date }) => laterOf(date, today)))];
  const content = (
    <QueryView query={list}>
      {() =>
        visits.length === 0 ? (
          <EmptyState icon="check-circle-outline" tone="success" title={t("place.none")} />
        ) : (
          <Row wrap top gap={spacing.lg} lineGap={spacing.md}>
            <Column style={styles.visits}>
              {mayRecord && (
                <CheckboxField
                  label={t("place.recordAbsence", { name: noShow.name })}
                  hint={t("place.recordAbsenceHint")}
                  value={records}
                  onChange={setTicked}
                />
              )}
              <DateField
                label={t("place.day")}
                placeholder={t("place.ownDays")}
                min={today}
                value={placing.date ?? (dates.length === 1 ? dates[0] : undefined)}
                onChange={placing.setDate}
                onClear={placing.date ? () => placing.setDate(undefined) : undefined}
              />
              <ListGroup>
                {visits.map((visit) => (
                  <VisitRow key={visit.id} visit={visit} placing={placing} />
                ))}
              </ListGroup>
              {total > visits.length && (
                <Note message={t("place.more", { count: total - visits.length })} />
              )}
            </Column>
            <Column style={styles.days}>
              <ChangedDays placing={placing} />
              {acceptance.draftsField}
            </Column>
          </Row>
        )
      }
    </QueryView>
  );

  return (
    <Dialog
      large={large}
      title={t("place.title")}
      onClose={onClose}
      edited={placing.edited && visits.length > 0}
      failure={visits.length > 0 ? acceptance.failure : undefined}
      action={
        visits.length > 0 && {
          label:
            placements.length > 0
              ? t("place.accept", { count: placements.length })
              : t("place.action"),
          busy: acceptance.busy,
          disabled: placements.length === 0,
          onPress: () =>
            acceptance.accept({
              visits: placements,
              absent: mayRecord && records ? noShow : undefined,
            }),
        }
      }
    >
      {large ? <ScrollArea>{content}</ScrollArea> : content}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  visits: { flexBasis: 420, flexGrow: 3, flexShrink: 1 },
  days: { flexBasis: 280, flexGrow: 1, flexShrink: 1 },
});
