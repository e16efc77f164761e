import { useNavigation } from "@react-navigation/native";
import { getRoute } from "@shelftrail/domain/api/routes";
import { shownStatusOf } from "@shelftrail/domain/rules/routeState";
import { Dialog, QueryView, RoutePill, SectionTitle, type Action } from "../../components";
import { useApiQuery, useFormat, useHasLargeText, useTexts, useToday } from "../../hooks";
import ButtonRow from "../Routes/ButtonRow";
import { useRouteDialogs } from "../Routes/useRouteDialogs";
import { ABSENT_ICON, absenceOn, type BoardCell } from "./dayMarks";
import DayStops from "./DayStops";

interface Props extends BoardCell {
  routeId: string;
  onClose(): void;
}

/** A look at one day of the board, and all that can be done with it. */
export default function DayDialog({ routeId, row, date, onClose }: Props) {
  const t = useTexts("week");
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const largeText = useHasLargeText();
  const query = useApiQuery(getRoute, { params: { id: routeId } });
  const { move, place, copy, repeat, dialog } = useRouteDialogs(query.data, { onClose });
  if (dialog) return dialog;

  function open() {
    onClose();
    navigation.navigate("RoutePlannerScreen", { routeId });
  }
  const absence = absenceOn(row.absences, date);
  const away: Action = {
    label: t(absence ? "absence.findCover" : "absence.record"),
    icon: ABSENT_ICON,
    onPress() {
      onClose();
      navigation.navigate(
        "AbsenceScreen",
        absence ? { absenceId: absence.id } : { promoterId: row.id, from: date },
      );
    },
  };

  return (
    <Dialog
      title={row.name}
      onClose={onClose}
      action={{ label: t("openPlanner"), onPress: open }}
      secondAction={false}
    >
      <QueryView query={query}>
        {(route) => (
          <>
            <SectionTitle
              title={format.day(route.date, "long")}
              hint={`${format.duration(route.plannedMin)} · ${format.km(route.plannedKm)}`}
              trailing={<RoutePill status={shownStatusOf(route, today)} />}
            />
            <ButtonRow
              inPairs={!largeText}
              actions={[move, place, copy, repeat, date >= today && away]}
            />
            <DayStops route={route} />
          </>
        )}
      </QueryView>
    </Dialog>
  );
}
