import type { Route } from "@shelftrail/domain/api/routes";
import type { VisitStatus } from "@shelftrail/domain/api/visits";
import { AppText, Column, Meter, Note, Row } from "../../../components";
import { useFormat, useTexts } from "../../../hooks";
import { standingOf, useUnsent } from "../../../hooks/useUnsent";
import type { Stop } from "../../../services/outbox/stop";
import { useRouteKm } from "./useRouteKm";

interface Props {
  route: Pick<Route, "plannedKm" | "plannedMin" | "distanceBasis">;
  stops: Stop[];
  isToday: boolean;
}

function Finished() {
  const t = useTexts("field");
  const standing = standingOf(useUnsent());
  return (
    <Note
      tone={standing === "sent" ? "success" : "waiting"}
      icon="flag-checkered"
      title={t("today.finished")}
      message={t(`today.standing.${standing}`)}
    />
  );
}

export default function DayProgress({ route, stops, isToday }: Props) {
  const t = useTexts("field");
  const format = useFormat();
  const routeKm = useRouteKm();
  const count = (status: VisitStatus) =>
    stops.filter(({ visit }) => visit.status === status).length;
  const total = stops.length;
  const finished = count("done") + count("skipped");
  const progress = t("today.progress", { finished, total });

  return (
    <>
      <Column gap={6}>
        <Row spread wrap lineGap={0}>
          <AppText variant="small" bold>
            {isToday ? progress : t("common:stops", { count: total })}
          </AppText>
          <AppText variant="small" muted>
            {t("today.estimate", {
              km: routeKm(route),
              time: format.duration(route.plannedMin),
            })}
          </AppText>
        </Row>
        {isToday && (
          <Meter
            thin
            label={progress}
            tone="success"
            value={count("done") / total}
            more={[{ value: count("skipped") / total, tone: "warning" }]}
          />
        )}
      </Column>
      {total > 0 && finished === total && <Finished />}
    </>
  );
}
