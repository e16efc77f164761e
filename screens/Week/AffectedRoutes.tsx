import { listRoutes } from "@shelftrail/domain/api/routes";
import { LIMITS } from "@shelftrail/domain/limits";
import type { DayRange } from "@shelftrail/domain/rules/repeating";
import { isWorked } from "@shelftrail/domain/rules/routePlan";
import { ListGroup, ListRow, Note, Pill } from "../../components";
import { useFormat, useTexts, useWholeList } from "../../hooks";

interface Props extends DayRange {
  promoterId: string;
  coverId?: string | null;
}

/** The stops that an absence moves, day by day, beside what the cover already has. */
export default function AffectedRoutes({ promoterId, coverId, from, to }: Props) {
  const t = useTexts("week");
  const format = useFormat();
  const routes = useWholeList(listRoutes, { query: { promoterId, from, to } }).data;
  const ofCover = useWholeList(
    listRoutes,
    { query: { promoterId: coverId ?? "", from, to } },
    { enabled: Boolean(coverId) },
  ).data;
  if (!routes) return null;

  const days = routes.flatMap(({ date, visits }) => {
    const count = visits.filter((visit) => !isWorked(visit)).length;
    const own = ofCover?.find((route) => route.date === date)?.visits.length ?? 0;
    return count > 0 ? { date, count, own } : [];
  });
  if (days.length === 0) return <Note message={t("absence.noRoutes")} />;

  return (
    <ListGroup title={t("absence.affected")}>
      {days.map(({ date, count, own }) => (
        <ListRow
          key={date}
          title={`${format.day(date)} · ${t("common:stops", { count })}`}
          detail={
            ofCover && (own > 0 ? t("absence.joins", { count: own }) : t("absence.coverFree"))
          }
          trailing={
            count + own > LIMITS.stopsPerRoute && (
              <Pill
                soft
                tone="warning"
                label={t("absence.overLimit", { most: LIMITS.stopsPerRoute })}
              />
            )
          }
        />
      ))}
    </ListGroup>
  );
}
