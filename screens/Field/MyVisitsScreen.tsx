import { useState } from "react";
import { DataList, ListGroup, Screen, SegmentedField } from "../../components";
import { useFormat, useIsOnline, useTexts } from "../../hooks";
import { useAgenda } from "../../hooks/useAgenda";
import MonthSummary from "./MonthSummary";
import MyVisitRow from "./MyVisitRow";
import { monthsListed, useMyVisits } from "./useMyVisits";
import { useWhen } from "./useWhen";

/** The record by which a promoter is paid, so its totals count only what the server holds. */
export default function MyVisitsScreen() {
  const t = useTexts("field");
  const format = useFormat();
  const { today, agenda } = useAgenda({ watch: true });
  const months = monthsListed(today);
  const [monthsBack, setMonthsBack] = useState(0);
  const query = useMyVisits(months[monthsBack], today, agenda);
  const when = useWhen();
  const isOld = !useIsOnline() && query.data !== undefined;
  const visits = query.data ?? [];

  function renderDay(date: string) {
    const ofDay = visits.filter((visit) => visit.date === date);
    const count = ofDay.filter(({ status }) => status === "done").length;
    const total = t("history.dayTotal", { day: format.nearDay(date), count });
    const waiting = ofDay.filter(
      ({ status, unsent }) => status !== "done" && unsent?.visit.status === "done",
    ).length;
    return (
      <ListGroup
        title={waiting > 0 ? `${total} · ${t("history.dayWaiting", { count: waiting })}` : total}
      >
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
      <DataList
        query={query}
        items={[...new Set(visits.map(({ date }) => date))]}
        keyOf={(date) => date}
        renderCard={renderDay}
        empty={{
          icon: "clipboard-check-outline",
          title: t("history.empty"),
          message: t("history.emptyHint"),
        }}
        header={
          <>
            <SegmentedField
              hideLabel
              label={t("history.month")}
              options={months
                .map((month, value) => ({ value, label: format.day(month, "month") }))
                .reverse()}
              value={monthsBack}
              onChange={setMonthsBack}
            />
            <MonthSummary month={months[monthsBack].slice(0, 7)} visits={visits} />
          </>
        }
      />
    </Screen>
  );
}
