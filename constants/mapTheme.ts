import { colors } from "./theme";

export const mapColors = {
  ground: "#eef3f8",
  fineGrid: "#e5ecf4",
  grid: "#d5e0ec",
  halo: colors.card,
  label: "rgba(255, 255, 255, 0.9)",
  radius: "rgba(52, 122, 184, 0.14)",
} as const;

export const mapSizes = { marker: 28, pinWidth: 32, pinHeight: 42, line: 3.5, halo: 1.5 } as const;

/** Neighbours differ clearly, and each carries white text. */
const ROUTE_COLORS = [
  colors.action,
  colors.warning,
  "#00796b",
  "#7b3fb3",
  "#c2185b",
  "#5d7a00",
  colors.heading,
  colors.waiting,
  "#00799c",
  "#4f55c9",
  "#8d4b3c",
  "#546e7a",
];

export const routeColor = (index: number) => ROUTE_COLORS[index % ROUTE_COLORS.length];
