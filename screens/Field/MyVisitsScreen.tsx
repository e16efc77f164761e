import { listVisits, type ListedVisit } from "@shelftrail/domain/api/history";
import { addDays } from "@shelftrail/domain/rules/dates";
import { minutesInStore } from "@shelftrail/domain/rules/routeState";
import { DataList, ListGroup, Note, Row, Screen, StatTile } from "../../components";
import { useFormat, useTexts, useWholeList } from "../../hooks";
import { useAgenda } from "../../hooks/useAgenda";
import type { ScreenProps } from "../../types/navigation";
import HeldVisitRow from "./HeldVisitRow";

const DAYS_LISTED = 30;

const isDone = ({ status }: ListedVisit) => status === "done";

/** The record by which a promoter is paid: only what the server holds, with no unsent work laid over it. */
export default function MyVisitsScreen({ navigation }: ScreenProps<"MyVisitsScreen">) {
  const t = useTexts("field");
  const format = useFormat();
  const { today, work } = useAgenda();
  const query = useWholeList(
    listVisits,
    { query: { from: addDays(today, 1 - DAYS_LISTED), to: today } },
    { keepPrevious: true },
  );

  const visits = query.data?.filter(({ status }) => status !== "pending") ?? [];
  const days = [...new Set(visits.map(({ date }) => date))];
  const minutes = visits.reduce((sum, visit) => sum + (minutesInStore(visit) ?? 0), 0);
  const notDone = visits.filter(({ status }) => status === "skipped" || status === "missed").length;

  function renderDay(date: string) {
    const ofDay = visits.filter((visit) => visit.date === date);
    const totals = { day: format.nearDay(date), count: ofDay.filter(isDone).length };
    return (
      <ListGroup title={t("history.dayTotal", totals)}>
        {ofDay.map((visit) => (
          <HeldVisitRow key={visit.id} visit={visit} />
        ))}
      </ListGroup>
    );
  }

  return (
    <Screen
      narrow
      scroll={false}
      title={t("common:sections.myVisits")}
      subtitle={t("history.subtitle", { count: DAYS_LISTED })}
    >
      <DataList
        query={query}
        items={days}
        keyOf={(date) => date}
        renderCard={renderDay}
        empty={{
          icon: "clipboard-check-outline",
          title: t("history.empty"),
          message: t("history.emptyHint"),
        }}
        header={
          <>
            {visits.length > 0 && (
              <Row wrap>
                <StatTile
                  compact
                  tone="success"
                  label={t("history.done")}
                  value={visits.filter(isDone).length}
                />
                <StatTile
                  compact
                  label={t("history.inStore")}
                  value={
                    minutes < 60 ? format.duration(minutes) : `${format.number(minutes / 60, 1)} h`
                  }
                />
                <StatTile
                  compact
                  tone={notDone > 0 ? "warning" : undefined}
                  label={t("history.notDone")}
                  value={notDone}
                />
              </Row>
            )}
            {work.items.length > 0 && (
              <Note
                tone="waiting"
                message={t("history.unsent", { count: work.items.length })}
                action={{
                  label: t("unsent.review"),
                  onPress: () => navigation.navigate("UnsentWorkScreen"),
                }}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
