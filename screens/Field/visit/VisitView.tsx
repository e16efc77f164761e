import { getVisit } from "@shelftrail/domain/api/history";
import { tolerant } from "@shelftrail/domain/api/tolerant";
import { isFinished } from "@shelftrail/domain/rules/routeState";
import { useMemo, type ReactNode } from "react";
import { Awaited, Screen } from "../../../components";
import { useApiQuery, useTexts } from "../../../hooks";
import { useAgenda } from "../../../hooks/useAgenda";
import { layOver, type Stop } from "../../../services/outbox/stop";
import { coveredAt } from "../today/order";
import { useWorkableFrom } from "../useWorkableFrom";
import OpenVisit from "./OpenVisit";
import PlannedVisit from "./PlannedVisit";
import StoreBriefing from "./StoreBriefing";
import VisitRecord from "./VisitRecord";

const anyVisit = tolerant(getVisit.response);

interface Props {
  visitId: string;
  /** A page within the visit, shown for as long as the visit is open and has that page. */
  page?(stop: Stop): ReactNode;
}

/** A visit as its state asks: before check-in, at work, or over. */
export default function VisitView({ visitId, page }: Props) {
  const t = useTexts("field");
  const { query, plan, agenda, today } = useAgenda();
  const workableFrom = useWorkableFrom(today);
  const stop = agenda.stops.get(visitId);
  // A visit of an earlier day is no longer on the phone, and the office may have ruled on a sent one.
  const isWithOffice = stop ? isFinished(stop.held) && stop.unsent.length === 0 : Boolean(plan);
  const asked = useApiQuery(getVisit, { params: { id: visitId } }, { enabled: isWithOffice });
  const past = useMemo(() => anyVisit.safeParse(asked.data).data, [asked.data]);

  if (past && isWithOffice && past.revision >= (stop?.held.revision ?? 0))
    return <VisitRecord stop={layOver({ ...past, held: past }, [])} />;
  if (!stop) {
    return (
      <Screen narrow title={t("visit.title")}>
        <Awaited query={plan ? asked : query} />
      </Screen>
    );
  }

  const { visit, store } = stop;
  const briefing = (
    <StoreBriefing
      store={store}
      last={plan?.lastVisits.find((last) => last.storeId === store.id)}
    />
  );
  if (visit.status === "checked_in")
    return page?.(stop) || <OpenVisit key={visitId} stop={stop} briefing={briefing} />;
  if (isFinished(visit) || visit.date < workableFrom) return <VisitRecord stop={stop} />;
  const covered = coveredAt(stop, plan);
  return <PlannedVisit key={visitId} {...{ stop, agenda, today, briefing, covered }} />;
}
