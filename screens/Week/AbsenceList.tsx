import { deleteAbsence, listAbsences, type Absence } from "@shelftrail/domain/api/absences";
import { ActionMenu, Button, ListGroup, ListRow, QueryView } from "../../components";
import { useApiMutation, useConfirm, useFormat, usePagedQuery, useTexts } from "../../hooks";

const PAGE_SIZE = 20;

/** Present and coming absences. `onCover` is asked to find someone for one that has no cover. */
export default function AbsenceList({ onCover }: { onCover(absence: Absence): void }) {
  const t = useTexts("week");
  const format = useFormat();
  const confirm = useConfirm();
  const query = usePagedQuery(listAbsences, { query: { limit: PAGE_SIZE } });
  const removal = useApiMutation(deleteAbsence, { success: t("absence.calledOff") });

  async function callOff({ id, promoterName: name }: Absence) {
    const agreed = await confirm({
      title: t("absence.callOffQuestion", { name }),
      message: t("absence.callOffHint"),
      confirmLabel: t("absence.callOff"),
      danger: true,
    });
    if (agreed) removal.mutate({ params: { id } });
  }

  const detailOf = ({ from, to, coverName: name }: Absence) =>
    `${format.dayRange(from, to)} · ${name ? t("absence.coveredBy", { name }) : t("trouble.uncovered")}`;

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
                  actions={[
                    !absence.coverId && {
                      label: t("absence.findCover"),
                      icon: "account-search-outline",
                      onPress: () => onCover(absence),
                    },
                    {
                      label: t("absence.callOff"),
                      icon: "close",
                      danger: true,
                      onPress: () => callOff(absence),
                    },
                  ]}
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
