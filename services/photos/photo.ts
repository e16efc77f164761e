/** An upright JPEG whose longer side is at most 1600 px. `uri` is temporary: a cache file or a blob. */
export interface Jpeg {
  uri: string;
  width: number;
  height: number;
}

export interface Photo extends Jpeg {
  source: "camera" | "gallery";
  /** Null when the picture does not say. */
  takenAt: string | null;
}

export const JPEG_QUALITY = 0.75;
