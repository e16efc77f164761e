import { useEffect, useEffectEvent, useRef } from "react";
import { Platform, type View } from "react-native";
import type { Pixel } from "./camera";

const WHEEL_PER_LEVEL = 150;

/**
 * A ref for the view that the wheel zooms. Unless it `fills` its place, the wheel scrolls the page
 * and zooms only with Ctrl or Command, which is also how a browser reports a touchpad's pinch.
 */
export function useWheelZoom(
  fills: boolean | undefined,
  zoom: (levels: number, focus: Pixel) => void,
) {
  const view = useRef<View & HTMLElement>(null);
  const turn = useEffectEvent((event: WheelEvent, { left, top }: DOMRect) => {
    if (!fills && !event.ctrlKey && !event.metaKey) return;
    event.preventDefault();
    zoom(-event.deltaY / WHEEL_PER_LEVEL, { x: event.clientX - left, y: event.clientY - top });
  });

  useEffect(() => {
    const element = view.current;
    if (Platform.OS !== "web" || !element) return;
    const listener = (event: WheelEvent) => turn(event, element.getBoundingClientRect());
    element.addEventListener("wheel", listener, { passive: false });
    return () => element.removeEventListener("wheel", listener);
  }, []);
  return view;
}
