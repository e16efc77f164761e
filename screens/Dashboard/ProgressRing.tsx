import { percentDone } from "@shelftrail/domain/rules/completion";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { AppText } from "../../components";
import { VISIT_TONES } from "../../constants/statusTones";
import { sharedStyles } from "../../constants/styles";
import { colors, tones } from "../../constants/theme";
import { WORKED_STATUSES, type Tally } from "./tally";

const SIZE = 88;
const THICKNESS = 10;
const RADIUS = (SIZE - THICKNESS) / 2;
const AROUND = 2 * Math.PI * RADIUS;
const HALF = `a ${RADIUS} ${RADIUS} 0 0 1 0`;
const CLOCKWISE_FROM_TOP = `M ${SIZE / 2} ${THICKNESS / 2} ${HALF} ${2 * RADIUS} ${HALF} ${-2 * RADIUS}`;

export default function ProgressRing({ tally }: { tally: Tally }) {
  const ring = { d: CLOCKWISE_FROM_TOP, fill: "none", strokeWidth: THICKNESS };
  // Each arc runs from the top to its own end, and the shorter ones lie over it.
  const arcs = WORKED_STATUSES.map((status, index) => ({
    status,
    visits: WORKED_STATUSES.slice(0, index + 1).reduce((sum, each) => sum + tally[each], 0),
  })).filter(({ status }) => tally[status] > 0);

  return (
    <View>
      <Svg width={SIZE} height={SIZE} aria-hidden>
        <Path {...ring} stroke={colors.faintLine} />
        {arcs.reverse().map(({ status, visits }) => (
          <Path
            key={status}
            {...ring}
            stroke={tones[VISIT_TONES[status]].fill}
            strokeDasharray={[(AROUND * visits) / tally.planned, AROUND]}
          />
        ))}
      </Svg>
      <View style={[StyleSheet.absoluteFill, sharedStyles.centred]}>
        <AppText variant="heading" allowFontScaling={false}>
          {percentDone(tally)}%
        </AppText>
      </View>
    </View>
  );
}
