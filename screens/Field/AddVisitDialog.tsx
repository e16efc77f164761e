import { LIMITS } from "@shelftrail/domain/limits";
import { useMemo, useState } from "react";
import { CheckboxField, Dialog, FieldFrame } from "../../components";
import { useSession, useTexts } from "../../hooks";
import type { ShownStore, ShownTemplate } from "../../services/outbox/format";
import { unplannedStop } from "../../services/outbox/stop";
import { useCheckIn } from "./useCheckIn";

interface Props {
  store: ShownStore;
  /** The tasks that the promoter has had at this store. */
  templates: ShownTemplate[];
  today: string;
  onCheckedIn(visitId: string): void;
  onClose(): void;
}

export default function AddVisitDialog({ store, templates, today, onCheckedIn, onClose }: Props) {
  const t = useTexts("field");
  const promoterId = useSession().user.id;
  const [tasks, setTasks] = useState(templates.slice(0, LIMITS.templatesPerStop));
  const stop = useMemo(
    () => unplannedStop(store, tasks, { promoterId, date: today }),
    [store, tasks, promoterId, today],
  );
  const checkIn = useCheckIn(stop, today, () => onCheckedIn(stop.visit.id));

  return (
    <Dialog title={store.name} message={t("add.hint")} action={checkIn.action} onClose={onClose}>
      {templates.length > 0 && (
        <FieldFrame label={t("visit.tasks")}>
          {templates.map((template) => {
            const others = tasks.filter(({ id }) => id !== template.id);
            return (
              <CheckboxField
                key={template.id}
                label={template.name}
                hint={template.brand ?? undefined}
                value={others.length < tasks.length}
                disabled={checkIn.action.busy || others.length === LIMITS.templatesPerStop}
                onChange={(ticked) => setTasks(ticked ? [...others, template] : others)}
              />
            );
          })}
        </FieldFrame>
      )}
      {checkIn.dialog}
    </Dialog>
  );
}
