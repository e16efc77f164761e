import { useState } from "react";
import { errorMessage, toast, type Action } from "../../components";
import { useServices, useTexts } from "../../hooks";
import { useAgendaReader } from "../../hooks/useAgenda";
import { useOutbox } from "../../hooks/useOutbox";
import { stopInTheWay } from "../../services/outbox/agenda";
import type { Stop } from "../../services/outbox/stop";
import type { Fix, PositionResult } from "../../services/position";
import PositionDialog from "./PositionDialog";

/** The "Check in" button of a stop, and the dialog that explains why no good position came. */
export function useCheckIn(stop: Stop, today: string, onCheckedIn?: () => void) {
  const t = useTexts("field");
  const { position } = useServices();
  const outbox = useOutbox();
  const readAgenda = useAgendaReader();
  const [locating, setLocating] = useState(false);
  const [obstacle, setObstacle] = useState<PositionResult>();

  function record(fix: Fix | null) {
    setObstacle(undefined);
    return outbox
      .checkIn(stop, fix, () => stopInTheWay(stop, readAgenda(), today) !== undefined)
      .then(onCheckedIn, (error) => toast.error(errorMessage(error)));
  }

  async function start() {
    setObstacle(undefined);
    setLocating(true);
    const result = await position.locate(stop.store);
    if (result.status === "found" && !result.approximate) await record(result.fix);
    else setObstacle(result);
    setLocating(false);
  }

  const action: Action = {
    label: t(locating ? "checkIn.locating" : "checkIn.action"),
    icon: "map-marker-check-outline",
    busy: locating,
    onPress: start,
  };
  const dialog = obstacle && (
    <PositionDialog
      result={obstacle}
      onRetry={start}
      onAccept={record}
      onClose={() => setObstacle(undefined)}
    />
  );
  return { action, dialog };
}
