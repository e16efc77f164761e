import { StackActions, useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import {
  Button,
  Card,
  ListGroup,
  ListRow,
  Note,
  Row,
  Screen,
  VisitPill,
} from "../../../components";
import { TrailMap } from "../../../components/map";
import { sharedStyles } from "../../../constants/styles";
import { useFormat, useIsWide, useTexts } from "../../../hooks";
import { stopInTheWay, type Agenda } from "../../../services/outbox/agenda";
import type { Stop } from "../../../services/outbox/stop";
import Fact, { ReceiptFact } from "../Fact";
import PlanFacts from "../PlanFacts";
import { useCheckIn } from "../useCheckIn";
import { useDirections } from "../useDirections";
import { useSkip } from "./useSkip";

interface Props {
  stop: Stop;
  agenda: Agenda;
  today: string;
}

/** A stop before its check-in. */
export default function PlannedVisit({ stop, agenda, today }: Props) {
  const t = useTexts("field");
  const format = useFormat();
  const wide = useIsWide();
  const navigation = useNavigation();
  const { visit, store, templates } = stop;
  const directions = useDirections(store);
  const checkIn = useCheckIn(stop, today);
  const skip = useSkip(stop);
  const isDue = visit.date <= today;
  const inTheWay = isDue && stopInTheWay(stop, agenda, today);
  const goThere = inTheWay && {
    label: t("visit.goToOpen"),
    onPress: () =>
      navigation.dispatch(StackActions.replace("VisitScreen", { visitId: inTheWay.visit.id })),
  };
  const choices = (
    <Row>
      <Button {...directions} variant="outlined" compact style={sharedStyles.fill} />
      {isDue && <Button {...skip.action} variant="outlined" compact style={sharedStyles.fill} />}
    </Row>
  );

  return (
    <Screen
      narrow
      title={store.name}
      subtitle={store.address}
      footer={!wide && choices}
      mainAction={isDue && (goThere || checkIn.action)}
    >
      {!isDue && <Note message={t("visit.comingDay")} />}
      {inTheWay && (
        <Note tone="warning" message={t("visit.anotherOpen", { store: inTheWay.store.name })} />
      )}
      <Card
        gap={6}
        title={format.nearDay(visit.date, "long")}
        trailing={<VisitPill status={visit.date < today ? "missed" : visit.status} />}
      >
        <PlanFacts stop={stop} />
        <Fact icon="store-outline" parts={[store.chain]} />
        <ReceiptFact stop={stop} />
      </Card>
      {wide && choices}
      {templates.length > 0 && (
        <ListGroup title={t("visit.tasks")}>
          {templates.map(({ id, name, brand, steps }) => (
            <ListRow
              key={id}
              icon="clipboard-list-outline"
              title={name}
              detail={[brand, t("visit.steps", { count: steps.length })]
                .filter(Boolean)
                .join(" · ")}
            />
          ))}
        </ListGroup>
      )}
      <TrailMap label={t("visit.map")} pin={store} style={styles.map} />
      {checkIn.dialog}
      {skip.dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({ map: { flexGrow: 1, minHeight: 180 } });
