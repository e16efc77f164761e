import { useWindowDimensions } from "react-native";
import { sizes } from "../constants/theme";

export const useIsWide = () => useWindowDimensions().width >= sizes.wide;
