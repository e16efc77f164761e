import { getVisit } from "@shelftrail/domain/api/history";
import { isFinished } from "@shelftrail/domain/rules/routeState";
import { Awaited, Screen } from "../../components";
import { useApiQuery, useTexts } from "../../hooks";
import { useAgenda } from "../../hooks/useAgenda";
import { layOver } from "../../services/outbox/stop";
import type { ScreenProps } from "../../types/navigation";
import OpenVisit from "./visit/OpenVisit";
import PlannedVisit from "./visit/PlannedVisit";
import VisitRecord from "./visit/VisitRecord";

export default function VisitScreen({ route }: ScreenProps<"VisitScreen">) {
  const t = useTexts("field");
  const { visitId } = route.params;
  const { query, plan, agenda, today } = useAgenda();
  const stop = agenda.stops.get(visitId);
  // A visit of an earlier day is no longer on the phone.
  const past = useApiQuery(
    getVisit,
    { params: { id: visitId } },
    { enabled: !stop && plan !== undefined },
  );

  if (stop?.visit.status === "checked_in") return <OpenVisit key={visitId} stop={stop} />;
  if (stop && isFinished(stop.visit)) return <VisitRecord stop={stop} />;
  if (stop) return <PlannedVisit key={visitId} stop={stop} agenda={agenda} today={today} />;
  if (past.data) return <VisitRecord stop={layOver({ ...past.data, held: past.data }, [])} />;
  return (
    <Screen narrow title={t("visit.title")}>
      <Awaited query={plan ? past : query} />
    </Screen>
  );
}
