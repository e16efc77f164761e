import { day } from "@shelftrail/domain/api/fields";
import { getBoard, getWeekSummary, type BoardRow } from "@shelftrail/domain/api/week";
import { mondayOf } from "@shelftrail/domain/rules/dates";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { DateStepper, Row, Screen, SearchBox, type Action } from "../../components";
import TeamScopeSwitch from "../../components/TeamScopeSwitch";
import { useApiQuery, useIsWide, usePagedQuery, useTexts, useToday } from "../../hooks";
import { useTeamScope } from "../../hooks/useTeamScope";
import type { ScreenProps } from "../../types/navigation";
import PlaceDialog from "../Placing/PlaceDialog";
import BasisNote from "../Traffic/BasisNote";
import AbsenceDialog from "./AbsenceDialog";
import Board from "./Board";
import DayDialog from "./DayDialog";
import { ABSENT_ICON, absenceOn, routeOn, type BoardCell } from "./dayMarks";
import UnvisitedDialog from "./UnvisitedDialog";
import { useLeaver } from "./useLeaver";
import { useRouteSheetImport } from "./useRouteSheetImport";
import { useWeekActions } from "./useWeekActions";
import WeekNeeds from "./WeekNeeds";
import WeekTotals from "./WeekTotals";

const PAGE_SIZE = 40;

export default function WeekBoardScreen({
  navigation,
  route: { params },
}: ScreenProps<"WeekBoardScreen">) {
  const t = useTexts("week");
  const today = useToday();
  const wide = useIsWide();
  const [opened, setOpened] = useState<BoardCell & { routeId?: string }>();
  const close = () => setOpened(undefined);
  const [listing, setListing] = useState(false);

  const scope = useTeamScope(params?.team);
  const from = mondayOf(day.safeParse(params?.from).data ?? today);
  const week = { from, supervisorId: scope.supervisorId };
  const options = { enabled: scope.ready };
  const board = usePagedQuery(
    getBoard,
    { query: { ...week, q: params?.q, limit: PAGE_SIZE } },
    options,
  );
  const summary = useApiQuery(getWeekSummary, { query: week }, options).data;
  const actions = useWeekActions(week, summary);
  const leaver = useLeaver(scope);
  const importSheet = useRouteSheetImport();
  const nobody = board.data !== undefined && board.items.length === 0 && !params?.q;

  function openDay(row: BoardRow, date: string) {
    const routeId = routeOn({ row, date })?.id;
    if (routeId || absenceOn(row.absences, date)) setOpened({ row, date, routeId });
    else navigation.navigate("RoutePlannerScreen", { promoterId: row.id, date });
  }

  const absence: Action = {
    label: t("absence.record"),
    icon: ABSENT_ICON,
    onPress: () => navigation.navigate("AbsenceScreen"),
  };
  // What was started from the menu shows its progress on the main button.
  const running = [actions.copy, ...(wide ? [] : [actions.optimize])].find(({ busy }) => busy);
  const filters = (
    <>
      <TeamScopeSwitch scope={scope} onChange={(team) => navigation.setParams({ team })} />
      {(wide || board.hasNextPage || params?.q !== undefined) && (
        <SearchBox
          label={t("search")}
          value={params?.q}
          onChange={(q) => navigation.setParams({ q: q || undefined })}
          style={wide && styles.search}
        />
      )}
    </>
  );
  const totals = summary && !nobody && (
    <>
      <WeekTotals summary={summary} copy={actions.copy} onListUnvisited={() => setListing(true)} />
      {summary.routes > 0 && <BasisNote basis={summary.distanceBasis} />}
      <WeekNeeds
        from={from}
        leaverNote={leaver.note}
        waiting={summary.waiting}
        onPlace={() => navigation.setParams({ place: "waiting" })}
      />
    </>
  );

  return (
    <Screen
      scroll={false}
      title={t("common:sections.week")}
      mainAction={!nobody && (running ?? actions.publish)}
      actions={wide && !nobody ? [absence, actions.optimize] : []}
      menu={
        nobody
          ? []
          : [!wide && actions.optimize, actions.copy, actions.repeat, !wide && absence, importSheet]
      }
    >
      <Board
        controls={
          <>
            <Row wrap>
              <DateStepper
                week
                value={from}
                onChange={(next) => navigation.setParams({ from: next })}
              />
              {wide && !nobody && filters}
            </Row>
            {wide && totals}
          </>
        }
        from={from}
        query={board}
        filtered={Boolean(params?.q)}
        onOpenDay={openDay}
        header={
          wide || nobody ? undefined : (
            <>
              {filters}
              {totals}
            </>
          )
        }
      />
      {opened?.routeId ? (
        <DayDialog {...opened} routeId={opened.routeId} onClose={close} />
      ) : (
        opened && <AbsenceDialog {...opened} onClose={close} />
      )}
      {listing && summary && (
        <UnvisitedDialog
          from={from}
          count={summary.unvisitedStores}
          onClose={() => setListing(false)}
        />
      )}
      {params?.place && scope.ready && (
        <PlaceDialog
          what={{ kind: "waiting", supervisorId: scope.supervisorId }}
          onClose={() => navigation.setParams({ place: undefined })}
        />
      )}
      {actions.dialog}
      {leaver.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { flexBasis: 200, flexGrow: 1 } });
