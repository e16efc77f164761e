import "mapbox-gl/dist/mapbox-gl.css";
import type { Point } from "@shelftrail/domain/rules/geo";
import {
  Map as Mapbox,
  Marker,
  type GeoJSONSource,
  type LngLat,
  type MapMouseEvent,
} from "mapbox-gl";
import { useEffect, useEffectEvent, useRef, useState, type PropsWithChildren } from "react";
import { createPortal } from "react-dom";
import { View } from "react-native";
import { useTexts } from "../../hooks/useTexts";
import { isSameView } from "./camera";
import { LAYERS } from "./browserLayers";
import { fromPosition, MAPBOX_STYLE, sourcesOf, toPosition } from "./geoJson";
import { PinMark, StartMark, StopMark } from "./Marks";
import type { TilesProps } from "./scene";

const REACH_PX = 10;

const pointOf = (place: LngLat) => fromPosition(place.wrap().toArray());
const cameraOf = (map: Mapbox) => ({ ...pointOf(map.getCenter()), zoom: map.getZoom() });

interface PlacedProps extends PropsWithChildren {
  map: Mapbox;
  point: Point;
  anchor?: "center" | "bottom";
  onDrop?(point: Point): void;
}

function Placed({ map, point, anchor = "center", onDrop, children }: PlacedProps) {
  const [marker] = useState(() => new Marker({ element: document.createElement("div"), anchor }));
  const dropped = useEffectEvent(() => onDrop?.(pointOf(marker.getLngLat())));
  const { lat, lon } = point;
  const draggable = Boolean(onDrop);
  useEffect(() => {
    marker.setLngLat(toPosition({ lat, lon })).setDraggable(draggable);
  }, [marker, lat, lon, draggable]);
  useEffect(() => {
    const listener = () => dropped();
    marker.addTo(map).on("dragend", listener);
    return () => void marker.off("dragend", listener).remove();
  }, [marker, map]);
  return createPortal(<View>{children}</View>, marker.getElement());
}

/** Mapbox in a browser. */
export default function BrowserTiles(props: TilesProps) {
  const { token, scene, camera, fills, onReady, onSettle, onPress, onPinMove } = props;
  const t = useTexts("stores");
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Mapbox>();

  const create = useEffectEvent(
    (element: HTMLElement) =>
      new Mapbox({
        container: element,
        accessToken: token,
        style: MAPBOX_STYLE,
        projection: "mercator",
        center: toPosition(camera),
        zoom: camera.zoom,
        cooperativeGestures: !fills,
        dragRotate: false,
        maxPitch: 0,
        performanceMetricsCollection: false,
        locale: {
          "Map.Title": t("map.title"),
          "ScrollZoomBlocker.CtrlMessage": t("map.holdToZoom", { key: "Ctrl" }),
          "ScrollZoomBlocker.CmdMessage": t("map.holdToZoom", { key: "⌘" }),
          "TouchPanBlocker.Message": t("map.twoFingers"),
        },
      }),
  );
  const loaded = useEffectEvent((made: Mapbox) => {
    for (const [id, data] of Object.entries(sourcesOf(scene)))
      made.addSource(id, { type: "geojson", data });
    for (const layer of LAYERS) made.addLayer(layer);
    setMap(made);
    onReady();
  });
  const settled = useEffectEvent(() => map && onSettle(cameraOf(map)));
  const clicked = useEffectEvent(({ target, point: { x, y }, lngLat }: MapMouseEvent) => {
    const within = (reach: number) =>
      target
        .queryRenderedFeatures(
          [
            [x - reach, y - reach],
            [x + reach, y + reach],
          ],
          { layers: ["dots"] },
        )
        .at(0);
    const dot = onPress && (within(1) ?? within(REACH_PX));
    if (dot) onPress(dot.properties?.id);
    else onPinMove?.(pointOf(lngLat));
  });

  useEffect(() => {
    if (!container.current) return;
    try {
      const made = create(container.current);
      let failed = false;
      made.touchZoomRotate.disableRotation();
      made.keyboard.disableRotation();
      // A map whose tiles all failed still says that it has loaded.
      made.on("error", () => (failed = true));
      made.on("load", () => failed || loaded(made));
      made.on("moveend", () => settled());
      made.on("click", (event) => clicked(event));
      return () => made.remove();
    } catch {
      // Without WebGL, or with a malformed token, the plot stays.
    }
  }, []);

  useEffect(() => {
    for (const [id, data] of Object.entries(sourcesOf(scene)))
      map?.getSource<GeoJSONSource>(id)?.setData(data);
  }, [map, scene]);

  useEffect(() => {
    if (map && !isSameView(camera, cameraOf(map)))
      map.jumpTo({ center: toPosition(camera), zoom: camera.zoom });
  }, [map, camera]);

  return (
    <>
      <div
        ref={container}
        data-testid="map-tiles"
        inert={!map}
        style={{ position: "absolute", inset: 0, isolation: "isolate" }}
      />
      {map && scene.start && (
        <Placed map={map} point={scene.start}>
          <StartMark />
        </Placed>
      )}
      {map &&
        scene.markers.map((marker) => (
          <Placed key={marker.id} map={map} point={marker}>
            <StopMark {...marker} />
          </Placed>
        ))}
      {map && scene.pin && (
        <Placed map={map} point={scene.pin} anchor="bottom" onDrop={onPinMove}>
          <PinMark />
        </Placed>
      )}
    </>
  );
}
