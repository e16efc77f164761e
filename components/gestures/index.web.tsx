import { sumOf } from "@shelftrail/domain/rules/sum";
import { useEffect, useEffectEvent, useRef, type PropsWithChildren } from "react";
import { View } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { SLOP_PX, type Spot, type TouchAreaProps } from "./types";

// The browser's own pointer events. The phones' gesture libraries would add a megabyte to the first load.

const TAP_PAUSE_MS = 500;
const EVENTS = ["pointerdown", "pointermove", "pointerup", "pointercancel"] as const;

const minus = (a: Spot, b: Spot) => ({ x: a.x - b.x, y: a.y - b.y });
const lengthOf = ({ x, y }: Spot) => Math.hypot(x, y);

/** The middle of the fingers, and how far they are spread. */
function gripOf(fingers: Map<number, Spot>) {
  const spots = [...fingers.values()];
  const middle = {
    x: sumOf(spots, ({ x }) => x) / spots.length,
    y: sumOf(spots, ({ y }) => y) / spots.length,
  };
  return { ...middle, spread: sumOf(spots, (spot) => lengthOf(minus(spot, middle))) };
}

export const GestureRoot = ({ children }: PropsWithChildren) => (
  <View style={sharedStyles.fill}>{children}</View>
);

export function TouchArea(props: TouchAreaProps) {
  const { letsScroll, onDown, onDrag, onDrop, onPinch, onTap, taps = 1, style, ...view } = props;
  const area = useRef<View & HTMLElement>(null);
  const fingers = useRef(new Map<number, Spot>());
  const touch = useRef({ start: { x: 0, y: 0 }, dragging: false });
  const tapped = useRef({ count: 0, at: 0 });

  const follow = useEffectEvent((event: PointerEvent, element: HTMLElement) => {
    const { type, pointerId, timeStamp } = event;
    const down = fingers.current;
    const spot = { x: event.clientX, y: event.clientY };
    const inArea = (at: Spot) => minus(at, element.getBoundingClientRect());

    if (type === "pointerdown") {
      if (event.button !== 0) return;
      element.setPointerCapture(pointerId);
      touch.current = { start: spot, dragging: down.set(pointerId, spot).size > 1 };
      return onDown?.(inArea(spot));
    }
    if (!down.has(pointerId)) return;
    const { start, dragging } = touch.current;

    if (type === "pointermove") {
      if (!dragging && onTap && lengthOf(minus(spot, start)) < SLOP_PX) return;
      touch.current.dragging = true;
      const [before, now] = [gripOf(down), gripOf(down.set(pointerId, spot))];
      onDrag?.(minus(now, before), inArea(now));
      if (before.spread && now.spread) onPinch?.(now.spread / before.spread, inArea(now));
      return;
    }

    down.delete(pointerId);
    if (down.size > 0) return;
    if (dragging) return onDrop?.(type === "pointerup" ? minus(spot, start) : null);
    if (type === "pointercancel") return;
    const count = timeStamp - tapped.current.at < TAP_PAUSE_MS ? tapped.current.count + 1 : 1;
    tapped.current = { count, at: timeStamp };
    if (count % taps === 0) onTap?.(inArea(spot));
  });

  useEffect(() => {
    const element = area.current;
    const listening = new AbortController();
    for (const name of EVENTS)
      element?.addEventListener(name, (event) => follow(event, element), {
        signal: listening.signal,
      });
    return () => listening.abort();
  }, []);

  const habits = { touchAction: letsScroll ? "pan-y" : "none", userSelect: "none" } as const;
  return <View ref={area} style={[style, habits]} {...view} />;
}
