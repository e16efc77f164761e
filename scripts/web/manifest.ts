import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import sharp from "sharp";
import app from "../../app.json";
import { addToHead, HOME } from "./page";

const { name, backgroundColor, icon } = app.expo;
const SIZES = [192, 512];
const IOS_SIZE = 180;
const iconName = (size: number) => `icon-${size}.png`;

/** Lets a promoter install the web app from the browser. */
export async function addManifest(folder: string) {
  const manifest = {
    name,
    short_name: name,
    start_url: HOME,
    scope: HOME,
    display: "standalone",
    background_color: backgroundColor,
    theme_color: backgroundColor,
    icons: SIZES.map((size) => ({
      src: iconName(size),
      sizes: `${size}x${size}`,
      type: "image/png",
    })),
  };
  const links = `<link rel="manifest" href="${HOME}app.webmanifest" />
    <link rel="apple-touch-icon" href="${HOME}${iconName(IOS_SIZE)}" />`;
  await addToHead(folder, links);
  await writeFile(join(folder, "app.webmanifest"), JSON.stringify(manifest));
  for (const size of [...SIZES, IOS_SIZE])
    await sharp(icon)
      .resize(size)
      .toFile(join(folder, iconName(size)));
}
