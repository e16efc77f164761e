import { useNavigation } from "@react-navigation/native";
import { deleteAbsence, type Absence } from "@shelftrail/domain/api/absences";
import type { Action } from "../../components";
import { useApiMutation, useConfirm, useFormat, useTexts } from "../../hooks";

/** How an absence reads, and what can be done about it. `onDone` follows either. */
export function useAbsences(onDone?: () => void) {
  const navigation = useNavigation();
  const t = useTexts("week");
  const format = useFormat();
  const confirm = useConfirm();
  const removal = useApiMutation(deleteAbsence, {
    success: t("absence.calledOff"),
    onSuccess: onDone,
  });

  async function callOff({ id, version, promoterName: name }: Absence) {
    const agreed = await confirm({
      title: t("absence.callOffQuestion", { name }),
      message: t("absence.callOffHint"),
      confirmLabel: t("absence.callOff"),
      danger: true,
    });
    if (agreed) removal.mutate({ params: { id }, query: { version } });
  }

  return {
    detailOf: ({ from, to, coverName: name }: Absence) =>
      `${format.dayRange(from, to)} · ${name ? t("absence.coveredBy", { name }) : t("absence.noSingleCover")}`,
    change: ({ id }: Absence): Action => ({
      label: t("absence.change"),
      icon: "pencil-outline",
      onPress() {
        onDone?.();
        navigation.navigate("AbsenceScreen", { absenceId: id });
      },
    }),
    callOff: (absence: Absence): Action => ({
      label: t("absence.callOff"),
      icon: "close",
      danger: true,
      onPress: () => callOff(absence),
    }),
  };
}
