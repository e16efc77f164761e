import { useNavigation } from "@react-navigation/native";
import { isFinished } from "@shelftrail/domain/rules/routeState";
import { memo } from "react";
import { AppText, TwoColumnCard, VisitPill } from "../../../components";
import { useFormat, useTexts } from "../../../hooks";
import type { Stop } from "../../../services/outbox/stop";
import Fact, { CoverFact, ReceiptFact } from "../Fact";
import { timesOf } from "../../../utils/visitTimes";
import { isToDo } from "./order";

const TASKS_NAMED = 3;

/** `number` is absent for a visit that is on no route. */
function StopCard({ stop, number, covered }: { stop: Stop; number?: number; covered?: string }) {
  const t = useTexts("field");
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
      {isToDo(stop) && (
        <Fact
          icon={visit.doNext ? "alert-decagram-outline" : "message-text-outline"}
          tone={visit.doNext ? "warning" : "info"}
          lines={2}
          parts={[visit.doNext && t("today.doNext"), visit.note]}
        />
      )}
      <CoverFact name={covered} />
      <ReceiptFact stop={stop} />
    </TwoColumnCard>
  );
}

export default memo(StopCard);
