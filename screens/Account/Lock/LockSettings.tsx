import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { Button, Card, Dialog, errorMessage, SwitchField, toast } from "../../../components";
import { spacing } from "../../../constants/theme";
import { useServices, useTexts } from "../../../hooks";
import { useLock } from "../../../hooks/useLock";
import { GRACE_MINUTES } from "../../../services/lockService";
import { PinPad } from "./PinPad";
import { usePinCheck } from "./usePinCheck";

type Step =
  { ask: "enter"; to: "turnOff" | "change" } | { ask: "choose" } | { ask: "repeat"; pin: string };

export default function LockSettings() {
  const t = useTexts("account");
  const { lock, biometrics } = useServices();
  const state = useLock();
  const [step, setStep] = useState<Step>();
  const canScan = useQuery({ queryKey: ["biometrics"], queryFn: biometrics.isReady }).data;

  const checkPin = usePinCheck(async () => {
    if (step?.ask === "enter" && step.to === "change") return setStep({ ask: "choose" });
    await lock.turnOff();
    setStep(undefined);
  });

  async function takeNewPin(pin: string) {
    if (step?.ask !== "repeat") {
      setStep({ ask: "repeat", pin });
    } else if (pin === step.pin) {
      await lock.setPin(pin);
      setStep(undefined);
      toast.success(t("lock.saved"));
    } else {
      setStep({ ask: "choose" });
      return t("lock.mismatch");
    }
  }

  return (
    <Card gap={spacing.sm}>
      <SwitchField
        label={t("lock.title")}
        hint={t("lock.hint", { minutes: GRACE_MINUTES })}
        value={state.enabled}
        onChange={(on) => setStep(on ? { ask: "choose" } : { ask: "enter", to: "turnOff" })}
      />
      {state.enabled && canScan && (
        <SwitchField
          label={t("lock.biometrics")}
          value={state.biometrics}
          onChange={(on) =>
            lock.allowBiometrics(on).catch((error) => toast.error(errorMessage(error)))
          }
        />
      )}
      {state.enabled && (
        <Button
          variant="outlined"
          compact
          label={t("lock.changePin")}
          onPress={() => setStep({ ask: "enter", to: "change" })}
        />
      )}
      {step && (
        <Dialog title={t("lock.title")} onClose={() => setStep(undefined)}>
          <PinPad
            prompt={t(`lock.${step.ask}`)}
            onEnter={step.ask === "enter" ? checkPin : takeNewPin}
          />
        </Dialog>
      )}
    </Card>
  );
}
