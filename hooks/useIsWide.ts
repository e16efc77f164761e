import { useWindowDimensions } from "react-native";
import { sizes } from "../constants/theme";

/** Whether the desk layout fits. With large text a tablet has no more room than a phone. */
export function useIsWide() {
  const { width, fontScale } = useWindowDimensions();
  return width >= sizes.wide * Math.max(1, fontScale);
}
