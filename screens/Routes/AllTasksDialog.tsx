import { LONGEST_VISIT_MIN } from "@shelftrail/domain/api/routes";
import { joinedWork, type Work } from "@shelftrail/domain/rules/routePlan";
import { useState } from "react";
import { z } from "zod";
import { Dialog, SegmentedField } from "../../components";
import { useApiForm, useTexts } from "../../hooks";
import { TaskFields, taskFields } from "./TaskFields";

const MODES = ["add", "replace"] as const;
type Mode = (typeof MODES)[number];

const addedTasks = taskFields.extend({
  templateIds: taskFields.shape.templateIds.min(1),
  plannedMin: z.int().min(0).max(LONGEST_VISIT_MIN),
});

/** A stop that has these tasks already gains no minutes for them. */
const withAdded = (own: Work, added: Work) =>
  added.templateIds.every((id) => own.templateIds.includes(id)) ? own : joinedWork(own, added);

interface Props {
  /** What most stops have. */
  usual: Work;
  /** Opens on adding, since replacing could lose tasks. */
  addsFirst: boolean;
  onApply(change: (own: Work) => Work): void;
  onClose(): void;
}

export default function AllTasksDialog({ usual, addsFirst, onApply, onClose }: Props) {
  const t = useTexts("routes");
  const [mode, setMode] = useState<Mode>(addsFirst ? "add" : "replace");
  const startOf = (chosen: Mode) =>
    chosen === "add" ? { templateIds: [], plannedMin: 15 } : usual;
  const { control, submit, reset, formState } = useApiForm(
    mode === "add" ? addedTasks : taskFields,
    {
      defaultValues: startOf(mode),
      guard: false,
      onSubmit(work) {
        onApply((own) => (mode === "add" ? withAdded(own, work) : work));
        onClose();
      },
    },
  );

  return (
    <Dialog
      title={t("tasks.allTitle")}
      onClose={onClose}
      edited={formState.isDirty}
      action={{ label: t("tasks.apply"), onPress: submit }}
    >
      <SegmentedField
        hideLabel
        label={t("tasks.mode")}
        hint={t(`tasks.${mode}Hint`)}
        value={mode}
        options={MODES.map((value) => ({ value, label: t(`tasks.${value}`) }))}
        onChange={(chosen) => {
          setMode(chosen);
          reset(startOf(chosen));
        }}
      />
      <TaskFields control={control} adding={mode === "add"} onSubmit={submit} />
    </Dialog>
  );
}
