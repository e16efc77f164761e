import { jest } from "@jest/globals";
import { useEffect, useImperativeHandle } from "react";

// Stands in for expo-camera.

export const camera = {
  props: undefined,
  takePictureAsync: jest.fn(async () => ({ uri: "file:///cache/Camera/shot.jpg" })),
};

export const Camera = { requestCameraPermissionsAsync: async () => ({ granted: true }) };

export function CameraView({ ref, ...props }) {
  useImperativeHandle(ref, () => camera);
  useEffect(() => void Object.assign(camera, { props }));
  useEffect(() => camera.props.onCameraReady?.(), []);
  return null;
}
