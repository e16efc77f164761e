import { listAbsences } from "@shelftrail/domain/api/absences";
import { ActionMenu, Button, ListGroup, ListRow, QueryView } from "../../components";
import { usePagedQuery, useTexts } from "../../hooks";
import { useAbsences } from "./useAbsences";

const PAGE_SIZE = 20;

/** Present and coming absences. */
export default function AbsenceList() {
  const t = useTexts("week");
  const query = usePagedQuery(listAbsences, { query: { limit: PAGE_SIZE } });
  const { detailOf, change, callOff } = useAbsences();

  return (
    <QueryView query={query}>
      {() => (
        <ListGroup title={t("absence.list")}>
          {query.items.length === 0 && (
            <ListRow icon="account-check-outline" title={t("absence.none")} />
          )}
          {query.items.map((absence) => (
            <ListRow
              key={absence.id}
              title={absence.promoterName}
              detail={detailOf(absence)}
              trailing={
                <ActionMenu
                  label={`${t("common:moreActions")}: ${absence.promoterName}`}
                  actions={[change(absence), callOff(absence)]}
                />
              }
            />
          ))}
          {query.hasNextPage && (
            <Button
              variant="text"
              label={t("common:list.more")}
              busy={query.isFetchingNextPage}
              onPress={query.fetchNextPage}
            />
          )}
        </ListGroup>
      )}
    </QueryView>
  );
}
