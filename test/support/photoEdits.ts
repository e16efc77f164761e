import sharp from "sharp";

async function cropped(photo, share, [fromLeft, fromTop] = [0.5, 0.5]) {
  const { width, height } = await sharp(photo).metadata();
  const [cutX, cutY] = [Math.round(width * share), Math.round(height * share)];
  return sharp(photo).extract({
    left: Math.floor(cutX * fromLeft),
    top: Math.floor(cutY * fromTop),
    width: width - cutX,
    height: height - cutY,
  });
}

const BARS = `<svg width="720" height="1600" fill="white">
  <rect width="720" height="60" fill="#222"/><rect x="30" y="20" width="70" height="22"/>
  <circle cx="620" cy="30" r="12"/><rect x="650" y="20" width="44" height="22"/>
  <rect y="1500" width="720" height="100" fill="#222"/><circle cx="360" cy="1550" r="20"/>
  <rect x="520" y="1532" width="36" height="36"/></svg>`;

const EDITS = {
  "Re-compressed": (photo) => sharp(photo),
  Halved: async (photo) => sharp(photo).resize((await sharp(photo).metadata()).width >> 1),
  Brightened: (photo) => sharp(photo).modulate({ brightness: 1.25 }),
  "Cropped by 5%": (photo) => cropped(photo, 0.05),
  "Cropped by 10%": (photo) => cropped(photo, 0.1),
  "Cropped by 10% at one corner": (photo) => cropped(photo, 0.1, [1, 0]),
  "Cropped by 10% on every side": (photo) => cropped(photo, 0.2),
  "Turned by 2°": (photo) => sharp(photo).rotate(2),
  "Turned by 5°": (photo) => sharp(photo).rotate(-5),
  "Turned by 5° and cropped": async (photo) =>
    cropped(await sharp(photo).rotate(5).toBuffer(), 0.17),
  Mirrored: (photo) => sharp(photo).flop(),
  "A screenshot with bars": (photo) =>
    sharp(photo)
      .resize(720, 1600, { fit: "contain" })
      .composite([{ input: Buffer.from(BARS) }]),
};

/** The ways in which people pass an old photo off as new. Each gives a JPEG. */
export const PHOTO_EDITS = Object.entries(EDITS).map(([name, edit]) => [
  name,
  async (photo) => (await edit(photo)).jpeg({ quality: 60 }).toBuffer(),
]);
