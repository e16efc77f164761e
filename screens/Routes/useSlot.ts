import { listAbsences } from "@shelftrail/domain/api/absences";
import { listRoutes } from "@shelftrail/domain/api/routes";
import { holdsDay } from "@shelftrail/domain/rules/repeating";
import { useApiQuery, useWholeList } from "../../hooks";

/** The route that a promoter already has on a day, and whether they are absent then. */
export function useSlot({ promoterId, date }: { promoterId: string; date: string }) {
  const options = { enabled: promoterId !== "" };
  const routes = useApiQuery(listRoutes, { query: { promoterId, date } }, options).data;
  const absences = useWholeList(listAbsences, { query: { promoterId } }, options).data;
  return { planned: routes?.items.at(0), absent: absences?.some((days) => holdsDay(days, date)) };
}
