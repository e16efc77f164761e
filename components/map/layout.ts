import { mapSizes } from "../../constants/mapTheme";
import { sizes } from "../../constants/theme";
import { pixelsBetween, projection, type Camera, type Pixel, type Size } from "./camera";
import type { Dot, Scene } from "./scene";

interface Box extends Size {
  left: number;
  top: number;
}

export const LABEL = { height: 20, padding: 5, letterWidth: 6.6, mostLetters: 27 };
/** Among more dots than this, only the selected ones are named. */
const MOST_DOTS_NAMED = 120;
const SAME_DOT_PX = 3;
const MARKERS_APART_PX = mapSizes.marker - 6;

export type Layout = ReturnType<typeof layOut>;

const overlap = (a: Box, b: Box) =>
  a.left < b.left + b.width &&
  b.left < a.left + a.width &&
  a.top < b.top + b.height &&
  b.top < a.top + a.height;

const boxAround = ({ x, y }: Pixel, radius: number): Box => ({
  left: x - radius,
  top: y - radius,
  width: 2 * radius,
  height: 2 * radius,
});

/** The nearest pixel, along a spiral, where a marker hides no other's number. */
function clearOf(others: readonly Pixel[], wanted: Pixel): Pixel {
  for (let turn = 0; ; turn++) {
    const reach = 4 * Math.sqrt(turn);
    const pixel = {
      x: wanted.x + reach * Math.cos(turn * 2.4),
      y: wanted.y + reach * Math.sin(turn * 2.4),
    };
    if (others.every((other) => pixelsBetween(other, pixel) >= MARKERS_APART_PX)) return pixel;
  }
}

function crosses({ left, top, width, height }: Box, from: Pixel, to: Pixel) {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const span = {
    left: Math.min(from.x, to.x),
    top: Math.min(from.y, to.y),
    width: Math.abs(dx),
    height: Math.abs(dy),
  };
  const offLine = Math.abs(dx * (top + height / 2 - from.y) - dy * (left + width / 2 - from.x));
  return (
    overlap(span, { left, top, width, height }) &&
    2 * offLine < span.width * height + span.height * width
  );
}

/** The stores of a chain differ in how their names end, so it is the middle that goes. */
function shortened(name: string) {
  const letters = [...name];
  if (letters.length <= LABEL.mostLetters) return name;
  return `${letters.slice(0, 9).join("").trimEnd()}…${letters
    .slice(10 - LABEL.mostLetters)
    .join("")
    .replace(/^\S* /, " ")}`;
}

/** Puts each name beside, above or below its place, or leaves it out where it would cover something. */
function placeLabels(
  places: readonly (Dot & Pixel)[],
  obstacles: readonly Box[],
  lines: readonly { pixels: Pixel[] }[],
  view: Size,
) {
  const taken = [
    ...obstacles,
    { left: view.width - sizes.control, top: 0, width: sizes.control, height: 3 * sizes.control },
    { left: 0, top: view.height - 34, width: 180, height: 34 },
  ];
  const isFree = (box: Box) =>
    box.left > 0 &&
    box.top > 0 &&
    box.left + box.width < view.width &&
    box.top + box.height < view.height &&
    !taken.some((other) => overlap(box, other));
  const coversNoLeg = (box: Box) =>
    !lines.some(({ pixels }) =>
      pixels.some((to, leg) => leg > 0 && crosses(box, pixels[leg - 1], to)),
    );

  return places.flatMap(({ label, x, y, radius }) => {
    if (!label) return [];
    const { height } = LABEL;
    const text = shortened(label);
    const width = text.length * LABEL.letterWidth + 3 * LABEL.padding;
    const gap = radius + 3;
    const sides = [
      { left: x + gap, top: y - height / 2, alignItems: "flex-start" },
      { left: x - gap - width, top: y - height / 2, alignItems: "flex-end" },
      { left: x - width / 2, top: y + gap, alignItems: "center" },
      { left: x - width / 2, top: y - gap - height, alignItems: "center" },
    ] as const;
    const free = sides.map((side) => ({ ...side, width, height })).filter(isFree);
    const box = free.find(coversNoLeg) ?? free.at(0);
    if (!box) return [];
    taken.push(box);
    return { text, box };
  });
}

/** Where on the plot each part of the scene goes. Dots out of view or hidden by another are dropped. */
export function layOut(scene: Scene, camera: Camera, size: Size) {
  const { toPixel } = projection(camera, size);
  const inView = ({ x, y }: Pixel) =>
    x > -20 && y > -20 && x < size.width + 20 && y < size.height + 20;

  const cells = new Map<number, Dot & Pixel>();
  for (const dot of scene.dots) {
    const pixel = toPixel(dot);
    const cell = Math.round(pixel.x / SAME_DOT_PX) * 10_000 + Math.round(pixel.y / SAME_DOT_PX);
    if (inView(pixel)) cells.set(cell, { ...dot, ...pixel });
  }
  const dots = [...cells.values()];
  const lines = scene.lines.map(({ points, color }) => ({ pixels: points.map(toPixel), color }));

  const pin = scene.pin && toPixel(scene.pin);
  const marked: Pixel[] = [];
  const mark = (pixel: Pixel) => marked[marked.push(clearOf(marked, pixel)) - 1];
  const markers = scene.markers
    .map((marker) => ({ ...marker, ...mark(toPixel(marker)), radius: mapSizes.marker / 2 }))
    .filter(inView);
  const start = scene.start && mark(toPixel(scene.start));

  const selected = dots.filter((dot) => dot.selected);
  const others = dots.length > MOST_DOTS_NAMED ? [] : dots.filter((dot) => !dot.selected);
  const named = [...markers, ...(selected.length > MOST_DOTS_NAMED ? [] : selected), ...others];
  const obstacles = named.map((place) => boxAround(place, place.radius));
  if (start) obstacles.push(boxAround(start, mapSizes.marker / 2));
  if (pin)
    obstacles.push(
      boxAround({ x: pin.x, y: pin.y - mapSizes.pinHeight / 2 }, mapSizes.pinHeight / 2),
    );

  return {
    ring: scene.ring.map(toPixel),
    lines,
    dots,
    markers,
    start,
    pin,
    labels: placeLabels(named, obstacles, lines, size),
  };
}

/** The marker or dot that a finger at this pixel means. */
export function placeAt({ markers, dots }: Layout, pixel: Pixel) {
  return [...markers, ...dots]
    .map(({ id, ...place }) => ({ id, distance: pixelsBetween(place, pixel) }))
    .filter(({ distance }) => distance <= sizes.control / 2)
    .sort((a, b) => a.distance - b.distance)
    .at(0)?.id;
}
