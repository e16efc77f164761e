import { EARTH_RADIUS_M, type Point } from "@shelftrail/domain/rules/geo";
import type { MapArea } from "../../types/map";

// Web Mercator with Mapbox's zoom levels, so that both drawings share one camera.

export interface Camera extends Point {
  zoom: number;
}

export interface Pixel {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

const RADIANS = Math.PI / 180;
const LAST_LATITUDE = 85;
const ZOOM = { least: 0, closestFit: 16, most: 19 };
/** Room for a marker at each edge, for the buttons on the right and for the scale below. */
const MARGIN = { top: 36, right: 68, bottom: 44, left: 32 };
const WHOLE_WORLD: Camera = { lat: 0, lon: 0, zoom: ZOOM.least };

const clamp = (value: number, least: number, most: number) =>
  Math.min(most, Math.max(least, value));
const worldWidth = (zoom: number) => 512 * 2 ** zoom;

export function toWorld({ lat, lon }: Point, zoom: number): Pixel {
  const stretched = Math.asinh(Math.tan(clamp(lat, -LAST_LATITUDE, LAST_LATITUDE) * RADIANS));
  const width = worldWidth(zoom);
  return { x: (lon / 360) * width, y: (-stretched / RADIANS / 360) * width };
}

function fromWorld({ x, y }: Pixel, zoom: number): Point {
  const degreesPerPixel = 360 / worldWidth(zoom);
  return {
    lat: Math.atan(Math.sinh(-y * degreesPerPixel * RADIANS)) / RADIANS,
    lon: clamp(x * degreesPerPixel, -180, 180),
  };
}

/** Converts between the ground and a view of this size. */
export function projection(camera: Camera, { width, height }: Size) {
  const centre = toWorld(camera, camera.zoom);
  const [left, top] = [centre.x - width / 2, centre.y - height / 2];
  return {
    toPixel(point: Point): Pixel {
      const { x, y } = toWorld(point, camera.zoom);
      return { x: x - left, y: y - top };
    },
    toPoint: ({ x, y }: Pixel) => fromWorld({ x: x + left, y: y + top }, camera.zoom),
  };
}

export function areaAround(points: readonly Point[]): MapArea | null {
  if (points.length === 0) return null;
  const area = { south: 90, west: 180, north: -90, east: -180 };
  for (const { lat, lon } of points) {
    area.south = Math.min(area.south, lat);
    area.north = Math.max(area.north, lat);
    area.west = Math.min(area.west, lon);
    area.east = Math.max(area.east, lon);
  }
  return area;
}

export function visibleArea(camera: Camera, size: Size): MapArea {
  const { toPoint } = projection(camera, size);
  const { lat: north, lon: west } = toPoint({ x: 0, y: 0 });
  const { lat: south, lon: east } = toPoint({ x: size.width, y: size.height });
  return { south, west, north, east };
}

export function cameraToFit(area: MapArea | null, { width, height }: Size): Camera {
  if (!area) return WHOLE_WORLD;
  const from = toWorld({ lat: area.north, lon: area.west }, 0);
  const to = toWorld({ lat: area.south, lon: area.east }, 0);
  const scale = Math.min(
    Math.max(1, width - MARGIN.left - MARGIN.right) / (to.x - from.x),
    Math.max(1, height - MARGIN.top - MARGIN.bottom) / (to.y - from.y),
  );
  const middle = fromWorld({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }, 0);
  return panned(
    { ...middle, zoom: clamp(Math.log2(scale), ZOOM.least, ZOOM.closestFit) },
    { x: (MARGIN.left - MARGIN.right) / 2, y: (MARGIN.top - MARGIN.bottom) / 2 },
  );
}

/** The camera after the ground was dragged by so many pixels. */
export function panned(camera: Camera, by: Pixel): Camera {
  const { x, y } = toWorld(camera, camera.zoom);
  return { ...fromWorld({ x: x - by.x, y: y - by.y }, camera.zoom), zoom: camera.zoom };
}

/** Zooms so that the ground at `focus`, measured from the view's middle, stays where it is. */
export function zoomed(camera: Camera, levels: number, focus: Pixel = { x: 0, y: 0 }): Camera {
  const onFocus = panned(camera, { x: -focus.x, y: -focus.y });
  return panned({ ...onFocus, zoom: clamp(camera.zoom + levels, ZOOM.least, ZOOM.most) }, focus);
}

export function isSameView(a: Camera, b: Camera) {
  const [from, to] = [toWorld(a, a.zoom), toWorld(b, a.zoom)];
  return Math.abs(a.zoom - b.zoom) < 0.01 && pixelsBetween(from, to) < 1;
}

export const pixelsBetween = (a: Pixel, b: Pixel) => Math.hypot(a.x - b.x, a.y - b.y);

const LONGEST_SCALE_PX = 120;

/** A round distance, and its length on screen. */
export function scaleOf({ lat, zoom }: Camera) {
  const circumference = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(lat * RADIANS);
  const metresPerPixel = circumference / worldWidth(zoom);
  const longest = metresPerPixel * LONGEST_SCALE_PX;
  const unit = 10 ** Math.floor(Math.log10(longest));
  const metres = unit * ([5, 2].find((times) => times * unit <= longest) ?? 1);
  return { metres, pixels: metres / metresPerPixel };
}

const RING_SIDES = 72;

export function ringAround({ lat, lon }: Point, radiusM: number): Point[] {
  const degrees = radiusM / EARTH_RADIUS_M / RADIANS;
  return Array.from({ length: RING_SIDES + 1 }, (_, corner) => {
    const angle = ((corner % RING_SIDES) * 2 * Math.PI) / RING_SIDES;
    return {
      lat: lat + degrees * Math.sin(angle),
      lon: lon + (degrees * Math.cos(angle)) / Math.cos(lat * RADIANS),
    };
  });
}
