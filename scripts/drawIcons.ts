// Renders the pictures in assets/ from assets/logo.svg. Run it after changing that drawing.
import { readFile } from "node:fs/promises";
import sharp from "sharp";

const logo = await readFile("assets/logo.svg", "utf8");
const trailIn = (viewBox: string) => logo.replace(/<rect[^>]*>/, "").replace("0 0 96 96", viewBox);

const PICTURES: [name: string, svg: string, pixels: number][] = [
  // iOS rounds the corners itself.
  ["icon", logo.replace(/rx="\d+"/, ""), 1024],
  // Android crops this layer to its middle two thirds.
  ["adaptive-icon", trailIn("-26 -26 148 148"), 1024],
  ["notification-icon", trailIn("12 11 72 72"), 96],
  ["splash-icon", logo, 512],
  ["favicon", logo, 96],
];

for (const [name, svg, pixels] of PICTURES) {
  await sharp(Buffer.from(svg))
    .resize(pixels)
    .png({ compressionLevel: 9 })
    .toFile(`assets/${name}.png`);
}
