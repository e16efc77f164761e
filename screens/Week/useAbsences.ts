import { deleteAbsence, type Absence } from "@shelftrail/domain/api/absences";
import type { Action } from "../../components";
import { useApiMutation, useConfirm, useFormat, useTexts } from "../../hooks";

/** How an absence reads, and what can be done about it. `onCover` is to find someone for one. */
export function useAbsences(onCover: (absence: Absence) => void, onCalledOff?: () => void) {
  const t = useTexts("week");
  const format = useFormat();
  const confirm = useConfirm();
  const removal = useApiMutation(deleteAbsence, {
    success: t("absence.calledOff"),
    onSuccess: onCalledOff,
  });

  async function callOff({ id, promoterName: name }: Absence) {
    const agreed = await confirm({
      title: t("absence.callOffQuestion", { name }),
      message: t("absence.callOffHint"),
      confirmLabel: t("absence.callOff"),
      danger: true,
    });
    if (agreed) removal.mutate({ params: { id } });
  }

  return {
    detailOf: ({ from, to, coverName: name }: Absence) =>
      `${format.dayRange(from, to)} · ${name ? t("absence.coveredBy", { name }) : t("trouble.uncovered")}`,
    cover: (absence: Absence): Action | false =>
      !absence.coverId && {
        label: t("absence.findCover"),
        icon: "account-search-outline",
        onPress: () => onCover(absence),
      },
    callOff: (absence: Absence): Action => ({
      label: t("absence.callOff"),
      icon: "close",
      danger: true,
      onPress: () => callOff(absence),
    }),
  };
}
