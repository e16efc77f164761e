import type { Today } from "@shelftrail/domain/api/today";
import { Column, ListGroup, ListRow, SectionTitle } from "../../../components";
import { spacing } from "../../../constants/theme";
import { useFormat, useTexts } from "../../../hooks";
import { useRouteKm } from "./useRouteKm";

interface Props {
  routes: Today["routes"];
  onPick(date: string): void;
}

export default function ComingDays({ routes, onPick }: Props) {
  const t = useTexts("field");
  const format = useFormat();
  const routeKm = useRouteKm();
  if (routes.length === 0) return null;
  return (
    <Column gap={spacing.sm}>
      <SectionTitle title={t("today.comingDays")} />
      <ListGroup>
        {routes.map(({ id, date, visits, ...route }) => (
          <ListRow
            key={id}
            icon="calendar-blank-outline"
            title={format.nearDay(date, "long")}
            detail={`${t("common:stops", { count: visits.length })} · ${routeKm(route)}`}
            onPress={() => onPick(date)}
          />
        ))}
      </ListGroup>
    </Column>
  );
}
