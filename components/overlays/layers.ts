import { createContext, type ReactNode } from "react";

interface Layers {
  /** Notes that an overlay has opened, until the returned function is called. */
  open(id: string): () => void;
  topmost?: string;
  /** Drawn inside the topmost overlay, since iOS shows a second modal only from within the first. */
  above?: ReactNode;
  /** A modal would lie above the lock screen. */
  hidden: boolean;
}

export const LayersContext = createContext<Layers | null>(null);
