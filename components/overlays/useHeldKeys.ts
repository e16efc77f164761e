import { useEffect, useEffectEvent, useState, type RefObject } from "react";
import { BackHandler, TextInput, type View } from "react-native";

export interface Hold {
  body: RefObject<View | null>;
  covered: boolean;
  onClose(): void;
}

/** Takes the keyboard from the field beneath a layer, and has Android's Back close the layer. */
export function useHeldKeys({ covered, onClose }: Hold) {
  const [beneath] = useState(TextInput.State.currentlyFocusedInput);
  useEffect(() => beneath?.blur(), [beneath]);

  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (covered) return;
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      close();
      return true;
    });
    return () => back.remove();
  }, [covered]);
}
