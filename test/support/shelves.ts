import sharp from "sharp";
import { Random } from "../../server/solver/random";

/**
 * A drawn shelf, the same for the same seed. A `retake` is from a step aside: nearer packs shift
 * more than those behind them.
 */
export function shelfPhoto(seed, { retake = false } = {}) {
  const random = new Random(seed);
  const colour = () => `hsl(${random.between(0, 359)},60%,${random.between(10, 90)}%)`;
  const packs = Array.from({ length: 500 }, () => {
    const nearness = random.between(0, 12);
    const [x, y] = [random.between(-20, 800) + (retake ? nearness : 0), random.between(-20, 600)];
    const size = `width="${random.between(14, 50)}" height="${random.between(14, 60)}"`;
    return `<rect x="${x}" y="${y}" ${size} rx="5" fill="${colour()}"/>`;
  });
  const drawing = `<svg width="800" height="600"><rect width="800" height="600" fill="#777"/>${packs.join("")}</svg>`;
  return sharp(Buffer.from(drawing)).jpeg().toBuffer();
}
