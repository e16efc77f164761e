import Svg, { Circle, Path, Rect } from "react-native-svg";
import { colors } from "../../constants/theme";

/** A trail that winds along three shelves. assets/logo.svg is the same drawing. */
export default function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={22} fill={colors.action} />
      <Path
        d="M28 69H58a10.5 10.5 0 0 0 0-21H38a10.5 10.5 0 0 1 0-21H60"
        fill="none"
        stroke={colors.onFill}
        strokeWidth={7}
      />
      <Circle cx={28} cy={69} r={7} fill={colors.onFill} />
      <Circle cx={66} cy={27} r={7} fill={colors.action} stroke={colors.onFill} strokeWidth={6} />
    </Svg>
  );
}
