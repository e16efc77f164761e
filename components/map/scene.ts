import type { Point } from "@shelftrail/domain/rules/geo";
import { alongStreets } from "@shelftrail/domain/rules/legsDrawn";
import { routeColor } from "../../constants/mapTheme";
import { VISIT_TONES } from "../../constants/statusTones";
import { colors, tones } from "../../constants/theme";
import type { MapContent, MapStop } from "../../types/map";
import { ringAround, type Camera } from "./camera";

/** More numbers than this cannot be read, and each costs Mapbox a native view. */
const MOST_MARKERS = 60;

export interface Dot extends Point {
  id: string;
  color: string;
  radius: number;
  label?: string;
  selected: boolean;
}

export type Scene = ReturnType<typeof sceneOf>;

/** What the plot and Mapbox are each given. */
export interface DrawingProps {
  scene: Scene;
  camera: Camera;
  fills?: boolean;
  onPress?(id: string): void;
  onPinMove?(point: Point): void;
}

export interface TilesProps extends DrawingProps {
  token: string;
  /** Not called if the tiles fail. */
  onReady(): void;
  /** Where Mapbox's own camera came to rest. */
  onSettle(camera: Camera): void;
}

const stopColor = ({ color, status }: MapStop) =>
  color ?? (status ? tones[VISIT_TONES[status]].fill : colors.action);

/** A map's content as plain shapes, the same for both drawings. */
export function sceneOf(content: MapContent) {
  const { stops = [], start, homes = [], pin, checkIns = [], stores = [], selectedIds } = content;
  const routes = content.routes ?? [{ id: "legs", points: start ? [start, ...stops] : stops }];
  const crowd = stops.length + checkIns.length + stores.length;
  const size = crowd > 1000 ? 3 : crowd > 150 ? 4.5 : 6;

  function dot({ id, lat, lon }: Point & { id: string }, color: string, label?: string): Dot {
    const selected = selectedIds?.has(id) ?? false;
    return { id, lat, lon, color, label, selected, radius: selected ? size * 1.4 : size };
  }
  function storeColor({ id, pinConfirmed }: (typeof stores)[number]) {
    if (selectedIds?.has(id)) return colors.heading;
    return pinConfirmed === false ? colors.waiting : colors.action;
  }

  const numbered = stops.map((stop) => ({
    ...dot(stop, stopColor(stop), stop.label),
    number: stop.number,
  }));
  const markers = numbered.length > MOST_MARKERS ? [] : numbered;
  const dots = [
    ...stores.map((store) => dot(store, storeColor(store), store.name)),
    ...checkIns.map((each) =>
      dot(each, each.outside ? colors.warning : colors.success, each.label),
    ),
    ...numbered.slice(markers.length),
    ...homes.map((home) => dot(home, home.color, home.label)),
  ].sort((a, b) => a.radius - b.radius);
  const lines = routes
    .map(({ points: ends, color }, index) => {
      const points = alongStreets(ends, content.streets);
      return { points, color: color ?? routeColor(index), onStreets: points.length > ends.length };
    })
    .filter(({ points }) => points.length > 1);
  const ring = pin?.radiusM ? ringAround(pin, pin.radiusM) : [];

  return { lines, dots, markers, ring, start, pin };
}

export const pointsOf = ({ lines, dots, markers, ring, start, pin }: Scene): Point[] =>
  [lines.flatMap((line) => line.points), dots, markers, ring, start ?? [], pin ?? []].flat();
