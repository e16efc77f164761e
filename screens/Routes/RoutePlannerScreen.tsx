import { day, id } from "@shelftrail/domain/api/fields";
import { getRoute } from "@shelftrail/domain/api/routes";
import { Awaited, Screen } from "../../components";
import { useApiQuery, useTexts, useToday } from "../../hooks";
import type { ScreenProps } from "../../types/navigation";
import Planner from "./Planner";

export default function RoutePlannerScreen({
  navigation,
  route,
}: ScreenProps<"RoutePlannerScreen">) {
  const t = useTexts("routes");
  const today = useToday();
  const { routeId = "", promoterId, date } = route.params ?? {};
  const query = useApiQuery(getRoute, { params: { id: routeId } }, { enabled: routeId !== "" });
  const blank = {
    promoterId: id.safeParse(promoterId).data ?? "",
    date: day.safeParse(date).data ?? today,
    start: null,
    startTime: null,
    stops: [],
  };

  if (routeId && !query.data) {
    return (
      <Screen title={t("planner")}>
        <Awaited query={query} />
      </Screen>
    );
  }
  const open = (next: string) =>
    navigation.setParams({ routeId: next, promoterId: undefined, date: undefined });
  return <Planner saved={query.data} blank={blank} onOpen={open} />;
}
