import { useNavigation } from "@react-navigation/native";
import { minutesInStore } from "@shelftrail/domain/rules/routeState";
import { ListRow, VisitPill } from "../../components";
import { useFormat, useTexts } from "../../hooks";
import { timesOf } from "../../utils/visitTimes";
import FlagPills from "./FlagPills";
import type { MyVisit } from "./useMyVisits";

export default function HeldVisitRow({ visit }: { visit: MyVisit }) {
  const t = useTexts("field");
  const format = useFormat();
  const navigation = useNavigation();
  const minutes = minutesInStore(visit);
  const { photosTaken: taken, photosReceived: received } = visit;
  const lines = [
    [timesOf(visit, format), minutes !== null && format.duration(minutes), visit.skipReason],
    [received < taken && t("history.photosPartly", { received, taken })],
  ].map((parts) => parts.filter(Boolean).join(" · "));

  return (
    <ListRow
      title={visit.storeName}
      subtitle={visit.storeAddress}
      detail={lines.filter(Boolean).join("\n")}
      trailing={<VisitPill status={visit.status} />}
      onPress={() => navigation.navigate("VisitScreen", { visitId: visit.id })}
    >
      <FlagPills flags={visit.flags} />
    </ListRow>
  );
}
