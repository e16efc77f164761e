import { blur, minus, type Grey } from "./grey";

/** A light or dark patch that stands out. A crop or a resize of the picture has it too. */
export interface Spot {
  x: number;
  y: number;
  size: number;
  /** Above zero for a light spot. */
  contrast: number;
  /** The picture, blurred to suit the spot's size. */
  ground: Grey;
}

const STEPS_TO_DOUBLE = 3;
const LAST_STEP = 7;
const LEAST_CONTRAST = 1.5;
/** A spot that is this much more curved one way than the other is part of an edge, and slides along it. */
const MOST_STRETCH = 8;

const sizeAt = (step: number) => 2 ** (step / STEPS_TO_DOUBLE);

/** Where a parabola through three evenly spaced values peaks, from the middle one. */
const peakOf = (before: number, at: number, after: number) =>
  (before - after) / (2 * (before - 2 * at + after));

function standsOut(layers: Float32Array[], i: number, width: number) {
  const value = layers[1][i];
  for (const layer of layers)
    for (let row = i - width; row <= i + width; row += width)
      for (let j = row - 1; j <= row + 1; j++)
        if ((layer[j] - value) * value >= 0 && (layer !== layers[1] || j !== i)) return false;
  return true;
}

/** The strongest spots: peaks of the difference between two blurs, over place and size. */
export function spotsIn(picture: Grey, most: number): Spot[] {
  const { width, height } = picture;
  const blurs = [blur(picture, sizeAt(0))];
  for (let step = 1; step <= LAST_STEP + 2; step++)
    blurs.push(blur(blurs[step - 1], Math.sqrt(sizeAt(step) ** 2 - sizeAt(step - 1) ** 2)));
  const differences = blurs.slice(1).map((next, step) => minus(blurs[step], next).pixels);

  const spots: Spot[] = [];
  for (let step = STEPS_TO_DOUBLE; step <= LAST_STEP; step++) {
    const layers = differences.slice(step - 1, step + 2);
    const [finer, at, coarser] = layers;
    const margin = Math.ceil(4 * sizeAt(step));
    for (let y = margin; y < height - margin; y++) {
      for (let x = margin; x < width - margin; x++) {
        const i = y * width + x;
        if (Math.abs(at[i]) < LEAST_CONTRAST || !standsOut(layers, i, width)) continue;
        const xx = at[i - 1] - 2 * at[i] + at[i + 1];
        const yy = at[i - width] - 2 * at[i] + at[i + width];
        const xy =
          (at[i + width + 1] - at[i + width - 1] - at[i - width + 1] + at[i - width - 1]) / 4;
        if ((xx + yy) ** 2 * MOST_STRETCH > (xx * yy - xy ** 2) * (MOST_STRETCH + 1) ** 2) continue;
        spots.push({
          x: x + peakOf(at[i - 1], at[i], at[i + 1]),
          y: y + peakOf(at[i - width], at[i], at[i + width]),
          size: sizeAt(step + peakOf(finer[i], at[i], coarser[i])),
          contrast: at[i],
          ground: blurs[step - STEPS_TO_DOUBLE],
        });
      }
    }
  }
  const strength = ({ contrast, size }: Spot) => Math.abs(contrast) * Math.sqrt(size);
  return spots.sort((a, b) => strength(b) - strength(a)).slice(0, most);
}
