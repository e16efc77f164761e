import { Dialog } from "../../components";
import { useApiForm, useTexts } from "../../hooks";
import type { FormStop } from "./planForm";
import { RemarkFields, TaskFields, taskFields, type TaskValues } from "./TaskFields";

interface Props {
  stop: FormStop;
  /** A note and "Do next" are for one day, so a repeating day has none. */
  withRemarks: boolean;
  onApply(values: TaskValues): void;
  onClose(): void;
}

export default function TasksDialog({ stop, withRemarks, onApply, onClose }: Props) {
  const t = useTexts("routes");
  const { store, templateIds, plannedMin, note, doNext = false } = stop;
  const { control, submit, formState } = useApiForm(taskFields, {
    defaultValues: { templateIds, plannedMin, note: note ?? "", doNext },
    guard: false,
    onSubmit(values) {
      onApply(values);
      onClose();
    },
  });
  return (
    <Dialog
      title={store.name}
      message={store.address}
      onClose={onClose}
      edited={formState.isDirty}
      action={{ label: t("tasks.apply"), onPress: submit }}
    >
      <TaskFields control={control} onSubmit={submit} />
      {withRemarks && <RemarkFields control={control} />}
    </Dialog>
  );
}
