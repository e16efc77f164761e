import { useState } from "react";
import PlaceDialog, { type ToPlace } from "../Placing/PlaceDialog";

/** The dialog belongs to the screen and not to a row, which a refresh may take away. */
export function usePlaceDialog() {
  const [what, ask] = useState<ToPlace>();
  return { ask, dialog: what && <PlaceDialog what={what} onClose={() => ask(undefined)} /> };
}
