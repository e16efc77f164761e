import { useState } from "react";
import type { Action } from "../../../components";
import { useTexts } from "../../../hooks";
import type { Stop } from "../../../services/outbox/stop";
import SkipDialog from "./SkipDialog";

/** The "Skip stop" button of a stop, and the dialog that asks why. */
export function useSkip(stop: Stop) {
  const t = useTexts("field");
  const [asking, setAsking] = useState(false);
  const action: Action = {
    label: t("skip.action"),
    icon: "debug-step-over",
    onPress: () => setAsking(true),
  };
  return {
    action,
    dialog: <SkipDialog stop={stop} visible={asking} onClose={() => setAsking(false)} />,
  };
}
