import { useNavigation } from "@react-navigation/native";
import { getRoute } from "@shelftrail/domain/api/routes";
import { shownStatusOf } from "@shelftrail/domain/rules/routeState";
import {
  AppText,
  Column,
  Dialog,
  QueryView,
  RoutePill,
  Row,
  SectionTitle,
  VisitPill,
  type Action,
} from "../../components";
import { sharedStyles } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useApiQuery, useFormat, useTexts, useToday } from "../../hooks";
import ButtonRow from "../Routes/ButtonRow";
import RouteWarnings from "../Routes/RouteWarnings";
import { useRouteDialogs } from "../Routes/useRouteDialogs";

interface Props {
  routeId: string;
  name: string;
  onClose(): void;
}

/** A look at one day of the board, and all that can be done with it. */
export default function DayDialog({ routeId, name, onClose }: Props) {
  const t = useTexts("week");
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const query = useApiQuery(getRoute, { params: { id: routeId } });
  const { move, copy, repeat, dialog } = useRouteDialogs(query.data, { onClose });
  if (dialog) return dialog;

  function open() {
    onClose();
    navigation.navigate("RoutePlannerScreen", { routeId });
  }
  const absence = (promoterId: string, from: string): Action => ({
    label: t("absence.record"),
    icon: "account-clock-outline",
    onPress() {
      onClose();
      navigation.navigate("AbsenceScreen", { promoterId, from });
    },
  });

  return (
    <Dialog
      title={name}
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
            <RouteWarnings route={route} />
            <Column gap={spacing.xs}>
              {route.visits.map(({ id, plannedArrival, storeName, status }) => (
                <Row key={id}>
                  <AppText variant="small" bold tone="info">
                    {plannedArrival}
                  </AppText>
                  <AppText variant="small" numberOfLines={1} style={sharedStyles.fill}>
                    {storeName}
                  </AppText>
                  {status !== "pending" && <VisitPill status={status} />}
                </Row>
              ))}
            </Column>
            <ButtonRow
              inPairs
              actions={[
                move,
                copy,
                repeat,
                route.date >= today && absence(route.promoterId, route.date),
              ]}
            />
          </>
        )}
      </QueryView>
    </Dialog>
  );
}
