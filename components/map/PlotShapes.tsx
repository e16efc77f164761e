import { Fragment } from "react";
import { G, Path, Svg } from "react-native-svg";
import { mapColors, mapSizes } from "../../constants/mapTheme";
import { colors } from "../../constants/theme";
import { pixelsBetween, toWorld, type Camera, type Pixel, type Size } from "./camera";
import type { Layout } from "./layout";

const GRID_PX = 96;
const SHORTEST_LEG_WITH_ARROW_PX = 56;

const at = ({ x, y }: Pixel) => `${x.toFixed(1)} ${y.toFixed(1)}`;
const through = (pixels: readonly Pixel[]) => `M${pixels.map(at).join("L")}`;

/** Lines that are fixed to the ground, so that panning and zooming can be felt. */
function grid(camera: Camera, { width, height }: Size, divisions: number) {
  const step = (GRID_PX * 2 ** (camera.zoom % 1)) / divisions;
  const centre = toWorld(camera, camera.zoom);
  const offsets = (length: number, middle: number) =>
    Array.from(
      { length: length / step + 2 },
      (_, line) => Math.round(((length / 2 - middle) % step) + line * step) + 0.5,
    );
  return [
    ...offsets(width, centre.x).map((x) => `M${x} 0V${height}`),
    ...offsets(height, centre.y).map((y) => `M0 ${y}H${width}`),
  ].join("");
}

/** An arrowhead in the middle of each leg that has room for one. */
const arrows = (pixels: readonly Pixel[]) =>
  pixels
    .slice(1)
    .map((to, leg) => {
      const from = pixels[leg];
      const length = pixelsBetween(from, to);
      if (length < SHORTEST_LEG_WITH_ARROW_PX) return "";
      const [dx, dy] = [(to.x - from.x) / length, (to.y - from.y) / length];
      const corner = (ahead: number, aside: number) => ({
        x: (from.x + to.x) / 2 + ahead * dx - aside * dy,
        y: (from.y + to.y) / 2 + ahead * dy + aside * dx,
      });
      return `${through([corner(-2.5, 3), corner(3.5, 0), corner(-2.5, -3)])}Z`;
    })
    .join("");

/** Dots that look alike are one path of round caps, so that thousands stay quick to draw. */
function dotPaths(dots: Layout["dots"]) {
  const paths = new Map<string, { color: string; width: number; d: string }>();
  for (const dot of dots) {
    const path = paths.get(dot.color + dot.radius) ?? {
      color: dot.color,
      width: 2 * dot.radius,
      d: "",
    };
    path.d += `M${at(dot)}h.01`;
    paths.set(dot.color + dot.radius, path);
  }
  return [...paths.values()].sort((a, b) => a.width - b.width);
}

interface Props {
  layout: Layout;
  camera: Camera;
  size: Size;
}

export default function PlotShapes({ layout: { ring, lines, dots }, camera, size }: Props) {
  const few = lines.length <= 6;
  const strokes = [
    ...lines.map(({ pixels, color }) => ({
      color,
      width: few ? mapSizes.line : mapSizes.line / 2,
      d: through(pixels) + (few ? arrows(pixels) : ""),
    })),
    ...dotPaths(dots),
  ];
  return (
    <Svg {...size}>
      <Path d={grid(camera, size, 4)} stroke={mapColors.fineGrid} />
      <Path d={grid(camera, size, 1)} stroke={mapColors.grid} />
      {ring.length > 0 && (
        <Path d={through(ring)} fill={mapColors.radius} stroke={colors.action} strokeWidth={1.5} />
      )}
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {strokes.map(({ d, color, width }, index) => (
          <Fragment key={index}>
            <Path d={d} stroke={mapColors.halo} strokeWidth={width + 2 * mapSizes.halo} />
            <Path d={d} stroke={color} strokeWidth={width} />
          </Fragment>
        ))}
      </G>
    </Svg>
  );
}
