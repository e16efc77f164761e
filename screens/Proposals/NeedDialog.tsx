import { need } from "@shelftrail/domain/api/proposals";
import { useController } from "react-hook-form";
import type { z } from "zod";
import { Dialog, NumberField } from "../../components";
import TemplatePicker from "../../components/TemplatePicker";
import { useApiForm, useTexts } from "../../hooks";
import type { NamedNeed } from "./types";

const terms = need.omit({ storeId: true });

interface Props {
  /** One store, or several that are to be alike. */
  needs: NamedNeed[];
  onSave(chosen: z.output<typeof terms>): void;
  onRemove(): void;
  onClose(): void;
}

export default function NeedDialog({ needs, onSave, onRemove, onClose }: Props) {
  const t = useTexts("proposals");
  const { name, address, times, plannedMin, templateIds } = needs[0];
  const { control, submit, formState } = useApiForm(terms, {
    defaultValues: { times, plannedMin, templateIds },
    onSubmit: onSave,
    guard: false,
  });
  const { field, fieldState } = useController({ control, name: "templateIds" });

  return (
    <Dialog
      title={needs.length === 1 ? name : t("common:stores", { count: needs.length })}
      message={needs.length === 1 ? address : t("needs.alike")}
      onClose={onClose}
      edited={formState.isDirty}
      action={{ label: t("common:done"), onPress: submit }}
      secondAction={{ label: t("common:remove"), onPress: onRemove, danger: true }}
    >
      <NumberField
        whole
        control={control}
        name="times"
        label={t("needs.times")}
        hint={t("needs.timesHint")}
      />
      <NumberField
        whole
        control={control}
        name="plannedMin"
        label={t("needs.minutes")}
        unit="min"
      />
      <TemplatePicker
        value={field.value ?? []}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </Dialog>
  );
}
