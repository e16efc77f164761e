import type { CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { Platform } from "react-native";
import LiveCamera from "./LiveCamera";
import type { ViewfinderProps } from "./types";

/** Android otherwise takes the sensor's full size, which a cheap phone has no memory to decode. */
const PICTURE_SIZE = Platform.select({ android: "2048x1536" });

export default function Viewfinder({ ref, torch, onReady, onTrouble }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async take() {
      const picture = await camera.current?.takePictureAsync({ quality: 0.9 });
      if (!picture) throw new Error("The camera gave no picture");
      return picture.uri;
    },
  }));

  return (
    <LiveCamera
      ref={camera}
      enableTorch={torch}
      pictureSize={PICTURE_SIZE}
      // The app stays upright, and a shelf is often taken sideways.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => onReady({ hasTorch: true })}
      onTrouble={onTrouble}
    />
  );
}
