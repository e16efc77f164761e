import type { Ref } from "react";

export type CameraTrouble = "denied" | "broken";

export interface Shutter {
  /** The temporary URI of a picture at the camera's own size. */
  take(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  torch: boolean;
  onReady(camera: { hasTorch: boolean }): void;
  onTrouble(trouble: CameraTrouble): void;
}
