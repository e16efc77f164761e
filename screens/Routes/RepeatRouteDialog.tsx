import type { Route } from "@shelftrail/domain/api/routes";
import { repeatRoutes } from "@shelftrail/domain/api/schedules";
import { useApiMutation, useFormat, useTexts } from "../../hooks";
import RepeatDialog from "./RepeatDialog";

export default function RepeatRouteDialog({ route, onClose }: { route: Route; onClose(): void }) {
  const t = useTexts("routes");
  const format = useFormat();
  const { mutateAsync } = useApiMutation(repeatRoutes);
  return (
    <RepeatDialog
      title={t("repeat.action")}
      message={t("repeat.route", { name: route.promoterName, day: format.day(route.date) })}
      repeat={(everyWeeks) => mutateAsync({ body: { routeIds: [route.id], everyWeeks } })}
      onClose={onClose}
    />
  );
}
