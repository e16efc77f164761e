import { useState } from "react";
import { DataList, ListGroup, Note, Row, Screen, SegmentedField, StatTile } from "../../components";
import { useFormat, useIsOnline, useTexts } from "../../hooks";
import { useAgenda } from "../../hooks/useAgenda";
import { useUnsent } from "../../hooks/useUnsent";
import type { ScreenProps } from "../../types/navigation";
import MyMonthRow from "../Statements/MyMonthRow";
import MyVisitRow from "./MyVisitRow";
import { monthsListed, useMyVisits, type MyVisit } from "./useMyVisits";
import { useWhen } from "./useWhen";

const isDone = ({ status }: MyVisit) => status === "done";

/** "124h05", which fits a third of a phone's width. */
const hoursOf = (minutes: number) =>
  `${Math.floor(minutes / 60)}h${String(minutes % 60).padStart(2, "0")}`;

/** The record by which a promoter is paid, so its totals count only what the server holds. */
export default function MyVisitsScreen({ navigation }: ScreenProps<"MyVisitsScreen">) {
  const t = useTexts("field");
  const format = useFormat();
  const { today, agenda } = useAgenda({ watch: true });
  const unsent = useUnsent().total;
  const months = monthsListed(today);
  const [monthsBack, setMonthsBack] = useState(0);
  const query = useMyVisits(months[monthsBack], today, agenda);
  const when = useWhen();
  const isOld = !useIsOnline() && query.data !== undefined;

  const visits = query.data ?? [];
  const days = [...new Set(visits.map(({ date }) => date))];
  const minutes = visits.reduce((sum, visit) => sum + (visit.minutesInStore ?? 0), 0);
  const notDone = visits.filter(({ status }) => status === "skipped" || status === "missed").length;
  const untimed = visits.filter((visit) => isDone(visit) && visit.minutesInStore === null).length;
  const voided = visits.flatMap(({ rulings }) => rulings).filter(({ kind }) => kind === "voided");

  function renderDay(date: string) {
    const ofDay = visits.filter((visit) => visit.date === date);
    const totals = { day: format.nearDay(date), count: ofDay.filter(isDone).length };
    return (
      <ListGroup title={t("history.dayTotal", totals)}>
        {ofDay.map((visit) => (
          <MyVisitRow key={visit.id} held={visit} />
        ))}
      </ListGroup>
    );
  }

  return (
    <Screen
      narrow
      scroll={false}
      title={t("common:sections.myVisits")}
      subtitle={
        isOld ? t("today.synced", { when: when(query.dataUpdatedAt) }) : t("history.subtitle")
      }
    >
      <SegmentedField
        hideLabel
        label={t("history.month")}
        options={months
          .map((month, value) => ({ value, label: format.day(month, "month") }))
          .reverse()}
        value={monthsBack}
        onChange={setMonthsBack}
      />
      <DataList
        key={monthsBack}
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
                  value={minutes < 60 ? format.duration(minutes) : hoursOf(minutes)}
                />
                <StatTile
                  compact
                  tone={notDone > 0 ? "warning" : undefined}
                  label={t("history.notDone")}
                  value={notDone}
                />
              </Row>
            )}
            <MyMonthRow month={months[monthsBack].slice(0, 7)} />
            {untimed > 0 && <Note message={t("history.untimed", { count: untimed })} />}
            {voided.length > 0 && (
              <Note tone="warning" message={t("history.voided", { count: voided.length })} />
            )}
            {unsent > 0 && (
              <Note
                tone="waiting"
                message={t("history.unsent", { count: unsent })}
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
