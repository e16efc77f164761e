import { NOTE_LENGTH, stopPlan, stopRemarks } from "@shelftrail/domain/api/routes";
import { Controller, type Control } from "react-hook-form";
import type { z } from "zod";
import { CheckboxField, NumberField, SegmentedField, TextField } from "../../components";
import TemplatePicker from "../../components/TemplatePicker";
import { useTexts } from "../../hooks";

export const taskFields = stopPlan.omit({ storeId: true }).extend(stopRemarks.shape);
export type TaskValues = z.infer<typeof taskFields>;

const minuteOptions = (values: number[]) =>
  values.map((value) => ({ value, label: String(value) }));

interface Props {
  control: Control<TaskValues>;
  /** The minutes come on top of those that a stop has. */
  adding?: boolean;
  onSubmit?(): void;
}

export function TaskFields({ control, adding, onSubmit }: Props) {
  const t = useTexts("routes");
  return (
    <>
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
        label={t(adding ? "tasks.extraMinutes" : "tasks.minutes")}
        unit="min"
        onSubmitEditing={onSubmit}
      />
      <SegmentedField
        hideLabel
        control={control}
        name="plannedMin"
        label={t("tasks.usualMinutes")}
        options={minuteOptions(adding ? [0, 15, 30, 45, 60] : [15, 30, 45, 60, 90])}
      />
    </>
  );
}

export function RemarkFields({ control }: Pick<Props, "control">) {
  const t = useTexts("routes");
  return (
    <>
      <TextField
        optional
        multiline
        control={control}
        name="note"
        label={t("remarks.note")}
        maxLength={NOTE_LENGTH}
      />
      <CheckboxField
        control={control}
        name="doNext"
        label={t("remarks.doNext")}
        hint={t("remarks.doNextHint")}
      />
    </>
  );
}
