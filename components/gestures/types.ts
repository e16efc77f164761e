import type { ViewProps } from "react-native";

export interface Spot {
  x: number;
  y: number;
}

/** A touch that moves less than this is a tap. */
export const SLOP_PX = 10;

/** Spots count from the area's corner. */
export interface TouchAreaProps extends Pick<
  ViewProps,
  "children" | "style" | "testID" | "onLayout"
> {
  /** A finger that starts up or down scrolls the page instead. */
  letsScroll?: boolean;
  onDown?(at: Spot): void;
  /** `by` is the move since the last call. */
  onDrag?(by: Spot, at: Spot): void;
  /** A drag is over. `moved` is all of it, or null if the system took the touch away. */
  onDrop?(moved: Spot | null): void;
  onPinch?(factor: number, at: Spot): void;
  onTap?(at: Spot): void;
  /** How many taps in a row `onTap` waits for. */
  taps?: number;
}
