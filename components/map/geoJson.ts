import type { Point } from "@shelftrail/domain/rules/geo";
import { mapSizes } from "../../constants/mapTheme";
import { fontSizes } from "../../constants/theme";
import type { Dot, Scene } from "./scene";

export const MAPBOX_STYLE = "mapbox://styles/mapbox/streets-v12";

/** Mapbox puts the longitude first. */
export const toPosition = ({ lat, lon }: Point): [number, number] => [lon, lat];
export const fromPosition = ([lon, lat]: readonly number[]): Point => ({ lat, lon });

const collection = (shapes: [GeoJSON.Geometry, object][]): GeoJSON.FeatureCollection => ({
  type: "FeatureCollection",
  features: shapes.map(([geometry, properties]) => ({ type: "Feature", geometry, properties })),
});

/** `labelOffset` is in ems, as Mapbox takes it. */
const place = (dot: Dot, clearance: number): [GeoJSON.Geometry, object] => [
  { type: "Point", coordinates: toPosition(dot) },
  { ...dot, label: dot.label ?? "", labelOffset: (clearance + 4) / fontSizes.caption },
];

/** The scene as Mapbox's sources. A marker has a dot beneath it, which bears its label. */
export const sourcesOf = ({ ring, lines, dots, markers }: Scene) => ({
  ring: collection(
    ring.length > 0 ? [[{ type: "Polygon", coordinates: [ring.map(toPosition)] }, {}]] : [],
  ),
  lines: collection(
    lines.map(({ points, color }) => [
      { type: "LineString", coordinates: points.map(toPosition) },
      { color },
    ]),
  ),
  dots: collection([
    ...dots.map((dot) => place(dot, dot.radius)),
    ...markers.map((marker) => place(marker, mapSizes.marker / 2)),
  ]),
});
