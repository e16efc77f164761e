import { stopPlan } from "@shelftrail/domain/api/routes";
import { Dialog, NumberField, SegmentedField } from "../../components";
import { Controller } from "react-hook-form";
import TemplatePicker from "../../components/TemplatePicker";
import { useApiForm, useTexts } from "../../hooks";
import type { Tasks } from "./planForm";

const tasksSchema = stopPlan.pick({ templateIds: true, plannedMin: true });
const USUAL_MINUTES = [15, 30, 45, 60, 90].map((value) => ({ value, label: String(value) }));

interface Props {
  title: string;
  message?: string;
  tasks: Tasks;
  onApply(tasks: Tasks): void;
  onClose(): void;
}

export default function TasksDialog({
  tasks: { templateIds, plannedMin },
  onApply,
  ...dialog
}: Props) {
  const t = useTexts("routes");
  const { control, submit, formState } = useApiForm(tasksSchema, {
    defaultValues: { templateIds, plannedMin },
    guard: false,
    onSubmit(tasks) {
      onApply(tasks);
      dialog.onClose();
    },
  });
  return (
    <Dialog
      {...dialog}
      edited={formState.isDirty}
      action={{ label: t("tasks.apply"), onPress: submit }}
    >
      <Controller
        control={control}
        name="templateIds"
        render={({ field, fieldState }) => (
          <TemplatePicker
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <NumberField
        whole
        control={control}
        name="plannedMin"
        label={t("tasks.minutes")}
        unit="min"
        onSubmitEditing={submit}
      />
      <SegmentedField
        hideLabel
        control={control}
        name="plannedMin"
        label={t("tasks.usualMinutes")}
        options={USUAL_MINUTES}
      />
    </Dialog>
  );
}
