import { useEffect, useState } from "react";
import type { TilesProps } from "./scene";

const load = () => import("./BrowserTiles");

/** Fetches Mapbox, which is larger than the rest of the app, only when a map has a token for it. */
export default function Tiles(props: TilesProps) {
  const [loaded, setLoaded] = useState<Awaited<ReturnType<typeof load>> | null>(null);
  useEffect(() => {
    load().then(setLoaded, () => setLoaded(null));
  }, []);
  return loaded && <loaded.default {...props} />;
}
