import { StackActions, useNavigation } from "@react-navigation/native";
import { WORKABLE_UNTIL } from "@shelftrail/domain/rules/visitTime";
import { shownSteps } from "@shelftrail/domain/rules/steps";
import type { ReactNode } from "react";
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
import { useFormat, useHasLargeText, useIsWide, useTexts } from "../../../hooks";
import { stopInTheWay, type Agenda } from "../../../services/outbox/agenda";
import type { Stop } from "../../../services/outbox/stop";
import Fact, { CoverFact, ReceiptFact } from "../Fact";
import OfficeNote from "../OfficeNote";
import PlanFacts from "../PlanFacts";
import { useCheckIn } from "../useCheckIn";
import { useDirections } from "../useDirections";
import { useSkip } from "./useSkip";

interface Props {
  stop: Stop;
  agenda: Agenda;
  today: string;
  briefing: ReactNode;
  /** The name of the colleague whose stop it usually is. */
  covered?: string;
}

/** A stop before its check-in. */
export default function PlannedVisit({ stop, agenda, today, briefing, covered }: Props) {
  const t = useTexts("field");
  const format = useFormat();
  const largeText = useHasLargeText();
  const pinsChoices = !useIsWide() && !largeText;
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
    <Row wrap>
      <Button {...directions} variant="outlined" compact style={styles.choice} />
      {isDue && <Button {...skip.action} variant="outlined" compact style={styles.choice} />}
    </Row>
  );

  return (
    <Screen
      narrow
      title={store.name}
      subtitle={store.address}
      footer={pinsChoices && choices}
      mainAction={isDue && (goThere || checkIn.action)}
    >
      {!isDue && <Note message={t("visit.comingDay")} />}
      {visit.date < today && <Note message={t("visit.stillWorkable", { time: WORKABLE_UNTIL })} />}
      {inTheWay && (
        <Note tone="warning" message={t("visit.anotherOpen", { store: inTheWay.store.name })} />
      )}
      <OfficeNote visit={visit} />
      <Card
        gap={6}
        title={format.nearDay(visit.date, "long")}
        trailing={<VisitPill status={visit.date < today ? "missed" : visit.status} />}
      >
        <Fact
          icon="alert-decagram-outline"
          tone="warning"
          parts={[visit.doNext && t("today.doNext")]}
        />
        <PlanFacts stop={stop} />
        <Fact icon="store-outline" parts={[store.chain]} />
        <CoverFact name={covered} />
        <ReceiptFact stop={stop} />
      </Card>
      {!pinsChoices && choices}
      {briefing}
      {templates.length > 0 && (
        <ListGroup title={t("visit.tasks")}>
          {templates.map(({ id, name, brand, steps }) => (
            <ListRow
              key={id}
              icon="clipboard-list-outline"
              title={name}
              detail={[brand, t("visit.steps", { count: shownSteps(steps, () => null).length })]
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

const styles = StyleSheet.create({ choice: { flexGrow: 1 }, map: { flexGrow: 1, minHeight: 180 } });
