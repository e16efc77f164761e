import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { Button, Row } from "../../../components";
import { useTexts } from "../../../hooks";
import type { Stop } from "../../../services/outbox/stop";
import Fact from "../Fact";
import OfficeNote from "../OfficeNote";
import PlanFacts from "../PlanFacts";
import { useCheckIn } from "../useCheckIn";
import { useDirections } from "../useDirections";
import LeadCard from "./LeadCard";

interface Props {
  stop: Stop;
  number: number;
  today: string;
}

export default function NextStopCard({ stop, number, today }: Props) {
  const t = useTexts("field");
  const navigation = useNavigation();
  const directions = useDirections(stop.store);
  const checkIn = useCheckIn(stop, today, () => {
    // They may have turned to their badge while the position was being found.
    if (navigation.isFocused()) navigation.navigate("VisitScreen", { visitId: stop.visit.id });
  });

  return (
    <LeadCard
      label={t(stop.visit.doNext ? "today.doNextStop" : "today.nextStop", { number })}
      tone={stop.visit.doNext ? "warning" : "info"}
      store={stop.store}
      facts={
        <>
          <PlanFacts stop={stop} />
          <Fact icon="information-outline" lines={3} parts={[stop.store.entryNotes]} />
        </>
      }
    >
      <OfficeNote visit={stop.visit} />
      <Row wrap>
        <Button {...directions} variant="outlined" compact style={styles.navigate} />
        <Button {...checkIn.action} compact style={styles.checkIn} />
      </Row>
      {checkIn.dialog}
    </LeadCard>
  );
}

const styles = StyleSheet.create({ navigate: { flexGrow: 1 }, checkIn: { flexGrow: 4 } });
