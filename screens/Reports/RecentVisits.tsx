import { useNavigation } from "@react-navigation/native";
import { listVisits, type ListedVisit } from "@shelftrail/domain/api/history";
import { daysBetween } from "@shelftrail/domain/rules/dates";
import { ListGroup, ListRow, QueryView, SkeletonBlock, VisitPill } from "../../components";
import { useApiQuery, useFormat, useTexts, useToday } from "../../hooks";
import { USUAL_DAYS } from "./useVisitFilter";

const VISITS_SHOWN = 5;

const LINKS = [
  { screen: "VisitHistoryScreen", icon: "history", title: "common:sections.visits" },
  { screen: "PhotoGalleryScreen", icon: "image-multiple-outline", title: "common:sections.photos" },
] as const;

/** Reaches further back than usual if these visits would otherwise be left out. */
function periodWith(visits: readonly ListedVisit[], today: string) {
  const from = visits[visits.length - 1].date;
  return daysBetween(from, today) >= USUAL_DAYS && { from };
}

/** The last visits of a store or a promoter, and the way to all of them. */
export default function RecentVisits(of: { storeId: string } | { promoterId: string }) {
  const t = useTexts("reports");
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const query = useApiQuery(listVisits, { query: { ...of, to: today, limit: VISITS_SHOWN } });
  const ofStore = "storeId" in of;

  return (
    <QueryView query={query} skeleton={<SkeletonBlock height={80} />}>
      {({ items }) => (
        <ListGroup title={t("recent.title")}>
          {items.length === 0 && <ListRow icon="calendar-blank-outline" title={t("recent.none")} />}
          {items.map((visit) => (
            <ListRow
              key={visit.id}
              title={ofStore ? visit.promoterName : visit.storeName}
              subtitle={ofStore ? undefined : visit.storeAddress}
              detail={format.nearDay(visit.date)}
              trailing={<VisitPill status={visit.status} />}
              onPress={() => navigation.navigate("VisitDetailScreen", { visitId: visit.id })}
            />
          ))}
          {items.length > 0 &&
            LINKS.map(({ screen, icon, title }) => (
              <ListRow
                key={screen}
                icon={icon}
                title={t(title)}
                onPress={() => navigation.navigate(screen, { ...of, ...periodWith(items, today) })}
              />
            ))}
        </ListGroup>
      )}
    </QueryView>
  );
}
