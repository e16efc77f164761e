import { useNavigation } from "@react-navigation/native";
import { isFinished } from "@shelftrail/domain/rules/routeState";
import { memo } from "react";
import { AppText, TwoColumnCard, VisitPill } from "../../../components";
import { useFormat } from "../../../hooks";
import type { Stop } from "../../../services/outbox/stop";
import { ReceiptFact } from "../Fact";
import { timesOf } from "../../../utils/visitTimes";

const TASKS_NAMED = 3;

/** `number` is absent for a visit that has left the route. */
function StopCard({ stop, number }: { stop: Stop; number?: number }) {
  const format = useFormat();
  const navigation = useNavigation();
  const { visit, store, templates } = stop;
  const time = timesOf(visit, format) || (visit.plannedArrival && `≈ ${visit.plannedArrival}`);
  const tasks = isFinished(visit) ? [] : templates.map(({ name }) => name);
  if (tasks.length > TASKS_NAMED)
    tasks.splice(TASKS_NAMED - 1, Infinity, `+${tasks.length - TASKS_NAMED + 1}`);
  const detail = visit.skipReason ?? store.address;

  return (
    <TwoColumnCard
      onPress={() => navigation.navigate("VisitScreen", { visitId: visit.id })}
      tone={visit.status === "checked_in" ? "info" : undefined}
      left={
        <>
          {number !== undefined && <AppText variant="heading">{number}</AppText>}
          {time ? (
            <AppText variant="caption" muted centred>
              {time}
            </AppText>
          ) : null}
          <VisitPill status={visit.status} />
        </>
      }
    >
      <AppText variant="title" numberOfLines={2}>
        {store.name}
      </AppText>
      {detail ? (
        <AppText variant="small" muted numberOfLines={1}>
          {detail}
        </AppText>
      ) : null}
      {tasks.map((name, index) => (
        <AppText key={index} variant="small" numberOfLines={1}>
          • {name}
        </AppText>
      ))}
      <ReceiptFact stop={stop} />
    </TwoColumnCard>
  );
}

export default memo(StopCard);
