import type { Visit } from "@shelftrail/domain/api/visits";
import { correctMinutes } from "@shelftrail/domain/api/visitsReview";
import { Dialog, NumberField, TextField } from "../../components";
import { useApiForm, useApiMutation, useTexts } from "../../hooks";

export default function MinutesDialog({ visit, onClose }: { visit: Visit; onClose(): void }) {
  const t = useTexts("reports");
  const correct = useApiMutation(correctMinutes, {
    success: t("common:saved"),
    onSuccess: onClose,
  });
  const form = useApiForm(correctMinutes.body, {
    defaultValues: { minutes: visit.minutesInStore, note: "" },
    onSubmit: (body) => correct.mutateAsync({ params: { id: visit.id }, body }),
  });
  return (
    <Dialog
      title={t("decide.minutes")}
      message={t("decide.minutes_means")}
      onClose={onClose}
      edited={form.formState.isDirty}
      failure={form.failure}
      action={{ label: t("common:save"), onPress: form.submit, busy: form.saving }}
    >
      <NumberField
        control={form.control}
        name="minutes"
        optional
        label={t("decide.minutesLabel")}
        hint={t("decide.minutesHint")}
      />
      <TextField
        control={form.control}
        name="note"
        multiline
        label={t("exceptions.note")}
        hint={t("decide.noteHint")}
      />
    </Dialog>
  );
}
