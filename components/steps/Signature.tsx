import { SIGNATURE } from "@shelftrail/domain/rules/steps";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Path } from "react-native-svg";
import { sharedStyles } from "../../constants/styles";
import { colors } from "../../constants/theme";

const { width, height } = SIGNATURE;
const BASELINE = { x1: 30, x2: width - 30, y1: height - 50, y2: height - 50 };

/** Draws a signature step's answer. */
export default function Signature({ path, label }: { path: string; label: string }) {
  return (
    <View accessible role="img" aria-label={label} style={[sharedStyles.card, styles.paper]}>
      <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Line {...BASELINE} stroke={colors.line} strokeWidth={2} />
        <Path
          d={path}
          fill="none"
          stroke={colors.heading}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { aspectRatio: width / height, maxWidth: 440, pointerEvents: "none", width: "100%" },
});
