import { expect, jest, test } from "@jest/globals";
import { setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";
import { listPinSuggestions, listStores, updateStore } from "@shelftrail/domain/api/stores";
import { metresBetween } from "@shelftrail/domain/rules/geo";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import {
  areaAround,
  cameraToFit,
  pixelsBetween,
  projection,
  scaleOf,
  zoomed,
} from "../../components/map/camera";
import { layOut, placeAt } from "../../components/map/layout";
import { sceneOf } from "../../components/map/scene";
import { aStore, pageOf } from "./support/places";
import { renderApp } from "./support/renderApp";

const SIZE = { width: 320, height: 260 };
const plot = () => screen.queryByTestId("map-plot", { includeHiddenElements: true });

async function openMap(mapboxToken) {
  const store = aStore({ pinConfirmed: false });
  const app = await renderApp({
    role: "supervisor",
    path: "stores/pins",
    device: { mapboxToken },
    answers: [
      [listStores, pageOf(store)],
      [listPinSuggestions, pageOf()],
      [updateStore, store],
    ],
  });
  fireEvent(await screen.findByTestId("map"), "layout", { nativeEvent: { layout: SIZE } });
  return app;
}

test("with no token, Mapbox is never mounted", async () => {
  await openMap(undefined);
  expect(plot()).toBeTruthy();
  expect(screen.queryByTestId("map-tiles")).toBeNull();
  expect(setAccessToken).not.toHaveBeenCalled();
});

test("with a token, the plot stays until the tiles load, and returns when the signal goes", async () => {
  const { server, setOnline } = await openMap("pk.test");
  const tiles = await screen.findByTestId("map-tiles");
  const [token, telemetry] = [setAccessToken, setTelemetryEnabled].map(
    (call) => jest.mocked(call).mock.invocationCallOrder[0],
  );
  expect(token).toBeLessThan(telemetry);
  expect(plot()).toBeTruthy();

  fireEvent(tiles, "didFinishLoadingMap");
  expect(plot()).toBeNull();
  fireEvent(tiles, "press", { geometry: { coordinates: [-46.6, -23.5] } });
  await setOnline(false);
  expect(plot()).toBeTruthy();

  await setOnline(true);
  fireEvent.press(screen.getByRole("button", { name: "Confirm pin" }));
  await waitFor(() =>
    expect(server.sentTo(updateStore)[0].body).toEqual({
      lat: -23.5,
      lon: -46.6,
      pinConfirmed: true,
      pinSource: "given",
      version: 1,
    }),
  );
  await screen.findByText("Every pin is confirmed");
});

test("a drag moves the ground with the finger, and a pinch zooms about its middle", async () => {
  await openMap(undefined);
  function pinTip() {
    const pin = screen.getByTestId("map-pin", { includeHiddenElements: true });
    const { left, top, width, height } = StyleSheet.flatten(pin.props.style);
    return { x: left + width / 2, y: top + height };
  }
  const gesture = (id, still, ...moves) =>
    act(async () => fireGestureHandler(getByGestureTestId(id), [still, still, ...moves]));
  const { x, y } = pinTip();

  await gesture(
    "plot-pan",
    { translationX: 0, translationY: 0 },
    { translationX: 25, translationY: -5 },
    { translationX: 40, translationY: -10 },
  );
  expect(pixelsBetween(pinTip(), { x: x + 40, y: y - 10 })).toBeLessThan(0.01);

  await gesture("plot-pinch", ...[1, 1.5, 2].map((scale) => ({ scale, focalX: x, focalY: y })));
  expect(pixelsBetween(pinTip(), { x: x + 80, y: y - 20 })).toBeLessThan(0.01);

  fireEvent.press(screen.getByRole("button", { name: "Fit everything in view" }));
  expect(pinTip()).toEqual({ x, y });
});

test.each([
  [-23.56, -46.65],
  [0, 0],
  [69.65, 18.96],
])("at %d, %d a fitted route is in view, to scale, and zooms about the finger", (lat, lon) => {
  const points = [
    { lat, lon },
    { lat: lat + 0.03, lon: lon + 0.05 },
  ];
  const camera = cameraToFit(areaAround(points), SIZE);
  const [from, to] = points.map(projection(camera, SIZE).toPixel);
  for (const { x, y } of [from, to])
    expect(Math.min(x, y, SIZE.width - x, SIZE.height - y)).toBeGreaterThan(30);
  const { metres, pixels } = scaleOf(camera);
  expect(((pixelsBetween(from, to) / pixels) * metres) / metresBetween(...points)).toBeCloseTo(
    1,
    2,
  );

  const closer = zoomed(camera, 2, { x: to.x - SIZE.width / 2, y: to.y - SIZE.height / 2 });
  expect(pixelsBetween(projection(closer, SIZE).toPixel(points[1]), to)).toBeLessThan(0.01);
});

test("stops at one address can each be read and tapped", () => {
  const stops = [1, 2, 3, 4].map((number) => ({ ...aStore(), id: `stop ${number}`, number }));
  const layout = layOut(sceneOf({ stops }), cameraToFit(areaAround(stops), SIZE), SIZE);
  expect(layout.markers.map((marker) => placeAt(layout, marker))).toEqual(
    stops.map((stop) => stop.id),
  );
  expect(placeAt(layout, { x: 0, y: 0 })).toBeUndefined();
});
