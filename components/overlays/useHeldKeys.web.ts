import { useEffect, useEffectEvent, useState } from "react";
import type { Hold } from "./useHeldKeys";

const ARROWS: Partial<Record<string, number>> = { ArrowDown: 1, ArrowUp: -1 };

const controlsIn = (layer: HTMLElement) =>
  [...layer.querySelectorAll<HTMLElement>("a, button, input, select, textarea, [tabindex]")].filter(
    (each) => each.tabIndex >= 0 && !each.matches(":disabled") && each.offsetHeight > 0,
  );

/** Tab goes round within a layer, and so do a menu's arrow keys. */
function goRound(layer: HTMLElement, event: KeyboardEvent) {
  const isTab = event.key === "Tab";
  const step = isTab ? (event.shiftKey ? -1 : 1) : layer.role === "menu" && ARROWS[event.key];
  if (!step) return;
  const controls = controlsIn(layer);
  const next = controls.findIndex((each) => each === document.activeElement) + step;
  if (isTab && next !== -1 && next !== controls.length) return;
  event.preventDefault();
  controls.at(next % controls.length)?.focus();
}

/** Only another layer, which is opening above this one, may take the focus. */
function fetchBack(layer: HTMLElement, { relatedTarget: left }: FocusEvent) {
  if (document.activeElement?.closest("[role=dialog], [role=menu]")) return;
  const controls = controlsIn(layer);
  (controls.find((each) => each === left) ?? controls[0])?.focus({ preventScroll: true });
}

/** Keeps the focus in a layer, has Escape close it, and then gives the focus back. */
export function useHeldKeys({ body, covered, onClose }: Hold) {
  const [before] = useState(document.activeElement);
  useEffect(() => {
    // A menu that opened this layer is gone, and has just given the focus back to its button.
    const opener = before?.isConnected ? before : document.activeElement;
    return () => {
      if (document.activeElement === document.body && opener instanceof HTMLElement) opener.focus();
    };
  }, [before]);

  const close = useEffectEvent(onClose);
  useEffect(() => {
    const layer: unknown = body.current;
    if (covered || !(layer instanceof HTMLElement)) return;
    if (!layer.contains(document.activeElement))
      controlsIn(layer)[0]?.focus({ preventScroll: true });
    const ending = new AbortController();
    const { signal } = ending;
    document.addEventListener("focusin", (event) => fetchBack(layer, event), { signal });
    // A text field keeps its key presses from bubbling.
    document.addEventListener("keydown", (event) => goRound(layer, event), {
      capture: true,
      signal,
    });
    document.addEventListener("keyup", ({ key }) => key === "Escape" && close(), { signal });
    return () => ending.abort();
  }, [body, covered]);
}
