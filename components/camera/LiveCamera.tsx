import { Camera, CameraView, type CameraViewProps } from "expo-camera";
import { useEffect, useEffectEvent, useState, type Ref } from "react";
import { StyleSheet } from "react-native";
import type { CameraTrouble } from "./types";

interface Props extends CameraViewProps {
  ref?: Ref<CameraView>;
  /** What must be in place before the camera starts. */
  prepare?(): Promise<void>;
  onTrouble(trouble: CameraTrouble): void;
}

/** The back camera's picture, filling its parent once the user has allowed it. */
export default function LiveCamera({ prepare, onTrouble, ...camera }: Props) {
  const [allowed, setAllowed] = useState(false);
  const start = useEffectEvent(() =>
    Promise.all([Camera.requestCameraPermissionsAsync(), prepare?.()]).then(
      ([{ granted }]) => (granted ? setAllowed(true) : onTrouble("denied")),
      () => onTrouble("broken"),
    ),
  );
  useEffect(() => void start(), []);

  return (
    allowed && (
      <CameraView
        facing="back"
        onMountError={() => onTrouble("broken")}
        style={StyleSheet.absoluteFill}
        {...camera}
      />
    )
  );
}
