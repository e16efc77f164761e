import type { DayTally } from "@shelftrail/domain/api/dashboard";
import { useState } from "react";
import { View } from "react-native";
import Svg, { G, Line, Rect } from "react-native-svg";
import { colors } from "../../constants/theme";

const HEIGHT = 120;

export const BAR_COLORS = { done: colors.success, skipped: colors.warning, rest: colors.line };

interface Props {
  days: readonly DayTally[];
  /** The visits that fill the chart's height. */
  most: number;
  label: string;
}

/** One bar a day, as tall as its plan and filled as far as it was done. */
export default function TrendChart({ days, most, label }: Props) {
  const [width, setWidth] = useState(0);
  const slot = width / days.length;

  function bar(index: number, visits: number, fill: string) {
    const height = (visits / most) * HEIGHT;
    return (
      <Rect
        x={(index + 0.18) * slot}
        y={HEIGHT - height}
        width={0.64 * slot}
        height={height}
        rx={2}
        fill={fill}
      />
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        {[0.5, HEIGHT / 2, HEIGHT - 0.5].map((y) => (
          <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.faintLine} />
        ))}
        {days.map(({ date, planned, done, skipped }, index) => (
          <G key={date}>
            {bar(index, planned, BAR_COLORS.rest)}
            {skipped > 0 && bar(index, done + skipped, BAR_COLORS.skipped)}
            {bar(index, done, BAR_COLORS.done)}
          </G>
        ))}
      </Svg>
    </View>
  );
}
