import { useLinkTo } from "@react-navigation/native";
import { registerDevice } from "@shelftrail/domain/api/accounts";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";
import { useServices } from "../../hooks";

/** Tells the server where to push, and opens the screen that a tapped notice names. */
export default function PushLink() {
  const { api, online, push, queries } = useServices();
  const linkTo = useLinkTo();
  const open = useEffectEvent((path: string) => {
    void queries.invalidate();
    linkTo(path.replace(/^\/*/, "/"));
  });
  useEffect(() => push?.onTap((path) => open(path)), [push]);
  useEffect(() => push?.onArrival(() => void queries.invalidate()), [push, queries]);

  useEffect(() => {
    let wanted = true;
    async function register(mayAsk = false) {
      if (!wanted) return;
      wanted = false;
      try {
        const token = await push?.token(mayAsk);
        if (token) await api.call(registerDevice, { body: { token } });
        wanted = !token;
      } catch {
        wanted = true;
      }
    }
    void register(true);
    const stopOnline = online.subscribe((isOnline) => isOnline && register());
    const foreground = AppState.addEventListener(
      "change",
      (state) => state === "active" && register(),
    );
    return () => {
      stopOnline();
      foreground.remove();
    };
  }, [api, online, push]);

  return null;
}
