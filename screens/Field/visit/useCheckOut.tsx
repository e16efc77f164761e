import { Problem } from "@shelftrail/domain/problem";
import type { StepRef } from "@shelftrail/domain/rules/steps";
import { asksWhenLeft } from "@shelftrail/domain/rules/visitTime";
import { useState } from "react";
import { Keyboard } from "react-native";
import { errorMessage, type Action } from "../../../components";
import { useTexts } from "../../../hooks";
import { useOutbox } from "../../../hooks/useOutbox";
import type { Stop } from "../../../services/outbox/stop";
import { useJustShown } from "../doubleTap";
import { useProductCounts } from "../products/kept";
import LeftAtDialog, { type Departure } from "./LeftAtDialog";
import { useLeaving } from "./useLeaving";

const missingIn = (error: unknown) =>
  (error instanceof Problem && (error.details?.missing as StepRef[])) || [];

/** The "Check out" button, and the dialog that asks when a forgotten visit ended. */
export function useCheckOut(stop: Stop, onMissing: (step: StepRef) => void) {
  const t = useTexts("field");
  const outbox = useOutbox();
  const productCounts = useProductCounts(stop);
  const leave = useLeaving(stop, t("visit.checkedOutOf", { store: stop.store.name }));
  const [busy, setBusy] = useState(false);
  const [asking, setAsking] = useState(false);
  const [refusal, setRefusal] = useState<unknown>();
  const blocking = missingIn(refusal).length > 0;

  async function attempt(work: () => Promise<void>) {
    setBusy(true);
    await work().catch((error: unknown) => {
      setRefusal(error);
      setAsking(false);
      missingIn(error).slice(0, 1).forEach(onMissing);
    });
    setBusy(false);
  }

  const record = ({ leftAt, isNow }: Departure = {}) =>
    leave((position) => outbox.checkOut(stop, { position, leftAt, productCounts }), isNow);

  async function start() {
    Keyboard.dismiss();
    await outbox.readyToCheckOut(stop, productCounts);
    if (asksWhenLeft(stop.visit, Date.now())) setAsking(true);
    else await record();
  }

  const action: Action = {
    label: t("visit.checkOut"),
    icon: "logout",
    busy,
    disabled: useJustShown(),
    onPress: () => attempt(start),
  };
  const dialog = asking && stop.visit.checkInAt && (
    <LeftAtDialog
      checkInAt={stop.visit.checkInAt}
      busy={busy}
      onAnswer={(departure) => attempt(() => record(departure))}
      onClose={() => setAsking(false)}
    />
  );
  // Open steps say so themselves: a pinned note would take the room in which to answer them.
  const failure = refusal && !blocking ? errorMessage(refusal) : undefined;
  return { action, dialog, blocking, failure };
}
