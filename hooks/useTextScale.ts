import { useWindowDimensions } from "react-native";

/** How much the phone's setting enlarges text. Room that is meant for words grows by as much. */
export const useTextScale = () => Math.max(1, useWindowDimensions().fontScale);

/** Whether text is so large that what stood side by side on a phone no longer fits. */
export const useHasLargeText = () => useTextScale() > 1.2;
