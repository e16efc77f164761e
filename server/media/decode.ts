import { imageTooHeavy, imageTooLarge } from "@shelftrail/domain/api/media";
import { LIMITS, MEGABYTE } from "@shelftrail/domain/limits";
import sharp, { type Metadata, type Sharp, type SharpOptions } from "sharp";
import { fairGate, memoryHungry } from "../fairGate";
import type { Services } from "../services";
import { readFile, type StoredName } from "./files";

// Each picture is read once, so caching it would only hold files open.
sharp.cache(false);

/** Node has four threads for decoding, hashing passwords and files. One company leaves it one. */
const decoding = fairGate({ total: 4, each: 3 });
/** A stored picture is held in memory from when it is fetched until it is decoded. */
const holding = fairGate({ total: 8, each: 4 });
const LARGE_PIXELS = 8e6;

/** Other pictures pass through memory a few rows at a time. */
function heldBytes({ isProgressive, width, height, channels, format, depth }: Metadata) {
  if (!isProgressive) return 0;
  return width * height * channels * (format === "jpeg" || depth !== "uchar" ? 2 : 1);
}

/** Every picture is decoded through here, when its cost allows. `input` is a path or the bytes. */
export async function decodePicture<Result>(
  companyId: string,
  input: string | Buffer,
  options: SharpOptions,
  use: (picture: Sharp) => Promise<Result>,
) {
  const picture = sharp(input, { ...options, limitInputPixels: false });
  const header = await picture.metadata();
  const pixels = header.width * header.height;
  if (pixels > LIMITS.imageMegapixels * 1e6) throw imageTooLarge();
  if (options.failOn !== "none" && heldBytes(header) > LIMITS.interlacedImageMb * MEGABYTE)
    throw imageTooHeavy();
  const decode = () => decoding.run(companyId, () => use(picture));
  return pixels > LARGE_PIXELS ? memoryHungry.run(companyId, decode) : decode();
}

/** A stored picture, upright. Throws `fileLost` if it is gone. */
export const withPicture = <Result>(
  services: Services,
  name: StoredName,
  use: (picture: Sharp) => Promise<Result>,
) =>
  holding.run(name.companyId, async () =>
    decodePicture(
      name.companyId,
      await readFile(services, name),
      { failOn: "none", autoOrient: true },
      use,
    ),
  );
