import { useWindowDimensions } from "react-native";

const ROOMY_WIDTH = 1180;

/** Wider than the narrowest desk layout: there is room for rows of buttons, and for seven columns. */
export function useIsRoomy() {
  const { width, fontScale } = useWindowDimensions();
  return width >= ROOMY_WIDTH * fontScale;
}
