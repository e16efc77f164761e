import { useNavigation } from "@react-navigation/native";
import { listVisits } from "@shelftrail/domain/api/history";
import { ListGroup, ListRow, QueryView, VisitPill } from "../../components";
import { useApiQuery, useFormat, useTexts, useToday } from "../../hooks";

const VISITS_SHOWN = 5;

export default function StoreHistory({ storeId }: { storeId: string }) {
  const t = useTexts("stores");
  const format = useFormat();
  const navigation = useNavigation();
  const query = useApiQuery(listVisits, {
    query: { storeId, to: useToday(), limit: VISITS_SHOWN },
  });

  return (
    <QueryView query={query}>
      {({ items }) => (
        <ListGroup title={t("history.title")}>
          {items.length === 0 && (
            <ListRow icon="calendar-blank-outline" title={t("history.none")} />
          )}
          {items.map((visit) => (
            <ListRow
              key={visit.id}
              title={format.nearDay(visit.date)}
              detail={visit.promoterName}
              trailing={<VisitPill status={visit.status} />}
              onPress={() => navigation.navigate("VisitDetailScreen", { visitId: visit.id })}
            />
          ))}
          {items.length > 0 && (
            <ListRow
              icon="history"
              title={t("history.all")}
              onPress={() => navigation.navigate("VisitHistoryScreen", { storeId })}
            />
          )}
          {items.length > 0 && (
            <ListRow
              icon="image-multiple-outline"
              title={t("common:sections.photos")}
              onPress={() => navigation.navigate("PhotoGalleryScreen", { storeId })}
            />
          )}
        </ListGroup>
      )}
    </QueryView>
  );
}
