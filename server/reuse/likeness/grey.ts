/** A small grey picture, row by row. */
export interface Grey {
  width: number;
  height: number;
  pixels: Float32Array;
}

/** Blurs along rows and gives the result turned on its side, so that twice blurs both ways. */
function blurRows({ width, height, pixels }: Grey, weights: Float32Array): Grey {
  const reach = (weights.length - 1) / 2;
  const turned = new Float32Array(pixels.length);
  const row = new Float32Array(width + 2 * reach);
  for (let y = 0; y < height; y++) {
    row.set(pixels.subarray(y * width, (y + 1) * width), reach);
    row.fill(row[reach], 0, reach).fill(row[reach + width - 1], reach + width);
    for (let x = 0; x < width; x++) {
      let sum = 0;
      for (let k = 0; k < weights.length; k++) sum += weights[k] * row[x + k];
      turned[x * height + y] = sum;
    }
  }
  return { width: height, height: width, pixels: turned };
}

export function blur(picture: Grey, sigma: number): Grey {
  const reach = Math.ceil(3 * sigma);
  const bell = Float32Array.from({ length: 2 * reach + 1 }, (_, k) =>
    Math.exp(-((k - reach) ** 2) / (2 * sigma ** 2)),
  );
  const total = bell.reduce((sum, weight) => sum + weight);
  const weights = bell.map((weight) => weight / total);
  return blurRows(blurRows(picture, weights), weights);
}

export function minus(a: Grey, b: Grey): Grey {
  const pixels = new Float32Array(a.pixels.length);
  for (let i = 0; i < pixels.length; i++) pixels[i] = a.pixels[i] - b.pixels[i];
  return { width: a.width, height: a.height, pixels };
}

/** The shade between pixels. Beyond an edge it is the edge's. */
export function shadeAt({ width, height, pixels }: Grey, atX: number, atY: number) {
  const x = Math.min(Math.max(atX, 0), width - 1.001);
  const y = Math.min(Math.max(atY, 0), height - 1.001);
  const right = x - Math.floor(x);
  const down = y - Math.floor(y);
  const i = Math.floor(y) * width + Math.floor(x);
  const upper = pixels[i] + right * (pixels[i + 1] - pixels[i]);
  const lower = pixels[i + width] + right * (pixels[i + width + 1] - pixels[i + width]);
  return upper + down * (lower - upper);
}
