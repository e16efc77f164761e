import { hasWork } from "@shelftrail/domain/rules/tasks";
import { useState } from "react";
import type { Action } from "../../../components";
import { useTexts } from "../../../hooks";
import { useOutbox } from "../../../hooks/useOutbox";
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

  const action: Action = {
    label: t("skip.action"),
    icon: "debug-step-over",
    onPress: () => setAsking(true),
  };
  const dialog = (
    <ExcuseDialog
      visible={asking}
      title={t("skip.title")}
      message={t(hasWork(stop.visit) ? "skip.keepsAnswers" : "skip.message")}
      confirmLabel={action.label}
      onSubmit={skip}
      onClose={() => setAsking(false)}
    />
  );
  return { action, dialog };
}
