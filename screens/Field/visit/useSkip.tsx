import { hasWork, isComplete, taskOf } from "@shelftrail/domain/rules/tasks";
import { useState } from "react";
import type { Action } from "../../../components";
import { useTexts } from "../../../hooks";
import { useOutbox } from "../../../hooks/useOutbox";
import type { ShownTemplate } from "../../../services/outbox/format";
import type { Stop } from "../../../services/outbox/stop";
import { useProductCounts } from "../products/kept";
import ExcuseDialog, { type Excuse } from "./ExcuseDialog";
import { useLeaving } from "./useLeaving";

/** The "Skip stop" button of a stop, and the dialog that asks why. */
export function useSkip(stop: Stop) {
  const t = useTexts("field");
  const outbox = useOutbox();
  const productCounts = useProductCounts(stop);
  const leave = useLeaving(stop, t("skip.done", { store: stop.store.name }));
  const [asking, setAsking] = useState(false);

  const skip = ({ reason, ...backing }: Excuse) =>
    leave((position) => outbox.skip(stop, reason, { ...backing, position, productCounts }));

  function warning() {
    const { visit, templates } = stop;
    const isFinished = (template: ShownTemplate) =>
      taskOf(visit, template).outcome !== "not_done" && isComplete(visit, template, productCounts);
    // A skipped visit earns nothing, whatever was done at it.
    if (templates.length > 1 && templates.some(isFinished)) return "partlyDone";
    return hasWork(visit) ? "keepsAnswers" : "message";
  }

  const action: Action = {
    label: t("skip.action"),
    icon: "debug-step-over",
    onPress: () => setAsking(true),
  };
  const dialog = (
    <ExcuseDialog
      visible={asking}
      title={t("skip.title")}
      message={t(`skip.${warning()}`)}
      confirmLabel={action.label}
      onSubmit={skip}
      onClose={() => setAsking(false)}
    />
  );
  return { action, dialog };
}
