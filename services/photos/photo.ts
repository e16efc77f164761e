/** An upright JPEG whose longer side is at most 1600 px. `uri` is temporary: a cache file or a blob. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

export const JPEG_QUALITY = 0.75;
