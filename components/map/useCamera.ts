import type { Point } from "@shelftrail/domain/rules/geo";
import { useMemo, useState } from "react";
import { areaAround, cameraToFit, type Camera, type Size } from "./camera";
import { pointsOf, type Scene } from "./scene";

/** Shows the whole scene until the user moves the view, and again once the scene is another. */
export function useCamera(scene: Scene, size: Size, fitKey?: string) {
  const area = useMemo(() => areaAround(pointsOf(scene)), [scene]);
  const key = area && (fitKey ?? JSON.stringify(area));
  const [fit, setFit] = useState({ key, area });
  const [moved, setMoved] = useState<Camera>();
  const [dropped, setDropped] = useState<Point>();
  const onStreets = scene.lines.some((line) => line.onStreets);

  function showAll() {
    setFit({ key, area });
    setMoved(undefined);
  }
  if (key !== fit.key) {
    // The ground must not jump from under a pin that the user has just put down.
    if (dropped && dropped.lat === scene.pin?.lat && dropped.lon === scene.pin.lon)
      setFit({ ...fit, key });
    else showAll();
    setDropped(undefined);
  } else if (onStreets && JSON.stringify(area) !== JSON.stringify(fit.area)) {
    // Streets arrive after their stops, and may bend outside them.
    setFit({ key, area });
  }

  const fitted = useMemo(() => cameraToFit(fit.area, size), [fit.area, size]);
  return {
    camera: moved ?? fitted,
    isEmpty: area === null,
    move: (change: (camera: Camera) => Camera) => setMoved((now) => change(now ?? fitted)),
    showAll,
    stayForPin: setDropped,
  };
}
