import { listAbsences } from "@shelftrail/domain/api/absences";
import { AppText, Dialog, QueryView, SkeletonBlock } from "../../components";
import { useTexts, useWholeList } from "../../hooks";
import { absenceOn, type BoardCell } from "./dayMarks";
import { useAbsences } from "./useAbsences";

export default function AbsenceDialog({ row, date, onClose }: BoardCell & { onClose(): void }) {
  const t = useTexts("week");
  const query = useWholeList(listAbsences, { query: { promoterId: row.id } });
  const absence = absenceOn(query.data ?? [], date);
  const { detailOf, change, callOff } = useAbsences(onClose);

  return (
    <Dialog
      title={t("absence.of", { name: row.name })}
      onClose={onClose}
      action={absence ? change(absence) : { label: t("common:done"), onPress: onClose }}
      secondAction={absence ? callOff(absence) : false}
    >
      <QueryView query={query} skeleton={<SkeletonBlock height={22} width="70%" />}>
        {() => <AppText>{absence ? detailOf(absence) : t("absence.calledOff")}</AppText>}
      </QueryView>
    </Dialog>
  );
}
