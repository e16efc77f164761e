import { listAbsences } from "@shelftrail/domain/api/absences";
import { listRoutes } from "@shelftrail/domain/api/routes";
import { LIMITS } from "@shelftrail/domain/limits";
import { weekdayOf } from "@shelftrail/domain/rules/dates";
import { groupBy } from "@shelftrail/domain/rules/groupBy";
import { windowBetween } from "@shelftrail/domain/rules/hours";
import type { DayRange } from "@shelftrail/domain/rules/repeating";
import { sumOf } from "@shelftrail/domain/rules/sum";
import { ListGroup, ListRow, Note, Pill, Row } from "../../components";
import { spacing } from "../../constants/theme";
import { useFormat, useTexts, useWholeList } from "../../hooks";
import { useMember } from "../../hooks/useTeam";
import { absenceOn } from "./dayMarks";

interface Props extends DayRange {
  promoterId: string;
  coverId?: string | null;
  /** Whoever holds the stops under the absence as it is recorded. */
  formerCoverId?: string | null;
}

const useRoutesOf = (promoterId: string | null | undefined, days: DayRange) =>
  useWholeList(
    listRoutes,
    { query: { promoterId: promoterId ?? "", ...days } },
    { enabled: Boolean(promoterId) },
  ).data;

/** The stops that an absence moves, day by day, beside what the cover already has. */
export default function AffectedRoutes({ promoterId, coverId, formerCoverId, ...range }: Props) {
  const t = useTexts("week");
  const format = useFormat();
  const routes = useRoutesOf(promoterId, range);
  const ofFormerCover = useRoutesOf(formerCoverId, range) ?? [];
  const ofCover = useRoutesOf(coverId, range);
  const cover = useMember(coverId).data;
  const coverAway = useWholeList(
    listAbsences,
    { query: { promoterId: coverId ?? "" } },
    { enabled: Boolean(coverId) },
  ).data;
  if (!routes) return null;

  const moving = [
    ...routes.flatMap(({ visits }) => visits),
    ...ofFormerCover.flatMap(({ visits }) =>
      visits.filter(({ coversFor }) => coversFor === promoterId),
    ),
  ].filter(({ status }) => status === "pending");
  const days = [...groupBy(moving, ({ date }) => date)].sort(([a], [b]) => a.localeCompare(b));
  if (days.length === 0) return <Note message={t("absence.noRoutes")} />;

  function forCover(date: string, stops: typeof moving) {
    if (!cover || !ofCover || !coverAway) return { warnings: [] };
    if (absenceOn(coverAway, date)) return { warnings: [t("absence.coverAbsent")] };
    const route = ofCover.find((one) => one.date === date);
    const own = route?.visits.filter(({ coversFor }) => coversFor !== promoterId) ?? [];
    const dayOff = !cover.workDays.includes(weekdayOf(date));
    const [opens, closes] = windowBetween(cover.shiftStart, cover.shiftEnd);
    const warnings = [
      dayOff && t("absence.coverDayOff"),
      own.length > 0 && route?.status === "draft" && t("absence.coverDraft"),
      sumOf([...own, ...stops], ({ plannedMin }) => plannedMin) >= closes - opens &&
        t("absence.pastShift"),
      own.length + stops.length > LIMITS.stopsPerRoute &&
        t("absence.overLimit", { most: LIMITS.stopsPerRoute }),
    ];
    return {
      detail:
        own.length > 0
          ? t("absence.joins", { count: own.length })
          : dayOff
            ? null
            : t("absence.coverFree"),
      warnings: warnings.flatMap((warning) => warning || []),
    };
  }

  return (
    <ListGroup title={t("absence.affected")}>
      {days.map(([date, stops]) => {
        const { detail, warnings } = forCover(date, stops);
        return (
          <ListRow
            key={date}
            title={`${format.day(date)} · ${t("common:stops", { count: stops.length })}`}
            detail={detail}
          >
            <Row wrap gap={spacing.xs}>
              {warnings.map((label) => (
                <Pill key={label} soft tone="warning" label={label} />
              ))}
            </Row>
          </ListRow>
        );
      })}
    </ListGroup>
  );
}
