import { useNavigation } from "@react-navigation/native";
import { ListRow, VisitPill } from "../../components";
import { useFormat, useTexts } from "../../hooks";
import { timesOf } from "../../utils/visitTimes";
import { ReceiptFact } from "./Fact";
import FlagPills from "./FlagPills";
import RulingFacts from "./RulingFacts";
import type { MyVisit } from "./useMyVisits";

export default function MyVisitRow({ held }: { held: MyVisit }) {
  const t = useTexts("field");
  const format = useFormat();
  const navigation = useNavigation();
  const visit = held.unsent?.visit ?? held;
  const minutes = visit.minutesInStore;
  const stay =
    minutes === null
      ? visit.status === "done" && t("history.timeUnknown")
      : format.duration(minutes);
  const { photosTaken: taken, photosReceived: received } = held;
  const lines = [
    [timesOf(visit, format), stay, visit.skipReason],
    [received < taken && t("history.photosPartly", { received, taken })],
  ].map((parts) => parts.filter(Boolean).join(" · "));

  return (
    <ListRow
      title={held.storeName}
      subtitle={held.storeAddress}
      detail={lines.filter(Boolean).join("\n")}
      trailing={<VisitPill status={visit.status} />}
      onPress={() => navigation.navigate("VisitScreen", { visitId: visit.id })}
    >
      {held.unsent && <ReceiptFact stop={held.unsent} />}
      <RulingFacts rulings={held.rulings} />
      <FlagPills flags={visit.flags} />
    </ListRow>
  );
}
