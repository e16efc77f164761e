import { toast } from "../../../components";
import { useServices, useTexts } from "../../../hooks";

/** Gives a `PinPad` its `onEnter`: the right PIN runs `then`, and a wrong one is counted. */
export function usePinCheck(then: () => unknown) {
  const t = useTexts("account");
  const { lock } = useServices();
  return async (pin: string) => {
    const verdict = await lock.check(pin);
    if (verdict === true) await then();
    else if (verdict === 0) toast.error(t("lock.lockedOut"));
    else return t("lock.wrong", { count: verdict });
  };
}
