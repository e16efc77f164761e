import { deleteSchedule, type Schedule } from "@shelftrail/domain/api/schedules";
import { useApiMutation, useConfirm, useFormat, useTexts } from "../../hooks";

/** Gives a function that asks, then ends a repeating day and removes its untouched drafts. */
export function useStopRepeating(onStopped?: () => void) {
  const t = useTexts("week");
  const format = useFormat();
  const confirm = useConfirm();
  const removal = useApiMutation(deleteSchedule, {
    success: t("schedules.stopped"),
    onSuccess: onStopped,
  });

  return async ({ id, version, promoterName, weekday }: Schedule) => {
    const agreed = await confirm({
      title: t("schedules.stopQuestion"),
      message: `${promoterName}, ${format.weekday(weekday)}. ${t("schedules.stopHint")}`,
      confirmLabel: t("schedules.stop"),
      danger: true,
    });
    if (agreed) removal.mutate({ params: { id }, query: { removeDrafts: true, version } });
  };
}
