import type { LayerSpecification } from "mapbox-gl";
import { mapColors, mapSizes } from "../../constants/mapTheme";
import { colors, fontSizes } from "../../constants/theme";

/** How mapbox-gl draws the sources of `sourcesOf`. */
export const LAYERS: LayerSpecification[] = [
  {
    id: "ring",
    source: "ring",
    type: "fill",
    paint: { "fill-color": mapColors.radius, "fill-outline-color": colors.action },
  },
  {
    id: "lines",
    source: "lines",
    type: "line",
    layout: { "line-join": "round" },
    paint: { "line-color": ["get", "color"], "line-width": mapSizes.line },
  },
  {
    id: "dots",
    source: "dots",
    type: "circle",
    paint: {
      "circle-color": ["get", "color"],
      "circle-radius": ["get", "radius"],
      "circle-stroke-color": mapColors.halo,
      "circle-stroke-width": mapSizes.halo,
    },
  },
  {
    id: "names",
    source: "dots",
    type: "symbol",
    layout: {
      "text-field": ["get", "label"],
      "text-size": fontSizes.caption,
      "text-variable-anchor": ["left", "right", "top", "bottom"],
      "text-radial-offset": ["get", "labelOffset"],
    },
    paint: {
      "text-color": colors.heading,
      "text-halo-color": mapColors.halo,
      "text-halo-width": mapSizes.halo,
    },
  },
];
