import { placeOf } from "@shelftrail/domain/rules/flags";
import { useEffect, useRef, useState } from "react";
import { errorMessage, toast, type Action } from "../../components";
import { useConfirm, useFormat, useServices, useTexts } from "../../hooks";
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
  const confirm = useConfirm();
  const format = useFormat();
  const outbox = useOutbox();
  const readAgenda = useAgendaReader();
  const [locating, setLocating] = useState(false);
  const [obstacle, setObstacle] = useState<PositionResult>();
  // Finding a position takes long enough to think better of it and leave.
  const isLeft = useRef(false);
  useEffect(() => {
    isLeft.current = false;
    return () => void (isLeft.current = true);
  }, []);

  /** Asks when the phone is beyond the radius for certain, since that is most often a slip. */
  function isMeant(fix: Fix) {
    const { store } = stop;
    const place = placeOf(fix, store);
    if (!place?.clearlyOutside || !store.pinConfirmed) return true;
    return confirm({
      title: t("checkIn.far.title", { distance: format.metres(place.distM) }),
      message: t("checkIn.far.message", { store: store.name }),
      confirmLabel: t("checkIn.anyway"),
    });
  }

  async function record(fix: Fix | null) {
    setObstacle(undefined);
    if (fix && !(await isMeant(fix))) return;
    await outbox
      .checkIn(stop, fix, () => stopInTheWay(stop, readAgenda(), today) !== undefined)
      .then(onCheckedIn, (error) => toast.error(errorMessage(error)));
  }

  async function start() {
    setObstacle(undefined);
    setLocating(true);
    const result = await position.locate(stop.store);
    if (isLeft.current) return;
    setLocating(false);
    if (result.status === "found" && !result.approximate) await record(result.fix);
    else setObstacle(result);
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
